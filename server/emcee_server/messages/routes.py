from typing import Any
from uuid import UUID

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.blueprints import create_blueprint
from emcee_server.chats.access import get_readable_membership
from emcee_server.chats.views import build_chat_view
from emcee_server.messages import history
from emcee_server.messages.schemas import (
    ChangesQuerySchema,
    HistoryQuerySchema,
    MessagePageSchema,
    ThreadChangesSchema,
)

blueprint = create_blueprint("messages")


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
