"""The development stand-in for the language model. Its text says that no model wrote it."""

import re
from collections.abc import Callable, Iterator, Mapping, Sequence
from datetime import datetime, time, timedelta
from time import sleep
from typing import Any

from emcee_server.action_cards.tools import (
    SuggestGame,
    SuggestNote,
    SuggestPlaces,
    SuggestPoll,
    SuggestTimeSearch,
)
from emcee_server.clock import get_current_time
from emcee_server.games.rules.state import GameType
from emcee_server.model_client.interface import ModelError, OutputT, ToolCall
from emcee_server.model_client.prompt import Prompt
from emcee_server.places.categories import PlaceCategory

FAKE_REPLY = (
    "**This is a fixed reply from the development stand-in, not from an AI model.**\n\n"
    "To talk with a real host, set `MODEL_BASE_URL`, `MODEL_NAME` and `MODEL_API_KEY`, "
    "then run `npm run dev` again."
)

_HEATED_WORDS = re.compile(r"\b(always|never|ruin\w*|fault|useless|selfish|hate|liar)\b", re.I)


def _build_heat_check(data: Mapping[str, Any]) -> dict[str, Any]:
    if not _HEATED_WORDS.search(data["draft"]):
        return {"score": 0.1, "rewrite": ""}
    return {
        "score": 0.9,
        "rewrite": "I’m frustrated about this. Can we agree on a way forward? (Stand-in rewrite)",
    }


def _build_catch_up(data: Mapping[str, Any]) -> dict[str, Any]:
    def cite_message(message: Mapping[str, Any]) -> dict[str, Any]:
        text = f"{message['author']}: {message['text']}"[:200]
        return {"text": text, "message_number": message["number"]}

    messages = data["messages"]
    mentions = [message for message in messages if data["reader"] in message["text"]]
    return {
        "summary": "The development stand-in cannot summarise, so it quotes a few messages.",
        "decisions": [cite_message(messages[-1])],
        "requests": [cite_message(message) for message in mentions[:3]],
    }


def _build_event_draft(data: Mapping[str, Any]) -> dict[str, Any]:
    return {
        "invite_text": f"{data['title']} is on, and I’d love you to be there. (Stand-in draft)",
        "checklist": ["Snacks", "Drinks", "Playlist"],
    }


def _build_gift_candidates(data: Mapping[str, Any]) -> dict[str, Any]:
    titles = [*data["wishlist"][:2], "Dinner for two", "Framed photo of the group"]
    reason = "A fixed suggestion from the development stand-in."
    price = float(data["budget"]) * 0.8
    gifts = [{"title": title, "reason": reason, "estimated_price": price} for title in titles]
    return {"gifts": gifts}


def _choose_tool_call(data: Mapping[str, Any]) -> ToolCall | None:
    """Pick a card by keyword, so that each one can be tried without a model."""
    text = data["request"]["text"]
    if fact := re.search(r"\bremember (?:that )?(.{1,200})", text, re.I):
        return SuggestNote(text=fact[1])
    if re.search(r"\b(dinner|lunch|restaurant)\b", text, re.I):
        start_time = datetime.combine(get_current_time() + timedelta(days=2), time(19, 30))
        return SuggestPlaces(category=PlaceCategory.RESTAURANT, local_start_time=start_time)
    if re.search(r"\b(play|game)\b", text, re.I):
        return SuggestGame(game_type=GameType.TRIVIA)
    if re.search(r"\bfree\b", text, re.I):
        return SuggestTimeSearch()
    if re.search(r"\b(poll|vote|pick)\b", text, re.I):
        return SuggestPoll(question="What shall we watch?", options=["A comedy", "A thriller"])
    return None


# Keyed by the output type's name. Any other type raises ModelError, as an outage would.
_OUTPUT_BUILDERS: dict[str, Callable[[Mapping[str, Any]], dict[str, Any]]] = {
    "CatchUpOutput": _build_catch_up,
    "EventDraft": _build_event_draft,
    "GiftCandidates": _build_gift_candidates,
    "HeatCheck": _build_heat_check,
}


class FakeModelClient:
    def __init__(self, *, word_delay_seconds: float = 0.03) -> None:
        self._word_delay_seconds = word_delay_seconds

    def stream_reply(
        self, prompt: Prompt, *, timeout_seconds: float, tools: Sequence[type[ToolCall]] = ()
    ) -> Iterator[str | ToolCall]:
        for word in re.findall(r"\S+\s*", FAKE_REPLY):
            sleep(self._word_delay_seconds)
            yield word
        tool_call = _choose_tool_call(prompt.data) if tools else None
        if tool_call is not None and type(tool_call) in tools:
            yield tool_call

    def generate_structured(
        self, prompt: Prompt, output_type: type[OutputT], *, timeout_seconds: float
    ) -> OutputT:
        build_output = _OUTPUT_BUILDERS.get(output_type.__name__)
        if build_output is None:
            raise ModelError(f"The fake model has no output of type {output_type.__name__}")
        return output_type.model_validate(build_output(prompt.data))
