"""Decides from its content what an upload is. Its name and its declared type are ignored."""

import re
from contextlib import suppress
from pathlib import Path

import filetype

from emcee_server.attachments.camera_files import erase_coordinates, is_camera_file
from emcee_server.attachments.images import process_image
from emcee_server.attachments.limits import UnreadableMediaError
from emcee_server.attachments.media_files import process_media_file
from emcee_server.attachments.models import AttachmentKind
from emcee_server.attachments.processed_file import ProcessedFile
from emcee_server.attachments.videos import has_video_stream, process_video
from emcee_server.attachments.voice import process_voice

GENERIC_CONTENT_TYPE = "application/octet-stream"

_IMAGE_TYPES = {
    "image/apng",
    "image/avif",
    "image/gif",
    "image/heic",
    "image/jpeg",
    "image/png",
    "image/webp",
}
_VIDEO_TYPES = {"video/3gpp", "video/mp4", "video/quicktime", "video/webm", "video/x-m4v"}
# The other audio and video formats that have tags.
_MEDIA_FILE_TYPES = {
    "audio/aac",
    "audio/mp4",
    "audio/mpeg",
    "audio/ogg",
    "audio/x-aiff",
    "audio/x-flac",
    "audio/x-wav",
    "video/x-flv",
    "video/x-ms-wmv",
    "video/x-msvideo",
}
# `filetype` takes any file that starts with "ID3" for an MP3. A tag's fourth byte is 2, 3 or 4.
_FALSE_ID3_SIGNATURE = re.compile(rb"ID3[^\x02-\x04]")


def process_upload(source_path: Path, *, is_voice: bool = False) -> ProcessedFile:
    """Write the result beside `source_path`. This blocks, so call it through `run_in_thread`."""
    if is_voice:
        return process_voice(source_path)
    content_type = _detect_content_type(source_path)
    if content_type in _IMAGE_TYPES:
        return process_image(source_path)
    if content_type in _VIDEO_TYPES and has_video_stream(source_path):
        return process_video(source_path, content_type)
    if content_type == "video/x-matroska":
        return process_media_file(source_path, content_type)
    if content_type in _VIDEO_TYPES | _MEDIA_FILE_TYPES:
        # Some of these signatures have only two bytes, so a file of another kind can match.
        with suppress(UnreadableMediaError):
            return process_media_file(source_path, content_type)
    if is_camera_file(source_path):
        erase_coordinates(source_path)
    return ProcessedFile(AttachmentKind.FILE, source_path, content_type)


def _detect_content_type(path: Path) -> str:
    with path.open("rb") as file:
        if _FALSE_ID3_SIGNATURE.match(file.read(4)):
            return GENERIC_CONTENT_TYPE
    return filetype.guess_mime(str(path)) or GENERIC_CONTENT_TYPE
