from typing import Any
from uuid import UUID

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.blueprints import create_blueprint
from emcee_server.chats.access import get_chat_for_member
from emcee_server.chats.locking import lock_chat_for_member
from emcee_server.polls import time_search_service as service
from emcee_server.polls.schemas import (
    NewTimeSearchSchema,
    TimeSearchParticipationSchema,
    TimeSearchSchema,
)
from emcee_server.rate_limits import enforce_rate_limit

blueprint = create_blueprint("time_searches")


@blueprint.post("/chats/<uuid:chat_id>/time-searches")
@blueprint.arguments(NewTimeSearchSchema)
@blueprint.response(201, TimeSearchSchema)
def create_time_search(body: dict[str, Any], chat_id: UUID) -> dict[str, Any]:
    """Post a Find a time card."""
    user_id = get_current_user_id()
    enforce_rate_limit("60 per hour", "create_time_search", user_id)
    locked_chat = lock_chat_for_member(chat_id, user_id)
    return service.build_time_search_view(service.create_time_search(locked_chat, user_id, **body))


@blueprint.get("/chats/<uuid:chat_id>/time-searches/<uuid:search_id>")
@blueprint.response(200, TimeSearchSchema)
def get_time_search(chat_id: UUID, search_id: UUID) -> dict[str, Any]:
    """Return the participants and the slots that suit most of them."""
    chat = get_chat_for_member(chat_id, get_current_user_id())
    return service.build_time_search_view(service.get_time_search(chat.id, search_id))


@blueprint.put("/chats/<uuid:chat_id>/time-searches/<uuid:search_id>/participation")
@blueprint.arguments(TimeSearchParticipationSchema)
@blueprint.response(204)
def set_participation(body: dict[str, Any], chat_id: UUID, search_id: UUID) -> None:
    """Opt the caller's free times in or out."""
    user_id = get_current_user_id()
    locked_chat = lock_chat_for_member(chat_id, user_id)
    search = service.get_time_search(chat_id, search_id)
    service.set_participation(locked_chat, search, user_id, **body)


@blueprint.post("/chats/<uuid:chat_id>/time-searches/<uuid:search_id>/poll")
@blueprint.response(204)
def start_time_poll(chat_id: UUID, search_id: UUID) -> None:
    """Put the slots to a vote."""
    user_id = get_current_user_id()
    locked_chat = lock_chat_for_member(chat_id, user_id)
    service.start_time_poll(locked_chat, service.get_time_search(chat_id, search_id), user_id)
