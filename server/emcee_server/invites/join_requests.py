"""Requests to join a chat, which its owner approves or declines."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import contains_eager

from emcee_server.accounts.models import User
from emcee_server.chats.access import ChatNotFoundError, get_chat_for_member, require_owner
from emcee_server.chats.locking import LockedChat, lock_chat, lock_chat_for_owner
from emcee_server.chats.members import add_member
from emcee_server.chats.models import Chat
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.errors import NotFoundError
from emcee_server.friends.blocks import build_block_condition, has_blocked
from emcee_server.invites import notifications
from emcee_server.invites.models import JoinRequest


def add_join_request(
    locked_chat: LockedChat, user_id: UUID, invited_by_id: UUID | None = None
) -> None:
    chat = locked_chat.chat
    if _find_pending_request(chat.id, user_id) is not None:
        return
    request = db.session.merge(
        JoinRequest(
            chat_id=chat.id,
            user_id=user_id,
            invited_by_id=invited_by_id,
            created_at=get_current_time(),
            declined_at=None,
        )
    )
    db.session.flush()
    notifications.publish_request_change(request)
    if chat.owner_id is not None and not has_blocked(chat.owner_id, user_id):
        notifications.notify_owner(request, chat.owner_id)


def build_awaiting_owner_condition(owner_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    """Return the SQL condition that a request is pending and visible to `owner_id`."""
    return and_(
        JoinRequest.declined_at.is_(None),
        JoinRequest.user.has(User.deletion_requested_at.is_(None)),
        ~build_block_condition(owner_id, JoinRequest.user_id),
    )


def list_chat_requests(chat_id: UUID, owner_id: UUID) -> list[JoinRequest]:
    require_owner(get_chat_for_member(chat_id, owner_id), owner_id)
    return list(
        db.session.scalars(
            select(JoinRequest)
            .join(JoinRequest.user)
            .where(JoinRequest.chat_id == chat_id, build_awaiting_owner_condition(owner_id))
            .options(contains_eager(JoinRequest.user))
            .order_by(JoinRequest.created_at)
        )
    )


def list_own_requests(user_id: UUID) -> list[JoinRequest]:
    """Return the pending requests that the user made by opening a link."""
    return list(
        db.session.scalars(
            select(JoinRequest)
            .filter_by(user_id=user_id, invited_by_id=None, declined_at=None)
            .join(JoinRequest.chat)
            .where(Chat.owner_id.is_not(None))
            .options(contains_eager(JoinRequest.chat))
            .order_by(JoinRequest.created_at.desc())
        )
    )


def decide_request(chat_id: UUID, owner_id: UUID, user_id: UUID, *, is_approved: bool) -> None:
    locked_chat = lock_chat_for_owner(chat_id, owner_id)
    if is_approved and user_id in locked_chat.member_ids:
        return
    request = _get_pending_request(chat_id, user_id)
    if is_approved:
        add_member(locked_chat, user_id)
        notifications.notify_added_users(locked_chat.chat, [user_id], owner_id)
    else:
        request.declined_at = get_current_time()
        notifications.publish_request_change(request)


def withdraw_request(chat_id: UUID, user_id: UUID) -> None:
    lock_chat(chat_id)
    request = _find_pending_request(chat_id, user_id)
    if request is None:
        raise ChatNotFoundError(chat_id)
    delete_request(request)


def delete_request(request: JoinRequest) -> None:
    notifications.publish_request_change(request)
    db.session.delete(request)


def _find_pending_request(chat_id: UUID, user_id: UUID) -> JoinRequest | None:
    request = db.session.get(JoinRequest, (chat_id, user_id))
    return request if request is not None and request.declined_at is None else None


def _get_pending_request(chat_id: UUID, user_id: UUID) -> JoinRequest:
    request = _find_pending_request(chat_id, user_id)
    if request is None or request.user.deletion_requested_at is not None:
        raise NotFoundError("join_request_not_found", f"User {user_id} has no pending request.")
    return request
