from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from emcee_server.database import Model
from emcee_server.push.sender import PushPlatform


class PushToken(Model):
    """A device's address. It belongs to the session that registered it last, and ends with it."""

    __tablename__ = "push_tokens"

    value: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[PushPlatform]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )
