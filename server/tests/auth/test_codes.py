from datetime import datetime, timedelta

import pytest

from civar.core.clock import get_now
from civar.core.mail import MailUnavailableError
from tests.builders.accounts import request_code, sign_in
from tests.harness import read_error, read_json, run_simultaneously

pytestmark = pytest.mark.usefixtures("each_code_store")

EMAIL = "ali@example.com"


def post_code_request(server, email=EMAIL):
    return server.client.post("/auth/code", json={"email": email})


def verify_code(server, code, email=EMAIL):
    return server.client.post("/auth/verify", json={"email": email, "code": code})


def submit_wrong_codes(server, code, count):
    wrong_code = f"{(int(code) + 1) % 1_000_000:06d}"
    return [verify_code(server, wrong_code) for _ in range(count)]


def test_correct_code_signs_in(server):
    result = read_json(verify_code(server, request_code(server, EMAIL)))

    assert result["user"]["email"] == EMAIL


def test_used_code_is_refused(server):
    code = request_code(server, EMAIL)
    verify_code(server, code)

    assert read_error(verify_code(server, code)) == (422, "code_expired")


def test_simultaneous_uses_of_one_code_sign_in_once(server):
    code = request_code(server, EMAIL)

    responses = run_simultaneously(*[lambda: verify_code(server, code)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_code_expires_after_ten_minutes(server, advance_clock):
    code = request_code(server, EMAIL)
    advance_clock(minutes=10)

    assert read_error(verify_code(server, code)) == (422, "code_expired")


def test_wrong_code_reports_the_remaining_attempts(server):
    [response] = submit_wrong_codes(server, request_code(server, EMAIL), 1)

    assert response.json()["message"] == "That code is wrong. Attempts left: 4."


def test_five_wrong_codes_lock_out_the_correct_code(server):
    code = request_code(server, EMAIL)
    submit_wrong_codes(server, code, 5)

    assert read_error(verify_code(server, code)) == (429, "address_locked")


def test_lock_reports_its_end_time(server):
    *_, response = submit_wrong_codes(server, request_code(server, EMAIL), 5)

    locked_until = datetime.fromisoformat(response.json()["details"]["lockedUntil"])
    assert round((locked_until - get_now()) / timedelta(minutes=1)) == 15


def test_lock_ends_after_fifteen_minutes(server, advance_clock):
    submit_wrong_codes(server, request_code(server, EMAIL), 5)
    advance_clock(minutes=15)

    assert verify_code(server, request_code(server, EMAIL)).status_code == 200


def test_lock_does_not_revoke_existing_sessions(server):
    user = sign_in(server, EMAIL)
    submit_wrong_codes(server, request_code(server, EMAIL), 5)

    assert user.get("/me").status_code == 200


def test_resend_keeps_the_failure_count(server, advance_clock):
    submit_wrong_codes(server, request_code(server, EMAIL), 4)
    advance_clock(seconds=60)

    [response] = submit_wrong_codes(server, request_code(server, EMAIL), 1)

    assert read_error(response) == (429, "address_locked")


def test_resend_within_a_minute_is_refused(server):
    request_code(server, EMAIL)

    assert read_error(post_code_request(server)) == (429, "code_resend_too_soon")


def test_sixth_unused_code_in_an_hour_is_refused(server, advance_clock):
    for _ in range(5):
        request_code(server, EMAIL)
        advance_clock(seconds=60)

    assert read_error(post_code_request(server)) == (429, "rate_limit_exceeded")


def test_used_codes_do_not_count_toward_the_hourly_limit(server):
    for _ in range(5):
        sign_in(server, EMAIL)

    assert post_code_request(server).status_code == 200


def test_code_can_be_requested_again_at_once_after_a_mail_failure(server, monkeypatch):
    async def fail_to_send(_mail):
        raise MailUnavailableError

    with monkeypatch.context() as patch:
        patch.setattr(server.mail_sink, "send", fail_to_send)
        assert read_error(post_code_request(server)) == (503, "mail_unavailable")

    assert post_code_request(server).status_code == 200
