"""Sends a plain text message in one statement, because round trips dominate the cost of a send.

The statement stores the message only if `send_message` would accept it as new. Otherwise it changes
nothing, and the caller uses `send_message`, which reports the error or returns the stored message.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from psycopg.errors import UniqueViolation
from sqlalchemy import Connection, bindparam, insert, literal, or_, select, update
from sqlalchemy.exc import IntegrityError

from emcee_server.accounts.authentication import SELECT_SESSION_USER_ID
from emcee_server.chats.access import SELECT_MEMBER_IDS
from emcee_server.chats.locking import SNAPSHOT_MEMBER_IDS, SNAPSHOT_VERSION
from emcee_server.chats.models import Chat
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.messages.mentions import can_mention_members
from emcee_server.messages.models import Message, MessageKind, MessageStatus
from emcee_server.messages.service import MESSAGE_NEW

_PLAIN_TEXT_VALUES = {
    "kind": MessageKind.TEXT,
    "status": MessageStatus.COMPLETE,
    "is_from_assistant": False,
    "mentioned_user_ids": [],
}

_author_id = SELECT_SESSION_USER_ID.scalar_subquery()
_updated_chat = (
    update(Chat)
    .where(
        Chat.id == bindparam("chat_id"),
        _author_id.in_(SELECT_MEMBER_IDS),
        # False if the chat changed during a wait for its lock, so the members may be outdated.
        Chat.thread_version == SNAPSHOT_VERSION,
        # False if another message was stored since `now` was read.
        or_(Chat.last_message_at.is_(None), Chat.last_message_at <= bindparam("now")),
    )
    .values(
        last_sequence_number=Chat.last_sequence_number + 1,
        thread_version=Chat.thread_version + 1,
        last_message_at=bindparam("now"),
    )
    .returning(Chat.last_sequence_number, Chat.thread_version)
    .cte()
)
_column_values = {
    # Without the prefix, SQLAlchemy would also assign these two to the chat's columns.
    "id": bindparam("message_id"),
    "client_id": bindparam("message_client_id"),
    "chat_id": bindparam("chat_id"),
    "text": bindparam("text"),
    "created_at": bindparam("now"),
    "author_id": _author_id,
    "sequence_number": _updated_chat.c.last_sequence_number,
    "thread_version": _updated_chat.c.thread_version,
    **{
        name: literal(value, Message.__table__.c[name].type)
        for name, value in _PLAIN_TEXT_VALUES.items()
    },
}
_INSERT_MESSAGE = (
    insert(Message)
    .from_select(list(_column_values), select(*_column_values.values()))
    .returning(
        Message.author_id, Message.sequence_number, Message.thread_version, SNAPSHOT_MEMBER_IDS
    )
)


def build_plain_message(chat_id: UUID, client_id: UUID, text: str) -> Message:
    """The message is never added to the ORM session."""
    return Message(
        id=uuid4(), chat_id=chat_id, client_id=client_id, text=text, **_PLAIN_TEXT_VALUES
    )


def try_send_plain_message(session_id: UUID, message: Message) -> Message | None:
    """Commit and deliver `message` from the session's user. Return None if nothing was stored."""
    if can_mention_members(message.text):
        return None
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        message.created_at = get_current_time()
        row = _insert_message(connection, session_id, message)
    if row is None:
        return None
    message.author_id, message.sequence_number, message.thread_version, member_ids = row
    MESSAGE_NEW.emit_now(member_ids, message)
    return message


def _insert_message(
    connection: Connection, session_id: UUID, message: Message
) -> Sequence[Any] | None:
    parameters = {
        "session_id": session_id,
        "message_id": message.id,
        "message_client_id": message.client_id,
        "chat_id": message.chat_id,
        "text": message.text,
        "now": message.created_at,
    }
    try:
        return connection.execute(_INSERT_MESSAGE, parameters).first()
    except IntegrityError as error:
        # A resend violates the unique constraint on `client_id`.
        if isinstance(error.orig, UniqueViolation):
            return None
        raise
