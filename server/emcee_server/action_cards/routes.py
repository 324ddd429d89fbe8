from typing import Any
from uuid import UUID

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.action_cards import service
from emcee_server.action_cards.schemas import ActionCardSchema
from emcee_server.blueprints import create_blueprint
from emcee_server.chats.access import get_chat_for_member
from emcee_server.chats.locking import lock_chat_for_member

blueprint = create_blueprint("action_cards")


@blueprint.get("/chats/<uuid:chat_id>/action-cards/<uuid:card_id>")
@blueprint.response(200, ActionCardSchema)
def get_action_card(chat_id: UUID, card_id: UUID) -> dict[str, Any]:
    """Return a card that the host proposed."""
    chat = get_chat_for_member(chat_id, get_current_user_id())
    return service.build_card_view(service.get_action_card(chat.id, card_id))


@blueprint.post("/chats/<uuid:chat_id>/action-cards/<uuid:card_id>/accept")
@blueprint.response(200, ActionCardSchema)
def accept_action_card(chat_id: UUID, card_id: UUID) -> dict[str, Any]:
    """Create what the card proposes. For places, that is a poll between them."""
    user_id = get_current_user_id()
    locked_chat = lock_chat_for_member(chat_id, user_id)
    card = service.get_action_card(chat_id, card_id)
    service.accept_action_card(locked_chat, card, user_id)
    return service.build_card_view(card)
