from sqlalchemy import RowMapping

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.blueprints import create_blueprint
from emcee_server.chat_list.schemas import ChatListSchema
from emcee_server.chat_list.service import list_chat_summaries

blueprint = create_blueprint("chat_list")


@blueprint.get("/chats")
@blueprint.response(200, ChatListSchema)
def list_chats() -> dict[str, list[RowMapping]]:
    """Return the caller's chats with their last message and unread count."""
    return {"chats": list_chat_summaries(get_current_user_id())}
