"""A chat as one viewer sees it."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from emcee_server.accounts.models import User
from emcee_server.chats.models import MemberRole, Membership
from emcee_server.database import db


@dataclass(frozen=True)
class MemberView:
    id: UUID
    display_name: str
    avatar_url: str | None
    role: MemberRole
    joined_at: datetime
    last_read_sequence_number: int


@dataclass(frozen=True)
class ChatView:
    membership: Membership
    pinned_plan_id: UUID | None
    members: list[MemberView]
    former_members: list[User]


def build_chat_view(viewer: Membership) -> ChatView:
    memberships = db.session.scalars(
        select(Membership)
        .join(Membership.user)
        .where(Membership.chat_id == viewer.chat_id, User.deletion_requested_at.is_(None))
        .options(contains_eager(Membership.user))
        .order_by(Membership.joined_at)
    ).all()
    if viewer.left_at is not None:
        # The reader of a kept record gets the authors' names and nothing of the chat's present.
        authors = [item.user for item in memberships if item.joined_at <= viewer.left_at]
        return ChatView(viewer, pinned_plan_id=None, members=[], former_members=authors)
    return ChatView(
        viewer,
        pinned_plan_id=viewer.chat.pinned_plan_id,
        members=[_build_member_view(item) for item in memberships if item.is_active],
        former_members=[item.user for item in memberships if not item.is_active],
    )


def _build_member_view(membership: Membership) -> MemberView:
    is_owner = membership.user_id == membership.chat.owner_id
    return MemberView(
        id=membership.user_id,
        display_name=membership.user.display_name,
        avatar_url=membership.user.avatar_url,
        role=MemberRole.OWNER if is_owner else MemberRole.MEMBER,
        joined_at=membership.joined_at,
        last_read_sequence_number=membership.last_read_sequence_number,
    )
