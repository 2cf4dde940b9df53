from civar.models.notification import NotificationType
from civar.notifications.tasks import delete_old_notifications
from civar.notifications.titles import TITLES
from tests.builders.notifications import count_unread_notifications, list_notifications
from tests.builders.quote_requests import create_quote_request
from tests.builders.quotes import accept_quote, create_quote


def test_every_type_has_a_title():
    assert set(TITLES) == set(NotificationType)


def test_quote_notifies_the_customer_with_its_request_and_role(customer, provider):
    quote_request = create_quote_request(customer)
    create_quote(provider, quote_request)

    [notification] = list_notifications(customer)

    assert (notification["title"]["en"], notification["targetId"], notification["role"]) == (
        "Mehmet Demir sent a quote",
        quote_request["id"],
        "customer",
    )


def test_provider_reads_the_customer_by_short_name(customer, provider):
    accept_quote(customer, create_quote(provider, create_quote_request(customer)))

    assert list_notifications(provider)[0]["title"]["tr"] == "Ayşe K. teklifini kabul etti"


def test_live_event_equals_the_inbox_item(server, customer, provider):
    create_quote_request(customer)

    assert server.list_events(provider, "notification:new") == list_notifications(provider)


def test_marking_one_target_read_leaves_the_others_unread(customer, provider):
    quote_request = create_quote_request(customer)
    create_quote_request(customer)

    provider.post("/notifications/read", json={"targetId": quote_request["id"]})

    assert count_unread_notifications(provider) == 1


def test_marking_all_read_affects_only_the_caller(customer, provider):
    create_quote(provider, create_quote_request(customer))

    provider.post("/notifications/read", json={})

    assert [count_unread_notifications(user) for user in (provider, customer)] == [0, 1]


def test_task_deletes_notifications_after_90_days(server, customer, provider, advance_clock):
    create_quote_request(customer)
    advance_clock(days=2)
    recent_request = create_quote_request(customer)
    advance_clock(days=89)

    server.run_task(delete_old_notifications)

    assert [each["targetId"] for each in list_notifications(provider)] == [recent_request["id"]]
