"""The only code that reads a chat's content for a prompt."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, or_, select

from emcee_server.accounts.models import User
from emcee_server.assistant.prompts import (
    CaseContext,
    PollContext,
    PollOptionContext,
    QuotedText,
    ReplyContext,
)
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
from emcee_server.polls.models import Poll
from emcee_server.polls.service import find_poll_of_message

HISTORY_MESSAGE_COUNT = 40


def load_reply_context(
    chat: Chat, reply: Message, request: Message, requester: User
) -> ReplyContext:
    labels = load_author_labels(chat.id)
    members = [labels[user_id] for user_id in list_member_ids(chat.id) if user_id in labels]
    history = list_recent_messages(
        chat.id, Message.sequence_number < reply.sequence_number, HISTORY_MESSAGE_COUNT
    )
    poll = find_poll_of_message(request)
    quoted_message = request.reply_to
    case = find_case_awaiting_ruling(reply)
    time_zone = ZoneInfo(requester.time_zone)
    return ReplyContext(
        room_type=chat.room_type,
        local_time=_format_local_time(get_current_time(), time_zone),
        members=members,
        messages=[quote_message(message, labels) for message in history],
        request=quote_message(request, labels),
        request_replies_to=quote_message(quoted_message, labels) if quoted_message else None,
        notes=[note.text for note in list_notes(chat.id)],
        pinned_plan=describe_pinned_plan(chat),
        case=_quote_case(case, labels) if case else None,
        poll=_describe_poll(poll, labels, members, time_zone) if poll else None,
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
    elif poll := find_poll_of_message(message):
        text = _summarize_poll(poll)
    elif message.card is not None and message.author_id is not None:
        text = f"[{message.card['type']}] {text}"
    elif message.kind is not MessageKind.TEXT:
        text = f"[{message.kind}] {text}".strip()
    return QuotedText(get_author_label(message, labels), text)


def _summarize_poll(poll: Poll) -> str:
    """Give counts and no voters, because a name inside the text could be forged by an option."""
    results = "; ".join(
        f"{option.text or format(option.starts_at, '%A %Y-%m-%d %H:%M %Z')}: {len(option.votes)}"
        for option in poll.options
    )
    return f"[{'closed' if poll.is_closed else 'open'} poll] {poll.message.text} Votes: {results}"


def _quote_case(case: Case, labels: dict[UUID, str]) -> CaseContext:
    sides = [
        QuotedText(labels.get(side.user_id, DELETED_USER_LABEL), side.statement or "")
        for side in case.sides
    ]
    return CaseContext(quote_message(case.question_message, labels).text, sides)


def _describe_poll(
    poll: Poll, labels: dict[UUID, str], members: list[str], time_zone: ZoneInfo
) -> PollContext:
    options = [
        PollOptionContext(
            option=_format_local_time(option.starts_at, time_zone)
            if option.starts_at and not option.text
            else option.text,
            voters=[labels.get(user_id, DELETED_USER_LABEL) for user_id in option.voter_ids],
            has_won=option.id in poll.winning_option_ids,
        )
        for option in poll.options
    ]
    voters = {voter for option in options for voter in option.voters}
    return PollContext(options, not_heard=[member for member in members if member not in voters])


def _format_local_time(time: datetime, time_zone: ZoneInfo) -> str:
    return f"{time.astimezone(time_zone):%A %Y-%m-%d %H:%M}"
