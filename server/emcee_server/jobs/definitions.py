"""Declarations of background work, made in a package's `tasks.py`."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Any

JobPayload = dict[str, Any]
JobHandler = Callable[[JobPayload], None]
PeriodicHandler = Callable[[], None]


class JobQueue(StrEnum):
    """Each queue has its own worker, so a call to an outside service never delays a deadline."""

    DEADLINES = "deadlines"
    SLOW = "slow"


@dataclass(frozen=True)
class JobType:
    """A kind of job. Services enqueue it, and `handle_job` attaches its handler."""

    name: str
    queue: JobQueue = JobQueue.SLOW
    # Another worker may claim the job after this long, so it must exceed the handler's timeouts.
    lease_duration: timedelta = timedelta(seconds=60)
    max_attempts: int = 5


@dataclass(frozen=True)
class JobDefinition:
    job_type: JobType
    handler: JobHandler
    on_failure: JobHandler | None


@dataclass(frozen=True)
class PeriodicTask:
    interval: timedelta
    queue: JobQueue
    handler: PeriodicHandler


JOB_DEFINITIONS: dict[str, JobDefinition] = {}
PERIODIC_TASKS: dict[str, PeriodicTask] = {}


def handle_job(
    job_type: JobType, *, on_failure: JobHandler | None = None
) -> Callable[[JobHandler], JobHandler]:
    """Register the handler of `job_type`.

    The handler's uncommitted writes are committed with the job's completion, and only if its
    attempt still holds the lease. `on_failure` runs on the same terms after the last attempt.
    """

    def register_handler(handler: JobHandler) -> JobHandler:
        JOB_DEFINITIONS[job_type.name] = JobDefinition(job_type, handler, on_failure)
        return handler

    return register_handler


def run_periodically(
    name: str, interval: timedelta, queue: JobQueue = JobQueue.SLOW
) -> Callable[[PeriodicHandler], PeriodicHandler]:
    """Register a task for Celery beat. A run can be skipped, so it must catch up by itself."""

    def register_handler(handler: PeriodicHandler) -> PeriodicHandler:
        PERIODIC_TASKS[name] = PeriodicTask(interval, queue, handler)
        return handler

    return register_handler
