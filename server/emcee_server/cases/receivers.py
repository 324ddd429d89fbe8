from typing import Any
from uuid import UUID

from emcee_server.cases.service import close_case, find_open_case, remove_party
from emcee_server.chats import signals
from emcee_server.chats.locking import LockedChat
from emcee_server.messages.models import Message
from emcee_server.messages.signals import message_erasing


@signals.member_left.connect
def remove_departed_party(locked_chat: LockedChat, user_id: UUID, **_: Any) -> None:
    if case := find_open_case(locked_chat.chat.id):
        remove_party(locked_chat, case, user_id)


@signals.settings_changed.connect
def close_case_on_room_change(locked_chat: LockedChat, changes: dict[str, Any], **_: Any) -> None:
    if "room_type" in changes and (case := find_open_case(locked_chat.chat.id)):
        close_case(locked_chat, case, ruling=None)


@message_erasing.connect
def close_case_without_question(locked_chat: LockedChat, message: Message) -> None:
    case = find_open_case(locked_chat.chat.id)
    if case and case.question_message_id == message.id:
        close_case(locked_chat, case, ruling=None)
