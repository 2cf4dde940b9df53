"""Keyset pagination."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cache, cached_property
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, bindparam, tuple_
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


@dataclass(frozen=True, eq=False)
class PagedQuery:
    """Builds its page statements once, so a cached instance needs only parameter values.

    `sort_keys` must be non-null and, taken together, unique.
    """

    statement: Select[*tuple[Any, ...]]
    sort_keys: Sequence[SortKey]
    is_descending: bool = True
    page_size: int = PAGE_SIZE

    @cached_property
    def first_page_statement(self) -> Select[*tuple[Any, ...]]:
        return (
            self.statement.add_columns(*(key.label(None) for key in self.sort_keys))
            .order_by(*(key.desc() if self.is_descending else key.asc() for key in self.sort_keys))
            .limit(self.page_size + 1)
        )

    @cached_property
    def next_page_statement(self) -> Select[*tuple[Any, ...]]:
        row_key = tuple_(*self.sort_keys)
        boundary = tuple_(
            *(
                bindparam(f"cursor_{index}", type_=key.type)
                for index, key in enumerate(self.sort_keys)
            )
        )
        is_after_cursor = row_key < boundary if self.is_descending else row_key > boundary
        return self.first_page_statement.where(is_after_cursor)

    async def fetch_page(
        self,
        session: AsyncSession,
        parameters: dict[str, Any],
        *,
        cursor: str | None,
        build_item: Callable[..., Item],
    ) -> Page[Item]:
        """Fetch the page after `cursor`, calling `build_item` with each row's selected values."""
        if cursor:
            values = decode_cursor(cursor, tuple(key.type.python_type for key in self.sort_keys))
            boundary = {f"cursor_{index}": value for index, value in enumerate(values)}
            result = await session.execute(self.next_page_statement, parameters | boundary)
        else:
            result = await session.execute(self.first_page_statement, parameters)

        rows = result.all()
        page_rows = rows[: self.page_size]
        key_count = len(self.sort_keys)
        has_next_page = len(rows) > self.page_size
        return Page(
            items=[build_item(*row[:-key_count]) for row in page_rows],
            next_cursor=encode_cursor(page_rows[-1][-key_count:]) if has_next_page else None,
        )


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
    """Fetch a page of a `statement` that is built for each request."""
    query = PagedQuery(statement, sort_keys, is_descending, page_size)
    return await query.fetch_page(session, {}, cursor=cursor, build_item=build_item)
