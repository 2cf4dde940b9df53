from datetime import datetime

import pytest
import time_machine

from civar.providers.weekly_hours import OpeningStatus, Weekday, get_opening_status

OFFICE = {"opensAt": "09:00", "closesAt": "18:00"}
NIGHT = {"opensAt": "20:00", "closesAt": "02:00"}
ALL_DAY = {"opensAt": "00:00", "closesAt": "00:00"}
MONDAY = "2027-03-01"


def get_status_on_monday(weekly_hours, istanbul_time):
    with time_machine.travel(datetime.fromisoformat(f"{MONDAY}T{istanbul_time}+03:00").timestamp()):
        return get_opening_status(weekly_hours)


@pytest.mark.parametrize(
    ("weekly_hours", "istanbul_time", "expected_status"),
    [
        pytest.param({"monday": OFFICE}, "00:30", (False, "09:00", "monday", 0), id="before"),
        pytest.param({"monday": OFFICE}, "09:00", (True, "18:00", "monday", 0), id="at opening"),
        pytest.param({"monday": OFFICE}, "18:00", (False, "09:00", "monday", 7), id="at closing"),
        pytest.param({"tuesday": OFFICE}, "12:00", (False, "09:00", "tuesday", 1), id="day off"),
        pytest.param({"monday": NIGHT}, "23:00", (True, "02:00", "tuesday", 1), id="night"),
        pytest.param({"sunday": NIGHT}, "01:00", (True, "02:00", "monday", 0), id="after midnight"),
        pytest.param(
            {"monday": ALL_DAY, "tuesday": ALL_DAY, "friday": OFFICE},
            "12:00",
            (True, "00:00", "wednesday", 2),
            id="adjoining days",
        ),
    ],
)
def test_status_names_the_next_change(weekly_hours, istanbul_time, expected_status):
    status = get_status_on_monday(weekly_hours, istanbul_time)

    assert tuple(status.model_dump().values()) == expected_status


@pytest.mark.parametrize("istanbul_time", ["00:00", "23:59"])
def test_hours_without_a_gap_never_close(istanbul_time):
    status = get_status_on_monday(dict.fromkeys(Weekday, ALL_DAY), istanbul_time)

    assert status == OpeningStatus(is_open=True)


def test_empty_hours_have_no_status():
    assert get_opening_status({}) is None
