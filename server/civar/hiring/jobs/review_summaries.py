"""A review as its job and its provider's profile show it."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from civar.accounts.summaries import UserSummary, summarize_customer
from civar.catalog.schemas import ServiceSummary
from civar.catalog.service import summarize_service
from civar.core.schemas import Schema
from civar.models.review import Review
from civar.models.user import User


class ReviewAction(StrEnum):
    REPLY = "reply"
    REPORT = "report"
    REPORT_REPLY = "reportReply"


class ReviewReply(Schema):
    text: str
    created_at: datetime


class ReviewDetail(Schema):
    id: UUID
    provider_id: UUID
    customer: UserSummary
    service: ServiceSummary
    stars: int
    text: str | None
    created_at: datetime
    reply: ReviewReply | None
    allowed_actions: list[ReviewAction]


def describe_reply(review: Review) -> ReviewReply | None:
    if review.reply_text and review.replied_at and not review.reply_hidden:
        return ReviewReply(text=review.reply_text, created_at=review.replied_at)
    return None


def describe_review(review: Review, *, author: User, viewer_id: UUID) -> ReviewDetail:
    reply = describe_reply(review)
    is_reviewed_provider = viewer_id == review.provider_id
    preconditions = {
        ReviewAction.REPLY: is_reviewed_provider and review.replied_at is None,
        ReviewAction.REPORT: viewer_id != author.id,
        ReviewAction.REPORT_REPLY: reply is not None and not is_reviewed_provider,
    }
    return ReviewDetail(
        id=review.id,
        provider_id=review.provider_id,
        customer=summarize_customer(author),
        service=summarize_service(review.service_id),
        stars=review.stars,
        text=review.text,
        created_at=review.created_at,
        reply=reply,
        allowed_actions=[action for action, is_met in preconditions.items() if is_met],
    )
