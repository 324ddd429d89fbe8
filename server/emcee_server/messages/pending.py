"""What a job needs to finish a pending message after its call to an outside service."""

from uuid import UUID

from emcee_server.chats.locking import LockedChat, lock_chat
from emcee_server.database import db
from emcee_server.messages.models import Message


def lock_pending_message(message_id: UUID) -> tuple[LockedChat, Message] | None:
    """Lock the chat and reload the message. Return None if either was deleted meanwhile."""
    db.session.expire_all()
    message = db.session.get(Message, message_id)
    if message is None:
        return None
    locked_chat = lock_chat(message.chat_id)
    db.session.refresh(message)
    return None if message.is_deleted else (locked_chat, message)
