"""The plain-text export of a Co-Parenting thread."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from emcee_server.chats.models import Membership
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.messages.author_labels import get_author_label, load_author_labels
from emcee_server.messages.history import select_readable_messages
from emcee_server.messages.models import Message, MessageKind, MessageStatus


@dataclass(frozen=True)
class ChatRecord:
    file_name: str
    text: str


def export_record(viewer: Membership) -> ChatRecord:
    """Export the messages that `viewer` can read, with times in the viewer's time zone."""
    time_zone = ZoneInfo(viewer.user.time_zone)
    now = get_current_time().astimezone(time_zone)
    labels = load_author_labels(viewer.chat_id)
    messages = db.session.scalars(
        select_readable_messages(viewer)
        .where(Message.kind != MessageKind.SYSTEM, Message.status == MessageStatus.COMPLETE)
        .order_by(Message.sequence_number)
    ).all()
    header = (
        f"Emcee Co-Parenting record: {viewer.chat_name}\n"
        f"Exported by {labels[viewer.user_id]} on {_format_time(now)}\n"
        f"Messages: {len(messages)}\n"
        "Members cannot edit or delete messages. Deleting an account erases its messages.\n"
        "Gaps in the numbering are notices from the app."
    )
    entries = [_format_entry(message, labels, time_zone) for message in messages]
    return ChatRecord(f"emcee-record-{now:%Y-%m-%d}.txt", "\n\n".join([header, *entries]) + "\n")


def _format_entry(message: Message, labels: dict[UUID, str], time_zone: ZoneInfo) -> str:
    sent_at = _format_time(message.created_at.astimezone(time_zone))
    heading = f"#{message.sequence_number} | {sent_at} | {get_author_label(message, labels)}"
    if message.reply_to is not None:
        heading += f" | in reply to #{message.reply_to.sequence_number}"
    if message.is_deleted:
        heading += " | erased"
    elif message.attachment is not None:
        heading += f" | {message.kind} {message.attachment.file_name!r}"
    elif message.kind is not MessageKind.TEXT:
        heading += f" | {message.kind}"
    # Every line of the text is quoted, so a message cannot imitate a heading.
    return "\n".join([heading, *(f"> {line}" for line in message.text.splitlines())])


def _format_time(time: datetime) -> str:
    return time.isoformat(sep=" ", timespec="seconds")
