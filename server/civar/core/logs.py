"""Logs hold no codes, tokens, message text, e-mail addresses or coordinates."""

import logging
import sys
import time
import traceback
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import uuid4

import structlog
from structlog.typing import EventDict, ExcInfo, Processor

logger = structlog.get_logger()


def format_exception(exc_info: ExcInfo) -> str:
    """Format the stack and classes without the message, which may quote users' data."""
    exception_class, exception, stack = exc_info
    cause = f" from {type(exception.__cause__).__name__}" if exception.__cause__ else ""
    return "".join(traceback.format_tb(stack)) + exception_class.__name__ + cause


def keep_first_line(_logger: Any, _method_name: str, event_dict: EventDict) -> EventDict:
    """asyncio and Pydantic put exception messages and values on the later lines of a record."""
    event_dict["event"] = event_dict["event"].partition("\n")[0]
    return event_dict


def configure_logging(*, renderer: Processor, level: int) -> None:
    """Write the server's and its libraries' logs to standard error through `renderer`."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        cache_logger_on_first_use=True,
    )
    library_handler = logging.StreamHandler()
    library_handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=renderer,
            foreign_pre_chain=[*processors, structlog.stdlib.add_logger_name, keep_first_line],
            # A library's arguments may quote users' data, so its format string stays unfilled.
            use_get_message=False,
        )
    )
    logging.basicConfig(handlers=[library_handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)


def configure_production_logging() -> None:
    configure_logging(renderer=structlog.processors.JSONRenderer(), level=logging.INFO)


@contextmanager
def log_operation(event: str, **fields: Any) -> Iterator[dict[str, Any]]:
    """Give the block's records one request id, and end with a record of the yielded fields."""
    start_time = time.perf_counter()
    fields["request_id"] = uuid4().hex
    with structlog.contextvars.bound_contextvars(request_id=fields["request_id"]):
        yield fields
    logger.info(event, **fields, duration_ms=round((time.perf_counter() - start_time) * 1000, 1))
