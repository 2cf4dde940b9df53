from uuid import UUID

from civar.moderation.erasure import erase_moderation_data
from tests.builders.chat import send_message
from tests.builders.jobs import create_review
from tests.builders.moderation import (
    block_user,
    decide_case,
    get_case,
    list_blocked_users,
    list_cases,
    list_decisions,
    open_case,
)


def erase_data(user):
    user.server.run_service(erase_moderation_data, user_id=UUID(user.id))


def test_erasure_removes_the_text_about_the_subject(customer, provider, moderator, conversation):
    message = send_message(customer, conversation, "Private text")
    case = open_case(moderator, provider, "message", message["id"], details="Private text")
    decide_case(moderator, case, "suspend", reason="Private text")

    erase_data(customer)

    detail = get_case(moderator, case)
    assert "Private text" not in str([detail["snapshot"], detail["reports"]])
    assert "Private text" not in str(list_decisions(moderator))


def test_erasure_of_a_reporter_keeps_the_report_without_details(customer, provider, moderator):
    case = open_case(moderator, customer, "user", provider.id, details="I live at no. 7.")

    erase_data(customer)

    assert [report["details"] for report in get_case(moderator, case)["reports"]] == [None]


def test_erasure_leaves_only_the_subjects_review_cases_open(customer, provider, moderator):
    review = create_review(customer, provider)
    open_case(moderator, provider, "user", customer.id)
    open_case(moderator, provider, "review", review["id"])

    erase_data(customer)

    assert [case["targetType"] for case in list_cases(moderator)] == ["review"]


def test_erasure_removes_blocks_of_the_user(customer, provider):
    block_user(customer, provider)

    erase_data(provider)

    assert list_blocked_users(customer) == []
