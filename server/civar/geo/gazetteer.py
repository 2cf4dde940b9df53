"""Finds districts by typed name or by coordinates."""

from civar.geo.name_index import build_key
from civar.geo.name_matching import match_address, match_misspelling, match_prefix
from civar.geo.places import PLACES, Place

MAX_SUGGESTION_COUNT = 8
# Every position in Turkey has a district center within this many degrees on both axes.
NEAREST_SEARCH_DEGREES = 1.0

PLACES_BY_KEY = {(build_key(place.province), build_key(place.district)): place for place in PLACES}
PROVINCES_BY_KEY = {build_key(place.province): place.province for place in PLACES}


def resolve_places(query: str) -> list[Place]:
    """Return the districts that `query` names or begins to name, best first.

    A province name gives its central district, followed by the districts nearest to it.
    """
    key = build_key(query)
    if not key:
        return []
    entries = match_prefix(key) or match_misspelling(key) or match_address(query)
    return list(dict.fromkeys(entry.place for entry in entries))[:MAX_SUGGESTION_COUNT]


def get_place(province: str, district: str) -> Place | None:
    return PLACES_BY_KEY.get((build_key(province), build_key(district)))


def get_province(name: str) -> str | None:
    """Return the official spelling of the province `name`."""
    return PROVINCES_BY_KEY.get(build_key(name))


def list_nearby_places(lat: float, lng: float) -> list[Place]:
    """Return districts by the distance of their centers. The first need not contain the point."""
    candidates = [
        place
        for place in PLACES
        if abs(place.lat - lat) < NEAREST_SEARCH_DEGREES
        and abs(place.lng - lng) < NEAREST_SEARCH_DEGREES
    ]
    return sorted(candidates or PLACES, key=lambda place: place.measure_distance_km(lat, lng))


def find_nearest_place(lat: float, lng: float) -> Place:
    return list_nearby_places(lat, lng)[0]
