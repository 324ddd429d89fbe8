from datetime import datetime
from uuid import UUID

from emcee_server.database import db
from emcee_server.jobs.definitions import JobPayload, handle_job
from emcee_server.plans import service
from emcee_server.plans.models import Plan


def _find_scheduled_plan(payload: JobPayload) -> Plan | None:
    """Return the job's plan, unless it was deleted or rescheduled after the job was queued."""
    plan = db.session.get(Plan, UUID(payload["plan_id"]))
    is_current = plan and plan.starts_at == datetime.fromisoformat(payload["starts_at"])
    return plan if is_current else None


@handle_job(service.REMIND_JOB)
def send_reminder(payload: JobPayload) -> None:
    if plan := _find_scheduled_plan(payload):
        service.send_reminder(plan)


@handle_job(service.MARK_PAST_JOB)
def mark_plan_past(payload: JobPayload) -> None:
    if plan := _find_scheduled_plan(payload):
        service.mark_plan_past(plan.id)
