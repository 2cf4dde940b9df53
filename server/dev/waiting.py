import time
from collections.abc import Callable
from typing import TypeVar

# Only a failure waits this long, so the value can suit the busiest machine.
TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.1

Result = TypeVar("Result")


def wait_until(condition: Callable[[], Result]) -> Result:
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} stayed false for {TIMEOUT_SECONDS} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
