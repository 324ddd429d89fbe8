"""The short codes in invite links and personal friend links."""

import re
import secrets

CODE_LENGTH = 8
# Without 0, O, 1, I and L, which are easy to confuse when a code is typed.
_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code() -> str:
    return "".join(secrets.choice(_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(typed_code: str) -> str:
    """Return `typed_code` in upper case, without spaces or punctuation."""
    return re.sub(r"[^A-Z0-9]", "", typed_code.upper())
