"""Ranks the times at which most of a group is free."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from emcee_server.places.free_times import (
    MIN_OUTING_DURATION,
    START_GRANULARITY,
    Interval,
    list_outing_starts,
)

MAX_SLOT_COUNT = 3
# A slot that suits one person would be that person's schedule.
MIN_FREE_COUNT = 2
MIN_SLOT_SEPARATION = timedelta(hours=6)


@dataclass(frozen=True)
class TimeSlot:
    starts_at: datetime
    free_count: int


def rank_time_slots(schedules: Iterable[Sequence[Interval]]) -> list[TimeSlot]:
    """Return the best slots for one list of disjoint intervals per person: fullest, then first."""
    free_counts = Counter(
        start for schedule in schedules for interval in schedule for start in _list_starts(interval)
    )
    slots: list[TimeSlot] = []
    for start in sorted(free_counts, key=lambda start: (-free_counts[start], start)):
        is_separate = all(abs(start - slot.starts_at) >= MIN_SLOT_SEPARATION for slot in slots)
        if is_separate and free_counts[start] >= MIN_FREE_COUNT:
            slots.append(TimeSlot(start, free_counts[start]))
    return slots[:MAX_SLOT_COUNT]


def _list_starts(interval: Interval) -> list[datetime]:
    """Return every half-hour mark of `interval` that has room for an outing after it."""
    starts = list_outing_starts([interval])
    while starts and starts[-1] + START_GRANULARITY + MIN_OUTING_DURATION <= interval.end:
        starts.append(starts[-1] + START_GRANULARITY)
    return starts
