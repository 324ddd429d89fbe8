"""Storing reports."""

from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from emcee_server.accounts.models import User
from emcee_server.cases.service import get_case
from emcee_server.chats.access import get_chat_for_member, get_readable_membership
from emcee_server.database import db
from emcee_server.errors import NotFoundError
from emcee_server.messages.history import get_readable_message
from emcee_server.moderation.models import Report, ReportReason
from emcee_server.rate_limits import enforce_rate_limit


@dataclass(frozen=True)
class Complaint:
    """What the reporter supplies. A repeat of `client_id` stores nothing."""

    reporter_id: UUID
    client_id: UUID
    reason: ReportReason
    details: str


def report_message(complaint: Complaint, chat_id: UUID, message_id: UUID) -> None:
    reporter = get_readable_membership(chat_id, complaint.reporter_id)
    message = get_readable_message(reporter, message_id)
    _store_report(
        complaint,
        reported_user_id=message.author_id,
        message_id=message.id,
        message_text=message.text,
    )


def report_side(complaint: Complaint, chat_id: UUID, case_id: UUID, user_id: UUID) -> None:
    chat = get_chat_for_member(chat_id, complaint.reporter_id)
    side = get_case(chat.id, case_id).find_side(user_id)
    if side is None or side.statement is None:
        raise NotFoundError("case_side_not_found", f"Case {case_id} has no side of {user_id}.")
    _store_report(complaint, reported_user_id=user_id, case_id=case_id, message_text=side.statement)


def report_user(complaint: Complaint, user_id: UUID) -> None:
    if db.session.get(User, user_id) is None:
        raise NotFoundError("user_not_found", f"User {user_id} does not exist.")
    _store_report(complaint, reported_user_id=user_id)


def _store_report(complaint: Complaint, **subject_values: object) -> None:
    enforce_rate_limit("30 per hour", "reports", complaint.reporter_id)
    db.session.execute(
        insert(Report).values(**asdict(complaint), **subject_values).on_conflict_do_nothing()
    )
