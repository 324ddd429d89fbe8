"""Opens untrusted audio and video with FFmpeg."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import av
from av.container import InputContainer

from emcee_server.attachments.limits import MAX_PIXEL_COUNT, UnreadableMediaError

# Other demuxers, such as those of playlists, would open the files and URLs that an upload names.
_INPUT_OPTIONS = {
    "format_whitelist": "mov,matroska,ogg,wav",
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
