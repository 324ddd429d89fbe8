from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from emcee_server.accounts.models import User
from emcee_server.chats.models import Chat
from emcee_server.database import CreationTime, Model, UuidPrimaryKey


class Invite(Model):
    """A link to either a chat or a plan."""

    __tablename__ = "invites"
    __table_args__ = (
        CheckConstraint("num_nonnulls(chat_id, plan_id) = 1", name="one_target"),
        UniqueConstraint("created_by_id", "client_id"),
    )

    id: Mapped[UuidPrimaryKey]
    client_id: Mapped[UUID | None]
    chat_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("chats.id", ondelete="CASCADE"), index=True
    )
    # Not a foreign key, because plans are in a higher layer.
    plan_id: Mapped[UUID | None] = mapped_column(index=True)
    code: Mapped[str] = mapped_column(unique=True)
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]
    max_uses: Mapped[int]
    use_count: Mapped[int] = mapped_column(default=0)
    revoked_at: Mapped[datetime | None]


class JoinRequest(Model):
    """Waits for the chat's owner. The row is deleted when the user becomes a member."""

    __tablename__ = "join_requests"

    chat_id: Mapped[UUID] = mapped_column(
        ForeignKey("chats.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # The member who picked the user from their friends. None if the user opened a link.
    invited_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreationTime]
    declined_at: Mapped[datetime | None]

    chat: Mapped[Chat] = relationship()
    user: Mapped[User] = relationship(foreign_keys=[user_id])
