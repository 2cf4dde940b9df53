"""The live rows around a case's target."""

from functools import cache

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from civar.accounts.summaries import summarize_user
from civar.catalog.service import summarize_service
from civar.models.conversation import Message
from civar.models.job import Job
from civar.models.moderation import ModerationCase, TargetType
from civar.models.review import Review
from civar.moderation.cases.schemas import ContextMessage, ReviewContext

MESSAGES_PER_SIDE = 5

ReportedMessage = aliased(Message, name="reported_messages")


@cache
def select_context_messages() -> Select[Message]:
    return (
        select(Message)
        .join(ReportedMessage, ReportedMessage.conversation_id == Message.conversation_id)
        .where(
            ReportedMessage.id == bindparam("message_id"),
            Message.sequence.between(
                ReportedMessage.sequence - MESSAGES_PER_SIDE,
                ReportedMessage.sequence + MESSAGES_PER_SIDE,
            ),
        )
        .order_by(Message.sequence)
    )


async def list_context_messages(
    session: AsyncSession, case: ModerationCase
) -> list[ContextMessage]:
    if case.target_type is not TargetType.MESSAGE:
        return []
    messages = await session.scalars(select_context_messages(), {"message_id": case.target_id})
    return [
        ContextMessage(
            id=message.id,
            is_from_subject=message.sender_id == case.subject_id,
            text=message.text,
            is_hidden=message.hidden,
            sent_at=message.sent_at,
        )
        for message in messages
    ]


@cache
def select_review_with_job() -> Select[Review, Job]:
    return (
        select(Review, Job)
        .join(Job, Job.id == Review.job_id)
        .options(joinedload(Job.customer), joinedload(Job.provider))
        .where(Review.id == bindparam("review_id"))
    )


async def get_review_context(session: AsyncSession, case: ModerationCase) -> ReviewContext | None:
    if case.target_type not in (TargetType.REVIEW, TargetType.REPLY):
        return None
    result = await session.execute(select_review_with_job(), {"review_id": case.target_id})
    review, job = result.one()
    return ReviewContext(
        customer=summarize_user(job.customer),
        provider=summarize_user(job.provider),
        service=summarize_service(review.service_id),
        stars=review.stars,
        text=review.text,
        reply_text=review.reply_text,
        is_direct_hire=job.is_direct,
        hired_at=job.created_at,
        completed_at=job.completed_at,
    )
