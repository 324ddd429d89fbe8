"""A seeded database holds accounts that anyone can sign in to, so it is marked as such."""

from sqlalchemy import inspect

from emcee_server.database import db

DEVELOPMENT_MARKER_SCHEMA = "emcee_development"


def is_development_database() -> bool:
    return inspect(db.engine).has_schema(DEVELOPMENT_MARKER_SCHEMA)
