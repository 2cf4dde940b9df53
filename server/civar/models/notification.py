from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from civar.models.base import Entity
from civar.models.user import Role


class NotificationType(StrEnum):
    # The target is a quote request.
    LEAD_RECEIVED = "leadReceived"
    URGENT_LEAD_RECEIVED = "urgentLeadReceived"
    QUOTE_RECEIVED = "quoteReceived"
    QUOTE_UPDATED = "quoteUpdated"
    QUOTE_WITHDRAWN = "quoteWithdrawn"
    QUOTE_DECLINED = "quoteDeclined"
    OTHER_QUOTE_CHOSEN = "otherQuoteChosen"
    REQUEST_CANCELLED = "requestCancelled"
    REQUEST_EXPIRED = "requestExpired"
    REQUEST_WITHOUT_QUOTES = "requestWithoutQuotes"
    REQUEST_STILL_NEEDED = "requestStillNeeded"
    # The target is a job.
    QUOTE_ACCEPTED = "quoteAccepted"
    DIRECTLY_HIRED = "directlyHired"
    APPOINTMENT_SET = "appointmentSet"
    JOB_COMPLETED = "jobCompleted"
    JOB_CANCELLED = "jobCancelled"
    COUNTERPART_SUSPENDED = "counterpartSuspended"
    PRICE_CHANGE_REQUESTED = "priceChangeRequested"
    PRICE_CHANGE_APPROVED = "priceChangeApproved"
    PRICE_CHANGE_DECLINED = "priceChangeDeclined"
    REVIEW_RECEIVED = "reviewReceived"
    REVIEW_REPLIED = "reviewReplied"
    # The target is a portfolio item.
    CERTIFICATION_VERIFIED = "certificationVerified"
    CERTIFICATION_REJECTED = "certificationRejected"
    # The target is a moderation case.
    REPORT_ACTIONED = "reportActioned"
    REPORT_DISMISSED = "reportDismissed"


class Notification(Entity):
    """Holds references only. Its text is composed when it is read."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(
            "ix_notifications_awaiting_email",
            "created_at",
            postgresql_where=text("is_email_pending AND read_at IS NULL"),
        ),
        Index(None, "created_at"),
    )

    # A foreign key would share-lock each recipient after the quote request or job, which is out of
    # the lock order and deadlocks with a suspension or deletion request. Users are never deleted.
    user_id: Mapped[UUID]
    type: Mapped[NotificationType]
    # The role in which the recipient opens the target; null if either role can.
    role: Mapped[Role | None]
    target_id: Mapped[UUID]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    service_id: Mapped[UUID | None]
    read_at: Mapped[datetime | None]
    is_email_pending: Mapped[bool] = mapped_column(default=True)
