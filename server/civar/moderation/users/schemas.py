from datetime import datetime
from uuid import UUID

from civar.accounts.summaries import UserSummary
from civar.core.schemas import Schema
from civar.models.moderation import TargetType
from civar.models.user import Role, UserStatus
from civar.moderation.targets import Snapshot


class ModeratedUser(UserSummary):
    email: str | None
    roles: list[Role]
    status: UserStatus
    # Null unless the user is suspended, which `status` conceals during a deletion request.
    suspension_reason: str | None
    created_at: datetime


class ModeratedUserDetail(ModeratedUser):
    # The decision whose reversal lifts the suspension.
    suspension_decision_id: UUID | None


class UserMatches(Schema):
    items: list[ModeratedUser]
    has_more: bool


class UserContent(Schema):
    id: UUID
    target_type: TargetType
    snapshot: Snapshot
    is_hidden: bool
    created_at: datetime
