from datetime import timedelta
from uuid import uuid4

from civar.core.clock import get_now
from civar.models.moderation import ModerationCase, Report
from tests.harness import read_json

SUSPENSION_REASON = "Asked for payment in advance and never came."


def post_report(user, target_type, target_id, *, reason="spam", **body):
    body = {"targetType": target_type, "targetId": target_id, "reason": reason, **body}
    return user.post("/reports", json=body)


def create_report(user, target_type, target_id, **body):
    return read_json(post_report(user, target_type, target_id, **body))


def insert_open_cases(server, *, reporter, subject, count):
    """Insert cases directly, which the rate limit allows no reporter. Return ids, oldest first."""
    cases = [
        ModerationCase(
            created_at=get_now() - timedelta(minutes=count - index),
            target_type="message",
            target_id=uuid4(),
            subject_id=subject.id,
            reasons=["spam"],
        )
        for index in range(count)
    ]
    with server.open_session() as session:
        session.add_all(cases)
        session.flush()
        session.add_all(
            Report(case_id=case.id, reporter_id=reporter.id, reason="spam", snapshot={})
            for case in cases
        )
    return [str(case.id) for case in cases]


def block_user(user, other_user):
    response = user.put(f"/me/blocks/{other_user.id}")
    assert response.is_success, response.text


def unblock_user(user, other_user):
    response = user.delete(f"/me/blocks/{other_user.id}")
    assert response.is_success, response.text


def list_blocked_users(user):
    return read_json(user.get("/me/blocks"))["items"]


def list_cases(moderator, **params):
    return read_json(moderator.get("/moderation/cases", params=params))["items"]


def get_case(moderator, case):
    return read_json(moderator.get(f"/moderation/cases/{case['id']}"))


def open_case(moderator, reporter, target_type, target_id, **body):
    """Report a target and return its case."""
    create_report(reporter, target_type, target_id, **body)
    cases = list_cases(moderator, targetType=target_type)
    return next(case for case in cases if case["targetId"] == target_id)


def post_case_decision(moderator, case, action, **body):
    path = f"/moderation/cases/{case['id']}/decision"
    return moderator.post(path, json={"action": action, **body})


def decide_case(moderator, case, action, **body):
    return read_json(post_case_decision(moderator, case, action, **body))


def post_hiding(moderator, target_type, target_id):
    body = {"targetType": target_type, "targetId": target_id}
    return moderator.post("/moderation/hidden-content", json=body)


def hide_content(moderator, target_type, target_id):
    return read_json(post_hiding(moderator, target_type, target_id))


def post_suspension(moderator, user, *, reason=SUSPENSION_REASON):
    return moderator.post(f"/moderation/users/{user.id}/suspension", json={"reason": reason})


def suspend_user(moderator, user, **options):
    return read_json(post_suspension(moderator, user, **options))


def list_certifications(moderator):
    return read_json(moderator.get("/moderation/certifications"))["items"]


def post_certification_decision(moderator, certification, action):
    path = f"/moderation/certifications/{certification['id']}/decision"
    return moderator.post(path, json={"action": action, "version": certification["version"]})


def list_decisions(moderator, **params):
    return read_json(moderator.get("/moderation/decisions", params=params))["items"]


def post_reversal(moderator, decision):
    return moderator.post(f"/moderation/decisions/{decision['id']}/reversal")


def reverse_decision(moderator, decision):
    return read_json(post_reversal(moderator, decision))
