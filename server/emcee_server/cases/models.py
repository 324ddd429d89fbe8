from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from emcee_server.database import CreationTime, Model, UuidPrimaryKey
from emcee_server.messages.models import Message, MessageStatus

MIN_PARTY_COUNT = 2


class CaseStatus(StrEnum):
    COLLECTING = "collecting"
    READY = "ready"
    DELIBERATING = "deliberating"
    RULED = "ruled"
    WITHDRAWN = "withdrawn"


class CaseSide(Model):
    __tablename__ = "case_sides"

    case_id: Mapped[UUID] = mapped_column(
        ForeignKey("cases.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # None until the party gives it.
    statement: Mapped[str | None]
    created_at: Mapped[CreationTime]


class Case(Model):
    __tablename__ = "cases"
    __table_args__ = (
        Index("uq_cases_open_chat_id", "chat_id", unique=True, postgresql_where="is_open"),
    )

    id: Mapped[UuidPrimaryKey]
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id", ondelete="CASCADE"))
    question_message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    ruling_message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL"), index=True
    )
    is_open: Mapped[bool] = mapped_column(default=True)

    question_message: Mapped[Message] = relationship(foreign_keys=[question_message_id])
    ruling_message: Mapped[Message | None] = relationship(foreign_keys=[ruling_message_id])
    sides: Mapped[list[CaseSide]] = relationship(
        cascade="all, delete-orphan", order_by=CaseSide.created_at
    )

    def find_side(self, user_id: UUID) -> CaseSide | None:
        return next((side for side in self.sides if side.user_id == user_id), None)

    @property
    def has_every_side(self) -> bool:
        return len(self.sides) >= MIN_PARTY_COUNT and all(side.statement for side in self.sides)

    @property
    def status(self) -> CaseStatus:
        ruling = self.ruling_message
        if not self.is_open:
            return CaseStatus.RULED if ruling else CaseStatus.WITHDRAWN
        if ruling and ruling.status is MessageStatus.PENDING and not ruling.is_deleted:
            return CaseStatus.DELIBERATING
        return CaseStatus.READY if self.has_every_side else CaseStatus.COLLECTING
