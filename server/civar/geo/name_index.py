"""Every spelling under which a district is found, in suggestion order."""

from collections import defaultdict
from dataclasses import dataclass
from enum import IntEnum
from itertools import product

from civar.core.text import split_folded_words
from civar.geo.places import PLACES, Place, read_rows

# Among equal matches, districts of the most populous provinces come first, in this order.
LARGEST_PROVINCES = ["İstanbul", "Ankara", "İzmir", "Bursa", "Antalya"]
ADDRESS_WORDS = {"ili", "ilcesi", "mah", "mahallesi", "semti", "turkiye", "turkey"}
CENTRAL_DISTRICT_NAME = "Merkez"


class NameKind(IntEnum):
    """The kind of name that a key was built from. A lower value ranks higher."""

    PROVINCE = 0
    DISTRICT = 1
    ALIAS = 2
    QUALIFIED_DISTRICT = 3
    QUALIFIED_ALIAS = 4


@dataclass(frozen=True)
class IndexEntry:
    key: str
    kind: NameKind
    place: Place


def build_key(text: str) -> str:
    """Fold `text` and drop separators, so that "Gazi Osman Paşa" equals "gaziosmanpasa"."""
    return "".join(word for word in split_folded_words(text) if word not in ADDRESS_WORDS)


def read_aliases() -> dict[tuple[str, str], list[str]]:
    aliases = defaultdict(list)
    for row in read_rows("aliases.csv"):
        aliases[row["province"], row["district"]].append(row["alias"])
    return aliases


def sort_from_center(province_row: dict[str, str]) -> list[Place]:
    lat, lng = float(province_row["lat"]), float(province_row["lng"])
    return sorted(
        (place for place in PLACES if place.province == province_row["province"]),
        key=lambda place: (
            place.district != CENTRAL_DISTRICT_NAME,
            place.measure_distance_km(lat, lng),
        ),
    )


def list_names(
    district: str, aliases: list[str], province_names: list[str], *, is_central: bool
) -> list[tuple[str, NameKind]]:
    district_names = [district, CENTRAL_DISTRICT_NAME] if is_central else [district]
    aliases_with_district = join_in_both_orders(aliases, [district])
    names_by_kind = {
        NameKind.PROVINCE: province_names if is_central else [],
        NameKind.DISTRICT: [district],
        NameKind.ALIAS: aliases,
        NameKind.QUALIFIED_DISTRICT: join_in_both_orders(district_names, province_names),
        NameKind.QUALIFIED_ALIAS: [
            *aliases_with_district,
            *join_in_both_orders([*aliases, *aliases_with_district], province_names),
        ],
    }
    return [(name, kind) for kind, names in names_by_kind.items() for name in names]


def join_in_both_orders(first_names: list[str], second_names: list[str]) -> list[str]:
    pairs = product(first_names, second_names)
    return [name for first, second in pairs for name in (f"{first} {second}", f"{second} {first}")]


def get_province_rank(province_row: dict[str, str]) -> int:
    name = province_row["province"]
    return LARGEST_PROVINCES.index(name) if name in LARGEST_PROVINCES else len(LARGEST_PROVINCES)


def build_name_index() -> list[IndexEntry]:
    aliases = read_aliases()
    entries = []
    for province_row in sorted(read_rows("provinces.csv"), key=get_province_rank):
        province = province_row["province"]
        places = sort_from_center(province_row)
        for place in places:
            names = list_names(
                place.district,
                aliases[province, place.district],
                [province, *aliases[province, ""]],
                is_central=place is places[0],
            )
            entries += [IndexEntry(build_key(name), kind, place) for name, kind in names]
    return sorted(entries, key=lambda entry: entry.kind)
