from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from emcee_server.database import Model, UuidPrimaryKey


class ActionType(StrEnum):
    PLACES = "places"
    POLL = "poll"
    TIME_SEARCH = "time_search"
    GAME = "game"
    NOTE = "note"


class ActionCard(Model):
    __tablename__ = "action_cards"

    id: Mapped[UuidPrimaryKey]
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id", ondelete="CASCADE"), index=True)
    type: Mapped[ActionType]
    # The validated proposal. Its keys are those of the schema for `type`.
    content: Mapped[dict[str, Any]]
    # The poll, time search, game or note that accepting the card created.
    result_id: Mapped[UUID | None]
