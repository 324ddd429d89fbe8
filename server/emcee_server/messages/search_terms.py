"""Turns search text into tsquery terms, and estimates how frequent each term is."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import text as sql_text

from emcee_server.database import db
from emcee_server.messages.search_text import build_folding_sql

# A shorter prefix matches so many index entries that it is searched as a whole word.
MIN_PREFIX_LENGTH = 3
SAMPLE_SIZE = 1000
MAX_SAMPLE_CHAT_COUNT = 40
MAX_RARE_MATCH_COUNT = 1
# Reading a message costs about as much as reading this many entries of the text index.
INDEX_ENTRIES_PER_MESSAGE = 20

# PostgreSQL tokenizes and quotes each word, so a word cannot add query operators.
_SELECT_TERMS = sql_text(f"""
    WITH terms AS MATERIALIZED (
        SELECT CAST(
            concat(phrase, CASE WHEN length(word) >= {MIN_PREFIX_LENGTH} THEN ':*' END) AS tsquery
        ) AS term
        FROM unnest(CAST(:words AS text[])) AS word,
             phraseto_tsquery('simple', {build_folding_sql("word")}) AS phrase
        WHERE numnode(phrase) > 0
    ), sample AS MATERIALIZED (
        SELECT latest.search_vector
        FROM unnest(CAST(:chat_ids AS uuid[])) AS chat(id), LATERAL (
            SELECT search_vector FROM messages WHERE chat_id = chat.id
            ORDER BY sequence_number DESC LIMIT :message_count_per_chat
        ) AS latest
    )
    SELECT CAST(term AS text), (SELECT count(*) FROM sample WHERE search_vector @@ term) FROM terms
""")


@dataclass(frozen=True)
class SearchTerm:
    tsquery: str
    # It affects the speed of a search, and never its result.
    sample_match_count: int

    @property
    def is_rare(self) -> bool:
        return self.sample_match_count <= MAX_RARE_MATCH_COUNT


def parse_search_terms(text: str, chat_ids: list[UUID]) -> list[SearchTerm]:
    """Return a term for each word with a letter or a digit.

    The sample is the latest messages of the first of `chat_ids`, which must not be empty.
    """
    sample_chat_ids = chat_ids[:MAX_SAMPLE_CHAT_COUNT]
    parameters = {
        "words": text.split(),
        "chat_ids": sample_chat_ids,
        "message_count_per_chat": SAMPLE_SIZE // len(sample_chat_ids),
    }
    return [SearchTerm(*row) for row in db.session.execute(_SELECT_TERMS, parameters)]


def list_index_terms(terms: list[SearchTerm]) -> list[SearchTerm]:
    """Omit the terms whose index entries cost more to read than the rarest term's messages."""
    lowest_count = min(term.sample_match_count for term in terms)
    max_count = INDEX_ENTRIES_PER_MESSAGE * (lowest_count + 1)
    return [term for term in terms if term.sample_match_count <= max_count]
