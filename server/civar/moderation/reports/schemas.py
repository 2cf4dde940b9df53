from typing import Annotated
from uuid import UUID

from pydantic import Field

from civar.core.schemas import BlankAsNone, InputSchema, Schema
from civar.models.moderation import ReportReason, ReportState, TargetType


class ReportCreate(InputSchema):
    target_type: TargetType
    target_id: UUID
    reason: ReportReason
    details: Annotated[str | None, Field(max_length=1000), BlankAsNone] = None


class OwnReport(Schema):
    id: UUID
    reporter_id: UUID
    target_type: TargetType
    target_id: UUID
    reason: ReportReason
    state: ReportState
