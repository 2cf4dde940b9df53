"""Stores a message. This is the server's most frequent write, so its statements are built once."""

from uuid import uuid4

from sqlalchemy import Uuid, and_, bindparam, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.conversations import is_conversation_member
from civar.access.loading import load_row
from civar.access.rate_limits import MESSAGE_LIMIT, consume_rate_limit
from civar.access.users import lock_counterpart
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
IS_TARGET = Conversation.id == bindparam("conversation")
IS_DUPLICATE = and_(Message.sender_id == SENDER_ID, Message.client_id == bindparam("client"))

CONVERSATION_AND_DUPLICATE = (
    select(Conversation, Message)
    .outerjoin(Message, IS_DUPLICATE)
    .where(IS_TARGET, is_conversation_member(SENDER_ID))
)
# The row lock lasts until the commit, so messages become visible in the order of their sequence.
ADVANCE_SEQUENCE = (
    update(Conversation)
    .where(IS_TARGET, ~exists().where(IS_DUPLICATE))
    .values(
        last_sequence=Conversation.last_sequence + 1,
        last_message_at=bindparam("now"),
        has_customer_message=or_(
            Conversation.has_customer_message, Conversation.customer_id == SENDER_ID
        ),
    )
    .returning(Conversation)
    .execution_options(synchronize_session=False, populate_existing=True)
)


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
    conversation, duplicate = await load_row(session, CONVERSATION_AND_DUPLICATE, keys)
    if duplicate:
        if duplicate.conversation_id != conversation.id:
            raise ClientIdReusedError
        return summarize_message(duplicate)

    recipient_id = conversation.get_counterpart_id(user.id)
    await lock_counterpart(session, user=user, counterpart_id=recipient_id)
    # The counter's row lock serializes a sender's messages, so the next statement sees a
    # duplicate that was still uncommitted above.
    await consume_rate_limit(session, MESSAGE_LIMIT, user.id)
    now = get_now()
    if not await session.scalar(ADVANCE_SEQUENCE, {**keys, "now": now}):
        return await send_message(session, user=user, payload=payload)
    await check_unanswered_limit(session, conversation)

    message = Message(
        id=uuid4(),
        conversation_id=conversation.id,
        sequence=conversation.last_sequence,
        sender_id=user.id,
        recipient_id=recipient_id,
        client_id=payload.client_id,
        text=payload.text,
        photo_id=payload.photo_url,
        sent_at=now,
    )
    await attach_photos(
        session,
        owner_id=user.id,
        photo_ids=[message.photo_id] if message.photo_id else [],
        attachment_type=AttachmentType.MESSAGE,
        attachment_id=message.id,
        field_name="photoUrl",
    )
    session.add(message)

    summary = summarize_message(message)
    queue_member_event(session, conversation, MESSAGE_NEW, summary)
    queue_conversation_update(session, conversation)
    return summary
