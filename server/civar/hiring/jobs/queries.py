from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, lazyload

from civar.access.jobs import is_job_party
from civar.access.loading import load_row
from civar.access.users import UserId, is_reachable
from civar.core.pagination import Page, PagedQuery
from civar.core.parameters import JOB_ID, VIEWER_ID
from civar.hiring.jobs.schemas import JobDetail, JobRole, JobSummary
from civar.hiring.jobs.summaries import JobRow, describe_job, summarize_job
from civar.models.job import Job, JobState, PriceChange, PriceChangeState
from civar.models.provider import ProviderProfile
from civar.models.review import Review
from civar.models.user import User

PRICE_CHANGES = select(PriceChange).where(PriceChange.job_id == JOB_ID).order_by(PriceChange.number)


def build_counterpart_id(user_id: UserId) -> ColumnElement[UUID]:
    return case((Job.customer_id == user_id, Job.provider_id), else_=Job.customer_id)


def select_job_rows() -> Select[*tuple[Any, ...]]:
    """Select the fields of `JobRow`, as `VIEWER_ID` sees them."""
    has_pending_price_change = exists().where(
        PriceChange.job_id == Job.id, PriceChange.state == PriceChangeState.PENDING
    )
    return (
        select(
            Job,
            ProviderProfile,
            Review,
            is_reachable(build_counterpart_id(VIEWER_ID), VIEWER_ID).label("is_reachable"),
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


@cache
def select_job_detail() -> Select[*tuple[Any, ...]]:
    return select_job_rows().where(Job.id == JOB_ID, is_job_party(VIEWER_ID))


async def get_job(session: AsyncSession, *, user: User, job_id: UUID) -> JobDetail:
    row = await load_row(session, select_job_detail(), {"viewer_id": user.id, "job_id": job_id})
    price_changes = await session.scalars(PRICE_CHANGES, {"job_id": job_id})
    return describe_job(JobRow(*row), price_changes.all(), viewer=user)


@cache
def build_list_query(role: JobRole, state: JobState | None) -> PagedQuery:
    party_id = Job.customer_id if role is JobRole.CUSTOMER else Job.provider_id
    statement = select_job_rows().where(party_id == VIEWER_ID)
    if state:
        statement = statement.where(Job.is_active == (state is JobState.ACTIVE), Job.state == state)
    return PagedQuery(statement, sort_keys=[Job.is_active, Job.created_at, Job.id])


async def list_jobs(
    session: AsyncSession, *, user: User, role: JobRole, state: JobState | None, cursor: str | None
) -> Page[JobSummary]:
    return await build_list_query(role, state).fetch_page(
        session,
        {"viewer_id": user.id},
        cursor=cursor,
        build_item=lambda *row: summarize_job(JobRow(*row), viewer=user),
    )
