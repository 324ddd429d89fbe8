"""Decides from its content what an upload is. Its name and its declared type are ignored."""

from contextlib import suppress
from pathlib import Path

from emcee_server.attachments.audio_chunks import is_chunked_audio, remove_metadata_chunks
from emcee_server.attachments.camera_files import erase_coordinates, is_camera_file
from emcee_server.attachments.content_types import detect_content_type
from emcee_server.attachments.images import process_image
from emcee_server.attachments.limits import UnreadableMediaError
from emcee_server.attachments.media_files import process_media_file
from emcee_server.attachments.models import AttachmentKind
from emcee_server.attachments.mp4_boxes import erase_metadata_boxes
from emcee_server.attachments.processed_file import ProcessedFile
from emcee_server.attachments.stream_tags import is_audio_stream, remove_stream_tags
from emcee_server.attachments.videos import has_video_stream, process_video
from emcee_server.attachments.voice import process_voice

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
_MP4_TYPES = {"audio/mp4", "video/3gpp", "video/mp4", "video/quicktime", "video/x-m4v"}
# Only FFmpeg removes the tags of these, so a file that it cannot copy is refused.
_CONTAINER_TYPES = {
    "audio/basic",
    "audio/ogg",
    "audio/x-flac",
    "audio/x-w64",
    "audio/x-wav",
    "video/webm",
    "video/x-flv",
    "video/x-matroska",
    "video/x-ms-wmv",
    "video/x-msvideo",
}
_FRAME_STREAM_TYPES = {"audio/aac", "audio/mpeg"}


def process_upload(source_path: Path, *, is_voice: bool = False) -> ProcessedFile:
    """Change `source_path` or write beside it. This blocks, so call it through `run_in_thread`."""
    if is_voice:
        return process_voice(source_path)
    content_type = detect_content_type(source_path)
    if is_audio_stream(source_path):
        remove_stream_tags(source_path)
        # An ID3 tag can precede any audio format, and hides its signature.
        content_type = detect_content_type(source_path, default=content_type)
    if content_type in _IMAGE_TYPES:
        return process_image(source_path)
    if content_type in _VIDEO_TYPES and has_video_stream(source_path):
        return process_video(source_path, content_type)
    return _process_file(source_path, content_type)


def _process_file(source_path: Path, content_type: str) -> ProcessedFile:
    """Remove the metadata of an upload that the app offers as a download."""
    if is_chunked_audio(source_path):
        remove_metadata_chunks(source_path)
    elif is_camera_file(source_path):
        erase_coordinates(source_path)
    elif content_type in _CONTAINER_TYPES:
        return process_media_file(source_path, content_type)
    elif content_type in _MP4_TYPES:
        with suppress(UnreadableMediaError):
            return process_media_file(source_path, content_type)
        erase_metadata_boxes(source_path)
    elif content_type in _FRAME_STREAM_TYPES:
        # The copy drops tags between frames. The signature has two bytes, so other files match.
        with suppress(UnreadableMediaError):
            return process_media_file(source_path, content_type)
    return ProcessedFile(AttachmentKind.FILE, source_path, content_type)
