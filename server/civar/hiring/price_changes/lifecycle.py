from enum import StrEnum
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from civar.core.lifecycle import Actor, Lifecycle
from civar.models.job import PriceChange
from civar.models.job import PriceChangeState as State


class PriceChangeAction(StrEnum):
    APPROVE = "approve"
    DECLINE = "decline"
    REPLACE = "replace"
    LAPSE = "lapse"


PRICE_CHANGE_LIFECYCLE = Lifecycle(
    {
        (State.PENDING, PriceChangeAction.APPROVE, Actor.CUSTOMER): State.APPROVED,
        (State.PENDING, PriceChangeAction.DECLINE, Actor.CUSTOMER): State.DECLINED,
        (State.PENDING, PriceChangeAction.REPLACE, Actor.PROVIDER): State.REPLACED,
        # The job was completed or cancelled first.
        (State.PENDING, PriceChangeAction.LAPSE, Actor.SYSTEM): State.LAPSED,
    }
)


async def close_pending_price_change(
    session: AsyncSession, job_id: UUID, action: PriceChangeAction, actor: Actor
) -> None:
    """Apply `action` to the locked job's pending price change, if it has one."""
    await session.execute(
        update(PriceChange)
        .where(PriceChange.job_id == job_id, PriceChange.state == State.PENDING)
        .values(state=PRICE_CHANGE_LIFECYCLE.get_next_state(State.PENDING, action, actor))
    )
