from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.orm import aliased, contains_eager

from emcee_server.accounts.models import User
from emcee_server.chats.access import CAN_READ
from emcee_server.chats.models import Chat, Membership
from emcee_server.database import db
from emcee_server.invites.join_requests import build_awaiting_owner_condition
from emcee_server.invites.models import JoinRequest
from emcee_server.messages.models import Message

# Counting stops here, so that the query's cost does not grow with a neglected chat.
MAX_UNREAD_COUNT = 100


@dataclass(frozen=True)
class ChatSummary:
    membership: Membership
    last_message: Message | None
    last_author_name: str | None
    unread_count: int
    join_request_count: int

    @property
    def last_activity_at(self) -> datetime:
        return self.last_message.created_at if self.last_message else self.membership.joined_at


def list_chat_summaries(user_id: UUID) -> list[ChatSummary]:
    """Return the user's chats, most recently active first, in one query."""
    last_readable_sequence_number = func.coalesce(
        Membership.last_readable_sequence_number, Chat.last_sequence_number
    )
    visible_messages = (
        select(Message)
        .where(
            Message.chat_id == Chat.id,
            Message.sequence_number <= last_readable_sequence_number,
            Message.deleted_at.is_(None),
        )
        .correlate(Chat, Membership)
    )
    last_message = aliased(
        Message, visible_messages.order_by(Message.sequence_number.desc()).limit(1).lateral()
    )
    unread_messages = (
        visible_messages.with_only_columns(Message.id)
        .where(
            Message.sequence_number > Membership.last_read_sequence_number,
            Message.author_id.is_distinct_from(user_id),
            Message.system_event.is_(None),
        )
        .limit(MAX_UNREAD_COUNT)
        .subquery()
    )
    unread_count = select(func.count()).select_from(unread_messages).scalar_subquery()
    join_request_count = (
        select(func.count())
        .select_from(JoinRequest)
        .where(
            JoinRequest.chat_id == Chat.id,
            Chat.owner_id == user_id,
            build_awaiting_owner_condition(user_id),
        )
        .correlate(Chat)
        .scalar_subquery()
    )
    rows = db.session.execute(
        select(Membership, last_message, User.display_name, unread_count, join_request_count)
        .join(Membership.chat)
        .outerjoin(last_message, true())
        .outerjoin(User, (User.id == last_message.author_id) & User.deletion_requested_at.is_(None))
        .where(Membership.user_id == user_id, CAN_READ)
        .options(contains_eager(Membership.chat))
    )
    summaries = [ChatSummary(*row) for row in rows]
    return sorted(summaries, key=lambda summary: summary.last_activity_at, reverse=True)
