"""Settings for a database and a Redis prefix that belong to one test process."""

import os
from contextlib import contextmanager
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


def delete_redis_keys(settings):
    with Redis.from_url(settings.redis_url) as client:
        for key in client.keys(f"*{settings.redis_prefix}*"):
            client.delete(key)
