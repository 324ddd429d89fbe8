import json
import logging
from unittest.mock import Mock

import pytest

from emcee_server.accounts import sign_in
from emcee_server.database import db
from emcee_server.jobs.celery_app import RUN_PERIODIC_TASK_NAME
from emcee_server.jobs.definitions import PERIODIC_TASKS, PeriodicTask
from emcee_server.jobs.service import celery_slot
from emcee_server.structured_logs import JsonFormatter
from tests.factories import create_chat
from tests.support.clients import ApiClient


@pytest.fixture
def logs(app, caplog):
    caplog.set_level(logging.INFO, "emcee_server")
    caplog.handler.setFormatter(JsonFormatter())
    return caplog


def test_request_is_logged_with_the_id_of_its_response(logs):
    response = ApiClient().get("/health")

    assert json.loads(logs.text)["requestId"] == response.headers["X-Request-Id"]


def test_request_is_logged_by_route_pattern(logs, sam):
    ApiClient(sam).get(f"/chats/{create_chat(sam).id}")

    assert json.loads(logs.text)["route"] == "/api/v1/chats/<uuid:chat_id>"


def test_exception_is_logged_without_its_message(logs, monkeypatch):
    def raise_with_address(email):
        raise ValueError(email)

    monkeypatch.setattr(sign_in, "send_sign_in_code", raise_with_address)

    ApiClient().post("/auth/codes", {"email": "sam@example.com"})

    assert json.loads(logs.text.splitlines()[0])["exception"] == "ValueError"
    assert "sam@example.com" not in logs.text


def test_failed_commit_is_logged_without_the_url(logs, sam, monkeypatch):
    client, chat_id = ApiClient(sam), str(create_chat(sam).id)
    with monkeypatch.context() as patch:
        # The client commits the test's own rows first.
        patch.setattr(db.session, "commit", Mock(side_effect=[None, ValueError()]))

        client.get(f"/chats/{chat_id}")

    assert "ValueError" in logs.text
    assert chat_id not in logs.text


def test_failed_periodic_task_is_logged_without_its_message(logs, monkeypatch):
    handler = Mock(side_effect=ValueError("sam@example.com"))
    monkeypatch.setitem(PERIODIC_TASKS, "failing", PeriodicTask(None, None, handler))

    celery_slot.get().tasks[RUN_PERIODIC_TASK_NAME].apply(["failing"])

    assert "ValueError" in logs.text
    assert "sam@example.com" not in logs.text
