from fastapi import APIRouter

from civar.core.pagination import Items
from civar.core.schemas import Latitude, Longitude, SearchText
from civar.geo import gazetteer, service
from civar.geo.schemas import PlaceSummary

router = APIRouter(prefix="/geo", tags=["geo"])


@router.get("/resolve")
async def resolve_places(q: SearchText) -> Items[PlaceSummary]:
    """Suggest districts for a complete or partial name, best first."""
    places = gazetteer.resolve_places(q)
    return Items(items=[PlaceSummary.model_validate(place) for place in places])


@router.get("/reverse")
async def list_nearby_places(lat: Latitude, lng: Longitude) -> Items[PlaceSummary]:
    """Suggest districts for a position, nearest first. There are none outside Turkey."""
    places = service.suggest_places(lat, lng)
    return Items(items=[PlaceSummary.model_validate(place) for place in places])
