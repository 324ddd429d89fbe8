from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from emcee_server.chats.models import Chat
from emcee_server.database import Model
from emcee_server.push.service import NotificationCategory


class DisabledNotificationCategory(Model):
    __tablename__ = "disabled_notification_categories"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)


class NotificationCursor(Model):
    """The last message of a chat that has been considered for a push."""

    __tablename__ = "notification_cursors"

    chat_id: Mapped[UUID] = mapped_column(
        ForeignKey("chats.id", ondelete="CASCADE"), primary_key=True
    )
    sequence_number: Mapped[int]


# Lets the sweep of unread messages read only the recently active chats.
Index("ix_chats_last_message_at", Chat.last_message_at)
