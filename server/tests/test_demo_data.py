from datetime import timedelta

import time_machine
from sqlalchemy import select

from dev.seed import seed_database
from emcee_server.accounts.models import User
from emcee_server.chats.models import Chat, RoomType
from emcee_server.clock import get_current_time
from emcee_server.database import db
from tests.factories import create_message
from tests.support.jobs import run_due_jobs, run_periodic_task


def deliver_pushes():
    with time_machine.travel(get_current_time() + timedelta(minutes=1)):
        run_periodic_task("notifications.unread_messages")
        run_due_jobs()


def test_seeding_causes_no_push(push_sender):
    seed_database()

    deliver_pushes()

    assert push_sender.pushes == []


def test_message_sent_after_seeding_is_pushed(push_sender):
    seed_database()
    user = db.session.scalars(select(User).filter_by(display_name="Sam")).one()
    chat = db.session.scalars(select(Chat).filter_by(room_type=RoomType.FRIENDS)).first()
    create_message(chat, user, "Ramen?")

    deliver_pushes()

    assert {push.body for push in push_sender.pushes} == {"Sam: Ramen?"}
