"""The fake model's structured outputs. Each one names the stand-in in text that users see."""

import re
from collections.abc import Callable
from typing import Any

from pydantic import BaseModel

from dev.fake_replies import PromptData
from emcee_server.assistant.catch_up import CatchUpOutput
from emcee_server.coparenting.heat_check import HeatCheck
from emcee_server.games.host_prompts import CourtRuling, RevealComment
from emcee_server.gifts.suggestions import GiftCandidates
from emcee_server.plans.drafting import EventDraft

_HEATED_WORDS = re.compile(
    r"\b(always|never|ruin\w*|fault|useless|selfish|hate|liar|idiot|stupid)\b", re.I
)
_CLAUSE_BOUNDARY = re.compile(r"(?<=[.!?,])\s+")
_DECISION_WORDS = re.compile(r"\b(it is|fine|agreed|deal|settled|i['’]ll)\b", re.I)


def _build_heat_check(data: PromptData) -> dict[str, Any]:
    if not _HEATED_WORDS.search(data["draft"]):
        return {"score": 0.1, "rewrite": ""}
    # The other clauses hold the dates, amounts and refusals that a rewrite must keep.
    clauses = _CLAUSE_BOUNDARY.split(data["draft"][:2000])
    calm_text = " ".join(clause for clause in clauses if not _HEATED_WORDS.search(clause))
    request = calm_text.rstrip(",") or "Can we agree on a way forward?"
    return {"score": 0.9, "rewrite": f"I’m frustrated about this. {request} (Stand-in rewrite)"}


def _build_catch_up(data: PromptData) -> dict[str, Any]:
    def cite_message(message: PromptData) -> dict[str, Any]:
        text = f"{message['author']}: {message['text']}"[:200]
        return {"text": text, "message_number": message["number"]}

    messages = data["messages"]
    decisions = [message for message in messages if _DECISION_WORDS.search(message["text"])]
    reader_name = re.compile(rf"(?<!\w){re.escape(data['reader'])}(?!\w)")
    mentions = [message for message in messages if reader_name.search(message["text"])]
    return {
        "summary": "The development stand-in cannot summarize, so it quotes a few messages.",
        "decisions": [cite_message(message) for message in decisions[-3:]],
        "requests": [cite_message(message) for message in mentions[-3:]],
    }


def _build_event_draft(data: PromptData) -> dict[str, Any]:
    return {
        "invite_text": "I’m hosting, and I’d love you to be there. (Stand-in draft)",
        "checklist": ["Snacks", "Drinks", "Playlist"],
    }


def _build_gift_candidates(data: PromptData) -> dict[str, Any]:
    titles = [*data["wishlist"][:2], "Dinner for two", "Framed photo of the group"]
    reason = "A fixed suggestion from the development stand-in."
    price = float(data["budget"]) * 0.8
    gifts = [{"title": title, "reason": reason, "estimated_price": price} for title in titles]
    return {"gifts": gifts}


def _build_reveal_comment(data: PromptData) -> dict[str, Any]:
    leader = max(data["standings"], key=lambda standing: standing["total"])
    return {"comment": f"Nobody is ahead of {leader['name']}. (Stand-in comment)"}


def _build_court_ruling(data: PromptData) -> dict[str, Any]:
    first_argument, second_argument = (
        data["first_side"]["argument"],
        data["second_side"]["argument"],
    )
    return {
        "first_side_summary": first_argument[:200],
        "second_side_summary": second_argument[:200],
        "reasoning": "The development stand-in rules for the shorter argument.",
        "winner": "first" if len(first_argument) <= len(second_argument) else "second",
    }


# Trivia questions and story twists have no builder, so those games use their packs.
OUTPUT_BUILDERS: dict[type[BaseModel], Callable[[PromptData], dict[str, Any]]] = {
    CatchUpOutput: _build_catch_up,
    CourtRuling: _build_court_ruling,
    EventDraft: _build_event_draft,
    GiftCandidates: _build_gift_candidates,
    HeatCheck: _build_heat_check,
    RevealComment: _build_reveal_comment,
}
