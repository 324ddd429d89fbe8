"""Reading and answering ideas. A user's answer has no effect on the friend unless both are yes."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Select, exists, or_, select
from sqlalchemy.orm import joinedload, selectinload

from emcee_server.accounts.models import User
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.errors import ConflictError, NotFoundError
from emcee_server.friends.models import Friendship
from emcee_server.places.categories import INTEREST_BY_CATEGORY
from emcee_server.places.models import Place
from emcee_server.places.reasons import Reason
from emcee_server.plans.access import acquire_advisory_lock, lock_plan
from emcee_server.plans.invitations import record_answer
from emcee_server.plans.models import PlanAnswer
from emcee_server.plans.service import create_plan
from emcee_server.plans.venues import VenueChoice
from emcee_server.push.service import Notification, NotificationCategory, notify_users
from emcee_server.realtime import define_server_event
from emcee_server.weekly_ideas.models import IdeaAnswer, WeeklyAnswer, WeeklyIdea
from emcee_server.weekly_ideas.schemas import WeekReferenceSchema

WEEKLY_ROUTE = "/plans?tab=weekly"

IDEA_UPDATE = define_server_event("idea:update", WeekReferenceSchema)


@dataclass(frozen=True)
class IdeaView:
    """All that leaves the server of an idea. The friend's answer shows only in `is_match`."""

    id: UUID
    week_start: date
    friend: User
    place: Place
    reason: Reason
    suggested_at: datetime
    my_answer: IdeaAnswer | None
    is_match: bool
    plan_id: UUID | None


def list_idea_views(viewer: User) -> list[IdeaView]:
    query = _select_open_ideas(viewer.id).order_by(WeeklyIdea.suggested_at, WeeklyIdea.id)
    return [build_idea_view(idea, viewer) for idea in db.session.scalars(query).all()]


def build_idea_view(idea: WeeklyIdea, viewer: User) -> IdeaView:
    interest = INTEREST_BY_CATEGORY[idea.place.category]
    own_answer = idea.find_answer(viewer.id)
    return IdeaView(
        id=idea.id,
        week_start=idea.week_start,
        friend=db.session.get_one(User, idea.get_friend_id(viewer.id)),
        place=idea.place,
        reason=Reason(
            interest=interest if interest in viewer.interests else None,
            free_at=idea.suggested_at,
            is_open=idea.place.opening_hours is not None,
        ),
        suggested_at=idea.suggested_at,
        my_answer=own_answer.answer if own_answer else None,
        is_match=idea.is_match,
        plan_id=idea.plan_id,
    )


def answer_idea(idea_id: UUID, user_id: UUID, answer: IdeaAnswer) -> WeeklyIdea:
    """Store an answer. It can be changed until the idea is a match."""
    idea = _lock_idea(idea_id, user_id)
    own_answer = idea.find_answer(user_id)
    if own_answer is not None and own_answer.answer is answer:
        return idea
    if idea.is_match:
        raise ConflictError("idea_matched", f"Idea {idea_id} is already a match.")
    if own_answer is None:
        idea.answers.append(WeeklyAnswer(user_id=user_id, answer=answer))
    else:
        own_answer.answer = answer
    _publish_change(idea, user_id)
    if idea.is_match:
        _notify_match(idea)
    return idea


def get_or_create_plan(idea_id: UUID, user_id: UUID) -> UUID:
    """Turn a match into a plan. Both have said yes, so it is on at once."""
    idea = _lock_idea(idea_id, user_id)
    if not idea.is_match:
        raise ConflictError("idea_not_matched", f"Idea {idea_id} is not a match.")
    if idea.plan_id is None:
        friend_id = idea.get_friend_id(user_id)
        idea.plan_id = create_plan(
            user_id,
            client_id=idea.id,
            venue=VenueChoice(place_id=idea.place_id),
            starts_at=idea.suggested_at,
            invitee_ids=[friend_id],
        ).id
        record_answer(lock_plan(idea.plan_id), friend_id, PlanAnswer.YES)
        _publish_change(idea, user_id)
    return idea.plan_id


def _select_open_ideas(user_id: UUID) -> Select[WeeklyIdea]:
    """Select the user's ideas that are still ahead and whose two users are still friends."""
    are_friends = exists().where(
        Friendship.user_id == WeeklyIdea.first_user_id,
        Friendship.friend_id == WeeklyIdea.second_user_id,
    )
    return (
        select(WeeklyIdea)
        .where(or_(WeeklyIdea.first_user_id == user_id, WeeklyIdea.second_user_id == user_id))
        .where(WeeklyIdea.suggested_at > get_current_time(), are_friends)
        .options(joinedload(WeeklyIdea.place), selectinload(WeeklyIdea.answers))
    )


def _lock_idea(idea_id: UUID, user_id: UUID) -> WeeklyIdea:
    acquire_advisory_lock(idea_id)
    idea = db.session.scalar(_select_open_ideas(user_id).where(WeeklyIdea.id == idea_id))
    if idea is None:
        raise NotFoundError("idea_not_found", f"The caller has no open idea {idea_id}.")
    return idea


def _publish_change(idea: WeeklyIdea, changed_by_id: UUID) -> None:
    recipient_ids = idea.user_ids if idea.is_match else [changed_by_id]
    IDEA_UPDATE.emit_after_commit(recipient_ids, {"week_start": idea.week_start})


def _notify_match(idea: WeeklyIdea) -> None:
    for user_id in idea.user_ids:
        friend = db.session.get_one(User, idea.get_friend_id(user_id))
        notification = Notification(
            NotificationCategory.WEEKLY_IDEAS,
            title="It’s a match!",
            body=f"You and {friend.display_name} both said yes to {idea.place.name}.",
            route=WEEKLY_ROUTE,
            collapse_key=f"idea:{idea.id}",
        )
        notify_users([user_id], notification)
