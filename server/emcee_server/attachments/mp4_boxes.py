"""Overwrites the metadata of MP4, MOV and 3GP audio whose codec FFmpeg cannot copy.

No byte moves, so the offsets of the samples stay valid.
"""

import struct
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

from emcee_server.attachments.limits import UnreadableMediaError

_FILE = b""
# The boxes that playback needs, by the type of their parent.
_KEPT_TYPES_BY_PARENT = {
    _FILE: {b"ftyp", b"moov", b"mdat", b"moof", b"mfra", b"sidx", b"styp"},
    b"moov": {b"mvhd", b"trak", b"mvex", b"iods", b"pssh"},
    b"trak": {b"tkhd", b"tref", b"edts", b"mdia"},
    b"mdia": {b"mdhd", b"hdlr", b"minf"},
}
_HEADER = struct.Struct(">I4s")
_LARGE_SIZE = struct.Struct(">Q")
_HANDLER_TYPE = struct.Struct("8x4s")
# Bounds the work that a malformed file can cause.
_MAX_BOX_COUNT = 100_000


@dataclass(frozen=True)
class _Box:
    type: bytes
    parent_type: bytes
    offset: int
    body_offset: int
    end_offset: int


def erase_metadata_boxes(path: Path) -> None:
    """Raise `UnreadableMediaError` unless every track is sound: another can hold coordinates."""
    content = bytearray(path.read_bytes())
    try:
        boxes = _list_boxes(content)
        handler_types = {
            _HANDLER_TYPE.unpack_from(content, box.body_offset)[0]
            for box in boxes
            if (box.parent_type, box.type) == (b"mdia", b"hdlr")
        }
    except struct.error as error:
        raise UnreadableMediaError from error
    if handler_types != {b"soun"}:
        raise UnreadableMediaError
    for box in boxes:
        if box.type not in _KEPT_TYPES_BY_PARENT[box.parent_type]:
            size = box.end_offset - box.offset
            content[box.offset : box.end_offset] = _HEADER.pack(size, b"free").ljust(size, b"\0")
    path.write_bytes(content)


def _list_boxes(content: bytearray) -> list[_Box]:
    boxes = list(islice(_iterate_boxes(content, _FILE, 0, len(content)), _MAX_BOX_COUNT + 1))
    if len(boxes) > _MAX_BOX_COUNT:
        raise UnreadableMediaError
    return boxes


def _iterate_boxes(
    content: bytearray, parent_type: bytes, offset: int, end_offset: int
) -> Iterator[_Box]:
    """Yield the boxes in the range, and those inside each one that is a kept parent."""
    while offset + _HEADER.size <= end_offset:
        size, box_type = _HEADER.unpack_from(content, offset)
        body_offset = offset + _HEADER.size
        if size == 0:
            size = end_offset - offset
        elif size == 1:
            [size] = _LARGE_SIZE.unpack_from(content, body_offset)
            body_offset += _LARGE_SIZE.size
        if not body_offset <= offset + size <= end_offset:
            raise UnreadableMediaError
        yield _Box(box_type, parent_type, offset, body_offset, offset + size)
        if box_type in _KEPT_TYPES_BY_PARENT[parent_type] and box_type in _KEPT_TYPES_BY_PARENT:
            yield from _iterate_boxes(content, box_type, body_offset, offset + size)
        offset += size
