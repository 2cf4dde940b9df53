import pytest

from civar.providers.portfolio.service import MAX_ITEM_COUNT
from tests.builders.accounts import create_customer
from tests.builders.photos import upload_photo
from tests.builders.providers import create_portfolio_item, create_provider, post_portfolio_item
from tests.harness import read_error, read_json, run_simultaneously


def list_own_titles(provider):
    return [item["title"] for item in read_json(provider.get("/me/portfolio"))["items"]]


def test_profile_lists_items_newest_first(server, provider):
    create_portfolio_item(provider, title="Banyo")
    create_portfolio_item(provider, title="Mutfak")

    profile = read_json(create_customer(server).get(f"/providers/{provider.id}"))

    assert [item["title"] for item in profile["portfolio"]] == ["Mutfak", "Banyo"]


def test_retry_with_the_same_client_id_creates_one_item(provider):
    body = {"clientId": "first", "title": "Banyo", "photoUrls": [upload_photo(provider)]}

    responses = run_simultaneously(*[lambda: post_portfolio_item(provider, **body)] * 2)

    assert [response.status_code for response in responses] == [201, 201]
    assert list_own_titles(provider) == ["Banyo"]


def test_photo_removed_by_an_edit_is_no_longer_served(server, provider):
    removed_url, kept_url = upload_photo(provider), upload_photo(provider)
    item = create_portfolio_item(provider, photoUrls=[removed_url, kept_url])

    body = {"title": item["title"], "photoUrls": [kept_url]}
    read_json(provider.put(f"/me/portfolio/{item['id']}", json=body))

    customer = create_customer(server)
    assert [customer.get(url).status_code for url in (removed_url, kept_url)] == [404, 200]


def test_deleted_item_leaves_the_portfolio(provider):
    item = create_portfolio_item(provider)

    provider.delete(f"/me/portfolio/{item['id']}")

    assert list_own_titles(provider) == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_item_of_another_provider_is_not_found(server, provider, method):
    path = f"/me/portfolio/{create_portfolio_item(provider)['id']}"

    response = create_provider(server).request(method, path, json={"title": "Benim"})

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("overrides", "field_name"),
    [
        ({"title": "  "}, "title"),
        ({"title": "a" * 81}, "title"),
        ({"description": "a" * 1001}, "description"),
        ({"isCertification": True}, "documentUrl"),
        ({"certVerified": True}, "certVerified"),
        ({"certificationState": "verified"}, "certificationState"),
    ],
)
def test_invalid_field_is_named_and_creates_nothing(provider, overrides, field_name):
    response = post_portfolio_item(provider, **overrides)

    assert list(response.json()["fieldErrors"]) == [field_name]
    assert list_own_titles(provider) == []


def test_eleventh_photo_is_refused(provider):
    response = post_portfolio_item(provider, photoUrls=[upload_photo(provider) for _ in range(11)])

    assert response.json()["fieldErrors"] == {"photoUrls": "Add at most 10."}


def test_photo_of_another_user_is_refused(server, provider):
    response = post_portfolio_item(provider, photoUrls=[upload_photo(create_customer(server))])

    assert read_error(response) == (422, "photo_unavailable")


def test_simultaneous_items_cannot_exceed_the_limit(provider):
    for _ in range(MAX_ITEM_COUNT - 1):
        read_json(post_portfolio_item(provider))

    responses = run_simultaneously(*[lambda: post_portfolio_item(provider)] * 2)

    assert sorted(map(read_error, responses)) == [(201, None), (422, "portfolio_full")]
