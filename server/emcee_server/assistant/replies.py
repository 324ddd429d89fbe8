"""Starts a reply: charges the quota, posts a pending message and enqueues its job."""

from datetime import timedelta
from uuid import UUID

from emcee_server.accounts.models import User
from emcee_server.assistant.schemas import ExceededQuotaSchema
from emcee_server.cases.service import find_case_awaiting_ruling, publish_case_change
from emcee_server.chats.locking import LockedChat
from emcee_server.clock import get_current_time
from emcee_server.errors import ConflictError
from emcee_server.jobs.definitions import JobType
from emcee_server.jobs.service import enqueue_job
from emcee_server.messages.models import Message, MessageKind, MessageStatus
from emcee_server.messages.service import get_message, post_message, publish_message_change
from emcee_server.quotas.limits import FAIR_USE_DAILY_REPLY_COUNT, Quota
from emcee_server.quotas.service import QuotaCharge, QuotaExceededError, charge_quota
from emcee_server.realtime import define_server_event

REPLY_TIMEOUT_SECONDS = 60
FAIR_USE_DELAY = timedelta(seconds=30)

# A model failure is final. The second attempt is for a worker that died.
REPLY_JOB = JobType(
    "assistant_reply", lease_duration=timedelta(seconds=REPLY_TIMEOUT_SECONDS + 15), max_attempts=2
)

QUOTA_EXCEEDED = define_server_event("quota:exceeded", ExceededQuotaSchema)


def request_reply(locked_chat: LockedChat, request: Message, requester: User) -> Message | None:
    """Return the pending reply, or None past the quota. `request` is delivered either way."""
    try:
        charge = charge_quota(requester, Quota.AI_REPLIES)
    except QuotaExceededError as error:
        QUOTA_EXCEEDED.emit_after_commit([requester.id], error.details)
        return None
    reply = Message(is_from_assistant=True, reply_to_id=request.id)
    _mark_pending(reply, requester, charge)
    post_message(locked_chat, reply)
    _enqueue_reply(reply, requester, charge)
    return reply


def retry_reply(locked_chat: LockedChat, message_id: UUID, requester: User) -> Message:
    """Run a failed reply again on `requester`'s quota. Any other reply is returned unchanged."""
    reply = get_message(locked_chat.chat.id, message_id)
    is_text_reply = reply.is_from_assistant and reply.kind is MessageKind.TEXT
    if not is_text_reply or reply.is_deleted or find_request(reply) is None:
        raise ConflictError("reply_not_retryable", f"Message {message_id} answers no request.")
    if reply.status is not MessageStatus.FAILED:
        return reply
    charge = charge_quota(requester, Quota.AI_REPLIES)
    _mark_pending(reply, requester, charge)
    publish_message_change(locked_chat, reply)
    _enqueue_reply(reply, requester, charge)
    if find_case_awaiting_ruling(reply):
        publish_case_change(locked_chat)
    return reply


def find_request(reply: Message) -> Message | None:
    """Return the message that asked for `reply`, unless it has been deleted."""
    request = reply.reply_to
    return None if request is None or request.is_deleted else request


def _exceeds_fair_use(charge: QuotaCharge) -> bool:
    return charge.used_count > FAIR_USE_DAILY_REPLY_COUNT


def _mark_pending(reply: Message, requester: User, charge: QuotaCharge) -> None:
    reply.status = MessageStatus.PENDING
    reply.requested_by_id = requester.id
    is_delayed = _exceeds_fair_use(charge)
    reply.system_event = {"code": "assistant_delayed", "params": {}} if is_delayed else None


def _enqueue_reply(reply: Message, requester: User, charge: QuotaCharge) -> None:
    enqueue_job(
        REPLY_JOB,
        {
            "message_id": str(reply.id),
            "user_id": str(requester.id),
            "period_start": charge.period_start.isoformat(),
        },
        due_at=get_current_time() + FAIR_USE_DELAY if _exceeds_fair_use(charge) else None,
        ordering_key=f"assistant_reply:{reply.chat_id}",
    )
