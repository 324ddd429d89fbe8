"""Removes the ID3 and APE tags that surround an audio stream, without reading the stream."""

import re
import struct
from pathlib import Path

from emcee_server.attachments.limits import UnreadableMediaError

_ID3V2_HEADER = re.compile(rb"ID3[\x02-\x04]\0(?P<flags>.)(?P<size>[\0-\x7f]{4})", re.DOTALL)
# An MPEG audio or ADTS frame, but no UTF-16 byte order mark; then AC-3, Monkey's Audio, Musepack,
# TAK, True Audio and WavPack.
_STREAM_SIGNATURE = re.compile(rb"\xff[\xe0-\xfd]|\x0b\x77|MAC .\x0f|MPCK|MP\+|tBaK|TTA1|wvpk")
_ID3V2_HEADER_SIZE = 10
_ID3V2_HAS_FOOTER = 0x10
_ID3V1_SIZE = 128
# The signature, the version, the size without the header, the item count and the flags.
_APE_FOOTER = struct.Struct("<8sIIII8x")
_APE_HAS_HEADER = 1 << 31


def is_audio_stream(path: Path) -> bool:
    """A file of another kind can match. It has no such tags, so `remove_stream_tags` keeps it."""
    with path.open("rb") as file:
        header = file.read(_ID3V2_HEADER_SIZE)
    return bool(_ID3V2_HEADER.match(header) or _STREAM_SIGNATURE.match(header))


def remove_stream_tags(path: Path) -> None:
    """Raise `UnreadableMediaError` if the tags leave no stream."""
    content = path.read_bytes()
    start_offset, end_offset = 0, len(content)
    while tag_size := _measure_leading_tag(content, start_offset):
        start_offset += tag_size
    while tag_size := _measure_trailing_tag(content, end_offset):
        end_offset -= tag_size
    if start_offset >= end_offset:
        raise UnreadableMediaError
    path.write_bytes(content[start_offset:end_offset])


def _measure_leading_tag(content: bytes, offset: int) -> int:
    """Return the size of the ID3v2 tag at `offset`, or 0."""
    header = _ID3V2_HEADER.match(content, offset)
    if header is None:
        return 0
    # The size has 7 bits in each byte.
    body_size = sum(byte << 7 * index for index, byte in enumerate(reversed(header["size"])))
    footer_size = _ID3V2_HEADER_SIZE if header["flags"][0] & _ID3V2_HAS_FOOTER else 0
    return _ID3V2_HEADER_SIZE + body_size + footer_size


def _measure_trailing_tag(content: bytes, end_offset: int) -> int:
    """Return the size of the APE or ID3v1 tag that ends at `end_offset`, or 0."""
    footer_offset = end_offset - _APE_FOOTER.size
    if footer_offset >= 0 and content.startswith(b"APETAGEX", footer_offset):
        _, _, size, _, flags = _APE_FOOTER.unpack_from(content, footer_offset)
        return int(size) + (_APE_FOOTER.size if flags & _APE_HAS_HEADER else 0)
    if end_offset >= _ID3V1_SIZE and content.startswith(b"TAG", end_offset - _ID3V1_SIZE):
        return _ID3V1_SIZE
    return 0
