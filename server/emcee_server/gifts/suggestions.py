"""The AI's gift suggestions. They are returned to the asker and stored nowhere."""

import re
from dataclasses import dataclass
from uuid import UUID

from pydantic import BaseModel, Field

from emcee_server.accounts.models import User
from emcee_server.database import db
from emcee_server.errors import UnavailableError
from emcee_server.gifts import access
from emcee_server.gifts.access import Caller
from emcee_server.gifts.ideas import list_ideas
from emcee_server.gifts.money import Currency
from emcee_server.gifts.schemas import MAX_TITLE_LENGTH
from emcee_server.gifts.wishes import list_wishes
from emcee_server.model_client.interface import ModelError
from emcee_server.model_client.prompt import Prompt
from emcee_server.model_client.slot import model_client_slot
from emcee_server.quotas.limits import Quota
from emcee_server.quotas.service import charge_quota, refund_quota
from emcee_server.text import normalize_line

# Below the app's request timeout of 15 s.
SUGGESTION_TIMEOUT_SECONDS = 12
MAX_SUGGESTION_COUNT = 5
MAX_REASON_LENGTH = 200
MAX_PROMPT_IDEA_COUNT = 30

_INSTRUCTIONS = """
You suggest three to five gifts for a friend. Draw on `wishlist` and `hint`, in their language.
Repeat nothing from `already_covered`. `title` has at most eight words, `reason` is one short
sentence, and `estimated_price` is in whole or decimal units of `currency`, at most `budget`.
Name no shop and no website.
"""
_LINK = re.compile(r"https?:|www\.", re.IGNORECASE)


class GiftCandidate(BaseModel):
    title: str
    reason: str
    estimated_price: float = Field(allow_inf_nan=False)


class GiftCandidates(BaseModel):
    gifts: list[GiftCandidate]


@dataclass(frozen=True)
class GiftSuggestion:
    title: str
    reason: str
    price: int


def suggest_gifts(
    caller: Caller, recipient_id: UUID | None, budget: int, currency_code: str, hint: str
) -> list[GiftSuggestion]:
    """Charge one AI reply, and refund it if no usable suggestion results."""
    access.require_friends_chat(caller)
    access.require_valid_recipient(caller, recipient_id)
    currency = Currency(currency_code)
    prompt = _build_prompt(caller, recipient_id, budget, currency, hint)
    charge = charge_quota(db.session.get_one(User, caller.id), Quota.AI_REPLIES)
    db.session.commit()
    suggestions = _select_suggestions(_generate_candidates(prompt), budget, currency)
    if not suggestions:
        refund_quota(caller.id, Quota.AI_REPLIES, charge.period_start)
        # The error below rolls the request's transaction back.
        db.session.commit()
        raise UnavailableError("gift_suggestions_unavailable", "The model gave no usable gift.")
    return suggestions


def _build_prompt(
    caller: Caller, recipient_id: UUID | None, budget: int, currency: Currency, hint: str
) -> Prompt:
    """Use only what the caller can see. The recipient is never the caller, so claims qualify."""
    wishes = [wish for wish in list_wishes(caller.chat_id) if wish.author_id == recipient_id]
    ideas = list_ideas(caller.chat_id, caller.id)
    idea_titles = [idea.title for idea in ideas if idea.recipient_id == recipient_id]
    claimed_titles = [wish.title for wish in wishes if wish.claimed_by_id]
    data = {
        "wishlist": [wish.title for wish in wishes if not wish.claimed_by_id],
        "already_covered": claimed_titles + idea_titles[:MAX_PROMPT_IDEA_COUNT],
        "hint": hint,
        "budget": str(currency.convert_to_major_units(budget)),
        "currency": currency.code,
    }
    return Prompt(_INSTRUCTIONS, data)


def _generate_candidates(prompt: Prompt) -> list[GiftCandidate]:
    model = model_client_slot.get()
    if model is None:
        return []
    try:
        return model.generate_structured(
            prompt, GiftCandidates, timeout_seconds=SUGGESTION_TIMEOUT_SECONDS
        ).gifts
    except ModelError:
        return []


def _select_suggestions(
    candidates: list[GiftCandidate], budget: int, currency: Currency
) -> list[GiftSuggestion]:
    suggestions_by_title = {}
    for candidate in candidates:
        title = normalize_line(candidate.title)[:MAX_TITLE_LENGTH]
        reason = normalize_line(candidate.reason)[:MAX_REASON_LENGTH]
        price = currency.convert_to_minor_units(candidate.estimated_price)
        if title and 0 < price <= budget and not _LINK.search(f"{title} {reason}"):
            suggestions_by_title[title] = GiftSuggestion(title, reason, price)
    return list(suggestions_by_title.values())[:MAX_SUGGESTION_COUNT]
