from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from emcee_server.database import CreationTime, Model, UuidPrimaryKey


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    SEXUAL = "sexual"
    DANGER = "danger"
    OTHER = "other"


class Resolution(StrEnum):
    DISMISSED = "dismissed"
    MESSAGE_DELETED = "message_deleted"
    USER_SUSPENDED = "user_suspended"


class Report(Model):
    """A user's report of a message, of a side in a case, or of another user."""

    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("reporter_id", "client_id"),)

    id: Mapped[UuidPrimaryKey]
    client_id: Mapped[UUID]
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # None for a message of the AI host.
    reported_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL"), index=True
    )
    # Set if the subject is the reported user's side in this case.
    case_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("cases.id", ondelete="SET NULL"), index=True
    )
    # A copy, so that an edit or a deletion does not destroy the evidence. Cleared on resolution.
    message_text: Mapped[str | None]
    reason: Mapped[ReportReason]
    details: Mapped[str]
    created_at: Mapped[CreationTime]
    resolution: Mapped[Resolution | None]
    resolved_at: Mapped[datetime | None]


class Suspension(Model):
    """The user cannot sign in while this row exists."""

    __tablename__ = "suspensions"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    created_at: Mapped[CreationTime]
