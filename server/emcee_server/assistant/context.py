"""The only code that reads a chat's content for a prompt."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, or_, select

from emcee_server.accounts.models import User
from emcee_server.assistant.prompts import CaseContext, QuotedText, ReplyContext
from emcee_server.cases.models import Case
from emcee_server.cases.service import find_case_awaiting_ruling
from emcee_server.chats.access import list_member_ids
from emcee_server.chats.models import Chat
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.messages.author_labels import (
    DELETED_USER_LABEL,
    get_author_label,
    load_author_labels,
)
from emcee_server.messages.models import Message, MessageKind, MessageStatus
from emcee_server.notes.service import list_notes
from emcee_server.plans.views import describe_pinned_plan

HISTORY_MESSAGE_COUNT = 40


def load_reply_context(
    chat: Chat, reply: Message, request: Message, requester: User
) -> ReplyContext:
    labels = load_author_labels(chat.id)
    history = list_recent_messages(
        chat.id, Message.sequence_number <= request.sequence_number, HISTORY_MESSAGE_COUNT
    )
    quoted_message = request.reply_to
    case = find_case_awaiting_ruling(reply)
    local_time = get_current_time().astimezone(ZoneInfo(requester.time_zone))
    return ReplyContext(
        room_type=chat.room_type,
        local_time=f"{local_time:%A %Y-%m-%d %H:%M}",
        members=[labels[user_id] for user_id in list_member_ids(chat.id) if user_id in labels],
        messages=[quote_message(message, labels) for message in history],
        request=quote_message(request, labels),
        request_replies_to=quote_message(quoted_message, labels) if quoted_message else None,
        notes=[note.text for note in list_notes(chat.id)],
        pinned_plan=describe_pinned_plan(chat),
        case=_quote_case(case, labels) if case else None,
    )


def list_recent_messages(
    chat_id: UUID, condition: ColumnElement[bool], limit: int
) -> list[Message]:
    """Return the last `limit` messages with content that meet `condition`, oldest first."""
    messages = db.session.scalars(
        select(Message)
        .where(
            condition,
            Message.chat_id == chat_id,
            Message.kind != MessageKind.SYSTEM,
            Message.status == MessageStatus.COMPLETE,
            Message.deleted_at.is_(None),
            or_(Message.card.is_(None), Message.text != ""),
        )
        .order_by(Message.sequence_number.desc())
        .limit(limit)
    ).all()
    return list(reversed(messages))


def quote_message(message: Message, labels: dict[UUID, str]) -> QuotedText:
    text = message.text
    if message.is_deleted:
        text = "[deleted message]"
    elif message.kind is not MessageKind.TEXT:
        text = f"[{message.kind}] {text}".strip()
    return QuotedText(get_author_label(message, labels), text)


def _quote_case(case: Case, labels: dict[UUID, str]) -> CaseContext:
    sides = [
        QuotedText(labels.get(side.user_id, DELETED_USER_LABEL), side.statement or "")
        for side in case.sides
    ]
    return CaseContext(quote_message(case.question_message, labels).text, sides)
