from datetime import datetime
from enum import StrEnum
from typing import Any, Optional
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, Text, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from emcee_server.attachments.models import Attachment
from emcee_server.database import CreationTime, Model, UuidPrimaryKey
from emcee_server.messages.search_text import build_folding_sql


class MessageKind(StrEnum):
    TEXT = "text"
    IMAGE = "image"
    VIDEO = "video"
    FILE = "file"
    VOICE = "voice"
    SYSTEM = "system"
    GAME = "game"


class MessageStatus(StrEnum):
    """Only the AI host's messages are ever pending or failed."""

    PENDING = "pending"
    COMPLETE = "complete"
    FAILED = "failed"


class Reaction(Model):
    __tablename__ = "reactions"

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    emoji: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]


class Message(Model):
    __tablename__ = "messages"

    id: Mapped[UuidPrimaryKey]
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id", ondelete="CASCADE"))
    # The fixed position in the thread, and the thread's version at the message's last change.
    sequence_number: Mapped[int]
    thread_version: Mapped[int]
    # None for the AI host, the system and erased accounts.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    client_id: Mapped[UUID | None]
    kind: Mapped[MessageKind] = mapped_column(default=MessageKind.TEXT)
    status: Mapped[MessageStatus] = mapped_column(default=MessageStatus.COMPLETE)
    text: Mapped[str] = mapped_column(default="")
    # The members whom `text` names after an "@".
    mentioned_user_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed(f"to_tsvector('simple', {build_folding_sql('text')})", persisted=True),
        deferred=True,
    )
    is_from_assistant: Mapped[bool] = mapped_column(default=False)
    requested_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL")
    )
    reply_to_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id", ondelete="SET NULL"))
    attachment_id: Mapped[UUID | None] = mapped_column(ForeignKey("attachments.id"))
    # {"code", "params"}, which the app translates. Users appear in params by id, never by name.
    system_event: Mapped[dict[str, Any] | None]
    # {"type", "id"}, a reference to a game, a poll or another feature's own object.
    card: Mapped[dict[str, Any] | None]
    created_at: Mapped[CreationTime]
    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    reply_to: Mapped[Optional["Message"]] = relationship(remote_side="Message.id")
    # "selectin" runs no query for messages without an attachment.
    attachment: Mapped[Attachment | None] = relationship(lazy="selectin")
    reactions: Mapped[list[Reaction]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by=Reaction.created_at
    )

    # Otherwise each INSERT and UPDATE returns `search_vector`, which only SQL reads.
    __mapper_args__ = {"eager_defaults": False}  # noqa: RUF012
    __table_args__ = (
        UniqueConstraint("chat_id", "sequence_number"),
        UniqueConstraint("chat_id", "thread_version"),
        UniqueConstraint("author_id", "chat_id", "client_id"),
        Index(None, "created_at"),
        Index(None, "attachment_id", postgresql_where="attachment_id IS NOT NULL"),
        Index(None, "reply_to_id", postgresql_where="reply_to_id IS NOT NULL"),
        Index(None, "requested_by_id", postgresql_where="requested_by_id IS NOT NULL"),
    )

    @property
    def is_deleted(self) -> bool:
        return self.deleted_at is not None


class MessageWord(Model):
    """The search index: one row per lexeme of a message's `search_vector`.

    Only the trigger `update_message_words` on `messages` writes it. The trigger also deletes the
    rows, because a foreign key would need a second index.
    """

    __tablename__ = "message_words"

    chat_id: Mapped[UUID] = mapped_column(primary_key=True)
    # In byte order, the words that share a prefix are one range.
    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    created_at: Mapped[datetime] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(primary_key=True)
