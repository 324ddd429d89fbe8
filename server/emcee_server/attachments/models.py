from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from emcee_server.database import CreationTime, Model, UuidPrimaryKey


class AttachmentKind(StrEnum):
    """Each value is also a `MessageKind`."""

    IMAGE = "image"
    VIDEO = "video"
    FILE = "file"
    VOICE = "voice"


class FileVariant(StrEnum):
    ORIGINAL = "original"
    THUMBNAIL = "thumbnail"


class Attachment(Model):
    """The row outlives its chat and its uploader, so that the sweep can find its files."""

    __tablename__ = "attachments"

    id: Mapped[UuidPrimaryKey]
    chat_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("chats.id", ondelete="SET NULL"), index=True
    )
    # None for a generated image.
    uploader_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    client_id: Mapped[UUID | None]
    # That of its message. None until it is sent.
    sequence_number: Mapped[int | None]
    kind: Mapped[AttachmentKind]
    file_name: Mapped[str]
    content_type: Mapped[str]
    byte_count: Mapped[int]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_ms: Mapped[int | None]
    # A voice message's loudness over time, from 0 to 100.
    waveform: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), default=list)
    created_at: Mapped[CreationTime]

    __table_args__ = (
        UniqueConstraint("uploader_id", "chat_id", "client_id"),
        Index(None, "created_at", postgresql_where="sequence_number IS NULL"),
    )

    @property
    def has_thumbnail(self) -> bool:
        return self.kind in (AttachmentKind.IMAGE, AttachmentKind.VIDEO)

    @property
    def file_keys(self) -> list[str]:
        return [self.get_file_key(variant) for variant in FileVariant]

    def get_file_key(self, variant: FileVariant) -> str:
        return f"{self.id.hex}-{variant}"
