"""Gives each author a label that no other author of the chat has, for prompts and exports."""

import unicodedata
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from emcee_server.accounts.models import User
from emcee_server.chats.models import Membership
from emcee_server.database import db
from emcee_server.messages.models import Message, MessageKind

HOST_LABEL = "Emcee"
DELETED_USER_LABEL = "Deleted user"


def load_author_labels(chat_id: UUID) -> dict[UUID, str]:
    """Return the labels of current and former members, except accounts that await erasure."""
    rows = db.session.execute(
        select(User.id, User.display_name)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.chat_id == chat_id, User.deletion_requested_at.is_(None))
        .order_by(Membership.joined_at, User.id)
    )
    return assign_author_labels((row.id, row.display_name) for row in rows)


def get_author_label(message: Message, labels: dict[UUID, str]) -> str:
    if message.author_id is not None:
        return labels.get(message.author_id, DELETED_USER_LABEL)
    is_from_host = message.is_from_assistant or message.kind is MessageKind.GAME
    return HOST_LABEL if is_from_host else DELETED_USER_LABEL


def assign_author_labels(display_names: Iterable[tuple[UUID, str]]) -> dict[UUID, str]:
    """Map each user id to its name, with a suffix such as " (2)" if an earlier user has it."""
    labels = {}
    used_keys = {_normalize_label(HOST_LABEL), _normalize_label(DELETED_USER_LABEL)}
    for user_id, display_name in display_names:
        label, suffix = display_name, 1
        while _normalize_label(label) in used_keys:
            suffix += 1
            label = f"{display_name} ({suffix})"
        used_keys.add(_normalize_label(label))
        labels[user_id] = label
    return labels


def _normalize_label(label: str) -> str:
    visible_characters = (
        character
        for character in unicodedata.normalize("NFKC", label).casefold()
        if unicodedata.category(character) not in {"Cf", "Zs"}
    )
    return "".join(visible_characters)
