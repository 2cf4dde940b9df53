from datetime import datetime
from uuid import UUID

from pydantic import Field

from civar.accounts.summaries import UserSummary
from civar.catalog.schemas import ServiceSummary
from civar.core.localization import LocalizedText
from civar.core.schemas import InputSchema, Schema
from civar.models.notification import NotificationType
from civar.models.user import Role


class NotificationSummary(Schema):
    id: UUID
    type: NotificationType
    role: Role | None
    target_id: UUID
    title: LocalizedText
    actor: UserSummary | None
    service: ServiceSummary | None
    created_at: datetime
    is_read: bool


class UnreadNotificationCount(Schema):
    count: int = Field(description="Counting stops at 100.")


class NotificationSelection(InputSchema):
    """Selects the notifications about `targetId`, or all of them without it."""

    target_id: UUID | None = None
