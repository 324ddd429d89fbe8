"""Opens untrusted audio and video with FFmpeg, and copies its streams without their tags."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path

import av
from av.container import InputContainer
from av.stream import Disposition, Stream

from emcee_server.attachments.limits import MAX_PIXEL_COUNT, UnreadableMediaError

# Other demuxers, such as those of playlists, would open the files and URLs that an upload names.
_MUXER_BY_DEMUXER = {
    "aac": "adts",
    "aiff": "aiff",
    "asf": "asf",
    "avi": "avi",
    "caf": "caf",
    "flac": "flac",
    "flv": "flv",
    "matroska": "matroska",
    "mov": "mp4",
    "mp3": "mp3",
    "ogg": "ogg",
    "wav": "wav",
}
_INPUT_OPTIONS = {
    "format_whitelist": ",".join(_MUXER_BY_DEMUXER),
    "protocol_whitelist": "file",
    "max_pixels": str(MAX_PIXEL_COUNT),
}
# Puts the index first, so that playback starts before the download ends.
MP4_OUTPUT_OPTIONS = {"movflags": "faststart"}


@contextmanager
def open_container(path: Path) -> Iterator[InputContainer]:
    """FFmpeg's errors inside the block become `UnreadableMediaError`."""
    try:
        with av.open(str(path), options=_INPUT_OPTIONS) as container:
            yield container
    except (av.FFmpegError, ValueError) as error:
        raise UnreadableMediaError from error


def get_muxer_name(source: InputContainer) -> str:
    return _MUXER_BY_DEMUXER[source.format.name.partition(",")[0]]


def list_video_streams(source: InputContainer) -> list[av.VideoStream]:
    """FFmpeg presents cover art as a video stream too. It is a photo, with its own EXIF block."""
    return [
        stream
        for stream in source.streams.video
        if Disposition.attached_pic not in stream.disposition
    ]


def copy_streams(
    source: InputContainer, streams: Sequence[Stream], path: Path, muxer_name: str
) -> None:
    """Leave out the tags and the data tracks, where devices write GPS coordinates."""
    if not streams:
        raise UnreadableMediaError
    options = MP4_OUTPUT_OPTIONS if muxer_name == "mp4" else {}
    with av.open(str(path), "w", muxer_name, options=options) as output:
        copies = {
            stream.index: output.add_stream_from_template(stream, opaque=True) for stream in streams
        }
        for packet in source.demux(*streams):
            # The demuxer ends each stream with an empty packet.
            if packet.size > 0:
                packet.stream = copies[packet.stream_index]
                output.mux(packet)
    # The muxer creates the file at the first packet.
    if not path.exists():
        raise UnreadableMediaError
