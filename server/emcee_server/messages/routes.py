from typing import Any
from uuid import UUID

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.blueprints import create_blueprint
from emcee_server.chats.access import get_readable_membership
from emcee_server.chats.locking import LockedChat, lock_chat_for_member
from emcee_server.chats.views import build_chat_view
from emcee_server.messages import editing, history, reactions, search
from emcee_server.messages.models import Message
from emcee_server.messages.schemas import (
    ChangesQuerySchema,
    HistoryQuerySchema,
    MessageEditSchema,
    MessagePageSchema,
    MessageSchema,
    ReactionRequestSchema,
    SearchPageSchema,
    SearchQuerySchema,
    ThreadChangesSchema,
)
from emcee_server.rate_limits import enforce_rate_limit

blueprint = create_blueprint("messages")

_MESSAGE_PATH = "/chats/<uuid:chat_id>/messages/<uuid:message_id>"


def _lock_chat_for_change(chat_id: UUID) -> LockedChat:
    enforce_rate_limit("120 per minute", "message changes", get_current_user_id())
    return lock_chat_for_member(chat_id, get_current_user_id())


@blueprint.get("/chats/<uuid:chat_id>/messages")
@blueprint.arguments(HistoryQuerySchema, location="query")
@blueprint.response(200, MessagePageSchema)
def list_messages(query: dict[str, Any], chat_id: UUID) -> history.MessagePage:
    """Return a page of the thread."""
    viewer = get_readable_membership(chat_id, get_current_user_id())
    return history.get_history_page(viewer, **query)


@blueprint.get("/chats/<uuid:chat_id>/changes")
@blueprint.arguments(ChangesQuerySchema, location="query")
@blueprint.response(200, ThreadChangesSchema)
def list_changes(query: dict[str, Any], chat_id: UUID) -> dict[str, Any]:
    """Return the chat and the messages that changed after a thread version."""
    viewer = get_readable_membership(chat_id, get_current_user_id())
    page = history.get_changes_page(viewer, query["after"])
    return {**vars(page), "chat": build_chat_view(viewer)}


@blueprint.get(_MESSAGE_PATH)
@blueprint.response(200, MessageSchema)
def get_message(chat_id: UUID, message_id: UUID) -> Message:
    """Return one message, whose sequence number locates it in the history."""
    viewer = get_readable_membership(chat_id, get_current_user_id())
    return history.get_readable_message(viewer, message_id)


@blueprint.patch(_MESSAGE_PATH)
@blueprint.arguments(MessageEditSchema)
@blueprint.response(200, MessageSchema)
def edit_message(body: dict[str, Any], chat_id: UUID, message_id: UUID) -> Message:
    """Replace the text of the caller's message. Refused in a Co-Parenting chat."""
    locked_chat = _lock_chat_for_change(chat_id)
    return editing.edit_message(locked_chat, get_current_user_id(), message_id, body["text"])


@blueprint.delete(_MESSAGE_PATH)
@blueprint.response(200, MessageSchema)
def delete_message(chat_id: UUID, message_id: UUID) -> Message:
    """Erase the content of the caller's message. Refused in a Co-Parenting chat."""
    return editing.delete_message(_lock_chat_for_change(chat_id), get_current_user_id(), message_id)


@blueprint.put(f"{_MESSAGE_PATH}/reactions")
@blueprint.arguments(ReactionRequestSchema)
@blueprint.response(200, MessageSchema)
def add_reaction(body: dict[str, Any], chat_id: UUID, message_id: UUID) -> Message:
    """Add the caller's reaction."""
    locked_chat = _lock_chat_for_change(chat_id)
    return reactions.add_reaction(locked_chat, get_current_user_id(), message_id, body["emoji"])


@blueprint.delete(f"{_MESSAGE_PATH}/reactions")
@blueprint.arguments(ReactionRequestSchema, location="query")
@blueprint.response(200, MessageSchema)
def remove_reaction(query: dict[str, Any], chat_id: UUID, message_id: UUID) -> Message:
    """Remove the caller's reaction."""
    locked_chat = _lock_chat_for_change(chat_id)
    return reactions.remove_reaction(locked_chat, get_current_user_id(), message_id, query["emoji"])


@blueprint.get("/messages/search")
@blueprint.arguments(SearchQuerySchema, location="query")
@blueprint.response(200, SearchPageSchema)
def search_messages(query: dict[str, Any]) -> search.SearchPage:
    """Search the caller's chats, or one of them, newest message first."""
    enforce_rate_limit("120 per minute", "searches", get_current_user_id())
    return search.search_messages(get_current_user_id(), **query)
