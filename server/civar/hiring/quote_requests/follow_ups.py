"""Prompts for an open request without quotes, or with unanswered ones."""

from datetime import timedelta

from sqlalchemy import ColumnElement, and_, exists

from civar.access.quote_requests import is_open
from civar.core.parameters import NOW
from civar.models.quote import Quote, QuoteState
from civar.models.quote_request import QuoteRequest

SUGGESTION_DELAY = timedelta(hours=24)
STILL_NEEDED_DELAY = timedelta(days=3)


def needs_suggestions() -> ColumnElement[bool]:
    return and_(
        is_open(),
        QuoteRequest.quote_count == 0,
        QuoteRequest.created_at <= NOW - SUGGESTION_DELAY,
    )


def needs_confirmation() -> ColumnElement[bool]:
    has_unanswered_quote = (
        exists()
        .where(
            Quote.request_id == QuoteRequest.id,
            Quote.state == QuoteState.SENT,
            Quote.created_at <= NOW - STILL_NEEDED_DELAY,
        )
        .correlate_except(Quote)
    )
    return and_(is_open(), QuoteRequest.need_confirmed_at.is_(None), has_unanswered_quote)
