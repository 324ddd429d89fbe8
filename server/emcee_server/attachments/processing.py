"""Decides from its content what an upload is. Its name and its declared type are ignored."""

from pathlib import Path

import filetype

from emcee_server.attachments.camera_files import erase_coordinates, is_camera_file
from emcee_server.attachments.images import process_image
from emcee_server.attachments.models import AttachmentKind
from emcee_server.attachments.processed_file import ProcessedFile
from emcee_server.attachments.videos import has_video_stream, process_matroska, process_video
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


def process_upload(source_path: Path, *, is_voice: bool = False) -> ProcessedFile:
    """Write the result beside `source_path`. This blocks, so call it through `run_in_thread`."""
    if is_voice:
        return process_voice(source_path)
    content_type = filetype.guess_mime(str(source_path)) or GENERIC_CONTENT_TYPE
    if content_type in _IMAGE_TYPES:
        return process_image(source_path)
    if content_type in _VIDEO_TYPES and has_video_stream(source_path):
        return process_video(source_path, content_type)
    if content_type == "video/x-matroska":
        return process_matroska(source_path, content_type)
    if is_camera_file(source_path):
        erase_coordinates(source_path)
    return ProcessedFile(AttachmentKind.FILE, source_path, content_type)
