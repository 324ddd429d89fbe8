"""The routes of a chat's members: links, inviting friends, and deciding on join requests."""

from typing import Any
from uuid import UUID

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.blueprints import create_blueprint
from emcee_server.invites import chat_links, join_requests, joining
from emcee_server.invites.models import Invite, JoinRequest
from emcee_server.invites.schemas import (
    FriendInviteResultSchema,
    FriendInviteSchema,
    InviteLinkListSchema,
    InviteLinkSchema,
    JoinDecisionSchema,
    JoinRequestListSchema,
    NewInviteLinkSchema,
)
from emcee_server.rate_limits import enforce_rate_limit

blueprint = create_blueprint("invites")


@blueprint.get("/chats/<uuid:chat_id>/invites")
@blueprint.response(200, InviteLinkListSchema)
def list_invite_links(chat_id: UUID) -> dict[str, list[Invite]]:
    """Return the live links that the caller may revoke, newest first."""
    return {"links": chat_links.list_live_links(chat_id, get_current_user_id())}


@blueprint.post("/chats/<uuid:chat_id>/invites")
@blueprint.arguments(NewInviteLinkSchema)
@blueprint.response(201, InviteLinkSchema)
def create_invite_link(body: dict[str, Any], chat_id: UUID) -> Invite:
    """Create a link that lasts 7 days."""
    return chat_links.create_link(chat_id, get_current_user_id(), **body)


@blueprint.put("/chats/<uuid:chat_id>/invites/current")
@blueprint.response(200, InviteLinkSchema)
def get_or_create_invite_link(chat_id: UUID) -> Invite:
    """Return the caller's link to share, which is created if they have none."""
    return chat_links.get_or_create_current_link(chat_id, get_current_user_id())


@blueprint.delete("/chats/<uuid:chat_id>/invites/<uuid:invite_id>")
@blueprint.response(204)
def revoke_invite_link(chat_id: UUID, invite_id: UUID) -> None:
    """Revoke one of the caller's links. The owner may revoke any."""
    chat_links.revoke_link(chat_id, get_current_user_id(), invite_id)


@blueprint.post("/chats/<uuid:chat_id>/members")
@blueprint.arguments(FriendInviteSchema)
@blueprint.response(200, FriendInviteResultSchema)
def invite_friends(body: dict[str, Any], chat_id: UUID) -> joining.FriendInviteResult:
    """Add friends of the caller, or propose them to the owner if they need approval."""
    enforce_rate_limit("60 per hour", "friend invites", get_current_user_id())
    return joining.invite_friends(chat_id, get_current_user_id(), body["user_ids"])


@blueprint.get("/chats/<uuid:chat_id>/join-requests")
@blueprint.response(200, JoinRequestListSchema)
def list_join_requests(chat_id: UUID) -> dict[str, list[JoinRequest]]:
    """Return the pending join requests, oldest first. Owner only."""
    return {"requests": join_requests.list_chat_requests(chat_id, get_current_user_id())}


@blueprint.put("/chats/<uuid:chat_id>/join-requests/<uuid:user_id>")
@blueprint.arguments(JoinDecisionSchema)
@blueprint.response(204)
def decide_join_request(body: dict[str, Any], chat_id: UUID, user_id: UUID) -> None:
    """Approve or decline a join request. Owner only."""
    join_requests.decide_request(chat_id, get_current_user_id(), user_id, **body)
