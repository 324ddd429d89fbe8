"""Turns search text into a tsquery and the lexemes that it requires."""

import sys
from dataclasses import dataclass

from sqlalchemy import text as sql_text

from emcee_server.database import db
from emcee_server.messages.search_text import build_folding_sql

# A shorter prefix matches so many words that it is searched as a whole word.
MIN_PREFIX_LENGTH = 3

_SELECT_LEXEMES = sql_text(f"""
    SELECT array_agg(lexeme ORDER BY position)
    FROM unnest(CAST(:words AS text[])) AS word,
         unnest(to_tsvector('simple', {build_folding_sql("word")})),
         unnest(positions) AS position
    GROUP BY word
""")


@dataclass(frozen=True, order=True)
class SearchTerm:
    lexeme: str
    is_prefix: bool

    @property
    def tsquery(self) -> str:
        # Folding removes all punctuation, so a lexeme has no quote or backslash to escape.
        return f"'{self.lexeme}':*" if self.is_prefix else f"'{self.lexeme}'"

    @property
    def is_short_prefix(self) -> bool:
        return self.is_prefix and len(self.lexeme) < MIN_PREFIX_LENGTH

    @property
    def upper_bound(self) -> str:
        """The matching words lie from `lexeme` to this string inclusive, in byte order."""
        return self.lexeme + chr(sys.maxunicode) if self.is_prefix else self.lexeme


@dataclass(frozen=True)
class SearchQuery:
    tsquery: str
    # Every match has these terms, but `tsquery` requires more: that the lexemes of one word are
    # adjacent, and a short prefix such as the end of "that's", which is slow to look up.
    terms: list[SearchTerm]


def parse_search_query(text: str) -> SearchQuery | None:
    """Return None if `text` has no letter or digit."""
    rows = db.session.scalars(_SELECT_LEXEMES, {"words": list(set(text.split()))})
    phrases = [_build_phrase(lexemes) for lexemes in rows]
    if not phrases:
        return None
    return SearchQuery(
        tsquery=" & ".join(" <-> ".join(term.tsquery for term in phrase) for phrase in phrases),
        terms=sorted({term for phrase in phrases for term in phrase if not term.is_short_prefix}),
    )


def _build_phrase(lexemes: list[str]) -> list[SearchTerm]:
    """A word such as "don't" has several lexemes, and only the last can be a prefix."""
    is_prefix = len("".join(lexemes)) >= MIN_PREFIX_LENGTH
    terms = [SearchTerm(lexeme, is_prefix=False) for lexeme in lexemes[:-1]]
    return [*terms, SearchTerm(lexemes[-1], is_prefix)]
