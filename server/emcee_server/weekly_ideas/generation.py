"""Generates the ideas of the users whose Sunday 09:00 has come."""

import random
from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date, datetime, timedelta
from functools import cache, partial
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, delete, exists, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY, insert

from emcee_server.accounts.models import User
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.friends.models import Friendship
from emcee_server.places.categories import PlaceCategory
from emcee_server.places.free_times import Interval, expand_free_times
from emcee_server.places.geometry import Coordinates
from emcee_server.places.service import list_nearest_places
from emcee_server.plans.access import acquire_advisory_lock
from emcee_server.push.service import Notification, NotificationCategory, notify_users
from emcee_server.quotas.limits import TIER_LIMITS, Quota, get_period_start
from emcee_server.quotas.models import Usage
from emcee_server.quotas.service import charge_quota
from emcee_server.weekly_ideas.matching import IdeaMatcher, Participant
from emcee_server.weekly_ideas.models import WeeklyIdea, WeeklyRun
from emcee_server.weekly_ideas.service import IDEA_UPDATE, WEEKLY_ROUTE
from emcee_server.weekly_ideas.weeks import WEEK, compute_generation_time, compute_week_start

BATCH_SIZE = 500
CANDIDATES_PER_CATEGORY = 5
MIN_NOTICE = timedelta(hours=3)
# Ideas are kept this long, to rotate friends and places.
HISTORY_DURATION = timedelta(weeks=12)

_GENERATION_LOCK_KEY = "weekly idea generation"


class _DueUser(NamedTuple):
    id: UUID
    lat: float | None
    lng: float | None


def generate_due_ideas() -> None:
    """Commit after each batch, so that an interrupted run resumes where it stopped."""
    now = get_current_time()
    for week_start, due_users in _find_due_users(now).items():
        user_ids = _order_by_area(due_users, week_start)
        for start in range(0, len(user_ids), BATCH_SIZE):
            generate_ideas(user_ids[start : start + BATCH_SIZE], week_start)
            db.session.commit()
    db.session.execute(
        delete(WeeklyIdea).where(WeeklyIdea.week_start < (now - HISTORY_DURATION).date())
    )


def generate_ideas(user_ids: Sequence[UUID], week_start: date) -> None:
    """Generate the ideas of `user_ids` for a week, unless that has already been done."""
    acquire_advisory_lock(_GENERATION_LOCK_KEY)
    id_pairs = _list_friend_pairs(_claim_runs(user_ids, week_start))
    users = _load_users({user_id for id_pair in id_pairs for user_id in id_pair})
    participants = _build_participants(users, week_start)
    find_places = partial(
        list_nearest_places, categories=list(PlaceCategory), limit=CANDIDATES_PER_CATEGORY
    )
    matcher = IdeaMatcher(week_start, cache(find_places), random.Random(week_start.toordinal()))
    for past_idea in _list_ideas(participants):
        matcher.add_known_idea(past_idea)
    ideas = matcher.match_pairs(
        (participants[first_id], participants[second_id])
        for first_id, second_id in id_pairs
        if first_id in participants and second_id in participants
    )
    recipient_ids = [user_id for idea in ideas for user_id in idea.user_ids]
    for user_id in recipient_ids:
        charge_quota(users[user_id], Quota.WEEKLY_IDEAS)
    db.session.add_all(ideas)
    _announce_ideas(set(recipient_ids), week_start)


def _find_due_users(now: datetime) -> dict[date, list[_DueUser]]:
    """Group by week the users who existed at their latest generation time and have had no run."""
    due_users: dict[date, list[_DueUser]] = defaultdict(list)
    for time_zone in db.session.scalars(select(User.time_zone).distinct()).all():
        week_start = compute_week_start(now, time_zone)
        has_run = exists().where(WeeklyRun.user_id == User.id, WeeklyRun.week_start >= week_start)
        query = select(User.id, User.lat, User.lng).where(
            User.time_zone == time_zone,
            User.created_at <= compute_generation_time(week_start, time_zone),
            ~has_run,
        )
        rows = db.session.execute(query.order_by(User.id))
        due_users[week_start].extend(_DueUser(*row) for row in rows)
    return due_users


