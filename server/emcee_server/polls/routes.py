from typing import Any
from uuid import UUID

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.blueprints import create_blueprint
from emcee_server.chats.access import get_chat_for_member
from emcee_server.chats.locking import lock_chat_for_member
from emcee_server.polls import service
from emcee_server.polls.models import Poll, PollOption
from emcee_server.polls.schemas import NewPollSchema, PollBallotSchema, PollSchema
from emcee_server.rate_limits import enforce_rate_limit

blueprint = create_blueprint("polls")


@blueprint.post("/chats/<uuid:chat_id>/polls")
@blueprint.arguments(NewPollSchema)
@blueprint.response(201, PollSchema)
def create_poll(body: dict[str, Any], chat_id: UUID) -> Poll:
    """Post a poll to the thread."""
    user_id = get_current_user_id()
    enforce_rate_limit("60 per hour", "create_poll", user_id)
    options = [PollOption(text=text) for text in body.pop("options")]
    locked_chat = lock_chat_for_member(chat_id, user_id)
    return service.create_poll(locked_chat, user_id, options=options, **body)


@blueprint.get("/chats/<uuid:chat_id>/polls/<uuid:poll_id>")
@blueprint.response(200, PollSchema)
def get_poll(chat_id: UUID, poll_id: UUID) -> Poll:
    """Return a poll with its votes."""
    return service.get_poll(get_chat_for_member(chat_id, get_current_user_id()).id, poll_id)


@blueprint.put("/chats/<uuid:chat_id>/polls/<uuid:poll_id>/votes")
@blueprint.arguments(PollBallotSchema)
@blueprint.response(200, PollSchema)
def set_votes(body: dict[str, Any], chat_id: UUID, poll_id: UUID) -> Poll:
    """Replace the caller's votes."""
    user_id = get_current_user_id()
    locked_chat = lock_chat_for_member(chat_id, user_id)
    poll = service.get_poll(chat_id, poll_id)
    service.set_votes(locked_chat, poll, user_id, set(body["option_ids"]))
    return poll


@blueprint.post("/chats/<uuid:chat_id>/polls/<uuid:poll_id>/close")
@blueprint.response(200, PollSchema)
def close_poll(chat_id: UUID, poll_id: UUID) -> Poll:
    """Close a poll. In a Friend Groups chat the host explains the result, for one AI reply."""
    user_id = get_current_user_id()
    locked_chat = lock_chat_for_member(chat_id, user_id)
    poll = service.get_poll(chat_id, poll_id)
    service.close_poll(locked_chat, poll, user_id)
    return poll
