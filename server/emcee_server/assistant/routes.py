from typing import Any
from uuid import UUID

from emcee_server.accounts.authentication import get_current_user
from emcee_server.assistant import replies
from emcee_server.assistant.catch_up import CatchUp, summarize_missed_messages
from emcee_server.assistant.schemas import CatchUpRequestSchema, CatchUpSchema
from emcee_server.blueprints import create_blueprint
from emcee_server.chats.access import get_chat_for_member
from emcee_server.chats.locking import lock_chat_for_member
from emcee_server.messages.models import Message
from emcee_server.messages.schemas import MessageSchema
from emcee_server.rate_limits import enforce_rate_limit

blueprint = create_blueprint("assistant")


@blueprint.post("/chats/<uuid:chat_id>/replies/<uuid:message_id>/retry")
@blueprint.response(200, MessageSchema)
def retry_reply(chat_id: UUID, message_id: UUID) -> Message:
    """Run a failed AI reply again, on the caller's quota."""
    user = get_current_user()
    enforce_rate_limit("20 per minute", "reply_retry", user.id)
    return replies.retry_reply(lock_chat_for_member(chat_id, user.id), message_id, user)


@blueprint.post("/chats/<uuid:chat_id>/catch-up")
@blueprint.arguments(CatchUpRequestSchema)
@blueprint.response(200, CatchUpSchema)
def create_catch_up(body: dict[str, Any], chat_id: UUID) -> CatchUp:
    """Summarize missed messages for the caller alone. It costs one AI reply."""
    user = get_current_user()
    enforce_rate_limit("10 per minute", "catch_up", user.id)
    chat = get_chat_for_member(chat_id, user.id)
    return summarize_missed_messages(chat, user, body["after_sequence_number"])
