"""One customer and one provider with a row of every kind between them, and the other callers."""

from dataclasses import dataclass

from tests.api.snapshots import restore_snapshot, take_snapshot
from tests.builders import chat, jobs, moderation, providers
from tests.builders.accounts import create_moderator, request_code, sign_in
from tests.builders.catalog import get_service_id
from tests.builders.locations import KADIKOY
from tests.builders.photos import upload_photo
from tests.builders.quote_requests import create_quote_request
from tests.builders.quotes import create_quote
from tests.harness import Server, SignedInUser, read_json

BOTH_ROLES = ["customer", "provider"]
ANKARA = {"lat": 39.92, "lng": 32.85}
PROVIDER_POSITION = {"lat": 40.987654, "lng": 29.036543}
REQUEST_POSITION = {"lat": 40.991357, "lng": 29.027913}
PROVIDER_PHONE = "5321234567"
PROVIDER_PRICE_TRY = 4321987
CUSTOMER_LAST_NAME = "Kayabaşı"
JOB_ADDRESS = "Bahariye Cad. No: 3"
HIDDEN_TEXT = "Text that a moderator has hidden."
SIGN_IN_EMAIL = "new@example.com"


@dataclass
class Scenario:
    server: Server
    users: dict[str, SignedInUser]
    # The ids and other values that calls refer to, by name.
    values: dict[str, str]
    # The state in which each caller makes its calls.
    snapshots: dict[str, dict]

    def restore(self, caller):
        restore_snapshot(self.server, self.snapshots[caller])


def create_users(server):
    """Every user with a role has both roles, so that a role check never masks an access check."""

    def create_named_user(display_name, position=ANKARA, **options):
        return providers.create_provider(
            server, display_name=display_name, roles=BOTH_ROLES, position=position, **options
        )

    moderator = create_moderator(server)
    read_json(moderator.patch("/me", json={"roles": BOTH_ROLES}))
    read_json(providers.save_profile(moderator, position=ANKARA, baseAddress=""))
    return {
        "no_role": sign_in(server),
        "unrelated": create_named_user("Can Aksoy", baseAddress=""),
        "customer": create_named_user(f"Ayşe {CUSTOMER_LAST_NAME}", baseAddress=""),
        "provider": create_named_user("Mehmet Demir", PROVIDER_POSITION, phone=PROVIDER_PHONE),
        "competitor": create_named_user("Hasan Usta", KADIKOY, baseAddress=""),
        "moderator": moderator,
    }


def upload_photos(users):
    owners = {
        "customer": ("unattached_photo", "avatar", "request_photo", "chat_photo"),
        "provider": ("portfolio_photo", "document", "hidden_photo"),
    }
    return {name: upload_photo(users[owner]) for owner, names in owners.items() for name in names}


def create_hiring_rows(customer, provider, competitor, photo_urls):
    photo_url = photo_urls["request_photo"]
    quoted_request = create_quote_request(customer, **REQUEST_POSITION)
    create_quote(competitor, quoted_request)
    job = jobs.create_job(customer, provider, address=JOB_ADDRESS)
    return {
        "new_request": create_quote_request(customer, **REQUEST_POSITION, photoUrls=[photo_url]),
        "quoted_request": quoted_request,
        "quote": create_quote(provider, quoted_request, priceTry=PROVIDER_PRICE_TRY),
        "job": job,
        "price_change": jobs.create_price_change(provider, job),
        "completed_job": jobs.create_completed_job(customer, provider),
        "review": jobs.create_review(customer, provider),
    }


def create_content_rows(customer, provider, photo_urls):
    read_json(customer.patch("/me", json={"avatarUrl": photo_urls["avatar"]}))
    customer.put(f"/me/favorites/{provider.id}").raise_for_status()
    conversation = chat.create_conversation(customer, provider)
    return {
        "conversation": conversation,
        "message": chat.send_message(customer, conversation, photo_url=photo_urls["chat_photo"]),
        "portfolio_item": providers.create_portfolio_item(
            provider, photoUrls=[photo_urls["portfolio_photo"]]
        ),
        "certification": providers.create_certification(
            provider, documentUrl=photo_urls["document"]
        ),
    }


def create_moderation_rows(customer, provider, moderator, conversation, photo_urls):
    message = chat.send_message(provider, conversation, HIDDEN_TEXT)
    review = jobs.create_review(customer, provider, text=HIDDEN_TEXT)
    item = providers.create_portfolio_item(
        provider, title=HIDDEN_TEXT, photoUrls=[photo_urls["hidden_photo"]]
    )
    message_case = moderation.open_case(moderator, customer, "message", message["id"])
    moderation.decide_case(moderator, message_case, "hide")
    moderation.hide_content(moderator, "review", review["id"])
    return {
        "decision": moderation.hide_content(moderator, "portfolio", item["id"]),
        "case": moderation.open_case(moderator, customer, "user", provider.id),
    }


def create_rows(server, users):
    """Return the values of `Scenario.values`."""
    customer, provider, moderator = users["customer"], users["provider"], users["moderator"]
    photo_urls = upload_photos(users)
    rows = create_hiring_rows(customer, provider, users["competitor"], photo_urls)
    rows |= create_content_rows(customer, provider, photo_urls)
    rows |= create_moderation_rows(customer, provider, moderator, rows["conversation"], photo_urls)
    return {
        **{name: user.id for name, user in users.items()},
        **{name: row["id"] for name, row in rows.items()},
        **{name: url.removeprefix("/photos/") for name, url in photo_urls.items()},
        "service": get_service_id("leak-repair"),
        "certification_version": moderation.list_certifications(moderator)[0]["version"],
        "sign_in_code": request_code(server, SIGN_IN_EMAIL),
    }


def create_scenario(server):
    server.reset()
    users = create_users(server)
    values = create_rows(server, users)
    initial_snapshot = take_snapshot(server)
    snapshots = dict.fromkeys(["signed_out", *users], initial_snapshot)
    for role, counterpart_role in (BOTH_ROLES, reversed(BOTH_ROLES)):
        for status, restrict_user, actor in (
            ("blocked", moderation.block_user, users[counterpart_role]),
            ("suspended", moderation.suspend_user, users["moderator"]),
        ):
            restrict_user(actor, users[role])
            users[f"{status}_{role}"] = users[role]
            snapshots[f"{status}_{role}"] = take_snapshot(server)
            restore_snapshot(server, initial_snapshot)
    return Scenario(server, users, values, snapshots)
