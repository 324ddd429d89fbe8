"""Chooses which terms to read from the word index, and over which windows of time.

The choice rests on a sample of the user's latest messages. It affects the speed of a search, and
never its result.
"""

import math
from dataclasses import asdict, dataclass
from datetime import datetime

from sqlalchemy import Text, bindparam, cast, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY

from emcee_server.database import db
from emcee_server.messages.models import Message
from emcee_server.messages.search_scope import MIN_TIME, SCOPE_CHATS, SearchScope
from emcee_server.messages.search_terms import SearchQuery, SearchTerm

SAMPLE_SIZE = 1000
MAX_SAMPLE_CHAT_COUNT = 40
# A term that the sample lacks can still be in older messages.
MIN_FREQUENCY = 0.5 / SAMPLE_SIZE
MAX_INDEX_TERM_COUNT = 4
# Checking a message costs about as much as reading this many entries of the index.
ENTRIES_PER_MESSAGE_CHECK = 20
# More than a page, so that a rough estimate seldom needs a second window.
FIRST_WINDOW_MATCH_COUNT = 80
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


def plan_search(scope: SearchScope, query: SearchQuery) -> SearchPlan:
    tsqueries = [query.tsquery, *(term.tsquery for term in query.terms)]
    parameters = asdict(scope) | {"tsqueries": tsqueries}
    counts = db.session.scalars(_SELECT_MATCH_COUNTS, parameters)
    query_frequency, *frequencies = (count / SAMPLE_SIZE for count in counts)
    # The product is the estimate for independent terms, where the sample has too few matches.
    match_frequency = max(query_frequency, math.prod(frequencies))
    return SearchPlan(
        index_terms=_choose_index_terms(dict(zip(query.terms, frequencies, strict=True))),
        start_times=[*_list_start_times(scope, match_frequency), MIN_TIME],
    )


def _choose_index_terms(frequencies: dict[SearchTerm, float]) -> list[SearchTerm]:
    """Take terms, rarest first, while reading one costs less than checking the candidates."""
    index_terms = []
    candidate_share = 1.0
    for term in sorted(frequencies, key=frequencies.__getitem__)[:MAX_INDEX_TERM_COUNT]:
        frequency = max(frequencies[term], MIN_FREQUENCY)
        if frequency < candidate_share * ENTRIES_PER_MESSAGE_CHECK:
            index_terms.append(term)
            candidate_share *= frequency
    return index_terms


def _list_start_times(scope: SearchScope, match_frequency: float) -> list[datetime]:
    """Size the windows as if the matches were spread evenly over the history."""
    if match_frequency == 0:
        return []
    extent = db.session.execute(_SELECT_HISTORY_EXTENT, asdict(scope))
    message_count, first_time, last_time = extent.one()
    if not message_count or last_time is None:
        return []
    end_time = min(last_time, scope.end_time)
    total_match_count = match_frequency * message_count
    window_match_count = FIRST_WINDOW_MATCH_COUNT
    start_times = []
    # A larger window would save too little to be worth a query of its own.
    while window_match_count < total_match_count / 2:
        history_share = window_match_count / total_match_count
        start_times.append(end_time - (last_time - first_time) * history_share)
        window_match_count *= WINDOW_GROWTH_FACTOR
    return start_times
