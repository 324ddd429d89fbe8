"""Settings for a database and a Redis prefix that belong to one test process."""

import getpass
import os
import shutil
from contextlib import contextmanager
from pathlib import Path
from tempfile import gettempdir
from uuid import uuid4

from redis import Redis
from sqlalchemy import make_url

from dev.databases import create_database_if_missing, drop_database
from emcee_server.settings import Settings


@contextmanager
def create_isolated_settings():
    name = f"emcee_test_{uuid4().hex[:12]}"
    server_url = make_url(os.environ.get("DATABASE_URL") or "postgresql://127.0.0.1:5432")
    settings = Settings(
        database_url=server_url.set(database=name).render_as_string(hide_password=False),
        redis_url=os.environ.get("REDIS_URL") or "redis://127.0.0.1:6379",
        redis_prefix=name,
        jwt_secret=uuid4().hex * 2,
        public_url="http://localhost",
    )
    create_database_if_missing(settings.database_url)
    try:
        yield settings
    finally:
        drop_database(settings.database_url)
        delete_redis_keys(settings)
        shutil.rmtree(get_scratch_directory(settings), ignore_errors=True)


def delete_redis_keys(settings):
    with Redis.from_url(settings.redis_url) as client:
        for key in client.keys(f"*{settings.redis_prefix}*"):
            client.delete(key)


def get_scratch_directory(settings):
    """Return a temporary directory's path, which is removed with the settings' database."""
    return Path(gettempdir()) / settings.redis_prefix


def build_environment(settings):
    """Return the variables that the production entries require."""
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_PREFIX": settings.redis_prefix,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "ATTACHMENT_DIRECTORY": str(get_scratch_directory(settings) / "attachments"),
        "MAIL_HOST": "127.0.0.1",
        "MAIL_SENDER": "emcee@example.com",
    }


def build_node_database_url(database_url):
    """Return `database_url` for node-postgres, which does not default to the login name."""
    url = make_url(database_url)
    username = url.username or os.environ.get("PGUSER") or getpass.getuser()
    return url.set(drivername="postgresql", username=username).render_as_string(hide_password=False)
