"""Great-circle distances and the privacy grids."""

import math
from typing import NamedTuple

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, func

EARTH_RADIUS_KM = 6371.0088
PROVIDER_GRID_DEGREES = 0.002
QUOTE_REQUEST_GRID_DEGREES = 0.01

Degrees = float | SQLColumnExpression[float]


class Point3D(NamedTuple):
    x: float
    y: float
    z: float


def round_to_grid(degrees: float, grid_degrees: float) -> float:
    return round(round(degrees / grid_degrees) * grid_degrees, 6)


def convert_to_point(lat: float, lng: float) -> Point3D:
    """Project onto a sphere, in km. Chord order between points equals great-circle order."""
    lat_radians, lng_radians = math.radians(lat), math.radians(lng)
    return Point3D(
        x=EARTH_RADIUS_KM * math.cos(lat_radians) * math.cos(lng_radians),
        y=EARTH_RADIUS_KM * math.cos(lat_radians) * math.sin(lng_radians),
        z=EARTH_RADIUS_KM * math.sin(lat_radians),
    )


def convert_distance_to_chord_km(distance_km: float) -> float:
    return 2 * EARTH_RADIUS_KM * math.sin(distance_km / (2 * EARTH_RADIUS_KM))


def calculate_distance_km(lat1: float, lng1: float, lat2: float, lng2: float) -> float:
    lat_term = math.sin(math.radians(lat2 - lat1) / 2) ** 2
    lng_term = math.sin(math.radians(lng2 - lng1) / 2) ** 2
    lng_weight = math.cos(math.radians(lat1)) * math.cos(math.radians(lat2))
    return 2 * EARTH_RADIUS_KM * math.asin(min(1.0, math.sqrt(lat_term + lng_weight * lng_term)))


def build_distance_km_expression(
    lat1: Degrees, lng1: Degrees, lat2: Degrees, lng2: Degrees
) -> ColumnElement[float]:
    """Build the haversine distance as SQL, from columns or values."""
    lat_term = func.pow(func.sind((lat2 - lat1) * 0.5), 2)
    lng_term = func.cosd(lat1) * func.cosd(lat2) * func.pow(func.sind((lng2 - lng1) * 0.5), 2)
    half_angle = func.asin(func.least(1.0, func.sqrt(lat_term + lng_term)), type_=Double)
    return half_angle * (2 * EARTH_RADIUS_KM)
