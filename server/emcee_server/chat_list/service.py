from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Row, ScalarSelect, Select, Uuid, bindparam, func, select, true
from sqlalchemy.orm import Bundle

from emcee_server.accounts.models import User
from emcee_server.chats.access import CAN_READ, IS_ACTIVE, MAX_READABLE_SEQUENCE_NUMBER
from emcee_server.chats.models import Chat, Membership
from emcee_server.database import db
from emcee_server.invites.join_requests import build_awaiting_owner_condition
from emcee_server.invites.models import JoinRequest
from emcee_server.messages.models import Message
from emcee_server.messages.schemas import EXCERPT_LENGTH

# Counting stops here, so that the query's cost does not grow with a neglected chat.
MAX_UNREAD_COUNT = 100
_USER_ID = bindparam("user_id", type_=Uuid)
_EXCERPT_COLUMNS = (
    Message.id,
    Message.sequence_number,
    Message.thread_version,
    Message.author_id,
    Message.is_from_assistant,
    Message.kind,
    Message.status,
    Message.deleted_at.is_not(None).label("is_deleted"),
    Message.system_event,
    Message.card,
    Message.created_at,
    func.left(Message.text, EXCERPT_LENGTH).label("text"),
)


def list_chat_summaries(user_id: UUID) -> Sequence[Row[*tuple[Any, ...]]]:
    """Return the user's chats, most recently active first, in one query.

    In a chat without messages, every column of `last_message` is None.
    """
    return db.session.execute(_select_summaries(), {"user_id": user_id}).all()


# Building the statement takes about as long as running it.
@cache
def _select_summaries() -> Select[*tuple[Any, ...]]:
    last_message = _select_latest_messages().with_only_columns(*_EXCERPT_COLUMNS).limit(1).lateral()
    last_activity_at = func.coalesce(last_message.c.created_at, Membership.joined_at)
    return (
        select(
            Chat.id,
            func.coalesce(Membership.kept_chat_name, Chat.name).label("name"),
            Chat.room_type,
            Chat.visibility,
            Chat.owner_id,
            Chat.created_at,
            Chat.thread_version,
            Membership.last_read_sequence_number,
            Membership.is_muted,
            (~IS_ACTIVE).label("is_read_only"),
            Bundle("last_message", *last_message.c),
            User.display_name.label("last_author_name"),
            last_activity_at.label("last_activity_at"),
            _count_unread_messages().label("unread_count"),
            _count_join_requests().label("join_request_count"),
        )
        .select_from(Membership)
        .join(Membership.chat)
        .outerjoin(last_message, true())
        .outerjoin(
            User, (User.id == last_message.c.author_id) & User.deletion_requested_at.is_(None)
        )
        .where(Membership.user_id == _USER_ID, CAN_READ)
        .order_by(last_activity_at.desc())
    )


def _select_latest_messages() -> Select[Message]:
    """Select the readable messages of the enclosing query's chat, newest first."""
    return (
        select(Message)
        .where(
            Message.chat_id == Chat.id,
            Message.sequence_number <= MAX_READABLE_SEQUENCE_NUMBER,
            Message.deleted_at.is_(None),
        )
        .order_by(Message.sequence_number.desc())
        .correlate(Chat, Membership)
    )


def _count_unread_messages() -> ScalarSelect[int]:
    unread_messages = (
        _select_latest_messages()
        .with_only_columns(Message.id)
        .where(
            Message.sequence_number > Membership.last_read_sequence_number,
            Message.author_id.is_distinct_from(_USER_ID),
            Message.system_event.is_(None),
        )
        .limit(MAX_UNREAD_COUNT)
        .subquery()
    )
    return select(func.count()).select_from(unread_messages).scalar_subquery()


def _count_join_requests() -> ScalarSelect[int]:
    return (
        select(func.count())
        .select_from(JoinRequest)
        .where(
            JoinRequest.chat_id == Chat.id,
            Chat.owner_id == _USER_ID,
            build_awaiting_owner_condition(_USER_ID),
        )
        .correlate(Chat)
        .scalar_subquery()
    )
