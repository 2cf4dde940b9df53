from datetime import timedelta

from civar.core.clock import get_now
from tests.builders.catalog import get_service_id
from tests.builders.notifications import list_notifications
from tests.builders.quote_requests import create_quote_request
from tests.builders.quotes import accept_quote, create_quote
from tests.harness import read_json


def create_job(customer, provider, *, price_try=1500, **request_overrides):
    """Create an active job from a request and its accepted quote."""
    quote_request = create_quote_request(customer, **request_overrides)
    return accept_quote(customer, create_quote(provider, quote_request, priceTry=price_try))


def create_completed_job(customer, provider, *, paid_price_try=None, **job_options):
    job = create_job(customer, provider, **job_options)
    return read_json(post_completion(customer, job, paidPriceTry=paid_price_try))


def get_job(user, job):
    return read_json(user.get(f"/jobs/{job['id']}"))


def post_completion(user, job, **body):
    return user.post(f"/jobs/{job['id']}/complete", json=body)


def post_cancellation(user, job, *, reason="My plans changed."):
    return user.post(f"/jobs/{job['id']}/cancel", json={"reason": reason})


def post_direct_hire(customer, provider, *, service_slug="leak-repair", **body_overrides):
    body = {"providerId": provider.id, "serviceId": get_service_id(service_slug)}
    return customer.post("/jobs", json={**body, **body_overrides})


def post_price_change(provider, job, *, price_try=1800, reason="The valve needs replacing."):
    body = {"priceTry": price_try, "reason": reason}
    return provider.post(f"/jobs/{job['id']}/price-changes", json=body)


def create_price_change(provider, job, **options):
    return read_json(post_price_change(provider, job, **options))["priceChanges"][-1]


def post_review(customer, job, *, stars=5, text=None):
    return customer.post("/reviews", json={"jobId": job["id"], "stars": stars, "text": text})


def create_review(customer, provider, *, stars=5, text="Quick and tidy work."):
    """Create a completed job and return its review."""
    job = create_completed_job(customer, provider)
    return read_json(post_review(customer, job, stars=stars, text=text))


def post_reply(provider, review, *, text="Thank you."):
    return provider.post(f"/reviews/{review['id']}/reply", json={"text": text})


def list_reviews(viewer, provider):
    return read_json(viewer.get(f"/providers/{provider.id}/reviews"))["items"]


def get_own_profile(provider):
    return read_json(provider.get("/me/provider-profile"))


def list_job_notifications(user, job):
    """Return the types of `user`'s notifications about `job`, oldest first."""
    notifications = reversed(list_notifications(user))
    return [each["type"] for each in notifications if each["targetId"] == job["id"]]


def put_appointment(user, job, *, days_ahead=2):
    appointment_at = get_now().replace(second=0, microsecond=0) + timedelta(days=days_ahead)
    body = {"appointmentAt": appointment_at.isoformat()}
    return user.put(f"/jobs/{job['id']}/appointment", json=body)


def put_paid_price(customer, job, paid_price_try=1500):
    return customer.put(f"/jobs/{job['id']}/paid-price", json={"paidPriceTry": paid_price_try})


def post_price_decision(customer, price_change, decision):
    return customer.post(f"/price-changes/{price_change['id']}/{decision}")
