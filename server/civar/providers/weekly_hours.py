"""A provider's weekly hours, as wall-clock times in Europe/Istanbul."""

from collections.abc import Iterator
from datetime import datetime, time, timedelta
from enum import StrEnum
from typing import Annotated, Any

from pydantic import Field

from civar.core.clock import ISTANBUL, get_now
from civar.core.schemas import InputSchema, Schema

DAY = timedelta(days=1)
WEEK = timedelta(days=7)

ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class Weekday(StrEnum):
    MONDAY = "monday"
    TUESDAY = "tuesday"
    WEDNESDAY = "wednesday"
    THURSDAY = "thursday"
    FRIDAY = "friday"
    SATURDAY = "saturday"
    SUNDAY = "sunday"


class DayHours(InputSchema):
    """A `closesAt` that is not after `opensAt` is on the next day, so equal times are 24 hours."""

    opens_at: ClockTime
    closes_at: ClockTime


# A weekday without an entry is closed.
WeeklyHours = dict[Weekday, DayHours]


class OpeningStatus(Schema):
    is_open: bool
    # The next closing if open, or else the next opening. All three are null if always open.
    changes_at: str | None = None
    changes_on: Weekday | None = None
    changes_in_days: int | None = None


def get_weekday(moment: datetime) -> Weekday:
    return list(Weekday)[moment.weekday()]


def iterate_intervals(
    weekly_hours: dict[str, Any], now: datetime
) -> Iterator[tuple[datetime, datetime]]:
    """Yield (opening, closing) in order, from yesterday to this weekday next week."""
    for day_offset in range(-1, 8):
        day = now + day_offset * DAY
        if hours := weekly_hours.get(get_weekday(day)):
            opening = datetime.combine(day, time.fromisoformat(hours["opensAt"]), ISTANBUL)
            closing = datetime.combine(day, time.fromisoformat(hours["closesAt"]), ISTANBUL)
            yield opening, closing if closing > opening else closing + DAY


def describe_change(*, is_open: bool, change_time: datetime, now: datetime) -> OpeningStatus:
    return OpeningStatus(
        is_open=is_open,
        changes_at=f"{change_time:%H:%M}",
        changes_on=get_weekday(change_time),
        changes_in_days=(change_time.date() - now.date()).days,
    )


def get_opening_status(weekly_hours: dict[str, Any]) -> OpeningStatus | None:
    """Evaluate the column `ProviderProfile.weekly_hours` now. Return None if it is empty."""
    now = get_now().astimezone(ISTANBUL)
    intervals = [each for each in iterate_intervals(weekly_hours, now) if each[1] > now]
    if not intervals:
        return None
    first_opening, last_closing = intervals[0]
    if first_opening > now:
        return describe_change(is_open=False, change_time=first_opening, now=now)
    for opening, closing in intervals:
        if opening <= last_closing:
            last_closing = max(last_closing, closing)
    if last_closing - now >= WEEK:
        return OpeningStatus(is_open=True)
    return describe_change(is_open=True, change_time=last_closing, now=now)
