from uuid import UUID

from sqlalchemy import ColumnElement, and_

from civar.access.users import OwnAccountError, UserId
from civar.models.moderation import Decision, ModerationCase


def is_about_others(
    model: type[ModerationCase | Decision], moderator_id: UserId
) -> ColumnElement[bool]:
    """Match rows that concern neither the moderator's own content nor a review of their work."""
    return and_(
        model.subject_id != moderator_id, model.reviewed_provider_id.is_distinct_from(moderator_id)
    )


def check_about_others(
    moderator_id: UUID, *, subject_id: UUID, reviewed_provider_id: UUID | None = None
) -> None:
    if moderator_id in (subject_id, reviewed_provider_id):
        raise OwnAccountError
