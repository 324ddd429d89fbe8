"""Evaluates OpenStreetMap's opening_hours syntax, with the public holidays of a place's country."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from typing import Protocol
from zoneinfo import ZoneInfo

# The package's type stub omits its exceptions.
from opening_hours import OpeningHours, State, UnknownCountryError  # type: ignore[attr-defined]

from emcee_server.clock import get_current_time
from emcee_server.places.free_times import Interval, intersect_intervals, merge_intervals

DAY = timedelta(days=1)
LISTED_DAY_COUNT = 7


class ScheduledVenue(Protocol):
    @property
    def opening_hours(self) -> str | None: ...
    @property
    def time_zone(self) -> str: ...
    @property
    def country_code(self) -> str: ...


@dataclass(frozen=True)
class OpeningDay:
    date: date
    # A period that runs past midnight belongs to the day on which it starts.
    periods: list[Interval]
    is_always_open: bool
    # Whether the expression leaves a part of the day undecided, as "by appointment" does.
    is_uncertain: bool


def list_open_intervals(venue: ScheduledVenue, window: Interval) -> list[Interval]:
    """Return the parts of `window` in which `venue` is open, or all of it if it lists no hours."""
    return [window] if venue.opening_hours is None else _list_intervals(venue, window, State.OPEN)


def list_opening_days(venue: ScheduledVenue) -> list[OpeningDay]:
    """Return a week from the venue's current date, or nothing if it lists no hours."""
    if venue.opening_hours is None:
        return []
    zone = ZoneInfo(venue.time_zone)
    today = get_current_time().astimezone(zone).date()
    return [_build_day(venue, today + index * DAY, zone) for index in range(LISTED_DAY_COUNT)]


def _build_day(venue: ScheduledVenue, local_date: date, zone: ZoneInfo) -> OpeningDay:
    midnight = datetime.combine(local_date, time.min, zone)
    day = Interval(midnight.astimezone(UTC), (midnight + DAY).astimezone(UTC))
    periods = []
    for interval in list_open_intervals(venue, Interval(day.start - DAY, day.end + DAY)):
        if interval.end - interval.start >= DAY:
            periods += intersect_intervals([interval], [day])
        elif day.start <= interval.start < day.end:
            periods.append(interval)
    is_uncertain = bool(_list_intervals(venue, day, State.UNKNOWN))
    return OpeningDay(local_date, periods, periods == [day], is_uncertain)


def _list_intervals(venue: ScheduledVenue, window: Interval, state: State) -> list[Interval]:
    zone = ZoneInfo(venue.time_zone)
    schedule = _parse_opening_hours(venue.opening_hours, zone, venue.country_code)
    periods = schedule.intervals(window.start.astimezone(zone), window.end.astimezone(zone))
    return merge_intervals(
        Interval(start.astimezone(UTC), end.astimezone(UTC))
        for start, end, period_state, _comment in periods
        if period_state == state
    )


@lru_cache(maxsize=10_000)
def _parse_opening_hours(expression: str, zone: ZoneInfo, country_code: str) -> OpeningHours:
    try:
        return OpeningHours(expression, zone, country_code)
    except UnknownCountryError:
        # The library has no public holidays for `country_code`.
        return OpeningHours(expression, zone)
