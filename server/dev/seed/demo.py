"""The demo's people and conversations, which the other seed modules build on."""

from dataclasses import dataclass, field
from datetime import timedelta
from uuid import uuid4

from dev.seed.conversations import CONVERSATIONS, HOST_NAME, Conversation
from emcee_server.accounts.models import Interest, User
from emcee_server.chats.locking import LockedChat
from emcee_server.chats.models import Membership
from emcee_server.chats.service import create_chat
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.messages.models import Message
from emcee_server.messages.service import post_message

_INTERESTS = {
    "Sam": [Interest.FOOD, Interest.GAMES, Interest.OUTDOORS, Interest.MUSIC],
    "Noor": [Interest.OUTDOORS, Interest.COFFEE, Interest.GAMES, Interest.BOOKS],
    "Theo": [Interest.FOOD, Interest.FILM, Interest.DRINKS],
    "Ines": [Interest.ART, Interest.DESSERTS, Interest.DANCING, Interest.MUSIC],
    "Alex": [Interest.SPORTS, Interest.OUTDOORS],
}
_FREE_TIMES = [
    {"day": 4, "start": "18:00", "end": "23:00"},
    {"day": 5, "start": "09:00", "end": "12:00"},
    {"day": 6, "start": "12:00", "end": "18:00"},
]
_MESSAGE_INTERVAL = timedelta(minutes=1)

DEMO_NAMES = list(_INTERESTS)


@dataclass
class Demo:
    """Users by display name, and chats by name."""

    users: dict[str, User]
    chats: dict[str, LockedChat] = field(default_factory=dict)


def get_demo_email(name: str) -> str:
    return f"{name.lower()}@example.com"


def create_demo() -> Demo:
    demo = Demo({name: _create_user(name) for name in DEMO_NAMES})
    for conversation in CONVERSATIONS:
        demo.chats[conversation.name] = _create_conversation(demo, conversation)
    return demo


def _create_user(name: str) -> User:
    user = User(
        email=get_demo_email(name),
        display_name=name,
        interests=_INTERESTS[name],
        free_times=_FREE_TIMES,
        home_city="Lyon",
        lat=45.764,
        lng=4.8357,
        time_zone="Europe/Paris",
        is_onboarded=True,
    )
    db.session.add(user)
    db.session.flush()
    return user


def _create_conversation(demo: Demo, conversation: Conversation) -> LockedChat:
    owner, *other_members = [demo.users[name] for name in conversation.member_names]
    locked_chat = create_chat(owner.id, conversation.name, conversation.room_type)
    chat = locked_chat.chat
    line_count = len(conversation.lines)
    for member in other_members:
        db.session.add(
            Membership(chat_id=chat.id, user_id=member.id, last_read_sequence_number=line_count)
        )
        locked_chat.member_ids.append(member.id)
    sent_at = get_current_time() - conversation.age - line_count * _MESSAGE_INTERVAL
    previous_author_id = None
    for author_name, text in conversation.lines:
        if author_name == HOST_NAME:
            message = Message(is_from_assistant=True, requested_by_id=previous_author_id, text=text)
        else:
            previous_author_id = demo.users[author_name].id
            message = Message(author_id=previous_author_id, client_id=uuid4(), text=text)
        sent_at += _MESSAGE_INTERVAL
        post_message(locked_chat, message).created_at = chat.last_message_at = sent_at
    owner_membership = db.session.get_one(Membership, (chat.id, owner.id))
    owner_membership.last_read_sequence_number = line_count - conversation.unread_count
    return locked_chat
