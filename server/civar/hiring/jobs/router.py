from uuid import UUID

from fastapi import APIRouter

from civar.access.sessions import CurrentCustomer, CurrentUser
from civar.core.pagination import Cursor, Page
from civar.core.runtime import DatabaseSession
from civar.hiring.jobs import direct_hire, queries, service
from civar.hiring.jobs.schemas import (
    AppointmentInput,
    DirectHireInput,
    DirectHireStatus,
    JobCancellationInput,
    JobCompletionInput,
    JobDetail,
    JobRole,
    JobSummary,
    PaidPriceInput,
)
from civar.models.job import JobState

router = APIRouter(tags=["jobs"])


@router.get("/jobs")
async def list_jobs(
    user: CurrentUser,
    session: DatabaseSession,
    role: JobRole = JobRole.CUSTOMER,
    state: JobState | None = None,
    cursor: Cursor = None,
) -> Page[JobSummary]:
    """List the caller's jobs in `role`: the active ones, then the others, each newest first."""
    return await queries.list_jobs(session, user=user, role=role, state=state, cursor=cursor)


@router.post("/jobs", status_code=201)
async def hire_provider(
    body: DirectHireInput, customer: CurrentCustomer, session: DatabaseSession
) -> JobDetail:
    """Start a job without a quote."""
    return await direct_hire.hire_provider(session, customer=customer, body=body)


@router.get("/providers/{provider_id}/direct-hire")
async def get_direct_hire_status(
    provider_id: UUID, customer: CurrentCustomer, session: DatabaseSession
) -> DirectHireStatus:
    return await direct_hire.get_direct_hire_status(
        session, customer=customer, provider_id=provider_id
    )


@router.get("/jobs/{job_id}")
async def get_job(job_id: UUID, user: CurrentUser, session: DatabaseSession) -> JobDetail:
    return await queries.get_job(session, user=user, job_id=job_id)


@router.put("/jobs/{job_id}/appointment")
async def set_appointment(
    job_id: UUID, body: AppointmentInput, user: CurrentUser, session: DatabaseSession
) -> JobDetail:
    return await service.set_appointment(
        session, user=user, job_id=job_id, appointment_at=body.appointment_at
    )


@router.post("/jobs/{job_id}/complete")
async def complete_job(
    job_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    body: JobCompletionInput | None = None,
) -> JobDetail:
    return await service.complete_job(
        session, user=user, job_id=job_id, paid_price_try=body.paid_price_try if body else None
    )


@router.put("/jobs/{job_id}/paid-price")
async def set_paid_price(
    job_id: UUID, body: PaidPriceInput, user: CurrentUser, session: DatabaseSession
) -> JobDetail:
    """Enter or correct what the customer paid, until the review deadline."""
    return await service.set_paid_price(
        session, user=user, job_id=job_id, paid_price_try=body.paid_price_try
    )


@router.post("/jobs/{job_id}/cancel")
async def cancel_job(
    job_id: UUID, body: JobCancellationInput, user: CurrentUser, session: DatabaseSession
) -> JobDetail:
    return await service.cancel_job(session, user=user, job_id=job_id, reason=body.reason)
