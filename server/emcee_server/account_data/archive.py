"""A user's data and files as a ZIP archive, streamed so that no whole file is held in memory."""

import json
from collections.abc import Iterator
from contextlib import suppress
from io import BytesIO
from typing import BinaryIO
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from sqlalchemy import select

from emcee_server.account_data.avatars import find_avatar_file_key
from emcee_server.account_data.export import build_export
from emcee_server.account_data.schemas import AccountExportSchema
from emcee_server.accounts.models import User
from emcee_server.attachments.models import Attachment, FileVariant
from emcee_server.attachments.store import AttachmentStore, attachment_store_slot
from emcee_server.attachments.threads import run_in_thread
from emcee_server.clock import get_current_time
from emcee_server.database import db

CHUNK_BYTE_COUNT = 1024 * 1024


class _ChunkBuffer:
    """Collects what `ZipFile` writes. It has no `seek`, so `ZipFile` only appends."""

    def __init__(self) -> None:
        self._buffer = BytesIO()

    def write(self, data: bytes, /) -> int:
        return self._buffer.write(data)

    def flush(self) -> None:
        pass

    def close(self) -> None:
        pass

    def take_chunk(self) -> bytes:
        chunk = self._buffer.getvalue()
        self._buffer = BytesIO()
        return chunk


def get_archive_name() -> str:
    return f"emcee-data-{get_current_time():%Y-%m-%d}.zip"


def stream_archive(user: User) -> Iterator[bytes]:
    """Query the database now, and return chunks that are read without a connection."""
    export = AccountExportSchema().dump(build_export(user))
    document = json.dumps(export, indent=2, ensure_ascii=False, default=str)
    return _generate_chunks(document, _get_file_keys_by_path(user), attachment_store_slot.get())


def _get_file_keys_by_path(user: User) -> dict[str, str]:
    attachments = db.session.scalars(select(Attachment).filter_by(uploader_id=user.id))
    file_keys = {
        f"attachments/{item.id}/{item.file_name}": item.get_file_key(FileVariant.ORIGINAL)
        for item in attachments
    }
    if avatar_key := find_avatar_file_key(user):
        file_keys["profile-photo.webp"] = avatar_key
    return file_keys


def _generate_chunks(
    document: str, file_keys_by_path: dict[str, str], store: AttachmentStore
) -> Iterator[bytes]:
    output = _ChunkBuffer()
    with ZipFile(output, "w") as archive:
        run_in_thread(archive.writestr, _create_entry("data.json"), document)
        for path, file_key in file_keys_by_path.items():
            # The user can delete a message during the download.
            with suppress(FileNotFoundError), store.open_file(file_key) as source:
                yield from _copy_file(source, archive, path, output)
    yield output.take_chunk()


def _copy_file(
    source: BinaryIO, archive: ZipFile, path: str, output: _ChunkBuffer
) -> Iterator[bytes]:
    with archive.open(_create_entry(path), "w") as destination:
        while data := source.read(CHUNK_BYTE_COUNT):
            run_in_thread(destination.write, data)
            yield output.take_chunk()


def _create_entry(path: str) -> ZipInfo:
    entry = ZipInfo(path, get_current_time().timetuple()[:6])
    # A streamed entry's size follows its data. Java's reader accepts that only if it is deflated.
    entry.compress_type = ZIP_DEFLATED
    return entry
