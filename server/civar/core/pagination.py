"""Keyset pagination."""

import base64
from collections.abc import Callable, Sequence
from functools import cache
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from civar.core.errors import InvalidFieldsError
from civar.core.schemas import Schema
from civar.core.validation import INVALID

PAGE_SIZE = 20

Item = TypeVar("Item")
SortKey = ColumnElement[Any] | QueryableAttribute[Any]
Cursor = Annotated[str | None, Query(max_length=300)]


class Items(Schema, Generic[Item]):
    """A list that is bounded without paging."""

    items: list[Item]


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


@cache
def get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    return TypeAdapter(tuple[value_types])  # type: ignore[valid-type]


def encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(tuple(values))).decode()


def decode_cursor(cursor: str, value_types: tuple[type, ...]) -> tuple[Any, ...]:
    try:
        return get_cursor_adapter(value_types).validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as exception:
        raise InvalidFieldsError({"cursor": INVALID}) from exception


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    *,
    sort_keys: Sequence[SortKey],
    cursor: str | None,
    build_item: Callable[..., Item],
    is_descending: bool = True,
    page_size: int = PAGE_SIZE,
) -> Page[Item]:
    """Fetch the page after `cursor`, calling `build_item` with each row's selected values.

    `sort_keys` must be non-null and, taken together, unique.
    """
    if cursor:
        values = decode_cursor(cursor, tuple(key.type.python_type for key in sort_keys))
        boundary = tuple_(*map(literal, values, (key.type for key in sort_keys)))
        row_key = tuple_(*sort_keys)
        statement = statement.where(row_key < boundary if is_descending else row_key > boundary)

    statement = (
        statement.add_columns(*(key.label(None) for key in sort_keys))
        .order_by(*(key.desc() if is_descending else key.asc() for key in sort_keys))
        .limit(page_size + 1)
    )
    rows = (await session.execute(statement)).all()
    key_count = len(sort_keys)
    has_next_page = len(rows) > page_size
    return Page(
        items=[build_item(*row[:-key_count]) for row in rows[:page_size]],
        next_cursor=encode_cursor(rows[page_size - 1][-key_count:]) if has_next_page else None,
    )
