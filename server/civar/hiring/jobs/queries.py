from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, lazyload

from civar.access.jobs import is_job_party
from civar.access.loading import load_row
from civar.access.users import is_reachable
from civar.core.pagination import Page, fetch_page
from civar.hiring.jobs.schemas import JobDetail, JobRole, JobSummary
from civar.hiring.jobs.summaries import JobRow, describe_job, summarize_job
from civar.models.job import Job, JobState, PriceChange, PriceChangeState
from civar.models.provider import ProviderProfile
from civar.models.review import Review
from civar.models.user import User


def build_counterpart_id(user_id: UUID) -> ColumnElement[UUID]:
    return case((Job.customer_id == user_id, Job.provider_id), else_=Job.customer_id)


def select_job_rows(user_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select the fields of `JobRow`, as `user_id` sees them."""
    has_pending_price_change = exists().where(
        PriceChange.job_id == Job.id, PriceChange.state == PriceChangeState.PENDING
    )
    return (
        select(
            Job,
            ProviderProfile,
            Review,
            is_reachable(build_counterpart_id(user_id), user_id).label("is_reachable"),
            has_pending_price_change.label("has_pending_price_change"),
        )
        .select_from(Job)
        .outerjoin(ProviderProfile, ProviderProfile.user_id == Job.provider_id)
        .outerjoin(Review, Review.job_id == Job.id)
        .options(
            joinedload(Job.customer, innerjoin=True),
            joinedload(Job.provider, innerjoin=True),
            lazyload(ProviderProfile.user),
        )
    )


async def get_job(session: AsyncSession, *, user: User, job_id: UUID) -> JobDetail:
    statement = select_job_rows(user.id).where(Job.id == job_id, is_job_party(user.id))
    row = await load_row(session, statement)
    price_changes = await session.scalars(
        select(PriceChange).where(PriceChange.job_id == job_id).order_by(PriceChange.number)
    )
    return describe_job(JobRow(*row), price_changes.all(), viewer=user)


async def list_jobs(
    session: AsyncSession, *, user: User, role: JobRole, state: JobState | None, cursor: str | None
) -> Page[JobSummary]:
    party_id = Job.customer_id if role is JobRole.CUSTOMER else Job.provider_id
    statement = select_job_rows(user.id).where(party_id == user.id)
    if state:
        statement = statement.where(Job.is_active == (state is JobState.ACTIVE), Job.state == state)
    return await fetch_page(
        session,
        statement,
        sort_keys=[Job.is_active, Job.created_at, Job.id],
        cursor=cursor,
        build_item=lambda *row: summarize_job(JobRow(*row), viewer=user),
    )
