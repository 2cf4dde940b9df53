from dataclasses import dataclass

import pytest
from sqlalchemy import text

from civar.core.text import fold_text
from civar.models.base import Model
from civar.privacy.tasks import erase_due_accounts
from tests.builders.accounts import create_customer, create_moderator, sign_in
from tests.builders.chat import create_conversation, list_texts, send_message
from tests.builders.jobs import (
    create_completed_job,
    create_job,
    create_price_change,
    create_review,
    get_job,
    list_reviews,
    post_cancellation,
    post_direct_hire,
    post_reply,
    post_review,
)
from tests.builders.moderation import (
    block_user,
    create_report,
    decide_case,
    open_case,
    suspend_user,
)
from tests.builders.photos import upload_photo
from tests.builders.providers import create_certification, create_portfolio_item, create_provider
from tests.builders.quote_requests import create_quote_request
from tests.builders.quotes import accept_quote, create_quote
from tests.harness import SignedInUser, read_error, read_json

NAME = "Zübeyde Karahanlı"
# Part of every text that the erased user writes, except the review, which remains.
MARKER = "private-text"
POSITION = {"lat": 40.991234, "lng": 29.031234}
PHONE_DIGITS = "5329876543"


@dataclass
class ErasureSetup:
    user: SignedInUser
    counterpart: SignedInUser
    conversation: dict
    photo_urls: list[str]


def act_as_customer(user, counterpart, add_photo):
    request_fields = {"description": f"{MARKER} " * 3, "address": MARKER, **POSITION}
    job = create_completed_job(user, counterpart, photoUrls=[add_photo()], **request_fields)
    read_json(post_review(user, job, text="Tidy work."))
    read_json(post_cancellation(user, create_job(user, counterpart), reason=MARKER))
    read_json(post_direct_hire(user, counterpart, address=MARKER))
    create_quote_request(user, **request_fields)
    user.put(f"/me/favorites/{counterpart.id}")


def act_as_provider(user, counterpart, add_photo):
    item = create_portfolio_item(user, title=MARKER, description=MARKER, photoUrls=[add_photo()])
    create_certification(user, title=MARKER, documentUrl=add_photo())
    create_report(counterpart, "portfolio", item["id"])
    quote_fields = {"message": MARKER, "durationText": MARKER}
    job = accept_quote(
        counterpart, create_quote(user, create_quote_request(counterpart), **quote_fields)
    )
    create_price_change(user, job, reason=MARKER)
    create_quote(user, create_quote_request(counterpart), **quote_fields)
    review = create_review(counterpart, user)
    read_json(post_reply(user, review, text=MARKER))
    create_report(counterpart, "reply", review["id"])
    counterpart.put(f"/me/favorites/{user.id}")


@pytest.fixture
def setup(server, advance_clock):
    """A user who used every feature in both roles, 30 days after requesting deletion."""
    both_roles = ("customer", "provider")
    user = create_provider(
        server,
        display_name=NAME,
        roles=both_roles,
        position=POSITION,
        bio=MARKER,
        baseAddress=MARKER,
        phone=PHONE_DIGITS,
    )
    counterpart, moderator = create_provider(server, roles=both_roles), create_moderator(server)
    photo_urls = []

    def add_photo():
        photo_urls.append(upload_photo(user))
        return photo_urls[-1]

    read_json(user.patch("/me", json={"avatarUrl": add_photo(), "pushToken": MARKER}))
    conversation = create_conversation(user, counterpart)
    message = send_message(user, conversation, MARKER)
    send_message(user, conversation, photo_url=add_photo())
    send_message(counterpart, conversation, "Merhaba")
    act_as_customer(user, counterpart, add_photo)
    act_as_provider(user, counterpart, add_photo)
    photo_urls.append(read_json(user.post(f"{photo_urls[0]}/copy"))["url"])
    case = open_case(moderator, counterpart, "message", message["id"], details=f"{NAME} wrote it")
    create_report(counterpart, "user", user.id)
    create_report(user, "user", counterpart.id, details=MARKER)
    block_user(user, create_provider(server))
    decide_case(moderator, case, "hide")
    suspend_user(moderator, user, reason=f"{NAME} broke the rules")
    read_json(user.post("/me/deletion"))
    advance_clock(days=30)
    return ErasureSetup(user, counterpart, conversation, photo_urls)


