"""Decides from its content what an upload is. Its name and its declared type are ignored."""

import re
from pathlib import Path

import filetype

from emcee_server.attachments.camera_files import erase_coordinates, is_camera_file
from emcee_server.attachments.images import process_image
from emcee_server.attachments.limits import UnreadableMediaError
from emcee_server.attachments.media_files import process_media_file
from emcee_server.attachments.models import AttachmentKind
from emcee_server.attachments.processed_file import ProcessedFile
from emcee_server.attachments.videos import has_playable_video, process_video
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
    "audio/x-caf",
    "audio/x-flac",
    "audio/x-wav",
    "video/x-flv",
    "video/x-matroska",
    "video/x-ms-wmv",
    "video/x-msvideo",
}
# `filetype` takes a text such as "GIFT LIST" or "FORMAT: AIFF" for media. In a real file within the
# size limit, a version or a length after these letters has a byte that text does not have.
_TEXT_HEADER = re.compile(rb"GIF(?!8[79]a)|(ID3|M4A |OggS|fLaC|FORM|RIFF)[^\0-\x08\xff]*\Z")
# `filetype` misses these formats.
_SIGNATURE_BY_CONTENT_TYPE = {
    "audio/x-aiff": re.compile(rb"FORM....AIFC", re.DOTALL),
    "audio/x-caf": re.compile(rb"caff\0\x01"),
    "video/3gpp": re.compile(rb"\0...ftyp3g", re.DOTALL),
}
# The signature of an MP3 or AAC stream without a leading tag is two bytes, so other data matches.
_FRAME_SIGNATURE = b"\xff"


def process_upload(source_path: Path, *, is_voice: bool = False) -> ProcessedFile:
    """Write the result beside `source_path`. This blocks, so call it through `run_in_thread`."""
    if is_voice:
        return process_voice(source_path)
    with source_path.open("rb") as file:
        header = file.read(12)
    content_type = _detect_content_type(source_path, header)
    if content_type in _IMAGE_TYPES:
        return process_image(source_path)
    if content_type in _VIDEO_TYPES and has_playable_video(source_path):
        return process_video(source_path, content_type)
    if content_type in _VIDEO_TYPES | _MEDIA_FILE_TYPES:
        try:
            return process_media_file(source_path, content_type)
        except UnreadableMediaError:
            if not header.startswith(_FRAME_SIGNATURE):
                raise
    if is_camera_file(source_path):
        erase_coordinates(source_path)
    return ProcessedFile(AttachmentKind.FILE, source_path, content_type)


def _detect_content_type(path: Path, header: bytes) -> str:
    if _TEXT_HEADER.match(header):
        return GENERIC_CONTENT_TYPE
    for content_type, signature in _SIGNATURE_BY_CONTENT_TYPE.items():
        if signature.match(header):
            return content_type
    return filetype.guess_mime(str(path)) or GENERIC_CONTENT_TYPE
