import smtplib
import ssl
from functools import cached_property
from typing import Literal, Protocol

from flask import current_app
from flask_mail import Connection, Mail, Message
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from emcee_server.service_slot import ServiceSlot


class MailError(Exception):
    """The mail server did not accept the message."""


class Mailer(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Deliver a plain-text message, or raise `MailError`."""


mailer_slot = ServiceSlot[Mailer]("mailer")


class MailSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    mail_host: str
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    mail_sender: str
    mail_timeout_seconds: float = 10


class _VerifiedConnection(Connection):
    """Flask-Mail's connection with a timeout and certificate verification, which it omits."""

    def __init__(self, settings: MailSettings, ssl_context: ssl.SSLContext) -> None:
        super().__init__(Mail().init_app(current_app))  # type: ignore[arg-type]
        self._settings = settings
        self._ssl_context = ssl_context

    def configure_host(self) -> smtplib.SMTP:
        settings = self._settings
        address = (settings.mail_host, settings.mail_port)
        timeout = settings.mail_timeout_seconds
        context = self._ssl_context
        host = (
            smtplib.SMTP_SSL(*address, timeout=timeout, context=context)
            if settings.mail_security == "tls"
            else smtplib.SMTP(*address, timeout=timeout)
        )
        if settings.mail_security == "starttls":
            host.starttls(context=context)
        if settings.mail_username:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


class SmtpMailer:
    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings

    @cached_property
    def _ssl_context(self) -> ssl.SSLContext:
        # Creating one parses the whole CA bundle, which blocks the event loop.
        return ssl.create_default_context()

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = Message(subject, [recipient], body, sender=self._settings.mail_sender)
        try:
            with _VerifiedConnection(self._settings, self._ssl_context) as connection:
                connection.send(message)
        except OSError as error:
            raise MailError(f"SMTP delivery failed with {type(error).__name__}") from error
