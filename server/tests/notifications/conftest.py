import pytest
import time_machine

from emcee_server.clock import get_current_time
from emcee_server.notifications.message_pushes import READ_GRACE_PERIOD
from tests.factories import create_chat
from tests.support.jobs import run_due_jobs, run_periodic_task


@pytest.fixture
def chat(sam, noor):
    return create_chat(sam, noor, name="Friday crew")


@pytest.fixture
def collect_pushes(push_sender):
    def run_sweep_after_grace_period():
        with time_machine.travel(get_current_time() + READ_GRACE_PERIOD):
            run_periodic_task("notifications.unread_messages")
            run_due_jobs()
        return push_sender.pushes

    return run_sweep_after_grace_period
