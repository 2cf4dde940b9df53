from civar.core.lifecycle import Actor
from civar.hiring.price_changes.lifecycle import PRICE_CHANGE_LIFECYCLE
from civar.hiring.price_changes.schemas import PriceChangeDetail
from civar.models.job import PriceChange


def describe_price_change(
    price_change: PriceChange, actor: Actor, *, is_decidable: bool
) -> PriceChangeDetail:
    detail = PriceChangeDetail.model_validate(price_change)
    if is_decidable:
        detail.allowed_actions = PRICE_CHANGE_LIFECYCLE.get_allowed_actions(
            price_change.state, actor
        )
    return detail
