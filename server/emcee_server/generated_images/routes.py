from uuid import UUID

from emcee_server.accounts.authentication import get_current_user
from emcee_server.blueprints import create_blueprint
from emcee_server.chats.locking import lock_chat_for_member
from emcee_server.generated_images import service
from emcee_server.messages.models import Message
from emcee_server.messages.schemas import MessageSchema

blueprint = create_blueprint("generated_images")


@blueprint.post("/chats/<uuid:chat_id>/generated-images/<uuid:message_id>/retry")
@blueprint.response(200, MessageSchema)
def retry_image(chat_id: UUID, message_id: UUID) -> Message:
    """Run a failed `/image` request again, on the caller's quota."""
    user = get_current_user()
    return service.retry_image(lock_chat_for_member(chat_id, user.id), message_id, user)
