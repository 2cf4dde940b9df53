import re
from uuid import uuid4

import pytest

from tests.builders.accounts import create_moderator
from tests.builders.jobs import create_review
from tests.builders.moderation import (
    hide_content,
    list_certifications,
    open_case,
    post_case_decision,
    post_certification_decision,
    post_hiding,
    post_reversal,
    post_suspension,
    suspend_user,
)
from tests.builders.providers import create_certification, post_portfolio_item, save_profile
from tests.harness import read_error, read_json

OWN_ACCOUNT = (403, "own_account")


@pytest.fixture
def moderating_provider(server):
    user = create_moderator(server)
    read_json(user.patch("/me", json={"roles": ["provider"]}))
    read_json(save_profile(user))
    return user


def call_moderation_routes(user):
    """Return the distinct errors of all routes under /moderation."""
    return {
        read_error(user.request(method, re.sub(r"\{\w+\}", str(uuid4()), path)))
        for path, operations in user.server.client.app.openapi()["paths"].items()
        for method in operations
        if path.startswith("/moderation/")
    }


def test_every_moderation_route_requires_the_role(customer):
    assert call_moderation_routes(customer) == {(403, "role_required")}


def test_every_moderation_route_refuses_a_suspended_moderator(server, moderator):
    suspend_user(create_moderator(server), moderator)

    assert call_moderation_routes(moderator) == {(403, "account_suspended")}


def test_a_user_cannot_give_themselves_the_moderator_role(customer):
    assert customer.patch("/me", json={"roles": ["moderator"]}).status_code == 422


def test_a_provider_cannot_give_themselves_the_verified_badge(provider):
    responses = [
        save_profile(provider, verified=True),
        provider.patch("/me/provider-profile", json={"verified": True}),
        provider.patch("/me", json={"verified": True}),
        post_portfolio_item(provider, certificationState="verified"),
    ]

    assert {response.status_code for response in responses} == {422}


def test_no_request_body_has_a_field_for_the_role_or_the_badge(server):
    document = server.client.app.openapi()
    request_bodies = [
        operation.get("requestBody")
        for operations in document["paths"].values()
        for operation in operations.values()
    ]
    schema_names = re.findall(r"#/components/schemas/([\w-]+)", str(request_bodies))
    fields = [document["components"]["schemas"][name]["properties"] for name in schema_names]

    assert "roles" in str(fields)
    assert not re.search("moderator|verified|certificationState", str(fields), re.IGNORECASE)


def test_a_moderator_cannot_verify_their_own_certification(moderator, moderating_provider):
    create_certification(moderating_provider)
    [certification] = list_certifications(moderator)

    response = post_certification_decision(moderating_provider, certification, "verify")

    assert read_error(response) == OWN_ACCOUNT


def test_a_moderator_cannot_decide_a_case_about_themselves(
    customer, moderator, moderating_provider
):
    case = open_case(moderator, customer, "user", moderating_provider.id)

    assert read_error(post_case_decision(moderating_provider, case, "dismiss")) == OWN_ACCOUNT


def test_a_moderator_cannot_hide_a_review_of_their_work(customer, moderating_provider):
    review = create_review(customer, moderating_provider, stars=1)

    assert read_error(post_hiding(moderating_provider, "review", review["id"])) == OWN_ACCOUNT


def test_a_moderator_cannot_reverse_a_decision_about_themselves(provider, server, moderator):
    review = create_review(moderator, provider)
    decision = hide_content(create_moderator(server), "review", review["id"])

    assert read_error(post_reversal(moderator, decision)) == OWN_ACCOUNT


def test_a_moderator_cannot_suspend_themselves(moderator):
    assert read_error(post_suspension(moderator, moderator)) == OWN_ACCOUNT


def test_every_moderation_route_refuses_a_moderator_awaiting_deletion(moderator):
    read_json(moderator.post("/me/deletion"))

    assert call_moderation_routes(moderator) == {(403, "deletion_pending")}
