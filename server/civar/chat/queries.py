"""The chat's reads. Previews and unread counts are derived, so hiding a message corrects them."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    Select,
    and_,
    bindparam,
    case,
    exists,
    select,
    true,
    union_all,
)
from sqlalchemy.orm import aliased, load_only

from civar.access.conversations import is_conversation_member
from civar.access.users import is_unblocked
from civar.core.counting import build_bounded_count
from civar.core.pagination import PagedQuery
from civar.core.parameters import VIEWER_ID
from civar.models.conversation import Conversation, Message
from civar.models.job import Job, JobState
from civar.models.provider import ProviderProfile
from civar.models.quote_request import QuoteRequest
from civar.models.user import Block, User

# Counting stops here; the app shows "99+".
MAX_UNREAD_COUNT = 100

IS_UNREAD = and_(Message.read_at.is_(None), ~Message.hidden)
IS_JOB_OF_MEMBERS = and_(
    Job.customer_id == Conversation.customer_id, Job.provider_id == Conversation.provider_id
)
ACTIVE_JOB_ID = (
    select(Job.id)
    .where(IS_JOB_OF_MEMBERS, Job.state == JobState.ACTIVE)
    .order_by(Job.created_at.desc())
    .limit(1)
    .correlate(Conversation)
    .scalar_subquery()
)

# One row for each member of each conversation. Unlike an OR, this lets PostgreSQL merge the
# customer's and the provider's index in order, and stop at the end of the page.
MEMBERSHIPS = union_all(
    *(
        select(member_id.label("member_id"), Conversation.id, Conversation.last_message_at)
        for member_id in (Conversation.customer_id, Conversation.provider_id)
    )
).subquery("memberships")


def count_unread_messages(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    unread_messages = select(Message).where(IS_UNREAD, *conditions).correlate(Conversation)
    return build_bounded_count(unread_messages, MAX_UNREAD_COUNT)


def select_summaries() -> Select[*tuple[Any, ...]]:
    """Select the arguments of `summaries.summarize_conversation` for `VIEWER_ID`."""
    counterpart_id = case(
        (Conversation.customer_id == VIEWER_ID, Conversation.provider_id),
        else_=Conversation.customer_id,
    )
    last_message = aliased(
        Message,
        select(Message)
        .where(Message.conversation_id == Conversation.id, ~Message.hidden)
        .order_by(Message.sequence.desc())
        .limit(1)
        .correlate(Conversation)
        .lateral(),
    )
    statement: Select[*tuple[Any, ...]] = (
        select(
            Conversation,
            User,
            ProviderProfile.verified,
            QuoteRequest,
            last_message,
            count_unread_messages(
                Message.recipient_id == VIEWER_ID, Message.conversation_id == Conversation.id
            ),
            ACTIVE_JOB_ID,
            exists().where(IS_JOB_OF_MEMBERS, Job.state != JobState.CANCELLED),
            is_unblocked(User.id, VIEWER_ID),
            exists().where(Block.blocker_id == VIEWER_ID, Block.blocked_id == User.id),
        )
        .select_from(Conversation)
        .join(User, User.id == counterpart_id)
        .outerjoin(
            ProviderProfile,
            and_(ProviderProfile.user_id == User.id, User.id == Conversation.provider_id),
        )
        .outerjoin(QuoteRequest, QuoteRequest.id == Conversation.request_id)
        .outerjoin(last_message, true())
        .options(load_only(QuoteRequest.service_id, QuoteRequest.state, QuoteRequest.expires_at))
    )
    return statement


OWN_SUMMARY = select_summaries().where(
    Conversation.id == bindparam("conversation_id"), is_conversation_member(VIEWER_ID)
)
OWN_SUMMARIES = PagedQuery(
    select_summaries()
    .join(MEMBERSHIPS, MEMBERSHIPS.c.id == Conversation.id)
    .where(MEMBERSHIPS.c.member_id == VIEWER_ID, MEMBERSHIPS.c.last_message_at.is_not(None)),
    sort_keys=[MEMBERSHIPS.c.last_message_at, MEMBERSHIPS.c.id],
)
