import pytest

from tests.builders.accounts import create_customer
from tests.harness import read_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("tr", "En az 2 karakter yaz."), ("en-GB,en;q=0.9", "Write at least 2 characters.")],
)
def test_field_error_is_in_the_request_language(server, language, expected_text):
    response = create_customer(server).patch(
        "/me", json={"displayName": "A"}, headers={"Accept-Language": language}
    )

    assert response.json()["fieldErrors"] == {"displayName": expected_text}


@pytest.mark.parametrize(
    "body", [b"{", b"[]", b'{"email": NaN}', b'{"email": "\\ud800"}', b'{"\\ud800": 1}', b"\xff"]
)
def test_malformed_json_gives_422(server, body):
    assert server.client.post("/auth/code", content=body, headers=JSON_HEADERS).status_code == 422


@pytest.mark.parametrize("is_streamed", [False, True])
def test_body_over_64_kb_gives_413_that_names_the_limit(server, is_streamed):
    body = b" " * (64 * 1024 + 1)

    response = server.client.post(
        "/auth/code", content=iter([body]) if is_streamed else body, headers=JSON_HEADERS
    )

    assert (response.status_code, response.json()["details"]) == (413, {"limit": "64 KB"})


def test_unknown_path_gives_the_error_body(server):
    assert read_error(server.client.get("/unknown")) == (404, "not_found")
