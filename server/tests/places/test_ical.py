from datetime import date
from zoneinfo import ZoneInfo

import pytest

from emcee_server.places.importers.ical import ShowOptions, parse_shows, read_calendars
from emcee_server.places.importers.records import UnreadableFileError

OPTIONS = ShowOptions(ZoneInfo("Europe/Paris"), date(2027, 3, 1), default_venue="Le Caveau")
START = "DTSTART:20270512T180000Z"
WEEKLY = ("DTSTART;TZID=Europe/Paris:20270319T200000", "RRULE:FREQ=WEEKLY;COUNT=3")


def build_event(*lines, uid="a", title="Jam"):
    return "\n".join(["BEGIN:VEVENT", f"UID:{uid}", f"SUMMARY:{title}", *lines, "END:VEVENT"])


def parse(*parts):
    text = "\n".join(["BEGIN:VCALENDAR", "VERSION:2.0", *parts, "END:VCALENDAR"])
    return parse_shows(read_calendars(text), OPTIONS)


def list_starts(result):
    return [f"{record.starts_at:%Y-%m-%d %H:%M}" for record in result.records]


@pytest.mark.parametrize(
    ("start", "expected_utc"),
    [
        ("DTSTART:20270512T200000Z", "2027-05-12 20:00"),
        ("DTSTART;TZID=America/Toronto:20270512T200000", "2027-05-13 00:00"),
        ("DTSTART;TZID=Eastern Standard Time:20270512T200000", "2027-05-13 00:00"),
        ("DTSTART:20270512T200000", "2027-05-12 18:00"),
        ("DTSTART;VALUE=DATE:20270512", "2027-05-11 22:00"),
        ("DTSTART:20290512T200000Z", "2029-05-12 20:00"),
    ],
)
def test_start_becomes_instant(start, expected_utc):
    assert list_starts(parse(build_event(start))) == [expected_utc]


def test_floating_time_uses_calendar_time_zone():
    result = parse("X-WR-TIMEZONE:America/Los_Angeles", build_event("DTSTART:20270512T100000"))

    assert list_starts(result) == ["2027-05-12 17:00"]


def test_date_start_is_all_day():
    assert parse(build_event("DTSTART;VALUE=DATE:20270512")).records[0].is_all_day


def test_recurrence_keeps_local_time_across_daylight_saving_change():
    starts = list_starts(parse(build_event(*WEEKLY)))

    assert starts == ["2027-03-19 19:00", "2027-03-26 19:00", "2027-04-02 18:00"]


def test_endless_recurrence_is_expanded_for_one_year():
    result = parse(build_event("DTSTART:20200115T200000Z", "RRULE:FREQ=MONTHLY"))

    assert len(result.records) == 12


def test_excluded_date_is_omitted():
    result = parse(build_event(*WEEKLY, "EXDATE;TZID=Europe/Paris:20270326T200000"))

    assert list_starts(result) == ["2027-03-19 19:00", "2027-04-02 18:00"]


def test_override_moves_occurrence_and_keeps_its_identity():
    original = parse(build_event(*WEEKLY)).records[1]
    override = build_event("RECURRENCE-ID:20270326T190000Z", "DTSTART:20270327T150000Z")

    moved = parse(build_event(*WEEKLY), override).records[1]

    assert (moved.starts_at.day, moved.recurrence_id) == (27, original.recurrence_id)


def test_cancelled_override_removes_one_occurrence():
    override = build_event(
        "RECURRENCE-ID:20270326T190000Z", "DTSTART:20270326T190000Z", "STATUS:CANCELLED"
    )

    result = parse(build_event(*WEEKLY), override)

    assert list_starts(result) == ["2027-03-19 19:00", "2027-04-02 18:00"]


def test_higher_sequence_replaces_earlier_version():
    result = parse(build_event(START, "SEQUENCE:2", title="New"), build_event(START, title="Old"))

    assert [record.title for record in result.records] == ["New"]


def test_events_without_uid_stay_separate():
    result = parse(build_event(START, uid="", title="A"), build_event(START, uid="", title="B"))

    assert len(result.records) == 2


def test_folded_and_escaped_location_is_decoded():
    result = parse(build_event(START, "LOCATION:Salle Été\\, Ly", " on"))

    assert result.records[0].venue == "Salle Été, Lyon"


def test_trailing_space_is_ignored():
    assert list_starts(parse(build_event(f"{START}  "))) == ["2027-05-12 18:00"]


def test_space_before_line_fold_is_kept():
    assert parse(build_event(START, "LOCATION:Le ", " Club")).records[0].venue == "Le Club"


def test_event_without_location_uses_default_venue():
    assert parse(build_event(START)).records[0].venue == "Le Caveau"


@pytest.mark.parametrize(
    ("url", "expected"),
    [("https://a.example/?x=1&amp;y=2", "https://a.example/?x=1&y=2"), ("javascript:x()", None)],
)
def test_url_is_cleaned(url, expected):
    assert parse(build_event(START, f"URL:{url}")).records[0].url == expected


@pytest.mark.parametrize(
    ("event", "reason"),
    [
        (build_event(START, "STATUS:CANCELLED"), "cancelled"),
        (build_event(START, "CLASS:PRIVATE"), "private"),
        (build_event(START, title=""), "no title"),
        (build_event(), "missing or invalid start"),
        (build_event("DTSTART:tomorrow"), "missing or invalid start"),
        (build_event("DTSTART;TZID=Mars/Base:20270512T200000"), "unknown time zone"),
        (build_event("DTSTART:20270228T120000Z"), "in the past"),
        (build_event(START, "RRULE:FREQ=SOMETIMES"), "invalid recurrence"),
        (build_event(START, "RRULE:FREQ=DAILY;INTERVAL=0"), "invalid recurrence"),
        (build_event(START, "RRULE:FREQ=SECONDLY"), "recurs too often"),
    ],
)
def test_bad_event_is_counted_and_others_are_kept(event, reason):
    result = parse(event, build_event(START, uid="b"))

    assert (len(result.records), result.skip_counts) == (1, {reason: 1})


@pytest.mark.parametrize("text", ["", "<html></html>", f"BEGIN:VCALENDAR\n{build_event(START)}"])
def test_unreadable_file_is_refused(text):
    with pytest.raises(UnreadableFileError):
        read_calendars(text)
