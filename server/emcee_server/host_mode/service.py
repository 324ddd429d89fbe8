"""Posts the result of a one-phone game to a chat, once."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select

from emcee_server.chats.locking import LockedChat
from emcee_server.chats.models import Membership
from emcee_server.database import db
from emcee_server.errors import ConflictError, NotFoundError
from emcee_server.host_mode.models import HostGameType, HostModeResult
from emcee_server.messages.models import Message, MessageKind
from emcee_server.messages.service import post_message

CARD_TYPE = "hostResult"
PREVIEW_TEXT = "Game night: final scores"


def post_result(
    locked_chat: LockedChat,
    user_id: UUID,
    client_id: UUID,
    game_type: HostGameType,
    local_players: list[dict[str, Any]],
) -> HostModeResult:
    """Post a result card, or return the result already stored under `client_id`."""
    stored_result = db.session.scalar(
        select(HostModeResult).filter_by(posted_by_id=user_id, client_id=client_id)
    )
    if stored_result is not None:
        if stored_result.message.chat_id != locked_chat.chat.id:
            raise ConflictError("client_id_reused", f"clientId {client_id} names another result.")
        return stored_result

    result_id = uuid4()
    card = {"type": CARD_TYPE, "id": str(result_id)}
    message = Message(kind=MessageKind.GAME, author_id=user_id, text=PREVIEW_TEXT, card=card)
    result = HostModeResult(
        id=result_id,
        message=post_message(locked_chat, message),
        posted_by_id=user_id,
        client_id=client_id,
        game_type=game_type,
        local_players=local_players,
    )
    db.session.add(result)
    return result


def get_result(viewer: Membership, result_id: UUID) -> HostModeResult:
    result = db.session.get(HostModeResult, result_id)
    if result is None or result.message.chat_id != viewer.chat_id:
        raise NotFoundError("not_found", f"Chat {viewer.chat_id} has no result {result_id}.")
    return result
