from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from civar.core.clock import get_now
from civar.models.base import Entity, Model, check_distinct, check_length
from civar.models.user import User


class Conversation(Entity):
    """The one thread of a customer and a provider."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("customer_id", "provider_id"),
        check_distinct("customer_id", "provider_id"),
        Index(None, "customer_id", "last_message_at", "id"),
        Index(None, "provider_id", "last_message_at", "id"),
    )

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The quote request that the thread was last opened from.
    request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("quote_requests.id", ondelete="SET NULL"), index=True
    )
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[datetime | None]

    customer: Mapped[User] = relationship(foreign_keys=customer_id, lazy="raise")
    provider: Mapped[User] = relationship(foreign_keys=provider_id, lazy="raise")


class Message(Model):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("sender_id", "client_id"),
        check_length("text", 1, 2000),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    text: Mapped[str | None]
    photo_id: Mapped[UUID | None]
    sent_at: Mapped[datetime] = mapped_column(default=get_now)
    read_at: Mapped[datetime | None]
    hidden: Mapped[bool] = mapped_column(default=False)
