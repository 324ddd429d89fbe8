from datetime import timedelta

from emcee_server.jobs.definitions import JobQueue, run_periodically
from emcee_server.jobs.service import trigger_due_jobs


@run_periodically("jobs.sweep", timedelta(seconds=1), JobQueue.DEADLINES)
def sweep_jobs() -> None:
    trigger_due_jobs()
