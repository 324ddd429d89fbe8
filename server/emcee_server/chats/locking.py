"""The chat's row lock, which orders every change to its thread.

Each change increments `thread_version` by one and emits one event, so a client detects a lost
event as a gap. Take this lock before any other row lock that belongs to the chat.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased

from emcee_server.chats.access import (
    SELECT_MEMBER_IDS,
    ChatNotFoundError,
    list_member_ids,
    require_owner,
)
from emcee_server.chats.models import Chat
from emcee_server.chats.schemas import ChatVersionSchema
from emcee_server.database import db
from emcee_server.realtime import define_server_event

CHAT_UPDATE = define_server_event("chat:update", ChatVersionSchema)

_snapshot_chat = aliased(Chat)
# These subqueries see the database as it was before the statement's wait for the lock. Every
# change of members increments the version, so an equal version proves the members current.
SNAPSHOT_MEMBER_IDS = func.array(SELECT_MEMBER_IDS.scalar_subquery(), type_=ARRAY(Uuid))
SNAPSHOT_VERSION = (
    select(_snapshot_chat.thread_version)
    .where(_snapshot_chat.id == bindparam("chat_id"))
    .scalar_subquery()
)
_LOCK_CHAT = (
    select(Chat, SNAPSHOT_MEMBER_IDS, SNAPSHOT_VERSION)
    .where(Chat.id == bindparam("chat_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class LockedChat:
    """A chat that is locked until the transaction ends, with its members as of the lock."""

    chat: Chat
    member_ids: list[UUID]

    def increment_version(self) -> int:
        self.chat.thread_version += 1
        return self.chat.thread_version


def lock_chat(chat_id: UUID) -> LockedChat:
    """Lock a chat without authorization, for jobs and for users who are about to join."""
    row = db.session.execute(_LOCK_CHAT, {"chat_id": chat_id}).first()
    if row is None:
        raise ChatNotFoundError(chat_id)
    chat, member_ids, snapshot_version = row
    if chat.thread_version != snapshot_version:
        member_ids = list_member_ids(chat_id)
    return LockedChat(chat, member_ids)


def lock_chat_for_member(chat_id: UUID, user_id: UUID) -> LockedChat:
    locked_chat = lock_chat(chat_id)
    if user_id not in locked_chat.member_ids:
        raise ChatNotFoundError(chat_id)
    return locked_chat


def lock_chat_for_owner(chat_id: UUID, user_id: UUID) -> LockedChat:
    locked_chat = lock_chat_for_member(chat_id, user_id)
    require_owner(locked_chat.chat, user_id)
    return locked_chat


def publish_chat_change(locked_chat: LockedChat) -> None:
    """Tell the members that the chat's settings, pin or members changed."""
    payload = {"chat_id": locked_chat.chat.id, "thread_version": locked_chat.increment_version()}
    CHAT_UPDATE.emit_after_commit(locked_chat.member_ids, payload)
