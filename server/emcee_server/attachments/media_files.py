"""Removes the tags of audio and video that the app offers as a download and does not play."""

from pathlib import Path

from emcee_server.attachments.containers import (
    copy_streams,
    get_muxer_name,
    list_video_streams,
    open_container,
)
from emcee_server.attachments.models import AttachmentKind
from emcee_server.attachments.processed_file import ProcessedFile

# FFmpeg reads these with the demuxer of a more general format.
_MUXER_BY_CONTENT_TYPE = {
    "audio/mp4": "ipod",
    "video/3gpp": "3gp",
    "video/quicktime": "mov",
    "video/webm": "webm",
}


def process_media_file(source_path: Path, content_type: str) -> ProcessedFile:
    """Copy every picture, sound and subtitle track into a new container of the same format."""
    path = source_path.with_name("media")
    with open_container(source_path) as source:
        streams = [*list_video_streams(source), *source.streams.audio]
        muxer_name = _MUXER_BY_CONTENT_TYPE.get(content_type) or get_muxer_name(source)
        # In an MP4 file, text tracks hold chapter names or a camera's telemetry.
        if muxer_name == "matroska":
            streams += source.streams.subtitles
        copy_streams(source, streams, path, muxer_name)
    return ProcessedFile(AttachmentKind.FILE, path, content_type)
