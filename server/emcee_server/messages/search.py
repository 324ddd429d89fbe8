"""Full-text search over the messages that a user can read."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import RowMapping, Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from emcee_server.accounts.models import User
from emcee_server.chats.models import Chat, Membership
from emcee_server.database import db
from emcee_server.messages.models import Message
from emcee_server.messages.search_plan import plan_search
from emcee_server.messages.search_scope import SearchScope, build_search_scope
from emcee_server.messages.search_terms import SearchQuery, parse_search_query
from emcee_server.messages.word_index import find_matches

SEARCH_PAGE_SIZE = 30

# Given a join instead, the planner can start from the user's chats and read all their messages.
_kept_chat_name = (
    select(Membership.kept_chat_name)
    .where(Membership.chat_id == Chat.id, Membership.user_id == bindparam("user_id"))
    .scalar_subquery()
)
_SELECT_HITS = (
    select(
        Message.id.label("message_id"),
        Message.chat_id,
        Message.author_id,
        Message.is_from_assistant,
        Message.text,
        Message.created_at,
        func.coalesce(_kept_chat_name, Chat.name).label("chat_name"),
        Chat.room_type,
        User.display_name.label("author_name"),
    )
    .join(Chat, Chat.id == Message.chat_id)
    .outerjoin(User, (User.id == Message.author_id) & User.deletion_requested_at.is_(None))
    .where(Message.id == any_(bindparam("message_ids", type_=ARRAY(Uuid))))
    .order_by(Message.created_at.desc(), Message.sequence_number.desc(), Message.chat_id.desc())
)


@dataclass(frozen=True)
class SearchPage:
    hits: list[RowMapping]
    next_cursor: UUID | None


def search_messages(
    user_id: UUID, text: str, chat_id: UUID | None = None, cursor: UUID | None = None
) -> SearchPage:
    """Return the messages that contain every word of `text`, after the hit with id `cursor`."""
    scope = build_search_scope(user_id, chat_id, cursor)
    query = parse_search_query(text)
    if scope is None or query is None:
        return SearchPage([], next_cursor=None)
    message_ids = _find_message_ids(scope, query, limit=SEARCH_PAGE_SIZE + 1)
    page_ids = message_ids[:SEARCH_PAGE_SIZE]
    next_cursor = page_ids[-1] if len(message_ids) > len(page_ids) else None
    hits = db.session.execute(_SELECT_HITS, {"user_id": user_id, "message_ids": page_ids})
    return SearchPage(list(hits.mappings()), next_cursor)


def _find_message_ids(scope: SearchScope, query: SearchQuery, limit: int) -> list[UUID]:
    plan = plan_search(scope, query)
    for start_time in plan.start_times:
        message_ids = find_matches(scope, query.tsquery, plan.index_terms, start_time, limit)
        if len(message_ids) == limit:
            break
    return message_ids
