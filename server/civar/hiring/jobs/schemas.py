from datetime import datetime, timedelta
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from civar.accounts.summaries import ProviderSummary, UserSummary
from civar.catalog.schemas import ServiceId, ServiceSummary
from civar.core.clock import get_now
from civar.core.localization import LocalizedText
from civar.core.schemas import (
    BlankAsNone,
    ClientId,
    InputSchema,
    InvalidValueError,
    PriceTry,
    Schema,
)
from civar.hiring.jobs.lifecycle import JobAction
from civar.hiring.jobs.review_summaries import ReviewDetail
from civar.hiring.price_changes.schemas import PriceChangeDetail
from civar.models.job import JobState
from civar.models.quote import PriceType

# Accepts a time that was current when the form was opened.
APPOINTMENT_TOLERANCE = timedelta(minutes=15)
MAX_APPOINTMENT_OFFSET = timedelta(days=731)


def check_appointment_time(appointment_at: datetime) -> datetime:
    if appointment_at < get_now() - APPOINTMENT_TOLERANCE:
        raise InvalidValueError(
            LocalizedText(
                tr="Bu saat geçti. İleri bir zaman seç.",
                en="That time has passed. Choose a later one.",
            )
        )
    if appointment_at > get_now() + MAX_APPOINTMENT_OFFSET:
        raise InvalidValueError(
            LocalizedText(
                tr="En fazla iki yıl sonrasını seçebilirsin.", en="Choose a date within two years."
            )
        )
    return appointment_at


AppointmentTime = Annotated[AwareDatetime, AfterValidator(check_appointment_time)]


class JobRole(StrEnum):
    CUSTOMER = "customer"
    PROVIDER = "provider"


class JobSummary(Schema):
    id: UUID
    # The viewer's side of the job.
    role: JobRole
    state: JobState
    service: ServiceSummary
    customer: UserSummary
    provider: ProviderSummary
    province: str | None
    district: str | None
    agreed_price_try: int | None
    paid_price_try: int | None
    appointment_at: datetime | None
    created_at: datetime
    completed_at: datetime | None
    review_deadline: datetime | None
    review: ReviewDetail | None
    has_pending_price_change: bool
    allowed_actions: list[JobAction]


class JobDetail(JobSummary):
    request_id: UUID | None
    quote_id: UUID | None
    is_direct: bool
    initial_price_try: int | None
    price_type: PriceType | None
    includes_materials: bool | None
    duration_text: str | None
    quote_message: str | None
    # The provider receives it only while the job is active.
    address: str | None
    provider_phone: Annotated[str | None, Field(exclude_if=lambda phone: phone is None)] = None
    is_counterpart_reachable: bool
    is_review_hidden: bool
    cancelled_by: JobRole | None
    cancellation_reason: str | None
    price_changes: list[PriceChangeDetail]


class DirectHireInput(InputSchema):
    client_id: ClientId | None = None
    provider_id: UUID
    service_id: ServiceId
    address: Annotated[str | None, Field(max_length=200), BlankAsNone] = None
    appointment_at: AppointmentTime | None = None
    price_try: PriceTry | None = None


class DirectHireStatus(Schema):
    """A direct hire is allowed if `activeJobId` is null and `needsProviderMessage` is false."""

    active_job_id: UUID | None
    needs_provider_message: bool


class AppointmentInput(InputSchema):
    appointment_at: AppointmentTime


class JobCompletionInput(InputSchema):
    paid_price_try: PriceTry | None = None


class PaidPriceInput(InputSchema):
    paid_price_try: PriceTry


class JobCancellationInput(InputSchema):
    reason: Annotated[str, Field(min_length=1, max_length=500)]
