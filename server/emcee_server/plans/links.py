"""The link by which people outside the app join a plan."""

from uuid import UUID

from sqlalchemy import select

from emcee_server.database import db
from emcee_server.errors import GoneError
from emcee_server.friends.blocks import has_blocked
from emcee_server.invites import service as invite_service
from emcee_server.invites.models import Invite
from emcee_server.plans.access import LockedPlan, lock_plan
from emcee_server.plans.announcements import publish_plan_change
from emcee_server.plans.invitations import mark_plan_sent, record_answer
from emcee_server.plans.models import Plan, PlanAnswer, PlanState


def get_or_create_link(locked_plan: LockedPlan) -> Invite:
    plan = locked_plan.plan
    if plan.state is PlanState.DRAFT:
        mark_plan_sent(plan)
        publish_plan_change(locked_plan)
    invite = db.session.scalar(
        select(Invite).where(Invite.plan_id == plan.id, invite_service.build_live_condition())
    )
    return invite or invite_service.create_plan_invite(plan.id, plan.creator_id)


def revoke_link(locked_plan: LockedPlan) -> None:
    invite_service.revoke_invites(Invite.plan_id == locked_plan.plan.id)


def get_linked_plan(typed_code: str) -> Plan:
    """Return the plan of a live link."""
    return _get_active_plan(invite_service.get_live_invite(typed_code))


def answer_by_link(typed_code: str, user_id: UUID, answer: PlanAnswer) -> Plan:
    invite = invite_service.get_live_invite(typed_code)
    locked_plan = lock_plan(_get_active_plan(invite).id)
    # The plan may have been cancelled while this request waited for the lock.
    plan = _get_active_plan(invite)
    if plan.find_response(user_id) is None:
        if has_blocked(plan.creator_id, user_id):
            raise invite_service.InviteNotFoundError
        invite_service.record_invite_use(invite)
    if user_id != plan.creator_id:
        record_answer(locked_plan, user_id, answer)
    return plan


def _get_active_plan(invite: Invite) -> Plan:
    plan = db.session.get(Plan, invite.plan_id) if invite.plan_id else None
    if plan is None:
        raise invite_service.InviteNotFoundError
    if not plan.is_active:
        raise GoneError("invite_expired", "The invite's plan is cancelled or past.")
    return plan
