"""Records changes to a chat's members and settings as system messages."""

from typing import Any
from uuid import UUID

from emcee_server.chats import signals
from emcee_server.chats.locking import LockedChat
from emcee_server.messages.service import post_system_message

_SETTING_EVENT_CODES = {
    "name": "chat_renamed",
    "room_type": "room_type_changed",
    "visibility": "visibility_changed",
}


@signals.member_joined.connect
def announce_join(locked_chat: LockedChat, user_id: UUID) -> None:
    post_system_message(locked_chat, "member_joined", userId=user_id)


@signals.member_left.connect
def announce_departure(locked_chat: LockedChat, user_id: UUID, removed_by_id: UUID | None) -> None:
    code = "member_left" if removed_by_id is None else "member_removed"
    post_system_message(locked_chat, code, userId=user_id)


@signals.settings_changed.connect
def announce_settings(
    locked_chat: LockedChat, changed_by_id: UUID, changes: dict[str, Any]
) -> None:
    for name, value in changes.items():
        code = _SETTING_EVENT_CODES[name]
        post_system_message(locked_chat, code, userId=changed_by_id, value=value)
