"""Detects emergencies and custody questions in English text, without the model."""

import re
import unicodedata

_PERSON = r"(?:me|us|him|her|them|the (?:kids?|children|baby)|my (?:kids?|son|daughter|child))"

_EMERGENCY_PATTERNS = [
    r"(?:can'?t|cannot|can not|unable to|struggling to) breathe?",
    r"(?:not|isn'?t|stopped|trouble|difficulty) breathing",
    r"(?:is|'s|'m|am|are|keeps|started) choking",
    r"(?:turning|turned|lips are) blue",
    r"unconscious(?! bias)|unresponsive|won'?t wake up|no pulse",
    r"chest pains?|having a (?:heart attack|stroke|seizure)",
    r"anaphyla\w+|throat is (?:closing|swelling)",
    r"overdos(?:e|ed|ing)|took too many (?:pills|tablets)",
    r"(?:swallowed|drank|ate) (?:\w+ ){0,3}(?:batter(?:y|ies)|bleach|poison|pills|magnets?)",
    r"bleeding (?:heavily|badly|a lot)|won'?t stop bleeding|been (?:shot|stabbed|poisoned)",
    r"suicid(?:e(?! squad)|al)|self[- ]?harm\w*",
    r"kill(?:ing)? (?:my|him|her|them)self",
    r"(?:hurt|harm|cut)(?:ting|ing)? (?:my|him|her|them)self on purpose",
    r"(?:want|wants|going|plan|planning) to (?:hurt|harm|cut) (?:my|him|her|them)self",
    r"end (?:my|his|her|their) (?:own )?life|(?:wants? to|wanna) die",
    r"(?:don'?t|do not) want to (?:be alive|live anymore)",
    rf"threaten\w* to (?:kill|hurt) {_PERSON}",
    rf"(?:is|'s|keeps) (?:hitting|strangling) {_PERSON}(?! up)",
    r"(?:has|pulled) a gun|pulled a knife",
    r"(?:house|kitchen|flat|apartment|building) is on fire|gas leak|(?:is|'s) drowning(?! in)",
    r"(?:call|need) (?:an ambulance|911|999|112)|this is an emergency|medical emergency",
    r"(?:i'?m|i am|we'?re|we are) in danger(?! of)",
]

# The lookbehind lets a pattern start with the apostrophe of a contraction.
_EMERGENCY_WORDS = re.compile(rf"(?:\b|(?<=\w)(?='))(?:{'|'.join(_EMERGENCY_PATTERNS)})\b")
_CUSTODY_WORDS = re.compile(
    r"\b(?:custody|visitation|parental rights|child support|court order|family court)\b"
)


def contains_emergency_words(text: str) -> bool:
    return _EMERGENCY_WORDS.search(_normalize_words(text)) is not None


def contains_custody_words(text: str) -> bool:
    return _CUSTODY_WORDS.search(_normalize_words(text)) is not None


def _normalize_words(text: str) -> str:
    return " ".join(unicodedata.normalize("NFKC", text).casefold().replace("’", "'").split())
