"""Coordinates and distances on the Earth's surface."""

import math
from typing import NamedTuple

EARTH_RADIUS_METERS = 6_371_000
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_METERS)
MAX_MERCATOR_LATITUDE = 85.0


class Coordinates(NamedTuple):
    lat: float
    lng: float


def compute_distance_meters(origin: Coordinates, destination: Coordinates) -> float:
    """Return the great-circle distance by the haversine formula."""
    lat_term = math.sin(math.radians(destination.lat - origin.lat) / 2) ** 2
    lng_term = math.sin(math.radians(destination.lng - origin.lng) / 2) ** 2
    scale = math.cos(math.radians(origin.lat)) * math.cos(math.radians(destination.lat))
    return 2 * EARTH_RADIUS_METERS * math.asin(min(1.0, math.sqrt(lat_term + scale * lng_term)))


def compute_mercator_y(lat: float) -> float:
    """Project `lat` so that, locally, one unit is as long as one degree of longitude.

    Planar distances between points (lng, mercator_y) then have the order of true distances,
    which lets PostgreSQL's nearest-neighbour index search work without PostGIS.
    """
    clamped_lat = max(-MAX_MERCATOR_LATITUDE, min(MAX_MERCATOR_LATITUDE, lat))
    return math.degrees(math.asinh(math.tan(math.radians(clamped_lat))))


def convert_meters_to_lng_degrees(meters: float, lat: float) -> float:
    clamped_lat = min(MAX_MERCATOR_LATITUDE, abs(lat))
    return meters / (METERS_PER_DEGREE * math.cos(math.radians(clamped_lat)))
