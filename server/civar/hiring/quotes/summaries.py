from civar.core.lifecycle import Actor
from civar.hiring.quotes.lifecycle import QUOTE_LIFECYCLE
from civar.hiring.quotes.schemas import QuoteDetail
from civar.models.quote import DeclineReason, Quote, QuoteState
from civar.models.quote_request import QuoteRequest, QuoteRequestState


def get_current_state(quote: Quote, quote_request: QuoteRequest) -> QuoteState:
    """Return the state with expiry applied, whether or not the scheduled task has stored it."""
    has_expired = quote_request.current_state is QuoteRequestState.EXPIRED
    return QuoteState.DECLINED if has_expired and quote.state is QuoteState.SENT else quote.state


def describe_quote(quote: Quote, quote_request: QuoteRequest, actor: Actor) -> QuoteDetail:
    detail = QuoteDetail.model_validate(quote)
    detail.state = get_current_state(quote, quote_request)
    if detail.state is not quote.state:
        detail.decline_reason = DeclineReason.REQUEST_EXPIRED
    detail.allowed_actions = QUOTE_LIFECYCLE.get_allowed_actions(detail.state, actor)
    return detail
