"""Fetching, authorizing and locking a plan.

A plan is visible to the people on it and to the members of a chat in which it is pinned.
"""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload, selectinload

from emcee_server.chats.access import IS_ACTIVE
from emcee_server.chats.locking import LockedChat, lock_chat
from emcee_server.chats.models import Membership
from emcee_server.database import db
from emcee_server.errors import ConflictError, ForbiddenError, NotFoundError
from emcee_server.plans.models import Plan, PlanResponse

SELECT_PLANS = select(Plan).options(
    joinedload(Plan.place),
    selectinload(Plan.responses).joinedload(PlanResponse.user),
    selectinload(Plan.checklist),
)


class PlanNotFoundError(NotFoundError):
    def __init__(self, plan_id: UUID) -> None:
        super().__init__("plan_not_found", f"The caller has no access to plan {plan_id}.")


@dataclass
class LockedPlan:
    """A plan and its chats, all locked until the transaction ends."""

    plan: Plan
    source_chat: LockedChat | None
    own_chat: LockedChat | None

    @property
    def chats(self) -> list[LockedChat]:
        return [chat for chat in (self.source_chat, self.own_chat) if chat is not None]

    @property
    def viewer_ids(self) -> set[UUID]:
        return set(self.plan.list_user_ids()).union(*(chat.member_ids for chat in self.chats))


def get_plan(plan_id: UUID) -> Plan:
    """Load a plan afresh, without authorization."""
    query = SELECT_PLANS.where(Plan.id == plan_id).execution_options(populate_existing=True)
    plan = db.session.scalar(query)
    if plan is None:
        raise PlanNotFoundError(plan_id)
    return plan


def get_plan_for_viewer(plan_id: UUID, user_id: UUID) -> Plan:
    plan = get_plan(plan_id)
    if plan.find_response(user_id) is None and not list_joined_chat_ids([plan], user_id):
        raise PlanNotFoundError(plan_id)
    return plan


def list_joined_chat_ids(plans: Collection[Plan], user_id: UUID) -> set[UUID]:
    """Return those chats of `plans` that `user_id` is a member of."""
    chat_ids = {chat_id for plan in plans for chat_id in (plan.chat_id, plan.source_chat_id)}
    query = select(Membership.chat_id).where(
        Membership.user_id == user_id, Membership.chat_id.in_(chat_ids - {None}), IS_ACTIVE
    )
    return set(db.session.scalars(query))


def acquire_advisory_lock(key: UUID | str) -> None:
    """Wait for the other transactions that hold `key`, and hold it until this one ends."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(str(key), 0))))


def lock_plan(plan_id: UUID) -> LockedPlan:
    """Lock a plan without authorization.

    Deleting a chat locks the chat's row and then its plans' rows. An advisory lock on the plan,
    unlike a row lock, cannot deadlock with that.
    """
    acquire_advisory_lock(plan_id)
    plan = get_plan(plan_id)
    return LockedPlan(
        plan,
        source_chat=lock_chat(plan.source_chat_id) if plan.source_chat_id else None,
        own_chat=lock_chat(plan.chat_id) if plan.chat_id else None,
    )


def lock_active_plan(plan_id: UUID, user_id: UUID) -> LockedPlan:
    locked_plan = lock_plan(plan_id)
    if user_id not in locked_plan.viewer_ids:
        raise PlanNotFoundError(plan_id)
    if not locked_plan.plan.is_active:
        raise ConflictError("plan_closed", f"Plan {plan_id} is cancelled or past.")
    return locked_plan


def lock_plan_for_host(plan_id: UUID, user_id: UUID) -> LockedPlan:
    locked_plan = lock_active_plan(plan_id, user_id)
    if locked_plan.plan.creator_id != user_id:
        raise ForbiddenError("plan_host_required", f"Only the host of plan {plan_id} may do this.")
    return locked_plan
