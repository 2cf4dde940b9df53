"""Conversion of job rows into responses."""

from collections.abc import Sequence
from typing import NamedTuple

from civar.accounts.summaries import summarize_provider, summarize_user
from civar.catalog.service import summarize_service
from civar.hiring.jobs.lifecycle import get_actor, get_allowed_actions, get_review_deadline
from civar.hiring.jobs.review_summaries import describe_review
from civar.hiring.jobs.schemas import JobDetail, JobRole, JobSummary
from civar.hiring.price_changes.summaries import describe_price_change
from civar.models.job import Job, JobState, PriceChange
from civar.models.provider import ProviderProfile
from civar.models.review import Review
from civar.models.user import User, UserStatus


class JobRow(NamedTuple):
    job: Job
    profile: ProviderProfile | None
    review: Review | None
    is_counterpart_reachable: bool
    has_pending_price_change: bool


def summarize_job(row: JobRow, *, viewer: User) -> JobSummary:
    job, review = row.job, row.review
    actor = get_actor(job, viewer.id)
    return JobSummary(
        id=job.id,
        role=JobRole(actor),
        state=job.state,
        service=summarize_service(job.service_id),
        customer=summarize_user(job.customer),
        provider=summarize_provider(job.provider, row.profile),
        province=job.province,
        district=job.district,
        agreed_price_try=job.agreed_price_try,
        paid_price_try=job.paid_price_try,
        appointment_at=job.appointment_at,
        created_at=job.created_at,
        completed_at=job.completed_at,
        review_deadline=get_review_deadline(job),
        review=describe_review(review, author=job.customer, viewer_id=viewer.id)
        if review and not review.hidden
        else None,
        has_pending_price_change=row.has_pending_price_change,
        allowed_actions=get_allowed_actions(
            job,
            actor,
            is_reviewed=review is not None,
            is_counterpart_reachable=row.is_counterpart_reachable,
        ),
    )


def can_contact(row: JobRow, viewer: User) -> bool:
    """Return whether both parties are active and neither blocks the other."""
    return viewer.status is UserStatus.ACTIVE and row.is_counterpart_reachable


def get_visible_address(row: JobRow, viewer: User) -> str | None:
    is_hired = row.job.state is JobState.ACTIVE and can_contact(row, viewer)
    if viewer.id == row.job.customer_id or is_hired:
        return row.job.address
    return None


def get_visible_phone(row: JobRow, viewer: User) -> str | None:
    may_call = viewer.id == row.job.customer_id and can_contact(row, viewer)
    return row.profile.phone if may_call and row.profile and row.profile.show_phone else None


def describe_job(row: JobRow, price_changes: Sequence[PriceChange], *, viewer: User) -> JobDetail:
    job = row.job
    actor = get_actor(job, viewer.id)
    return JobDetail(
        **dict(summarize_job(row, viewer=viewer)),
        request_id=job.request_id,
        quote_id=job.quote_id,
        is_direct=job.is_direct,
        initial_price_try=job.initial_price_try,
        price_type=job.price_type,
        includes_materials=job.includes_materials,
        duration_text=job.duration_text,
        quote_message=job.quote_message,
        address=get_visible_address(row, viewer),
        provider_phone=get_visible_phone(row, viewer),
        is_counterpart_reachable=row.is_counterpart_reachable,
        is_review_hidden=row.review is not None and row.review.hidden,
        cancelled_by=JobRole(get_actor(job, job.cancelled_by_id)) if job.cancelled_by_id else None,
        cancellation_reason=job.cancellation_reason,
        price_changes=[
            describe_price_change(each, actor, is_decidable=can_contact(row, viewer))
            for each in price_changes
        ],
    )
