from typing import Any, TypeVar, TypeVarTuple

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from civar.core.errors import NotFoundError

Row = TypeVar("Row")
Columns = TypeVarTuple("Columns")


async def load_one(
    session: AsyncSession, statement: Select[Row], parameters: dict[str, Any] | None = None
) -> Row:
    row = (await session.scalars(statement, parameters)).unique().one_or_none()
    if row is None:
        raise NotFoundError
    return row


async def load_row(
    session: AsyncSession, statement: Select[*Columns], parameters: dict[str, Any] | None = None
) -> tuple[*Columns]:
    """Like `load_one`, for a statement that selects several values."""
    row = (await session.execute(statement, parameters)).one_or_none()
    if row is None:
        raise NotFoundError
    return row


def add_row_lock(statement: Select[Row]) -> Select[Row]:
    """Make `statement` load its entity's latest committed values, and lock it until the commit."""
    entity: Any = statement.column_descriptions[0]["entity"]
    locking_statement = statement.with_for_update(key_share=True, of=entity)
    return locking_statement.execution_options(populate_existing=True)


async def lock_one(session: AsyncSession, statement: Select[Row]) -> Row:
    return await load_one(session, add_row_lock(statement))
