"""Tests coordinates against Turkey's simplified outline."""

import json
from itertools import pairwise

from civar.geo.places import DATA_DIRECTORY

RINGS = json.loads((DATA_DIRECTORY / "boundary.json").read_text(encoding="utf-8"))
EDGES: list[tuple[float, float, float, float]] = [
    (*start, *end) for ring in RINGS for start, end in pairwise(ring)
]


def is_in_turkey(lat: float, lng: float) -> bool:
    """Ray casting: a ray east from an interior point crosses an odd number of edges."""
    crossing_count = sum(
        lng < lng1 + (lat - lat1) / (lat2 - lat1) * (lng2 - lng1)
        for lng1, lat1, lng2, lat2 in EDGES
        if (lat1 > lat) != (lat2 > lat)
    )
    return crossing_count % 2 == 1
