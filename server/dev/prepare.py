"""`python -m dev.prepare` checks the services, then creates, migrates and seeds the database."""

import flask_migrate
import psycopg
from redis import Redis, RedisError
from sqlalchemy import exists, select
from sqlalchemy.schema import CreateSchema

from dev.app import create_app
from dev.databases import create_database_if_missing
from dev.seed import seed_database
from dev.seed.demo import DEMO_NAMES, get_demo_email
from dev.settings import load_development_settings
from emcee_server.accounts.models import User
from emcee_server.database import db
from emcee_server.development_marker import DEVELOPMENT_MARKER_SCHEMA, is_development_database
from emcee_server.settings import Settings


def connect_to_services(settings: Settings) -> None:
    try:
        create_database_if_missing(settings.database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(f"Cannot use PostgreSQL; start it or set DATABASE_URL: {reason}") from None
    try:
        Redis.from_url(settings.redis_url, socket_connect_timeout=5).ping()
    except RedisError as error:
        raise SystemExit(f"Cannot use Redis; start it or set REDIS_URL: {error}") from None


def prepare_database() -> None:
    is_seeded = is_development_database()
    if not is_seeded and has_users():
        raise SystemExit("DATABASE_URL names a database with users and no development marker.")
    flask_migrate.upgrade()
    if not is_seeded:
        db.session.execute(CreateSchema(DEVELOPMENT_MARKER_SCHEMA))
        seed_database()
        db.session.commit()


def has_users() -> bool:
    with db.engine.connect() as connection:
        has_table = db.engine.dialect.has_table(connection, User.__tablename__)
        return has_table and bool(connection.scalar(select(exists(User.id))))


if __name__ == "__main__":
    connect_to_services(load_development_settings())
    with create_app().app_context():
        prepare_database()
    print("Test logins:", ", ".join(map(get_demo_email, DEMO_NAMES)))
