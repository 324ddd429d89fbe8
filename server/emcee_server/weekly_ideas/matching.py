"""Chooses the week's ideas for pairs of friends. It has no database access."""

import random
from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID

from emcee_server.places.free_times import Interval, intersect_intervals
from emcee_server.places.geometry import Coordinates, compute_distance_meters
from emcee_server.places.models import Place
from emcee_server.places.ranking import Suggestion, rank_places
from emcee_server.places.reasons import Preferences
from emcee_server.weekly_ideas.models import WeeklyIdea

MAX_PAIR_DISTANCE_METERS = 50_000
# The meeting point is snapped to this grid, so that a place does not reveal a friend's location.
MEETING_GRID_DEGREES = 0.02


@dataclass
class Participant:
    id: UUID
    coordinates: Coordinates
    interests: set[str]
    free_intervals: list[Interval]
    remaining_idea_count: int


Pair = tuple[Participant, Participant]


@dataclass
class IdeaMatcher:
    week_start: date
    find_places: Callable[[Coordinates], Sequence[Place]]
    random_generator: random.Random
    _ideas_by_user_id: dict[UUID, list[WeeklyIdea]] = field(
        default_factory=lambda: defaultdict(list), init=False
    )

    def add_known_idea(self, idea: WeeklyIdea) -> None:
        for user_id in idea.user_ids:
            self._ideas_by_user_id[user_id].append(idea)

    def match_pairs(self, pairs: Iterable[Pair]) -> list[WeeklyIdea]:
        """Give each pair one idea a round while both have quota, longest-waiting pair first."""
        open_pairs = [pair for pair in pairs if _are_nearby(*pair)]
        self.random_generator.shuffle(open_pairs)
        open_pairs.sort(key=self._get_last_week)
        ideas = []
        while open_pairs:
            served_pairs = []
            for pair in open_pairs:
                if idea := self._create_idea(pair):
                    ideas.append(idea)
                    served_pairs.append(pair)
            open_pairs = served_pairs
        return ideas

    def _list_pair_ideas(self, pair: Pair) -> list[WeeklyIdea]:
        first, second = pair
        return [idea for idea in self._ideas_by_user_id[first.id] if second.id in idea.user_ids]

    def _get_last_week(self, pair: Pair) -> date:
        return max((idea.week_start for idea in self._list_pair_ideas(pair)), default=date.min)

    def _create_idea(self, pair: Pair) -> WeeklyIdea | None:
        if any(participant.remaining_idea_count <= 0 for participant in pair):
            return None
        suggestion = self._choose_suggestion(pair)
        if suggestion is None:
            return None
        first_user_id, second_user_id = sorted(participant.id for participant in pair)
        idea = WeeklyIdea(
            week_start=self.week_start,
            first_user_id=first_user_id,
            second_user_id=second_user_id,
            place_id=suggestion.place.id,
            suggested_at=suggestion.reason.free_at,
        )
        self.add_known_idea(idea)
        for participant in pair:
            participant.remaining_idea_count -= 1
        return idea

    def _choose_suggestion(self, pair: Pair) -> Suggestion | None:
        """Prefer a place that is new to both and that both like, or else that either likes."""
        first, second = pair
        intervals = self._list_open_intervals(pair)
        if not intervals:
            return None
        origin = _compute_meeting_point(first.coordinates, second.coordinates)
        places = self.find_places(origin)
        interests = (first.interests & second.interests) or (first.interests | second.interests)
        known_place_ids = {
            idea.place_id for member in pair for idea in self._ideas_by_user_id[member.id]
        }
        fallback = None
        for interval in intervals:
            ranking = rank_places(places, origin, Preferences(interests, [interval]))
            options = [option for option in ranking if option.reason.free_at is not None]
            best = min(options, key=lambda option: option.place.id in known_place_ids, default=None)
            if best is not None and (best.reason.interest or not interests):
                return best
            fallback = fallback or best
        return fallback

    def _list_open_intervals(self, pair: Pair) -> list[Interval]:
        """Return the shared free intervals in which the pair has no idea yet.

        Those in which either friend has an idea with someone else come last.
        """
        first, second = pair
        pair_starts = [idea.suggested_at for idea in self._list_pair_ideas(pair)]
        all_starts = [
            idea.suggested_at for member in pair for idea in self._ideas_by_user_id[member.id]
        ]
        intervals = [
            interval
            for interval in intersect_intervals(first.free_intervals, second.free_intervals)
            if not _contains_any(interval, pair_starts)
        ]
        self.random_generator.shuffle(intervals)
        return sorted(intervals, key=lambda interval: _contains_any(interval, all_starts))


def _contains_any(interval: Interval, instants: list[datetime]) -> bool:
    return any(interval.start <= instant < interval.end for instant in instants)


def _are_nearby(first: Participant, second: Participant) -> bool:
    distance_meters = compute_distance_meters(first.coordinates, second.coordinates)
    return distance_meters <= MAX_PAIR_DISTANCE_METERS


def _compute_meeting_point(first: Coordinates, second: Coordinates) -> Coordinates:
    def snap_midpoint(start: float, end: float) -> float:
        return round((start + end) / 2 / MEETING_GRID_DEGREES) * MEETING_GRID_DEGREES

    return Coordinates(snap_midpoint(first.lat, second.lat), snap_midpoint(first.lng, second.lng))
