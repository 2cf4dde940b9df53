from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from civar.accounts.summaries import UserSummary
from civar.core.schemas import InputSchema, Schema


class PendingCertification(Schema):
    id: UUID
    provider: UserSummary
    title: str
    description: str
    photo_urls: list[str]
    document_url: str | None
    created_at: datetime
    # Changes with every edit.
    version: str


class CertificationDecisionInput(InputSchema):
    action: Literal["verify", "reject"]
    # The version that the moderator was shown.
    version: str = Field(max_length=64)
