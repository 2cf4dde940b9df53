import pytest

from civar.geo.boundary import is_in_turkey
from civar.geo.gazetteer import find_nearest_place, get_place, resolve_places
from civar.geo.places import PLACES, read_rows


def resolve_names(query):
    return [(place.district, place.province) for place in resolve_places(query)]


@pytest.mark.parametrize(
    "query",
    [
        "KADIKÖY",
        "kadikoy",
        " Kadıköy ",
        "Kadıköy/İstanbul",
        "istanbul kadıköy",
        "Kadıköy ilçesi, İstanbul, Türkiye",
        "Moda Mah. Kadıköy",
    ],
)
def test_spelling_variant_resolves_to_one_district(query):
    assert resolve_names(query) == [("Kadıköy", "İstanbul")]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("ISPARTA", ("Merkez", "Isparta")),
        ("ıgdır", ("Merkez", "Iğdır")),
        ("Kâğıthane", ("Kağıthane", "İstanbul")),
        ("sisli", ("Şişli", "İstanbul")),
        ("Gazi Osman Paşa", ("Gaziosmanpaşa", "İstanbul")),
        ("Eyüp", ("Eyüpsultan", "İstanbul")),
        ("Moda", ("Kadıköy", "İstanbul")),
        ("Kızılay", ("Çankaya", "Ankara")),
        ("kad", ("Kadıköy", "İstanbul")),
        ("Atatürk Cad. No: 5 Yenişehir / Mersin", ("Yenişehir", "Mersin")),
        ("Bornava", ("Bornova", "İzmir")),
        ("uskudr istanbul", ("Üsküdar", "İstanbul")),
        ("Antalya Cad. Pendik", ("Pendik", "İstanbul")),
        ("Fatih Mah. Sancaktepe İstanbul", ("Sancaktepe", "İstanbul")),
        ("Fatih Mah. Ankara", ("Altındağ", "Ankara")),
        ("Gazi Osman Paşa Cad. 4 Küçük Çekmece İstanbul", ("Küçükçekmece", "İstanbul")),
        ("İzmir", ("Konak", "İzmir")),
        ("Cappadocia", ("Merkez", "Nevşehir")),
    ],
)
def test_best_match_comes_first(query, expected):
    assert resolve_names(query)[0] == expected


@pytest.mark.parametrize(
    ("query", "province"), [("Urfa", "Şanlıurfa"), ("Antep", "Gaziantep"), ("Aksaray", "Aksaray")]
)
def test_province_name_gives_a_district_of_that_province_first(query, province):
    assert resolve_places(query)[0].province == province


def test_misspelled_province_gives_the_provinces_districts():
    assert resolve_names("istambul") == resolve_names("İstanbul")


def test_ambiguous_name_gives_each_province():
    assert resolve_names("Yenişehir") == [
        ("Yenişehir", "Bursa"),
        ("Yenişehir", "Diyarbakır"),
        ("Yenişehir", "Mersin"),
    ]


@pytest.mark.parametrize("query", ["", " , ", "🙂", "xqzw"])
def test_unknown_name_gives_no_places(query):
    assert resolve_places(query) == []


def test_every_district_resolves_with_its_province():
    assert [resolve_places(f"{place.district} {place.province}")[0] for place in PLACES] == PLACES


def test_every_alias_names_an_existing_province_or_district():
    targets = {(place.province, district) for place in PLACES for district in (place.district, "")}

    assert {(row["province"], row["district"]) for row in read_rows("aliases.csv")} <= targets


def test_district_of_another_province_is_unknown():
    assert get_place("Ankara", "Kadıköy") is None


def test_nearest_place_is_the_closest_district_center():
    assert find_nearest_place(40.99, 29.04) == get_place("İstanbul", "Kadıköy")


def test_every_district_center_is_in_turkey():
    assert [place for place in PLACES if not is_in_turkey(place.lat, place.lng)] == []


@pytest.mark.parametrize(
    ("lat", "lng"),
    [(41.64, 41.64), (39.1, 26.55), (36.89, 27.29), (52.52, 13.4), (0, 0)],
    ids=["Batumi", "Lesbos", "Kos", "Berlin", "origin"],
)
def test_foreign_position_is_not_in_turkey(lat, lng):
    assert not is_in_turkey(lat, lng)