def find_personal_data(server, setup):
    """Return the tables and files that still hold the user's personal data."""
    private_values = [NAME, setup.user.email, PHONE_DIGITS, MARKER, *map(str, POSITION.values())]
    photo_ids = [url.rpartition("/")[2] for url in setup.photo_urls]
    photo_paths = server.runtime.settings.photo_directory.rglob("*")
    contents = {path.name: path.name for path in photo_paths}
    with server.open_session() as session:
        for table_name in Model.metadata.tables:
            rows = session.scalars(text(f"SELECT row::text FROM {table_name} AS row"))
            contents[table_name] = fold_text(" ".join(rows))
    return sorted(
        name
        for name, content in contents.items()
        if any(fold_text(value) in content for value in private_values + photo_ids)
    )


def test_scan_finds_the_data_before_erasure(server, setup):
    assert {"users", "messages", "jobs", "quotes", "reports"} <= set(
        find_personal_data(server, setup)
    )


def test_erasure_leaves_no_personal_data(server, setup):
    server.run_task(erase_due_accounts)

    assert find_personal_data(server, setup) == []


def test_interrupted_erasure_finishes_on_the_next_run(server, setup):
    # The constraint fails the last transaction, after the photos have been deleted.
    with server.open_session() as session:
        session.execute(text("ALTER TABLE users ADD CONSTRAINT fault CHECK (erased_at IS NULL)"))
    server.run_task(erase_due_accounts)
    with server.open_session() as session:
        session.execute(text("ALTER TABLE users DROP CONSTRAINT fault"))
    assert "users" in find_personal_data(server, setup)

    server.run_task(erase_due_accounts)

    assert find_personal_data(server, setup) == []


def test_review_remains_without_its_author(server, setup):
    server.run_task(erase_due_accounts)

    [review] = list_reviews(create_customer(server), setup.counterpart)

    assert (review["text"], review["customer"]["displayName"]) == ("Tidy work.", None)


def test_other_party_keeps_their_own_messages(server, setup):
    server.run_task(erase_due_accounts)

    assert list_texts(setup.counterpart, setup.conversation) == ["Merhaba"]


@pytest.mark.parametrize(
    ("role", "other_role"), [("customer", "provider"), ("provider", "customer")]
)
def test_other_partys_jobs_open_with_a_deleted_user(server, setup, role, other_role):
    server.run_task(erase_due_accounts)

    jobs = read_json(setup.counterpart.get("/jobs", params={"role": role}))["items"]

    assert {get_job(setup.counterpart, job)[other_role]["displayName"] for job in jobs} == {None}


def test_other_partys_lists_and_requests_open(server, setup):
    server.run_task(erase_due_accounts)
    request_ids = [each["id"] for each in read_json(setup.counterpart.get("/requests"))["items"]]
    paths = [
        "/conversations",
        "/notifications",
        "/leads?status=quoted",
        "/me/favorites?lat=41&lng=29",
    ]
    paths += [f"/requests/{each}{suffix}" for each in request_ids for suffix in ("", "/quotes")]

    assert [path for path in paths if setup.counterpart.get(path).status_code != 200] == []


def test_erasure_ends_the_sessions(server, advance_clock):
    user = create_customer(server)
    user.post("/me/deletion")
    advance_clock(days=30)

    server.run_task(erase_due_accounts)

    assert read_error(user.get("/me")) == (401, "unauthenticated")


def test_erased_address_starts_a_new_account(server, advance_clock):
    user = create_customer(server)
    user.post("/me/deletion")
    advance_clock(days=30)

    server.run_task(erase_due_accounts)

    assert sign_in(server, user.email).id != user.id


def test_nothing_is_erased_before_30_days(server, advance_clock):
    user = create_customer(server)
    user.post("/me/deletion")
    advance_clock(days=29)

    server.run_task(erase_due_accounts)

    assert read_json(user.get("/me"))["displayName"] == "Ayşe Kaya"
