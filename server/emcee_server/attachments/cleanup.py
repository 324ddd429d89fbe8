"""Removes attachments. A job deletes the files, so a rolled-back removal loses nothing."""

from datetime import timedelta

from sqlalchemy import or_, select

from emcee_server.attachments.models import Attachment
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.jobs.definitions import JobType
from emcee_server.jobs.service import enqueue_job

UNSENT_LIFETIME = timedelta(days=1)
# Longer than any request or job can take between writing the files and committing their row.
UNCOMMITTED_LIFETIME = timedelta(hours=1)
SWEEP_BATCH_SIZE = 1000

DELETE_FILES_JOB = JobType("attachments.delete_files", max_attempts=10)
DELETE_UNCOMMITTED_FILES_JOB = JobType("attachments.delete_uncommitted_files", max_attempts=10)


def enqueue_file_deletion(keys: list[str]) -> None:
    enqueue_job(DELETE_FILES_JOB, {"keys": keys})


def enqueue_uncommitted_file_deletion(attachment: Attachment) -> None:
    """Have the files of a new `attachment` deleted later, unless its row exists by then."""
    enqueue_job(
        DELETE_UNCOMMITTED_FILES_JOB,
        {"attachment_id": str(attachment.id), "keys": attachment.file_keys},
        due_at=get_current_time() + UNCOMMITTED_LIFETIME,
    )


def delete_attachment(attachment: Attachment) -> None:
    enqueue_file_deletion(attachment.file_keys)
    db.session.delete(attachment)


def delete_orphaned_attachments() -> None:
    """Delete the attachments of deleted chats, and uploads that were never sent."""
    is_expired = Attachment.created_at <= get_current_time() - UNSENT_LIFETIME
    orphans = db.session.scalars(
        select(Attachment)
        .where(or_(Attachment.chat_id.is_(None), Attachment.sequence_number.is_(None) & is_expired))
        .limit(SWEEP_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for attachment in orphans.all():
        delete_attachment(attachment)
