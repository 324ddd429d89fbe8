"""What an operator does about a report."""

from uuid import UUID

from sqlalchemy import select

from emcee_server.accounts.sessions import end_session, list_sessions
from emcee_server.cases.models import Case
from emcee_server.cases.service import erase_side
from emcee_server.chats.locking import lock_chat
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.messages.editing import erase_message
from emcee_server.messages.models import Message
from emcee_server.moderation.models import Report, Resolution, Suspension


class ReviewError(Exception):
    """The requested action does not apply to the report or the user."""


def list_reports(*, includes_resolved: bool) -> list[Report]:
    query = select(Report).order_by(Report.created_at)
    return list(
        db.session.scalars(query if includes_resolved else query.filter_by(resolution=None))
    )


def dismiss_report(report_id: UUID) -> None:
    _resolve_report(_get_report(report_id), Resolution.DISMISSED)


def delete_reported_message(report_id: UUID) -> None:
    report = _get_report(report_id)
    if report.message_id is not None:
        _erase_message(report.message_id)
    elif report.case_id is not None and report.reported_user_id is not None:
        _erase_side(report.case_id, report.reported_user_id)
    else:
        raise ReviewError(f"Report {report_id} names no existing message.")
    _resolve_report(report, Resolution.MESSAGE_DELETED)


def suspend_reported_user(report_id: UUID) -> None:
    """End the reported user's sessions and refuse new ones."""
    report = _get_report(report_id)
    if report.reported_user_id is None:
        raise ReviewError(f"Report {report_id} names no user.")
    db.session.merge(Suspension(user_id=report.reported_user_id))
    for session in list_sessions(report.reported_user_id):
        end_session(session.id)
    _resolve_report(report, Resolution.USER_SUSPENDED)


def reinstate_user(user_id: UUID) -> None:
    suspension = db.session.get(Suspension, user_id)
    if suspension is None:
        raise ReviewError(f"User {user_id} is not suspended.")
    db.session.delete(suspension)


def _erase_message(message_id: UUID) -> None:
    message = db.session.get_one(Message, message_id)
    locked_chat = lock_chat(message.chat_id)
    db.session.refresh(message)
    if not message.is_deleted:
        erase_message(locked_chat, message)


def _erase_side(case_id: UUID, user_id: UUID) -> None:
    case = db.session.get_one(Case, case_id)
    locked_chat = lock_chat(case.chat_id)
    db.session.refresh(case)
    erase_side(locked_chat, case, user_id)


def _get_report(report_id: UUID) -> Report:
    report = db.session.get(Report, report_id)
    if report is None:
        raise ReviewError(f"Report {report_id} does not exist.")
    return report


def _resolve_report(report: Report, resolution: Resolution) -> None:
    report.resolution = resolution
    report.resolved_at = get_current_time()
    report.message_text = None
