from datetime import timedelta
from uuid import uuid4

from emcee_server.accounts.models import User
from emcee_server.chats import service as chat_service
from emcee_server.chats.locking import lock_chat
from emcee_server.chats.models import Membership, RoomType
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.messages.models import Message
from emcee_server.messages.service import post_message
from emcee_server.weekly_ideas.models import WeeklyIdea
from tests.places.factories import create_place


def create_user(display_name="Sam", **fields):
    fields = {"email": f"{uuid4().hex}@example.com", "is_onboarded": True} | fields
    user = User(display_name=display_name, **fields)
    db.session.add(user)
    db.session.commit()
    return user


def create_chat(owner, *members, name="Friday crew", room_type=RoomType.GENERAL, visibility=None):
    """Create a chat with an empty thread."""
    chat = chat_service.create_chat(owner.id, name, room_type, visibility).chat
    for member in members:
        db.session.add(Membership(chat_id=chat.id, user_id=member.id))
        db.session.flush()
    db.session.commit()
    return chat


def create_message(chat, author, text="Hello", **fields):
    message = Message(author_id=author and author.id, client_id=uuid4(), text=text, **fields)
    post_message(lock_chat(chat.id), message)
    db.session.commit()
    return message


def create_weekly_idea(*users):
    first_user_id, second_user_id = sorted(user.id for user in users)
    idea = WeeklyIdea(
        week_start=get_current_time().date(),
        first_user_id=first_user_id,
        second_user_id=second_user_id,
        place=create_place(),
        suggested_at=get_current_time() + timedelta(days=1),
    )
    db.session.add(idea)
    db.session.commit()
    return idea
