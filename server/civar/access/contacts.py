from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, or_, select

from civar.access.quote_requests import is_lead_of
from civar.access.users import is_reachable
from civar.models.conversation import Conversation
from civar.models.job import Job
from civar.models.provider import ProviderProfile
from civar.models.quote import Quote
from civar.models.quote_request import QuoteRequest
from civar.models.user import Block, User


def have_interacted(customer_id: UUID, provider_id: UUID) -> ColumnElement[bool]:
    return or_(
        exists().where(
            Conversation.customer_id == customer_id, Conversation.provider_id == provider_id
        ),
        exists().where(Job.customer_id == customer_id, Job.provider_id == provider_id),
        exists().where(
            QuoteRequest.customer_id == customer_id,
            Quote.request_id == QuoteRequest.id,
            Quote.provider_id == provider_id,
        ),
    )


def select_visible_user(viewer_id: UUID, user_id: UUID) -> Select[User]:
    """Select a user whom the viewer sees in a profile, lead, quote, job, chat or blocked list."""
    has_visible_profile = and_(
        exists().where(ProviderProfile.user_id == user_id), is_reachable(user_id, viewer_id)
    )
    return select(User).where(
        User.id == user_id,
        User.erased_at.is_(None),
        or_(
            has_visible_profile,
            have_interacted(viewer_id, user_id),
            have_interacted(user_id, viewer_id),
            exists().where(Block.blocker_id == viewer_id, Block.blocked_id == user_id),
            exists().where(QuoteRequest.customer_id == user_id, is_lead_of(viewer_id)),
        ),
    )
