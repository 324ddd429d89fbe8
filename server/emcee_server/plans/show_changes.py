"""Applies the changes of an imported show to its plans."""

from sqlalchemy import func, or_, select

from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.places.models import Show
from emcee_server.plans.access import LockedPlan, lock_plan
from emcee_server.plans.announcements import (
    announce_in_chats,
    notify_about_plan,
    publish_plan_change,
)
from emcee_server.plans.models import ACTIVE_STATES, Plan, PlanAnswer
from emcee_server.plans.service import announce_new_time_or_place, is_valid_start, schedule_plan
from emcee_server.plans.venues import copy_show_details


def apply_show_changes(city_id: int) -> None:
    """Update the upcoming plans whose show in `city_id` was moved, cancelled or restored."""
    has_changed = or_(
        Plan.show_starts_at != Show.starts_at,
        Plan.address != func.coalesce(Show.venue, Show.city),
        Plan.is_show_cancelled != Show.is_cancelled,
    )
    query = (
        select(Plan.id, Show)
        .join(Show, Plan.show_id == Show.id)
        .where(Show.city_id == city_id, has_changed)
        .where(Plan.state.in_(ACTIVE_STATES), Plan.starts_at > get_current_time())
        .order_by(Plan.id)
    )
    for plan_id, show in db.session.execute(query).all():
        locked_plan = lock_plan(plan_id)
        # The host may have changed the plan before it was locked.
        if locked_plan.plan.show_id == show.id and locked_plan.plan.is_active:
            _apply_show_change(locked_plan, show)


def _apply_show_change(locked_plan: LockedPlan, show: Show) -> None:
    plan = locked_plan.plan
    was_cancelled, previous_address = plan.is_show_cancelled, plan.address
    # Keeps the host's own offset, such as meeting an hour before the show.
    starts_at = plan.starts_at + (show.starts_at - (plan.show_starts_at or show.starts_at))
    is_rescheduled = plan.starts_at not in (starts_at, show.starts_at) and is_valid_start(starts_at)
    if plan.title == plan.place_name:
        plan.title = show.title
    copy_show_details(plan, show)
    if is_rescheduled:
        schedule_plan(plan, starts_at)
    if is_rescheduled or plan.address != previous_address:
        announce_new_time_or_place(locked_plan, sender_id=None)
    if show.is_cancelled != was_cancelled:
        _announce_listing_change(locked_plan)
    publish_plan_change(locked_plan)


def _announce_listing_change(locked_plan: LockedPlan) -> None:
    """Cancelling the plan is left to its host, because it cannot be undone and a feed can err."""
    plan = locked_plan.plan
    if plan.is_show_cancelled:
        event_code, body = "plan_show_cancelled", f"{plan.place_name} is listed as canceled."
    else:
        event_code, body = "plan_show_restored", f"{plan.place_name} is back on."
    announce_in_chats(locked_plan, event_code)
    notify_about_plan(plan, plan.list_user_ids(PlanAnswer.YES, PlanAnswer.MAYBE, None), body)
