"""Parses the events of an iCalendar file into shows."""

import math
import re
from collections import defaultdict
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

import recurring_ical_events
from icalendar import Calendar, Component, vDDDTypes, vRecur

from emcee_server.places.importers.records import (
    ParseResult,
    SkippedRecordError,
    UnreadableFileError,
    clean_text,
    clean_web_url,
)
from emcee_server.places.search_text import normalize_search_text

RECURRENCE_HORIZON = timedelta(days=365)
MAX_DAILY_COUNT = 24
MAX_UID_LENGTH = 500
MIN_YEAR, MAX_YEAR = 1900, 2200

# Space before a folded line's continuation is part of the value, so it does not match.
_TRAILING_SPACE = re.compile(r"(?<![ \t])[ \t]+(?=\n\S)")
_RECURRENCE_PROPERTIES = ("RRULE", "RDATE", "RECURRENCE-ID")
_TIME_OF_DAY_RULE_PARTS = ("BYHOUR", "BYMINUTE", "BYSECOND")
_SUBDAILY_FREQUENCIES = {"SECONDLY", "MINUTELY", "HOURLY"}


@dataclass(frozen=True, slots=True)
class ShowRecord:
    uid: str
    # The original start of an occurrence of a recurring event; empty for a single event.
    recurrence_id: str
    title: str
    venue: str | None
    # Midnight in the city for an all-day show.
    starts_at: datetime
    is_all_day: bool
    url: str | None


@dataclass(frozen=True)
class ShowOptions:
    time_zone: ZoneInfo
    from_date: date
    default_venue: str | None = None
    # Text that an event's venue must contain. Empty accepts every event.
    venue_filter: str = ""

    @property
    def window_start(self) -> datetime:
        return datetime.combine(self.from_date, time.min, self.time_zone)


@dataclass
class ShowParseResult(ParseResult[ShowRecord]):
    # The events that were read in full. Their stored occurrences that `records` lacks are void.
    parsed_uids: set[str] = field(default_factory=set)


def read_calendars(text: str) -> list[Calendar]:
    """Read a whole file. Raises UnreadableFileError if it is not complete iCalendar data."""
    if not text.rstrip().upper().endswith("END:VCALENDAR"):
        raise UnreadableFileError("expected iCalendar data that ends with END:VCALENDAR")
    try:
        components = Calendar.from_ical(
            _TRAILING_SPACE.sub("", text.strip()).encode(), multiple=True
        )
    except ValueError as error:
        raise UnreadableFileError(f"invalid iCalendar data: {error}") from error
    calendars = [component for component in components if isinstance(component, Calendar)]
    if not calendars:
        raise UnreadableFileError("expected iCalendar data with matching BEGIN and END lines")
    return calendars


def get_declared_time_zone(calendar: Calendar) -> ZoneInfo | None:
    name = clean_text(calendar.get("X-WR-TIMEZONE"))
    try:
        return ZoneInfo(name) if name else None
    except (ZoneInfoNotFoundError, ValueError, OSError) as error:
        raise UnreadableFileError(f"X-WR-TIMEZONE is not an IANA time zone: {name}") from error


def parse_shows(calendars: list[Calendar], options: ShowOptions) -> ShowParseResult:
    """Return the shows from `options.from_date` on, with recurrences expanded for one year."""
    result = ShowParseResult()
    records_by_key: dict[tuple[str, str], ShowRecord] = {}
    for calendar in calendars:
        floating_zone = get_declared_time_zone(calendar) or options.time_zone
        is_cancellation = str(calendar.get("METHOD", "")).upper() == "CANCEL"
        for uid, events in _group_events_by_uid(calendar, result).items():
            try:
                occurrences = _expand_occurrences(events, options)
            except SkippedRecordError as error:
                result.skip_counts[str(error)] += 1
                continue
            result.parsed_uids.add(uid)
            for occurrence in occurrences:
                try:
                    if is_cancellation or str(occurrence.get("STATUS")).upper() == "CANCELLED":
                        raise SkippedRecordError("cancelled")
                    record = _build_record(uid, occurrence, floating_zone, options)
                except SkippedRecordError as error:
                    result.skip_counts[str(error)] += 1
                else:
                    records_by_key[uid, record.recurrence_id] = record
    result.records = sorted(records_by_key.values(), key=lambda record: record.starts_at)
    return result


