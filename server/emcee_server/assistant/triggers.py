"""Decides what the host does about a member's new message."""

import re

from emcee_server.accounts.models import User
from emcee_server.assistant.replies import request_reply
from emcee_server.cases import service as case_service
from emcee_server.cases.models import CaseStatus
from emcee_server.chats.locking import LockedChat
from emcee_server.chats.models import RoomType
from emcee_server.database import db
from emcee_server.generated_images.service import is_image_request, request_image
from emcee_server.messages.models import Message
from emcee_server.messages.service import post_system_message
from emcee_server.safety_words import contains_custody_words, contains_emergency_words

_HOST_MENTION = re.compile(r"(?<![\w./])@emcee\b", re.IGNORECASE)


def needs_response(message: Message) -> bool:
    """Whether `respond_to_message` acts on `message` although its author did not tap Ask AI."""
    return (
        contains_emergency_words(message.text)
        or is_image_request(message)
        or _addresses_host(message)
    )


def respond_to_message(locked_chat: LockedChat, message: Message, asks_assistant: bool) -> None:
    """Post the safety notices, and start a reply if `message` addresses the host."""
    is_emergency = contains_emergency_words(message.text)
    if is_emergency:
        post_system_message(locked_chat, "emergency_notice")
    elif is_image_request(message):
        request_image(locked_chat, message)
        return
    if not (asks_assistant or _addresses_host(message)):
        return
    author = db.session.get_one(User, message.author_id)
    if locked_chat.chat.room_type is RoomType.SETTLE and not is_emergency:
        _respond_as_judge(locked_chat, message, author)
    else:
        request_reply(locked_chat, message, author)
    if contains_custody_words(message.text):
        post_system_message(locked_chat, "custody_notice")


def _respond_as_judge(locked_chat: LockedChat, message: Message, author: User) -> None:
    """While a side is missing the model is not called, so no wording can obtain a ruling."""
    case = case_service.find_open_case(locked_chat.chat.id)
    if case is None and not _replies_to_host(message):
        case_service.open_case(locked_chat, author.id, message)
    elif case is None or case.status is CaseStatus.DELIBERATING:
        request_reply(locked_chat, message, author)
    elif case.status is CaseStatus.COLLECTING:
        case_service.request_missing_side(locked_chat, case)
    else:
        case.ruling_message = request_reply(locked_chat, message, author)
        case_service.publish_case_change(locked_chat)


def _addresses_host(message: Message) -> bool:
    return _HOST_MENTION.search(message.text) is not None or _replies_to_host(message)


def _replies_to_host(message: Message) -> bool:
    return message.reply_to is not None and message.reply_to.is_from_assistant
