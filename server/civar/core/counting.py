from typing import Any

from sqlalchemy import ScalarSelect, Select, func, select, true


def build_bounded_count(statement: Select[*tuple[Any, ...]], max_count: int) -> ScalarSelect[int]:
    """Count the rows of `statement`, reading at most `max_count` of them."""
    rows = statement.with_only_columns(true(), maintain_column_froms=True).limit(max_count)
    return select(func.count()).select_from(rows.subquery()).scalar_subquery()
