"""Lists the socket's events under `webhooks` in the OpenAPI file, which has no closer section."""

from collections.abc import Callable, Mapping

from fastapi import APIRouter

from civar.core.schemas import InputSchema, Schema
from civar.realtime.client_events import ClientEvent, ErrorAcknowledgement


def create_signature(payload_type: type[InputSchema]) -> Callable[..., None]:
    def receive_payload(payload: InputSchema) -> None: ...

    receive_payload.__annotations__["payload"] = payload_type
    return receive_payload


def describe_events(
    client_events: list[ClientEvent], server_events: Mapping[str, type[Schema]]
) -> APIRouter:
    webhooks = APIRouter(tags=["socket"])
    for event in client_events:
        webhooks.post(
            event.name,
            operation_id=event.name,
            summary="Socket.IO event that the app emits; the response is its acknowledgement",
            response_model=event.result_type,
            responses={"default": {"model": ErrorAcknowledgement, "description": "A refusal"}},
        )(create_signature(event.payload_type))
    for name, payload_type in server_events.items():
        webhooks.get(
            name,
            operation_id=name,
            summary="Socket.IO event that the server emits; the response is its payload",
            response_model=payload_type,
        )(lambda: None)
    return webhooks
