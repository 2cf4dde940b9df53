from uuid import uuid4

import pytest

from tests.builders.catalog import get_category_id, get_service_id
from tests.harness import read_error, read_json


def list_services(server, **params):
    return read_json(server.client.get("/services", params=params))["items"]


@pytest.mark.parametrize(
    "query", ["boru patladı", "su kacagi", "TESİSATÇI", "plumber", "tesisatçı lazım", "plumb"]
)
def test_plumbing_phrase_finds_plumbing_first(server, query):
    assert list_services(server, q=query)[0]["categoryId"] == get_category_id("plumbing")


def test_unknown_word_finds_nothing(server):
    assert list_services(server, q="xqzv") == []


def test_category_filter_keeps_only_its_services(server):
    services = list_services(server, category=get_category_id("cleaning"))

    assert {service["categoryId"] for service in services} == {get_category_id("cleaning")}


def test_categories_include_four_groups(server):
    categories = read_json(server.client.get("/categories"))["items"]

    assert sum(category["parentId"] is None for category in categories) == 4


def test_choice_question_ends_with_not_sure(server):
    service = read_json(server.client.get(f"/services/{get_service_id('leak-repair')}"))

    assert service["questions"][0]["options"][-1]["text"] == {
        "tr": "Emin değilim",
        "en": "Not sure",
    }


def test_unknown_service_gives_404(server):
    assert read_error(server.client.get(f"/services/{uuid4()}")) == (404, "not_found")


def test_matching_etag_gives_304(server):
    headers = {"If-None-Match": server.client.get("/categories").headers["ETag"]}

    assert server.client.get("/categories", headers=headers).status_code == 304
