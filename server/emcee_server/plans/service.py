"""A plan's lifecycle: creation, edits, cancellation, the reminder and the end."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from emcee_server.chats.locking import lock_chat_for_member
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.errors import InvalidInputError
from emcee_server.jobs.definitions import JobType
from emcee_server.jobs.service import enqueue_job
from emcee_server.messages.models import Message
from emcee_server.messages.service import post_message
from emcee_server.plans.access import LockedPlan, acquire_advisory_lock, lock_plan
from emcee_server.plans.announcements import (
    announce_in_chats,
    format_time_and_place,
    notify_about_plan,
    publish_plan_change,
)
from emcee_server.plans.invitations import (
    invite_users,
    mark_plan_sent,
    release_claims,
    update_plan_state,
)
from emcee_server.plans.models import (
    ACTIVE_STATES,
    PAST_AFTER,
    ChecklistItem,
    Occasion,
    Plan,
    PlanAnswer,
    PlanResponse,
    PlanState,
)
from emcee_server.plans.pinning import pin_plan, unpin_closed_plan
from emcee_server.plans.venues import VenueChoice, assign_venue

REMINDER_LEAD_TIME = timedelta(hours=2)
MAX_LEAD_TIME = timedelta(days=5 * 365)

REMIND_JOB = JobType("plans.remind")
MARK_PAST_JOB = JobType("plans.mark_past")


def create_plan(
    creator_id: UUID,
    *,
    client_id: UUID,
    venue: VenueChoice,
    starts_at: datetime,
    title: str = "",
    invitee_ids: Sequence[UUID] = (),
    chat_id: UUID | None = None,
    occasion: Occasion = Occasion.NONE,
    invite_text: str = "",
    checklist: Sequence[str] = (),
) -> Plan:
    """Create a plan and send its invitations, or return the one stored under `client_id`."""
    acquire_advisory_lock(client_id)
    stored_plan = db.session.scalar(
        select(Plan).filter_by(creator_id=creator_id, client_id=client_id)
    )
    if stored_plan is not None:
        return stored_plan
    source_chat = lock_chat_for_member(chat_id, creator_id) if chat_id else None
    plan = Plan(
        id=uuid4(),
        creator_id=creator_id,
        client_id=client_id,
        source_chat_id=chat_id,
        occasion=occasion,
        state=PlanState.DRAFT,
        invite_text=invite_text,
        responses=[PlanResponse(user_id=creator_id, answer=PlanAnswer.YES)],
        checklist=[
            ChecklistItem(position=index, text=text) for index, text in enumerate(checklist)
        ],
    )
    assign_venue(plan, venue)
    plan.title = title or plan.place_name
    schedule_plan(plan, starts_at)
    db.session.add(plan)
    if source_chat is not None:
        mark_plan_sent(plan)
        pin_plan(source_chat, plan)
        card = {"type": "plan", "id": str(plan.id)}
        post_message(source_chat, Message(author_id=creator_id, card=card))
    invite_users(LockedPlan(plan, source_chat, own_chat=None), invitee_ids)
    return plan


def update_plan(
    locked_plan: LockedPlan,
    *,
    title: str,
    venue: VenueChoice,
    starts_at: datetime,
    invite_text: str | None = None,
) -> None:
    plan = locked_plan.plan
    is_rescheduled, is_moved = starts_at != plan.starts_at, not venue.is_venue_of(plan)
    if is_rescheduled:
        schedule_plan(plan, starts_at)
    if is_moved:
        assign_venue(plan, venue)
    plan.title = title or plan.place_name
    if invite_text is not None:
        plan.invite_text = invite_text
    if is_rescheduled or is_moved:
        announce_new_time_or_place(locked_plan, sender_id=plan.creator_id)
    publish_plan_change(locked_plan)


def announce_new_time_or_place(locked_plan: LockedPlan, sender_id: UUID | None) -> None:
    plan = locked_plan.plan
    plan.revision += 1
    announce_in_chats(locked_plan, "plan_changed")
    body = f"Changed to {format_time_and_place(plan)}"
    notify_about_plan(plan, plan.list_user_ids(), body, sender_id=sender_id)


def cancel_plan(locked_plan: LockedPlan) -> None:
    plan = locked_plan.plan
    plan.revision += 1
    _close_plan(locked_plan, PlanState.CANCELLED)
    announce_in_chats(locked_plan, "plan_cancelled")
    recipient_ids = plan.list_user_ids(PlanAnswer.YES, PlanAnswer.MAYBE, None)
    notify_about_plan(plan, recipient_ids, "This plan is canceled.", sender_id=plan.creator_id)


def send_reminder(plan: Plan) -> None:
    if plan.state in ACTIVE_STATES and plan.starts_at > get_current_time():
        recipient_ids = plan.list_user_ids(PlanAnswer.YES, PlanAnswer.MAYBE)
        notify_about_plan(plan, recipient_ids, f"Coming up: {format_time_and_place(plan)}")


def mark_plan_past(plan_id: UUID) -> None:
    locked_plan = lock_plan(plan_id)
    if locked_plan.plan.current_state is PlanState.PAST:
        _close_plan(locked_plan, PlanState.PAST)


def withdraw_from_plans(user_id: UUID) -> None:
    """For an account's deletion: cancel the user's active plans, and leave those of others."""
    query = select(Plan.id).where(
        Plan.responses.any(user_id=user_id), Plan.state.in_(ACTIVE_STATES)
    )
    for plan_id in db.session.scalars(query.order_by(Plan.id)).all():
        locked_plan = lock_plan(plan_id)
        plan = locked_plan.plan
        if plan.creator_id == user_id:
            cancel_plan(locked_plan)
        else:
            plan.responses = [item for item in plan.responses if item.user_id != user_id]
            release_claims(plan, user_id)
            update_plan_state(locked_plan)
            publish_plan_change(locked_plan)


def _close_plan(locked_plan: LockedPlan, state: PlanState) -> None:
    locked_plan.plan.state = state
    unpin_closed_plan(locked_plan)
    publish_plan_change(locked_plan)


def is_valid_start(starts_at: datetime) -> bool:
    now = get_current_time()
    return now < starts_at <= now + MAX_LEAD_TIME


def schedule_plan(plan: Plan, starts_at: datetime) -> None:
    """Set the start and queue its jobs. The jobs of an earlier start do nothing when they run."""
    if not is_valid_start(starts_at):
        raise InvalidInputError(
            "plan_start_invalid", f"startsAt must be within the next {MAX_LEAD_TIME.days} days."
        )
    plan.starts_at = starts_at.astimezone(UTC)
    payload = {"plan_id": str(plan.id), "starts_at": plan.starts_at.isoformat()}
    due_times = {REMIND_JOB: starts_at - REMINDER_LEAD_TIME, MARK_PAST_JOB: starts_at + PAST_AFTER}
    for job_type, due_at in due_times.items():
        if due_at > get_current_time():
            unique_key = f"{job_type.name}:{plan.id}:{payload['starts_at']}"
            enqueue_job(job_type, payload, due_at=due_at, unique_key=unique_key)
