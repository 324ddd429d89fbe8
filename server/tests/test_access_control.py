"""Walks every route and socket event. A new one is covered without a change to this file."""

import re

import pytest
from sqlalchemy import delete

from emcee_server.accounts.models import UserSession
from emcee_server.blueprints import API_PREFIX
from emcee_server.database import db
from emcee_server.realtime import CLIENT_EVENTS
from tests.factories import create_chat, create_message
from tests.support.clients import ApiClient, SocketClient
from tests.support.openapi import (
    build_example,
    build_request,
    get_client_event_schemas,
    list_operations,
)

PUBLIC_OPERATIONS = {
    ("get", "/api/v1/downloads"),
    ("get", "/api/v1/avatars/{user_id}/{avatar_id}"),
    ("get", "/api/v1/health"),
    ("get", "/api/v1/invites/{code}"),
    ("get", "/api/v1/plan-invites/{code}"),
    ("get", "/api/v1/readiness"),
    ("post", "/api/v1/auth/codes"),
    ("post", "/api/v1/auth/sessions"),
    ("post", "/api/v1/auth/passkey-challenges"),
    ("post", "/api/v1/auth/passkey-sessions"),
    ("get", "/.well-known/apple-app-site-association"),
    ("get", "/.well-known/assetlinks.json"),
}
PRIVATE_OPERATIONS = sorted(set(list_operations()) - PUBLIC_OPERATIONS)
CHAT_OPERATIONS = [(method, path) for method, path in PRIVATE_OPERATIONS if "{chat_id}" in path]


@pytest.fixture
def chat_values(sam, noor):
    """Identifiers of a chat that Sam and Noor share, by parameter name."""
    chat = create_chat(sam, noor)
    message_id = str(create_message(chat, sam).id)
    return {
        "chat_id": str(chat.id),
        "chatId": str(chat.id),
        "user_id": str(noor.id),
        "message_id": message_id,
        "messageId": message_id,
        "emoji": "👍",
    }


def call_operation(client, method, path, known_values):
    url_path, arguments = build_request(path, method, known_values)
    return client.request(method.upper(), url_path.removeprefix(API_PREFIX), **arguments)


def test_openapi_document_lists_every_route(app):
    served_operations = {
        (method.lower(), re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert served_operations == set(list_operations())


def test_openapi_document_lists_every_client_event(app):
    assert set(CLIENT_EVENTS) == set(get_client_event_schemas())


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_route_refuses_a_signed_out_caller(app, method, path):
    assert call_operation(ApiClient(), method, path, {}).status_code == 401


@pytest.mark.parametrize(("method", "path"), CHAT_OPERATIONS)
def test_chat_route_refuses_a_non_member(chat_values, theo, method, path):
    response = call_operation(ApiClient(theo), method, path, chat_values)

    assert response.json["code"] == "chat_not_found"


@pytest.mark.parametrize("token", [None, "not-a-token", 7])
def test_handshake_refuses_a_signed_out_caller(app, token):
    assert not SocketClient(token=token).is_connected


@pytest.mark.parametrize("name", get_client_event_schemas())
def test_event_refuses_a_caller_whose_session_ended(chat_values, sam, name):
    client = SocketClient(sam)
    db.session.execute(delete(UserSession))

    acknowledgement = client.emit(
        name, build_example(get_client_event_schemas()[name], chat_values)
    )

    assert acknowledgement["error"]["code"] == "unauthorized"


@pytest.mark.parametrize("name", get_client_event_schemas())
def test_event_refuses_a_non_member(chat_values, theo, name):
    payload = build_example(get_client_event_schemas()[name], chat_values)

    assert SocketClient(theo).emit(name, payload)["error"]["code"] == "chat_not_found"


@pytest.mark.parametrize("payload", [None, "text", [1], {"chatId": {"a": 1}}], ids=repr)
@pytest.mark.parametrize("name", get_client_event_schemas())
def test_event_refuses_a_malformed_payload(sam, name, payload):
    assert SocketClient(sam).emit(name, payload)["error"]["code"] == "invalid_input"
