"""Runs background work inline, as a worker would."""

from flask import current_app
from sqlalchemy import select

from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.jobs.definitions import PERIODIC_TASKS
from emcee_server.jobs.models import Job
from emcee_server.jobs.runner import run_job
from tests.support.clients import run_isolated


def run_in_worker_context(function, *args):
    app = current_app._get_current_object()

    def run_function():
        with app.app_context():
            result = function(*args)
            db.session.commit()
            return result

    return run_isolated(run_function)


def run_due_jobs():
    """Run jobs until none is due. A failed attempt is logged and rescheduled, as in production."""
    while True:
        query = select(Job.id).where(Job.due_at <= get_current_time()).order_by(Job.due_at)
        claims = [run_in_worker_context(run_job, job_id) for job_id in db.session.scalars(query)]
        if not any(claims):
            return


def run_periodic_task(name):
    run_in_worker_context(PERIODIC_TASKS[name].handler)
