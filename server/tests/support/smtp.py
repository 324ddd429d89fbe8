"""A loopback SMTP server that stores mail in a Maildir."""

import email.policy
from contextlib import contextmanager
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox

from tests.support.processes import STARTUP_TIMEOUT_SECONDS, find_free_port


@contextmanager
def run_smtp_server(mail_directory):
    """Yield the environment variables that make the production mailer use the server."""
    controller = Controller(
        Mailbox(mail_directory),
        hostname="127.0.0.1",
        port=find_free_port(),
        server_hostname="localhost",
        ready_timeout=STARTUP_TIMEOUT_SECONDS,
    )
    controller.start()
    try:
        yield {"MAIL_PORT": str(controller.port), "MAIL_SECURITY": "none", "MAIL_USERNAME": ""}
    finally:
        controller.stop()


def read_mails(mail_directory, recipient):
    """Return the mails for `recipient`, oldest first."""
    paths = sorted(Path(mail_directory, "new").iterdir(), key=lambda path: path.stat().st_mtime_ns)
    mails = [
        email.message_from_bytes(path.read_bytes(), policy=email.policy.default) for path in paths
    ]
    return [mail for mail in mails if mail["To"] == recipient]
