from uuid import UUID

from fastapi import APIRouter

from civar.access.sessions import CurrentUser
from civar.core.runtime import DatabaseSession
from civar.core.schemas import Latitude, Longitude, SearchText
from civar.pricing import service
from civar.pricing.schemas import PriceGuide

router = APIRouter(tags=["pricing"])


@router.get("/services/{service_id}/price-guide")
async def get_price_guide(
    service_id: UUID,
    _user: CurrentUser,
    session: DatabaseSession,
    province: SearchText = "",
    lat: Latitude | None = None,
    lng: Longitude | None = None,
) -> PriceGuide | None:
    """Give the guide for `province`, or else for the position. Null if there are too few jobs."""
    return await service.get_price_guide(
        session, service_id=service_id, province_name=province, lat=lat, lng=lng
    )
