from typing import Any

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.chats.activity import announce_typing
from emcee_server.chats.schemas import ChatReferenceSchema
from emcee_server.realtime import handle_client_event


@handle_client_event("typing:start", ChatReferenceSchema)
def start_typing(payload: dict[str, Any]) -> None:
    announce_typing(payload["chat_id"], get_current_user_id())
