from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from civar.core.schemas import InputSchema, PriceTry, Schema
from civar.hiring.price_changes.lifecycle import PriceChangeAction
from civar.models.job import PriceChangeState


class PriceChangeInput(InputSchema):
    # The new total.
    price_try: PriceTry
    reason: Annotated[str, Field(min_length=1, max_length=500)]


class PriceChangeDetail(Schema):
    id: UUID
    previous_price_try: int | None
    price_try: int
    reason: str
    state: PriceChangeState
    created_at: datetime
    allowed_actions: list[PriceChangeAction] = Field(default_factory=list)
