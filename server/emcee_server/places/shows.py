"""Listing the shows near a point."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, select, tuple_

from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.errors import NotFoundError
from emcee_server.places.cities import list_cities_within
from emcee_server.places.geometry import Coordinates
from emcee_server.places.models import Show

SHOW_RADIUS_METERS = 40_000
PAGE_SIZE = 30


@dataclass(frozen=True)
class ShowPage:
    shows: list[Show]
    next_cursor: UUID | None


def get_show(show_id: UUID) -> Show:
    show = db.session.get(Show, show_id)
    if show is None:
        raise NotFoundError("show_not_found", f"There is no show {show_id}.")
    return show


def list_upcoming_shows(origin: Coordinates, after: UUID | None = None) -> ShowPage:
    """Return a page of shows by start time. An all-day show is listed until its day ends."""
    now = get_current_time()
    city_ids = [city.id for city in list_cities_within(origin, SHOW_RADIUS_METERS)]
    query = (
        select(Show)
        .where(Show.city_id.in_(city_ids), ~Show.is_cancelled)
        .where(Show.starts_at > now - timedelta(days=1), or_(Show.is_all_day, Show.starts_at > now))
        .order_by(Show.starts_at, Show.id)
        .limit(PAGE_SIZE + 1)
    )
    if after is not None:
        query = query.where(tuple_(Show.starts_at, Show.id) > (get_show(after).starts_at, after))
    shows = list(db.session.scalars(query))
    return ShowPage(shows[:PAGE_SIZE], shows[PAGE_SIZE - 1].id if len(shows) > PAGE_SIZE else None)
