import pytest

from civar.photos.tasks import delete_unattached_photos
from tests.builders.accounts import create_customer
from tests.builders.chat import send_message
from tests.builders.moderation import create_report, decide_case, get_case, open_case
from tests.builders.photos import upload_photo
from tests.builders.providers import create_portfolio_item
from tests.harness import read_json


@pytest.fixture
def item(provider):
    return create_portfolio_item(provider, title="Original title")


@pytest.fixture
def case(customer, moderator, item):
    return open_case(moderator, customer, "portfolio", item["id"])


def rename_item(provider, item):
    body = {"title": "New title", "photoUrls": item["photoUrls"]}
    read_json(provider.put(f"/me/portfolio/{item['id']}", json=body))


def test_an_edit_does_not_change_the_snapshot(provider, moderator, item, case):
    rename_item(provider, item)

    assert get_case(moderator, case)["snapshot"]["title"] == "Original title"


def test_a_report_after_an_edit_has_its_own_snapshot(server, provider, moderator, item, case):
    rename_item(provider, item)
    create_report(create_customer(server), "portfolio", item["id"])

    first_report, second_report = get_case(moderator, case)["reports"]

    assert (first_report["snapshot"], second_report["snapshot"]["title"]) == (None, "New title")


def test_photos_of_a_deleted_item_remain_while_the_case_is_open(
    server, provider, moderator, item, case, advance_clock
):
    provider.delete(f"/me/portfolio/{item['id']}")
    advance_clock(days=8)
    server.run_task(delete_unattached_photos)

    assert moderator.get(case["snapshot"]["photoUrls"][0]).status_code == 200


def test_photos_of_a_deleted_item_expire_after_the_decision(
    server, provider, moderator, item, case, advance_clock
):
    provider.delete(f"/me/portfolio/{item['id']}")
    decide_case(moderator, case, "hide")
    advance_clock(days=8)
    server.run_task(delete_unattached_photos)

    assert moderator.get(case["snapshot"]["photoUrls"][0]).status_code == 404


def test_a_moderator_sees_only_the_reported_chat_photo(customer, provider, moderator, conversation):
    reported_url, other_url = upload_photo(customer), upload_photo(customer)
    message = send_message(customer, conversation, photo_url=reported_url)
    send_message(customer, conversation, photo_url=other_url)
    create_report(provider, "message", message["id"])

    assert [moderator.get(url).status_code for url in (reported_url, other_url)] == [200, 404]
