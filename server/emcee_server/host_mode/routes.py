from typing import Any
from uuid import UUID

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.blueprints import create_blueprint
from emcee_server.chats.access import get_readable_membership
from emcee_server.chats.locking import lock_chat_for_member
from emcee_server.host_mode import service
from emcee_server.host_mode.content import build_content
from emcee_server.host_mode.models import HostModeResult
from emcee_server.host_mode.schemas import (
    HostModeContentSchema,
    HostModeResultSchema,
    NewHostModeResultSchema,
)
from emcee_server.rate_limits import enforce_rate_limit

POST_RATE_LIMIT = "60 per hour"

blueprint = create_blueprint("host_mode")


@blueprint.get("/host-mode/content")
@blueprint.response(200, HostModeContentSchema)
def get_host_mode_content() -> dict[str, Any]:
    """Return the packs, the scoring parameters and the limits of host mode."""
    return build_content()


@blueprint.post("/chats/<uuid:chat_id>/host-mode-results")
@blueprint.arguments(NewHostModeResultSchema)
@blueprint.response(201, HostModeResultSchema)
def post_host_mode_result(body: dict[str, Any], chat_id: UUID) -> HostModeResult:
    """Post a game's final scores to the chat. A retry with the same clientId posts nothing."""
    user_id = get_current_user_id()
    enforce_rate_limit(POST_RATE_LIMIT, "host_mode_result", user_id)
    return service.post_result(lock_chat_for_member(chat_id, user_id), user_id, **body)


@blueprint.get("/chats/<uuid:chat_id>/host-mode-results/<uuid:result_id>")
@blueprint.response(200, HostModeResultSchema)
def get_host_mode_result(chat_id: UUID, result_id: UUID) -> HostModeResult:
    """Return a posted result."""
    return service.get_result(get_readable_membership(chat_id, get_current_user_id()), result_id)
