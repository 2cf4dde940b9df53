import math

from civar.core.geometry import EARTH_RADIUS_KM

# On both privacy grids, so that rounding does not move it.
KADIKOY = {"lat": 40.99, "lng": 29.03}


def move_north(position, distance_km):
    return {**position, "lat": position["lat"] + math.degrees(distance_km / EARTH_RADIUS_KM)}
