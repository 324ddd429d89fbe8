import secrets
from typing import Any

from sqlalchemy import select

from emcee_server.accounts.models import User
from emcee_server.accounts.signals import profile_changed
from emcee_server.database import db

_NAME_ADJECTIVES = ("Sunny", "Merry", "Cozy", "Lucky", "Witty", "Brave", "Gentle", "Jolly")
_NAME_ANIMALS = ("Otter", "Panda", "Robin", "Koala", "Heron", "Badger", "Puffin", "Lynx")


def get_or_create_user(email: str) -> User:
    user = db.session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email, display_name=generate_display_name())
        db.session.add(user)
        db.session.flush()
    return user


def generate_display_name() -> str:
    return f"{secrets.choice(_NAME_ADJECTIVES)} {secrets.choice(_NAME_ANIMALS)}"


def update_account(user: User, changes: dict[str, Any]) -> User:
    previous_display_name = user.display_name
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    if user.display_name != previous_display_name:
        profile_changed.send(user)
    return user
