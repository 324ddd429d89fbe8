"""Read state and typing, which do not change the thread's version."""

from uuid import UUID

from sqlalchemy import update

from emcee_server.chats.access import ChatNotFoundError, get_readable_membership, list_member_ids
from emcee_server.chats.models import Membership
from emcee_server.chats.schemas import ChatMemberReferenceSchema, ReadStateSchema
from emcee_server.database import db
from emcee_server.realtime import define_server_event

CHAT_READ = define_server_event("chat:read", ReadStateSchema)
TYPING_UPDATE = define_server_event("typing:update", ChatMemberReferenceSchema)


def mark_chat_read(chat_id: UUID, user_id: UUID, sequence_number: int) -> None:
    """Move the user's read marker forward to `sequence_number`; it never moves back."""
    membership = get_readable_membership(chat_id, user_id)
    sequence_number = min(sequence_number, membership.chat.last_sequence_number)
    read_state = db.session.execute(
        update(Membership)
        .filter_by(chat_id=chat_id, user_id=user_id)
        .where(Membership.last_read_sequence_number < sequence_number)
        .values(last_read_sequence_number=sequence_number)
        .returning(Membership.chat_id, Membership.user_id, Membership.last_read_sequence_number)
    ).first()
    if read_state is not None:
        recipient_ids = list_member_ids(chat_id) if membership.is_active else [user_id]
        CHAT_READ.emit_after_commit(recipient_ids, read_state._asdict())


def announce_typing(chat_id: UUID, user_id: UUID) -> None:
    member_ids = list_member_ids(chat_id)
    if user_id not in member_ids:
        raise ChatNotFoundError(chat_id)
    member_ids.remove(user_id)
    TYPING_UPDATE.emit_after_commit(member_ids, {"chat_id": chat_id, "user_id": user_id})
