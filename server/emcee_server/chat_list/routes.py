from flask import Response

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.blueprints import create_blueprint
from emcee_server.chat_list.schemas import ChatListSchema
from emcee_server.chat_list.serialization import serialize_chat_list
from emcee_server.chat_list.service import list_chat_summaries

blueprint = create_blueprint("chat_list")


@blueprint.get("/chats")
@blueprint.response(200, ChatListSchema)
def list_chats() -> Response:
    """Return the caller's chats with their last message and unread count."""
    summaries = list_chat_summaries(get_current_user_id())
    return Response(serialize_chat_list(summaries), mimetype="application/json")
