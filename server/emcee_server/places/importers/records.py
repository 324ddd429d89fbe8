"""What the parsers share: the result of a parse, and the cleaning of values."""

import re
from collections import Counter
from dataclasses import dataclass, field
from typing import Generic, TypeVar
from urllib.parse import urlsplit

from emcee_server.text import normalize_line

MAX_TEXT_LENGTH = 200
MAX_URL_LENGTH = 2_000

_TERMINAL_COLOR_CODE = re.compile(r"\x1b\[[\d;]*m")
_URL_SCHEME = re.compile(r"[a-z][a-z0-9+]*:(?!\d)", re.IGNORECASE)

RecordT = TypeVar("RecordT")


class UnreadableFileError(Exception):
    """The file as a whole is not in a supported format."""


class SkippedRecordError(Exception):
    """One record cannot be imported. The message is the reason under which it is counted."""


@dataclass
class ParseResult(Generic[RecordT]):
    records: list[RecordT] = field(default_factory=list)
    skip_counts: Counter[str] = field(default_factory=Counter)


def clean_text(value: object, max_length: int = MAX_TEXT_LENGTH) -> str | None:
    """Return `value` as one trimmed line, or None if it is missing or blank."""
    if not isinstance(value, str | int):
        return None
    # `normalize_line` would delete a carriage return, which can separate two words.
    words = _TERMINAL_COLOR_CODE.sub("", str(value)).split()
    return normalize_line(" ".join(words))[:max_length] or None


def clean_web_url(value: object) -> str | None:
    """Return `value` as an http(s) URL, adding a missing scheme, or None if it is not one."""
    text = clean_text(value, MAX_URL_LENGTH)
    if text is None:
        return None
    url = text if _URL_SCHEME.match(text) else f"https://{text.removeprefix('//')}"
    try:
        parts = urlsplit(url)
    except ValueError:
        return None
    host = parts.hostname or ""
    is_web_url = parts.scheme in ("http", "https") and "." in host and " " not in host
    return url.replace(" ", "%20") if is_web_url and parts.username is None else None
