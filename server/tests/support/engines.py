"""Redirects the application's queries for the duration of a `with` block."""

from contextlib import contextmanager
from unittest.mock import patch

from emcee_server.database import db


@contextmanager
def use_engine(engine):
    """Send every query to `engine`, which can also be a connection."""
    db.session.commit()
    with patch.dict(db.engines, {None: engine}):
        try:
            yield
        finally:
            db.session.rollback()


@contextmanager
def discard_writes():
    """Roll back whatever the application commits: each of its transactions is a savepoint."""
    with db.engine.connect() as connection, connection.begin_nested(), use_engine(connection):
        yield
