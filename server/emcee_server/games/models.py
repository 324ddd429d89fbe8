from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from emcee_server.database import CreationTime, Model, UuidPrimaryKey
from emcee_server.games.rules.state import GameType


class Game(Model):
    """A game changes only under its chat's row lock."""

    __tablename__ = "games"
    __table_args__ = (
        UniqueConstraint("chat_id", "client_id"),
        Index(
            "uq_games_active_chat_id", "chat_id", unique=True, postgresql_where="ended_at IS NULL"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id", ondelete="CASCADE"))
    client_id: Mapped[UUID]
    type: Mapped[GameType]
    topic: Mapped[str | None]
    # The rules' `GameState`, with every player's secrets.
    state: Mapped[dict[str, Any]]
    version: Mapped[int] = mapped_column(default=0)
    # The pack prompts drawn for the game. Once it is over, only those that were shown.
    prompt_ids: Mapped[list[str]]
    # The due time of the latest deadline job. A job with another due time is obsolete.
    due_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    ended_at: Mapped[datetime | None]


class GameResult(Model):
    """A player's outcome in a finished game of two or more players."""

    __tablename__ = "game_results"

    game_id: Mapped[UUID] = mapped_column(
        ForeignKey("games.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    is_winner: Mapped[bool]
