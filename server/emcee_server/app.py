from pathlib import Path

from flask import Flask, Response
from flask_cors import CORS
from flask_mail import Mail
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from emcee_server.accounts.authentication import authenticate_request
from emcee_server.api import register_api
from emcee_server.database import db
from emcee_server.error_handling import register_error_handlers
from emcee_server.features import import_feature_modules, load_features
from emcee_server.jobs.celery_app import create_celery_app
from emcee_server.jobs.service import celery_slot
from emcee_server.rate_limits import limiter
from emcee_server.services import Services
from emcee_server.settings import Settings
from emcee_server.socket_server import AsyncMode, init_socket_server
from emcee_server.structured_logs import register_request_logging
from emcee_server.web_app import register_web_app

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
# The upload routes raise this limit for their own requests.
MAX_REQUEST_BYTES = 1024 * 1024


def create_app(
    settings: Settings,
    services: Services,
    *,
    async_mode: AsyncMode = "threading",
    has_message_queue: bool = True,
) -> Flask:
    """Build the application. A web process passes `async_mode="gevent"`."""
    app = Flask("emcee_server", static_folder=None)
    app.extensions["settings"] = settings
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={"socket_timeout": 2},
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "pool_timeout": 10,
            # The most recently used connection has the statements prepared and its caches warm.
            "pool_use_lifo": True,
            # Keeps message text out of logged exceptions.
            "hide_parameters": True,
        },
    )
    load_features()
    services.install(app)
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Mail(app)
    limiter.init_app(app)
    celery_slot.install(app, create_celery_app(app, settings))
    _init_http(app, settings)
    init_socket_server(app, settings, async_mode, has_message_queue)
    for module in import_feature_modules("commands"):
        for command in module.COMMANDS:
            app.cli.add_command(command)
    return app


def _init_http(app: Flask, settings: Settings) -> None:
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    CORS(app, origins=settings.browser_origins, max_age=3600)
    register_request_logging(app)
    app.before_request(authenticate_request)
    app.after_request(_add_security_headers)
    app.after_request(_commit_successful_request)
    register_api(app)
    register_error_handlers(app)
    if settings.web_directory is not None:
        register_web_app(app, settings.web_directory)


def _commit_successful_request(response: Response) -> Response:
    if response.status_code < 400:
        db.session.commit()
    return response


def _add_security_headers(response: Response) -> Response:
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["Referrer-Policy"] = "same-origin"
    response.headers.setdefault("Cache-Control", "no-store")
    return response
