from enum import StrEnum

from civar.core.lifecycle import Actor, Lifecycle
from civar.models.quote import QuoteState


class QuoteAction(StrEnum):
    EDIT = "edit"
    WITHDRAW = "withdraw"
    ACCEPT = "accept"
    DECLINE = "decline"


QUOTE_LIFECYCLE = Lifecycle(
    {
        (QuoteState.SENT, QuoteAction.EDIT, Actor.PROVIDER): QuoteState.SENT,
        (QuoteState.SENT, QuoteAction.WITHDRAW, Actor.PROVIDER): QuoteState.WITHDRAWN,
        (QuoteState.SENT, QuoteAction.ACCEPT, Actor.CUSTOMER): QuoteState.ACCEPTED,
        (QuoteState.SENT, QuoteAction.DECLINE, Actor.CUSTOMER): QuoteState.DECLINED,
        # The provider is suspended or requests deletion, or one party blocks the other.
        (QuoteState.SENT, QuoteAction.WITHDRAW, Actor.SYSTEM): QuoteState.WITHDRAWN,
        # The request closes.
        (QuoteState.SENT, QuoteAction.DECLINE, Actor.SYSTEM): QuoteState.DECLINED,
    }
)
