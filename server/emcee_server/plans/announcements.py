"""Tells people about a plan: by socket event, by push, and in its chats."""

from collections.abc import Iterable
from uuid import UUID
from zoneinfo import ZoneInfo

from emcee_server.messages.service import post_system_message
from emcee_server.plans.access import LockedPlan
from emcee_server.plans.models import Plan
from emcee_server.plans.schemas import PlanReferenceSchema
from emcee_server.push.service import Notification, NotificationCategory, notify_users
from emcee_server.realtime import define_server_event

# The event holds only the id. Clients refetch, so each gets its own view and order is irrelevant.
PLAN_UPDATE = define_server_event("plan:update", PlanReferenceSchema)


def publish_plan_change(locked_plan: LockedPlan) -> None:
    PLAN_UPDATE.emit_after_commit(locked_plan.viewer_ids, {"plan_id": locked_plan.plan.id})


def announce_in_chats(locked_plan: LockedPlan, event_code: str) -> None:
    for locked_chat in locked_plan.chats:
        post_system_message(locked_chat, event_code)


def notify_about_plan(
    plan: Plan, user_ids: Iterable[UUID], body: str, sender_id: UUID | None = None
) -> None:
    notification = Notification(
        NotificationCategory.PLANS,
        title=plan.title,
        body=body,
        route=f"/plans/{plan.id}",
        collapse_key=f"plan:{plan.id}",
        sender_id=sender_id,
    )
    notify_users([user_id for user_id in user_ids if user_id != sender_id], notification)


def format_time_and_place(plan: Plan) -> str:
    """Example: "Fri, Jan 15, 7:30 PM at Nori"."""
    start = plan.starts_at.astimezone(ZoneInfo(plan.time_zone))
    # A show's `place_name` is its title, and its `address` is its venue.
    location = plan.address if plan.show_id else plan.place_name
    return f"{start:%a, %b} {start.day}, {start.hour % 12 or 12}:{start:%M %p} at {location}"
