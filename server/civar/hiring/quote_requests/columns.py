"""Conversion of a customer's input to the columns of a quote request."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from civar.core.clock import get_today
from civar.core.errors import InvalidFieldsError
from civar.core.geometry import QUOTE_REQUEST_GRID_DEGREES, round_to_grid
from civar.core.localization import LocalizedText
from civar.geo.service import locate_place
from civar.hiring.quote_requests.answers import parse_answers
from civar.hiring.quote_requests.schemas import QuoteRequestUpdate

MAX_DATE_OFFSET = timedelta(days=730)

DATE_IN_PAST = LocalizedText(
    tr="Bugünü ya da sonraki bir günü seç.", en="Choose today or a later day."
)
DATE_OUT_OF_ORDER = LocalizedText(
    tr="Bitiş tarihi başlangıçtan önce olamaz.", en="The end date can't be before the start date."
)
DATE_TOO_LATE = LocalizedText(
    tr="En fazla iki yıl sonrasını seçebilirsin.", en="Choose a day within the next two years."
)
URGENT_DATE_NOT_TODAY = LocalizedText(
    tr="Acil bir talep bugün başlamalı.", en="An urgent request must start today."
)


def check_dates(date_from: date, date_to: date, *, is_urgent: bool) -> None:
    today = get_today()
    if date_from < today:
        raise InvalidFieldsError({"dateFrom": DATE_IN_PAST})
    if is_urgent and date_from != today:
        raise InvalidFieldsError({"dateFrom": URGENT_DATE_NOT_TODAY})
    if date_to < date_from:
        raise InvalidFieldsError({"dateTo": DATE_OUT_OF_ORDER})
    if date_to > today + MAX_DATE_OFFSET:
        raise InvalidFieldsError({"dateTo": DATE_TOO_LATE})


def build_column_values(service_id: UUID, body: QuoteRequestUpdate) -> dict[str, Any]:
    """Check the rules that need the catalog, the gazetteer or the clock, and build the values."""
    answers = parse_answers(service_id, body.answers)
    place = locate_place(body.lat, body.lng, body.province, body.district)
    check_dates(body.date_from, body.date_to, is_urgent=body.is_urgent)
    return {
        "answers": answers,
        "description": body.description,
        "photo_ids": list(dict.fromkeys(body.photo_urls)),
        "lat": body.lat,
        "lng": body.lng,
        "address": body.address,
        "public_lat": round_to_grid(body.lat, QUOTE_REQUEST_GRID_DEGREES),
        "public_lng": round_to_grid(body.lng, QUOTE_REQUEST_GRID_DEGREES),
        "province": place.province,
        "district": place.district,
        "date_from": body.date_from,
        "date_to": body.date_to,
        "budget_try": body.budget_try,
        "is_urgent": body.is_urgent,
    }
