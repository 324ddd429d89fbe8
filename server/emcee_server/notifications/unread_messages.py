"""Pushes for messages that stay unread.

A sweep finds them, so sending a message costs nothing extra. The wait lets a member who has the
chat open mark it read, and merges a burst into one push.
"""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from emcee_server.chats.access import IS_ACTIVE
from emcee_server.chats.models import Chat, Membership
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.friends.models import Block
from emcee_server.messages.models import Message
from emcee_server.notifications.message_pushes import (
    READ_GRACE_PERIOD,
    build_message_notification,
    get_sender_id,
    needs_push,
)
from emcee_server.notifications.models import NotificationCursor
from emcee_server.push.service import notify_users

MAX_MESSAGE_AGE = timedelta(minutes=10)

_SWEEP_LOCK_ID = 1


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
    blocks = _list_blocks_of_senders(messages)
    for membership in db.session.scalars(memberships):
        user_id = membership.user_id
        unblocked_messages = [
            item for item in messages if (user_id, get_sender_id(item)) not in blocks
        ]
        if message := _choose_message(membership, unblocked_messages):
            notify_users([user_id], build_message_notification(chat, message, user_id))


def _list_blocks_of_senders(messages: Sequence[Message]) -> set[tuple[UUID, UUID]]:
    """Return (blocker_id, sender_id) pairs. A blocked sender must not displace another's push."""
    sender_ids = {get_sender_id(message) for message in messages} - {None}
    blocks = db.session.scalars(select(Block).where(Block.blocked_id.in_(sender_ids)))
    return {(block.blocker_id, block.blocked_id) for block in blocks}


def _choose_message(membership: Membership, messages: Sequence[Message]) -> Message | None:
    """Return the latest unread message that mentions the member, or else the latest unread."""
    unread_messages = [
        message
        for message in messages
        # `requested_replies.py` pushes the host's reply to the member who asked for it.
        if needs_push(message, membership) and message.requested_by_id != membership.user_id
    ]
    mentions = [item for item in unread_messages if membership.user_id in item.mentioned_user_ids]
    return next(reversed(mentions or unread_messages), None)
