from datetime import timedelta

from emcee_server.jobs.definitions import run_periodically
from emcee_server.weekly_ideas.generation import generate_due_ideas


@run_periodically("weekly_ideas.generate", timedelta(minutes=1))
def generate_weekly_ideas() -> None:
    generate_due_ideas()
