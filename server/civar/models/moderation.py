from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from civar.models.base import Entity, check_distinct, check_length
from civar.models.user import User

IS_OPEN = text("state = 'open'")


class TargetType(StrEnum):
    REVIEW = "review"
    # A reply has the id of its review.
    REPLY = "reply"
    MESSAGE = "message"
    PORTFOLIO = "portfolio"
    USER = "user"


class ReportState(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class ReportReason(StrEnum):
    JOB_NOT_DONE = "jobNotDone"
    HARASSMENT = "harassment"
    FRAUD = "fraud"
    SPAM = "spam"
    INAPPROPRIATE = "inappropriate"
    MISLEADING = "misleading"
    PERSONAL_DATA = "personalData"
    OTHER = "other"


class DecisionAction(StrEnum):
    HIDE = "hide"
    DISMISS = "dismiss"
    SUSPEND = "suspend"
    VERIFY = "verify"
    REJECT = "reject"


class ModerationCase(Entity):
    """The reports on one target that are decided together. The queue is the open cases."""

    __tablename__ = "moderation_cases"
    __table_args__ = (
        Index(
            "uq_moderation_cases_open",
            "target_id",
            "target_type",
            unique=True,
            postgresql_where=IS_OPEN,
        ),
        Index("ix_moderation_cases_queue", "created_at", "id", postgresql_where=IS_OPEN),
        Index(
            "ix_moderation_cases_queue_by_type",
            "target_type",
            "created_at",
            "id",
            postgresql_where=IS_OPEN,
        ),
    )

    target_type: Mapped[TargetType]
    target_id: Mapped[UUID]
    # The reported user, or the author of the reported content.
    subject_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Null unless the target is a review.
    reviewed_provider_id: Mapped[UUID | None] = mapped_column(index=True)
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
    report_count: Mapped[int] = mapped_column(default=1)
    # The distinct reasons of the reports.
    reasons: Mapped[list[str]] = mapped_column(ARRAY(Text))

    subject: Mapped[User] = relationship(lazy="raise")


class Report(Entity):
    """The target and the state of a report are those of its case."""

    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("case_id", "reporter_id"),
        check_length("details", 1, 1000),
        Index(None, "case_id", "created_at", "id"),
        Index(None, "photo_ids", postgresql_using="gin"),
    )

    case_id: Mapped[UUID] = mapped_column(ForeignKey("moderation_cases.id"))
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[ReportReason]
    details: Mapped[str | None]
    snapshot: Mapped[dict[str, Any]]
    # The photos of the snapshot. They outlive their item while the case is open.
    photo_ids: Mapped[list[UUID]] = mapped_column(default=list)

    reporter: Mapped[User] = relationship(lazy="raise")


class Decision(Entity):
    """One action of a moderator."""

    __tablename__ = "moderation_decisions"
    __table_args__ = (
        check_distinct("moderator_id", "subject_id"),
        check_length("reason", 1, 500),
        Index(None, "created_at", "id"),
        Index(None, "subject_id", "created_at", "id"),
    )

    action: Mapped[DecisionAction]
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID]
    subject_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reviewed_provider_id: Mapped[UUID | None]
    # Null if the moderator acted without a report.
    case_id: Mapped[UUID | None] = mapped_column(ForeignKey("moderation_cases.id"))
    moderator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str | None]
    # The target's title or text at the time of the decision.
    excerpt: Mapped[str | None]
    reversed_at: Mapped[datetime | None]
    reversed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    subject: Mapped[User] = relationship(foreign_keys=subject_id, lazy="raise")
    moderator: Mapped[User] = relationship(foreign_keys=moderator_id, lazy="raise")
    reversed_by: Mapped[User | None] = relationship(foreign_keys=reversed_by_id, lazy="raise")
