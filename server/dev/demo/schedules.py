"""The weekly hours that demo providers choose from."""


def build_hours(days: list[str], opens_at: str, closes_at: str) -> dict[str, dict[str, str]]:
    return {day: {"opensAt": opens_at, "closesAt": closes_at} for day in days}


WORKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday"]
SCHEDULES = [
    build_hours([*WORKDAYS, "saturday"], "08:00", "20:00"),
    build_hours(WORKDAYS, "09:00", "18:00"),
    build_hours(WORKDAYS, "09:00", "19:00") | build_hours(["saturday"], "10:00", "16:00"),
    build_hours([*WORKDAYS, "saturday", "sunday"], "09:00", "22:00"),
]
