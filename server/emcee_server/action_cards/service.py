"""Reading a card, and accepting it through the same services as the screens."""

from datetime import datetime
from typing import Any
from uuid import UUID

from emcee_server.action_cards.models import ActionCard, ActionType
from emcee_server.action_cards.schemas import ActionCardSchema
from emcee_server.chats.locking import LockedChat
from emcee_server.database import db
from emcee_server.errors import ConflictError, NotFoundError
from emcee_server.games.rules.state import GameType
from emcee_server.games.service import create_game
from emcee_server.notes.service import add_note
from emcee_server.places.models import Place
from emcee_server.polls.models import PollOption
from emcee_server.polls.schemas import MIN_OPTION_COUNT
from emcee_server.polls.service import create_poll
from emcee_server.polls.time_search_service import create_time_search
from emcee_server.realtime import define_server_event

GAME_ROUND_COUNT = 3
PLACE_POLL_QUESTION = "Where should we go?"

ACTION_CARD_UPDATE = define_server_event("actionCard:update", ActionCardSchema)


def get_action_card(chat_id: UUID, card_id: UUID) -> ActionCard:
    card = db.session.get(ActionCard, card_id)
    if card is None or card.chat_id != chat_id:
        raise NotFoundError("not_found", f"Chat {chat_id} has no action card {card_id}.")
    return card


def build_card_view(card: ActionCard) -> dict[str, Any]:
    content = dict(card.content)
    if card.type is ActionType.PLACES:
        content["places"] = _load_places(card)
    elif card.type is ActionType.GAME:
        content["game_type"] = GameType(content["game_type"])
    proposals = {str(type_): content if type_ is card.type else None for type_ in ActionType}
    return {
        "id": card.id,
        "chat_id": card.chat_id,
        "type": card.type,
        "result_id": card.result_id,
        **proposals,
    }


def accept_action_card(locked_chat: LockedChat, card: ActionCard, user_id: UUID) -> None:
    """Carry out the proposal as `user_id`. A card takes effect once."""
    if card.result_id is None:
        card.result_id = _create_result(locked_chat, card, user_id)
        ACTION_CARD_UPDATE.emit_after_commit(locked_chat.member_ids, build_card_view(card))


def _create_result(locked_chat: LockedChat, card: ActionCard, user_id: UUID) -> UUID:
    content = card.content
    match card.type:
        case ActionType.NOTE:
            return add_note(locked_chat, user_id, card.id, content["text"]).id
        case ActionType.GAME:
            game_type = GameType(content["game_type"])
            snapshot = create_game(
                locked_chat, user_id, card.id, game_type, GAME_ROUND_COUNT, topic=content["topic"]
            )
            return UUID(str(snapshot["id"]))
        case ActionType.TIME_SEARCH:
            return create_time_search(locked_chat, user_id, card.id).id
        case ActionType.POLL:
            options = [PollOption(text=text) for text in content["options"]]
            return create_poll(locked_chat, user_id, card.id, content["question"], options).id
        case ActionType.PLACES:
            options = _build_place_options(card)
            return create_poll(locked_chat, user_id, card.id, PLACE_POLL_QUESTION, options).id


def _load_places(card: ActionCard) -> list[Place]:
    places = (db.session.get(Place, UUID(place_id)) for place_id in card.content["place_ids"])
    return [place for place in places if place is not None]


def _build_place_options(card: ActionCard) -> list[PollOption]:
    places = _load_places(card)
    if len(places) < MIN_OPTION_COUNT:
        raise ConflictError("validation_failed", f"A poll needs {MIN_OPTION_COUNT} places.")
    starts_at = datetime.fromisoformat(card.content["starts_at"])
    return [PollOption(text=place.name, place_id=place.id, starts_at=starts_at) for place in places]
