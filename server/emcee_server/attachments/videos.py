"""Copies a video's picture and sound into a new container, which drops its location."""

from collections.abc import Sequence
from pathlib import Path

import av
from av.container import InputContainer
from av.stream import Stream
from PIL import Image

from emcee_server.attachments.containers import MP4_OUTPUT_OPTIONS, open_container
from emcee_server.attachments.images import render_thumbnail
from emcee_server.attachments.limits import (
    MAX_PIXEL_COUNT,
    TooManyPixelsError,
    UnreadableMediaError,
)
from emcee_server.attachments.models import AttachmentKind
from emcee_server.attachments.processed_file import ProcessedFile
from emcee_server.schemas import MAX_DATABASE_INTEGER


def has_video_stream(path: Path) -> bool:
    with open_container(path) as container:
        return bool(container.streams.video)


def process_video(source_path: Path, source_content_type: str) -> ProcessedFile:
    format_name = "webm" if source_content_type == "video/webm" else "mp4"
    path = source_path.with_name(f"video.{format_name}")
    with open_container(source_path) as source:
        poster = _decode_first_frame(source)
    with open_container(source_path) as source:
        streams = [source.streams.video[0], *source.streams.audio[:1]]
        _copy_streams(source, streams, path, MP4_OUTPUT_OPTIONS if format_name == "mp4" else {})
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


def process_matroska(source_path: Path, content_type: str) -> ProcessedFile:
    """iOS cannot play Matroska, so it stays a file, with all its sound and subtitle tracks."""
    path = source_path.with_name("video.mkv")
    with open_container(source_path) as source:
        streams = [*source.streams.video, *source.streams.audio, *source.streams.subtitles]
        if not streams:
            raise UnreadableMediaError
        _copy_streams(source, streams, path, {})
    if not path.exists():
        raise UnreadableMediaError
    return ProcessedFile(AttachmentKind.FILE, path, content_type)


def _decode_first_frame(source: InputContainer) -> Image.Image:
    stream = source.streams.video[0]
    if stream.cctx is None:
        raise UnreadableMediaError
    if stream.cctx.width * stream.cctx.height > MAX_PIXEL_COUNT:
        raise TooManyPixelsError
    frame = next(source.decode(stream), None)
    if frame is None:
        raise UnreadableMediaError
    return frame.to_image().rotate(frame.rotation, expand=True)


def _copy_streams(
    source: InputContainer, streams: Sequence[Stream], path: Path, options: dict[str, str]
) -> None:
    """Leave out the tags and the data tracks, where cameras write GPS coordinates."""
    with av.open(str(path), "w", options=options) as output:
        copies = {
            stream.index: output.add_stream_from_template(stream, opaque=True) for stream in streams
        }
        for packet in source.demux(*streams):
            # The demuxer ends each stream with an empty packet.
            if packet.size > 0:
                packet.stream = copies[packet.stream_index]
                output.mux(packet)
