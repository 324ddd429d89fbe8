from typing import Any
from uuid import UUID

from flask import Response

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.blueprints import create_blueprint
from emcee_server.plans import checklist, drafting, invitations, service
from emcee_server.plans.access import get_plan_for_viewer, lock_active_plan, lock_plan_for_host
from emcee_server.plans.calendar_file import build_calendar_file
from emcee_server.plans.schemas import (
    ChecklistItemCreationSchema,
    ChecklistItemUpdateSchema,
    EventDraftRequestSchema,
    EventDraftSchema,
    PlanAnswerInputSchema,
    PlanCreationSchema,
    PlanInviteesSchema,
    PlanListSchema,
    PlanSchema,
    PlanUpdateSchema,
)
from emcee_server.plans.views import PlanView, build_plan_view, list_plan_views
from emcee_server.rate_limits import enforce_rate_limit
from emcee_server.settings import get_settings

blueprint = create_blueprint("plans")


def _build_caller_view(plan_id: UUID) -> PlanView:
    user_id = get_current_user_id()
    return build_plan_view(get_plan_for_viewer(plan_id, user_id), user_id)


def _limit_notifying_requests() -> None:
    enforce_rate_limit("120 per hour", "plan changes", get_current_user_id())


@blueprint.get("/plans")
@blueprint.response(200, PlanListSchema)
def list_plans() -> dict[str, Any]:
    """Return the caller's active plans and invitations, then the latest closed ones."""
    return {"plans": list_plan_views(get_current_user_id())}


@blueprint.post("/plans")
@blueprint.arguments(PlanCreationSchema)
@blueprint.response(201, PlanSchema)
def create_plan(body: dict[str, Any]) -> PlanView:
    """Create a plan and invite people to it."""
    _limit_notifying_requests()
    return _build_caller_view(service.create_plan(get_current_user_id(), **body).id)


@blueprint.get("/plans/<uuid:plan_id>")
@blueprint.response(200, PlanSchema)
def get_plan(plan_id: UUID) -> PlanView:
    """Return a plan."""
    return _build_caller_view(plan_id)


@blueprint.patch("/plans/<uuid:plan_id>")
@blueprint.arguments(PlanUpdateSchema)
@blueprint.response(200, PlanSchema)
def update_plan(body: dict[str, Any], plan_id: UUID) -> PlanView:
    """Edit a plan. A new time or place notifies everyone on it. Host only."""
    _limit_notifying_requests()
    service.update_plan(lock_plan_for_host(plan_id, get_current_user_id()), **body)
    return _build_caller_view(plan_id)


@blueprint.post("/plans/<uuid:plan_id>/cancel")
@blueprint.response(200, PlanSchema)
def cancel_plan(plan_id: UUID) -> PlanView:
    """Cancel a plan. Host only."""
    service.cancel_plan(lock_plan_for_host(plan_id, get_current_user_id()))
    return _build_caller_view(plan_id)


@blueprint.post("/plans/<uuid:plan_id>/invitees")
@blueprint.arguments(PlanInviteesSchema)
@blueprint.response(200, PlanSchema)
def add_invitees(body: dict[str, Any], plan_id: UUID) -> PlanView:
    """Invite more people. Host only."""
    locked_plan = lock_plan_for_host(plan_id, get_current_user_id())
    invitations.invite_users(locked_plan, body["invitee_ids"])
    return _build_caller_view(plan_id)


@blueprint.put("/plans/<uuid:plan_id>/answer")
@blueprint.arguments(PlanAnswerInputSchema)
@blueprint.response(200, PlanSchema)
def answer_plan(body: dict[str, Any], plan_id: UUID) -> PlanView:
    """Answer an invitation."""
    _limit_notifying_requests()
    user_id = get_current_user_id()
    invitations.record_answer(lock_active_plan(plan_id, user_id), user_id, body["answer"])
    return _build_caller_view(plan_id)


@blueprint.get("/plans/<uuid:plan_id>/calendar")
@blueprint.response(200, {"type": "string"}, content_type="text/calendar")
def export_plan_calendar(plan_id: UUID) -> Response:
    """Return a plan as an iCalendar file."""
    plan = get_plan_for_viewer(plan_id, get_current_user_id())
    return Response(build_calendar_file(plan, get_settings().public_url), mimetype="text/calendar")


@blueprint.post("/plans/<uuid:plan_id>/checklist")
@blueprint.arguments(ChecklistItemCreationSchema)
@blueprint.response(200, PlanSchema)
def add_checklist_item(body: dict[str, Any], plan_id: UUID) -> PlanView:
    """Add an item to the checklist."""
    user_id = get_current_user_id()
    checklist.add_item(lock_active_plan(plan_id, user_id), user_id, **body)
    return _build_caller_view(plan_id)


@blueprint.patch("/plans/<uuid:plan_id>/checklist/<uuid:item_id>")
@blueprint.arguments(ChecklistItemUpdateSchema)
@blueprint.response(200, PlanSchema)
def update_checklist_item(body: dict[str, Any], plan_id: UUID, item_id: UUID) -> PlanView:
    """Claim, release or tick off an item."""
    user_id = get_current_user_id()
    checklist.update_item(lock_active_plan(plan_id, user_id), user_id, item_id, **body)
    return _build_caller_view(plan_id)


@blueprint.delete("/plans/<uuid:plan_id>/checklist/<uuid:item_id>")
@blueprint.response(200, PlanSchema)
def delete_checklist_item(plan_id: UUID, item_id: UUID) -> PlanView:
    """Remove an item. Host only."""
    checklist.delete_item(lock_plan_for_host(plan_id, get_current_user_id()), item_id)
    return _build_caller_view(plan_id)


@blueprint.post("/event-drafts")
@blueprint.arguments(EventDraftRequestSchema)
@blueprint.response(200, EventDraftSchema)
def draft_event(body: dict[str, Any]) -> drafting.EventDraft:
    """Ask the AI for an invite text and a checklist. It costs no quota."""
    enforce_rate_limit("20 per hour", "event drafts", get_current_user_id())
    return drafting.draft_event(**body)
