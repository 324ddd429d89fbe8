"""Pushes for messages that stay unread.

A sweep finds them, so sending a message costs nothing extra. The wait lets a member who has the
chat open mark it read, and merges a burst into one push.
"""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from emcee_server.accounts.models import User
from emcee_server.chats.access import IS_ACTIVE
from emcee_server.chats.models import Chat, Membership
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.friends.models import Block
from emcee_server.messages.models import Message, MessageKind, MessageStatus
from emcee_server.notifications.models import NotificationCursor
from emcee_server.push.service import Notification, NotificationCategory, notify_users

READ_GRACE_PERIOD = timedelta(seconds=3)
MAX_MESSAGE_AGE = timedelta(minutes=10)

_SWEEP_LOCK_ID = 1
_KIND_DESCRIPTIONS = {
    MessageKind.IMAGE: "Photo",
    MessageKind.VIDEO: "Video",
    MessageKind.FILE: "File",
    MessageKind.VOICE: "Voice message",
}


def notify_unread_messages() -> None:
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(_SWEEP_LOCK_ID))):
        return
    cursor_position = func.coalesce(NotificationCursor.sequence_number, 0)
    rows = db.session.execute(
        select(Chat, cursor_position)
        .outerjoin(NotificationCursor)
        .where(
            Chat.last_message_at > get_current_time() - MAX_MESSAGE_AGE,
            Chat.last_sequence_number > cursor_position,
        )
    ).all()
    for chat, sequence_number in rows:
        _notify_chat(chat, sequence_number)


def _notify_chat(chat: Chat, after_sequence_number: int) -> None:
    now = get_current_time()
    messages = db.session.scalars(
        select(Message)
        .where(
            Message.chat_id == chat.id,
            Message.sequence_number > after_sequence_number,
            Message.created_at.between(now - MAX_MESSAGE_AGE, now - READ_GRACE_PERIOD),
        )
        .order_by(Message.sequence_number)
    ).all()
    if not messages:
        return
    db.session.merge(
        NotificationCursor(chat_id=chat.id, sequence_number=messages[-1].sequence_number)
    )
    memberships = select(Membership).where(Membership.chat_id == chat.id, IS_ACTIVE)
    blocks = _list_blocks_of_authors(messages)
    for membership in db.session.scalars(memberships):
        user_id = membership.user_id
        unblocked_messages = [item for item in messages if (user_id, item.author_id) not in blocks]
        if message := _choose_message(membership, unblocked_messages):
            notify_users([user_id], _build_notification(chat, message, user_id))


def _list_blocks_of_authors(messages: Sequence[Message]) -> set[tuple[UUID, UUID]]:
    """Return (blocker_id, author_id) pairs. A blocked author must not displace another's push."""
    author_ids = {message.author_id for message in messages if message.author_id}
    blocks = db.session.scalars(select(Block).where(Block.blocked_id.in_(author_ids)))
    return {(block.blocker_id, block.blocked_id) for block in blocks}


def _choose_message(membership: Membership, messages: Sequence[Message]) -> Message | None:
    """Return the latest unread message that mentions the member, or else the latest unread."""
    unread_messages = [
        message
        for message in messages
        if message.sequence_number > membership.last_read_sequence_number
        and message.author_id != membership.user_id
        and message.status is MessageStatus.COMPLETE
        and not message.is_deleted
        and _describe_content(message)
    ]
    mentions = [item for item in unread_messages if membership.user_id in item.mentioned_user_ids]
    return next(reversed(mentions or unread_messages), None)


def _build_notification(chat: Chat, message: Message, user_id: UUID) -> Notification:
    author = db.session.get(User, message.author_id) if message.author_id else None
    is_mention = user_id in message.mentioned_user_ids
    return Notification(
        category=NotificationCategory.MENTIONS if is_mention else NotificationCategory.MESSAGES,
        title=chat.name,
        body=f"{author.display_name if author else 'Emcee'}: {_describe_content(message)}",
        route=f"/chats/{chat.id}",
        collapse_key=f"chat:{chat.id}",
        sender_id=message.author_id,
        chat_id=chat.id,
    )


def _describe_content(message: Message) -> str:
    """Return "" for a system message, a game or a bare card, whose feature sends its own push."""
    if message.kind is MessageKind.GAME:
        return ""
    return message.text or _KIND_DESCRIPTIONS.get(message.kind, "")
