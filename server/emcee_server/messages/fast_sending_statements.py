"""The SQL of `fast_sending`.

A statement reads the database as it was before its wait for the chat's lock. Every change to a
member, a member's name or a message increments the chat's version, so an unchanged version proves
that what was read is current.
"""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Insert,
    Integer,
    bindparam,
    exists,
    func,
    insert,
    inspect,
    literal,
    or_,
    select,
    true,
    update,
)

from emcee_server.accounts.authentication import SELECT_SESSION_USER_ID
from emcee_server.accounts.models import User
from emcee_server.chats.access import SELECT_MEMBER_IDS
from emcee_server.chats.locking import SNAPSHOT_MEMBER_IDS, SNAPSHOT_VERSION
from emcee_server.chats.models import Chat
from emcee_server.messages.models import Message, MessageKind, MessageStatus

TEXT_MESSAGE_VALUES: dict[str, Any] = {
    "kind": MessageKind.TEXT,
    "status": MessageStatus.COMPLETE,
    "is_from_assistant": False,
}
QUOTE_COLUMNS = {
    column.key: column.class_attribute
    for column in inspect(Message).column_attrs
    if not column.deferred
}
# The version that SELECT_MEMBER_NAMES returned, or NULL if no names were read.
_NAMES_VERSION = bindparam("names_version", type_=Integer)


def _build_insert(*conditions: ColumnElement[bool]) -> Insert:
    """The statement changes nothing unless the author may send and `conditions` hold."""
    author_id = SELECT_SESSION_USER_ID.scalar_subquery()
    updated_chat = (
        update(Chat)
        .where(
            Chat.id == bindparam("chat_id"),
            author_id.in_(SELECT_MEMBER_IDS),
            Chat.thread_version == func.coalesce(_NAMES_VERSION, SNAPSHOT_VERSION),
            # False if another message was stored since `now` was read.
            or_(Chat.last_message_at.is_(None), Chat.last_message_at <= bindparam("now")),
            *conditions,
        )
        .values(
            last_sequence_number=Chat.last_sequence_number + 1,
            thread_version=Chat.thread_version + 1,
            last_message_at=bindparam("now"),
        )
        .returning(Chat.last_sequence_number, Chat.thread_version)
        .cte()
    )
    columns = Message.__table__.c
    values = {
        # Without the prefix, SQLAlchemy would also assign these two to the chat's columns.
        "id": bindparam("message_id"),
        "client_id": bindparam("message_client_id"),
        "chat_id": bindparam("chat_id"),
        "text": bindparam("text"),
        "reply_to_id": bindparam("reply_to_id", type_=columns.reply_to_id.type),
        "mentioned_user_ids": bindparam("mentioned_ids", type_=columns.mentioned_user_ids.type),
        "created_at": bindparam("now"),
        "author_id": author_id,
        "sequence_number": updated_chat.c.last_sequence_number,
        "thread_version": updated_chat.c.thread_version,
        **{name: literal(value, columns[name].type) for name, value in TEXT_MESSAGE_VALUES.items()},
    }
    return (
        insert(Message)
        .from_select(list(values), select(*values.values()))
        .returning(
            Message.author_id,
            Message.sequence_number,
            Message.thread_version,
            SNAPSHOT_MEMBER_IDS.label("member_ids"),
        )
    )


# With a condition on `chat_id` here, PostgreSQL can choose to scan the chat's messages.
_quote = select(*QUOTE_COLUMNS.values()).where(Message.id == bindparam("reply_to_id")).cte()
_is_quote_accepted = exists().where(
    _quote.c.chat_id == bindparam("chat_id"),
    # The host responds to a reply to its message, in the transaction of `send_message`.
    ~_quote.c.is_from_assistant,
)
_inserted_reply = _build_insert(_is_quote_accepted).cte()

INSERT_TEXT = _build_insert()
# Returns the columns of INSERT_TEXT, then QUOTE_COLUMNS.
INSERT_REPLY = select(_inserted_reply, _quote).join_from(_inserted_reply, _quote, true())
SELECT_MEMBER_NAMES = select(User.id, User.display_name, SNAPSHOT_VERSION.label("version")).where(
    User.id.in_(SELECT_MEMBER_IDS)
)
