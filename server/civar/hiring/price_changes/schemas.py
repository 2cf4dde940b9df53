from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from civar.core.lifecycle import Actor
from civar.core.schemas import InputSchema, PriceTry, Schema
from civar.hiring.price_changes.lifecycle import PRICE_CHANGE_LIFECYCLE, PriceChangeAction
from civar.models.job import PriceChange, PriceChangeState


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


def describe_price_change(
    price_change: PriceChange, actor: Actor, *, is_decidable: bool
) -> PriceChangeDetail:
    detail = PriceChangeDetail.model_validate(price_change)
    if is_decidable:
        detail.allowed_actions = PRICE_CHANGE_LIFECYCLE.get_allowed_actions(
            price_change.state, actor
        )
    return detail
