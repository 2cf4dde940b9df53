"""The names, neighborhoods and texts that demo users are composed from."""

from pathlib import Path
from typing import Any, NamedTuple

import yaml
from pydantic import BaseModel, TypeAdapter

DATA_DIRECTORY = Path(__file__).parent / "data"


class Neighborhood(NamedTuple):
    province: str
    district: str
    name: str
    lat: float
    lng: float


class Trade(BaseModel):
    woman_share: float
    prices: tuple[int, int]
    unit: str | None = None
    bios: list[str]
    # The title and the description of a portfolio item.
    project: tuple[str, str]
    certificate: str


def read_yaml(file_name: str) -> Any:
    return yaml.safe_load((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


def build_hours(days: list[str], opens_at: str, closes_at: str) -> dict[str, dict[str, str]]:
    return {day: {"opensAt": opens_at, "closesAt": closes_at} for day in days}


NAMES: dict[str, list[str]] = read_yaml("names.yaml")
NEIGHBORHOODS_BY_REGION = TypeAdapter(dict[str, list[Neighborhood]]).validate_python(
    read_yaml("neighborhoods.yaml")
)
TRADES = TypeAdapter(dict[str, Trade]).validate_python(read_yaml("trades.yaml"))

WORKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday"]
SCHEDULES = [
    build_hours([*WORKDAYS, "saturday"], "08:00", "20:00"),
    build_hours(WORKDAYS, "09:00", "18:00"),
    build_hours(WORKDAYS, "09:00", "19:00") | build_hours(["saturday"], "10:00", "16:00"),
    build_hours([*WORKDAYS, "saturday", "sunday"], "09:00", "22:00"),
]
