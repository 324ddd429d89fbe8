from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from emcee_server.database import CreationTime, Model, UuidPrimaryKey


class Note(Model):
    __tablename__ = "notes"
    __table_args__ = (UniqueConstraint("chat_id", "client_id"),)

    id: Mapped[UuidPrimaryKey]
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id", ondelete="CASCADE"))
    client_id: Mapped[UUID]
    # The member who last wrote the text. The note is erased with that account.
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    text: Mapped[str]
    created_at: Mapped[CreationTime]
