from uuid import UUID

from sqlalchemy import select

from emcee_server.accounts.models import User
from emcee_server.assistant.replies import request_reply
from emcee_server.chats.locking import LockedChat
from emcee_server.chats.models import RoomType
from emcee_server.database import db
from emcee_server.messages.editing import erase_message
from emcee_server.messages.models import Message, MessageKind
from emcee_server.messages.service import post_system_message
from emcee_server.messages.signals import message_edited, message_erasing
from emcee_server.polls.models import Poll
from emcee_server.polls.signals import poll_closed
from emcee_server.safety_words import contains_emergency_words


@poll_closed.connect
def explain_decision(locked_chat: LockedChat, poll: Poll, closed_by_id: UUID) -> None:
    """In a Friend Groups chat, the host's reasoning is a reply to the poll's message."""
    if locked_chat.chat.room_type is RoomType.FRIENDS and poll.winning_option_ids:
        request_reply(locked_chat, poll.message, db.session.get_one(User, closed_by_id))


@message_edited.connect
def post_emergency_notice(locked_chat: LockedChat, message: Message, previous_text: str) -> None:
    """A message that already had emergency words already has its notice."""
    if contains_emergency_words(message.text) and not contains_emergency_words(previous_text):
        post_system_message(locked_chat, "emergency_notice")


@message_erasing.connect
def erase_replies_to_request(locked_chat: LockedChat, message: Message) -> None:
    """A reply and its card restate the request, and would carry its text into later prompts."""
    query = select(Message).filter_by(
        reply_to_id=message.id, is_from_assistant=True, kind=MessageKind.TEXT
    )
    for reply in db.session.scalars(query).all():
        erase_message(locked_chat, reply)
