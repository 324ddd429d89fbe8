from collections.abc import Iterable
from dataclasses import asdict, dataclass
from enum import StrEnum
from uuid import UUID

from emcee_server.jobs.definitions import JobType
from emcee_server.jobs.service import enqueue_job
from emcee_server.push.sender import push_sender_slot

SEND_PUSH_JOB = JobType("push.send")


class NotificationCategory(StrEnum):
    MESSAGES = "messages"
    MENTIONS = "mentions"
    REQUESTS = "requests"
    GAMES = "games"
    PLANS = "plans"
    WEEKLY_IDEAS = "weeklyIdeas"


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


def notify_users(user_ids: Iterable[UUID], notification: Notification) -> None:
    """Queue a push for each user. Delivery happens in a job and never blocks the caller."""
    if push_sender_slot.get() is None:
        return
    content = {name: str(value) for name, value in asdict(notification).items() if value}
    for user_id in user_ids:
        enqueue_job(SEND_PUSH_JOB, {"user_id": str(user_id), **content})
