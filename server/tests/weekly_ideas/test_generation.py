from datetime import datetime, timedelta

import pytest

from emcee_server.accounts.models import Tier
from emcee_server.places.categories import PlaceCategory
from emcee_server.weekly_ideas import generation
from tests.friends.helpers import create_friendships
from tests.places.factories import create_place
from tests.support.clients import ApiClient, run_concurrently
from tests.support.jobs import run_due_jobs
from tests.weekly_ideas.factories import (
    SUNDAY_IN_LYON,
    create_resident,
    list_ideas,
    run_generation,
)

pytestmark = pytest.mark.usefixtures("app", "clock")


def create_pair(friend_fields=None, **fields):
    user, friend = create_resident(**fields), create_resident(**fields | (friend_fields or {}))
    create_friendships(user, friend)
    return user, friend


def count_new_ideas(user, week_start):
    return sum(idea["weekStart"] == week_start for idea in list_ideas(user))


@pytest.mark.parametrize(
    ("time_zone", "due_time"),
    [
        ("America/New_York", "2027-03-07T14:00Z"),
        ("America/New_York", "2027-03-14T13:00Z"),
        ("Asia/Kolkata", "2027-03-07T03:30Z"),
    ],
)
def test_ideas_arrive_once_on_sunday_at_nine(clock, time_zone, due_time):
    create_place(time_zone=time_zone)
    user, _ = create_pair(time_zone=time_zone, tier=Tier.PRO)
    idea_counts = []

    for minute_offset in (-1, 0, 1):
        run_generation(clock, datetime.fromisoformat(due_time) + timedelta(minutes=minute_offset))
        idea_counts.append(count_new_ideas(user, due_time[:10]))

    assert idea_counts == [0, 1, 1]


def test_missed_generation_is_caught_up(clock):
    create_place()
    user, _ = create_pair()

    run_generation(clock, "2027-03-08T17:23Z")

    assert count_new_ideas(user, "2027-03-07") == 1


def test_simultaneous_runs_generate_once(clock):
    create_place()
    user, _ = create_pair(tier=Tier.PRO)
    clock.move_to(SUNDAY_IN_LYON)

    run_concurrently([generation.generate_due_ideas] * 2)

    assert len(list_ideas(user)) == 1


def test_pair_across_time_zones_waits_for_later_morning(clock):
    create_place()
    user, _ = create_pair({"time_zone": "Europe/London"})
    idea_counts = []

    for now in ("2027-03-07T08:00Z", "2027-03-07T09:00Z"):
        run_generation(clock, now)
        idea_counts.append(len(list_ideas(user)))

    assert idea_counts == [0, 1]


@pytest.mark.parametrize(
    "friend_fields",
    [
        {"free_times": [{"day": 3, "start": "18:00", "end": "23:00"}]},
        {"free_times": [{"day": 4, "start": "22:30", "end": "23:30"}]},
        {"lat": 48.85, "lng": 2.35},
        {"lat": None, "lng": None},
    ],
)
def test_pair_without_shared_time_or_area_gets_no_idea(clock, friend_fields):
    create_place()
    user, _ = create_pair(friend_fields)

    run_generation(clock)

    assert list_ideas(user) == []


def test_strangers_get_no_idea(clock):
    create_place()
    user, _ = create_resident(), create_resident()

    run_generation(clock)

    assert list_ideas(user) == []


def test_idea_uses_overlap_after_midnight(clock):
    create_place(category=PlaceCategory.NIGHTCLUB)
    user, _ = create_pair(
        {"free_times": [{"day": 5, "start": "01:00", "end": "05:00"}]},
        free_times=[{"day": 4, "start": "22:00", "end": "03:00"}],
    )

    run_generation(clock)

    assert list_ideas(user)[0]["suggestedAt"] == "2027-03-13T00:00:00+00:00"


def test_place_matches_shared_interest_and_is_open(clock):
    create_place("Nori")
    create_place("Closed", PlaceCategory.GAMES, opening_hours="Mo 14:00-23:00")
    create_place("Le Meeple", PlaceCategory.GAMES, lat=45.78)
    user, _ = create_pair({"interests": ["games", "art"]}, interests=["food", "games"])

    run_generation(clock)

    assert list_ideas(user)[0]["place"]["name"] == "Le Meeple"


@pytest.mark.parametrize(("tier", "idea_count"), [(Tier.FREE, 1), (Tier.PLUS, 3), (Tier.PRO, 7)])
@pytest.mark.parametrize("batch_size", [2, 500])
def test_tier_limits_idea_count(clock, monkeypatch, tier, idea_count, batch_size):
    monkeypatch.setattr(generation, "BATCH_SIZE", batch_size)
    create_place()
    user = create_resident(tier=tier)
    create_friendships(user, *(create_resident() for _ in range(8)))

    run_generation(clock)

    assert len(list_ideas(user)) == idea_count


def test_idea_counts_against_both_quotas(clock):
    create_place()
    every_evening = [{"day": day, "start": "18:00", "end": "23:00"} for day in range(7)]
    pair = create_pair({"tier": Tier.FREE}, tier=Tier.PRO, free_times=every_evening)

    run_generation(clock)

    usages = [ApiClient(user).get("/me/usage").json["weeklyIdeas"] for user in pair]
    assert [usage["usedCount"] for usage in usages] == [1, 1]


def test_friends_and_places_rotate_across_weeks(clock):
    for name in "ABC":
        create_place(name)
    user = create_resident()
    create_friendships(user, *(create_resident(name) for name in "XYZ"))
    ideas = []

    for day in (7, 14, 21):
        run_generation(clock, f"2027-03-{day:02}T08:00Z")
        ideas += list_ideas(user)

    assert sorted(idea["friend"]["displayName"] for idea in ideas) == [*"XYZ"]
    assert sorted(idea["place"]["name"] for idea in ideas) == [*"ABC"]


def test_only_users_with_ideas_get_push(clock, push_sender):
    create_place()
    pair = create_pair()
    create_resident()

    run_generation(clock)
    run_due_jobs()

    assert sorted(push.user_id for push in push_sender.pushes) == sorted(user.id for user in pair)
