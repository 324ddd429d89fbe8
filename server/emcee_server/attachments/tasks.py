from datetime import timedelta
from uuid import UUID

from emcee_server.attachments.cleanup import (
    DELETE_FILES_JOB,
    DELETE_UNCOMMITTED_FILES_JOB,
    delete_orphaned_attachments,
)
from emcee_server.attachments.models import Attachment
from emcee_server.attachments.store import attachment_store_slot
from emcee_server.database import db
from emcee_server.jobs.definitions import JobPayload, handle_job, run_periodically


@handle_job(DELETE_FILES_JOB)
def delete_files(payload: JobPayload) -> None:
    for key in payload["keys"]:
        attachment_store_slot.get().delete_file(key)


@handle_job(DELETE_UNCOMMITTED_FILES_JOB)
def delete_uncommitted_files(payload: JobPayload) -> None:
    if db.session.get(Attachment, UUID(payload["attachment_id"])) is None:
        delete_files(payload)


@run_periodically("attachments.sweep", timedelta(minutes=5))
def sweep_attachments() -> None:
    delete_orphaned_attachments()
