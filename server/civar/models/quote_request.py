from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from civar.core.clock import get_now
from civar.models.base import Entity, Model, check_length, check_price
from civar.models.user import User


class QuoteRequestState(StrEnum):
    OPEN = "open"
    ACCEPTED = "accepted"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class QuoteRequest(Entity):
    __tablename__ = "quote_requests"
    __table_args__ = (
        UniqueConstraint("customer_id", "client_id"),
        check_length("description", 20, 1000),
        check_price("budget_try"),
        CheckConstraint("cardinality(photo_ids) <= 6", name="photo_count"),
        CheckConstraint("date_from <= date_to", name="date_order"),
        Index(None, "customer_id", "created_at", "id"),
        Index(
            "ix_quote_requests_leads",
            "service_id",
            "public_lat",
            postgresql_include=["public_lng", "created_at", "id"],
            postgresql_where=text("state = 'open'"),
        ),
        Index("ix_quote_requests_expiry", "expires_at", postgresql_where=text("state = 'open'")),
    )

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str | None]
    service_id: Mapped[UUID] = mapped_column(ForeignKey("services.id"))
    # The provider whose profile the request was started from, who gets the lead at any distance.
    invited_provider_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    answers: Mapped[dict[str, Any]]
    description: Mapped[str]
    photo_ids: Mapped[list[UUID]] = mapped_column(default=list)
    lat: Mapped[float]
    lng: Mapped[float]
    address: Mapped[str]
    public_lat: Mapped[float]
    public_lng: Mapped[float]
    province: Mapped[str]
    district: Mapped[str]
    date_from: Mapped[date]
    date_to: Mapped[date]
    budget_try: Mapped[int | None]
    is_urgent: Mapped[bool] = mapped_column(default=False)
    state: Mapped[QuoteRequestState] = mapped_column(default=QuoteRequestState.OPEN)
    expires_at: Mapped[datetime]
    # Quotes that are not withdrawn.
    quote_count: Mapped[int] = mapped_column(default=0)
    first_quoted_at: Mapped[datetime | None]
    # Each follow-up is sent once.
    suggestions_sent_at: Mapped[datetime | None]
    confirmation_sent_at: Mapped[datetime | None]
    need_confirmed_at: Mapped[datetime | None]

    customer: Mapped[User] = relationship(foreign_keys=customer_id, lazy="raise")

    @property
    def current_state(self) -> QuoteRequestState:
        """The state with expiry applied, whether or not the scheduled task has stored it yet."""
        has_expired = self.state is QuoteRequestState.OPEN and self.expires_at <= get_now()
        return QuoteRequestState.EXPIRED if has_expired else self.state


class LeadDismissal(Model):
    __tablename__ = "lead_dismissals"
    __table_args__ = (Index(None, "provider_id", "created_at", "request_id"),)

    provider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    request_id: Mapped[UUID] = mapped_column(
        ForeignKey("quote_requests.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_now)
