"""The current time. SQL receives it as a parameter, so one clock governs the whole server."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

ISTANBUL = ZoneInfo("Europe/Istanbul")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    """Return the calendar date in Turkey."""
    return datetime.now(ISTANBUL).date()
