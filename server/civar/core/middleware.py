from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from civar.core.error_handling import build_error_response, convert_exception
from civar.core.errors import BodyTooLargeError
from civar.core.logs import log_operation

MAX_JSON_BYTES = 64 * 1024
MAX_PHOTO_BYTES = 5 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 4 * 1024


class BodyLimitMiddleware:
    """Applies Starlette's body limit, and replaces its plain-text 413 with the API's error."""

    def __init__(self, app: ASGIApp) -> None:
        self.json_app = RequestBodyLimitMiddleware(app, MAX_JSON_BYTES)
        self.photo_app = RequestBodyLimitMiddleware(app, MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_photo_upload = scope.get("path") == "/photos"
        app, limit = (self.photo_app, "5 MB") if is_photo_upload else (self.json_app, "64 KB")
        is_too_large = False

        async def send_unless_too_large(message: Message) -> None:
            nonlocal is_too_large
            is_too_large = is_too_large or message.get("status") == BodyTooLargeError.status_code
            if not is_too_large:
                await send(message)

        await app(scope, receive, send_unless_too_large)
        if is_too_large:
            response = build_error_response(HTTPConnection(scope), BodyTooLargeError(limit=limit))
            await response(scope, receive, send)


class CacheControlMiddleware:
    """Defaults to `no-store`. A phone's HTTP cache is on disk, and a sign-out does not clear it."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_cache_control(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_cache_control if scope["type"] == "http" else send)


class RequestLogMiddleware:
    """Logs each request without its URL, which may be private. Converts exceptions to errors."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        with log_operation("request", method=scope["method"], status_code=None) as fields:

            async def send_with_request_id(message: Message) -> None:
                if message["type"] == "http.response.start":
                    fields["status_code"] = message["status"]
                    header = (b"x-request-id", fields["request_id"].encode())
                    message["headers"] = [*message["headers"], header]
                await send(message)

            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception as exception:
                error = convert_exception(exception)
                if fields["status_code"] is None:
                    response = build_error_response(HTTPConnection(scope), error)
                    await response(scope, receive, send_with_request_id)
            fields["route"] = getattr(scope.get("route"), "name", None)
