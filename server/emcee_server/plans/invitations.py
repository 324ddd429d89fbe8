"""Inviting people to a plan, and their answers."""

from collections.abc import Sequence
from uuid import UUID

from emcee_server.accounts.models import User
from emcee_server.chats.members import MAX_MEMBER_COUNT
from emcee_server.database import db
from emcee_server.errors import ConflictError, ForbiddenError
from emcee_server.friends.blocks import list_blocker_ids
from emcee_server.friends.service import list_friend_ids
from emcee_server.plans.access import LockedPlan
from emcee_server.plans.announcements import (
    announce_in_chats,
    format_time_and_place,
    notify_about_plan,
    publish_plan_change,
)
from emcee_server.plans.models import Plan, PlanAnswer, PlanResponse, PlanState
from emcee_server.plans.pinning import create_own_chat_if_needed, join_own_chat, pin_plan

_ANSWER_TEXTS = {
    PlanAnswer.YES: "is coming",
    PlanAnswer.MAYBE: "might come",
    PlanAnswer.NO: "can’t make it",
}


def invite_users(locked_plan: LockedPlan, user_ids: Sequence[UUID]) -> None:
    """Invite friends of the host, or members of the plan's chats.

    A user who has blocked the host is left out without an error, which would reveal the block.
    """
    plan = locked_plan.plan
    allowed_ids = locked_plan.viewer_ids.union(list_friend_ids(plan.creator_id))
    if not allowed_ids.issuperset(user_ids):
        raise ForbiddenError(
            "invitee_not_allowed", "inviteeIds must be friends of the host or members of the chat."
        )
    excluded_ids = {*plan.list_user_ids(), *list_blocker_ids(plan.creator_id)}
    invitee_ids = [user_id for user_id in dict.fromkeys(user_ids) if user_id not in excluded_ids]
    for user_id in invitee_ids:
        _add_response(plan, user_id)
    if invitee_ids:
        mark_plan_sent(plan)
    host = db.session.get_one(User, plan.creator_id)
    body = f"{host.display_name} invites you: {format_time_and_place(plan)}"
    notify_about_plan(plan, invitee_ids, body, sender_id=host.id)
    publish_plan_change(locked_plan)


def mark_plan_sent(plan: Plan) -> None:
    if plan.state is PlanState.DRAFT:
        plan.state = PlanState.INVITED


def record_answer(locked_plan: LockedPlan, user_id: UUID, answer: PlanAnswer) -> None:
    """Store an answer and apply its effects. The caller has authorized `user_id`."""
    plan = locked_plan.plan
    if user_id == plan.creator_id:
        raise ConflictError("plan_host_cannot_answer", "The host always counts as coming.")
    response = plan.find_response(user_id) or _add_response(plan, user_id)
    if response.answer is answer:
        return
    response.answer = answer
    if answer is PlanAnswer.YES:
        create_own_chat_if_needed(locked_plan)
        join_own_chat(locked_plan, user_id)
    elif answer is PlanAnswer.NO:
        release_claims(plan, user_id)
    update_plan_state(locked_plan)
    body = f"{db.session.get_one(User, user_id).display_name} {_ANSWER_TEXTS[answer]}."
    notify_about_plan(plan, [plan.creator_id], body, sender_id=user_id)
    publish_plan_change(locked_plan)


def update_plan_state(locked_plan: LockedPlan) -> None:
    """A plan is on while at least one invitee's answer is yes."""
    plan = locked_plan.plan
    was_on = plan.state is PlanState.ON
    has_guest = any(user_id != plan.creator_id for user_id in plan.list_user_ids(PlanAnswer.YES))
    plan.state = PlanState.ON if has_guest else PlanState.INVITED
    if has_guest and not was_on:
        for locked_chat in locked_plan.chats:
            pin_plan(locked_chat, plan)
        announce_in_chats(locked_plan, "plan_on")


def _add_response(plan: Plan, user_id: UUID) -> PlanResponse:
    if len(plan.responses) >= MAX_MEMBER_COUNT:
        raise ConflictError("plan_full", f"A plan has at most {MAX_MEMBER_COUNT} people.")
    response = PlanResponse(user_id=user_id)
    plan.responses.append(response)
    return response


def release_claims(plan: Plan, user_id: UUID) -> None:
    for item in plan.checklist:
        if item.claimed_by_id == user_id and not item.done:
            item.claimed_by_id = None
