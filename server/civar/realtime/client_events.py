"""Events that the app emits. Each is one transaction and always gets an acknowledgement."""

import json
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import partial
from typing import Any

import socketio
from pydantic import ValidationError

from civar.access.sessions import load_session_user
from civar.core.error_handling import convert_exception
from civar.core.errors import BodyTooLargeError, NotFoundError, UnprocessableError
from civar.core.logs import log_operation
from civar.core.middleware import MAX_JSON_BYTES
from civar.core.runtime import Runtime
from civar.core.schemas import ErrorBody, InputSchema, Schema
from civar.core.validation import convert_validation_errors


@dataclass(frozen=True)
class ClientEvent:
    name: str
    payload_type: type[InputSchema]
    result_type: type[Schema]
    # Called as `handle(session, user=..., payload=...)`, with an active user.
    handle: Callable[..., Awaitable[Schema]]


class ErrorAcknowledgement(Schema):
    error: ErrorBody


def parse_payload(event: ClientEvent, arguments: tuple[Any, ...]) -> InputSchema:
    payload_json = json.dumps(arguments, ensure_ascii=False, default=repr)
    if len(payload_json.encode(errors="replace")) > MAX_JSON_BYTES:
        raise BodyTooLargeError(limit=f"{MAX_JSON_BYTES // 1024} KB")
    if len(arguments) != 1 or not isinstance(arguments[0], dict):
        raise UnprocessableError
    try:
        return event.payload_type.model_validate(arguments[0])
    except ValidationError as exception:
        raise convert_validation_errors(exception.errors()) from exception


def register_client_events(
    socket_server: socketio.AsyncServer, runtime: Runtime, events: list[ClientEvent]
) -> None:
    async def handle_event(event: ClientEvent | None, socket_id: str, *arguments: Any) -> Any:
        socket_session = await socket_server.get_session(socket_id)
        with log_operation("socket_event", name=event.name if event else None) as fields:
            try:
                if event is None:
                    raise NotFoundError
                async with runtime.database.begin() as session:
                    auth_session_id = socket_session["auth_session_id"]
                    user = await load_session_user(session, auth_session_id, is_write=True)
                    socket_session["locale"] = user.locale
                    payload = parse_payload(event, arguments)
                    result = await event.handle(session, user=user, payload=payload)
            except Exception as exception:
                error_body = convert_exception(exception).build_body(socket_session["locale"])
                fields["error_code"] = error_body.code
                result = ErrorAcknowledgement(error=error_body)
        return result.model_dump(mode="json")

    async def handle_unknown_event(_name: str, socket_id: str, *_arguments: Any) -> Any:
        return await handle_event(None, socket_id)

    for event in events:
        socket_server.on(event.name, partial(handle_event, event))
    socket_server.on("*", handle_unknown_event)
