"""Detects a file's type from its first bytes."""

import re
from pathlib import Path

import filetype

GENERIC_CONTENT_TYPE = "application/octet-stream"

# `filetype` takes a text that starts with one of these words for audio.
_FALSE_SIGNATURE = re.compile(rb"ID3[^\x02-\x04]|M4A |OggS[^\0]|fLaC[^\0\x80]")
# Formats with tags that `filetype` does not detect.
_SIGNATURE_BY_CONTENT_TYPE = {
    "audio/basic": re.compile(rb"\.snd\0"),
    "audio/x-w64": re.compile(rb"riff\x2e\x91\xcf\x11"),
    "audio/x-wav": re.compile(rb"(RF|BW)64\xff{4}WAVE"),
    "video/3gpp": re.compile(rb"\0...ftyp3g", re.DOTALL),
}


def detect_content_type(path: Path, default: str = GENERIC_CONTENT_TYPE) -> str:
    with path.open("rb") as file:
        header = file.read(12)
    if _FALSE_SIGNATURE.match(header):
        return GENERIC_CONTENT_TYPE
    for content_type, signature in _SIGNATURE_BY_CONTENT_TYPE.items():
        if signature.match(header):
            return content_type
    return filetype.guess_mime(str(path)) or default
