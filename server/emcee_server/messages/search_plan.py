"""Chooses which terms to read from the word index, and over which windows of time.

The choice rests on a sample of the user's latest messages. It affects the speed of a search, and
never its result.
"""

from dataclasses import asdict, dataclass
from datetime import datetime

from sqlalchemy import Text, bindparam, cast, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY

from emcee_server.database import db
from emcee_server.messages.models import Message
from emcee_server.messages.search_scope import MIN_TIME, SCOPE_CHATS, SearchScope
from emcee_server.messages.search_terms import SearchTerm

SAMPLE_SIZE = 1000
MAX_SAMPLE_CHAT_COUNT = 40
MAX_INDEX_TERM_COUNT = 4
# Checking a message costs about as much as reading this many entries of the index.
ENTRIES_PER_MESSAGE_CHECK = 20
FIRST_WINDOW_ENTRY_COUNT = 4000
WINDOW_GROWTH_FACTOR = 4

_sample_chats = (
    select(SCOPE_CHATS)
    .order_by(SCOPE_CHATS.c.last_message_at.desc().nulls_last())
    .limit(MAX_SAMPLE_CHAT_COUNT)
    .cte()
)
_sample_chat_count = select(func.count()).select_from(_sample_chats.alias()).scalar_subquery()
_latest_messages = (
    select(Message.search_vector)
    .where(
        Message.chat_id == _sample_chats.c.id,
        Message.sequence_number <= _sample_chats.c.max_sequence_number,
    )
    .order_by(Message.sequence_number.desc())
    .limit(SAMPLE_SIZE // _sample_chat_count)
    .lateral()
)
_sample = (
    select(_latest_messages)
    .join_from(_sample_chats, _latest_messages, true())
    .cte()
    .prefix_with("MATERIALIZED")
)
_terms = (
    func.unnest(cast(bindparam("tsqueries", type_=ARRAY(Text)), ARRAY(TSQUERY)))
    .table_valued("tsquery", with_ordinality="number")
    .render_derived()
)
_SELECT_MATCH_COUNTS = (
    select(
        select(func.count())
        .where(_sample.c.search_vector.op("@@")(_terms.c.tsquery))
        .correlate(_terms)
        .scalar_subquery()
    )
    .select_from(_terms)
    .order_by(_terms.c.number)
)
_SELECT_HISTORY_EXTENT = select(
    func.sum(SCOPE_CHATS.c.max_sequence_number),
    func.min(SCOPE_CHATS.c.created_at),
    func.max(SCOPE_CHATS.c.last_message_at),
)


@dataclass(frozen=True)
class SearchPlan:
    index_terms: list[SearchTerm]
    # The start of each window, latest first. The last window is the whole history.
    start_times: list[datetime]


def plan_search(scope: SearchScope, terms: list[SearchTerm]) -> SearchPlan:
    frequencies = _estimate_frequencies(scope, terms)
    index_terms = _choose_index_terms(frequencies)
    entries_per_message = sum(frequencies[term] for term in index_terms)
    return SearchPlan(index_terms, [*_list_start_times(scope, entries_per_message), MIN_TIME])


def _estimate_frequencies(scope: SearchScope, terms: list[SearchTerm]) -> dict[SearchTerm, float]:
    """Map each term to the share of messages that have it, which is never estimated as zero."""
    parameters = asdict(scope) | {"tsqueries": [term.tsquery for term in terms]}
    counts = db.session.scalars(_SELECT_MATCH_COUNTS, parameters)
    return {term: (count + 0.5) / SAMPLE_SIZE for term, count in zip(terms, counts, strict=True)}


def _choose_index_terms(frequencies: dict[SearchTerm, float]) -> list[SearchTerm]:
    """Take terms, rarest first, while reading one costs less than checking the candidates."""
    index_terms = []
    candidate_share = 1.0
    for term in sorted(frequencies, key=frequencies.__getitem__)[:MAX_INDEX_TERM_COUNT]:
        if frequencies[term] < candidate_share * ENTRIES_PER_MESSAGE_CHECK:
            index_terms.append(term)
            candidate_share *= frequencies[term]
    return index_terms


def _list_start_times(scope: SearchScope, entries_per_message: float) -> list[datetime]:
    """Size the windows as if the entries were spread evenly over the history."""
    extent = db.session.execute(_SELECT_HISTORY_EXTENT, asdict(scope))
    message_count, first_time, last_time = extent.one()
    if not message_count or last_time is None:
        return []
    end_time = min(last_time, scope.end_time)
    start_times = []
    history_share = FIRST_WINDOW_ENTRY_COUNT / (entries_per_message * message_count)
    # A larger window would save too little to be worth a query of its own.
    while history_share < 1 / 2:
        start_times.append(end_time - (last_time - first_time) * history_share)
        history_share *= WINDOW_GROWTH_FACTOR
    return start_times
