import pytest


@pytest.mark.parametrize("path", ["/me", "/me/export", "/delete-account", "/unknown"])
def test_response_is_not_cacheable_by_default(customer, path):
    assert customer.get(path).headers["Cache-Control"] == "no-store"


def test_route_keeps_its_own_cache_policy(customer):
    assert customer.get("/categories").headers["Cache-Control"] == "no-cache"
