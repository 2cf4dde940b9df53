"""Stores a message.

This is the server's most frequent write, and a round trip is its main cost. Its steps are
therefore the common table expressions of two statements, which are built once.
"""

from typing import Any
from uuid import uuid4

from sqlalchemy import (
    Text,
    Uuid,
    and_,
    bindparam,
    case,
    exists,
    insert,
    or_,
    select,
    true,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from civar.access.conversations import is_conversation_member
from civar.access.loading import load_one, load_row
from civar.access.rate_limits import (
    MESSAGE_LIMIT,
    build_counter_increment,
    build_counter_parameters,
    check_use_count,
)
from civar.access.users import CounterpartUnavailableError, select_locked_counterpart
from civar.chat.errors import AwaitingReplyError, ClientIdReusedError
from civar.chat.events import MESSAGE_NEW, queue_conversation_update, queue_member_event
from civar.chat.queries import ACTIVE_JOB_ID
from civar.chat.schemas import ChatMessage, MessageSend
from civar.chat.summaries import MAX_UNANSWERED_MESSAGE_COUNT, summarize_message
from civar.core.clock import get_now
from civar.models.conversation import Conversation, Message
from civar.models.photo import AttachmentType
from civar.models.user import User
from civar.photos.attachments import attach_photos

SENDER_ID = bindparam("sender", type_=Uuid)
CLIENT_ID = bindparam("client", type_=Text)
IS_TARGET = Conversation.id == bindparam("conversation")
IS_FROM_CUSTOMER = Conversation.customer_id == SENDER_ID
IS_DUPLICATE = and_(Message.sender_id == SENDER_ID, Message.client_id == CLIENT_ID)
RECIPIENT_ID = case((IS_FROM_CUSTOMER, Conversation.provider_id), else_=Conversation.customer_id)
DUPLICATE_MESSAGE = select(Message).where(IS_DUPLICATE)

# ADMIT_MESSAGE has no row for a non-member. For a duplicate or an unreachable recipient, it does
# not increment the sender's rate counter, and the counter's columns are null.
# Each expression acts only if the previous one has a row, which also orders their locks.
TARGET = (
    select(RECIPIENT_ID.label("recipient_id"), Message.id.is_not(None).label("is_duplicate"))
    .outerjoin_from(Conversation, Message, IS_DUPLICATE)
    .where(IS_TARGET, is_conversation_member(SENDER_ID))
    .cte("target")
)
LOCKED_RECIPIENT = (
    select_locked_counterpart(TARGET.c.recipient_id, SENDER_ID)
    .where(~TARGET.c.is_duplicate)
    .with_only_columns(User.id)
    .cte("locked_recipient")
)
COUNTER = build_counter_increment(LOCKED_RECIPIENT.select().exists()).cte("counter")
ADMIT_MESSAGE = select(TARGET.c.is_duplicate, COUNTER).outerjoin_from(TARGET, COUNTER, true())

# STORE_MESSAGE inserts the message with the next sequence number, and has no row for a duplicate.
# The conversation's row lock lasts until the commit, so messages become visible in sequence order.
ADVANCED_CONVERSATION = (
    update(Conversation)
    .where(IS_TARGET, ~exists().where(IS_DUPLICATE))
    .values(
        last_sequence=Conversation.last_sequence + 1,
        last_message_at=bindparam("now"),
        has_customer_message=or_(Conversation.has_customer_message, IS_FROM_CUSTOMER),
    )
    .returning(Conversation, RECIPIENT_ID.label("recipient_id"))
    .cte("advanced_conversation")
)
MESSAGE_VALUES = {
    Message.id: bindparam("message", type_=Uuid),
    Message.conversation_id: ADVANCED_CONVERSATION.c.id,
    Message.sequence: ADVANCED_CONVERSATION.c.last_sequence,
    Message.sender_id: SENDER_ID,
    Message.recipient_id: ADVANCED_CONVERSATION.c.recipient_id,
    Message.client_id: CLIENT_ID,
    Message.text: bindparam("message_text", type_=Text),
    Message.photo_id: bindparam("photo", type_=Uuid),
    Message.sent_at: ADVANCED_CONVERSATION.c.last_message_at,
}
INSERTED_MESSAGE = (
    insert(Message)
    .from_select(list(MESSAGE_VALUES), select(*MESSAGE_VALUES.values()))
    .returning(Message)
    .cte("inserted_message")
)
STORE_MESSAGE = (
    select(aliased(Conversation, ADVANCED_CONVERSATION), aliased(Message, INSERTED_MESSAGE))
    .join_from(ADVANCED_CONVERSATION, INSERTED_MESSAGE, true())
    .execution_options(populate_existing=True)
)


async def load_duplicate(session: AsyncSession, keys: dict[str, Any]) -> ChatMessage:
    duplicate = await load_one(session, DUPLICATE_MESSAGE, keys)
    if duplicate.conversation_id != keys["conversation"]:
        raise ClientIdReusedError
    return summarize_message(duplicate)


async def check_unanswered_limit(session: AsyncSession, conversation: Conversation) -> None:
    if conversation.has_customer_message:
        return
    if conversation.last_sequence > MAX_UNANSWERED_MESSAGE_COUNT and not await session.scalar(
        select(ACTIVE_JOB_ID).where(Conversation.id == conversation.id)
    ):
        raise AwaitingReplyError(limit=MAX_UNANSWERED_MESSAGE_COUNT)


async def send_message(session: AsyncSession, *, user: User, payload: MessageSend) -> ChatMessage:
    """Store the message, or return the one that `user` already sent with this `client_id`."""
    keys = {"conversation": payload.conversation_id, "sender": user.id, "client": payload.client_id}
    is_duplicate, use_count, resets_at = await load_row(
        session, ADMIT_MESSAGE, keys | build_counter_parameters(MESSAGE_LIMIT, user.id)
    )
    if is_duplicate:
        return await load_duplicate(session, keys)
    if use_count is None:
        raise CounterpartUnavailableError
    check_use_count(MESSAGE_LIMIT, use_count, resets_at)

    values = {
        "message": uuid4(),
        "message_text": payload.text,
        "photo": payload.photo_url,
        "now": get_now(),
    }
    # The counter's row lock serializes a sender's messages. This second statement takes a new
    # snapshot, so it sees a duplicate that committed while ADMIT_MESSAGE waited for that lock.
    stored_row = (await session.execute(STORE_MESSAGE, keys | values)).one_or_none()
    if stored_row is None:
        return await load_duplicate(session, keys)
    conversation, message = stored_row
    await check_unanswered_limit(session, conversation)
    await attach_photos(
        session,
        owner_id=user.id,
        photo_ids=[message.photo_id] if message.photo_id else [],
        attachment_type=AttachmentType.MESSAGE,
        attachment_id=message.id,
        field_name="photoUrl",
    )

    summary = summarize_message(message)
    queue_member_event(session, conversation, MESSAGE_NEW, summary)
    queue_conversation_update(session, conversation)
    return summary
