import pytest

from tests.builders.locations import KADIKOY
from tests.harness import read_error, read_json

KADIKOY_PLACE = {"province": "İstanbul", "district": "Kadıköy", **KADIKOY}


def test_typed_district_resolves_to_its_coordinates(server):
    response = server.client.get("/geo/resolve", params={"q": "kadikoy"})

    assert read_json(response) == {"items": [KADIKOY_PLACE]}


def test_position_gives_the_nearest_districts_first(server):
    response = server.client.get("/geo/reverse", params={"lat": 40.995, "lng": 29.03})

    districts = [item["district"] for item in read_json(response)["items"]]
    assert districts[:2] == ["Kadıköy", "Üsküdar"]


def test_position_outside_turkey_gives_no_items(server):
    response = server.client.get("/geo/reverse", params={"lat": 52.52, "lng": 13.4})

    assert read_json(response) == {"items": []}


@pytest.mark.parametrize("lat", ["91", "nan", "inf", "north"])
def test_invalid_latitude_is_refused(server, lat):
    response = server.client.get("/geo/reverse", params={"lat": lat, "lng": 29})

    assert read_error(response) == (422, "validation_failed")
