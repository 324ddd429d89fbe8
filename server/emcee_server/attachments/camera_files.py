"""Overwrites the coordinates in TIFF and camera RAW files, which re-encoding would degrade.

All of these formats keep their EXIF data in TIFF directories. No byte moves, so every offset in
the file stays valid.
"""

import re
import struct
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

from PIL import ExifTags

from emcee_server.attachments.limits import UnreadableMediaError

# TIFF and BigTIFF, and thereby DNG, CR2, NEF and ARW; then ORF and RW2.
_TIFF_SIGNATURE = re.compile(rb"II[*+]\0|MM\0[*+]|IIR[OS]\x08\0|IIU\0")
# RAF and CR3.
_CONTAINER_SIGNATURE = re.compile(rb"FUJIFILMCCD-RAW|\0...ftypcrx ", re.DOTALL)
# The EXIF block of a preview JPEG, or the box of a CR3 file whose first directory is the GPS one.
_EMBEDDED_TIFF = re.compile(rb"(?:Exif\0\0|(?P<gps_box>CMT4))(?=II\*\0|MM\0\*)")
_XMP_START, _XMP_END = b"<x:xmpmeta", b"</x:xmpmeta>"

_BIG_TIFF_VERSION = 43
_VALUE_SIZE_BY_TYPE = {1: 1, 2: 1, 3: 2, 4: 4, 5: 8, 7: 1, 9: 4, 10: 8, 11: 4, 12: 8}
# These bound the work that a malformed file can cause.
_MAX_BLOCK_COUNT = 16
_MAX_DIRECTORY_COUNT = 1000
_MAX_ENTRY_COUNT = 256
_MAX_GPS_VALUE_SIZE = 1024


def is_camera_file(path: Path) -> bool:
    with path.open("rb") as file:
        header = file.read(16)
    return bool(_TIFF_SIGNATURE.match(header) or _CONTAINER_SIGNATURE.match(header))


def erase_coordinates(path: Path) -> None:
    """Empty the file's GPS directories and XMP packets, or raise `UnreadableMediaError`."""
    content = bytearray(path.read_bytes())
    try:
        if _TIFF_SIGNATURE.match(content):
            _TiffBlock(memoryview(content)).erase_gps_directories()
        for match in list(islice(_EMBEDDED_TIFF.finditer(content), _MAX_BLOCK_COUNT)):
            block = _TiffBlock(memoryview(content)[match.end() :])
            if match["gps_box"]:
                block.erase_directory(block.first_directory_offset)
            else:
                block.erase_gps_directories()
    except (struct.error, OverflowError) as error:
        raise UnreadableMediaError from error
    _erase_xmp_packets(content)
    path.write_bytes(content)


@dataclass(frozen=True)
class _Entry:
    tag: int
    value_size: int
    # The value itself if it fits into the size of an offset.
    value_offset: int


class _TiffBlock:
    """A TIFF header and what follows it. Offsets are relative to the header."""

    def __init__(self, content: memoryview) -> None:
        self._content = content
        byte_order = "<" if bytes(content[:2]) == b"II" else ">"
        is_big = struct.unpack_from(f"{byte_order}H", content, 2) == (_BIG_TIFF_VERSION,)
        self._count_format = struct.Struct(byte_order + ("Q" if is_big else "H"))
        self._entry_format = struct.Struct(byte_order + ("HHQQ" if is_big else "HHII"))
        self._offset_format = struct.Struct(byte_order + ("Q" if is_big else "I"))
        self.first_directory_offset = self._read_offset(8 if is_big else 4)

    def erase_gps_directories(self) -> None:
        gps_offsets = {
            entry.value_offset
            for entry in self._iterate_page_entries()
            if entry.tag == ExifTags.IFD.GPSInfo and entry.value_offset > 0
        }
        if len(gps_offsets) > _MAX_DIRECTORY_COUNT:
            raise UnreadableMediaError
        for offset in gps_offsets:
            self.erase_directory(offset)

    def erase_directory(self, offset: int) -> None:
        """Zeros read as a directory with no entries and no successor."""
        entries, end_offset = self._read_directory(offset)
        for entry in entries:
            if entry.value_size > _MAX_GPS_VALUE_SIZE:
                raise UnreadableMediaError
            if entry.value_size > self._offset_format.size:
                self._write_zeros(entry.value_offset, entry.value_size)
        self._write_zeros(offset, end_offset - offset)

    def _iterate_page_entries(self) -> Iterator[_Entry]:
        offset = self.first_directory_offset
        for _ in range(_MAX_DIRECTORY_COUNT):
            entries, end_offset = self._read_directory(offset)
            yield from entries
            offset = self._read_offset(end_offset)
            if offset == 0:
                return
        raise UnreadableMediaError

    def _read_directory(self, offset: int) -> tuple[list[_Entry], int]:
        """Return the entries and the offset at which they end."""
        [entry_count] = self._count_format.unpack_from(self._content, offset)
        if entry_count > _MAX_ENTRY_COUNT:
            raise UnreadableMediaError
        start_offset = offset + self._count_format.size
        end_offset = start_offset + entry_count * self._entry_format.size
        rows = self._entry_format.iter_unpack(self._content[start_offset:end_offset])
        entries = [
            _Entry(tag, value_count * _VALUE_SIZE_BY_TYPE.get(value_type, 1), value_offset)
            for tag, value_type, value_count, value_offset in rows
        ]
        return entries, end_offset

    def _read_offset(self, offset: int) -> int:
        return int(self._offset_format.unpack_from(self._content, offset)[0])

    def _write_zeros(self, offset: int, byte_count: int) -> None:
        struct.pack_into(f"{byte_count}x", self._content, offset)


def _erase_xmp_packets(content: bytearray) -> None:
    end = 0
    while (start := content.find(_XMP_START, end)) != -1:
        end = content.find(_XMP_END, start)
        if end == -1:
            return
        end += len(_XMP_END)
        content[start:end] = b" " * (end - start)
