from datetime import timedelta
from functools import partial

import pytest
import time_machine
from redis import Redis
from sqlalchemy import select

from emcee_server.accounts.models import User
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.jobs.definitions import JOB_DEFINITIONS, JobDefinition, JobType
from emcee_server.jobs.models import Job
from emcee_server.jobs.runner import RetryLaterError, run_job
from emcee_server.jobs.service import RETRIGGER_DELAY, enqueue_job
from tests.support.clients import run_concurrently
from tests.support.jobs import run_due_jobs, run_in_worker_context, run_periodic_task

JOB = JobType("test.job", max_attempts=2)


class WorkerKilled(BaseException):
    """Passes through the runner's error handling, as SIGKILL does."""


@pytest.fixture
def define_job(app, monkeypatch):
    def register_definition(handler, on_failure=None):
        monkeypatch.setitem(JOB_DEFINITIONS, JOB.name, JobDefinition(JOB, handler, on_failure))

    return register_definition


@pytest.fixture
def count_triggers(settings):
    prefix = settings.redis_prefix
    return partial(Redis.from_url(settings.redis_url).llen, f"{prefix}:{prefix}.slow")


def create_raising_handler(exception):
    def raise_exception(payload):
        raise exception

    return raise_exception


def advance_time(duration):
    return time_machine.travel(get_current_time() + duration)


def get_job():
    return db.session.scalar(select(Job))


def test_job_runs_once_with_its_payload(define_job):
    payloads = []
    define_job(payloads.append)
    enqueue_job(JOB, {"index": 1})

    run_concurrently([partial(run_job, get_job().id)] * 4)

    assert payloads == [{"index": 1}]


def test_job_does_not_run_before_it_is_due(define_job):
    define_job(print)
    enqueue_job(JOB, {}, due_at=get_current_time() + timedelta(minutes=1))

    assert run_in_worker_context(run_job, get_job().id) is False


def test_job_is_triggered_only_after_the_commit(app, count_triggers):
    enqueue_job(JOB, {})
    count_before_commit = count_triggers()

    db.session.commit()

    assert (count_before_commit, count_triggers()) == (0, 1)


def test_rolled_back_job_is_never_triggered(app, count_triggers):
    enqueue_job(JOB, {})

    db.session.rollback()
    db.session.commit()

    assert count_triggers() == 0


def test_sweep_repeats_a_trigger_that_no_worker_took(define_job, count_triggers):
    define_job(print)
    enqueue_job(JOB, {})
    db.session.commit()

    with advance_time(RETRIGGER_DELAY):
        run_periodic_task("jobs.sweep")

    assert count_triggers() == 2


def test_jobs_with_one_unique_key_are_merged(define_job):
    payloads = []
    define_job(payloads.append)
    enqueue_job(JOB, {"index": 1}, unique_key="key")
    enqueue_job(JOB, {"index": 2}, unique_key="key")

    run_due_jobs()

    assert payloads == [{"index": 1}]


def test_job_waits_for_an_earlier_job_with_its_ordering_key(define_job):
    define_job(print)
    enqueue_job(JOB, {"index": 1}, ordering_key="key")
    enqueue_job(JOB, {"index": 2}, ordering_key="key")
    later_job_id = db.session.scalar(select(Job.id).order_by(Job.due_at.desc()))

    assert run_in_worker_context(run_job, later_job_id) is False


def test_delayed_job_does_not_block_its_ordering_key(define_job):
    payloads = []
    define_job(payloads.append)
    due_at = get_current_time() + timedelta(minutes=1)
    enqueue_job(JOB, {"index": 1}, ordering_key="key", due_at=due_at)
    enqueue_job(JOB, {"index": 2}, ordering_key="key")

    run_due_jobs()

    assert payloads == [{"index": 2}]


def test_failure_handler_runs_after_the_last_attempt(define_job):
    failures = []
    define_job(create_raising_handler(RuntimeError()), failures.append)
    enqueue_job(JOB, {"index": 1})
    run_due_jobs()
    failures_after_first_attempt = list(failures)

    with advance_time(timedelta(minutes=1)):
        run_due_jobs()

    assert (failures_after_first_attempt, failures) == ([], [{"index": 1}])


def test_handler_can_choose_its_retry_delay(define_job):
    define_job(create_raising_handler(RetryLaterError(timedelta(hours=2))))
    enqueue_job(JOB, {})

    run_due_jobs()

    assert get_job().due_at > get_current_time() + timedelta(hours=1)


def test_job_of_a_killed_worker_runs_again_after_its_lease(define_job):
    define_job(create_raising_handler(WorkerKilled()))
    enqueue_job(JOB, {"index": 1})
    with pytest.raises(WorkerKilled):
        run_due_jobs()
    payloads = []
    define_job(payloads.append)

    with advance_time(JOB.lease_duration):
        run_due_jobs()

    assert payloads == [{"index": 1}]


def test_writes_of_an_attempt_that_lost_its_lease_are_discarded(define_job, sam):
    user_id = sam.id

    def outlive_lease(payload):
        define_job(print)
        with advance_time(JOB.lease_duration):
            run_due_jobs()
        db.session.get_one(User, user_id).display_name = "Stale"

    define_job(outlive_lease)
    enqueue_job(JOB, {})

    run_due_jobs()

    assert sam.display_name == "Sam"
