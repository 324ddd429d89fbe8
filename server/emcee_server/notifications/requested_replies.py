"""Pushes the host's reply or image to the member who asked for it.

The sweep of unread messages can pass such a message while it is pending, so its completion starts
a job instead. The app does not mark it read until it is complete.
"""

from uuid import UUID

from emcee_server.chats.models import Membership
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.jobs.definitions import JobType
from emcee_server.jobs.service import enqueue_job
from emcee_server.messages.models import Message
from emcee_server.notifications.message_pushes import (
    READ_GRACE_PERIOD,
    build_message_notification,
    needs_push,
)
from emcee_server.push.sender import push_sender_slot
from emcee_server.push.service import notify_users

NOTIFY_REQUESTER_JOB = JobType("notifications.requested_reply")


def schedule_requester_push(reply: Message) -> None:
    if push_sender_slot.get() is not None:
        due_at = get_current_time() + READ_GRACE_PERIOD
        enqueue_job(NOTIFY_REQUESTER_JOB, {"message_id": str(reply.id)}, due_at=due_at)


def notify_requester(message_id: UUID) -> None:
    reply = db.session.get(Message, message_id)
    if reply is None or reply.requested_by_id is None:
        return
    membership = db.session.get(Membership, (reply.chat_id, reply.requested_by_id))
    if membership is not None and needs_push(reply, membership):
        notification = build_message_notification(membership.chat, reply, membership.user_id)
        notify_users([membership.user_id], notification)
