from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from emcee_server.database import Model, UuidPrimaryKey
from emcee_server.messages.models import Message


class HostGameType(StrEnum):
    TRIVIA = "trivia"
    WOULD_YOU_RATHER = "wyr"
    MOST_LIKELY = "mostlikely"
    CHARADES = "charades"
    TWO_TRUTHS = "twotruths"


class HostModeResult(Model):
    """The final scores of a game played on one phone, as its owner reported them."""

    __tablename__ = "host_mode_results"

    id: Mapped[UuidPrimaryKey]
    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), unique=True
    )
    posted_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    client_id: Mapped[UUID]
    game_type: Mapped[HostGameType]
    # [{"name", "score"}]. The players have no accounts.
    local_players: Mapped[list[dict[str, Any]]]

    message: Mapped[Message] = relationship()

    __table_args__ = (UniqueConstraint("posted_by_id", "client_id"),)
