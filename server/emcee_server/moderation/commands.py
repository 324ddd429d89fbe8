from collections.abc import Callable
from uuid import UUID

import click
from flask.cli import AppGroup

from emcee_server.accounts.models import User
from emcee_server.attachments.models import FileVariant
from emcee_server.database import db
from emcee_server.messages.models import Message
from emcee_server.moderation import review
from emcee_server.moderation.models import Report

reports = AppGroup("reports", help="Review users' reports.")


@reports.command("list")
@click.option("--all", "includes_resolved", is_flag=True, help="Include resolved reports.")
def list_reports(*, includes_resolved: bool) -> None:
    """Print the open reports, oldest first."""
    found_reports = review.list_reports(includes_resolved=includes_resolved)
    click.echo("\n\n".join(map(_format_report, found_reports)) or "There are no reports.")


@reports.command("dismiss")
@click.argument("report_id", type=click.UUID)
def dismiss_report(report_id: UUID) -> None:
    """Close a report without action."""
    _run_action(review.dismiss_report, report_id, "The report is dismissed.")


@reports.command("delete-message")
@click.argument("report_id", type=click.UUID)
def delete_message(report_id: UUID) -> None:
    """Delete the reported message, or side in a case, for everyone."""
    _run_action(review.delete_reported_message, report_id, "The message is deleted.")


@reports.command("suspend-user")
@click.argument("report_id", type=click.UUID)
def suspend_user(report_id: UUID) -> None:
    """Sign the reported user out everywhere and refuse their sign-in."""
    _run_action(review.suspend_reported_user, report_id, "The user is suspended.")


@reports.command("reinstate-user")
@click.argument("user_id", type=click.UUID)
def reinstate_user(user_id: UUID) -> None:
    """Let a suspended user sign in again."""
    _run_action(review.reinstate_user, user_id, "The user is reinstated.")


def _run_action(action: Callable[[UUID], None], target_id: UUID, confirmation: str) -> None:
    try:
        action(target_id)
    except review.ReviewError as error:
        raise click.ClickException(str(error)) from error
    db.session.commit()
    click.echo(confirmation)


def _format_report(report: Report) -> str:
    # repr() escapes newlines and control characters, so users' text cannot forge a line.
    return (
        f"{report.id}  {report.created_at:%Y-%m-%d %H:%M %Z}  {report.reason}"
        f"  {report.resolution or 'open'}\n"
        f"  reporter: {_format_user(report.reporter_id)}\n"
        f"  reported: {_format_user(report.reported_user_id)}\n"
        f"  message:  {report.message_text!r}\n"
        f"  file:     {_format_attachment(report.message_id)}\n"
        f"  details:  {report.details!r}"
    )


def _format_attachment(message_id: UUID | None) -> str:
    """Return the kind of the message's attachment and its key in the attachment store."""
    attachment = db.session.get_one(Message, message_id).attachment if message_id else None
    if attachment is None:
        return "None"
    return f"{attachment.kind} {attachment.get_file_key(FileVariant.ORIGINAL)}"


def _format_user(user_id: UUID | None) -> str:
    return f"{db.session.get_one(User, user_id).display_name!r} {user_id}" if user_id else "None"


COMMANDS = [reports]
