"""Turns the model's tool calls into a card. Nothing here changes the chat."""

from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from emcee_server.accounts.models import User
from emcee_server.action_cards.models import ActionCard, ActionType
from emcee_server.action_cards.tools import (
    SuggestGame,
    SuggestNote,
    SuggestPlaces,
    SuggestPoll,
    SuggestTimeSearch,
)
from emcee_server.chats.models import Chat, RoomType
from emcee_server.clock import get_current_time
from emcee_server.games.rules.state import GameType
from emcee_server.model_client.interface import ToolCall
from emcee_server.places.categories import PlaceCategory
from emcee_server.places.cities import City, find_cities_by_name, find_metropolitan_city
from emcee_server.places.free_times import Interval
from emcee_server.places.geometry import Coordinates
from emcee_server.places.models import Place
from emcee_server.places.reasons import Preferences
from emcee_server.places.service import suggest_places

MAX_PLACE_COUNT = 3
MAX_ADVANCE = timedelta(days=365)
VISIT_WINDOW = timedelta(minutes=90)


def list_offered_tools(room_type: RoomType) -> list[type[ToolCall]]:
    match room_type:
        case RoomType.SETTLE:
            return []
        case RoomType.COPARENTING | RoomType.PARENTING:
            return [SuggestPlaces, SuggestPoll, SuggestTimeSearch, SuggestNote]
        case _:
            return [SuggestPlaces, SuggestPoll, SuggestTimeSearch, SuggestGame, SuggestNote]


def build_action_card(chat: Chat, requester: User, calls: Iterable[ToolCall]) -> ActionCard | None:
    """Return an unsaved card for the first of `calls` that makes sense in `chat`."""
    for call in calls:
        content: dict[str, Any] | None
        match call:
            case SuggestPlaces():
                action_type, content = ActionType.PLACES, _propose_places(call, requester)
            case SuggestGame():
                action_type, content = ActionType.GAME, _propose_game(call, chat)
            case SuggestPoll():
                action_type, content = ActionType.POLL, call.model_dump()
            case SuggestTimeSearch():
                action_type, content = ActionType.TIME_SEARCH, {}
            case SuggestNote():
                action_type, content = ActionType.NOTE, call.model_dump()
            case _:
                raise TypeError(f"No card exists for the tool {call.tool_name}")
        if content is not None:
            return ActionCard(id=uuid4(), chat_id=chat.id, type=action_type, content=content)
    return None


def _propose_game(call: SuggestGame, chat: Chat) -> dict[str, Any] | None:
    if call.game_type is GameType.COURT and chat.room_type is RoomType.RELATIONSHIPS:
        return None
    topic = call.topic if call.game_type is GameType.TRIVIA else None
    return {"game_type": call.game_type, "topic": topic}


def _propose_places(call: SuggestPlaces, requester: User) -> dict[str, Any] | None:
    city = _find_city(call.city, requester)
    time_zone = city.time_zone if city else requester.time_zone
    starts_at = call.local_start_time.replace(tzinfo=ZoneInfo(time_zone))
    if not timedelta(0) < starts_at - get_current_time() <= MAX_ADVANCE:
        return None
    starts_at = starts_at.astimezone(UTC)
    places = _list_places(city, call.category, starts_at) if city else []
    return {
        "city": city.name if city else None,
        "starts_at": starts_at.isoformat(),
        "time_zone": time_zone,
        "place_ids": [str(place.id) for place in places],
    }


def _find_city(name: str | None, requester: User) -> City | None:
    if name is not None:
        return next(iter(find_cities_by_name(name)), None)
    if requester.lat is None or requester.lng is None:
        return None
    return find_metropolitan_city(Coordinates(requester.lat, requester.lng))


def _list_places(city: City, category: PlaceCategory, starts_at: datetime) -> list[Place]:
    """Return the best places that are not known to be closed at `starts_at`."""
    # The search starts at the city's centre, because every member sees its result.
    preferences = Preferences([], [Interval(starts_at, starts_at + VISIT_WINDOW)])
    suggestions = suggest_places(city.coordinates, preferences, category)
    places = [
        suggestion.place
        for suggestion in suggestions
        if suggestion.reason.is_open or suggestion.place.opening_hours is None
    ]
    return places[:MAX_PLACE_COUNT]
