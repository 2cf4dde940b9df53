from tests.harness import read_json


def build_quote_body(**overrides):
    return {
        "priceTry": 1500,
        "durationText": "2 hours",
        "message": "I can come tomorrow morning.",
        **overrides,
    }


def post_quote(provider, quote_request, **body_overrides):
    body = build_quote_body(**body_overrides)
    return provider.post(f"/requests/{quote_request['id']}/quotes", json=body)


def create_quote(provider, quote_request, **body_overrides):
    return read_json(post_quote(provider, quote_request, **body_overrides))


def accept_quote(customer, quote):
    """Return the job."""
    return read_json(customer.post(f"/quotes/{quote['id']}/accept"))


def list_quotes(customer, quote_request, **params):
    path = f"/requests/{quote_request['id']}/quotes"
    return read_json(customer.get(path, params=params))["items"]


def put_quote(provider, quote, **body_overrides):
    return provider.put(f"/quotes/{quote['id']}", json=build_quote_body(**body_overrides))


def post_quote_action(user, quote, action, **body):
    return user.post(f"/quotes/{quote['id']}/{action}", json=body or None)
