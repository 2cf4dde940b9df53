from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from civar.models.base import Entity, check_length, check_price
from civar.models.quote_request import QuoteRequest


class QuoteState(StrEnum):
    SENT = "sent"
    WITHDRAWN = "withdrawn"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class DeclineReason(StrEnum):
    DECLINED = "declined"
    OTHER_QUOTE_CHOSEN = "otherQuoteChosen"
    REQUEST_CANCELLED = "requestCancelled"
    REQUEST_EXPIRED = "requestExpired"


class PriceType(StrEnum):
    FIXED = "fixed"
    ESTIMATE = "estimate"


class Quote(Entity):
    __tablename__ = "quotes"
    __table_args__ = (
        UniqueConstraint("request_id", "provider_id"),
        check_price("price_try"),
        check_length("duration_text", 0, 60),
        check_length("message", 0, 1000),
        Index(None, "provider_id", "created_at", "id"),
        Index(
            "uq_quotes_accepted",
            "request_id",
            unique=True,
            postgresql_where=text("state = 'accepted'"),
        ),
    )

    request_id: Mapped[UUID] = mapped_column(ForeignKey("quote_requests.id", ondelete="CASCADE"))
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    price_try: Mapped[int]
    price_type: Mapped[PriceType | None]
    includes_materials: Mapped[bool | None]
    duration_text: Mapped[str]
    message: Mapped[str]
    state: Mapped[QuoteState] = mapped_column(default=QuoteState.SENT)
    decline_reason: Mapped[DeclineReason | None]
    version: Mapped[int] = mapped_column(default=1)
    viewed_at: Mapped[datetime | None]

    quote_request: Mapped[QuoteRequest] = relationship(lazy="raise")
