"""Signed download URLs, for the players and image views that cannot send a bearer token."""

import hmac
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt

from emcee_server.attachments.models import Attachment, FileVariant
from emcee_server.blueprints import API_PREFIX
from emcee_server.clock import get_current_time
from emcee_server.errors import ForbiddenError
from emcee_server.settings import get_settings

LINK_LIFETIME = timedelta(minutes=15)

_ALGORITHM = "HS256"


@dataclass(frozen=True)
class DownloadGrant:
    session_id: UUID
    chat_id: UUID
    attachment_id: UUID
    variant: FileVariant


def build_download_url(attachment: Attachment, variant: FileVariant, session_id: UUID) -> str:
    claims = {
        "exp": get_current_time() + LINK_LIFETIME,
        "session": session_id.hex,
        "chat": str(attachment.chat_id),
        "attachment": attachment.id.hex,
        "variant": variant,
    }
    token = jwt.encode(claims, _load_download_key(), _ALGORITHM)
    return f"{API_PREFIX}/downloads?token={token}"


def decode_download_token(token: str) -> DownloadGrant:
    try:
        claims = jwt.decode(token, _load_download_key(), [_ALGORITHM])
    except (jwt.InvalidTokenError, UnicodeEncodeError) as error:
        raise ForbiddenError("download_link_expired", "The token is invalid or expired.") from error
    return DownloadGrant(
        UUID(claims["session"]),
        UUID(claims["chat"]),
        UUID(claims["attachment"]),
        FileVariant(claims["variant"]),
    )


def _load_download_key() -> jwt.Key:
    """It differs from the sessions' key, so neither kind of token is accepted as the other."""
    secret = get_settings().jwt_secret.get_secret_value().encode()
    return jwt.Key.load(hmac.new(secret, b"download", "sha256").hexdigest(), _ALGORITHM)
