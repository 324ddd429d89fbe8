"""A plan's checklist, which the host and the guests who may come fill in together."""

from uuid import UUID

from emcee_server.errors import ConflictError, ForbiddenError, NotFoundError
from emcee_server.plans.access import LockedPlan
from emcee_server.plans.announcements import publish_plan_change
from emcee_server.plans.models import ChecklistItem, Plan, PlanAnswer
from emcee_server.plans.schemas import MAX_CHECKLIST_ITEM_COUNT


def add_item(locked_plan: LockedPlan, user_id: UUID, client_id: UUID, text: str) -> None:
    plan = locked_plan.plan
    _require_participant(plan, user_id)
    if any(item.client_id == client_id for item in plan.checklist):
        return
    if len(plan.checklist) >= MAX_CHECKLIST_ITEM_COUNT:
        message = f"A checklist has at most {MAX_CHECKLIST_ITEM_COUNT} items."
        raise ConflictError("checklist_full", message)
    position = plan.checklist[-1].position + 1 if plan.checklist else 0
    plan.checklist.append(ChecklistItem(client_id=client_id, position=position, text=text))
    publish_plan_change(locked_plan)


def update_item(
    locked_plan: LockedPlan,
    user_id: UUID,
    item_id: UUID,
    done: bool | None = None,
    is_claimed: bool | None = None,
) -> None:
    """Any participant may set `done`. Only its claimant may release a claim."""
    _require_participant(locked_plan.plan, user_id)
    item = _get_item(locked_plan.plan, item_id)
    if is_claimed is not None:
        if item.claimed_by_id not in (None, user_id):
            raise ConflictError("checklist_item_claimed", f"Another user claimed item {item_id}.")
        item.claimed_by_id = user_id if is_claimed else None
    if done is not None:
        item.done = done
    publish_plan_change(locked_plan)


def delete_item(locked_plan: LockedPlan, item_id: UUID) -> None:
    locked_plan.plan.checklist.remove(_get_item(locked_plan.plan, item_id))
    publish_plan_change(locked_plan)


def _require_participant(plan: Plan, user_id: UUID) -> None:
    if user_id not in plan.list_user_ids(PlanAnswer.YES, PlanAnswer.MAYBE):
        raise ForbiddenError("checklist_answer_required", "The caller must answer yes or maybe.")


def _get_item(plan: Plan, item_id: UUID) -> ChecklistItem:
    for item in plan.checklist:
        if item.id == item_id:
            return item
    raise NotFoundError("checklist_item_not_found", f"Plan {plan.id} has no item {item_id}.")
