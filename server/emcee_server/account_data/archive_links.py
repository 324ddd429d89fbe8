"""The signed URL of an archive, for a download manager that cannot send a bearer token."""

from datetime import timedelta
from uuid import UUID

from emcee_server.attachments.link_tokens import decode_link_token, encode_link_token
from emcee_server.blueprints import API_PREFIX

LINK_LIFETIME = timedelta(minutes=2)


def build_archive_url(session_id: UUID) -> str:
    token = encode_link_token("archive", {"session": session_id.hex}, LINK_LIFETIME)
    return f"{API_PREFIX}/account-archives?token={token}"


def decode_archive_token(token: str) -> UUID:
    """Return the id of the session that requested the archive."""
    return UUID(decode_link_token("archive", token)["session"])
