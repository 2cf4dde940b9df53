from datetime import datetime
from uuid import UUID

from civar.accounts.summaries import UserSummary
from civar.catalog.schemas import ServiceSummary
from civar.core.schemas import Schema
from civar.models.moderation import DecisionAction, ReportReason, ReportState, TargetType
from civar.models.user import UserStatus
from civar.moderation.decisions.schemas import DecisionSummary
from civar.moderation.targets import Snapshot


class OpenCounts(Schema):
    """Each count stops at 100."""

    case_count: int
    certification_count: int


class CaseSummary(Schema):
    id: UUID
    target_type: TargetType
    target_id: UUID
    state: ReportState
    subject: UserSummary
    subject_status: UserStatus
    # The snapshot of the first report.
    snapshot: Snapshot
    reasons: list[ReportReason]
    report_count: int
    # The subject's hidden content and suspensions, without the reversed ones.
    sanction_count: int
    created_at: datetime


class CaseReport(Schema):
    id: UUID
    reporter: UserSummary
    reason: ReportReason
    details: str | None
    # Null if it equals the snapshot of the case.
    snapshot: Snapshot | None
    created_at: datetime


class ContextMessage(Schema):
    id: UUID
    is_from_subject: bool
    # Null for a photo.
    text: str | None
    is_hidden: bool
    sent_at: datetime


class ReviewContext(Schema):
    customer: UserSummary
    provider: UserSummary
    service: ServiceSummary
    stars: int
    text: str | None
    reply_text: str | None
    # True if the customer created the job without a quote from the provider.
    is_direct_hire: bool
    hired_at: datetime
    completed_at: datetime | None


class CaseDetail(CaseSummary):
    # The first 50.
    reports: list[CaseReport]
    # Empty unless the target is a message.
    messages: list[ContextMessage]
    # Null unless the target is a review or a reply.
    review: ReviewContext | None
    # The latest 10.
    sanctions: list[DecisionSummary]
    allowed_actions: list[DecisionAction]
