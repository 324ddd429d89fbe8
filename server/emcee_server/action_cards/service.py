"""Reading a card, and accepting it through the same services as the screens."""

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
from emcee_server.realtime import define_server_event

GAME_ROUND_COUNT = 3

ACTION_CARD_UPDATE = define_server_event("actionCard:update", ActionCardSchema)


def get_action_card(chat_id: UUID, card_id: UUID) -> ActionCard:
    card = db.session.get(ActionCard, card_id)
    if card is None or card.chat_id != chat_id:
        raise NotFoundError("not_found", f"Chat {chat_id} has no action card {card_id}.")
    return card


def build_card_view(card: ActionCard) -> dict[str, Any]:
    content = dict(card.content)
    if card.type is ActionType.PLACES:
        places = (db.session.get(Place, UUID(place_id)) for place_id in content["place_ids"])
        content["places"] = [place for place in places if place is not None]
    elif card.type is ActionType.GAME:
        content["game_type"] = GameType(content["game_type"])
    proposals = {str(type_): content if type_ is card.type else None for type_ in ActionType}
    return {"id": card.id, "chat_id": card.chat_id, "result_id": card.result_id, **proposals}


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
        case _:
            raise ConflictError("validation_failed", f"A {card.type} card cannot be accepted.")
