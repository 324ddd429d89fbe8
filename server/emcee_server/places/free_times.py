"""Weekly free times as intervals of instants, so that time zones and midnight need no cases."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import UTC, date, datetime, time, timedelta
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

MIN_OUTING_DURATION = timedelta(hours=1)
START_GRANULARITY = timedelta(minutes=30)


class Interval(NamedTuple):
    """A half-open range of UTC instants."""

    start: datetime
    end: datetime


def expand_free_times(
    free_times: Sequence[Mapping[str, Any]], time_zone: str, window: Interval
) -> list[Interval]:
    """Return the sorted, disjoint parts of `window` that `free_times` cover.

    Each free time has `day` (0 is Monday) and `start` and `end` as HH:mm in `time_zone`.
    An `end` at or before `start` is on the next day.
    """
    zone = ZoneInfo(time_zone)
    first_date = window.start.astimezone(zone).date() - timedelta(days=1)
    day_count = (window.end.astimezone(zone).date() - first_date).days + 1
    dates = [first_date + timedelta(days=offset) for offset in range(day_count)]
    intervals = [
        _build_interval(local_date, free_time["start"], free_time["end"], zone)
        for local_date in dates
        for free_time in free_times
        if free_time["day"] == local_date.weekday()
    ]
    return intersect_intervals(merge_intervals(intervals), [window])


def merge_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    merged: list[Interval] = []
    for interval in sorted(intervals):
        if merged and interval.start <= merged[-1].end:
            merged[-1] = Interval(merged[-1].start, max(merged[-1].end, interval.end))
        else:
            merged.append(interval)
    return merged


def intersect_intervals(first: Sequence[Interval], second: Sequence[Interval]) -> list[Interval]:
    """Return the common parts of two sorted lists of disjoint intervals."""
    intersections = []
    first_index = second_index = 0
    while first_index < len(first) and second_index < len(second):
        left, right = first[first_index], second[second_index]
        start, end = max(left.start, right.start), min(left.end, right.end)
        if start < end:
            intersections.append(Interval(start, end))
        if left.end < right.end:
            first_index += 1
        else:
            second_index += 1
    return intersections


def list_outing_starts(intervals: Iterable[Interval]) -> list[datetime]:
    """Return the first half-hour mark of each interval that has room for an outing after it."""
    starts = [(_round_up(interval.start), interval.end) for interval in intervals]
    return [start for start, end in starts if end - start >= MIN_OUTING_DURATION]


def _round_up(instant: datetime) -> datetime:
    hour_start = instant.replace(minute=0, second=0, microsecond=0)
    return instant + (hour_start - instant) % START_GRANULARITY


def _build_interval(local_date: date, start: str, end: str, zone: ZoneInfo) -> Interval:
    midnight = datetime.combine(local_date, time.min, zone)
    start_offset, end_offset = _parse_time_of_day(start), _parse_time_of_day(end)
    if end_offset <= start_offset:
        end_offset += timedelta(days=1)
    # Adding to an aware datetime is wall-clock arithmetic, which is right across a DST change.
    return Interval(
        (midnight + start_offset).astimezone(UTC), (midnight + end_offset).astimezone(UTC)
    )


def _parse_time_of_day(value: str) -> timedelta:
    hours, minutes = value.split(":")
    return timedelta(hours=int(hours), minutes=int(minutes))
