"""What a job needs to finish a pending message after its call to an outside service."""

from uuid import UUID

from emcee_server.chats.locking import LockedChat, lock_chat
from emcee_server.database import db
from emcee_server.messages.models import Message, MessageStatus
from emcee_server.messages.service import publish_message_change
from emcee_server.messages.signals import message_completed


def lock_pending_message(message_id: UUID) -> tuple[LockedChat, Message] | None:
    """Lock the chat and reload the message. Return None if either was deleted meanwhile."""
    db.session.expire_all()
    message = db.session.get(Message, message_id)
    if message is None:
        return None
    locked_chat = lock_chat(message.chat_id)
    db.session.refresh(message)
    return None if message.is_deleted else (locked_chat, message)


def complete_pending_message(locked_chat: LockedChat, message: Message) -> None:
    """Publish the content that the caller has put into `message`."""
    message.status = MessageStatus.COMPLETE
    message.system_event = None
    publish_message_change(locked_chat, message)
    message_completed.send(locked_chat, message=message)


def fail_pending_message(locked_chat: LockedChat, message: Message, code: str) -> None:
    """`code` is that of the system event which gives the reason."""
    message.status = MessageStatus.FAILED
    message.system_event = {"code": code, "params": {}}
    publish_message_change(locked_chat, message)
