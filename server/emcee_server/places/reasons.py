"""Why a place suits someone. Every part of a reason is computed, so every part is true."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time
from functools import lru_cache
from typing import Protocol

from emcee_server.places.categories import (
    INTEREST_BY_CATEGORY,
    VISITING_HOURS_BY_CATEGORY,
    PlaceCategory,
)
from emcee_server.places.free_times import (
    MIN_OUTING_DURATION,
    Interval,
    expand_free_times,
    intersect_intervals,
    list_outing_starts,
)
from emcee_server.places.opening_hours import ScheduledVenue, list_open_intervals


class Venue(ScheduledVenue, Protocol):
    @property
    def category(self) -> PlaceCategory: ...


@dataclass(frozen=True)
class Reason:
    # The interest that the place's category matches.
    interest: str | None
    # The start of the first free hour at which a visit is possible.
    free_at: datetime | None
    # Whether published opening hours confirm `free_at`.
    is_open: bool


@dataclass
class Preferences:
    """The interests and the upcoming free intervals of one person, or those that a group shares."""

    interests: Collection[str]
    free_intervals: Sequence[Interval]
    _visiting_intervals: dict[tuple[PlaceCategory, str], list[Interval]] = field(
        default_factory=dict, init=False, repr=False
    )

    def get_visiting_intervals(self, category: PlaceCategory, time_zone: str) -> list[Interval]:
        """Return the free intervals with room for an outing at a time that suits `category`."""
        key = (category, time_zone)
        if self.free_intervals and key not in self._visiting_intervals:
            first_date, last_date = (
                self.free_intervals[0].start.date(),
                self.free_intervals[-1].end.date(),
            )
            intervals = intersect_intervals(
                self.free_intervals, _expand_visiting_hours(*key, first_date, last_date)
            )
            self._visiting_intervals[key] = [
                interval
                for interval in intervals
                if interval.end - interval.start >= MIN_OUTING_DURATION
            ]
        return self._visiting_intervals.get(key, [])


def build_reason(venue: Venue, preferences: Preferences) -> Reason:
    interest = INTEREST_BY_CATEGORY[venue.category]
    free_at = _find_visit_start(venue, preferences)
    return Reason(
        interest=interest if interest in preferences.interests else None,
        free_at=free_at,
        is_open=free_at is not None and venue.opening_hours is not None,
    )


@lru_cache(maxsize=10_000)
def _expand_visiting_hours(
    category: PlaceCategory, time_zone: str, first_date: date, last_date: date
) -> list[Interval]:
    """Cover whole UTC dates, so that all of a day's requests share the cached result."""
    visiting_times = [
        {"day": day, "start": start, "end": end}
        for day in range(7)
        for start, end in VISITING_HOURS_BY_CATEGORY[category]
    ]
    window = Interval(
        datetime.combine(first_date, time.min, UTC), datetime.combine(last_date, time.max, UTC)
    )
    return expand_free_times(visiting_times, time_zone, window)


def _find_visit_start(venue: Venue, preferences: Preferences) -> datetime | None:
    for interval in preferences.get_visiting_intervals(venue.category, venue.time_zone):
        if starts := list_outing_starts(list_open_intervals(venue, interval)):
            return starts[0]
    return None
