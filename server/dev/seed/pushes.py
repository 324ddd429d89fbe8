"""The demo data stands for past activity, so it must cause no push once the workers start."""

from sqlalchemy import delete, select

from emcee_server.chats.models import Chat
from emcee_server.database import db
from emcee_server.jobs.models import Job
from emcee_server.notifications.models import NotificationCursor
from emcee_server.notifications.requested_replies import NOTIFY_REQUESTER_JOB
from emcee_server.push.service import SEND_PUSH_JOB


def discard_pending_pushes() -> None:
    """Delete the queued pushes, and move the sweep of unread messages past every message."""
    job_types = [SEND_PUSH_JOB.name, NOTIFY_REQUESTER_JOB.name]
    db.session.execute(delete(Job).where(Job.job_type.in_(job_types)))
    for chat_id, sequence_number in db.session.execute(select(Chat.id, Chat.last_sequence_number)):
        db.session.merge(NotificationCursor(chat_id=chat_id, sequence_number=sequence_number))
