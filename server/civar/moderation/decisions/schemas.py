from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from civar.accounts.summaries import UserSummary
from civar.core.schemas import InputSchema, Schema
from civar.models.moderation import DecisionAction, TargetType

SuspensionReason = Annotated[str, Field(min_length=1, max_length=500)]
# A message is private, so moderators reach it only through a report.
PublicContentType = Literal["review", "reply", "portfolio"]


class SuspensionInput(InputSchema):
    reason: SuspensionReason


class HidingInput(InputSchema):
    target_type: PublicContentType
    target_id: UUID


class CaseDecisionInput(InputSchema):
    action: Literal["hide", "dismiss", "suspend"]
    # Required for `suspend`, and ignored otherwise.
    reason: SuspensionReason | None = None


class DecisionSummary(Schema):
    id: UUID
    action: DecisionAction
    target_type: TargetType
    target_id: UUID
    case_id: UUID | None
    subject: UserSummary
    moderator: UserSummary
    reason: str | None
    excerpt: str | None
    created_at: datetime
    reversed_at: datetime | None
    reversed_by: UserSummary | None
