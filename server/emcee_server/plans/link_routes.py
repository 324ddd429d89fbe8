from typing import Any
from uuid import UUID

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.blueprints import allow_signed_out, create_blueprint
from emcee_server.invites.service import CODE_LOOKUP_LIMIT
from emcee_server.plans import links
from emcee_server.plans.access import get_plan, lock_plan_for_host
from emcee_server.plans.schemas import (
    PlanAnswerInputSchema,
    PlanLinkSchema,
    PlanPreviewSchema,
    PlanSchema,
)
from emcee_server.plans.views import PlanView, build_plan_preview, build_plan_view
from emcee_server.rate_limits import enforce_ip_rate_limit
from emcee_server.settings import get_settings

blueprint = create_blueprint("plan_links")


@blueprint.post("/plans/<uuid:plan_id>/link")
@blueprint.response(200, PlanLinkSchema)
def get_or_create_plan_link(plan_id: UUID) -> dict[str, str]:
    """Return the plan's live link, which is created if there is none. Host only."""
    invite = links.get_or_create_link(lock_plan_for_host(plan_id, get_current_user_id()))
    return {"url": f"{get_settings().public_url}/p/{invite.code}"}


@blueprint.delete("/plans/<uuid:plan_id>/link")
@blueprint.response(204)
def revoke_plan_link(plan_id: UUID) -> None:
    """Revoke the plan's link. Host only."""
    links.revoke_link(lock_plan_for_host(plan_id, get_current_user_id()))


@blueprint.get("/plan-invites/<code>")
@blueprint.response(200, PlanPreviewSchema)
@allow_signed_out
def preview_plan_invite(code: str) -> dict[str, Any]:
    """Return what a link's holder may see before answering."""
    enforce_ip_rate_limit(CODE_LOOKUP_LIMIT, "invite previews")
    return build_plan_preview(links.get_linked_plan(code))


@blueprint.post("/plan-invites/<code>/answer")
@blueprint.arguments(PlanAnswerInputSchema)
@blueprint.response(200, PlanSchema)
def answer_plan_invite(body: dict[str, Any], code: str) -> PlanView:
    """Join a plan by its link, with an answer."""
    enforce_ip_rate_limit(CODE_LOOKUP_LIMIT, "invite previews")
    user_id = get_current_user_id()
    plan = links.answer_by_link(code, user_id, body["answer"])
    return build_plan_view(get_plan(plan.id), user_id)
