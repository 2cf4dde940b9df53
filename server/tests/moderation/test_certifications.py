import pytest

from tests.builders.accounts import create_moderator
from tests.builders.moderation import (
    hide_content,
    list_certifications,
    post_certification_decision,
    post_reversal,
    reverse_decision,
)
from tests.builders.notifications import list_notification_types
from tests.builders.photos import upload_photo
from tests.builders.providers import create_certification
from tests.harness import read_error, read_json, run_simultaneously


@pytest.fixture
def certification(provider, moderator):
    create_certification(provider)
    [pending_certification] = list_certifications(moderator)
    return pending_certification


def is_verified(provider):
    return read_json(provider.get(f"/providers/{provider.id}"))["verified"]


def verify_certification(moderator, certification):
    return read_json(post_certification_decision(moderator, certification, "verify"))


def replace_document(provider, certification):
    body = {
        "title": certification["title"],
        "photoUrls": certification["photoUrls"],
        "isCertification": True,
        "documentUrl": upload_photo(provider),
    }
    read_json(provider.put(f"/me/portfolio/{certification['id']}", json=body))


@pytest.mark.parametrize(("action", "expected_badge"), [("verify", True), ("reject", False)])
def test_a_decision_sets_the_badge(provider, moderator, certification, action, expected_badge):
    read_json(post_certification_decision(moderator, certification, action))

    assert is_verified(provider) is expected_badge


@pytest.mark.parametrize(
    ("action", "expected_type"),
    [("verify", "certificationVerified"), ("reject", "certificationRejected")],
)
def test_a_decision_notifies_the_provider(
    provider, moderator, certification, action, expected_type
):
    read_json(post_certification_decision(moderator, certification, action))

    assert list_notification_types(provider) == [expected_type]


def test_a_decision_on_an_outdated_version_gets_409(provider, moderator, certification):
    replace_document(provider, certification)

    response = post_certification_decision(moderator, certification, "verify")

    assert read_error(response) == (409, "certification_changed")


def test_the_second_of_two_simultaneous_decisions_gets_409(server, moderator, certification):
    other_moderator = create_moderator(server)

    responses = run_simultaneously(
        lambda: post_certification_decision(moderator, certification, "verify"),
        lambda: post_certification_decision(other_moderator, certification, "reject"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_a_reversal_removes_the_badge_and_requeues_the_item(provider, moderator, certification):
    reverse_decision(moderator, verify_certification(moderator, certification))

    assert (is_verified(provider), list_certifications(moderator)) == (False, [certification])


def test_a_decision_on_an_earlier_version_cannot_be_reversed(provider, moderator, certification):
    first_decision = verify_certification(moderator, certification)
    replace_document(provider, certification)
    verify_certification(moderator, list_certifications(moderator)[0])

    assert read_error(post_reversal(moderator, first_decision)) == (409, "certification_changed")


def test_hiding_a_verified_certification_removes_the_badge(provider, moderator, certification):
    verify_certification(moderator, certification)

    hide_content(moderator, "portfolio", certification["id"])

    assert not is_verified(provider)
