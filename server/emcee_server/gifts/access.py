"""Who sees and changes what. To its recipient, an entry is the same as one that does not exist."""

from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, func, select

from emcee_server.chats.locking import LockedChat
from emcee_server.chats.models import RoomType
from emcee_server.chats.schemas import ChatReferenceSchema
from emcee_server.database import db
from emcee_server.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from emcee_server.gifts.models import GiftEntry, GiftIdea, GiftSplit
from emcee_server.realtime import define_server_event

# Counted per author, because a limit per chat would reveal that hidden entries exist.
MAX_ENTRY_COUNT = 30

GIFTS_UPDATE = define_server_event("gifts:update", ChatReferenceSchema)

EntryT = TypeVar("EntryT", bound=GiftEntry)
HideableT = TypeVar("HideableT", GiftIdea, GiftSplit)


class GiftNotFoundError(NotFoundError):
    def __init__(self, entry_id: UUID) -> None:
        super().__init__("gift_not_found", f"The chat has no gift entry {entry_id}.")


@dataclass(frozen=True)
class Caller:
    """The member who makes a change, with their locked chat."""

    id: UUID
    locked_chat: LockedChat

    @property
    def chat_id(self) -> UUID:
        return self.locked_chat.chat.id


def select_visible(model: type[HideableT], chat_id: UUID, viewer_id: UUID) -> Select[HideableT]:
    return (
        select(model)
        .where(model.chat_id == chat_id, model.recipient_id.is_distinct_from(viewer_id))
        .order_by(model.created_at.desc(), model.id)
    )


def get_visible_entry(model: type[HideableT], caller: Caller, entry_id: UUID) -> HideableT:
    query = select_visible(model, caller.chat_id, caller.id).filter_by(id=entry_id)
    entry = db.session.scalar(query)
    if entry is None:
        raise GiftNotFoundError(entry_id)
    return entry


def find_retried_entry(model: type[EntryT], caller: Caller, client_id: UUID) -> EntryT | None:
    query = select(model).filter_by(chat_id=caller.chat_id, author_id=caller.id)
    return db.session.scalar(query.filter_by(client_id=client_id))


def require_can_add(model: type[GiftEntry], caller: Caller) -> None:
    require_friends_chat(caller)
    count_query = select(func.count(model.id)).filter_by(
        chat_id=caller.chat_id, author_id=caller.id
    )
    if db.session.execute(count_query).scalar_one() >= MAX_ENTRY_COUNT:
        raise ConflictError(
            "too_many_gifts", f"A member has at most {MAX_ENTRY_COUNT} entries of each kind."
        )


def require_friends_chat(caller: Caller) -> None:
    if caller.locked_chat.chat.room_type != RoomType.FRIENDS:
        raise ConflictError("gifts_unavailable", "Gifts need a chat with room_type friends.")


def require_valid_recipient(caller: Caller, recipient_id: UUID | None) -> None:
    if recipient_id is None:
        return
    if recipient_id == caller.id or recipient_id not in caller.locked_chat.member_ids:
        raise InvalidInputError("invalid_gift_recipient", "recipientId must be another member.")


def require_editor(caller: Caller, *editor_ids: UUID | None) -> None:
    if caller.id not in (*editor_ids, caller.locked_chat.chat.owner_id):
        raise ForbiddenError("forbidden", "The caller may not change this gift entry.")


def publish_change(caller: Caller, *, hidden_from_id: UUID | None) -> None:
    db.session.flush()
    user_ids = [user_id for user_id in caller.locked_chat.member_ids if user_id != hidden_from_id]
    GIFTS_UPDATE.emit_after_commit(user_ids, {"chat_id": caller.chat_id})
