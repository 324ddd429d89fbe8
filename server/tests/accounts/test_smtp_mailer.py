import socket
from email import message_from_bytes

import pytest
from aiosmtpd.controller import Controller

from emcee_server.accounts.mailer import MailSettings, SmtpMailer, mailer_slot
from tests.support.clients import ApiClient


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_server():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=port, ready_timeout=30)
    controller.start()
    yield controller
    controller.stop()


def request_code_through(app, port, **overrides):
    values = {"mail_security": "none", "mail_sender": "Emcee <hello@example.com>"} | overrides
    settings = MailSettings(mail_host="127.0.0.1", mail_port=port, **values)
    mailer_slot.install(app, SmtpMailer(settings))
    return ApiClient().post("/auth/codes", {"email": "sam@example.com"})


def test_code_is_delivered_over_smtp(app, smtp_server):
    request_code_through(app, smtp_server.port)

    [envelope] = smtp_server.handler.envelopes
    assert envelope.rcpt_tos == ["sam@example.com"]
    assert message_from_bytes(envelope.content)["Subject"].endswith("is your Emcee code")


def test_code_is_not_sent_in_clear_text_when_starttls_is_required(app, smtp_server):
    response = request_code_through(app, smtp_server.port, mail_security="starttls")

    assert response.json["code"] == "mail_unavailable"
    assert smtp_server.handler.envelopes == []


def test_unresponsive_mail_server_times_out(app):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        response = request_code_through(app, listener.getsockname()[1], mail_timeout_seconds=0.1)

    assert response.json["code"] == "mail_unavailable"
