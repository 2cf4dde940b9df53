"""A valid query or body for each call of permissions.txt that needs one."""

from datetime import timedelta

from civar.core.clock import get_now
from tests.api.scenario import SIGN_IN_EMAIL
from tests.builders.chat import build_message
from tests.builders.locations import KADIKOY
from tests.builders.photos import encode_image
from tests.builders.providers import build_profile_body
from tests.builders.quote_requests import build_request_body, build_update_body
from tests.builders.quotes import build_quote_body


def build_queries(values):
    return {
        "GET /geo/resolve": {"q": "Kadıköy"},
        "GET /geo/reverse": KADIKOY,
        "GET /providers": KADIKOY,
        "GET /providers/pins": KADIKOY,
        "GET /providers/coverage": {**KADIKOY, "service": values["service"]},
        "GET /providers/{provider}": KADIKOY,
        "GET /services/{service}/price-guide": KADIKOY,
        "GET /me/favorites": KADIKOY,
        "GET /moderation/users": {"text": "Mehmet"},
        "GET /moderation/users/{provider}/content": {"targetType": "portfolio"},
    }


def build_json_bodies(values):
    appointment_at = get_now() + timedelta(days=1)
    return {
        "POST /auth/code": {"email": "other@example.com"},
        "POST /auth/verify": {"email": SIGN_IN_EMAIL, "code": values["sign_in_code"]},
        "PATCH /me": {"locale": "en"},
        "POST /notifications/read": {},
        "PUT /me/provider-profile": build_profile_body(),
        "PATCH /me/provider-profile": {"isPaused": True},
        "POST /me/portfolio": {"clientId": "1", "title": "Mutfak"},
        "PUT /me/portfolio/{portfolio_item}": {"title": "Mutfak"},
        "POST /requests": build_request_body(providerId=values["provider"]),
        "PUT /requests/{new_request}": build_update_body(),
        "POST /requests/{new_request}/quotes": build_quote_body(),
        "POST /requests/{quoted_request}/quotes/viewed": {"quoteIds": [values["quote"]]},
        "PUT /quotes/{quote}": build_quote_body(),
        "POST /quotes/{quote}/accept": {"version": 1},
        "POST /jobs": {"providerId": values["provider"], "serviceId": values["service"]},
        "PUT /jobs/{job}/appointment": {"appointmentAt": appointment_at.isoformat()},
        "POST /jobs/{job}/complete": {},
        "POST /jobs/{job}/cancel": {"reason": "My plans changed."},
        "PUT /jobs/{completed_job}/paid-price": {"paidPriceTry": 1500},
        "POST /jobs/{job}/price-changes": {"priceTry": 2000, "reason": "A new valve."},
        "POST /reviews": {"jobId": values["completed_job"], "stars": 4},
        "POST /reviews/{review}/reply": {"text": "Thank you."},
        "POST /conversations": {"providerId": values["provider"]},
        "POST /conversations/{conversation}/read": {"sequence": 2},
        "SOCKET message:send": build_message({"id": values["conversation"]}),
        "POST /reports": {"targetType": "message", "targetId": values["message"], "reason": "spam"},
        "POST /moderation/cases/{case}/decision": {"action": "dismiss"},
        "POST /moderation/certifications/{certification}/decision": {
            "action": "verify",
            "version": values["certification_version"],
        },
        "POST /moderation/hidden-content": {"targetType": "review", "targetId": values["review"]},
        "POST /moderation/users/{provider}/suspension": {"reason": "Fraud."},
    }


def build_forms(values):
    return {
        "POST /delete-account": {"email": "other@example.com"},
        "POST /delete-account/confirm": {"email": SIGN_IN_EMAIL, "code": values["sign_in_code"]},
    }


def build_input(call_name, values):
    """Return the HTTP client's keyword arguments for one call."""
    inputs_by_argument = {
        "params": build_queries(values),
        "json": build_json_bodies(values),
        "data": build_forms(values),
        "files": {"POST /photos": {"file": ("photo.jpg", encode_image(), "image/jpeg")}},
    }
    return {
        argument: inputs[call_name]
        for argument, inputs in inputs_by_argument.items()
        if call_name in inputs
    }
