"""Decides at the time of delivery whether a user gets a notification, and what it shows."""

from uuid import UUID

from emcee_server.chats.models import Membership
from emcee_server.chats.service import SENSITIVE_ROOM_TYPES
from emcee_server.database import db
from emcee_server.friends.blocks import has_blocked
from emcee_server.notifications.preferences import list_disabled_categories
from emcee_server.push.sender import PushPayload, push_sender_slot
from emcee_server.push.service import Notification

# APNs and FCM limit a payload to 4,096 bytes, and FCM's JSON takes up to 12 bytes a character.
MAX_TITLE_LENGTH = 80
MAX_BODY_LENGTH = 180

DISCREET_TITLE = "Emcee"
DISCREET_BODY = "Something new in one of your chats"


def deliver_notification(user_id: UUID, notification: Notification, collapse_key: str) -> None:
    sender = push_sender_slot.get()
    if sender is None or notification.category in list_disabled_categories(user_id):
        return
    if notification.sender_id and has_blocked(user_id, notification.sender_id):
        return
    title = _truncate(notification.title, MAX_TITLE_LENGTH)
    body = _truncate(notification.body, MAX_BODY_LENGTH)
    if notification.chat_id:
        membership = db.session.get(Membership, (notification.chat_id, user_id))
        if membership is None or not membership.is_active or membership.is_muted:
            return
        if membership.chat.room_type in SENSITIVE_ROOM_TYPES:
            title, body = DISCREET_TITLE, DISCREET_BODY
    sender.send(user_id, title, body, PushPayload(notification.route, collapse_key))


def _truncate(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"
