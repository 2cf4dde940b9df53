from uuid import uuid4

import pytest
from sqlalchemy import delete, update

from civar.access.rate_limits import CLIENT_CODE_LIMIT
from civar.models.auth import RateLimitCounter

# These addresses are only header values; nothing connects to them.
CLIENT, OTHER_CLIENT = "192.0.2.1", "192.0.2.2"


def post_code_request(server, forwarded_for):
    body = {"email": f"{uuid4().hex}@example.com"}
    return server.client.post("/auth/code", json=body, headers={"X-Forwarded-For": forwarded_for})


@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"),
    [(CLIENT, 429), (OTHER_CLIENT, 200), (f"{OTHER_CLIENT}, {CLIENT}", 429)],
)
def test_code_limit_applies_to_the_address_that_the_proxy_added(
    live_server, forwarded_for, expected_status
):
    with live_server.engine.begin() as connection:
        connection.execute(delete(RateLimitCounter))
    post_code_request(live_server, CLIENT)
    with live_server.engine.begin() as connection:
        connection.execute(update(RateLimitCounter).values(count=CLIENT_CODE_LIMIT.max_count))

    response = post_code_request(live_server, forwarded_for)

    assert response.status_code == expected_status
