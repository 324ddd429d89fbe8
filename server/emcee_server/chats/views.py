"""A chat as one viewer sees it."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from emcee_server.accounts.models import User
from emcee_server.chats.models import MemberRole, Membership, RoomType, Visibility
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
    id: UUID
    name: str
    room_type: RoomType
    visibility: Visibility
    owner_id: UUID | None
    created_at: datetime
    thread_version: int
    last_read_sequence_number: int
    is_muted: bool
    is_read_only: bool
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
    chat = viewer.chat
    if viewer.left_at is None:
        pinned_plan_id = chat.pinned_plan_id
        members = [_build_member_view(item) for item in memberships if item.is_active]
        former_members = [item.user for item in memberships if not item.is_active]
    else:
        # The reader of a kept record gets the authors' names and nothing of the chat's present.
        pinned_plan_id, members = None, []
        former_members = [item.user for item in memberships if item.joined_at <= viewer.left_at]
    return ChatView(
        id=chat.id,
        name=viewer.chat_name,
        room_type=chat.room_type,
        visibility=chat.visibility,
        owner_id=chat.owner_id,
        created_at=chat.created_at,
        thread_version=chat.thread_version,
        last_read_sequence_number=viewer.last_read_sequence_number,
        is_muted=viewer.is_muted,
        is_read_only=not viewer.is_active,
        pinned_plan_id=pinned_plan_id,
        members=members,
        former_members=former_members,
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
