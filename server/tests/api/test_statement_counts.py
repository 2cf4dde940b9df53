"""No list route runs a statement for each row."""

from types import SimpleNamespace

import pytest

from tests.api.calls import build_route_key
from tests.builders import chat, jobs, moderation, providers
from tests.builders.accounts import create_customer, create_moderator
from tests.builders.catalog import get_service_id
from tests.builders.leads import post_lead_action
from tests.builders.locations import KADIKOY
from tests.builders.quote_requests import create_quote_request
from tests.builders.quotes import create_quote
from tests.harness import read_json

CENTER = "lat={lat}&lng={lng}".format(**KADIKOY)

# The caller, the URL and the response's field that holds the rows.
LISTS = [
    ("customer", f"/providers?{CENTER}", "items"),
    ("customer", f"/providers/pins?{CENTER}", "items"),
    ("customer", f"/providers/coverage?{CENTER}&service={{service}}", "providers"),
    ("customer", "/providers/{provider}", "portfolio"),
    ("customer", "/providers/{provider}/reviews", "items"),
    ("customer", f"/me/favorites?{CENTER}", "items"),
    ("customer", "/me/favorites/ids", "items"),
    ("customer", "/me/blocks", "items"),
    ("customer", "/requests", "items"),
    ("customer", "/requests/{quote_request}/quotes", "items"),
    ("customer", "/jobs", "items"),
    ("customer", "/jobs/{job}", "priceChanges"),
    ("customer", "/conversations", "items"),
    ("customer", "/conversations/{conversation}/messages", "items"),
    ("customer", "/notifications", "items"),
    ("provider", "/leads?status=new", "items"),
    ("provider", "/leads?status=quoted", "items"),
    ("provider", "/leads?status=dismissed", "items"),
    ("provider", "/jobs?role=provider", "items"),
    ("provider", "/me/portfolio", "items"),
    ("moderator", "/moderation/cases", "items"),
    ("moderator", "/moderation/cases/{case}", "reports"),
    ("moderator", "/moderation/certifications", "items"),
    ("moderator", "/moderation/decisions", "items"),
    ("moderator", "/moderation/users?text=Mehmet", "items"),
    ("moderator", "/moderation/users/{provider}/content?targetType=portfolio", "items"),
]
LISTS_IN_MEMORY = ["/categories", "/services", "/geo/resolve?q=yeni", f"/geo/reverse?{CENTER}"]


def create_parent_rows(server):
    customer, provider = create_customer(server), providers.create_provider(server)
    moderator = create_moderator(server)
    return SimpleNamespace(
        customer=customer,
        provider=provider,
        moderator=moderator,
        quote_request=create_quote_request(customer),
        job=jobs.create_job(customer, provider),
        conversation=chat.create_conversation(customer, provider),
        case=moderation.open_case(moderator, customer, "user", provider.id),
    )


def add_customer_rows(server, parents):
    """Each row names a new user, so the session's identity map cannot hide a statement."""
    customer, new_provider = parents.customer, providers.create_provider(server)
    customer.put(f"/me/favorites/{new_provider.id}").raise_for_status()
    create_quote(new_provider, parents.quote_request)
    jobs.create_review(customer, new_provider)
    chat.send_message(customer, chat.create_conversation(customer, new_provider))
    chat.send_message(customer, parents.conversation)
    moderation.block_user(customer, providers.create_provider(server))
    moderation.create_report(customer, "user", new_provider.id)
    providers.create_certification(new_provider)


def add_provider_rows(server, parents, price_try):
    provider, new_customer = parents.provider, create_customer(server)
    create_quote_request(new_customer)
    post_lead_action(provider, create_quote_request(new_customer), "dismiss").raise_for_status()
    jobs.create_review(new_customer, provider)
    jobs.create_price_change(provider, parents.job, price_try=price_try)
    providers.create_portfolio_item(provider)
    moderation.create_report(new_customer, "user", provider.id)
    moderation.suspend_user(parents.moderator, create_customer(server))


def measure_lists(server, parents):
    """Return each list's row count and statement count, by URL."""
    ids = {name: getattr(parents, name)["id"] for name in ("quote_request", "job", "conversation")}
    ids |= {"case": parents.case["id"], "provider": parents.provider.id}
    counts = {}
    for caller, url, field_name in LISTS:
        with server.record_statements() as statements:
            response = getattr(parents, caller).get(
                url.format(**ids, service=get_service_id("leak-repair"))
            )
        counts[url] = (len(read_json(response)[field_name]), len(statements))
    return counts


@pytest.fixture(scope="module")
def measurements(running_server):
    """The counts after one round of rows, and after two."""
    running_server.reset()
    parents = create_parent_rows(running_server)
    results = []
    for price_try in (1600, 1700):
        add_customer_rows(running_server, parents)
        add_provider_rows(running_server, parents, price_try)
        results.append(measure_lists(running_server, parents))
    return results


@pytest.mark.parametrize("url", [url for _, url, _ in LISTS])
def test_more_rows_take_the_same_number_of_statements(measurements, url):
    (first_row_count, first_statement_count), (row_count, statement_count) = (
        counts[url] for counts in measurements
    )

    assert 0 < first_row_count < row_count
    assert statement_count == first_statement_count


@pytest.mark.parametrize("url", LISTS_IN_MEMORY)
def test_bundled_data_takes_no_statement(running_server, url):
    with running_server.record_statements() as statements:
        assert read_json(running_server.client.get(url))["items"]

    assert statements == []


def test_tables_cover_every_route_that_returns_items(running_server):
    document = running_server.client.app.openapi()
    list_references = {
        f"#/components/schemas/{name}"
        for name, schema in document["components"]["schemas"].items()
        if "items" in schema.get("properties", {})
    }
    list_routes = {
        build_route_key("GET", path)
        for path, operations in document["paths"].items()
        if any(f"'{each}'" in str(operations.get("get")) for each in list_references)
    }
    urls = [url for _, url, _ in LISTS] + LISTS_IN_MEMORY

    assert list_routes - {build_route_key("GET", url.partition("?")[0]) for url in urls} == set()
