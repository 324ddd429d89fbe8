"""Editing and deleting a sent message."""

from uuid import UUID

from emcee_server.attachments.cleanup import delete_attachment
from emcee_server.chats.locking import LockedChat
from emcee_server.chats.models import RoomType
from emcee_server.clock import get_current_time
from emcee_server.errors import ConflictError, ForbiddenError
from emcee_server.messages import signals
from emcee_server.messages.mentions import find_mentioned_user_ids
from emcee_server.messages.models import Message, MessageKind
from emcee_server.messages.service import get_message, publish_message_change


def edit_message(locked_chat: LockedChat, user_id: UUID, message_id: UUID, text: str) -> Message:
    message = _get_alterable_message(locked_chat, user_id, message_id)
    if message.is_deleted or message.card is not None or message.kind is not MessageKind.TEXT:
        raise ConflictError("message_not_editable", f"Message {message_id} has no editable text.")
    if text != message.text:
        message.mentioned_user_ids = find_mentioned_user_ids(text, locked_chat.member_ids)
        previous_text, message.text = message.text, text
        message.edited_at = get_current_time()
        publish_message_change(locked_chat, message)
        signals.message_edited.send(locked_chat, message=message, previous_text=previous_text)
    return message


def delete_message(locked_chat: LockedChat, user_id: UUID, message_id: UUID) -> Message:
    message = _get_alterable_message(locked_chat, user_id, message_id)
    if not message.is_deleted:
        erase_message(locked_chat, message)
    return message


def erase_message(locked_chat: LockedChat, message: Message) -> None:
    """Reduce `message` to a placeholder without authorization, for moderation and erasure too."""
    signals.message_erasing.send(locked_chat, message=message)
    if attachment := message.attachment:
        message.attachment = None
        delete_attachment(attachment)
    message.text = ""
    message.mentioned_user_ids = []
    message.reactions = []
    message.reply_to = None
    message.card = None
    message.edited_at = None
    message.deleted_at = get_current_time()
    publish_message_change(locked_chat, message)


def _get_alterable_message(locked_chat: LockedChat, user_id: UUID, message_id: UUID) -> Message:
    message = get_message(locked_chat.chat.id, message_id)
    # A poll or a time search belongs to its creator. Games and plans end in their own screens.
    has_shared_card = message.card and message.card["type"] not in ("poll", "timeSearch")
    if message.author_id != user_id or has_shared_card:
        raise ForbiddenError("author_required", f"The caller did not write message {message_id}.")
    if locked_chat.chat.room_type is RoomType.COPARENTING:
        raise ForbiddenError("record_unalterable", "A Co-Parenting message cannot be changed.")
    return message
