"""Stores a new message and its chat's counters in one statement. An ORM flush is slower."""

from sqlalchemy import ColumnDefault, bindparam, insert, update
from sqlalchemy.orm import make_transient_to_detached
from sqlalchemy.orm.attributes import set_committed_value

from emcee_server.chats.models import Chat
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.messages.models import Message

_COLUMNS = [column for column in Message.__table__.columns if column.computed is None]

# Without the prefix, SQLAlchemy would also assign a parameter to the chat's column of that name.
_INSERT_MESSAGE = (
    insert(Message)
    .values({column.name: bindparam(f"new_{column.name}") for column in _COLUMNS})
    .add_cte(
        update(Chat)
        .where(Chat.id == bindparam("new_chat_id"))
        .values(
            last_sequence_number=bindparam("new_sequence_number"),
            thread_version=bindparam("new_thread_version"),
            last_message_at=bindparam("new_created_at"),
        )
        .cte()
    )
)


def append_message(chat: Chat, message: Message) -> None:
    """Insert the transient `message` at the end of the locked `chat`, and add it to the session."""
    # The rows that `message` refers to must be stored first.
    db.session.flush()
    if message.attachment is not None:
        message.attachment_id = message.attachment.id
    if message.reply_to is not None:
        message.reply_to_id = message.reply_to.id
    message.chat_id = chat.id
    message.sequence_number = chat.last_sequence_number + 1
    message.thread_version = chat.thread_version + 1
    message.created_at = get_current_time()
    values = _get_column_values(message)

    parameters = {f"new_{name}": value for name, value in values.items()}
    db.session.connection().execute(_INSERT_MESSAGE, parameters)

    # The session learns what is stored, so that it neither writes nor reads it again.
    set_committed_value(chat, "last_sequence_number", message.sequence_number)
    set_committed_value(chat, "thread_version", message.thread_version)
    set_committed_value(chat, "last_message_at", message.created_at)
    for name, value in values.items():
        set_committed_value(message, name, value)
    set_committed_value(message, "reactions", [])
    make_transient_to_detached(message)
    db.session.add(message)


def _get_column_values(message: Message) -> dict[str, object]:
    """Return the value of each column, or else its default."""
    values = {}
    for column in _COLUMNS:
        value, default = getattr(message, column.name), column.default
        if value is None and isinstance(default, ColumnDefault):
            value = default.arg(None) if default.is_callable else default.arg
        values[column.name] = value
    return values
