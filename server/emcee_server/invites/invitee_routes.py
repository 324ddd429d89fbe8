"""The routes of someone who holds a link and is not yet a member."""

from uuid import UUID

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.blueprints import allow_signed_out, create_blueprint
from emcee_server.invites import join_requests, joining
from emcee_server.invites.code_kinds import CodeKind, get_code_kind
from emcee_server.invites.models import JoinRequest
from emcee_server.invites.schemas import (
    ChatPreviewSchema,
    JoinStateSchema,
    LinkCodeSchema,
    OwnJoinRequestListSchema,
)
from emcee_server.invites.service import CODE_LOOKUP_LIMIT
from emcee_server.rate_limits import enforce_ip_rate_limit, enforce_rate_limit

blueprint = create_blueprint("invitees")


@blueprint.get("/invites/<code>")
@blueprint.response(200, ChatPreviewSchema)
@allow_signed_out
def preview_invite(code: str) -> joining.ChatPreview:
    """Return the preview of the chat that a live link leads to."""
    enforce_ip_rate_limit(CODE_LOOKUP_LIMIT, "invite previews")
    return joining.preview_chat(code)


@blueprint.get("/invites/<code>/kind")
@blueprint.response(200, LinkCodeSchema)
def identify_code(code: str) -> dict[str, CodeKind]:
    """Return whether a typed code belongs to a chat, a plan or a user's personal link."""
    enforce_rate_limit(CODE_LOOKUP_LIMIT, "invite lookups", get_current_user_id())
    return {"kind": get_code_kind(code)}


@blueprint.get("/invites/<code>/state")
@blueprint.response(200, JoinStateSchema)
def get_join_state(code: str) -> joining.JoinState:
    """Return the preview, and whether the caller can join, is waiting or is a member."""
    enforce_rate_limit(CODE_LOOKUP_LIMIT, "invite lookups", get_current_user_id())
    return joining.get_join_state(code, get_current_user_id())


@blueprint.post("/invites/<code>/join")
@blueprint.response(200, JoinStateSchema)
def join_chat(code: str) -> joining.JoinState:
    """Join a public chat, or ask the owner of a private one."""
    enforce_rate_limit(CODE_LOOKUP_LIMIT, "invite lookups", get_current_user_id())
    return joining.join_by_code(code, get_current_user_id())


@blueprint.get("/me/join-requests")
@blueprint.response(200, OwnJoinRequestListSchema)
def list_own_join_requests() -> dict[str, list[JoinRequest]]:
    """Return the chats whose owner has yet to answer the caller."""
    return {"requests": join_requests.list_own_requests(get_current_user_id())}


@blueprint.delete("/me/join-requests/<uuid:chat_id>")
@blueprint.response(204)
def withdraw_join_request(chat_id: UUID) -> None:
    """Withdraw the caller's pending join request."""
    join_requests.withdraw_request(chat_id, get_current_user_id())
