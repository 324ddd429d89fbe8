from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError

from emcee_server import production
from emcee_server.database import db
from tests.support.clients import ApiClient

CONNECTION_ERROR = OperationalError(None, None, ConnectionRefusedError())


def test_startup_retries_until_the_database_accepts_a_connection(app, monkeypatch):
    connect = Mock(side_effect=[CONNECTION_ERROR, CONNECTION_ERROR, Mock()])
    with monkeypatch.context() as patch:
        patch.setattr(db.engine, "connect", connect)
        patch.setattr(production.time, "sleep", Mock())

        production.wait_for_database()

    assert connect.call_count == 3


def test_startup_fails_after_the_timeout(app, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(db.engine, "connect", Mock(side_effect=CONNECTION_ERROR))
        patch.setattr(production, "DATABASE_WAIT_SECONDS", -1)

        with pytest.raises(OperationalError):
            production.wait_for_database()


def test_connection_lost_at_commit_is_a_retryable_error(sam, monkeypatch):
    client = ApiClient(sam)
    db.session.commit()
    with monkeypatch.context() as patch:
        # The client commits the test's own rows first.
        patch.setattr(db.session, "commit", Mock(side_effect=[None, CONNECTION_ERROR]))

        response = client.get("/me")

    assert (response.status_code, response.json["code"]) == (503, "server_busy")
