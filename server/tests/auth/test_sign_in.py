import jwt
import pytest
from sqlalchemy import func, select, update

from civar.auth.tasks import delete_expired_credentials
from civar.models.auth import AuthSession, RateLimitCounter, SignInRecord
from civar.models.user import User
from tests.builders.accounts import create_customer, request_code, sign_in
from tests.harness import read_error, read_json


@pytest.mark.parametrize("typed_email", ["ALI@Example.com ", "ALİ@example.com"])
def test_typed_email_is_normalized(server, typed_email):
    server.client.post("/auth/code", json={"email": typed_email})

    assert server.mail_sink.mails[-1].recipient == "ali@example.com"


@pytest.mark.parametrize("email", ["ali", "ali@", "a@example.com\r\nBcc: b@example.com", "ş@a.com"])
def test_invalid_email_gives_a_field_error(server, email):
    response = server.client.post("/auth/code", json={"email": email})

    assert list(response.json()["fieldErrors"]) == ["email"]


def test_code_pasted_with_a_space_is_accepted(server):
    code = request_code(server, "ali@example.com")
    body = {"email": "ali@example.com", "code": f"{code[:3]} {code[3:]}"}

    assert server.client.post("/auth/verify", json=body).status_code == 200


def test_code_response_is_the_same_for_known_and_unknown_addresses(server):
    emails = [create_customer(server).email, "unknown@example.com"]

    bodies = [read_json(server.client.post("/auth/code", json={"email": each})) for each in emails]

    assert [list(body) for body in bodies] == [["resendAvailableAt"]] * 2


def test_code_mail_is_in_the_request_language(server):
    headers = {"Accept-Language": "tr-TR"}
    server.client.post("/auth/code", json={"email": "ali@example.com"}, headers=headers)

    assert server.mail_sink.mails[-1].subject.startswith("Civar kodun")


def test_301st_code_from_one_client_is_refused(server):
    request_code(server, "first@example.com")
    with server.open_session() as session:
        session.execute(update(RateLimitCounter).values(count=300))

    response = server.client.post("/auth/code", json={"email": "second@example.com"})

    assert read_error(response) == (429, "rate_limit_exceeded")


def test_second_sign_in_opens_the_same_account(server):
    assert sign_in(server, "ali@example.com").id == sign_in(server, "ali@example.com").id


def test_sign_out_revokes_the_session(server):
    user = sign_in(server)
    user.post("/auth/sign-out")

    assert read_error(user.get("/me")) == (401, "unauthenticated")


def test_sign_out_does_not_revoke_other_sessions(server):
    phone, tablet = sign_in(server, "ali@example.com"), sign_in(server, "ali@example.com")
    phone.post("/auth/sign-out")

    assert tablet.get("/me").status_code == 200


def test_sign_out_clears_the_push_token(server):
    user = sign_in(server)
    read_json(user.patch("/me", json={"pushToken": "device-token"}))

    user.post("/auth/sign-out")

    with server.open_session() as session:
        assert session.get(User, user.id).push_token is None


def test_token_signed_with_another_key_is_refused(server):
    user = sign_in(server)
    claims = jwt.decode(user.token, options={"verify_signature": False})
    user.token = jwt.encode(
        claims, jwt.Key.load("another-secret-key-of-at-least-32-bytes", "HS256")
    )

    assert read_error(user.get("/me")) == (401, "unauthenticated")


@pytest.mark.parametrize("model", [AuthSession, SignInRecord, RateLimitCounter])
def test_task_deletes_expired_rows(server, advance_clock, model):
    sign_in(server)
    advance_clock(days=181)

    server.run_task(delete_expired_credentials)

    with server.open_session() as session:
        assert session.scalar(select(func.count()).select_from(model)) == 0
