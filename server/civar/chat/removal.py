"""Changes to stored messages. Each increments the conversation's revision, so apps reload it."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.conversations import is_conversation_member
from civar.chat.events import queue_conversation_update
from civar.models.conversation import Conversation, Message


async def increment_revisions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    conversations = await session.scalars(
        update(Conversation)
        .where(condition)
        .values(revision=Conversation.revision + 1)
        .returning(Conversation)
        .execution_options(populate_existing=True)
    )
    for conversation in conversations:
        queue_conversation_update(session, conversation)


async def set_message_hidden(session: AsyncSession, *, message_id: UUID, is_hidden: bool) -> None:
    """Hide or restore a message. An erased message is ignored."""
    conversation_id = select(Message.conversation_id).where(Message.id == message_id)
    await increment_revisions(session, Conversation.id == conversation_id.scalar_subquery())
    await session.execute(update(Message).where(Message.id == message_id).values(hidden=is_hidden))


async def erase_messages(session: AsyncSession, *, sender_id: UUID) -> None:
    """Delete the messages that `sender_id` wrote. The caller deletes their photos."""
    await increment_revisions(session, is_conversation_member(sender_id))
    await session.execute(delete(Message).where(Message.sender_id == sender_id))
