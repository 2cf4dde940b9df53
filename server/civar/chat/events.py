"""The chat's live events. Both members get each one, so that all of their devices stay current."""

from sqlalchemy.ext.asyncio import AsyncSession

from civar.chat.schemas import ChatMessage, ConversationUpdateEvent, MessageReadEvent
from civar.core.events import UserEvent, queue_event
from civar.core.schemas import Schema
from civar.models.conversation import Conversation

MESSAGE_NEW = "message:new"
MESSAGE_READ = "message:read"
CONVERSATION_UPDATE = "conversation:update"

CHAT_EVENTS: dict[str, type[Schema]] = {
    MESSAGE_NEW: ChatMessage,
    MESSAGE_READ: MessageReadEvent,
    CONVERSATION_UPDATE: ConversationUpdateEvent,
}


def queue_member_event(
    session: AsyncSession, conversation: Conversation, name: str, payload: Schema
) -> None:
    member_ids = [conversation.customer_id, conversation.provider_id]
    queue_event(session, UserEvent(member_ids, name, payload))


def queue_conversation_update(session: AsyncSession, conversation: Conversation) -> None:
    payload = ConversationUpdateEvent(
        conversation_id=conversation.id,
        last_sequence=conversation.last_sequence,
        revision=conversation.revision,
    )
    queue_member_event(session, conversation, CONVERSATION_UPDATE, payload)
