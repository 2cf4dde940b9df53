from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from civar.core.clock import get_now
from civar.core.localization import Locale
from civar.models.base import Entity, Model, check_distinct, check_length

# The name and the e-mail address, normalized like `core.text.fold_text`.
SEARCH_TEXT_EXPRESSION = (
    "lower(regexp_replace(normalize(replace("
    "coalesce(display_name, '') || ' ' || coalesce(auth_subject, ''), 'ı', 'i'), NFKD), "
    "'[\\u0300-\\u036f]', '', 'g'))"
)


class Role(StrEnum):
    CUSTOMER = "customer"
    PROVIDER = "provider"
    MODERATOR = "moderator"


class UserStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETION_REQUESTED = "deletionRequested"


class User(Entity):
    """An account. Erasure empties the row but keeps it, so that foreign keys to it stay valid."""

    __tablename__ = "users"
    __table_args__ = (
        check_length("display_name", 2, 50),
        CheckConstraint("roles <@ ARRAY['customer', 'provider', 'moderator']", name="known_roles"),
        Index(
            "ix_users_awaiting_erasure",
            "deletion_requested_at",
            postgresql_where=text("deletion_requested_at IS NOT NULL AND erased_at IS NULL"),
        ),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    # The normalized e-mail address; null after erasure.
    auth_subject: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    roles: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    avatar_photo_id: Mapped[UUID | None]
    locale: Mapped[Locale] = mapped_column(default=Locale.TR)
    push_token: Mapped[str | None]
    banners_enabled: Mapped[bool] = mapped_column(default=True)
    emails_enabled: Mapped[bool] = mapped_column(default=True)
    terms_version: Mapped[str | None]
    terms_accepted_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    suspension_reason: Mapped[str | None]
    deletion_requested_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]
    search_text: Mapped[str] = mapped_column(
        Computed(SEARCH_TEXT_EXPRESSION, persisted=True), deferred=True
    )

    @property
    def status(self) -> UserStatus:
        """Derived, so that cancelling a deletion request cannot lift a suspension."""
        if self.deletion_requested_at:
            return UserStatus.DELETION_REQUESTED
        return UserStatus.SUSPENDED if self.suspended_at else UserStatus.ACTIVE


class Block(Model):
    __tablename__ = "blocks"
    __table_args__ = (
        check_distinct("blocker_id", "blocked_id"),
        Index(None, "blocker_id", "created_at", "blocked_id"),
    )

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
