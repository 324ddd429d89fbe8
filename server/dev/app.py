from flask import Flask

from dev import logins
from dev.console_services import ConsoleMailer, ConsolePushSender
from dev.fake_images import FakeImageGenerator
from dev.fake_model import FakeModelClient
from dev.fake_purchases import FakePurchaseVerifier
from dev.settings import LOCAL_DIRECTORY, load_development_settings
from emcee_server.app import create_app as create_emcee_app
from emcee_server.attachments.store import DiskAttachmentStore
from emcee_server.billing.models import Store
from emcee_server.generated_images.generator import ImageSettings, create_image_generator
from emcee_server.model_client.settings import ModelSettings, create_model_client
from emcee_server.services import Services
from emcee_server.socket_server import AsyncMode


def create_app(async_mode: AsyncMode = "threading") -> Flask:
    """Build the application with stand-ins. `flask -A dev.app` finds this factory."""
    services = Services(
        mailer=ConsoleMailer(),
        attachment_store=DiskAttachmentStore(LOCAL_DIRECTORY / "attachments"),
        image_generator=create_image_generator(ImageSettings()) or FakeImageGenerator(),
        model_client=create_model_client(ModelSettings()) or FakeModelClient(),
        push_sender=ConsolePushSender(),
        purchase_verifiers={Store.APP_STORE: FakePurchaseVerifier()},
    )
    app = create_emcee_app(load_development_settings(), services, async_mode=async_mode)
    app.register_blueprint(logins.blueprint)
    return app
