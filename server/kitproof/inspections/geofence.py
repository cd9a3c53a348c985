"""The location rule. The app has the same rule; both are tested against test/rule-cases.json."""

from dataclasses import dataclass
from math import asin, cos, radians, sin, sqrt

from kitproof.accounts.models import Site

EARTH_RADIUS_M = 6_371_000


@dataclass(frozen=True)
class Position:
    lat: float
    lng: float
    accuracy_m: float | None
    is_mocked: bool = False


def compute_distance_m(position: Position, site: Site) -> float:
    """Return the haversine distance."""
    haversine = (
        sin(radians(site.lat - position.lat) / 2) ** 2
        + cos(radians(position.lat)) * cos(radians(site.lat)) * sin(radians(site.lng - position.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)))


def is_location_verified(position: Position | None, site: Site) -> bool:
    if position is None or position.accuracy_m is None or position.is_mocked:
        return False
    return compute_distance_m(position, site) + position.accuracy_m <= site.radius_m
