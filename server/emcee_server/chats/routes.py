from typing import Any
from uuid import UUID

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.blueprints import create_blueprint
from emcee_server.chats import activity, members, service, sync
from emcee_server.chats.access import get_readable_membership
from emcee_server.chats.schemas import (
    ChatChangesSchema,
    ChatSchema,
    ChatVersionListSchema,
    MembershipChangesSchema,
    NewChatSchema,
    ReadRequestSchema,
)
from emcee_server.chats.views import ChatView, build_chat_view
from emcee_server.rate_limits import enforce_rate_limit

blueprint = create_blueprint("chats")


def _build_caller_view(chat_id: UUID) -> ChatView:
    return build_chat_view(get_readable_membership(chat_id, get_current_user_id()))


@blueprint.post("/chats")
@blueprint.arguments(NewChatSchema)
@blueprint.response(201, ChatSchema)
def create_chat(body: dict[str, Any]) -> ChatView:
    """Create a chat that the caller owns."""
    enforce_rate_limit("60 per hour", "new chats", get_current_user_id())
    return _build_caller_view(service.create_chat(get_current_user_id(), **body).chat.id)


@blueprint.get("/chats/versions")
@blueprint.response(200, ChatVersionListSchema)
def list_chat_versions() -> dict[str, Any]:
    """Return the thread version of each of the caller's chats."""
    return {
        "versions": sync.list_chat_versions(get_current_user_id()),
        "sync_epoch": sync.get_sync_epoch(),
    }


@blueprint.get("/chats/<uuid:chat_id>")
@blueprint.response(200, ChatSchema)
def get_chat(chat_id: UUID) -> ChatView:
    """Return a chat with its members."""
    return _build_caller_view(chat_id)


@blueprint.patch("/chats/<uuid:chat_id>")
@blueprint.arguments(ChatChangesSchema)
@blueprint.response(200, ChatSchema)
def update_chat(changes: dict[str, Any], chat_id: UUID) -> ChatView:
    """Change a chat's name, room type or visibility. Owner only."""
    service.update_chat(chat_id, get_current_user_id(), changes)
    return _build_caller_view(chat_id)


@blueprint.delete("/chats/<uuid:chat_id>")
@blueprint.response(204)
def delete_chat(chat_id: UUID) -> None:
    """Delete a chat for everyone. Owner only."""
    service.delete_chat(chat_id, get_current_user_id())


@blueprint.patch("/chats/<uuid:chat_id>/membership")
@blueprint.arguments(MembershipChangesSchema)
@blueprint.response(204)
def update_membership(changes: dict[str, Any], chat_id: UUID) -> None:
    """Mute or unmute a chat for the caller."""
    members.set_muted(chat_id, get_current_user_id(), is_muted=changes["is_muted"])


@blueprint.delete("/chats/<uuid:chat_id>/membership")
@blueprint.response(204)
def leave_chat(chat_id: UUID) -> None:
    """Leave a chat. Ownership passes to the longest-standing member."""
    members.leave_chat(chat_id, get_current_user_id())


@blueprint.delete("/chats/<uuid:chat_id>/members/<uuid:user_id>")
@blueprint.response(204)
def remove_member(chat_id: UUID, user_id: UUID) -> None:
    """Remove another member. Owner only."""
    members.remove_member(chat_id, get_current_user_id(), user_id)


@blueprint.post("/chats/<uuid:chat_id>/members/<uuid:user_id>/friend-request")
@blueprint.response(204)
def request_member_friendship(chat_id: UUID, user_id: UUID) -> None:
    """Send a friend request to another member."""
    members.request_friendship(chat_id, get_current_user_id(), user_id)


@blueprint.post("/chats/<uuid:chat_id>/read")
@blueprint.arguments(ReadRequestSchema)
@blueprint.response(204)
def mark_chat_read(body: dict[str, Any], chat_id: UUID) -> None:
    """Mark the messages up to a sequence number as read."""
    activity.mark_chat_read(chat_id, get_current_user_id(), body["sequence_number"])
