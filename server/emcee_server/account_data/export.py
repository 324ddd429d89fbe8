"""A user's own data as one JSON document.

Each section names its columns. Selecting whole rows by foreign key would disclose what is hidden
from the user, such as a gift for them or a friend's answer to a weekly idea.
"""

from datetime import date
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Executable, select

from emcee_server.accounts.models import Passkey, User, UserSession
from emcee_server.chats.access import CAN_READ
from emcee_server.chats.models import Chat, Membership
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.messages.models import Message
from emcee_server.quotas.models import Usage

FORMAT_VERSION = 1


def build_export(user: User) -> dict[str, Any]:
    queries = _build_section_queries(user.id)
    return {
        "format_version": FORMAT_VERSION,
        "exported_at": get_current_time(),
        "account": user,
        "sections": {name: _fetch_rows(query) for name, query in queries.items()},
    }


def _build_section_queries(user_id: UUID) -> dict[str, Executable]:
    return {
        "devices": select(UserSession.device_name, UserSession.created_at).where(
            UserSession.user_id == user_id
        ),
        "passkeys": select(Passkey.device_name, Passkey.created_at, Passkey.last_used_at).where(
            Passkey.user_id == user_id
        ),
        "usage": select(Usage.quota, Usage.period_start, Usage.used_count).where(
            Usage.user_id == user_id
        ),
        "chats": select(Chat.id, Chat.name, Chat.room_type, Membership.joined_at)
        .join(Membership)
        .where(Membership.user_id == user_id, CAN_READ),
        "messages": select(
            Message.id, Message.chat_id, Message.kind, Message.text, Message.created_at
        )
        .where(Message.author_id == user_id, Message.deleted_at.is_(None))
        .order_by(Message.created_at),
    }


def _fetch_rows(query: Executable) -> list[dict[str, Any]]:
    return [
        {to_camel(name): _serialize_value(value) for name, value in row.items()}
        for row in db.session.execute(query).mappings()
    ]


def _serialize_value(value: object) -> object:
    # Flask would write a date in the HTTP header format.
    return value.isoformat() if isinstance(value, date) else value
