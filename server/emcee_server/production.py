"""Builds the application with the real services, from the environment."""

import logging
import time

from flask import Flask
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy.exc import OperationalError

from emcee_server.accounts.app_association import AppAssociationSettings
from emcee_server.accounts.mailer import MailSettings, SmtpMailer
from emcee_server.app import create_app
from emcee_server.attachments.store import AttachmentSettings, DiskAttachmentStore
from emcee_server.billing.settings import BillingSettings, create_purchase_verifiers
from emcee_server.database import db
from emcee_server.development_marker import is_development_database
from emcee_server.generated_images.generator import ImageSettings, create_image_generator
from emcee_server.model_client.settings import ModelSettings, create_model_client
from emcee_server.push.settings import PushSettings, create_push_sender
from emcee_server.services import Services
from emcee_server.settings import Settings
from emcee_server.socket_server import AsyncMode
from emcee_server.structured_logs import configure_logging

logger = logging.getLogger(__name__)

# Below the 30 s after which gunicorn kills a silent worker and hides the connection error.
DATABASE_WAIT_SECONDS = 20

SETTINGS_TYPES: list[type[BaseSettings]] = [
    Settings,
    AppAssociationSettings,
    AttachmentSettings,
    BillingSettings,
    ImageSettings,
    MailSettings,
    ModelSettings,
    PushSettings,
]


def create_production_app(async_mode: AsyncMode = "threading") -> Flask:
    configure_logging()
    _require_valid_settings()
    app = create_app(Settings(), create_production_services(), async_mode=async_mode)
    with app.app_context():
        wait_for_database()
        if is_development_database():
            raise SystemExit("DATABASE_URL names a development database, which has test logins.")
    return app


def create_production_services() -> Services:
    return Services(
        mailer=SmtpMailer(MailSettings()),
        attachment_store=DiskAttachmentStore(AttachmentSettings().attachment_directory),
        image_generator=create_image_generator(ImageSettings()),
        model_client=create_model_client(ModelSettings()),
        push_sender=create_push_sender(PushSettings()),
        purchase_verifiers=create_purchase_verifiers(BillingSettings()),
    )


def wait_for_database() -> None:
    """Return once PostgreSQL accepts a connection, which it does not while it restarts."""
    deadline = time.monotonic() + DATABASE_WAIT_SECONDS
    while True:
        try:
            db.engine.connect().close()
            return
        except OperationalError:
            if time.monotonic() > deadline:
                raise
            logger.warning("Cannot connect to DATABASE_URL; retrying in 1 s")
            time.sleep(1)


def _require_valid_settings() -> None:
    problems: list[str] = []
    for settings_type in SETTINGS_TYPES:
        try:
            settings_type()
        except ValidationError as error:
            problems += [
                f"{'.'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
                for detail in error.errors()
            ]
    if problems:
        raise SystemExit("\n  ".join(["Missing or invalid settings:", *problems]))
