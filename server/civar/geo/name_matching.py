"""The ways in which a typed text matches the name index. Each returns its entries best first."""

from collections import defaultdict
from collections.abc import Iterable
from difflib import get_close_matches
from typing import NamedTuple

from civar.core.text import split_folded_words
from civar.geo.name_index import IndexEntry, NameKind, build_name_index

MIN_MISSPELLING_SIMILARITY = 0.8
# As in "Gazi Osman Paşa".
MAX_NAME_WORD_COUNT = 3
# Streets and neighborhoods are often named after other places, as in "Ankara Cad.".
STREET_WORDS = frozenset(
    split_folded_words("blv bulvarı cad caddesi cd mah mahallesi mh sk sok sokak sokağı yolu")
)


class AddressMatch(NamedTuple):
    entry: IndexEntry
    word_index: int
    is_street_name: bool


def group_single_names(entries: list[IndexEntry]) -> dict[str, list[IndexEntry]]:
    """Group by key the entries that are one name, not a combination such as "Moda Kadıköy"."""
    entries_by_key = defaultdict(list)
    for entry in entries:
        if entry.kind <= NameKind.ALIAS:
            entries_by_key[entry.key].append(entry)
    return dict(entries_by_key)


NAME_INDEX = build_name_index()
SINGLE_NAMES = group_single_names(NAME_INDEX)


def match_prefix(key: str) -> list[IndexEntry]:
    entries = [entry for entry in NAME_INDEX if entry.key.startswith(key)]
    return sorted(entries, key=lambda entry: entry.key != key)


def find_corrections(key: str, known_keys: Iterable[str]) -> list[str]:
    return get_close_matches(key, known_keys, cutoff=MIN_MISSPELLING_SIMILARITY)


def match_misspelling(key: str) -> list[IndexEntry]:
    corrections = find_corrections(key, SINGLE_NAMES)
    return [entry for correction in corrections for entry in match_prefix(correction)]


def find_exact_names(words: list[str]) -> list[AddressMatch]:
    return [
        AddressMatch(entry, start, not STREET_WORDS.isdisjoint(words[end : end + 1]))
        for start in range(len(words))
        for end in range(start + 1, min(start + MAX_NAME_WORD_COUNT, len(words)) + 1)
        for entry in SINGLE_NAMES.get("".join(words[start:end]), [])
    ]


def find_misspelled_districts(words: list[str], provinces: set[str]) -> list[IndexEntry]:
    districts = {
        entry.key: entry
        for entry in NAME_INDEX
        if entry.kind is NameKind.DISTRICT and entry.place.province in provinces
    }
    return [districts[key] for word in words for key in find_corrections(word, districts)]


def match_address(text: str) -> list[IndexEntry]:
    """Match the names within an address, which runs from the street to the province."""
    words = split_folded_words(text)
    matches = find_exact_names(words)
    provinces = {
        match.entry.place.province
        for match in matches
        if match.entry.kind is NameKind.PROVINCE and not match.is_street_name
    }
    matches.sort(key=lambda match: (match.is_street_name, -match.word_index))
    entries = [match.entry for match in matches] + find_misspelled_districts(words, provinces)
    if not provinces:
        return entries
    # A district of a named province comes first, then that province's center, then the rest.
    return sorted(
        entries,
        key=lambda entry: (entry.place.province not in provinces, entry.kind is NameKind.PROVINCE),
    )
