from datetime import timedelta
from uuid import UUID, uuid4

from civar.catalog.loader import get_catalog
from civar.core.clock import get_today
from tests.builders.catalog import get_service_id
from tests.builders.locations import KADIKOY
from tests.harness import read_json

REQUEST_ADDRESS = "Moda Cad. No: 12 D: 5"


def build_required_answers(service_id):
    questions = get_catalog().services[UUID(service_id)].questions
    return {question.id: question.options[0].id for question in questions if question.options}


def build_update_body(*, service_slug="leak-repair", **overrides):
    """`overrides` have the API's field names, such as `budgetTry`."""
    service_id = overrides.get("serviceId", get_service_id(service_slug))
    return {
        "answers": build_required_answers(service_id),
        "description": "The pipe under the sink leaks.",
        **KADIKOY,
        "address": REQUEST_ADDRESS,
        "dateFrom": get_today().isoformat(),
        "dateTo": (get_today() + timedelta(days=3)).isoformat(),
        **overrides,
    }


def build_request_body(*, service_slug="leak-repair", **overrides):
    return {
        "clientId": uuid4().hex,
        "serviceId": get_service_id(service_slug),
        **build_update_body(service_slug=service_slug, **overrides),
    }


def post_quote_request(customer, **body_overrides):
    return customer.post("/requests", json=build_request_body(**body_overrides))


def create_quote_request(customer, **body_overrides):
    return read_json(post_quote_request(customer, **body_overrides))


def get_quote_request(customer, quote_request):
    return read_json(customer.get(f"/requests/{quote_request['id']}"))


def cancel_quote_request(customer, quote_request):
    return read_json(customer.post(f"/requests/{quote_request['id']}/cancel"))