def _group_events_by_uid(calendar: Calendar, result: ShowParseResult) -> dict[str, list[Component]]:
    """Group each event with its overrides. Of two versions, the higher SEQUENCE is kept."""
    groups: dict[str, dict[str, Component]] = defaultdict(dict)
    for event in sorted(calendar.walk("VEVENT"), key=_get_sequence_number):
        uid = clean_text(event.get("UID"), MAX_UID_LENGTH) or (
            f"{clean_text(event.get('SUMMARY'))}@{_serialize_property(event, 'DTSTART')}"
        )
        recurrence_id = _serialize_property(event, "RECURRENCE-ID")
        if recurrence_id in groups[uid]:
            result.skip_counts["duplicate UID"] += 1
        event["UID"] = uid
        groups[uid][recurrence_id] = event
    return {uid: list(events.values()) for uid, events in groups.items()}


def _get_sequence_number(event: Component) -> int:
    sequence_number = event.get("SEQUENCE")
    return sequence_number if isinstance(sequence_number, int) else 0


def _serialize_property(event: Component, name: str) -> str:
    value = event.get(name)
    return str(value.to_ical().decode()) if isinstance(value, vDDDTypes) else ""


def _expand_occurrences(events: list[Component], options: ShowOptions) -> list[Component]:
    for event in events:
        _validate_schedule(event)
    if not any(name in event for event in events for name in _RECURRENCE_PROPERTIES):
        return events[:1]
    series = Calendar()
    for event in events:
        series.add_component(event)
    window_end = options.window_start + RECURRENCE_HORIZON
    try:
        occurrences = recurring_ical_events.of(series).between(options.window_start, window_end)
    except (ValueError, TypeError, AttributeError, OverflowError) as error:
        raise SkippedRecordError("invalid recurrence") from error
    if not occurrences:
        raise SkippedRecordError("no occurrence in the year ahead")
    return list(occurrences)


def _validate_schedule(event: Component) -> None:
    start = event.get("DTSTART")
    if not isinstance(start, vDDDTypes) or not isinstance(start.dt, date):
        raise SkippedRecordError("missing or invalid start")
    if "TZID" in start.params and isinstance(start.dt, datetime) and start.dt.tzinfo is None:
        raise SkippedRecordError("unknown time zone")
    if not MIN_YEAR <= start.dt.year <= MAX_YEAR:
        raise SkippedRecordError("missing or invalid start")
    rules = event.get("RRULE", [])
    for rule in rules if isinstance(rules, list) else [rules]:
        if not isinstance(rule, vRecur) or min(rule.get("INTERVAL", [1])) < 1:
            raise SkippedRecordError("invalid recurrence")
        daily_count = math.prod(len(rule.get(part, [0])) for part in _TIME_OF_DAY_RULE_PARTS)
        if _SUBDAILY_FREQUENCIES & set(rule.get("FREQ", [])) or daily_count > MAX_DAILY_COUNT:
            raise SkippedRecordError("recurs too often")


def _build_record(
    uid: str, occurrence: Component, floating_zone: ZoneInfo, options: ShowOptions
) -> ShowRecord:
    title = clean_text(occurrence.get("SUMMARY"))
    if title is None:
        raise SkippedRecordError("no title")
    if str(occurrence.get("CLASS")).upper() in ("PRIVATE", "CONFIDENTIAL"):
        raise SkippedRecordError("private")
    start = occurrence.get("DTSTART").dt
    starts_at = _convert_to_instant(start, floating_zone, options.time_zone)
    if starts_at < options.window_start:
        raise SkippedRecordError("in the past")
    venue = clean_text(occurrence.get("LOCATION")) or options.default_venue
    if normalize_search_text(options.venue_filter) not in normalize_search_text(venue or ""):
        raise SkippedRecordError("at another venue")
    recurrence_id = ""
    if original_start := occurrence.get("RECURRENCE-ID"):
        recurrence_id = str(
            _convert_to_instant(original_start.dt, floating_zone, options.time_zone)
        )
    return ShowRecord(
        uid=uid,
        recurrence_id=recurrence_id,
        title=title,
        venue=venue,
        starts_at=starts_at,
        is_all_day=not isinstance(start, datetime),
        # Feeds that are generated from web pages leave their URLs HTML-escaped.
        url=clean_web_url(str(occurrence.get("URL", "")).replace("&amp;", "&")),
    )


def _convert_to_instant(value: date, floating_zone: ZoneInfo, city_zone: ZoneInfo) -> datetime:
    if not isinstance(value, datetime):
        return datetime.combine(value, time.min, city_zone).astimezone(UTC)
    return value.replace(tzinfo=value.tzinfo or floating_zone).astimezone(UTC)
