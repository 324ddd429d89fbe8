"""The expiring tokens of signed URLs."""

import hmac
from datetime import timedelta
from typing import Any, Literal

import jwt

from emcee_server.clock import get_current_time
from emcee_server.errors import ForbiddenError
from emcee_server.settings import get_settings

Purpose = Literal["download", "archive"]

_ALGORITHM = "HS256"


def encode_link_token(purpose: Purpose, claims: dict[str, str], lifetime: timedelta) -> str:
    payload = {**claims, "exp": get_current_time() + lifetime}
    return jwt.encode(payload, _load_key(purpose), _ALGORITHM)


def decode_link_token(purpose: Purpose, token: str) -> dict[str, Any]:
    try:
        return jwt.decode(token, _load_key(purpose), [_ALGORITHM])
    except (jwt.InvalidTokenError, UnicodeEncodeError) as error:
        raise ForbiddenError("download_link_expired", "The token is invalid or expired.") from error


def _load_key(purpose: Purpose) -> jwt.Key:
    """Derive a key, so that a token is valid for no other `purpose` and for no session."""
    secret = get_settings().jwt_secret.get_secret_value().encode()
    return jwt.Key.load(hmac.new(secret, purpose.encode(), "sha256").hexdigest(), _ALGORITHM)
