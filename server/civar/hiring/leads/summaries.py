from civar.core.geometry import calculate_distance_km
from civar.core.lifecycle import Actor
from civar.hiring.leads.queries import ServiceArea
from civar.hiring.leads.schemas import Lead, LeadAction, LeadStatus
from civar.hiring.quote_requests.summaries import build_header
from civar.hiring.quotes.summaries import describe_quote
from civar.models.quote import Quote
from civar.models.quote_request import QuoteRequest, QuoteRequestState

# For an open request. A closed one allows none.
ACTIONS_BY_STATUS = {
    LeadStatus.NEW: [LeadAction.QUOTE, LeadAction.ASK, LeadAction.DISMISS],
    LeadStatus.QUOTED: [LeadAction.ASK],
    LeadStatus.DISMISSED: [LeadAction.QUOTE, LeadAction.ASK, LeadAction.RESTORE],
}


def build_lead(
    area: ServiceArea, status: LeadStatus, quote_request: QuoteRequest, quote: Quote | None = None
) -> Lead:
    distance_km = calculate_distance_km(
        area.lat, area.lng, quote_request.public_lat, quote_request.public_lng
    )
    is_open = quote_request.current_state is QuoteRequestState.OPEN
    return Lead(
        **dict(build_header(quote_request)),
        status=status,
        distance_km=max(1, round(distance_km)),
        is_invited=quote_request.invited_provider_id == area.provider_id,
        quote=describe_quote(quote, quote_request, Actor.PROVIDER) if quote else None,
        allowed_actions=ACTIONS_BY_STATUS[status] if is_open else [],
    )
