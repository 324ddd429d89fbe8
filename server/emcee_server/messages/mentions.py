"""Finds the members whom a message names after an "@"."""

import re
from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select

from emcee_server.accounts.models import User
from emcee_server.database import db


def can_mention_members(text: str) -> bool:
    return "@" in text


def find_mentioned_user_ids(text: str, member_ids: list[UUID]) -> list[UUID]:
    if not can_mention_members(text):
        return []
    members = db.session.execute(select(User.id, User.display_name).where(User.id.in_(member_ids)))
    return match_mentions(text, {member.id: member.display_name for member in members})


def match_mentions(text: str, names_by_id: Mapping[UUID, str]) -> list[UUID]:
    """Return the mentioned ids in ascending order. Members who share a name are all mentioned."""
    # The longest name comes first, so that "@Sam Lee" does not mention "Sam".
    names = sorted(names_by_id.values(), key=len, reverse=True)
    pattern = rf"(?<!\w)@({'|'.join(map(re.escape, names))})(?!\w)"
    mentioned_names = {name.casefold() for name in re.findall(pattern, text, re.IGNORECASE)}
    return sorted(
        user_id for user_id, name in names_by_id.items() if name.casefold() in mentioned_names
    )
