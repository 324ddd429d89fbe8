from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from emcee_server.database import Model, UuidPrimaryKey
from emcee_server.places.models import Place


class IdeaAnswer(StrEnum):
    YES = "yes"
    NOT_THIS_WEEK = "not_this_week"


class WeeklyIdea(Model):
    """An answer never changes this row, so nothing in it can reveal one."""

    __tablename__ = "weekly_ideas"
    __table_args__ = (
        Index(None, "first_user_id", "week_start"),
        Index(None, "second_user_id", "week_start"),
    )

    id: Mapped[UuidPrimaryKey]
    # The Sunday on which the idea was generated.
    week_start: Mapped[date] = mapped_column(index=True)
    # `first_user_id` is the smaller id.
    first_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    second_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    place_id: Mapped[UUID] = mapped_column(ForeignKey("places.id", ondelete="CASCADE"))
    # The proposed start of the outing.
    suggested_at: Mapped[datetime]
    plan_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("plans.id", ondelete="SET NULL"), index=True
    )

    place: Mapped[Place] = relationship()
    answers: Mapped[list["WeeklyAnswer"]] = relationship(cascade="all, delete-orphan")

    @property
    def user_ids(self) -> tuple[UUID, UUID]:
        return self.first_user_id, self.second_user_id

    @property
    def is_match(self) -> bool:
        return [item.answer for item in self.answers] == [IdeaAnswer.YES, IdeaAnswer.YES]

    def get_friend_id(self, user_id: UUID) -> UUID:
        return self.second_user_id if user_id == self.first_user_id else self.first_user_id

    def find_answer(self, user_id: UUID) -> "WeeklyAnswer | None":
        return next((item for item in self.answers if item.user_id == user_id), None)


class WeeklyAnswer(Model):
    __tablename__ = "weekly_answers"

    idea_id: Mapped[UUID] = mapped_column(
        ForeignKey("weekly_ideas.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    answer: Mapped[IdeaAnswer]


class WeeklyRun(Model):
    """The latest week for which a user's ideas were generated."""

    __tablename__ = "weekly_runs"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    week_start: Mapped[date]
