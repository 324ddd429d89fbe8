from datetime import timedelta
from uuid import UUID

from emcee_server.jobs.definitions import JobPayload, handle_job, run_periodically
from emcee_server.notifications.delivery import deliver_notification
from emcee_server.notifications.requested_replies import NOTIFY_REQUESTER_JOB, notify_requester
from emcee_server.notifications.unread_messages import notify_unread_messages
from emcee_server.push.sender import push_sender_slot
from emcee_server.push.service import NOTIFICATION_ADAPTER, SEND_PUSH_JOB


@handle_job(SEND_PUSH_JOB)
def send_push(payload: JobPayload) -> None:
    notification = NOTIFICATION_ADAPTER.validate_python(payload["notification"])
    deliver_notification(UUID(payload["user_id"]), notification, payload["collapse_key"])


@handle_job(NOTIFY_REQUESTER_JOB)
def push_requested_reply(payload: JobPayload) -> None:
    notify_requester(UUID(payload["message_id"]))


@run_periodically("notifications.unread_messages", timedelta(seconds=3))
def sweep_unread_messages() -> None:
    if push_sender_slot.get() is not None:
        notify_unread_messages()
