"""The bundled table of Turkey's districts."""

import csv
from dataclasses import dataclass
from pathlib import Path

from civar.core.geometry import calculate_distance_km

DATA_DIRECTORY = Path(__file__).parent / "data"


@dataclass(frozen=True)
class Place:
    province: str
    district: str
    lat: float
    lng: float

    def measure_distance_km(self, lat: float, lng: float) -> float:
        return calculate_distance_km(self.lat, self.lng, lat, lng)


def read_rows(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as csv_file:
        return list(csv.DictReader(csv_file))


PLACES = [
    Place(row["province"], row["district"], float(row["lat"]), float(row["lng"]))
    for row in read_rows("districts.csv")
]
