"""Writes parsed records to the database, updating the rows of an earlier import in place."""

from collections.abc import Collection, Sequence
from dataclasses import asdict
from datetime import datetime
from typing import Any

from sqlalchemy import Boolean, Text, any_, literal, literal_column, update
from sqlalchemy.dialects.postgresql import ARRAY, insert

from emcee_server.database import db
from emcee_server.places.cities import City
from emcee_server.places.geometry import compute_mercator_y
from emcee_server.places.importers.ical import ShowRecord
from emcee_server.places.importers.osm import PlaceRecord
from emcee_server.places.models import Place, Show
from emcee_server.places.search_text import normalize_search_text


def store_places(records: Sequence[PlaceRecord]) -> int:
    """Return how many of `records` were new."""
    rows = [
        asdict(record)
        | {
            "search_name": normalize_search_text(record.name),
            "mercator_y": compute_mercator_y(record.lat),
        }
        for record in records
    ]
    return _upsert_rows(Place, ["source_id"], rows)


def store_shows(records: Sequence[ShowRecord], city: City) -> int:
    """Return how many of `records` were new."""
    shared_values = {
        "city_id": city.id,
        "city": city.name,
        "time_zone": city.time_zone,
        "is_cancelled": False,
    }
    rows = [asdict(record) | shared_values for record in records]
    return _upsert_rows(Show, ["city_id", "uid", "recurrence_id"], rows)


def cancel_shows(uids: Collection[str], city: City, starting_from: datetime) -> None:
    """Cancel the stored occurrences of `uids`. `store_shows` restores those that still exist."""
    db.session.execute(
        update(Show)
        .where(Show.city_id == city.id, Show.starts_at >= starting_from)
        .where(Show.uid == any_(literal(list(uids), ARRAY(Text))))
        .values(is_cancelled=True)
    )


def _upsert_rows(
    model: type[Place | Show], key_names: list[str], rows: list[dict[str, Any]]
) -> int:
    if not rows:
        return 0
    insertion = insert(model)
    upsert = insertion.on_conflict_do_update(
        index_elements=key_names, set_={name: insertion.excluded[name] for name in rows[0]}
    )
    # The system column xmax is 0 in a row that was inserted rather than updated.
    is_new = literal_column("xmax = 0", Boolean)
    return sum(db.session.connection().scalars(upsert.returning(is_new), rows))
