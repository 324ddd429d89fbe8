"""The importers. Records go to standard output, and progress and totals to standard error."""

import json
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

import click
from flask.cli import with_appcontext

from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.places.cities import City, find_cities_by_name
from emcee_server.places.importers import ical, osm, storage
from emcee_server.places.importers.records import ParseResult, RecordT, UnreadableFileError
from emcee_server.places.signals import shows_imported

BATCH_SIZE = 1_000
_PRINTED_PLACE_FIELDS = ("name", "category", "lat", "lng", "address", "website", "phone")

_file_argument = click.argument(
    "file", type=click.Path(exists=True, dir_okay=False, path_type=Path)
)
_dry_run_option = click.option(
    "--dry-run", is_flag=True, help="Print each record as JSON and store nothing."
)


@click.command("import-places")
@_file_argument
@_dry_run_option
@with_appcontext
def import_places(file: Path, dry_run: bool) -> None:
    """Import places from OpenStreetMap data, as GeoJSON or Overpass JSON."""
    with _read_file(file) as text:
        result = osm.parse_places(text)
    if dry_run:
        for record in result.records:
            _print_record({name: getattr(record, name) for name in _PRINTED_PLACE_FIELDS})
    else:
        _store_records(result.records, storage.store_places)
        db.session.commit()
    _report_totals(result)


@click.command("import-shows")
@_file_argument
@click.option("--city", "city_name", required=True, help='Such as Lyon or "Durham, NC".')
@click.option("--venue", help="The venue of events that have no LOCATION.")
@click.option(
    "--venue-filter", default="", help="Import only the events whose venue contains this text."
)
@click.option(
    "--from-date", type=click.DateTime(["%Y-%m-%d"]), help="The first day. Default: today."
)
@_dry_run_option
@with_appcontext
def import_shows(
    file: Path,
    city_name: str,
    venue: str | None,
    venue_filter: str,
    from_date: datetime | None,
    dry_run: bool,
) -> None:
    """Import a city's shows from an iCalendar file."""
    with _read_file(file) as text:
        calendars = ical.read_calendars(text)
        city = _resolve_city(city_name, ical.get_declared_time_zone(calendars[0]))
        zone = ZoneInfo(city.time_zone)
        first_day = from_date or get_current_time().astimezone(zone)
        options = ical.ShowOptions(zone, first_day.date(), venue, venue_filter)
        result = ical.parse_shows(calendars, options)
    if dry_run:
        for record in result.records:
            _print_record(_describe_show(record, city))
    else:
        storage.cancel_shows(result.parsed_uids, city, options.window_start)
        _store_records(result.records, lambda records: storage.store_shows(records, city))
        shows_imported.send(city)
        db.session.commit()
    _report_totals(result)
    if any(record.venue is None for record in result.records):
        _report("Some events have no LOCATION. Pass --venue to give them one.")


@contextmanager
def _read_file(file: Path) -> Iterator[str]:
    _report(f"Reading {file}")
    try:
        yield file.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise click.ClickException(f"{file} is not UTF-8. Nothing was imported.") from error
    except (OSError, UnreadableFileError) as error:
        raise click.ClickException(f"{file}: {error}. Nothing was imported.") from error


def _resolve_city(name: str, calendar_zone: ZoneInfo | None) -> City:
    """Of several cities with `name`, take the largest in the calendar's time zone, and say so."""
    cities = find_cities_by_name(name)
    if not cities:
        message = f"no city of 15,000 or more inhabitants is named {name!r}."
        raise click.BadParameter(message, param_hint="--city")
    city = next((city for city in cities if city.time_zone == str(calendar_zone)), cities[0])
    _report(f"City: {city.full_name} ({city.time_zone})")
    if other_names := [f'"{other.full_name}"' for other in cities if other != city]:
        _report(f"For another city of that name, pass --city {' or '.join(other_names)}.")
    return city


def _describe_show(record: ical.ShowRecord, city: City) -> dict[str, Any]:
    local_start = record.starts_at.astimezone(ZoneInfo(city.time_zone))
    return {
        "title": record.title,
        "venue": record.venue,
        "city": city.name,
        "startsAt": (local_start.date() if record.is_all_day else local_start).isoformat(),
        "url": record.url,
    }


def _store_records(
    records: Sequence[RecordT], store_batch: Callable[[Sequence[RecordT]], int]
) -> None:
    new_count = 0
    for start in range(0, len(records), BATCH_SIZE):
        batch = records[start : start + BATCH_SIZE]
        new_count += store_batch(batch)
        _report(f"Storing {start + len(batch)} of {len(records)}")
    _report(f"Added {new_count}, updated {len(records) - new_count}")


def _report_totals(result: ParseResult[RecordT]) -> None:
    _report(f"Accepted {len(result.records)}, skipped {result.skip_counts.total()}")
    for reason, count in result.skip_counts.most_common():
        _report(f"  {reason}: {count}")


def _print_record(record: dict[str, Any]) -> None:
    click.echo(json.dumps(record, ensure_ascii=False))


def _report(message: str) -> None:
    click.echo(message, err=True)


COMMANDS = [import_places, import_shows]
