"""Signed download URLs, for the players and image views that cannot send a bearer token."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from emcee_server.attachments.link_tokens import decode_link_token, encode_link_token
from emcee_server.attachments.models import Attachment, FileVariant
from emcee_server.blueprints import API_PREFIX

LINK_LIFETIME = timedelta(minutes=15)


@dataclass(frozen=True)
class DownloadGrant:
    session_id: UUID
    chat_id: UUID
    attachment_id: UUID
    variant: FileVariant


def build_download_url(attachment: Attachment, variant: FileVariant, session_id: UUID) -> str:
    claims = {
        "session": session_id.hex,
        "chat": str(attachment.chat_id),
        "attachment": attachment.id.hex,
        "variant": variant,
    }
    token = encode_link_token("download", claims, LINK_LIFETIME)
    return f"{API_PREFIX}/downloads?token={token}"


def decode_download_token(token: str) -> DownloadGrant:
    claims = decode_link_token("download", token)
    return DownloadGrant(
        UUID(claims["session"]),
        UUID(claims["chat"]),
        UUID(claims["attachment"]),
        FileVariant(claims["variant"]),
    )
