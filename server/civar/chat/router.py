from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from civar.access.sessions import CurrentUser
from civar.chat import conversations, history, sending
from civar.chat.schemas import (
    MAX_SEQUENCE,
    ChatMessage,
    ConversationOpen,
    ConversationRead,
    ConversationSummary,
    MessageHistory,
    MessageSend,
    UnreadMessageCount,
)
from civar.core.pagination import Cursor, Page
from civar.core.runtime import DatabaseSession
from civar.realtime.client_events import ClientEvent

SEND_MESSAGE_EVENT = ClientEvent("message:send", MessageSend, ChatMessage, sending.send_message)

router = APIRouter(tags=["chat"])


@router.post("/conversations")
async def open_conversation(
    payload: ConversationOpen, user: CurrentUser, session: DatabaseSession
) -> ConversationSummary:
    return await conversations.open_conversation(session, user=user, payload=payload)


@router.get("/conversations")
async def list_conversations(
    user: CurrentUser, session: DatabaseSession, cursor: Cursor = None
) -> Page[ConversationSummary]:
    return await conversations.list_conversations(session, user=user, cursor=cursor)


@router.get("/conversations/unread-count")
async def get_unread_message_count(
    user: CurrentUser, session: DatabaseSession
) -> UnreadMessageCount:
    return await conversations.get_unread_count(session, user=user)


@router.get("/conversations/{conversation_id}")
async def get_conversation(
    conversation_id: UUID, user: CurrentUser, session: DatabaseSession
) -> ConversationSummary:
    return await conversations.get_conversation(session, user=user, conversation_id=conversation_id)


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    conversation_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    before: Annotated[int | None, Query(ge=1, le=MAX_SEQUENCE)] = None,
    after: Annotated[int | None, Query(ge=0, le=MAX_SEQUENCE)] = None,
) -> MessageHistory:
    return await history.list_messages(
        session, user=user, conversation_id=conversation_id, before=before, after=after
    )


@router.post("/conversations/{conversation_id}/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_messages_read(
    conversation_id: UUID, payload: ConversationRead, user: CurrentUser, session: DatabaseSession
) -> None:
    await history.mark_messages_read(
        session, user=user, conversation_id=conversation_id, sequence=payload.sequence
    )
