"""A plan's chats: pinning it, and creating and filling its own chat."""

from uuid import UUID

from sqlalchemy import or_, select

from emcee_server.chats.locking import LockedChat, publish_chat_change
from emcee_server.chats.members import add_member
from emcee_server.chats.models import Membership, MembershipStatus, RoomType, Visibility
from emcee_server.chats.schemas import MAX_CHAT_NAME_LENGTH
from emcee_server.chats.service import create_chat
from emcee_server.database import db
from emcee_server.plans.access import LockedPlan
from emcee_server.plans.models import ACTIVE_STATES, Plan, PlanAnswer


def pin_plan(locked_chat: LockedChat, plan: Plan) -> None:
    if locked_chat.chat.pinned_plan_id != plan.id:
        locked_chat.chat.pinned_plan_id = plan.id
        publish_chat_change(locked_chat)


def unpin_closed_plan(locked_plan: LockedPlan) -> None:
    """Replace the pin with each chat's next active plan, if it has one."""
    for locked_chat in locked_plan.chats:
        chat = locked_chat.chat
        if chat.pinned_plan_id != locked_plan.plan.id:
            continue
        chat.pinned_plan_id = db.session.scalar(
            select(Plan.id)
            .where(or_(Plan.source_chat_id == chat.id, Plan.chat_id == chat.id))
            .where(Plan.state.in_(ACTIVE_STATES))
            .order_by(Plan.starts_at)
            .limit(1)
        )
        publish_chat_change(locked_chat)


def create_own_chat_if_needed(locked_plan: LockedPlan) -> None:
    """Give the plan a chat of its own, unless everyone on it is in the chat it was made from.

    Nobody is added to the source chat, because that would reveal its history.
    """
    plan, source_chat = locked_plan.plan, locked_plan.source_chat
    source_member_ids = set(source_chat.member_ids) if source_chat else set()
    if locked_plan.own_chat is not None or source_member_ids.issuperset(plan.list_user_ids()):
        return
    name = plan.title[:MAX_CHAT_NAME_LENGTH]
    own_chat = create_chat(plan.creator_id, name, RoomType.FRIENDS, Visibility.PRIVATE)
    locked_plan.own_chat, plan.chat_id = own_chat, own_chat.chat.id
    pin_plan(own_chat, plan)
    for user_id in plan.list_user_ids(PlanAnswer.YES):
        add_member(own_chat, user_id)


def join_own_chat(locked_plan: LockedPlan, user_id: UUID) -> None:
    """Add a guest to the plan's own chat, unless its owner has removed them."""
    own_chat = locked_plan.own_chat
    if own_chat is None:
        return
    membership = db.session.get(Membership, (own_chat.chat.id, user_id))
    if membership is None or membership.status is not MembershipStatus.REMOVED:
        add_member(own_chat, user_id)
