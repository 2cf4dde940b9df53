"""The catalog, read once from its data files and served from memory."""

from collections import Counter
from collections.abc import Iterable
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


def check_unique(field_name: str, values: Iterable[str | int]) -> None:
    if duplicates := [value for value, count in Counter(values).items() if count > 1]:
        raise ValueError(f"Catalog entries share a {field_name}: {duplicates}")


def check_categories(categories: list[CategoryEntry]) -> None:
    """A repeated slug would replace an entry, and a repeated number would mix search results."""
    services = [service for category in categories for service in category.services]
    check_unique("slug", (category.slug for category in categories))
    check_unique("slug", (service.slug for service in services))
    check_unique(
        "number", [each.number for each in categories] + [each.number for each in services]
    )


@cache
def get_catalog() -> Catalog:
    categories = sorted(
        map(read_category, DATA_DIRECTORY.glob("categories/*.yaml")),
        key=lambda category: category.number,
    )
    check_categories(categories)
    return Catalog(
        groups=[GroupEntry(**group) for group in read_yaml(DATA_DIRECTORY / "groups.yaml")],
        categories={category.id: category for category in categories},
        services={service.id: service for category in categories for service in category.services},
    )
