from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from emcee_server.database import Model


class MessageRewrite(Model):
    """The heated draft that a message replaced.

    It is not a column of `messages`, so nothing that reads a message can expose it.
    """

    __tablename__ = "message_rewrites"
    __table_args__ = (Index(None, "author_id", "chat_id"),)

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True
    )
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    rewritten_from: Mapped[str]
