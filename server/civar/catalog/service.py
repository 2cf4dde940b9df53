from functools import cache
from uuid import UUID

from civar.catalog.loader import get_catalog
from civar.catalog.matching import match_services
from civar.catalog.schemas import CategorySummary, ServiceDetail, ServiceSummary
from civar.core.errors import NotFoundError


@cache
def list_categories() -> list[CategorySummary]:
    catalog = get_catalog()
    shared_fields = {"slug", "name", "artwork"}
    groups = [
        CategorySummary(
            id=group.id, parent_id=None, sort_order=index, **group.model_dump(include=shared_fields)
        )
        for index, group in enumerate(catalog.groups)
    ]
    categories = [
        CategorySummary(
            id=category.id,
            parent_id=category.parent_id,
            sort_order=category.number,
            **category.model_dump(include=shared_fields),
        )
        for category in catalog.categories.values()
    ]
    return groups + categories


@cache
def summarize_service(service_id: UUID) -> ServiceSummary:
    return ServiceSummary.model_validate(get_catalog().services[service_id])


@cache
def get_service_detail(service_id: UUID) -> ServiceDetail:
    if service_id not in get_catalog().services:
        raise NotFoundError
    return ServiceDetail.model_validate(get_catalog().services[service_id])


def list_services(*, query: str, category_id: UUID | None) -> list[ServiceSummary]:
    services = match_services(query) if query.strip() else get_catalog().services.values()
    return [
        summarize_service(service.id)
        for service in services
        if category_id in (None, service.category_id)
    ]
