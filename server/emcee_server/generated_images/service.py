"""Starts a generated image: charges the quota, posts a pending message and enqueues its job."""

import re
from datetime import timedelta
from uuid import UUID

from emcee_server.accounts.models import User
from emcee_server.chats.locking import LockedChat
from emcee_server.database import db
from emcee_server.errors import ConflictError, InvalidInputError, UnavailableError
from emcee_server.generated_images.generator import image_generator_slot
from emcee_server.jobs.definitions import JobType
from emcee_server.jobs.service import enqueue_job
from emcee_server.messages.models import Message, MessageKind, MessageStatus
from emcee_server.messages.service import get_message, post_message, publish_message_change
from emcee_server.quotas.limits import Quota
from emcee_server.quotas.service import charge_quota
from emcee_server.rate_limits import enforce_rate_limit

MAX_PROMPT_LENGTH = 1000
IMAGE_TIMEOUT_SECONDS = 120

# A failure of the service is final. The second attempt is for a worker that died.
IMAGE_JOB = JobType(
    "generate_image", lease_duration=timedelta(seconds=IMAGE_TIMEOUT_SECONDS + 30), max_attempts=2
)

_IMAGE_COMMAND = re.compile(r"/image(?:\s+|$)", re.IGNORECASE)


def is_image_request(message: Message) -> bool:
    return message.kind is MessageKind.TEXT and _IMAGE_COMMAND.match(message.text) is not None


def find_prompt(reply: Message) -> str | None:
    """Return what the request of `reply` asks for, unless it was deleted or edited to be empty."""
    request = reply.reply_to
    if request is None or not is_image_request(request):
        return None
    return _IMAGE_COMMAND.sub("", request.text, count=1)[:MAX_PROMPT_LENGTH] or None


def request_image(locked_chat: LockedChat, request: Message) -> Message:
    """Return the pending picture. An error, such as the quota's, refuses `request` too."""
    prompt_length = len(_IMAGE_COMMAND.sub("", request.text, count=1))
    if not 0 < prompt_length <= MAX_PROMPT_LENGTH:
        raise InvalidInputError(
            "image_prompt_invalid", f"The prompt must have 1 to {MAX_PROMPT_LENGTH} characters."
        )
    requester = db.session.get_one(User, request.author_id)
    reply = Message(
        kind=MessageKind.IMAGE,
        status=MessageStatus.PENDING,
        is_from_assistant=True,
        requested_by_id=requester.id,
        reply_to_id=request.id,
    )
    post_message(locked_chat, reply)
    _charge_and_enqueue(reply, requester)
    return reply


def retry_image(locked_chat: LockedChat, message_id: UUID, requester: User) -> Message:
    """Run a failed image again on `requester`'s quota. Any other image is returned unchanged."""
    reply = get_message(locked_chat.chat.id, message_id)
    is_generated_image = reply.is_from_assistant and reply.kind is MessageKind.IMAGE
    if not is_generated_image or find_prompt(reply) is None:
        raise ConflictError("image_not_retryable", f"Message {message_id} answers no request.")
    if reply.status is MessageStatus.FAILED:
        enforce_rate_limit("10 per minute", "image retries", requester.id)
        _charge_and_enqueue(reply, requester)
        reply.status = MessageStatus.PENDING
        reply.requested_by_id = requester.id
        reply.system_event = None
        publish_message_change(locked_chat, reply)
    return reply


def _charge_and_enqueue(reply: Message, requester: User) -> None:
    if image_generator_slot.get() is None:
        raise UnavailableError("images_not_configured", "IMAGE_BASE_URL is not set.")
    charge = charge_quota(requester, Quota.IMAGES)
    payload = {
        "message_id": str(reply.id),
        "user_id": str(requester.id),
        "period_start": charge.period_start.isoformat(),
    }
    enqueue_job(IMAGE_JOB, payload, ordering_key=f"generate_image:{requester.id}")
