"""What a viewer, a link's holder and the AI host are shown of a plan."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import and_

from emcee_server.accounts.models import User
from emcee_server.chats.models import Chat
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.places.categories import PlaceCategory
from emcee_server.plans.access import SELECT_PLANS, list_joined_chat_ids
from emcee_server.plans.models import ACTIVE_STATES, PAST_AFTER, Plan, PlanAnswer, PlanResponse

MAX_ACTIVE_PLAN_COUNT = 100
MAX_CLOSED_PLAN_COUNT = 20


@dataclass(frozen=True)
class PlanView:
    plan: Plan
    responses: list[PlanResponse]
    my_answer: PlanAnswer | None
    # The chat of the plan that the viewer can open.
    chat_id: UUID | None
    # The last three are set for a plan at a stored place.
    category: PlaceCategory | None
    lat: float | None
    lng: float | None


def build_plan_view(plan: Plan, viewer_id: UUID) -> PlanView:
    return _build_view(plan, viewer_id, list_joined_chat_ids([plan], viewer_id))


def list_plan_views(viewer_id: UUID) -> list[PlanView]:
    """Return the active plans, earliest first, and then the latest cancelled and past ones."""
    is_active = and_(
        Plan.state.in_(ACTIVE_STATES), Plan.starts_at > get_current_time() - PAST_AFTER
    )
    query = SELECT_PLANS.where(Plan.responses.any(user_id=viewer_id))
    active_query = query.where(is_active).order_by(Plan.starts_at).limit(MAX_ACTIVE_PLAN_COUNT)
    closed_query = query.where(~is_active).order_by(Plan.starts_at.desc())
    plans = [
        *db.session.scalars(active_query),
        *db.session.scalars(closed_query.limit(MAX_CLOSED_PLAN_COUNT)),
    ]
    joined_chat_ids = list_joined_chat_ids(plans, viewer_id)
    return [_build_view(plan, viewer_id, joined_chat_ids) for plan in plans]


def build_plan_preview(plan: Plan) -> dict[str, Any]:
    """Omit the address and the guests. A typed place can be an address, so it is omitted too."""
    is_typed_place = plan.place_id is None and plan.show_id is None
    return {
        "title": None if is_typed_place and plan.title == plan.place_name else plan.title,
        "occasion": plan.occasion,
        "state": plan.current_state,
        "is_show_cancelled": plan.is_show_cancelled,
        "category": plan.place and plan.place.category,
        "place_name": None if is_typed_place else plan.place_name,
        "starts_at": plan.starts_at,
        "time_zone": plan.time_zone,
        "host_name": db.session.get_one(User, plan.creator_id).display_name,
    }


def describe_pinned_plan(chat: Chat) -> dict[str, str] | None:
    """Return the chat's pinned plan as prompt data."""
    plan = db.session.get(Plan, chat.pinned_plan_id) if chat.pinned_plan_id else None
    if plan is None or not plan.is_active:
        return None
    local_start = plan.starts_at.astimezone(ZoneInfo(plan.time_zone))
    description = {
        "title": plan.title,
        "state": plan.state.value,
        "startsAt": f"{local_start:%A %Y-%m-%d %H:%M} ({plan.time_zone})",
        "place": plan.place_name,
        "address": plan.address,
        "website": plan.website,
        "phone": plan.phone,
        "warning": "The show is listed as cancelled." if plan.is_show_cancelled else None,
        "goingCount": str(len(plan.list_user_ids(PlanAnswer.YES))),
        "openChecklistItems": "; ".join(item.text for item in plan.checklist if not item.done),
    }
    return {name: value for name, value in description.items() if value}


def _build_view(plan: Plan, viewer_id: UUID, joined_chat_ids: set[UUID]) -> PlanView:
    response = plan.find_response(viewer_id)
    chat_ids = (plan.chat_id, plan.source_chat_id)
    return PlanView(
        plan,
        responses=[item for item in plan.responses if item.user.deletion_requested_at is None],
        my_answer=response.answer if response else None,
        chat_id=next((chat_id for chat_id in chat_ids if chat_id in joined_chat_ids), None),
        category=plan.place.category if plan.place else None,
        lat=plan.place.lat if plan.place else None,
        lng=plan.place.lng if plan.place else None,
    )
