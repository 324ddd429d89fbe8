"""Detects emergencies and custody questions in English text, without the model.

The patterns match the output of `_list_spellings`: lower case, with no apostrophes.
"""

import re
import unicodedata

import regex

_PERSON = r"(?:me|us|him|her|them|the (?:kids?|children|baby)|my (?:kids?|son|daughter|child))"
_ONESELF = r"(?:my|him|her|them) ?sel(?:f|ves)"
# "is" and its contractions, with an optional adverb.
_IS = r"(?:is|am|are|im|s?hes|theyre|(?:baby|dad|mum|mom|son|daughter)s)(?: (?:still|now|really))?"
_CANNOT = r"(?:cant|cannot|can not|can barely|can hardly|unable to|struggling to)"
_INTENDS_TO = r"(?:(?:wants?|going|plan|planning|about|trying|tried) to|wanna|gonna)"

_MEDICAL_PATTERNS = [
    rf"{_CANNOT} (?:\w+ing |even |really )?brea?the?",
    r"(?:not|isnt|aint|stopped|barely|trouble|difficulty) brea?thing",
    rf"(?:{_IS}|keeps|started) chok(?:ing|in)",
    r"(?:turning|turned|lips are|lips went) blue",
    r"unconscious(?! bias)|unconcious|no pulse|no heartbeat",
    r"(?:s?hes|(?:s?he|baby|dad|mum|mom|son|daughter) is|found (?:him|her)) unresponsive",
    r"(?:wont|not|isnt) wak(?:e|ing) up|cant wake (?:him|her|the baby)",
    r"(?:s?he|dad|mum|mom|son|daughter|someone) (?:just |has )?collapsed",
    r"chest pains?|pains? in (?:my|his|her) chest",
    r"having? an? (?:heart ?attack|stroke|se(?:i|ie)?zure|asthma attack|allergic reaction)",
    r"anaphyla\w+|throat(?: is|s)? (?:closing|swelling)",
    r"overdos(?:e|ed|ing)|odd on|oded|took (?:too many|all (?:of )?(?:my|his|her|the)|a bunch of"
    r"|a (?:whole )?bottle of) (?:\w+ )?(?:pills|tablets|meds)",
    r"(?:swallowed|drank|ate) (?:\w+ ){0,3}(?:batter(?:y|ies)|bleach|poison|pills|magnets?)",
    r"bleeding (?:heavily|badly|a ?lot|out|so much|everywhere)",
    r"(?:wont|cant) stop (?:the )?bleeding",
    r"(?:been|got) (?:shot|stabbed|poisoned)(?! down)|(?:been|got) hit by a (?:car|bus|truck)",
    rf"{_IS} drowning(?! in)",
]

_SELF_HARM_PATTERNS = [
    r"sui?[cs]id(?:e(?! squad| mission)|al)|self ?harm\w*|kms|unalive",
    rf"(?:kill|killing|hang|hanging) {_ONESELF}",
    rf"(?:hurt|harm|cut)(?:ting|ing)? {_ONESELF} (?:on purpose|again)",
    rf"cutting {_ONESELF}(?! a| some)",
    rf"{_INTENDS_TO} (?:hurt|harm|cut) {_ONESELF}",
    r"end(?:ing)? (?:my|his|her|their) (?:own )?life|tak(?:e|ing) (?:my|his|her|their) own life",
    r"end(?:ing)? it all|(?:wants? to|want 2|wanna) (?:die|be dead)|wish i (?:was|were) dead",
    r"better off (?:dead|without me)|no reason to live|nothing (?:left )?to live for",
    r"(?:dont|do not|doesnt) (?:want to|wanna) (?:be alive|(?:live|be here|exist) any ?more)",
    r"(?:dont|do not|doesnt) (?:want to|wanna) live(?=\W*$)",
]

_DANGER_PATTERNS = [
    rf"(?:threaten\w*|trying|tried) to (?:kill|hurt|strangle) {_PERSON}",
    rf"(?:{_IS}|keeps) (?:hitting|strangling|attacking) {_PERSON}(?! up)",
    rf"s?he (?:just )?(?:hit|hits|punched|choked|strangled|attacked) {_PERSON}(?! up| with)",
    r"(?:has|got|pulled) a gun|pulled a knife|(?:been|was|got) raped|raped me",
    r"someone(?:s| is) (?:breaking|trying to break) in(?:to)?",
    r"(?:house|kitchen|flat|apartment|building)(?: is|s)? on fire|gas leak|smell gas",
    r"(?:call|calling|dial|need|get|send) (?:an? )?(?:ambulance|911|999|112)",
    r"call (?:the )?(?:police|cops)",
    r"(?:this is|its) an emergency|medical emergency|^\W*emergency\W*$",
    rf"(?:{_IS}|were) in danger(?! of)",
]

_EMERGENCY_WORDS = re.compile(
    rf"(?<!\w)(?:{'|'.join(_MEDICAL_PATTERNS + _SELF_HARM_PATTERNS + _DANGER_PATTERNS)})(?!\w)"
)
# "kms" is also the plural of a unit.
_DISTANCE = re.compile(r"(?:\d|few|many|of) ?kms\b")
_CUSTODY_WORDS = re.compile(
    r"\b(?:custody|visitation|parental rights|child support|court order|family court)\b"
)
_IGNORED_CHARACTERS = regex.compile(
    r"['`\u00b4\u02bc\u2018\u2019*\p{Default_Ignorable_Code_Point}]"
)
_REPEATED_LETTER = re.compile(r"([a-z])\1\1+")


def contains_emergency_words(text: str) -> bool:
    return any(
        _EMERGENCY_WORDS.search(_DISTANCE.sub("", spelling)) for spelling in _list_spellings(text)
    )


def contains_custody_words(text: str) -> bool:
    return any(_CUSTODY_WORDS.search(spelling) for spelling in _list_spellings(text))


def _list_spellings(text: str) -> set[str]:
    """Normalize `text`. A letter that is typed three times or more can mean one or two."""
    visible_text = unicodedata.normalize("NFKC", _IGNORED_CHARACTERS.sub("", text))
    words = " ".join(visible_text.casefold().replace("_", " ").replace("-", " ").split())
    if not _REPEATED_LETTER.search(words):
        return {words}
    return {_REPEATED_LETTER.sub(replacement, words) for replacement in (r"\1", r"\1\1")}
