from typing import Any
from uuid import UUID

from emcee_server.accounts.authentication import get_current_user, get_current_user_id
from emcee_server.blueprints import create_blueprint
from emcee_server.clock import get_current_time
from emcee_server.plans.access import get_plan_for_viewer
from emcee_server.plans.schemas import PlanSchema
from emcee_server.plans.views import PlanView, build_plan_view
from emcee_server.weekly_ideas import service
from emcee_server.weekly_ideas.schemas import (
    WeeklyAnswerInputSchema,
    WeeklyIdeaListSchema,
    WeeklyIdeaSchema,
)
from emcee_server.weekly_ideas.weeks import WEEK, compute_generation_time, compute_week_start

blueprint = create_blueprint("weekly_ideas")


@blueprint.get("/weekly-ideas")
@blueprint.response(200, WeeklyIdeaListSchema)
def list_weekly_ideas() -> dict[str, Any]:
    """Return the caller's open ideas and the time of the next ones."""
    user = get_current_user()
    week_start = compute_week_start(get_current_time(), user.time_zone)
    return {
        "ideas": service.list_idea_views(user),
        "next_ideas_at": compute_generation_time(week_start + WEEK, user.time_zone),
    }


@blueprint.put("/weekly-ideas/<uuid:idea_id>/answer")
@blueprint.arguments(WeeklyAnswerInputSchema)
@blueprint.response(200, WeeklyIdeaSchema)
def answer_weekly_idea(body: dict[str, Any], idea_id: UUID) -> service.IdeaView:
    """Answer an idea in private."""
    user = get_current_user()
    return service.build_idea_view(service.answer_idea(idea_id, user.id, body["answer"]), user)


@blueprint.post("/weekly-ideas/<uuid:idea_id>/plan")
@blueprint.response(200, PlanSchema)
def create_plan_from_idea(idea_id: UUID) -> PlanView:
    """Return the plan of a matched idea, which is created on the first call."""
    user_id = get_current_user_id()
    plan_id = service.get_or_create_plan(idea_id, user_id)
    return build_plan_view(get_plan_for_viewer(plan_id, user_id), user_id)
