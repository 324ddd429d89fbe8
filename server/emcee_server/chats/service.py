"""Creating, changing and deleting a chat."""

from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from emcee_server.chats import signals
from emcee_server.chats.locking import (
    LockedChat,
    lock_chat,
    lock_chat_for_owner,
    publish_chat_change,
)
from emcee_server.chats.members import (
    delete_chat_row,
    end_membership,
    has_had_second_member,
    is_record_kept,
)
from emcee_server.chats.models import Chat, Membership, MembershipStatus, RoomType, Visibility
from emcee_server.database import db
from emcee_server.errors import ConflictError

SENSITIVE_ROOM_TYPES = {RoomType.RELATIONSHIPS, RoomType.COPARENTING, RoomType.SETTLE}


def create_chat(
    owner_id: UUID,
    name: str,
    room_type: RoomType,
    visibility: Visibility | None = None,
    client_id: UUID | None = None,
) -> LockedChat:
    """Create a chat, or return the one that `owner_id` already created with `client_id`."""
    is_sensitive = room_type in SENSITIVE_ROOM_TYPES
    chat_id = db.session.scalar(
        insert(Chat)
        .values(
            owner_id=owner_id,
            name=name,
            room_type=room_type,
            visibility=visibility or (Visibility.PRIVATE if is_sensitive else Visibility.PUBLIC),
            client_id=client_id,
        )
        .on_conflict_do_nothing()
        .returning(Chat.id)
    )
    if chat_id is None:
        select_existing_id = select(Chat.id).filter_by(owner_id=owner_id, client_id=client_id)
        return lock_chat(db.session.scalars(select_existing_id).one())
    db.session.add(Membership(chat_id=chat_id, user_id=owner_id))
    locked_chat = lock_chat(chat_id)
    publish_chat_change(locked_chat)
    return locked_chat


def update_chat(chat_id: UUID, user_id: UUID, requested_values: dict[str, Any]) -> None:
    locked_chat = lock_chat_for_owner(chat_id, user_id)
    chat = locked_chat.chat
    changes = {
        name: value for name, value in requested_values.items() if getattr(chat, name) != value
    }
    if not changes:
        return
    if (
        "room_type" in changes
        and RoomType.COPARENTING in (chat.room_type, changes["room_type"])
        and has_had_second_member(chat)
    ):
        raise ConflictError(
            "room_type_locked",
            "roomType cannot change to or from coparenting after a second member has joined.",
        )
    for name, value in changes.items():
        setattr(chat, name, value)
    publish_chat_change(locked_chat)
    signals.settings_changed.send(locked_chat, changed_by_id=user_id, changes=changes)


def delete_chat(chat_id: UUID, user_id: UUID) -> None:
    """Delete the chat, or close it if its members keep read-only access to the record."""
    locked_chat = lock_chat_for_owner(chat_id, user_id)
    if not is_record_kept(locked_chat.chat):
        delete_chat_row(locked_chat)
        return
    for member_id in list(locked_chat.member_ids):
        end_membership(locked_chat, member_id, MembershipStatus.REMOVED)
    locked_chat.chat.owner_id = None
