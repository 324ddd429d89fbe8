"""Fetches a chat and authorizes the user in one step. A non-member learns nothing of it."""

from uuid import UUID

from sqlalchemy import bindparam, func, or_, select
from sqlalchemy.orm import joinedload

from emcee_server.chats.models import Chat, Membership, MembershipStatus
from emcee_server.database import db
from emcee_server.errors import ForbiddenError, NotFoundError

IS_ACTIVE = Membership.status == MembershipStatus.ACTIVE
CAN_READ = or_(IS_ACTIVE, Membership.last_readable_sequence_number.is_not(None))
MAX_READABLE_SEQUENCE_NUMBER = func.coalesce(
    Membership.last_readable_sequence_number, Chat.last_sequence_number
)

SELECT_MEMBER_IDS = (
    select(Membership.user_id)
    .where(Membership.chat_id == bindparam("chat_id"), IS_ACTIVE)
    .order_by(Membership.joined_at)
)


class ChatNotFoundError(NotFoundError):
    def __init__(self, chat_id: UUID) -> None:
        super().__init__("chat_not_found", f"The caller is not a member of chat {chat_id}.")


def get_readable_membership(chat_id: UUID, user_id: UUID) -> Membership:
    """Return the membership, with its chat, of a member or of a reader of a kept record."""
    membership = db.session.scalar(
        select(Membership)
        .where(Membership.chat_id == chat_id, Membership.user_id == user_id, CAN_READ)
        .options(joinedload(Membership.chat, innerjoin=True))
    )
    if membership is None:
        raise ChatNotFoundError(chat_id)
    return membership


def get_chat_for_member(chat_id: UUID, user_id: UUID) -> Chat:
    membership = get_readable_membership(chat_id, user_id)
    if not membership.is_active:
        raise ChatNotFoundError(chat_id)
    return membership.chat


def require_owner(chat: Chat, user_id: UUID) -> None:
    if chat.owner_id != user_id:
        raise ForbiddenError("owner_required", f"Only the owner of chat {chat.id} may do this.")


def list_member_ids(chat_id: UUID) -> list[UUID]:
    """Return the current members, longest-standing first."""
    return list(db.session.scalars(SELECT_MEMBER_IDS, {"chat_id": chat_id}))
