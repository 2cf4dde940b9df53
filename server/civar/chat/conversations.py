from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.loading import load_row
from civar.access.quote_requests import can_see_lead, select_own_quote_request
from civar.access.sessions import RoleRequiredError
from civar.access.users import is_unblocked, lock_counterpart
from civar.chat.queries import OWN_SUMMARIES, OWN_SUMMARY, count_unread_messages
from civar.chat.schemas import ConversationOpen, ConversationSummary, UnreadMessageCount
from civar.chat.summaries import summarize_conversation
from civar.core.errors import InvalidFieldsError, NotFoundError
from civar.core.pagination import Page
from civar.core.validation import INVALID, REQUIRED
from civar.models.conversation import Conversation, Message
from civar.models.job import Job
from civar.models.provider import ProviderProfile
from civar.models.quote_request import QuoteRequest
from civar.models.user import Role, User


async def list_conversations(
    session: AsyncSession, *, user: User, cursor: str | None
) -> Page[ConversationSummary]:
    """List the conversations of both of the user's roles, except those that never had a message."""
    return await OWN_SUMMARIES.fetch_page(
        session, {"viewer_id": user.id}, cursor=cursor, build_item=summarize_conversation
    )


async def get_conversation(
    session: AsyncSession, *, user: User, conversation_id: UUID
) -> ConversationSummary:
    parameters = {"viewer_id": user.id, "conversation_id": conversation_id}
    return summarize_conversation(*await load_row(session, OWN_SUMMARY, parameters))


async def get_unread_count(session: AsyncSession, *, user: User) -> UnreadMessageCount:
    result = await session.execute(select(count_unread_messages(Message.recipient_id == user.id)))
    return UnreadMessageCount(count=result.scalar_one())


def can_customer_open(
    customer_id: UUID, provider_id: UUID, request_id: UUID | None
) -> ColumnElement[bool]:
    is_provider = exists().where(ProviderProfile.user_id == provider_id)
    if request_id is None:
        return is_provider
    return and_(is_provider, select_own_quote_request(customer_id, request_id).exists())


def can_provider_open(
    customer_id: UUID, provider_id: UUID, request_id: UUID | None
) -> ColumnElement[bool]:
    has_job = exists().where(Job.customer_id == customer_id, Job.provider_id == provider_id)
    if request_id is None:
        return has_job
    has_lead = exists().where(
        QuoteRequest.id == request_id,
        QuoteRequest.customer_id == customer_id,
        can_see_lead(provider_id),
    )
    return or_(has_job.where(Job.request_id == request_id), has_lead)


def identify_members(user: User, payload: ConversationOpen) -> tuple[UUID, UUID]:
    """Return the customer's and the provider's id."""
    if payload.provider_id and payload.customer_id:
        raise InvalidFieldsError({"customerId": INVALID})
    if payload.provider_id:
        return user.id, payload.provider_id
    if payload.customer_id:
        return payload.customer_id, user.id
    raise InvalidFieldsError({"providerId": REQUIRED})


async def open_conversation(
    session: AsyncSession, *, user: User, payload: ConversationOpen
) -> ConversationSummary:
    """Return the pair's conversation, and create it if it is their first."""
    customer_id, provider_id = identify_members(user, payload)
    role = Role.CUSTOMER if payload.provider_id else Role.PROVIDER
    if role not in user.roles:
        raise RoleRequiredError(role=role)
    can_open = can_customer_open if role is Role.CUSTOMER else can_provider_open
    select_id = select(Conversation.id).filter_by(customer_id=customer_id, provider_id=provider_id)
    statement = select(
        select_id.scalar_subquery(),
        can_open(customer_id, provider_id, payload.request_id),
        is_unblocked(customer_id, provider_id),
    )
    conversation_id, is_allowed, is_pair_unblocked = (await session.execute(statement)).one()

    # An existing conversation always opens, even after a block, so that its history stays readable.
    if conversation_id is None:
        counterpart_id = provider_id if role is Role.CUSTOMER else customer_id
        if not is_allowed and counterpart_id != user.id:
            raise NotFoundError
        await lock_counterpart(session, user=user, counterpart_id=counterpart_id)
    if conversation_id is None or (payload.request_id and is_allowed and is_pair_unblocked):
        conversation_id = await store_conversation(
            session, customer_id=customer_id, provider_id=provider_id, request_id=payload.request_id
        )
    return await get_conversation(session, user=user, conversation_id=conversation_id)


async def store_conversation(
    session: AsyncSession, *, customer_id: UUID, provider_id: UUID, request_id: UUID | None
) -> UUID:
    result = await session.execute(
        insert(Conversation)
        .values(customer_id=customer_id, provider_id=provider_id, request_id=request_id)
        .on_conflict_do_update(
            index_elements=[Conversation.customer_id, Conversation.provider_id],
            set_={"request_id": request_id or Conversation.request_id},
        )
        .returning(Conversation.id)
    )
    return result.scalar_one()
