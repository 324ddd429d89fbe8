"""Moves files over HTTP in chunks, so that no whole file is held in memory."""

import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from flask import Response, request, send_file
from werkzeug.exceptions import RequestEntityTooLarge

from emcee_server.attachments.limits import MAX_UPLOAD_BYTES, FileTooLargeError
from emcee_server.attachments.store import attachment_store_slot
from emcee_server.database import db
from emcee_server.errors import InvalidInputError, NotFoundError

BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}
# The OpenAPI descriptions of an upload and of a download.
BINARY_BODY: dict[str, Any] = {"content": {"application/octet-stream": BINARY_CONTENT}}
FILE_RESPONSE: dict[str, Any] = {
    "description": "The file, in its own media type.",
    "content": {"*/*": BINARY_CONTENT},
}


@contextmanager
def receive_upload() -> Iterator[Path]:
    """Commit, then stream the request's body into a temporary directory and yield its path."""
    db.session.commit()
    # Werkzeug refuses a chunked body that reaches its limit, so one more byte is allowed there.
    request.max_content_length = MAX_UPLOAD_BYTES + 1
    with TemporaryDirectory(prefix="emcee-upload-") as directory:
        path = Path(directory, "upload")
        try:
            with path.open("wb") as file:
                shutil.copyfileobj(request.stream, file)
        except RequestEntityTooLarge as error:
            raise FileTooLargeError from error
        byte_count = path.stat().st_size
        if byte_count > MAX_UPLOAD_BYTES:
            raise FileTooLargeError
        # gunicorn reports a connection that the client closed as the end of the body.
        if byte_count < (request.content_length or 0):
            raise InvalidInputError("upload_incomplete", f"The body ended at byte {byte_count}.")
        if byte_count == 0:
            raise InvalidInputError("file_empty", "The body is empty.")
        yield path


def send_stored_file(
    key: str, content_type: str, *, max_age_seconds: int, download_name: str | None = None
) -> Response:
    """Answer with the file or the requested range. With `download_name`, a browser saves it."""
    try:
        file = attachment_store_slot.get().open_file(key)
    except FileNotFoundError as error:
        raise NotFoundError("attachment_not_found", f"The store has no file {key}.") from error
    byte_count = file.seek(0, os.SEEK_END)
    file.seek(0)
    response = send_file(
        file,
        content_type,
        as_attachment=download_name is not None,
        download_name=download_name or key,
        conditional=False,
    )
    response.content_length = byte_count
    response.headers["Cache-Control"] = f"private, max-age={max_age_seconds}"
    response.headers["Content-Security-Policy"] = "default-src 'none'; sandbox"
    try:
        response.make_conditional(request, accept_ranges=True, complete_length=byte_count)
    except Exception:
        file.close()
        raise
    return response
