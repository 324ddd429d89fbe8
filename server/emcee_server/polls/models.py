from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from emcee_server.database import CreationTime, Model, UuidPrimaryKey
from emcee_server.messages.models import Message


class PollVote(Model):
    __tablename__ = "poll_votes"

    option_id: Mapped[UUID] = mapped_column(
        ForeignKey("poll_options.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreationTime]


class PollOption(Model):
    __tablename__ = "poll_options"

    id: Mapped[UuidPrimaryKey]
    poll_id: Mapped[UUID] = mapped_column(ForeignKey("polls.id", ondelete="CASCADE"), index=True)
    position: Mapped[int]
    # Empty for an option that is only a time, which each app shows in its own time zone.
    text: Mapped[str] = mapped_column(default="")
    # With either of these, a winning option can become a plan.
    place_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("places.id", ondelete="SET NULL"), index=True
    )
    starts_at: Mapped[datetime | None]

    votes: Mapped[list[PollVote]] = relationship(
        cascade="all, delete-orphan", order_by=PollVote.created_at, lazy="selectin"
    )

    @property
    def voter_ids(self) -> list[UUID]:
        return [vote.user_id for vote in self.votes]


class Poll(Model):
    """The question and the creator are the text and the author of `message`."""

    __tablename__ = "polls"

    id: Mapped[UuidPrimaryKey]
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id", ondelete="CASCADE"), index=True)
    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), unique=True
    )
    allows_multiple: Mapped[bool]
    is_closed: Mapped[bool] = mapped_column(default=False)
    # Lets a client discard an event that arrives after a newer one.
    version: Mapped[int] = mapped_column(default=0)

    message: Mapped[Message] = relationship()
    options: Mapped[list[PollOption]] = relationship(
        cascade="all, delete-orphan", order_by=PollOption.position
    )

    @property
    def winning_option_ids(self) -> list[UUID]:
        """The options with the most votes. Empty while the poll is open, or without a vote."""
        top_count = max(len(option.votes) for option in self.options)
        if not self.is_closed or top_count == 0:
            return []
        return [option.id for option in self.options if len(option.votes) == top_count]
