"""Finds districts by typed name or by coordinates."""

from difflib import get_close_matches

from civar.core.text import split_folded_words
from civar.geo.name_index import IndexEntry, NameKind, build_key, build_name_index
from civar.geo.places import PLACES, Place

__all__ = ["Place", "find_nearest_place", "get_place", "list_nearby_places", "resolve_places"]

MAX_SUGGESTION_COUNT = 8
_MIN_TYPO_SIMILARITY = 0.8
# Every position in Turkey has a district center within this many degrees on both axes.
_NEAREST_SEARCH_DEGREES = 1.0

_NAME_INDEX = build_name_index()
_SIMPLE_KEYS = {entry.key for entry in _NAME_INDEX if entry.kind <= NameKind.ALIAS}
_PLACES_BY_KEY = {(build_key(place.province), build_key(place.district)): place for place in PLACES}


def resolve_places(query: str) -> list[Place]:
    """Return the districts that `query` names or begins to name, best first.

    A province name gives its central district, followed by the districts nearest to it.
    """
    key = build_key(query)
    if not key:
        return []
    entries = _match_prefix(key) or _match_misspelling(key) or _match_address_words(query)
    return list(dict.fromkeys(entry.place for entry in entries))[:MAX_SUGGESTION_COUNT]


def get_place(province: str, district: str) -> Place | None:
    return _PLACES_BY_KEY.get((build_key(province), build_key(district)))


def list_nearby_places(lat: float, lng: float) -> list[Place]:
    """Return districts by the distance of their centers. The first need not contain the point."""
    candidates = [
        place
        for place in PLACES
        if abs(place.lat - lat) < _NEAREST_SEARCH_DEGREES
        and abs(place.lng - lng) < _NEAREST_SEARCH_DEGREES
    ]
    return sorted(candidates or PLACES, key=lambda place: place.measure_distance_km(lat, lng))


def find_nearest_place(lat: float, lng: float) -> Place:
    return list_nearby_places(lat, lng)[0]


def _match_prefix(key: str) -> list[IndexEntry]:
    entries = [entry for entry in _NAME_INDEX if entry.key.startswith(key)]
    return sorted(entries, key=lambda entry: entry.key != key)


def _match_misspelling(key: str) -> list[IndexEntry]:
    similar_keys = get_close_matches(key, _SIMPLE_KEYS, cutoff=_MIN_TYPO_SIMILARITY)
    return [entry for similar in similar_keys for entry in _NAME_INDEX if entry.key == similar]


def _match_address_words(query: str) -> list[IndexEntry]:
    """Match the names within a street address. A district in a named province ranks first."""
    words = set(split_folded_words(query))
    entries = [entry for entry in _NAME_INDEX if entry.key in words]
    provinces = {entry.place.province for entry in entries if entry.kind is NameKind.PROVINCE}
    return sorted(
        entries,
        key=lambda entry: (entry.place.province not in provinces, entry.kind is NameKind.PROVINCE),
    )
