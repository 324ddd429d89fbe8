from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from emcee_server.database import CreationTime, Model

UserKey = Annotated[
    UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
]


class Friendship(Model):
    """A friendship is two rows, one in each direction."""

    __tablename__ = "friendships"

    user_id: Mapped[UserKey]
    friend_id: Mapped[UserKey] = mapped_column(index=True)
    created_at: Mapped[CreationTime]


class FriendRequest(Model):
    __tablename__ = "friend_requests"

    sender_id: Mapped[UserKey]
    recipient_id: Mapped[UserKey] = mapped_column(index=True)
    created_at: Mapped[CreationTime]


class Block(Model):
    __tablename__ = "blocks"

    blocker_id: Mapped[UserKey]
    blocked_id: Mapped[UserKey] = mapped_column(index=True)
    created_at: Mapped[CreationTime]


class FriendLink(Model):
    """The code of a user's personal link, which lets its holder send them a friend request."""

    __tablename__ = "friend_links"

    user_id: Mapped[UserKey]
    code: Mapped[str] = mapped_column(unique=True)
