"""Storing attachments, and deciding who may send and read them."""

from io import BytesIO
from pathlib import Path, PurePosixPath
from uuid import UUID, uuid4

import regex
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from emcee_server.attachments.cleanup import (
    enqueue_file_deletion,
    enqueue_uncommitted_file_deletion,
)
from emcee_server.attachments.models import Attachment, FileVariant
from emcee_server.attachments.processed_file import ProcessedFile
from emcee_server.attachments.processing import process_upload
from emcee_server.attachments.store import AttachmentStore, attachment_store_slot
from emcee_server.attachments.threads import run_in_thread
from emcee_server.chats.access import ChatNotFoundError, get_readable_membership
from emcee_server.database import db
from emcee_server.errors import NotFoundError

_RESERVED_NAME_CHARACTERS = regex.compile(r'[/\\:*?"<>|]')


class AttachmentNotFoundError(NotFoundError):
    def __init__(self, attachment_id: UUID) -> None:
        super().__init__("attachment_not_found", f"Attachment {attachment_id} is not available.")


def create_upload(
    source_path: Path,
    chat_id: UUID,
    uploader_id: UUID,
    client_id: UUID,
    file_name: str,
    is_voice: bool = False,
) -> Attachment:
    """Process and store an upload, or return the one already stored under `client_id`."""
    processed_file = run_in_thread(process_upload, source_path, is_voice=is_voice)
    attachment = save_attachment_files(processed_file, chat_id, file_name)
    attachment.uploader_id = uploader_id
    attachment.client_id = client_id
    try:
        with db.session.begin_nested():
            db.session.add(attachment)
    except IntegrityError:
        # A concurrent retry was stored first, or the chat was deleted during the transfer.
        enqueue_file_deletion(attachment.file_keys)
        db.session.commit()
        if stored_attachment := find_upload(chat_id, uploader_id, client_id):
            return stored_attachment
        raise ChatNotFoundError(chat_id) from None
    return attachment


def find_upload(chat_id: UUID, uploader_id: UUID, client_id: UUID) -> Attachment | None:
    return db.session.scalar(
        select(Attachment).filter_by(chat_id=chat_id, uploader_id=uploader_id, client_id=client_id)
    )


def save_attachment_files(
    processed_file: ProcessedFile, chat_id: UUID, file_name: str
) -> Attachment:
    """Commit, write to the store, and return the row for the caller to add."""
    attachment = Attachment(
        id=uuid4(),
        chat_id=chat_id,
        kind=processed_file.kind,
        file_name=_build_file_name(file_name, processed_file.suffix),
        content_type=processed_file.content_type,
        byte_count=processed_file.path.stat().st_size,
        width=processed_file.width,
        height=processed_file.height,
        duration_ms=processed_file.duration_ms,
        waveform=processed_file.waveform,
    )
    enqueue_uncommitted_file_deletion(attachment)
    db.session.commit()
    run_in_thread(_save_files, attachment_store_slot.get(), attachment, processed_file)
    return attachment


def lock_unsent_attachment(chat_id: UUID, uploader_id: UUID, attachment_id: UUID) -> Attachment:
    """The lock keeps the sweep from deleting an attachment while it is being sent."""
    attachment = db.session.scalar(
        select(Attachment)
        .filter_by(id=attachment_id, chat_id=chat_id, uploader_id=uploader_id, sequence_number=None)
        .with_for_update()
    )
    if attachment is None:
        raise AttachmentNotFoundError(attachment_id)
    return attachment


def get_readable_attachment(chat_id: UUID, user_id: UUID, attachment_id: UUID) -> Attachment:
    """Return an attachment whose message `user_id` can read."""
    viewer = get_readable_membership(chat_id, user_id)
    query = select(Attachment).where(
        Attachment.id == attachment_id,
        Attachment.chat_id == chat_id,
        Attachment.sequence_number.is_not(None),
    )
    if viewer.last_readable_sequence_number is not None:
        query = query.where(Attachment.sequence_number <= viewer.last_readable_sequence_number)
    attachment = db.session.scalar(query)
    if attachment is None:
        raise AttachmentNotFoundError(attachment_id)
    return attachment


def _save_files(
    store: AttachmentStore, attachment: Attachment, processed_file: ProcessedFile
) -> None:
    with processed_file.path.open("rb") as content:
        store.save_file(attachment.get_file_key(FileVariant.ORIGINAL), content)
    if processed_file.thumbnail is not None:
        thumbnail_key = attachment.get_file_key(FileVariant.THUMBNAIL)
        store.save_file(thumbnail_key, BytesIO(processed_file.thumbnail))


def _build_file_name(uploaded_name: str, suffix: str | None) -> str:
    """Return a name that is one path segment on every platform."""
    name = _RESERVED_NAME_CHARACTERS.sub("_", uploaded_name).strip(". ") or "file"
    return name if suffix is None else PurePosixPath(name).stem + suffix
