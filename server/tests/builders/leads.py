from tests.harness import read_json


def list_leads(provider, **params):
    return read_json(provider.get("/leads", params=params))["items"]


def list_lead_ids(provider, **params):
    return [lead["id"] for lead in list_leads(provider, **params)]


def get_lead(provider, quote_request):
    return read_json(provider.get(f"/leads/{quote_request['id']}"))


def post_lead_action(provider, quote_request, action):
    return provider.post(f"/leads/{quote_request['id']}/{action}")
