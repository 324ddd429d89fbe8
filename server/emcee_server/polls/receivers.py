from typing import Any
from uuid import UUID

from emcee_server.chats.locking import LockedChat
from emcee_server.chats.signals import member_left
from emcee_server.database import db
from emcee_server.messages.models import Message
from emcee_server.messages.signals import message_erasing
from emcee_server.polls.service import find_poll_of_message, withdraw_open_votes
from emcee_server.polls.time_search_service import find_time_search_of_message, leave_time_searches


@member_left.connect
def withdraw_departed_member(locked_chat: LockedChat, user_id: UUID, **_: Any) -> None:
    withdraw_open_votes(locked_chat, user_id)
    leave_time_searches(locked_chat, user_id)


@message_erasing.connect
def delete_poll(locked_chat: LockedChat, message: Message) -> None:
    if poll := find_poll_of_message(message):
        db.session.delete(poll)


@message_erasing.connect
def delete_time_search(locked_chat: LockedChat, message: Message) -> None:
    """A poll that was made from its slots is a message of its own, and stays."""
    if search := find_time_search_of_message(message):
        db.session.delete(search)
