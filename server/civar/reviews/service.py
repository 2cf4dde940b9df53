from functools import cache
from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from civar.access.loading import load_one, lock_one
from civar.access.providers import select_visible_provider
from civar.accounts.summaries import USER_SUMMARY_COLUMNS
from civar.core.clock import get_now
from civar.core.pagination import Page, PagedQuery
from civar.core.parameters import PROVIDER_ID, VIEWER_ID
from civar.hiring.jobs.locking import lock_job
from civar.hiring.jobs.notifications import notify_counterpart
from civar.hiring.jobs.review_summaries import ReviewDetail, describe_review
from civar.hiring.jobs.service import check_review_period
from civar.models.job import JobState
from civar.models.notification import NotificationType
from civar.models.provider import ProviderProfile
from civar.models.review import Review
from civar.models.user import User
from civar.reviews.errors import (
    JobNotCompletedError,
    ReplyExistsError,
    ReviewerNotCustomerError,
    ReviewExistsError,
)
from civar.reviews.rating import recalculate_rating
from civar.reviews.schemas import ReviewInput


async def create_review(session: AsyncSession, *, user: User, body: ReviewInput) -> ReviewDetail:
    """Neither a block nor the provider's suspension or deletion request stops a review."""
    job, provider = await lock_job(session, user=user, job_id=body.job_id)
    if user.id != job.customer_id:
        raise ReviewerNotCustomerError
    if job.state is not JobState.COMPLETED:
        raise JobNotCompletedError
    if await session.scalar(select(exists().where(Review.job_id == job.id))):
        raise ReviewExistsError
    check_review_period(job, provider)

    review = Review(
        job_id=job.id,
        provider_id=provider.id,
        customer_id=user.id,
        service_id=job.service_id,
        stars=body.stars,
        text=body.text,
    )
    session.add(review)
    await session.flush()
    await recalculate_rating(session, provider_id=provider.id)
    await notify_counterpart(session, job, user, NotificationType.REVIEW_RECEIVED)
    return describe_review(review, author=user, viewer_id=user.id)


async def reply_to_review(
    session: AsyncSession, *, provider: User, review_id: UUID, text: str
) -> ReviewDetail:
    is_target = (Review.id == review_id, Review.provider_id == provider.id, ~Review.hidden)
    job_id = await load_one(session, select(Review.job_id).where(*is_target))
    job, customer = await lock_job(session, user=provider, job_id=job_id)
    review = await lock_one(session, select(Review).where(*is_target))
    if review.replied_at:
        raise ReplyExistsError
    review.reply_text = text
    review.replied_at = get_now()
    if not customer.erased_at:
        await notify_counterpart(session, job, provider, NotificationType.REVIEW_REPLIED)
    return describe_review(review, author=customer, viewer_id=provider.id)


@cache
def select_visible_provider_id() -> Select[UUID]:
    return select_visible_provider(VIEWER_ID, PROVIDER_ID).with_only_columns(
        ProviderProfile.user_id
    )


@cache
def build_list_query() -> PagedQuery:
    return PagedQuery(
        select(Review)
        .where(Review.provider_id == PROVIDER_ID, ~Review.hidden)
        .options(joinedload(Review.customer, innerjoin=True).load_only(*USER_SUMMARY_COLUMNS)),
        sort_keys=[Review.created_at, Review.id],
    )


async def list_provider_reviews(
    session: AsyncSession, *, viewer: User, provider_id: UUID, cursor: str | None
) -> Page[ReviewDetail]:
    parameters = {"viewer_id": viewer.id, "provider_id": provider_id}
    await load_one(session, select_visible_provider_id(), parameters)
    return await build_list_query().fetch_page(
        session,
        parameters,
        cursor=cursor,
        build_item=lambda review: describe_review(
            review, author=review.customer, viewer_id=viewer.id
        ),
    )
