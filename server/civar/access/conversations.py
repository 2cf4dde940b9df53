from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, or_, select

from civar.access.users import UserId
from civar.models.conversation import Conversation, Message


def is_conversation_member(user_id: UserId) -> ColumnElement[bool]:
    return or_(Conversation.customer_id == user_id, Conversation.provider_id == user_id)


def select_own_conversation(user_id: UUID, conversation_id: UUID) -> Select[Conversation]:
    return select(Conversation).where(
        Conversation.id == conversation_id, is_conversation_member(user_id)
    )


def can_see_message(user_id: UserId) -> ColumnElement[bool]:
    is_member = (
        exists()
        .where(Conversation.id == Message.conversation_id, is_conversation_member(user_id))
        .correlate_except(Conversation)
    )
    return and_(~Message.hidden, is_member)
