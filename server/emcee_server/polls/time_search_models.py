from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from emcee_server.accounts.models import User
from emcee_server.database import CreationTime, Model, UuidPrimaryKey


class TimeSearchParticipant(Model):
    __tablename__ = "time_search_participants"

    time_search_id: Mapped[UUID] = mapped_column(
        ForeignKey("time_searches.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreationTime]

    user: Mapped[User] = relationship(lazy="joined")


class TimeSearch(Model):
    """A Find a time card. Its slots are computed from the participants' profiles on each read."""

    __tablename__ = "time_searches"

    id: Mapped[UuidPrimaryKey]
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id", ondelete="CASCADE"), index=True)
    # The poll that was made from its slots.
    poll_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("polls.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]

    participants: Mapped[list[TimeSearchParticipant]] = relationship(
        cascade="all, delete-orphan", order_by=TimeSearchParticipant.created_at
    )
