"""The messages that a search may return."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select

from emcee_server.chats.access import CAN_READ, MAX_READABLE_SEQUENCE_NUMBER
from emcee_server.chats.models import Chat, Membership
from emcee_server.database import db
from emcee_server.messages.models import Message

MIN_TIME = datetime.min.replace(tzinfo=UTC)
MAX_TIME = datetime.max.replace(tzinfo=UTC)

# Its parameters are fields of `SearchScope`.
SCOPE_CHATS = (
    select(
        Chat.id,
        Chat.created_at,
        Chat.last_message_at,
        MAX_READABLE_SEQUENCE_NUMBER.label("max_sequence_number"),
    )
    .join_from(Membership, Chat)
    .where(
        Membership.user_id == bindparam("user_id"),
        Membership.chat_id == func.coalesce(bindparam("chat_id"), Membership.chat_id),
        CAN_READ,
    )
    .cte()
    .prefix_with("MATERIALIZED")
)


@dataclass(frozen=True)
class SearchScope:
    user_id: UUID
    # None stands for every chat that the user can read.
    chat_id: UUID | None
    # The scope ends before this position. Messages are ordered by these three fields.
    end_time: datetime = MAX_TIME
    end_sequence_number: int = 0
    end_chat_id: UUID | None = None


def build_search_scope(
    user_id: UUID, chat_id: UUID | None, cursor: UUID | None
) -> SearchScope | None:
    """Return None if no message has the id `cursor`."""
    if cursor is None:
        return SearchScope(user_id, chat_id)
    hit = db.session.get(Message, cursor)
    if hit is None:
        return None
    return SearchScope(user_id, chat_id, hit.created_at, hit.sequence_number, hit.chat_id)
