"""Decides whether a message is pushed to a member, and builds its notification."""

import re
from datetime import timedelta
from uuid import UUID

from emcee_server.accounts.models import User
from emcee_server.chats.models import Chat, Membership
from emcee_server.database import db
from emcee_server.messages.models import Message, MessageKind, MessageStatus
from emcee_server.push.service import Notification, NotificationCategory

# Long enough for an app that has the chat open to mark the message read.
READ_GRACE_PERIOD = timedelta(seconds=3)

_KIND_DESCRIPTIONS = {
    MessageKind.IMAGE: "Photo",
    MessageKind.VIDEO: "Video",
    MessageKind.FILE: "File",
    MessageKind.VOICE: "Voice message",
}
_MARKDOWN_LINK = re.compile(r"!?\[([^\[\]]*)\]\([^()]*\)")
_MARKDOWN_MARKER = re.compile(r"^ {0,3}(?:#{1,6}|[>*+-]) +|[*`]+|~~", re.MULTILINE)


def needs_push(message: Message, membership: Membership) -> bool:
    return (
        message.sequence_number > membership.last_read_sequence_number
        and message.author_id != membership.user_id
        and message.status is MessageStatus.COMPLETE
        and not message.is_deleted
        and _describe_content(message) != ""
    )


def get_sender_id(message: Message) -> UUID | None:
    """Return the user whose block applies: the author, or the requester of the host's reply."""
    return message.author_id or message.requested_by_id


def build_message_notification(chat: Chat, message: Message, user_id: UUID) -> Notification:
    author = db.session.get(User, message.author_id) if message.author_id else None
    is_mention = user_id in message.mentioned_user_ids
    content = _describe_content(message)
    if message.is_from_assistant:
        content = _MARKDOWN_MARKER.sub("", _MARKDOWN_LINK.sub(r"\1", content))
    return Notification(
        category=NotificationCategory.MENTIONS if is_mention else NotificationCategory.MESSAGES,
        title=chat.name,
        body=f"{author.display_name if author else 'Emcee'}: {content}",
        route=f"/chats/{chat.id}",
        collapse_key=f"chat:{chat.id}",
        sender_id=get_sender_id(message),
        chat_id=chat.id,
    )


def _describe_content(message: Message) -> str:
    """Return "" for a system message, a game or a bare card, whose feature sends its own push."""
    if message.kind is MessageKind.GAME:
        return ""
    return message.text or _KIND_DESCRIPTIONS.get(message.kind, "")
