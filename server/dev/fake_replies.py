"""The fake model's chat replies and tool calls, which keyword rules derive from the prompt."""

import calendar
import re
from collections.abc import Mapping, Sequence
from datetime import date, datetime, time, timedelta
from typing import Any

from emcee_server.action_cards.tools import (
    SuggestGame,
    SuggestNote,
    SuggestPlaces,
    SuggestPoll,
    SuggestTimeSearch,
)
from emcee_server.assistant.sources import PARENTING_SOURCES
from emcee_server.chats.models import RoomType
from emcee_server.games.rules.state import GameType
from emcee_server.model_client.interface import ToolCall
from emcee_server.places.categories import PlaceCategory

PromptData = Mapping[str, Any]

STAND_IN_LABEL = "*Development stand-in, not an AI model.*"

_SETUP_HINT = "For real answers, set `MODEL_BASE_URL` and `MODEL_NAME` before `npm run dev`."
_EXAMPLE_REQUESTS = """\
I only know a few keywords. Try:

- Who spoke first?
- Find us dinner on Friday
- When is everyone free?
- Vote on beach or mountains
- Remember that Noor is vegetarian"""
_DINNER_TIME = time(19, 30)


def build_reply(data: PromptData, *, has_card: bool) -> str:
    text = "Here is a suggestion." if has_card else _build_answer(data)
    return f"{STAND_IN_LABEL}\n\n{text}"


def _build_answer(data: PromptData) -> str:
    if "case" in data:
        return _build_ruling(data["case"]["sides"])
    if "poll" in data:
        return _explain_poll(data["poll"])
    if re.search(r"\bwho (spoke|wrote|talked) first\b", data["request"]["text"], re.I):
        return f"**{data['messages'][0]['author']}** spoke first."
    if data["room_type"] == RoomType.PARENTING:
        links = ", ".join(f"[{source.name}]({source.url})" for source in PARENTING_SOURCES[:2])
        return f"I have no advice of my own. {_SETUP_HINT}\n\nSources: {links}"
    if data["room_type"] == RoomType.SETTLE:
        return f"I can only open a case and rule on it. {_SETUP_HINT}"
    return f"{_EXAMPLE_REQUESTS}\n\n{_SETUP_HINT}"


def _build_ruling(sides: list[PromptData]) -> str:
    summaries = [f"**{side['author']}** says: “{side['text']}”" for side in sides]
    winner = min(sides, key=lambda side: len(side["text"]))["author"]
    ruling = f"For **{winner}**, whose side is the shortest. That is my only rule."
    return "\n\n".join([*summaries, "### Ruling", ruling])


def _explain_poll(poll: PromptData) -> str:
    lines = [
        f"- {option['option']}: {', '.join(option['voters'])}"
        for option in poll["options"]
        if option["voters"]
    ]
    if poll["not_heard"]:
        lines.append(f"- Not heard: {', '.join(poll['not_heard'])}")
    winner = next(option["option"] for option in poll["options"] if option["has_won"])
    return "\n".join([f"**{winner}** it is, because no option has more votes.\n", *lines])


def choose_tool_call(data: PromptData, tools: Sequence[type[ToolCall]]) -> ToolCall | None:
    """Return the call of one of `tools` that a keyword of the request asks for."""
    tool_call = _match_keywords(data)
    return tool_call if type(tool_call) in tools else None


def _match_keywords(data: PromptData) -> ToolCall | None:
    text = " ".join(data["request"]["text"].split())
    if fact := re.search(r"\bremember (?:that )?(.{1,200})", text, re.I):
        return SuggestNote(text=fact[1])
    if re.search(r"\b(poll|vote|pick)\b", text, re.I):
        return _build_poll_call(text)
    if re.search(r"\b(dinner|lunch|restaurant|eat)\b", text, re.I):
        today = date.fromisoformat(data["local_time"].split()[1])
        start_time = datetime.combine(_find_requested_date(text, today), _DINNER_TIME)
        return SuggestPlaces(category=PlaceCategory.RESTAURANT, local_start_time=start_time)
    if re.search(r"\b(play|game)\b", text, re.I):
        return SuggestGame(game_type=GameType.TRIVIA)
    if re.search(r"\b(free|find a time)\b", text, re.I):
        return SuggestTimeSearch()
    return None


def _build_poll_call(text: str) -> SuggestPoll:
    choice = re.search(r"\b(\w{1,60}) or (?!\1\b)(\w{1,60})", text, re.I)
    if choice is None:
        return SuggestPoll(question="What should we watch?", options=["A comedy", "A thriller"])
    return SuggestPoll(question="Which one?", options=[word.title() for word in choice.groups()])


def _find_requested_date(text: str, today: date) -> date:
    """Return the next date after `today` on the weekday that `text` names, or else tomorrow."""
    dates = [today + timedelta(days=offset) for offset in range(1, 8)]
    named_dates = (day for day in dates if calendar.day_name[day.weekday()].lower() in text.lower())
    return next(named_dates, dates[0])
