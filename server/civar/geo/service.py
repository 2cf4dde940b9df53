from civar.core.errors import InvalidFieldsError
from civar.core.localization import LocalizedText
from civar.geo.boundary import is_in_turkey
from civar.geo.gazetteer import find_nearest_place, get_place, list_nearby_places
from civar.geo.places import Place

MAX_NEARBY_PLACE_COUNT = 6
# At the edge of a large district, a neighbor's center can be this much nearer than its own.
MAX_EXCESS_DISTANCE_KM = 50

OUTSIDE_TURKEY = LocalizedText(
    tr="Bu konum Türkiye dışında. Türkiye'den bir yer seç.",
    en="This location is outside Turkey. Choose a place in Turkey.",
)
UNKNOWN_DISTRICT = LocalizedText(
    tr="Bu ilçeyi bulamadık. Listeden bir ilçe seç.",
    en="We couldn't find this district. Choose one from the list.",
)
DISTANT_DISTRICT = LocalizedText(
    tr="Bu ilçe seçtiğin konumdan çok uzakta. İlçeyi ya da konumu değiştir.",
    en="This district is far from the location you chose. Change one of them.",
)


def suggest_places(lat: float, lng: float) -> list[Place]:
    """Return the districts that may contain the position, nearest first; none outside Turkey."""
    if not is_in_turkey(lat, lng):
        return []
    places = list_nearby_places(lat, lng)[:MAX_NEARBY_PLACE_COUNT]
    return [place for place in places if is_plausible(place, places[0], lat, lng)]


def locate_place(
    lat: float, lng: float, province: str | None = None, district: str | None = None
) -> Place:
    """Return the district of a submitted position: the named one, or else the nearest.

    Raises `InvalidFieldsError` for the field `lat` or `district`. The result's coordinates are
    those of the district's center, not the submitted ones.
    """
    if not is_in_turkey(lat, lng):
        raise InvalidFieldsError({"lat": OUTSIDE_TURKEY})
    nearest_place = find_nearest_place(lat, lng)
    if district is None:
        return nearest_place
    place = get_place(province or nearest_place.province, district)
    if place is None:
        raise InvalidFieldsError({"district": UNKNOWN_DISTRICT})
    if not is_plausible(place, nearest_place, lat, lng):
        raise InvalidFieldsError({"district": DISTANT_DISTRICT})
    return place


def is_plausible(place: Place, nearest_place: Place, lat: float, lng: float) -> bool:
    max_distance_km = nearest_place.measure_distance_km(lat, lng) + MAX_EXCESS_DISTANCE_KM
    return place.measure_distance_km(lat, lng) <= max_distance_km
