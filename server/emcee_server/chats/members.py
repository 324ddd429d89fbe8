"""Joining and leaving a chat."""

from uuid import UUID

from sqlalchemy import exists, func, select

from emcee_server.chats import signals
from emcee_server.chats.access import (
    CAN_READ,
    get_chat_for_member,
    get_readable_membership,
    list_member_ids,
)
from emcee_server.chats.locking import (
    CHAT_UPDATE,
    LockedChat,
    lock_chat,
    lock_chat_for_owner,
    publish_chat_change,
)
from emcee_server.chats.models import Chat, Membership, MembershipStatus, RoomType
from emcee_server.chats.schemas import ChatReferenceSchema
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.errors import ConflictError, NotFoundError
from emcee_server.friends.service import send_friend_request
from emcee_server.realtime import define_server_event

MAX_MEMBER_COUNT = 200

CHAT_REMOVED = define_server_event("chat:removed", ChatReferenceSchema)


def add_member(locked_chat: LockedChat, user_id: UUID) -> None:
    """Make `user_id` a member, with the history marked as read. The caller has authorized it."""
    if user_id in locked_chat.member_ids:
        return
    if len(locked_chat.member_ids) >= MAX_MEMBER_COUNT:
        raise ConflictError("chat_full", f"A chat has at most {MAX_MEMBER_COUNT} members.")
    db.session.merge(
        Membership(
            chat_id=locked_chat.chat.id,
            user_id=user_id,
            status=MembershipStatus.ACTIVE,
            joined_at=get_current_time(),
            left_at=None,
            last_read_sequence_number=locked_chat.chat.last_sequence_number,
            last_readable_sequence_number=None,
            kept_chat_name=None,
        )
    )
    locked_chat.member_ids.append(user_id)
    publish_chat_change(locked_chat)
    signals.member_joined.send(locked_chat, user_id=user_id)


def set_muted(chat_id: UUID, user_id: UUID, *, is_muted: bool) -> None:
    get_readable_membership(chat_id, user_id).is_muted = is_muted


def request_friendship(chat_id: UUID, sender_id: UUID, recipient_id: UUID) -> None:
    get_chat_for_member(chat_id, sender_id)
    if recipient_id not in list_member_ids(chat_id):
        raise NotFoundError("member_not_found", f"User {recipient_id} is not a member.")
    send_friend_request(sender_id, recipient_id)


def remove_member(chat_id: UUID, owner_id: UUID, user_id: UUID) -> None:
    locked_chat = lock_chat_for_owner(chat_id, owner_id)
    if user_id == owner_id or user_id not in locked_chat.member_ids:
        raise NotFoundError("member_not_found", f"User {user_id} is not another member.")
    end_membership(locked_chat, user_id, MembershipStatus.REMOVED)
    publish_chat_change(locked_chat)
    signals.member_left.send(locked_chat, user_id=user_id, removed_by_id=owner_id)


def leave_chat(chat_id: UUID, user_id: UUID) -> None:
    """Leave the chat, or give up read-only access to it. A chat with no reader is deleted."""
    locked_chat = lock_chat(chat_id)
    membership = get_readable_membership(chat_id, user_id)
    if membership.is_active:
        _leave_as_member(locked_chat, user_id)
    else:
        membership.last_readable_sequence_number = None
        CHAT_REMOVED.emit_after_commit([user_id], {"chat_id": chat_id})
    _delete_chat_if_unreadable(locked_chat)


def withdraw_closed_account(chat_id: UUID, user_id: UUID) -> None:
    """End the user's membership, if it is active, and their read-only access."""
    locked_chat = lock_chat(chat_id)
    membership = db.session.get_one(Membership, (chat_id, user_id))
    if membership.is_active:
        _leave_as_member(locked_chat, user_id)
    else:
        # The members still have the former member's name in their cache.
        publish_chat_change(locked_chat)
    membership.last_readable_sequence_number = None
    _delete_chat_if_unreadable(locked_chat)


def _leave_as_member(locked_chat: LockedChat, user_id: UUID) -> None:
    chat = locked_chat.chat
    end_membership(locked_chat, user_id, MembershipStatus.LEFT)
    if chat.owner_id == user_id:
        chat.owner_id = next(iter(locked_chat.member_ids), None)
        chat.client_id = None
    publish_chat_change(locked_chat)
    signals.member_left.send(locked_chat, user_id=user_id, removed_by_id=None)


def _delete_chat_if_unreadable(locked_chat: LockedChat) -> None:
    if locked_chat.member_ids:
        return
    has_reader = exists().where(Membership.chat_id == locked_chat.chat.id, CAN_READ)
    if not db.session.scalar(select(has_reader)):
        delete_chat_row(locked_chat)


def end_membership(locked_chat: LockedChat, user_id: UUID, status: MembershipStatus) -> None:
    chat = locked_chat.chat
    membership = db.session.get_one(Membership, (chat.id, user_id))
    membership.status = status
    membership.left_at = get_current_time()
    membership.kept_chat_name = chat.name
    locked_chat.member_ids.remove(user_id)
    if is_record_kept(chat):
        membership.last_readable_sequence_number = chat.last_sequence_number
        CHAT_UPDATE.emit_after_commit(
            [user_id], {"chat_id": chat.id, "thread_version": locked_chat.increment_version()}
        )
    else:
        CHAT_REMOVED.emit_after_commit([user_id], {"chat_id": chat.id})


def delete_chat_row(locked_chat: LockedChat) -> None:
    signals.chat_deleting.send(locked_chat)
    CHAT_REMOVED.emit_after_commit(locked_chat.member_ids, {"chat_id": locked_chat.chat.id})
    db.session.flush()
    db.session.delete(locked_chat.chat)


def has_had_second_member(chat: Chat) -> bool:
    count_memberships = select(func.count()).where(Membership.chat_id == chat.id)
    return db.session.scalars(count_memberships).one() > 1


def is_record_kept(chat: Chat) -> bool:
    """Whether former members keep read-only access to the thread."""
    return chat.room_type is RoomType.COPARENTING and has_had_second_member(chat)
