"""Conversion of every exception into the API's error body."""

import structlog
from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import DataError, InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect, HTTPConnection, Request
from starlette.responses import Response

from civar.core.errors import (
    AppError,
    BodyTooLargeError,
    InternalError,
    MethodNotAllowedError,
    NotFoundError,
    ServiceUnavailableError,
    UnprocessableError,
)
from civar.core.localization import parse_accept_language
from civar.core.validation import convert_validation_errors

logger = structlog.get_logger()


def convert_exception(exception: Exception) -> AppError:
    """Return the error that the client receives for `exception`, and log a server failure."""
    match exception:
        case AppError():
            return exception
        case RequestValidationError():
            # A location starts with its source, such as "body" or "query".
            return convert_validation_errors(
                {**error, "loc": error["loc"][1:] or error["loc"]} for error in exception.errors()
            )
        case HTTPException(status_code=404):
            return NotFoundError()
        case HTTPException(status_code=405):
            return MethodNotAllowedError()
        case HTTPException(status_code=413):
            # `BodyLimitMiddleware` replaces this response with one that names the route's limit.
            return BodyTooLargeError(limit="")
        case HTTPException() | DataError() | ClientDisconnect():
            return UnprocessableError()
        case OperationalError() | InterfaceError() | PoolTimeoutError():
            logger.warning("database_unavailable", exc_info=exception)
            return ServiceUnavailableError()
        case _:
            logger.error("unhandled_exception", exc_info=exception)
            return InternalError()


def build_error_response(connection: HTTPConnection, error: AppError) -> Response:
    locale = parse_accept_language(connection.headers.get("accept-language"))
    return Response(
        error.build_body(locale).model_dump_json(),
        status_code=error.status_code,
        media_type="application/json",
    )


async def handle_exception(request: Request, exception: Exception) -> Response:
    response = build_error_response(request, convert_exception(exception))
    if isinstance(exception, HTTPException):
        response.headers.update(exception.headers or {})
    return response


def add_error_handlers(app: FastAPI) -> None:
    """Replace FastAPI's handlers. `RequestLogMiddleware` handles all other exceptions."""
    for exception_class in (AppError, RequestValidationError, HTTPException):
        app.add_exception_handler(exception_class, handle_exception)
