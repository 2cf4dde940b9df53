"""The catalog, read once from its data files and served from memory."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any
from uuid import UUID

import yaml

from civar.catalog.entries import CategoryEntry, GroupEntry, ServiceEntry

DATA_DIRECTORY = Path(__file__).parent / "data"


@dataclass(frozen=True)
class Catalog:
    groups: list[GroupEntry]
    categories: dict[UUID, CategoryEntry]
    services: dict[UUID, ServiceEntry]


def read_yaml(path: Path) -> Any:
    return yaml.load(path.read_bytes(), yaml.CSafeLoader)


def read_category(path: Path) -> CategoryEntry:
    fields = read_yaml(path)
    services = [{**service, "category_slug": fields["slug"]} for service in fields["services"]]
    return CategoryEntry.model_validate({**fields, "services": services})


@cache
def get_catalog() -> Catalog:
    categories = sorted(
        map(read_category, DATA_DIRECTORY.glob("categories/*.yaml")),
        key=lambda category: category.number,
    )
    return Catalog(
        groups=[GroupEntry(**group) for group in read_yaml(DATA_DIRECTORY / "groups.yaml")],
        categories={category.id: category for category in categories},
        services={service.id: service for category in categories for service in category.services},
    )
