from uuid import UUID

from fastapi import APIRouter

from civar.access.sessions import CurrentProvider
from civar.core.runtime import DatabaseSession
from civar.providers.portfolio import service
from civar.providers.portfolio.schemas import (
    OwnPortfolio,
    OwnPortfolioItem,
    PortfolioItemCreate,
    PortfolioItemInput,
)

router = APIRouter(prefix="/me/portfolio")


@router.get("")
async def get_own_portfolio(user: CurrentProvider, session: DatabaseSession) -> OwnPortfolio:
    return await service.get_own_portfolio(session, user=user)


@router.post("", status_code=201)
async def create_portfolio_item(
    values: PortfolioItemCreate, user: CurrentProvider, session: DatabaseSession
) -> OwnPortfolioItem:
    return await service.create_item(session, user=user, values=values)


@router.put("/{item_id}")
async def update_portfolio_item(
    item_id: UUID, values: PortfolioItemInput, user: CurrentProvider, session: DatabaseSession
) -> OwnPortfolioItem:
    return await service.update_item(session, user=user, item_id=item_id, values=values)


@router.delete("/{item_id}", status_code=204)
async def delete_portfolio_item(
    item_id: UUID, user: CurrentProvider, session: DatabaseSession
) -> None:
    await service.delete_item(session, user=user, item_id=item_id)
