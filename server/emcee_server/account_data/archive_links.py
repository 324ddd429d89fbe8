"""The signed URL of an archive, for a download manager that cannot send a bearer token."""

import hmac
from datetime import timedelta
from uuid import UUID

import jwt

from emcee_server.blueprints import API_PREFIX
from emcee_server.clock import get_current_time
from emcee_server.errors import ForbiddenError
from emcee_server.settings import get_settings

LINK_LIFETIME = timedelta(minutes=2)

_ALGORITHM = "HS256"


def build_archive_url(session_id: UUID) -> str:
    claims = {"exp": get_current_time() + LINK_LIFETIME, "session": session_id.hex}
    return f"{API_PREFIX}/account-archives?token={jwt.encode(claims, _load_key(), _ALGORITHM)}"


def decode_session_id(token: str) -> UUID:
    try:
        claims = jwt.decode(token, _load_key(), [_ALGORITHM])
    except (jwt.InvalidTokenError, UnicodeEncodeError) as error:
        raise ForbiddenError("download_link_expired", "The token is invalid or expired.") from error
    return UUID(claims["session"])


def _load_key() -> jwt.Key:
    """It differs from the attachments' key, so a shared attachment URL opens no archive."""
    secret = get_settings().jwt_secret.get_secret_value().encode()
    return jwt.Key.load(hmac.new(secret, b"archive", "sha256").hexdigest(), _ALGORITHM)
