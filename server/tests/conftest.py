import flask_migrate
import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from emcee_server.accounts.mailer import mailer_slot
from emcee_server.app import create_app
from emcee_server.attachments.store import DiskAttachmentStore
from emcee_server.database import db
from emcee_server.model_client.openai_compatible import OpenAICompatibleModelClient
from emcee_server.model_client.slot import model_client_slot
from emcee_server.push.sender import push_sender_slot
from emcee_server.services import Services
from tests.factories import create_user
from tests.model_server import ModelServer
from tests.support.environment import create_isolated_settings, delete_redis_keys
from tests.support.recorders import RecordingMailer, RecordingPushSender

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


def build_required_services(directory):
    return Services(RecordingMailer(), DiskAttachmentStore(directory / "attachments"))


@pytest.fixture(scope="session")
def settings():
    with create_isolated_settings() as isolated_settings:
        yield isolated_settings


@pytest.fixture(scope="session")
def migrated_app(settings, tmp_path_factory):
    services = build_required_services(tmp_path_factory.mktemp("services"))
    # Flask-SocketIO's test client does not support a message queue.
    app = create_app(settings, services, has_message_queue=False)
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def app(migrated_app, settings, tmp_path):
    """The application with its context pushed, an empty database, and no optional service."""
    build_required_services(tmp_path).install(migrated_app)
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        tables = reversed(db.metadata.sorted_tables)
        db.session.execute(text(";".join(f'DELETE FROM "{table.name}"' for table in tables)))
        db.session.commit()
    delete_redis_keys(settings)


@pytest.fixture
def mailer(app):
    return mailer_slot.get()


@pytest.fixture
def push_sender(app):
    push_sender_slot.install(app, RecordingPushSender())
    return push_sender_slot.get()


@pytest.fixture(scope="session")
def running_model_server():
    with ModelServer() as server:
        yield server


@pytest.fixture
def model_server(app, running_model_server):
    """A loopback model service that the application calls through the real client."""
    running_model_server.reset_state()
    client = OpenAICompatibleModelClient(base_url=running_model_server.base_url, model_name="test")
    model_client_slot.install(app, client)
    return running_model_server


@pytest.fixture
def sam(app):
    return create_user("Sam")


@pytest.fixture
def noor(app):
    return create_user("Noor")


@pytest.fixture
def theo(app):
    return create_user("Theo")
