import pytest

from civar.core.errors import InvalidFieldsError
from civar.geo.service import DISTANT_DISTRICT, OUTSIDE_TURKEY, UNKNOWN_DISTRICT, locate_place
from tests.builders.locations import KADIKOY


def test_position_without_a_district_gets_the_nearest():
    assert locate_place(**KADIKOY).district == "Kadıköy"


def test_named_neighboring_district_is_kept_in_its_official_spelling():
    place = locate_place(**KADIKOY, province="istanbul", district="USKUDAR")

    assert (place.province, place.district) == ("İstanbul", "Üsküdar")


@pytest.mark.parametrize(
    ("arguments", "expected_errors"),
    [
        ({**KADIKOY, "province": "İstanbul", "district": "Xyz"}, {"district": UNKNOWN_DISTRICT}),
        ({**KADIKOY, "province": "Ankara", "district": "Çankaya"}, {"district": DISTANT_DISTRICT}),
        ({"lat": 52.52, "lng": 13.4}, {"lat": OUTSIDE_TURKEY}),
    ],
    ids=["unknown district", "distant district", "outside Turkey"],
)
def test_invalid_location_raises_a_field_error(arguments, expected_errors):
    with pytest.raises(InvalidFieldsError) as raised:
        locate_place(**arguments)

    assert raised.value.field_errors == expected_errors
