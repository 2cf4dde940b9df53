from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from civar.core.clock import get_now
from civar.models.base import Entity, Model, check_distinct, check_length


class Conversation(Entity):
    """The one conversation of a customer and a provider."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("customer_id", "provider_id"),
        check_distinct("customer_id", "provider_id"),
        Index(None, "customer_id", "last_message_at", "id"),
        Index(None, "provider_id", "last_message_at", "id"),
    )

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The quote request that the conversation was last opened from.
    request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("quote_requests.id", ondelete="SET NULL"), index=True
    )
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[datetime | None]
    has_customer_message: Mapped[bool] = mapped_column(default=False)
    customer_read_sequence: Mapped[int] = mapped_column(default=0)
    provider_read_sequence: Mapped[int] = mapped_column(default=0)
    # Incremented when messages are hidden, restored or erased, so that apps drop their copies.
    revision: Mapped[int] = mapped_column(default=0)

    def get_counterpart_id(self, member_id: UUID) -> UUID:
        return self.provider_id if member_id == self.customer_id else self.customer_id

    def get_read_sequence(self, member_id: UUID) -> int:
        is_customer = member_id == self.customer_id
        return self.customer_read_sequence if is_customer else self.provider_read_sequence


class Message(Model):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("sender_id", "client_id"),
        check_length("text", 1, 2000),
        Index(
            "ix_messages_unread",
            "recipient_id",
            "conversation_id",
            postgresql_where=text("read_at IS NULL AND NOT hidden"),
        ),
        Index(
            "ix_messages_awaiting_email",
            "sent_at",
            postgresql_where=text("is_email_pending AND read_at IS NULL AND NOT hidden"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    text: Mapped[str | None]
    photo_id: Mapped[UUID | None]
    sent_at: Mapped[datetime] = mapped_column(default=get_now)
    read_at: Mapped[datetime | None]
    hidden: Mapped[bool] = mapped_column(default=False)
    # Cleared by the task that e-mails the recipient about unread messages.
    is_email_pending: Mapped[bool] = mapped_column(default=True)
