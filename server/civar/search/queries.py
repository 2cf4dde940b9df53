"""The nearest-provider query behind the list, the map and lead notifications.

It walks `ix_provider_profiles_search` outward from the center and stops at the row limit, so its
cost does not depend on the number of providers.
"""

from collections.abc import Sequence
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    REAL,
    ColumnElement,
    Double,
    Integer,
    Row,
    Select,
    Subquery,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    null,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from civar.access.users import is_unblocked
from civar.catalog.loader import get_catalog
from civar.core.geometry import (
    build_distance_km_expression,
    convert_distance_to_chord_km,
    convert_to_point,
)
from civar.core.parameters import VIEWER_ID
from civar.models.provider import ProviderProfile, ProviderService
from civar.search.listings import PROFILE_COLUMNS, select_listings
from civar.search.schemas import SearchFilters

CENTER = func.cube(bindparam("center", type_=ARRAY(Double)))
CHORD_KM = ProviderProfile.search_position.op("<->", return_type=Double)(CENTER).label("chord_km")
MAX_CHORD_KM = bindparam("max_chord_km", type_=Double)


class StatementShape(NamedTuple):
    """Everything that changes the SQL text. The remaining inputs are bound parameters."""

    row_limit: int
    has_catalog_filter: bool
    has_min_rating: bool
    requires_availability: bool
    requires_coverage: bool
    has_cursor: bool


def build_index_scan(shape: StatementShape) -> Subquery:
    """Select profiles in order of distance, with only the conditions that the index serves."""
    bounding_cube = func.cube_enlarge(CENTER, MAX_CHORD_KM, literal_column("3"))
    statement = select(*PROFILE_COLUMNS, CHORD_KM).where(
        ProviderProfile.is_listed, ProviderProfile.search_position.bool_op("<@")(bounding_cube)
    )
    # The index serves a condition only if the parameter has exactly the column's type.
    if shape.has_catalog_filter:
        numbers = bindparam("catalog_numbers", type_=ARRAY(Integer))
        statement = statement.where(ProviderProfile.catalog_numbers.contains(numbers))
    if shape.has_min_rating:
        min_rating = cast(bindparam("min_rating"), REAL)
        statement = statement.where(ProviderProfile.search_rating >= min_rating)
    if shape.requires_availability:
        # PostgreSQL 15 simplifies `= true` to the bare column, which GiST then does not serve.
        statement = statement.where(ProviderProfile.available_now.bool_op(">=")(true()))
    # The planner has no statistics for `<@`, expects a few rows in all of İstanbul, and would read
    # and sort them all. Under a limit that it cannot evaluate, it picks the plan that starts
    # fastest, which is the ordered scan. The value is null, so this limits nothing.
    opaque_limit = select(cast(null(), Integer)).scalar_subquery()
    return statement.order_by(CHORD_KM).limit(opaque_limit).subquery("scan")


def list_row_conditions(shape: StatementShape, scan: Subquery) -> list[ColumnElement[bool]]:
    conditions = [
        scan.c.chord_km <= MAX_CHORD_KM,
        scan.c.user_id != VIEWER_ID,
        # `IS TRUE` keeps this a filter. As an anti join it could lose the order and need a sort.
        is_unblocked(scan.c.user_id, VIEWER_ID).is_(true()),
    ]
    if shape.requires_coverage:
        lat, lng = bindparam("lat", type_=Double), bindparam("lng", type_=Double)
        distance_km = build_distance_km_expression(scan.c.public_lat, scan.c.public_lng, lat, lng)
        conditions.append(distance_km <= scan.c.radius_km)
    if shape.has_cursor:
        boundary = tuple_(bindparam("after_km", type_=Double), bindparam("after_id", type_=Uuid))
        conditions.append(tuple_(scan.c.chord_km, scan.c.user_id) > boundary)
    return conditions


@cache
def build_statement(shape: StatementShape) -> Select[*tuple[Any, ...]]:
    # A literal, so that a generic plan knows the row count and joins through the primary keys.
    row_limit = literal_column(str(shape.row_limit), Integer)
    scan = build_index_scan(shape)
    # The index orders by distance alone, so fetch the ties too and order those by id afterwards.
    nearest = (
        select(scan)
        .where(*list_row_conditions(shape, scan))
        .order_by(scan.c.chord_km)
        .fetch(row_limit, with_ties=True)
        .subquery("nearest")
    )
    page = (
        select(nearest)
        .order_by(nearest.c.chord_km, nearest.c.user_id)
        .limit(row_limit)
        .subquery("page")
    )
    is_requested = ProviderService.service_id == any_(bindparam("service_ids", type_=ARRAY(Uuid)))
    service_conditions = [is_requested] if shape.has_catalog_filter else []
    return select_listings(page, *service_conditions).order_by(page.c.chord_km, page.c.user_id)


def build_catalog_parameters(filters: SearchFilters) -> dict[str, Any]:
    """A service is narrower than a category, so it takes precedence."""
    if filters.service:
        service = get_catalog().services[filters.service]
        return {"catalog_numbers": [service.number], "service_ids": [service.id]}
    if filters.category:
        category = get_catalog().categories[filters.category]
        service_ids = [service.id for service in category.services]
        return {"catalog_numbers": [category.number], "service_ids": service_ids}
    return {}


async def fetch_nearest_providers(
    session: AsyncSession,
    *,
    filters: SearchFilters,
    viewer_id: UUID,
    row_limit: int,
    requires_coverage: bool = False,
    after: tuple[Any, ...] | None = None,
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Fetch listing rows in order of (`chord_km`, `user_id`), starting past the pair `after`."""
    catalog_parameters = build_catalog_parameters(filters)
    shape = StatementShape(
        row_limit=row_limit,
        has_catalog_filter=bool(catalog_parameters),
        has_min_rating=bool(filters.min_rating),
        requires_availability=filters.available_now,
        requires_coverage=requires_coverage or filters.available_now,
        has_cursor=after is not None,
    )
    after_km, after_id = after or (None, None)
    parameters = {
        **catalog_parameters,
        "center": list(convert_to_point(filters.lat, filters.lng)),
        "lat": filters.lat,
        "lng": filters.lng,
        "max_chord_km": convert_distance_to_chord_km(filters.radius),
        "min_rating": filters.min_rating,
        "viewer_id": viewer_id,
        "after_km": after_km,
        "after_id": after_id,
    }
    connection = await session.connection()
    return (await connection.execute(build_statement(shape), parameters)).all()
