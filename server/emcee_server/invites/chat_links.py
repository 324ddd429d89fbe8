"""A chat's invite links. A member manages their own, and the owner all of them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select

from emcee_server.chats.access import get_chat_for_member
from emcee_server.chats.locking import lock_chat_for_member
from emcee_server.chats.models import Chat
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.invites.models import Invite
from emcee_server.invites.service import (
    DEFAULT_MAX_USES,
    InviteNotFoundError,
    add_invite,
    build_live_condition,
    revoke_invites,
)
from emcee_server.rate_limits import enforce_rate_limit

# A link that expires sooner than this is not offered for sharing again.
MIN_REMAINING_LIFETIME = timedelta(days=1)


def list_live_links(chat_id: UUID, user_id: UUID) -> list[Invite]:
    chat = get_chat_for_member(chat_id, user_id)
    return list(
        db.session.scalars(_select_managed_links(chat, user_id).where(build_live_condition()))
    )


def get_or_create_current_link(chat_id: UUID, user_id: UUID) -> Invite:
    """Return the user's newest link with `MIN_REMAINING_LIFETIME` left, or else a new one."""
    chat = lock_chat_for_member(chat_id, user_id).chat
    current_link = db.session.scalar(
        _select_managed_links(chat, user_id).where(
            build_live_condition(),
            Invite.created_by_id == user_id,
            Invite.expires_at > get_current_time() + MIN_REMAINING_LIFETIME,
        )
    )
    return current_link or _add_link(chat_id, user_id, DEFAULT_MAX_USES)


def create_link(chat_id: UUID, user_id: UUID, client_id: UUID, max_uses: int) -> Invite:
    """Create a link, or return the one that the user already created with `client_id`."""
    lock_chat_for_member(chat_id, user_id)
    stored_link = db.session.scalar(
        select(Invite).filter_by(created_by_id=user_id, client_id=client_id)
    )
    return stored_link or _add_link(chat_id, user_id, max_uses, client_id)


def revoke_link(chat_id: UUID, user_id: UUID, invite_id: UUID) -> None:
    chat = lock_chat_for_member(chat_id, user_id).chat
    if db.session.scalar(_select_managed_links(chat, user_id).filter_by(id=invite_id)) is None:
        raise InviteNotFoundError
    revoke_invites(Invite.id == invite_id)


def _select_managed_links(chat: Chat, user_id: UUID) -> Select[Invite]:
    query = select(Invite).filter_by(chat_id=chat.id).order_by(Invite.created_at.desc())
    return query if chat.owner_id == user_id else query.filter_by(created_by_id=user_id)


def _add_link(chat_id: UUID, user_id: UUID, max_uses: int, client_id: UUID | None = None) -> Invite:
    enforce_rate_limit("100 per hour", "new invite links", user_id)
    return add_invite(
        Invite(chat_id=chat_id, created_by_id=user_id, max_uses=max_uses, client_id=client_id)
    )
