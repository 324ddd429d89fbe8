"""Classifies a Co-Parenting draft and proposes a calmer wording."""

import logging
import re
from dataclasses import dataclass

from pydantic import BaseModel, Field

from emcee_server.model_client.interface import ModelClient, ModelError
from emcee_server.model_client.prompt import Prompt
from emcee_server.safety_words import contains_emergency_words

logger = logging.getLogger(__name__)

HEAT_THRESHOLD = 0.6
HEAT_CHECK_TIMEOUT_SECONDS = 4

_INSTRUCTIONS = f"""\
`draft` is a message that one co-parent is about to send to the other. Give it a `score` from 0 \
(calm) to 1 (hostile). Blame, insults, sarcasm and threats score {HEAT_THRESHOLD} or more. \
Logistics, disagreement and a plain refusal are not hostile.
If the score is {HEAT_THRESHOLD} or more, write a calm, child-focused `rewrite` in the author's \
voice and language. Keep every date, time and amount exactly as written, and keep a refusal a \
refusal. Add no apology, offer or fact. Otherwise leave `rewrite` empty."""

_NUMBER = re.compile(r"\d+")
# "May" is left out because it is also a verb.
_DAY_OR_MONTH = re.compile(
    r"\b(today|tonight|tomorrow|(?:mon|tues|wednes|thurs|fri|satur|sun)day|january|february|march"
    r"|april|june|july|august|september|october|november|december)"
)
_REFUSAL = re.compile(r"^no\b|\bno way\b|\bi(?: won't| will not| refuse| can't| cannot|'m not)\b")
_NEGATION = re.compile(r"\b(?:no|not|cannot|unable|declin\w+|refus\w+)\b|n't\b")


class HeatCheck(BaseModel):
    score: float = Field(ge=0, le=1)
    rewrite: str = Field(max_length=8000)


@dataclass(frozen=True)
class HeatCheckResult:
    is_flagged: bool
    # None if the draft is not flagged, or if the model's rewrite lost one of its facts.
    rewrite: str | None = None


def check_draft(model: ModelClient | None, draft: str) -> HeatCheckResult:
    """Classify `draft`. If the model fails or times out, the draft is not flagged."""
    # A call for help is never held back.
    if model is None or contains_emergency_words(draft):
        return HeatCheckResult(is_flagged=False)
    try:
        return classify_draft(model, draft)
    except ModelError as error:
        logger.warning("The heat check failed: %s", error)
        return HeatCheckResult(is_flagged=False)


def classify_draft(model: ModelClient, draft: str) -> HeatCheckResult:
    prompt = Prompt(_INSTRUCTIONS, {"draft": draft})
    check = model.generate_structured(prompt, HeatCheck, timeout_seconds=HEAT_CHECK_TIMEOUT_SECONDS)
    if check.score < HEAT_THRESHOLD:
        return HeatCheckResult(is_flagged=False)
    rewrite = check.rewrite.strip()
    is_usable = bool(rewrite) and preserves_facts(draft, rewrite)
    return HeatCheckResult(is_flagged=True, rewrite=rewrite if is_usable else None)


def preserves_facts(draft: str, rewrite: str) -> bool:
    """Return whether `rewrite` keeps the numbers, English dates and any refusal of `draft`."""
    draft, rewrite = (text.casefold().replace("’", "'") for text in (draft, rewrite))
    if _REFUSAL.search(draft) and not _NEGATION.search(rewrite):
        return False
    return all(
        set(pattern.findall(draft)) <= set(pattern.findall(rewrite))
        for pattern in (_NUMBER, _DAY_OR_MONTH)
    )
