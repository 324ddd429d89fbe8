"""Finding and suggesting places near a point."""

from collections.abc import Sequence
from datetime import timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.sql import Executable

from emcee_server.accounts.models import User
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.errors import NotFoundError
from emcee_server.places.categories import PlaceCategory
from emcee_server.places.free_times import Interval, expand_free_times
from emcee_server.places.geometry import (
    Coordinates,
    compute_mercator_y,
    convert_meters_to_lng_degrees,
)
from emcee_server.places.models import Place
from emcee_server.places.ranking import Suggestion, rank_places
from emcee_server.places.reasons import Preferences
from emcee_server.places.search_text import normalize_search_text

SEARCH_RADIUS_METERS = 25_000
SUGGESTION_COUNT = 30
# The nearest places of each category are ranked. A single category gets more of them.
CANDIDATES_PER_CATEGORY = 8
CANDIDATES_FOR_SINGLE_CATEGORY = 60
MIN_NOTICE = timedelta(hours=1)
# Shorter than a week, so that a weekday in a reason names exactly one date.
LOOKAHEAD = timedelta(days=6, hours=12)

# PostgreSQL matches a partial index against a literal category, not against a parameter. The union
# stays below 4,096 characters, above which psycopg parses a statement again on every execution.
_CATEGORY_SQL = (
    "(SELECT * FROM places WHERE category = '{category}' AND {condition}"
    " ORDER BY point(lng, mercator_y) <-> point(:x, :y) LIMIT {limit})"
)
_IS_IN_RADIUS_SQL = "point(lng, mercator_y) <@ circle(point(:x, :y), :radius)"
_MATCHES_NAME_SQL = f"{_IS_IN_RADIUS_SQL} AND strpos(search_name, :query) > 0"


def get_place(place_id: UUID) -> Place:
    place = db.session.get(Place, place_id)
    if place is None:
        raise NotFoundError("place_not_found", f"There is no place {place_id}.")
    return place


def build_preferences(user: User) -> Preferences:
    now = get_current_time()
    window = Interval(now + MIN_NOTICE, now + LOOKAHEAD)
    return Preferences(user.interests, expand_free_times(user.free_times, user.time_zone, window))


def suggest_places(
    origin: Coordinates,
    preferences: Preferences,
    category: PlaceCategory | None = None,
    query: str = "",
) -> list[Suggestion]:
    """Rank the places near `origin` whose name contains `query`, best first."""
    if category is None:
        places = list_nearest_places(origin, list(PlaceCategory), CANDIDATES_PER_CATEGORY, query)
    else:
        places = list_nearest_places(origin, [category], CANDIDATES_FOR_SINGLE_CATEGORY, query)
    return rank_places(places, origin, preferences)


def list_nearest_places(
    origin: Coordinates, categories: Sequence[PlaceCategory], limit: int, query: str = ""
) -> list[Place]:
    """Return the nearest `limit` places of each category, within the search radius."""
    parameters = {
        "x": origin.lng,
        "y": compute_mercator_y(origin.lat),
        "radius": convert_meters_to_lng_degrees(SEARCH_RADIUS_METERS, origin.lat),
        "query": normalize_search_text(query),
    }
    statement = _build_nearest_query(tuple(categories), limit, is_name_search=bool(query))
    return list(db.session.scalars(statement, parameters))


@cache
def _build_nearest_query(
    categories: tuple[PlaceCategory, ...], limit: int, *, is_name_search: bool
) -> Executable:
    """Apply the radius after the limit, so that each index scan stops at `limit` rows.

    Given the radius first, the planner expects few rows, and reads and sorts a whole city. Only a
    name search needs it first, because it could otherwise scan every place without a match.
    """
    condition = _MATCHES_NAME_SQL if is_name_search else "true"
    union = " UNION ALL ".join(
        _CATEGORY_SQL.format(category=category, condition=condition, limit=limit)
        for category in categories
    )
    statement = text(f"SELECT * FROM ({union}) AS nearest WHERE {_IS_IN_RADIUS_SQL}")
    return select(Place).from_statement(statement)
