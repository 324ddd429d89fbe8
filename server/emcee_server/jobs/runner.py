"""Claims a job under a lease, runs its handler, and records the outcome."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update

from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.jobs.definitions import JOB_DEFINITIONS, JobDefinition, JobPayload
from emcee_server.jobs.models import Job
from emcee_server.jobs.service import trigger_job_after_commit

logger = logging.getLogger(__name__)

MAX_RETRY_DELAY = timedelta(minutes=10)
# An ETA timer can fire slightly early, and the clocks of two hosts differ.
DUE_TIME_TOLERANCE = timedelta(milliseconds=5)


class RetryLaterError(Exception):
    """Raised by a handler that knows how long to wait, such as after an HTTP 429."""

    def __init__(self, delay: timedelta) -> None:
        super().__init__(f"Retry after {delay}")
        self.delay = delay


@dataclass(frozen=True)
class _Attempt:
    id: UUID
    number: int
    job_id: UUID
    payload: JobPayload
    ordering_key: str | None
    definition: JobDefinition


def run_job(job_id: UUID) -> bool:
    """Run the job if it is due and unclaimed, and return whether it was claimed."""
    attempt = _claim_job(job_id)
    db.session.commit()
    if attempt is None:
        return False
    job_type = attempt.definition.job_type
    if attempt.number > job_type.max_attempts:
        _fail_job(attempt)
        return True
    try:
        attempt.definition.handler(attempt.payload)
        _complete_job(attempt)
    except Exception as exception:
        logger.exception("Attempt %d of job %s failed", attempt.number, job_type.name)
        db.session.rollback()
        if attempt.number < job_type.max_attempts:
            _schedule_retry(attempt, exception)
        else:
            _fail_job(attempt)
    return True


def _claim_job(job_id: UUID) -> _Attempt | None:
    now = get_current_time()
    job = db.session.get(Job, job_id, with_for_update=True, populate_existing=True)
    if job is None or job.due_at > now + DUE_TIME_TOLERANCE:
        return None
    if job.lease_expires_at is not None and job.lease_expires_at > now:
        return None
    if job.ordering_key is not None and _find_first_job(job.ordering_key) is not job:
        return None
    definition = JOB_DEFINITIONS[job.job_type]
    job.attempt_id = uuid4()
    job.attempt_count += 1
    job.unique_key = None
    job.trigger_at = job.lease_expires_at = now + definition.job_type.lease_duration
    return _Attempt(
        job.attempt_id, job.attempt_count, job.id, job.payload, job.ordering_key, definition
    )


def _find_first_job(ordering_key: str) -> Job | None:
    """Return the claimed job with `ordering_key`, or else the one that is due first."""
    return db.session.scalar(
        select(Job)
        .where(Job.ordering_key == ordering_key)
        .order_by(Job.attempt_id.is_(None), Job.due_at, Job.id)
        .limit(1)
    )


def _complete_job(attempt: _Attempt) -> None:
    deleted_job_id = db.session.scalar(
        delete(Job).where(Job.id == attempt.job_id, Job.attempt_id == attempt.id).returning(Job.id)
    )
    if deleted_job_id is None:
        logger.warning("Job %s lost its lease; discarding the result", attempt.job_id)
        db.session.rollback()
        return
    if attempt.ordering_key is not None and (next_job := _find_first_job(attempt.ordering_key)):
        job_type = JOB_DEFINITIONS[next_job.job_type].job_type
        trigger_job_after_commit(next_job.id, job_type, next_job.due_at)
    db.session.commit()


def _fail_job(attempt: _Attempt) -> None:
    if attempt.definition.on_failure is not None:
        attempt.definition.on_failure(attempt.payload)
    _complete_job(attempt)


def _schedule_retry(attempt: _Attempt, exception: Exception) -> None:
    backoff = min(timedelta(seconds=2**attempt.number), MAX_RETRY_DELAY)
    delay = exception.delay if isinstance(exception, RetryLaterError) else backoff
    due_at = get_current_time() + delay
    db.session.execute(
        update(Job)
        .where(Job.id == attempt.job_id, Job.attempt_id == attempt.id)
        .values(due_at=due_at, trigger_at=due_at, attempt_id=None, lease_expires_at=None)
    )
    db.session.commit()
