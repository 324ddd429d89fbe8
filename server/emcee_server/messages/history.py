"""Reading a thread: pages by position, and changes by version."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload, selectinload

from emcee_server.chats.models import Membership
from emcee_server.chats.sync import get_sync_epoch
from emcee_server.database import db
from emcee_server.messages.models import Message
from emcee_server.messages.schemas import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from emcee_server.messages.service import MessageNotFoundError


@dataclass(frozen=True)
class MessagePage:
    messages: list[Message]
    has_more: bool
    thread_version: int
    sync_epoch: str


def select_readable_messages(viewer: Membership) -> Select[Message]:
    query = (
        select(Message)
        .where(Message.chat_id == viewer.chat_id)
        .options(joinedload(Message.reply_to), selectinload(Message.reactions))
    )
    if viewer.last_readable_sequence_number is not None:
        return query.where(Message.sequence_number <= viewer.last_readable_sequence_number)
    return query


def get_readable_message(viewer: Membership, message_id: UUID) -> Message:
    message = db.session.scalar(select_readable_messages(viewer).where(Message.id == message_id))
    if message is None:
        raise MessageNotFoundError(viewer.chat_id, message_id)
    return message


def get_history_page(
    viewer: Membership,
    before: int | None = None,
    after: int | None = None,
    limit: int = DEFAULT_PAGE_SIZE,
) -> MessagePage:
    """Return the messages that follow `after` if it is given, or else those before `before`."""
    query = select_readable_messages(viewer)
    if before is not None:
        query = query.where(Message.sequence_number < before)
    if after is not None:
        query = query.where(Message.sequence_number > after).order_by(Message.sequence_number)
    else:
        query = query.order_by(Message.sequence_number.desc())
    rows = db.session.scalars(query.limit(limit + 1)).all()
    messages = sorted(rows[:limit], key=lambda message: message.sequence_number)
    return MessagePage(messages, len(rows) > limit, viewer.chat.thread_version, get_sync_epoch())


def get_changes_page(viewer: Membership, after_version: int) -> MessagePage:
    """Return the messages changed since `after_version`, with the version that they lead to."""
    current_version = viewer.chat.thread_version
    rows = db.session.scalars(
        select_readable_messages(viewer)
        .where(Message.thread_version > after_version, Message.thread_version <= current_version)
        .order_by(Message.thread_version)
        .limit(MAX_PAGE_SIZE + 1)
    ).all()
    messages = list(rows[:MAX_PAGE_SIZE])
    has_more = len(rows) > MAX_PAGE_SIZE
    reached_version = messages[-1].thread_version if has_more else current_version
    return MessagePage(messages, has_more, reached_version, get_sync_epoch())
