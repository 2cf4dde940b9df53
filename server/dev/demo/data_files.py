"""Reads `data/`: the names, neighborhoods and texts that the demo data is composed from."""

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
    certification_title: str


def read_yaml(file_name: str) -> Any:
    return yaml.safe_load((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


NAMES: dict[str, list[str]] = read_yaml("names.yaml")
NEIGHBORHOODS_BY_REGION = TypeAdapter(dict[str, list[Neighborhood]]).validate_python(
    read_yaml("neighborhoods.yaml")
)
TRADES = TypeAdapter(dict[str, Trade]).validate_python(read_yaml("trades.yaml"))
