"""Stores a text message in one statement, because round trips dominate the cost of a send.

The statement stores the message only if `send_message` would accept it as new. Otherwise it changes
nothing, and the caller uses `send_message`, which reports the error or returns the stored message.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from psycopg.errors import UniqueViolation
from sqlalchemy import Connection
from sqlalchemy.exc import IntegrityError

from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.messages.fast_sending_statements import (
    INSERT_REPLY,
    INSERT_TEXT,
    QUOTE_COLUMNS,
    SELECT_MEMBER_NAMES,
    TEXT_MESSAGE_VALUES,
)
from emcee_server.messages.mentions import can_mention_members, match_mentions
from emcee_server.messages.models import Message
from emcee_server.messages.service import MESSAGE_NEW
from emcee_server.realtime import SerializedPayload

# An attempt that overlaps another change to the chat stores nothing. A second one is cheaper than
# `send_message`, which holds the chat's lock for several round trips and so fails further attempts.
MAX_ATTEMPT_COUNT = 2


def build_text_message(
    chat_id: UUID, client_id: UUID, text: str, reply_to_id: UUID | None = None
) -> Message:
    """The message is never added to the ORM session."""
    return Message(
        id=uuid4(),
        chat_id=chat_id,
        client_id=client_id,
        text=text,
        reply_to_id=reply_to_id,
        mentioned_user_ids=[],
        **TEXT_MESSAGE_VALUES,
    )


def try_send_text_message(session_id: UUID, message: Message) -> SerializedPayload | None:
    """Commit and deliver `message` from the session's user, and return it as delivered.

    Return None if nothing was stored.
    """
    row = _store_message(session_id, message)
    if row is None:
        return None
    message.author_id, message.sequence_number, message.thread_version, member_ids, *quote = row
    if quote:
        message.reply_to = Message(**dict(zip(QUOTE_COLUMNS, quote, strict=True)))
    return MESSAGE_NEW.emit_now(member_ids, message)


def _store_message(session_id: UUID, message: Message) -> Sequence[Any] | None:
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        try:
            for _ in range(MAX_ATTEMPT_COUNT):
                if row := _insert_with_mentions(connection, session_id, message):
                    return row
        except IntegrityError as error:
            # A resend violates the unique constraint on `client_id`.
            if not isinstance(error.orig, UniqueViolation):
                raise
    return None


def _insert_with_mentions(
    connection: Connection, session_id: UUID, message: Message
) -> Sequence[Any] | None:
    if not can_mention_members(message.text):
        return _insert_message(connection, session_id, message, names_version=None)
    members = connection.execute(SELECT_MEMBER_NAMES, {"chat_id": message.chat_id}).all()
    if not members:
        return None
    names_by_id = {member.id: member.display_name for member in members}
    message.mentioned_user_ids = match_mentions(message.text, names_by_id)
    return _insert_message(connection, session_id, message, names_version=members[0].version)


def _insert_message(
    connection: Connection, session_id: UUID, message: Message, names_version: int | None
) -> Sequence[Any] | None:
    message.created_at = get_current_time()
    parameters = {
        "session_id": session_id,
        "message_id": message.id,
        "message_client_id": message.client_id,
        "chat_id": message.chat_id,
        "text": message.text,
        "reply_to_id": message.reply_to_id,
        "mentioned_ids": message.mentioned_user_ids,
        "names_version": names_version,
        "now": message.created_at,
    }
    statement = INSERT_REPLY if message.reply_to_id else INSERT_TEXT
    return connection.execute(statement, parameters).first()
