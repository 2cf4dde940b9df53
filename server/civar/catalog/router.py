from uuid import UUID

from fastapi import APIRouter, Request, Response

from civar.catalog import service
from civar.catalog.schemas import CategoryId, CategorySummary, ServiceDetail, ServiceSummary
from civar.core.http_cache import build_revalidated_response
from civar.core.pagination import Items
from civar.core.schemas import SearchText

router = APIRouter(tags=["catalog"])


@router.get("/categories", response_model=Items[CategorySummary])
async def list_categories(request: Request) -> Response:
    return build_revalidated_response(request, Items(items=service.list_categories()))


@router.get("/services", response_model=Items[ServiceSummary])
async def list_services(
    request: Request, q: SearchText = "", category: CategoryId | None = None
) -> Response:
    services = service.list_services(query=q, category_id=category)
    return build_revalidated_response(request, Items(items=services))


@router.get("/services/{service_id}", response_model=ServiceDetail)
async def get_service(request: Request, service_id: UUID) -> Response:
    return build_revalidated_response(request, service.get_service_detail(service_id))
