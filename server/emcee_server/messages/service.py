"""Writing to a thread."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select

from emcee_server.attachments.service import lock_unsent_attachment
from emcee_server.chats.locking import LockedChat
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.errors import NotFoundError
from emcee_server.messages.mentions import find_mentioned_user_ids
from emcee_server.messages.models import Message, MessageKind
from emcee_server.messages.schemas import MessageSchema
from emcee_server.realtime import define_server_event

MESSAGE_NEW = define_server_event("message:new", MessageSchema)
MESSAGE_UPDATE = define_server_event("message:update", MessageSchema)

_SELECT_ID_BY_CLIENT_ID = select(Message.id).where(
    Message.author_id == bindparam("author_id"),
    Message.chat_id == bindparam("chat_id"),
    Message.client_id == bindparam("client_id"),
)


class MessageNotFoundError(NotFoundError):
    def __init__(self, chat_id: UUID, message_id: UUID) -> None:
        super().__init__("message_not_found", f"Chat {chat_id} has no message {message_id}.")


@dataclass(frozen=True)
class SendResult:
    message: Message
    is_new: bool


def send_message(
    locked_chat: LockedChat,
    author_id: UUID,
    client_id: UUID,
    text: str,
    reply_to_id: UUID | None = None,
    attachment_id: UUID | None = None,
) -> SendResult:
    """Post a member's message, or return the one already stored under `client_id`."""
    chat_id = locked_chat.chat.id
    stored_message = find_message_by_client_id(chat_id, author_id, client_id)
    if stored_message is not None:
        return SendResult(stored_message, is_new=False)
    reply_to = get_message(chat_id, reply_to_id) if reply_to_id else None
    message = Message(author_id=author_id, client_id=client_id, text=text, reply_to=reply_to)
    if attachment_id is not None:
        message.attachment = lock_unsent_attachment(chat_id, author_id, attachment_id)
        message.kind = MessageKind(message.attachment.kind)
    return SendResult(post_message(locked_chat, message), is_new=True)


def post_message(locked_chat: LockedChat, message: Message) -> Message:
    """Append `message` to the thread and deliver it to the members."""
    if message.author_id is not None and message.text:
        message.mentioned_user_ids = find_mentioned_user_ids(message.text, locked_chat.member_ids)
    _append_message(locked_chat, message)
    if message.attachment is not None:
        message.attachment.sequence_number = message.sequence_number
    MESSAGE_NEW.emit_after_commit(locked_chat.member_ids, message)
    return message


def _append_message(locked_chat: LockedChat, message: Message) -> None:
    # The rows that `message` refers to by id must be stored first.
    db.session.flush()
    chat = locked_chat.chat
    chat.last_sequence_number += 1
    chat.last_message_at = message.created_at = get_current_time()
    message.chat_id = chat.id
    message.sequence_number = chat.last_sequence_number
    message.thread_version = locked_chat.increment_version()
    # An assigned collection is not loaded again for the event.
    message.reactions = []
    db.session.add(message)
    db.session.flush()


def post_system_message(locked_chat: LockedChat, code: str, **params: object) -> Message:
    system_event = {"code": code, "params": {name: str(value) for name, value in params.items()}}
    return post_message(locked_chat, Message(kind=MessageKind.SYSTEM, system_event=system_event))


def publish_message_change(locked_chat: LockedChat, message: Message) -> None:
    """Give a changed `message` the next version and deliver it to the members."""
    message.thread_version = locked_chat.increment_version()
    db.session.flush()
    MESSAGE_UPDATE.emit_after_commit(locked_chat.member_ids, message)


def get_message(chat_id: UUID, message_id: UUID) -> Message:
    message = db.session.get(Message, message_id)
    if message is None or message.chat_id != chat_id:
        raise MessageNotFoundError(chat_id, message_id)
    return message


def find_message_by_client_id(chat_id: UUID, author_id: UUID, client_id: UUID) -> Message | None:
    parameters = {"author_id": author_id, "chat_id": chat_id, "client_id": client_id}
    message_id = db.session.connection().scalar(_SELECT_ID_BY_CLIENT_ID, parameters)
    return db.session.get(Message, message_id) if message_id else None
