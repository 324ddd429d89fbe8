import json
import subprocess
import sys
from pathlib import Path

import pytest
from sqlalchemy import select

from emcee_server.database import db
from emcee_server.places.models import Place, Show

SERVER_DIRECTORY = Path(__file__).parents[2]
WEEKLY = ("DTSTART:20270507T200000", "RRULE:FREQ=WEEKLY;COUNT=2")


def build_osm_text(*names):
    elements = [
        {"type": "node", "id": index, "lat": 45.76, "lon": 4.83}
        | {"tags": {"amenity": "cafe", "name": name}}
        for index, name in enumerate(names)
    ]
    return json.dumps({"elements": elements}, ensure_ascii=False, indent=1)


def build_calendar_text(*event_lines, header="VERSION:2.0"):
    event = ["BEGIN:VEVENT", "UID:a", "SUMMARY:Fête", *event_lines, "END:VEVENT"]
    return "\n".join(["BEGIN:VCALENDAR", header, *event, "END:VCALENDAR", ""])


@pytest.fixture
def run_import(app, tmp_path):
    def run_command(command, content, *options):
        file = tmp_path / "input"
        file.write_bytes(content if isinstance(content, bytes) else content.encode())
        return app.test_cli_runner().invoke(args=[command, str(file), *options])

    return run_command


@pytest.fixture
def import_shows(run_import):
    return lambda content, *options, city="Lyon": run_import(
        "import-shows", content, "--city", city, "--from-date", "2027-05-01", *options
    )


def list_active_show_days():
    starts = db.session.scalars(select(Show.starts_at).where(~Show.is_cancelled))
    return sorted(starts_at.day for starts_at in starts)


@pytest.mark.parametrize(
    ("location", "expected_days"), [("Halle Tony Garnier\\, LYON", [7, 14]), ("Paris", [])]
)
def test_venue_filter_keeps_only_matching_events(import_shows, location, expected_days):
    import_shows(build_calendar_text(*WEEKLY, f"LOCATION:{location}"), "--venue-filter", "Lyon")

    assert list_active_show_days() == expected_days


def test_second_place_import_updates_rows_in_place(run_import):
    run_import("import-places", build_osm_text("Old name"))
    place_id = db.session.scalars(select(Place.id)).one()

    result = run_import("import-places", build_osm_text("New name", "Another"))

    assert "Added 1, updated 1" in result.stderr
    assert db.session.scalar(select(Place.name).filter_by(id=place_id)) == "New name"


def test_skipped_places_are_counted_by_reason(run_import):
    result = run_import("import-places", build_osm_text("Lune", "", ""))

    assert "Accepted 1, skipped 2\n  no name: 2" in result.stderr


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (build_osm_text("New", "Another")[:-10], "invalid JSON"),
        (build_osm_text("Café").encode("latin-1"), "not UTF-8"),
    ],
)
def test_unreadable_file_changes_nothing(run_import, content, message):
    run_import("import-places", build_osm_text("Lune"))

    result = run_import("import-places", content)

    assert (result.exit_code, message in result.stderr) == (1, True)
    assert db.session.scalars(select(Place.name)).all() == ["Lune"]


def test_dry_run_needs_no_settings_or_database(tmp_path):
    file = tmp_path / "places.json"
    file.write_text("\ufeff" + build_osm_text("Café"), encoding="utf-8")
    command = [sys.executable, "-m", "flask", "import-places", file, "--dry-run"]

    output = subprocess.check_output(command, cwd=SERVER_DIRECTORY, env={"PYTHONUTF8": "1"})

    assert json.loads(output) == {
        "name": "Café",
        "category": "cafe",
        "lat": 45.76,
        "lng": 4.83,
        "address": None,
        "website": None,
        "phone": None,
    }


@pytest.mark.parametrize("line_ending", ["\n", "\r\n", "\r"])
def test_show_dry_run_accepts_byte_order_mark_and_any_line_ending(import_shows, line_ending):
    text = "\ufeff" + build_calendar_text("DTSTART:20270512T180000Z").replace("\n", line_ending)

    result = import_shows(text, "--venue", "Le Caveau", "--dry-run")

    assert json.loads(result.stdout) == {
        "title": "Fête",
        "venue": "Le Caveau",
        "city": "Lyon",
        "startsAt": "2027-05-12T20:00:00+02:00",
        "url": None,
    }


@pytest.mark.parametrize("city", ["Auckland", "Lyon", "Honolulu"])
def test_all_day_show_keeps_its_date_in_every_time_zone(import_shows, city):
    text = build_calendar_text("DTSTART;VALUE=DATE:20270512")

    assert json.loads(import_shows(text, "--dry-run", city=city).stdout)["startsAt"] == "2027-05-12"


def test_rescheduled_show_keeps_its_row(import_shows):
    import_shows(build_calendar_text("DTSTART:20270512T180000Z"))

    result = import_shows(build_calendar_text("DTSTART:20270513T180000Z"))

    assert "Added 0, updated 1" in result.stderr
    assert list_active_show_days() == [13]


@pytest.mark.parametrize(
    ("added_line", "expected_days"), [("STATUS:CANCELLED", []), ("EXDATE:20270514T200000", [7])]
)
def test_second_show_import_applies_cancellations(import_shows, added_line, expected_days):
    import_shows(build_calendar_text(*WEEKLY))

    import_shows(build_calendar_text(*WEEKLY, added_line))

    assert list_active_show_days() == expected_days


def test_ambiguous_city_follows_calendar_time_zone_and_names_alternatives(import_shows):
    text = build_calendar_text(*WEEKLY, header="X-WR-TIMEZONE:Europe/London")

    result = import_shows(text, "--dry-run", city="Durham")

    assert "City: Durham, United Kingdom" in result.stderr
    assert '--city "Durham, North Carolina, United States"' in result.stderr


def test_unknown_city_is_refused(import_shows):
    result = import_shows(build_calendar_text(*WEEKLY), city="Nowhereville")

    assert (result.exit_code, list_active_show_days()) == (2, [])
