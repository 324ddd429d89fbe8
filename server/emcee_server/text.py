"""Normalization of text that users type."""

import unicodedata

import regex

# Control characters except tab and line feed, lone surrogates, and the bidirectional embeddings,
# overrides and isolates that reorder surrounding text. Joiners stay: emoji and Persian need them.
_UNSAFE_CHARACTERS = regex.compile(
    r"[\x00-\x08\x0b-\x1f\x7f-\x9f\p{Surrogate}\u202a-\u202e\u2066-\u2069]"
)
_VISIBLE_CHARACTER = regex.compile(r"[^\s\p{Default_Ignorable_Code_Point}]")


def normalize_text(text: str) -> str:
    """Return `text` trimmed and safe to store, or "" if it has no visible character."""
    safe_text = unicodedata.normalize("NFC", _UNSAFE_CHARACTERS.sub("", text)).strip()
    return safe_text if _VISIBLE_CHARACTER.search(safe_text) else ""


def normalize_line(text: str) -> str:
    """Like `normalize_text`, with each run of white space collapsed into one space."""
    return " ".join(normalize_text(text).split())
