"""The catalog's copy in the database, which other tables refer to."""

from typing import Any

from sqlalchemy import Connection, select
from sqlalchemy.dialects.postgresql import insert

from civar.catalog.loader import get_catalog
from civar.models.catalog import Category, Service


def upsert_rows(
    connection: Connection, model: type[Category | Service], rows: list[dict[str, Any]]
) -> None:
    statement = insert(model).values(rows)
    connection.execute(
        statement.on_conflict_do_update(index_elements=[model.id], set_=statement.excluded)
    )


def store_catalog(connection: Connection) -> None:
    catalog = get_catalog()
    stored_names = connection.execute(select(Service.id, Service.name)).all()
    if removed_names := [name["en"] for key, name in stored_names if key not in catalog.services]:
        raise ValueError(f"Stored services are missing from the catalog files: {removed_names}")

    group_rows = [
        {"id": group.id, "parent_id": None, "name": group.name.model_dump(), "sort_order": index}
        for index, group in enumerate(catalog.groups)
    ]
    category_rows = [
        {
            "id": category.id,
            "parent_id": category.parent_id,
            "name": category.name.model_dump(),
            "sort_order": category.number,
        }
        for category in catalog.categories.values()
    ]
    service_rows = [
        {"id": service.id, "category_id": service.category_id}
        | service.model_dump(mode="json", include={"name", "questions"})
        for service in catalog.services.values()
    ]
    upsert_rows(connection, Category, group_rows + category_rows)
    upsert_rows(connection, Service, service_rows)
