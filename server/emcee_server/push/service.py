from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from pydantic.dataclasses import dataclass

from emcee_server.jobs.definitions import JobType
from emcee_server.jobs.service import enqueue_job
from emcee_server.push.sender import push_sender_slot

# Its handler is in the notifications package, which knows about mutes and blocks.
SEND_PUSH_JOB = JobType("push.send")


class NotificationCategory(StrEnum):
    MESSAGES = "messages"
    MENTIONS = "mentions"
    REQUESTS = "requests"
    GAMES = "games"
    PLANS = "plans"
    WEEKLY_IDEAS = "weeklyIdeas"
    GIFTS = "gifts"


@dataclass(frozen=True)
class Notification:
    category: NotificationCategory
    title: str
    body: str
    # The link path that a tap opens, such as /chats/<id>.
    route: str
    collapse_key: str | None = None
    # The user who caused it and the chat that it concerns, for blocks and mutes.
    sender_id: UUID | None = None
    chat_id: UUID | None = None


NOTIFICATION_ADAPTER = TypeAdapter(Notification)


def notify_users(user_ids: Iterable[UUID], notification: Notification) -> None:
    """Queue a push for each user. Delivery happens in a job and never blocks the caller."""
    if push_sender_slot.get() is None:
        return
    payload = {
        "notification": NOTIFICATION_ADAPTER.dump_python(notification, mode="json"),
        # Always set, so that a retry replaces the push on a device that already has it.
        "collapse_key": notification.collapse_key or uuid4().hex,
    }
    for user_id in user_ids:
        enqueue_job(SEND_PUSH_JOB, {"user_id": str(user_id), **payload})
