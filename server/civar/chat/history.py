from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.conversations import select_own_conversation
from civar.access.loading import load_one, lock_one
from civar.chat.events import MESSAGE_READ, queue_conversation_update, queue_member_event
from civar.chat.schemas import MessageHistory, MessageReadEvent
from civar.chat.summaries import summarize_message
from civar.core.clock import get_now
from civar.models.conversation import Message
from civar.models.user import User

HISTORY_PAGE_SIZE = 40


async def list_messages(
    session: AsyncSession,
    *,
    user: User,
    conversation_id: UUID,
    before: int | None,
    after: int | None,
) -> MessageHistory:
    """List the messages next after the sequence `after`, or else the newest before `before`."""
    conversation = await load_one(session, select_own_conversation(user.id, conversation_id))
    # A message stored since the read above is left out, so that `last_sequence` bounds the items.
    upper_bound = conversation.last_sequence + 1
    statement = (
        select(Message)
        .where(
            Message.conversation_id == conversation_id,
            Message.sequence > (after or 0),
            Message.sequence < min(before or upper_bound, upper_bound),
            ~Message.hidden,
        )
        .order_by(Message.sequence.desc() if after is None else Message.sequence)
        .limit(HISTORY_PAGE_SIZE + 1)
    )
    messages = (await session.scalars(statement)).all()
    page = sorted(messages[:HISTORY_PAGE_SIZE], key=lambda message: message.sequence)
    return MessageHistory(
        items=[summarize_message(message) for message in page],
        has_more=len(messages) > HISTORY_PAGE_SIZE,
        last_sequence=conversation.last_sequence,
        counterpart_read_sequence=conversation.get_read_sequence(
            conversation.get_counterpart_id(user.id)
        ),
        revision=conversation.revision,
    )


async def mark_messages_read(
    session: AsyncSession, *, user: User, conversation_id: UUID, sequence: int
) -> None:
    """Mark the messages to `user` up to `sequence` as read. Later ones stay unread."""
    conversation = await lock_one(session, select_own_conversation(user.id, conversation_id))
    previous_sequence = conversation.get_read_sequence(user.id)
    sequence = min(sequence, conversation.last_sequence)
    if sequence <= previous_sequence:
        return
    if user.id == conversation.customer_id:
        conversation.customer_read_sequence = sequence
    else:
        conversation.provider_read_sequence = sequence
    await session.execute(
        update(Message)
        .where(
            Message.conversation_id == conversation_id,
            Message.sequence.between(previous_sequence + 1, sequence),
            Message.recipient_id == user.id,
        )
        .values(read_at=get_now())
    )
    event = MessageReadEvent(conversation_id=conversation_id, reader_id=user.id, sequence=sequence)
    queue_member_event(session, conversation, MESSAGE_READ, event)
    queue_conversation_update(session, conversation)
