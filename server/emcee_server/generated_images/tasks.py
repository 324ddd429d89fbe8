"""The job that turns a pending image into a complete or a failed one."""

import logging
from datetime import date
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from emcee_server.attachments.cleanup import enqueue_file_deletion
from emcee_server.attachments.images import process_image
from emcee_server.attachments.limits import TooManyPixelsError, UnreadableMediaError
from emcee_server.attachments.models import Attachment
from emcee_server.attachments.service import save_attachment_files
from emcee_server.database import db
from emcee_server.generated_images.generator import image_generator_slot
from emcee_server.generated_images.service import IMAGE_JOB, IMAGE_TIMEOUT_SECONDS, find_prompt
from emcee_server.jobs.definitions import JobPayload, handle_job
from emcee_server.messages.models import Message
from emcee_server.messages.pending import (
    complete_pending_message,
    fail_pending_message,
    lock_pending_message,
)
from emcee_server.model_client.interface import ModelError, ModelRefusalError
from emcee_server.quotas.limits import Quota
from emcee_server.quotas.service import refund_quota

logger = logging.getLogger(__name__)


def fail_image(payload: JobPayload, code: str = "image_failed") -> None:
    """Mark the message as failed with the system event `code`, and refund its quota."""
    if locked_reply := lock_pending_message(UUID(payload["message_id"])):
        locked_chat, reply = locked_reply
        fail_pending_message(locked_chat, reply, code)
    period_start = date.fromisoformat(payload["period_start"])
    refund_quota(UUID(payload["user_id"]), Quota.IMAGES, period_start)


@handle_job(IMAGE_JOB, on_failure=fail_image)
def generate_image(payload: JobPayload) -> None:
    generator = image_generator_slot.get()
    reply = db.session.get(Message, UUID(payload["message_id"]))
    if generator is None or reply is None or (prompt := find_prompt(reply)) is None:
        return fail_image(payload)
    db.session.commit()
    try:
        content = generator.generate_image(prompt, timeout_seconds=IMAGE_TIMEOUT_SECONDS)
        attachment = _save_image(content, reply.chat_id)
    except ModelRefusalError:
        return fail_image(payload, "image_refused")
    except (ModelError, TooManyPixelsError, UnreadableMediaError) as error:
        logger.warning("Image %s failed: %s", reply.id, error)
        return fail_image(payload)
    return _complete_image(payload, attachment)


def _save_image(content: bytes, chat_id: UUID) -> Attachment:
    with TemporaryDirectory(prefix="emcee-image-") as directory:
        source_path = Path(directory, "generated")
        source_path.write_bytes(content)
        return save_attachment_files(process_image(source_path), chat_id, "Emcee")


def _complete_image(payload: JobPayload, attachment: Attachment) -> None:
    locked_reply = lock_pending_message(UUID(payload["message_id"]))
    if locked_reply is None:
        enqueue_file_deletion(attachment.file_keys)
        return fail_image(payload)
    locked_chat, reply = locked_reply
    attachment.sequence_number = reply.sequence_number
    reply.attachment = attachment
    return complete_pending_message(locked_chat, reply)
