"""Finds the members whom a message names after an "@"."""

import re
from uuid import UUID

from sqlalchemy import select

from emcee_server.accounts.models import User
from emcee_server.database import db


def can_mention_members(text: str) -> bool:
    return "@" in text


def find_mentioned_user_ids(text: str, member_ids: list[UUID]) -> list[UUID]:
    """Return the mentioned members. Members who share a name are all mentioned."""
    if not can_mention_members(text) or not member_ids:
        return []
    members = db.session.execute(
        select(User.id, User.display_name).where(User.id.in_(member_ids)).order_by(User.id)
    ).all()
    # The longest name comes first, so that "@Sam Lee" does not mention "Sam".
    names = sorted((member.display_name for member in members), key=len, reverse=True)
    pattern = rf"(?<!\w)@({'|'.join(map(re.escape, names))})(?!\w)"
    mentioned_names = {name.casefold() for name in re.findall(pattern, text, re.IGNORECASE)}
    return [member.id for member in members if member.display_name.casefold() in mentioned_names]
