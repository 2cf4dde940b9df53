from enum import StrEnum
from uuid import UUID

from civar.accounts.summaries import UserSummary
from civar.core.schemas import Schema
from civar.hiring.quote_requests.schemas import QuoteRequestContent, QuoteRequestHeader
from civar.hiring.quotes.schemas import QuoteDetail


class LeadStatus(StrEnum):
    NEW = "new"
    QUOTED = "quoted"
    DISMISSED = "dismissed"


class LeadAction(StrEnum):
    QUOTE = "quote"
    ASK = "ask"
    DISMISS = "dismiss"
    RESTORE = "restore"


class Lead(QuoteRequestHeader):
    """A quote request as one provider sees it."""

    status: LeadStatus
    # Between the two public positions, in whole km.
    distance_km: int
    # The customer started the request from this provider's profile.
    is_invited: bool
    # The provider's own quote.
    quote: QuoteDetail | None
    allowed_actions: list[LeadAction]


class LeadDetail(Lead, QuoteRequestContent):
    customer: UserSummary
    # Set if the provider's quote was accepted.
    job_id: UUID | None
    # From the provider's latest quote on another request for this service.
    last_quote_message: str | None


class LeadCounts(Schema):
    """Counting stops at `maxCount`."""

    new: int
    quoted: int
    max_count: int


class QuoteStatistics(Schema):
    """The outcome of the provider's latest accepted or declined quotes."""

    decided_count: int
    accepted_count: int
    win_rate: float | None
