"""Removes the metadata chunks of WAV, AIFF, AIFC and CAF files, whatever their codec.

Each of these formats is a header and a list of chunks that hold no offsets into each other.
"""

import re
import struct
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

from emcee_server.attachments.limits import UnreadableMediaError


@dataclass(frozen=True)
class _Format:
    # Matches the whole file header.
    signature: re.Pattern[bytes]
    # A chunk's id and the size of its body.
    chunk_header: struct.Struct
    # The chunks that a decoder needs besides the samples.
    decoder_chunk_ids: set[bytes]
    samples_chunk_id: bytes
    # IFF pads each chunk to an even size, and nests them all in one chunk.
    is_iff: bool


@dataclass(frozen=True)
class _Chunk:
    id: bytes
    # With the chunk's header.
    content: bytes


_FORMATS = [
    _Format(
        re.compile(rb"RIFF....WAVE", re.DOTALL),
        struct.Struct("<4sI"),
        decoder_chunk_ids={b"fmt ", b"fact"},
        samples_chunk_id=b"data",
        is_iff=True,
    ),
    _Format(
        re.compile(rb"FORM....AIF[FC]", re.DOTALL),
        struct.Struct(">4sI"),
        decoder_chunk_ids={b"FVER", b"COMM", b"CHAN", b"wave"},
        samples_chunk_id=b"SSND",
        is_iff=True,
    ),
    _Format(
        re.compile(rb"caff\0\x01\0\0"),
        struct.Struct(">4sQ"),
        decoder_chunk_ids={b"desc", b"chan", b"kuki", b"pakt"},
        samples_chunk_id=b"data",
        is_iff=False,
    ),
]
_CHUNK_ID = re.compile(rb"[ -~]{4}")
# What may follow the last chunk: an appended tag, or padding.
_TRAILER = re.compile(rb"ID3|TAG|APETAGEX|\0*\Z")
# Bounds the work that a malformed file can cause.
_MAX_CHUNK_COUNT = 1000


def is_chunked_audio(path: Path) -> bool:
    with path.open("rb") as file:
        header = file.read(12)
    return any(audio_format.signature.match(header) for audio_format in _FORMATS)


def remove_metadata_chunks(path: Path) -> None:
    """Keep only the chunks that playback needs, or raise `UnreadableMediaError`."""
    content = path.read_bytes()
    for audio_format in _FORMATS:
        if match := audio_format.signature.match(content):
            chunks = list(_iterate_chunks(audio_format, content, match.end()))
            path.write_bytes(_build_file(audio_format, match[0], chunks))
            return


def _build_file(audio_format: _Format, file_header: bytes, chunks: list[_Chunk]) -> bytearray:
    if not any(chunk.id == audio_format.samples_chunk_id for chunk in chunks):
        raise UnreadableMediaError
    content = bytearray(file_header)
    for chunk in chunks:
        if chunk.id in {*audio_format.decoder_chunk_ids, audio_format.samples_chunk_id}:
            content += chunk.content
    if audio_format.is_iff:
        body_size = len(content) - audio_format.chunk_header.size
        audio_format.chunk_header.pack_into(content, 0, file_header[:4], body_size)
    return content


def _iterate_chunks(audio_format: _Format, content: bytes, offset: int) -> Iterator[_Chunk]:
    for _ in range(_MAX_CHUNK_COUNT):
        end_offset = _find_chunk_end(audio_format, content, offset)
        chunk_id = content[offset : offset + 4]
        if chunk_id == audio_format.samples_chunk_id and _is_unfinished(
            audio_format, content, offset
        ):
            yield _Chunk(chunk_id, content[offset:])
            return
        if end_offset is None:
            # Other bytes may be samples that a wrong size leaves outside their chunk.
            if not _TRAILER.match(content, offset):
                raise UnreadableMediaError
            return
        chunk_content, offset = content[offset:end_offset], end_offset
        if audio_format.is_iff and len(chunk_content) % 2 == 1:
            chunk_content += b"\0"
            # Some encoders omit the pad byte.
            if content.startswith(b"\0", offset):
                offset += 1
        yield _Chunk(chunk_id, chunk_content)
    raise UnreadableMediaError


def _is_unfinished(audio_format: _Format, content: bytes, offset: int) -> bool:
    """Return whether the samples chunk at `offset` runs to the end of the file.

    A recorder that streams or is interrupted leaves a size of 0, or one beyond the end.
    """
    end_offset = _find_chunk_end(audio_format, content, offset)
    if end_offset is None:
        return True
    is_empty = end_offset == offset + audio_format.chunk_header.size
    return is_empty and _find_chunk_end(audio_format, content, end_offset) is None


def _find_chunk_end(audio_format: _Format, content: bytes, offset: int) -> int | None:
    """Return `None` unless a complete chunk starts at `offset`."""
    body_offset = offset + audio_format.chunk_header.size
    if body_offset > len(content) or not _CHUNK_ID.match(content, offset):
        return None
    _, body_size = audio_format.chunk_header.unpack_from(content, offset)
    end_offset: int = body_offset + body_size
    return end_offset if end_offset <= len(content) else None
