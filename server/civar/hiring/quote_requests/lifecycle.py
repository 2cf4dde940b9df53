from enum import StrEnum

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from civar.core.lifecycle import Actor, Lifecycle
from civar.hiring.quotes.lifecycle import QUOTE_LIFECYCLE, QuoteAction
from civar.models.notification import NotificationType
from civar.models.quote import DeclineReason, Quote, QuoteState
from civar.models.quote_request import QuoteRequest
from civar.models.quote_request import QuoteRequestState as State
from civar.models.user import Role
from civar.notifications.delivery import notify_users


class QuoteRequestAction(StrEnum):
    EDIT = "edit"
    ACCEPT = "accept"
    CANCEL = "cancel"
    EXPIRE = "expire"
    COMPLETE = "complete"
    REPOST = "repost"


QUOTE_REQUEST_LIFECYCLE = Lifecycle(
    {
        (State.OPEN, QuoteRequestAction.EDIT, Actor.CUSTOMER): State.OPEN,
        (State.OPEN, QuoteRequestAction.ACCEPT, Actor.CUSTOMER): State.ACCEPTED,
        (State.OPEN, QuoteRequestAction.CANCEL, Actor.CUSTOMER): State.CANCELLED,
        (State.OPEN, QuoteRequestAction.EXPIRE, Actor.SYSTEM): State.EXPIRED,
        # An accepted request follows its job.
        (State.ACCEPTED, QuoteRequestAction.COMPLETE, Actor.SYSTEM): State.COMPLETED,
        (State.ACCEPTED, QuoteRequestAction.CANCEL, Actor.SYSTEM): State.CANCELLED,
        # Reposting creates a new request and leaves this one as it is.
        (State.COMPLETED, QuoteRequestAction.REPOST, Actor.CUSTOMER): State.COMPLETED,
        (State.CANCELLED, QuoteRequestAction.REPOST, Actor.CUSTOMER): State.CANCELLED,
        (State.EXPIRED, QuoteRequestAction.REPOST, Actor.CUSTOMER): State.EXPIRED,
    }
)

# The decline reason of the sent quotes and their providers' notification, by the closing state.
QUOTE_OUTCOMES = {
    State.ACCEPTED: (DeclineReason.OTHER_QUOTE_CHOSEN, NotificationType.OTHER_QUOTE_CHOSEN),
    State.CANCELLED: (DeclineReason.REQUEST_CANCELLED, NotificationType.REQUEST_CANCELLED),
    State.EXPIRED: (DeclineReason.REQUEST_EXPIRED, NotificationType.REQUEST_EXPIRED),
}


def get_allowed_actions(quote_request: QuoteRequest) -> list[QuoteRequestAction]:
    actions = QUOTE_REQUEST_LIFECYCLE.get_allowed_actions(
        quote_request.current_state, Actor.CUSTOMER
    )
    if quote_request.first_quoted_at:
        return [action for action in actions if action is not QuoteRequestAction.EDIT]
    return actions


async def apply_transition(
    session: AsyncSession, *, quote_request: QuoteRequest, action: QuoteRequestAction, actor: Actor
) -> None:
    """Apply `action` to `quote_request`, which the caller has locked.

    Closing an open request declines every quote that is still sent, so for `ACCEPT` the caller
    first sets the chosen quote's state.
    """
    is_expiry = action is QuoteRequestAction.EXPIRE
    state = quote_request.state if is_expiry else quote_request.current_state
    quote_request.state = QUOTE_REQUEST_LIFECYCLE.get_next_state(state, action, actor)
    if state is State.OPEN and quote_request.state is not State.OPEN:
        await decline_sent_quotes(session, quote_request)


async def decline_sent_quotes(session: AsyncSession, quote_request: QuoteRequest) -> None:
    decline_reason, notification_type = QUOTE_OUTCOMES[quote_request.state]
    next_state = QUOTE_LIFECYCLE.get_next_state(QuoteState.SENT, QuoteAction.DECLINE, Actor.SYSTEM)
    provider_ids = await session.scalars(
        update(Quote)
        .where(Quote.request_id == quote_request.id, Quote.state == QuoteState.SENT)
        .values(state=next_state, decline_reason=decline_reason)
        .returning(Quote.provider_id)
    )
    await notify_users(
        session,
        user_ids=provider_ids.all(),
        notification_type=notification_type,
        role=Role.PROVIDER,
        target_id=quote_request.id,
        service_id=quote_request.service_id,
    )
