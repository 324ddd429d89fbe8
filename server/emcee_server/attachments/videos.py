"""Copies a video's picture and sound into a new container, which drops its location."""

from pathlib import Path

import av
from av.container import InputContainer
from PIL import Image

from emcee_server.attachments.containers import copy_streams, list_video_streams, open_container
from emcee_server.attachments.images import render_thumbnail
from emcee_server.attachments.limits import (
    MAX_PIXEL_COUNT,
    TooManyPixelsError,
    UnreadableMediaError,
)
from emcee_server.attachments.models import AttachmentKind
from emcee_server.attachments.processed_file import ProcessedFile
from emcee_server.schemas import MAX_DATABASE_INTEGER


def has_playable_video(path: Path) -> bool:
    """H.263, the codec of old phones' 3GP files, is not playable, because MP4 cannot hold it."""
    with open_container(path) as container:
        streams = list_video_streams(container)
        return any(stream.cctx and stream.cctx.name != "h263" for stream in streams)


def process_video(source_path: Path, source_content_type: str) -> ProcessedFile:
    format_name = "webm" if source_content_type == "video/webm" else "mp4"
    path = source_path.with_name(f"video.{format_name}")
    with open_container(source_path) as source:
        poster = _decode_first_frame(source)
    with open_container(source_path) as source:
        streams = [list_video_streams(source)[0], *source.streams.audio[:1]]
        copy_streams(source, streams, path, format_name)
    with open_container(path) as copy:
        duration_ms = (copy.duration or 0) * 1000 // av.time_base
    return ProcessedFile(
        AttachmentKind.VIDEO,
        path,
        f"video/{format_name}",
        path.suffix,
        thumbnail=render_thumbnail(poster),
        width=poster.width,
        height=poster.height,
        duration_ms=duration_ms if 0 < duration_ms <= MAX_DATABASE_INTEGER else None,
    )


def _decode_first_frame(source: InputContainer) -> Image.Image:
    stream = list_video_streams(source)[0]
    if stream.cctx is None:
        raise UnreadableMediaError
    if stream.cctx.width * stream.cctx.height > MAX_PIXEL_COUNT:
        raise TooManyPixelsError
    frame = next(source.decode(stream), None)
    if frame is None:
        raise UnreadableMediaError
    return frame.to_image().rotate(frame.rotation, expand=True)