def _order_by_area(due_users: Sequence[_DueUser], week_start: date) -> list[UUID]:
    """Group users by cells of one degree, so that a batch shares its friends and its places.

    Earlier batches choose first from a shared friend's quota, so a cell's order changes weekly.
    """
    users = random.Random(week_start.toordinal()).sample(due_users, len(due_users))
    users.sort(key=lambda user: (round(user.lat or 0), round(user.lng or 0)))
    return [user.id for user in users]


def _claim_runs(user_ids: Sequence[UUID], week_start: date) -> list[UUID]:
    """Record the run of each user, and return those who had none for `week_start`."""
    upsert = insert(WeeklyRun).on_conflict_do_update(
        index_elements=[WeeklyRun.user_id],
        set_={"week_start": week_start},
        where=WeeklyRun.week_start < week_start,
    )
    rows = [{"user_id": user_id, "week_start": week_start} for user_id in user_ids]
    return list(db.session.scalars(upsert.values(rows).returning(WeeklyRun.user_id)))


def _build_id_array(ids: Collection[UUID]) -> ColumnElement[bool]:
    """An array is one parameter, whereas IN takes one for each id and is limited to 65,535."""
    return any_(literal(list(ids), ARRAY(Uuid)))


def _list_friend_pairs(user_ids: Collection[UUID]) -> list[tuple[UUID, UUID]]:
    query = select(Friendship.user_id, Friendship.friend_id).where(
        Friendship.user_id == _build_id_array(user_ids)
    )
    return sorted({(min(row), max(row)) for row in db.session.execute(query)})


def _load_users(user_ids: Collection[UUID]) -> dict[UUID, User]:
    query = select(User).where(
        User.id == _build_id_array(user_ids), User.deletion_requested_at.is_(None)
    )
    return {user.id: user for user in db.session.scalars(query)}


def _build_participants(users: dict[UUID, User], week_start: date) -> dict[UUID, Participant]:
    """Omit users without a location, and those in a time zone whose week has not begun."""
    now = get_current_time()
    usage_query = select(Usage.user_id, Usage.used_count).where(
        Usage.user_id == _build_id_array(users),
        Usage.quota == Quota.WEEKLY_IDEAS,
        Usage.period_start == get_period_start(Quota.WEEKLY_IDEAS, now),
    )
    used_counts = {row.user_id: row.used_count for row in db.session.execute(usage_query)}
    participants = {}
    for user in users.values():
        has_begun = compute_week_start(now, user.time_zone) == week_start
        if user.lat is None or user.lng is None or not has_begun:
            continue
        week_end = compute_generation_time(week_start + WEEK, user.time_zone)
        idea_limit = TIER_LIMITS[user.tier][Quota.WEEKLY_IDEAS] or 0
        participants[user.id] = Participant(
            user.id,
            Coordinates(user.lat, user.lng),
            set(user.interests),
            expand_free_times(
                user.free_times, user.time_zone, Interval(now + MIN_NOTICE, week_end)
            ),
            remaining_idea_count=idea_limit - used_counts.get(user.id, 0),
        )
    return participants


def _list_ideas(user_ids: Collection[UUID]) -> Sequence[WeeklyIdea]:
    ids = _build_id_array(user_ids)
    query = select(WeeklyIdea).where(
        or_(WeeklyIdea.first_user_id == ids, WeeklyIdea.second_user_id == ids)
    )
    return db.session.scalars(query).all()


def _announce_ideas(user_ids: Collection[UUID], week_start: date) -> None:
    IDEA_UPDATE.emit_after_commit(user_ids, {"week_start": week_start})
    notification = Notification(
        NotificationCategory.WEEKLY_IDEAS,
        title="Something for this week",
        body="Emcee found a time and a place that suit you and a friend.",
        route=WEEKLY_ROUTE,
        collapse_key="weekly-ideas",
    )
    notify_users(user_ids, notification)
