from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from emcee_server.accounts.models import User
from emcee_server.database import CreationTime, Model, UuidPrimaryKey


class RoomType(StrEnum):
    SETTLE = "settle"
    RELATIONSHIPS = "relationships"
    COPARENTING = "coparenting"
    PARENTING = "parenting"
    FRIENDS = "friends"
    GENERAL = "general"


class Visibility(StrEnum):
    PRIVATE = "private"
    PUBLIC = "public"


class MemberRole(StrEnum):
    OWNER = "owner"
    MEMBER = "member"


class MembershipStatus(StrEnum):
    ACTIVE = "active"
    LEFT = "left"
    REMOVED = "removed"


class Chat(Model):
    __tablename__ = "chats"
    __table_args__ = (UniqueConstraint("owner_id", "client_id"),)

    id: Mapped[UuidPrimaryKey]
    client_id: Mapped[UUID | None]
    name: Mapped[str]
    room_type: Mapped[RoomType]
    visibility: Mapped[Visibility]
    # None when only read-only access to a Co-Parenting record remains.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    pinned_plan_id: Mapped[UUID | None]
    created_at: Mapped[CreationTime]
    last_message_at: Mapped[datetime | None]
    # Both counters change only under the row lock; see `locking.py`.
    thread_version: Mapped[int] = mapped_column(default=0)
    last_sequence_number: Mapped[int] = mapped_column(default=0)


class Membership(Model):
    """The row outlives the membership, so that a former member's messages keep their author."""

    __tablename__ = "memberships"

    chat_id: Mapped[UUID] = mapped_column(
        ForeignKey("chats.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    status: Mapped[MembershipStatus] = mapped_column(default=MembershipStatus.ACTIVE)
    joined_at: Mapped[CreationTime]
    left_at: Mapped[datetime | None]
    last_read_sequence_number: Mapped[int] = mapped_column(default=0)
    # Set for a former member of a Co-Parenting chat, who can still read up to this message.
    last_readable_sequence_number: Mapped[int | None]
    # The chat's name when the membership ended, so that a later rename stays private.
    kept_chat_name: Mapped[str | None]
    is_muted: Mapped[bool] = mapped_column(default=False)

    chat: Mapped[Chat] = relationship()
    user: Mapped[User] = relationship()

    @property
    def is_active(self) -> bool:
        return self.status is MembershipStatus.ACTIVE

    @property
    def chat_name(self) -> str:
        return self.kept_chat_name or self.chat.name


class SyncEpoch(Model):
    """A row is added after each restore from backup. The latest id tells clients to refetch."""

    __tablename__ = "sync_epochs"

    id: Mapped[UuidPrimaryKey]
    created_at: Mapped[CreationTime]
