"""Keeps links and join requests consistent with a chat's members and settings."""

from typing import Any
from uuid import UUID

from sqlalchemy import select

from emcee_server.accounts.models import User
from emcee_server.accounts.signals import account_closing
from emcee_server.chats import signals
from emcee_server.chats.locking import LockedChat
from emcee_server.chats.models import Visibility
from emcee_server.database import db
from emcee_server.invites.join_requests import delete_request
from emcee_server.invites.models import Invite, JoinRequest
from emcee_server.invites.service import revoke_invites


@signals.member_joined.connect
def delete_fulfilled_request(locked_chat: LockedChat, user_id: UUID) -> None:
    if request := db.session.get(JoinRequest, (locked_chat.chat.id, user_id)):
        delete_request(request)


@signals.member_left.connect
def revoke_former_member_links(locked_chat: LockedChat, user_id: UUID, **_: object) -> None:
    revoke_invites(Invite.chat_id == locked_chat.chat.id, Invite.created_by_id == user_id)


@signals.settings_changed.connect
def revoke_private_links(locked_chat: LockedChat, changes: dict[str, Any], **_: object) -> None:
    """Links that were shared as needing approval must not become open ones."""
    if changes.get("visibility") is Visibility.PUBLIC:
        revoke_invites(Invite.chat_id == locked_chat.chat.id)


@signals.chat_deleting.connect
def delete_chat_requests(locked_chat: LockedChat) -> None:
    select_requests = select(JoinRequest).filter_by(chat_id=locked_chat.chat.id)
    for request in db.session.scalars(select_requests).all():
        delete_request(request)


@account_closing.connect
def withdraw_links_and_requests(user: User) -> None:
    revoke_invites(Invite.created_by_id == user.id)
    for request in db.session.scalars(select(JoinRequest).filter_by(user_id=user.id)).all():
        delete_request(request)
