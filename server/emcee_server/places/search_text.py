import re
import unicodedata

_COMBINING_MARKS = re.compile("[\u0300-\u036f]")
_SEPARATORS = re.compile(r"[\s\-‐–.'’ʻ`\x00]+")
# Unicode has no decomposition for these letters.
_LATIN_LETTERS = {"ł": "l", "ø": "o", "đ": "d", "ı": "i", "æ": "ae", "œ": "oe"}


def normalize_search_text(text: str) -> str:
    """Fold case, accents and separators, so that `SAINT ETIENNE` equals `Saint-Étienne`."""
    folded = _COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text.casefold()))
    for letter, replacement in _LATIN_LETTERS.items():
        folded = folded.replace(letter, replacement)
    return _SEPARATORS.sub(" ", folded).strip()
