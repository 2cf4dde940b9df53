import pytest

from civar.accounts.summaries import abbreviate_name
from tests.builders.accounts import create_customer, create_moderator, sign_in
from tests.harness import read_error, read_json, run_simultaneously


def test_onboarding_stores_the_name_role_and_terms_version(server):
    body = {"displayName": " Ayşe   Kaya ", "roles": ["customer"], "acceptTerms": True}

    account = read_json(sign_in(server).patch("/me", json=body))

    assert (account["displayName"], account["roles"], account["termsVersion"]) == (
        "Ayşe Kaya",
        ["customer"],
        "1",
    )


def test_onboarding_without_the_terms_stores_nothing(server):
    user = sign_in(server)

    response = user.patch("/me", json={"displayName": "Ayşe Kaya", "roles": ["customer"]})

    assert list(response.json()["fieldErrors"]) == ["acceptTerms"]
    assert read_json(user.get("/me"))["displayName"] is None


@pytest.mark.parametrize("shown_version", ["1", "3"])
def test_acceptance_stores_the_version_that_the_app_showed(server, monkeypatch, shown_version):
    monkeypatch.setattr("civar.accounts.service.TERMS_VERSION", "2")
    body = {"acceptTerms": True, "termsVersion": shown_version}

    assert read_json(sign_in(server).patch("/me", json=body))["termsVersion"] == shown_version


def test_terms_version_without_acceptance_is_not_stored(server):
    body = {"acceptTerms": False, "termsVersion": "1"}

    assert read_json(sign_in(server).patch("/me", json=body))["termsVersion"] is None


@pytest.mark.parametrize("terms_version", ["", "0", "1.5", "latest"])
def test_terms_version_must_be_a_positive_integer(server, terms_version):
    body = {"acceptTerms": True, "termsVersion": terms_version}

    assert list(sign_in(server).patch("/me", json=body).json()["fieldErrors"]) == ["termsVersion"]


def test_second_role_is_added_to_the_first(server):
    account = read_json(create_customer(server).patch("/me", json={"roles": ["provider"]}))

    assert account["roles"] == ["customer", "provider"]


def test_user_cannot_take_the_moderator_role(server):
    response = create_customer(server).patch("/me", json={"roles": ["moderator"]})

    assert read_error(response) == (422, "validation_failed")


def test_moderator_keeps_the_role_when_adding_another(server):
    account = read_json(create_moderator(server).patch("/me", json={"roles": ["provider"]}))

    assert account["roles"] == ["customer", "provider", "moderator"]


@pytest.mark.parametrize(
    "display_name", ["A", "   ", "x" * 51, "\u200b\u200b", "Ay\x00şe", "\u0958" * 50]
)
def test_invalid_name_gives_a_field_error(server, display_name):
    response = create_customer(server).patch("/me", json={"displayName": display_name})

    assert list(response.json()["fieldErrors"]) == ["displayName"]


@pytest.mark.parametrize(
    ("display_name", "expected_name"),
    [("Ayşe Kaya", "Ayşe K."), ("Ayşe Nur Kaya", "Ayşe K."), ("Ayşe", "Ayşe")],
)
def test_customer_name_is_abbreviated(display_name, expected_name):
    assert abbreviate_name(display_name) == expected_name


def test_roles_added_simultaneously_are_both_stored(server):
    user = sign_in(server)
    read_json(user.patch("/me", json={"displayName": "Ayşe Kaya", "acceptTerms": True}))

    run_simultaneously(
        lambda: user.patch("/me", json={"roles": ["customer"]}),
        lambda: user.patch("/me", json={"roles": ["provider"]}),
    )

    assert read_json(user.get("/me"))["roles"] == ["customer", "provider"]
