from typing import Any

from sqlalchemy import ColumnElement, Double, cast, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.types import UserDefinedType


class Cube(UserDefinedType[Any]):
    """A point of PostgreSQL's `cube` extension. A bound value is a list of coordinates."""

    cache_ok = True

    def get_col_spec(self, **_options: Any) -> str:
        return "cube"

    def bind_expression(self, bindvalue: Any) -> ColumnElement[Any]:
        return func.cube(cast(bindvalue, ARRAY(Double)), type_=self)
