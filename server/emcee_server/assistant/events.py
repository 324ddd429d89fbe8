from typing import Any
from uuid import UUID

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.assistant.triggers import needs_response, respond_to_message
from emcee_server.chats.locking import lock_chat_for_member
from emcee_server.chats.models import RoomType
from emcee_server.coparenting.rewrites import store_rewrite
from emcee_server.messages.fast_sending import build_text_message, try_send_text_message
from emcee_server.messages.models import Message
from emcee_server.messages.schemas import MessageSchema, NewMessageSchema
from emcee_server.messages.service import send_message
from emcee_server.realtime import SerializedPayload, handle_client_event

_TEXT_MESSAGE_FIELDS = {"chat_id", "client_id", "text", "reply_to_id", "asks_assistant"}


def receive_text_message(session_id: UUID, payload: dict[str, Any]) -> SerializedPayload | None:
    """Send a message that needs nothing but storing and delivering."""
    if payload.get("asks_assistant") or payload.keys() - _TEXT_MESSAGE_FIELDS:
        return None
    message = build_text_message(
        payload["chat_id"], payload["client_id"], payload["text"], payload.get("reply_to_id")
    )
    # The quote is not loaded yet, so the statement itself declines a reply to the host.
    return None if needs_response(message) else try_send_text_message(session_id, message)


@handle_client_event("message:send", NewMessageSchema, MessageSchema, receive_text_message)
def receive_message(payload: dict[str, Any]) -> Message:
    user_id = get_current_user_id()
    locked_chat = lock_chat_for_member(payload["chat_id"], user_id)
    result = send_message(
        locked_chat,
        user_id,
        payload["client_id"],
        payload["text"],
        payload.get("reply_to_id"),
        payload.get("attachment_id"),
    )
    if not result.is_new:
        return result.message
    if "rewritten_from" in payload and locked_chat.chat.room_type is RoomType.COPARENTING:
        store_rewrite(result.message, user_id, payload["rewritten_from"])
    respond_to_message(locked_chat, result.message, payload.get("asks_assistant", False))
    return result.message
