"""The SQL that folds text for search. The index and the query use the same expression."""

# Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel marks.
_COMBINING_MARKS = r"[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]"
# Thai, kana and Han have no spaces between words, so each character is a token.
_UNSPACED_CHARACTER = r"[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]"


def build_folding_sql(operand: str) -> str:
    """Return SQL for the SQL expression `operand` as lower-case tokens without accents."""
    sql = f"lower(normalize({operand}, NFKD))"
    sql = f"normalize(regexp_replace({sql}, '{_COMBINING_MARKS}', '', 'g'), NFC)"
    # These letters have no decomposition.
    sql = f"replace(replace(replace({sql}, 'ß', 'ss'), 'œ', 'oe'), 'æ', 'ae')"
    sql = f"translate({sql}, 'øłđ\u0131ς', 'oldi\u03c3')"
    # Without punctuation, the parser splits addresses and hyphenated words too.
    sql = rf"regexp_replace({sql}, '[\W_]+', ' ', 'g')"
    return rf"regexp_replace({sql}, '{_UNSPACED_CHARACTER}', ' \& ', 'g')"
