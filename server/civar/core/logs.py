import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def format_exception(exc_info: ExcInfo) -> str:
    """Format the stack and classes without the message, which may quote users' data."""
    exception_class, exception, stack = exc_info
    cause = f" from {type(exception.__cause__).__name__}" if exception.__cause__ else ""
    return "".join(traceback.format_tb(stack)) + exception_class.__name__ + cause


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
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(handlers=[library_handler], level=logging.WARNING, force=True)
