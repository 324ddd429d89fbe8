"""Finds messages through `message_words`, chat by chat, so other users' chats cost nothing."""

from dataclasses import asdict
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Select, Subquery, bindparam, cast, intersect, select, true, tuple_
from sqlalchemy.dialects.postgresql import TSQUERY

from emcee_server.database import db
from emcee_server.messages.models import Message, MessageWord
from emcee_server.messages.search_scope import SCOPE_CHATS, SearchScope
from emcee_server.messages.search_terms import SearchTerm


def find_matches(
    scope: SearchScope,
    tsquery: str,
    index_terms: list[SearchTerm],
    start_time: datetime,
    limit: int,
) -> list[UUID]:
    """Return the ids of the messages since `start_time` that match `tsquery`, newest first.

    Only the messages that have all of `index_terms` are read.
    """
    parameters = asdict(scope) | {"tsquery": tsquery, "start_time": start_time, "limit": limit}
    for index, term in enumerate(index_terms):
        parameters |= {f"lexeme_{index}": term.lexeme, f"upper_bound_{index}": term.upper_bound}
    return list(db.session.scalars(_select_matches(len(index_terms)), parameters))


# Building the statement takes about as long as running it.
@cache
def _select_matches(term_count: int) -> Select[UUID]:
    candidates = _select_candidates(term_count)
    # As a lateral subquery with a limit, it runs only until there are enough matches.
    message = (
        select(Message.id)
        .where(
            Message.chat_id == candidates.c.chat_id,
            Message.sequence_number == candidates.c.sequence_number,
            Message.search_vector.op("@@")(cast(bindparam("tsquery"), TSQUERY)),
        )
        .limit(1)
        .lateral()
    )
    return (
        select(message.c.id)
        .join_from(candidates, message, true())
        .order_by(*(column.desc() for column in candidates.c))
        .limit(bindparam("limit"))
    )


def _select_candidates(term_count: int) -> Subquery:
    """Select the position of each message that has every term, newest first."""
    # Without the offset, PostgreSQL may replace the scans per chat with one of the whole table.
    entries = intersect(*map(_select_entries, range(term_count))).offset(0).lateral()
    position = (entries.c.created_at, entries.c.sequence_number, SCOPE_CHATS.c.id.label("chat_id"))
    end = tuple_(bindparam("end_time"), bindparam("end_sequence_number"), bindparam("end_chat_id"))
    return (
        select(*position)
        .join_from(SCOPE_CHATS, entries, true())
        .where(tuple_(*position) < end)
        .distinct()
        .order_by(*(column.desc() for column in position))
        .subquery()
    )


def _select_entries(term_index: int) -> Select[datetime, int]:
    """Select one term's entries in the enclosing query's chat."""
    return (
        select(MessageWord.created_at, MessageWord.sequence_number)
        .where(
            MessageWord.chat_id == SCOPE_CHATS.c.id,
            MessageWord.word >= bindparam(f"lexeme_{term_index}"),
            MessageWord.word <= bindparam(f"upper_bound_{term_index}"),
            MessageWord.created_at.between(bindparam("start_time"), bindparam("end_time")),
            MessageWord.sequence_number <= SCOPE_CHATS.c.max_sequence_number,
        )
        .correlate(SCOPE_CHATS)
    )
