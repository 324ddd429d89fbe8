"""Storing jobs and triggering them. The row is the job; a Celery message is only a hint."""

from datetime import datetime, timedelta
from uuid import UUID

from celery import Celery
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from emcee_server.clock import get_current_time
from emcee_server.database import db, run_after_commit
from emcee_server.jobs.definitions import JOB_DEFINITIONS, JobPayload, JobQueue, JobType
from emcee_server.jobs.models import Job
from emcee_server.service_slot import ServiceSlot
from emcee_server.settings import get_settings

RUN_JOB_TASK_NAME = "run_job"
# A trigger is sent this long before the due time with an ETA, which is more punctual than a sweep.
TRIGGER_LEAD_TIME = timedelta(seconds=3)
RETRIGGER_DELAY = timedelta(seconds=5)
SWEEP_BATCH_SIZE = 1000

celery_slot = ServiceSlot[Celery]("celery")


def get_queue_name(redis_prefix: str, queue: JobQueue) -> str:
    return f"{redis_prefix}.{queue}"


def enqueue_job(
    job_type: JobType,
    payload: JobPayload,
    *,
    due_at: datetime | None = None,
    unique_key: str | None = None,
    ordering_key: str | None = None,
) -> None:
    """Store a job in the current transaction. `payload` must be JSON and should hold only ids.

    The call does nothing if a job with the same `unique_key` is waiting to start. Jobs with the
    same `ordering_key` run one at a time, in order of `due_at`.
    """
    now = get_current_time()
    due_at = due_at or now
    is_imminent = due_at - TRIGGER_LEAD_TIME <= now
    job_id = db.session.scalar(
        insert(Job)
        .values(
            job_type=job_type.name,
            payload=payload,
            due_at=due_at,
            trigger_at=due_at + RETRIGGER_DELAY if is_imminent else due_at - TRIGGER_LEAD_TIME,
            unique_key=unique_key,
            ordering_key=ordering_key,
        )
        .on_conflict_do_nothing(index_elements=[Job.unique_key])
        .returning(Job.id)
    )
    if job_id is not None and is_imminent:
        trigger_job_after_commit(job_id, job_type, due_at)


def trigger_job_after_commit(job_id: UUID, job_type: JobType, due_at: datetime) -> None:
    celery_app = celery_slot.get()
    queue_name = get_queue_name(get_settings().redis_prefix, job_type.queue)
    eta = due_at if due_at > get_current_time() else None
    run_after_commit(
        lambda: celery_app.send_task(RUN_JOB_TASK_NAME, [str(job_id)], queue=queue_name, eta=eta)
    )


def trigger_due_jobs() -> None:
    """Trigger jobs that are nearly due, whose trigger was lost, or whose lease has expired."""
    now = get_current_time()
    jobs = db.session.scalars(
        select(Job)
        .where(Job.trigger_at <= now, Job.job_type.in_(JOB_DEFINITIONS))
        .order_by(Job.trigger_at)
        .limit(SWEEP_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for job in jobs:
        job.trigger_at = max(now, job.due_at) + RETRIGGER_DELAY
        trigger_job_after_commit(job.id, JOB_DEFINITIONS[job.job_type].job_type, job.due_at)
