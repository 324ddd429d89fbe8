from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from emcee_server.accounts.models import User
from emcee_server.clock import get_current_time
from emcee_server.database import CreationTime, Model, UuidPrimaryKey
from emcee_server.places.models import Place

PAST_AFTER = timedelta(hours=6)


class Occasion(StrEnum):
    NONE = "none"
    BIRTHDAY = "birthday"
    GAMENIGHT = "gamenight"
    PARTY = "party"
    OTHER = "other"


class PlanState(StrEnum):
    DRAFT = "draft"
    INVITED = "invited"
    ON = "on"
    CANCELLED = "cancelled"
    PAST = "past"


class PlanAnswer(StrEnum):
    YES = "yes"
    NO = "no"
    MAYBE = "maybe"


ACTIVE_STATES = (PlanState.DRAFT, PlanState.INVITED, PlanState.ON)


class Plan(Model):
    __tablename__ = "plans"
    __table_args__ = (UniqueConstraint("creator_id", "client_id"),)

    id: Mapped[UuidPrimaryKey]
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    client_id: Mapped[UUID]
    title: Mapped[str]
    occasion: Mapped[Occasion]
    state: Mapped[PlanState]
    invite_text: Mapped[str]
    starts_at: Mapped[datetime]
    time_zone: Mapped[str]
    place_id: Mapped[UUID | None] = mapped_column(ForeignKey("places.id", ondelete="SET NULL"))
    show_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("shows.id", ondelete="SET NULL"), index=True
    )
    # Copied from the place or the show, so that a later import changes nothing unannounced.
    place_name: Mapped[str]
    address: Mapped[str | None]
    website: Mapped[str | None]
    phone: Mapped[str | None]
    show_starts_at: Mapped[datetime | None]
    is_show_cancelled: Mapped[bool] = mapped_column(default=False)
    # The chat that the plan was made from, and the chat that was created for it.
    source_chat_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("chats.id", ondelete="SET NULL"), index=True
    )
    chat_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("chats.id", ondelete="SET NULL"), index=True
    )
    # Incremented when the time or the place changes. Calendar apps use it to update their copy.
    revision: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]

    place: Mapped[Place | None] = relationship()
    responses: Mapped[list["PlanResponse"]] = relationship(
        cascade="all, delete-orphan", order_by="(PlanResponse.invited_at, PlanResponse.user_id)"
    )
    checklist: Mapped[list["ChecklistItem"]] = relationship(
        cascade="all, delete-orphan", order_by="ChecklistItem.position"
    )

    @property
    def current_state(self) -> PlanState:
        """The state by the clock, which does not wait for the job that stores `past`."""
        is_over = self.starts_at + PAST_AFTER <= get_current_time()
        return PlanState.PAST if is_over and self.state in ACTIVE_STATES else self.state

    @property
    def is_active(self) -> bool:
        return self.current_state in ACTIVE_STATES

    def find_response(self, user_id: UUID) -> "PlanResponse | None":
        return next((item for item in self.responses if item.user_id == user_id), None)

    def list_user_ids(self, *answers: PlanAnswer | None) -> list[UUID]:
        """Return the users who gave one of `answers`, or without arguments all of them."""
        return [item.user_id for item in self.responses if not answers or item.answer in answers]


class PlanResponse(Model):
    """One person on a plan. The creator has a row with the answer yes."""

    __tablename__ = "plan_responses"

    plan_id: Mapped[UUID] = mapped_column(
        ForeignKey("plans.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # None until the invitee answers.
    answer: Mapped[PlanAnswer | None]
    invited_at: Mapped[CreationTime]

    user: Mapped[User] = relationship()


class ChecklistItem(Model):
    __tablename__ = "checklist_items"
    __table_args__ = (UniqueConstraint("plan_id", "client_id"),)

    id: Mapped[UuidPrimaryKey]
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id", ondelete="CASCADE"))
    client_id: Mapped[UUID | None]
    position: Mapped[int]
    text: Mapped[str]
    done: Mapped[bool] = mapped_column(default=False)
    claimed_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
