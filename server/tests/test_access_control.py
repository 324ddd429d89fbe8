"""Walks every route and socket event. A new one fails here until it is protected or listed."""

from uuid import uuid4

import pytest
from pydantic.alias_generators import to_camel
from sqlalchemy import delete

from emcee_server.accounts.models import UserSession
from emcee_server.blueprints import API_PREFIX
from emcee_server.chats.models import RoomType
from emcee_server.database import db
from emcee_server.realtime import CLIENT_EVENTS
from tests.factories import create_chat, create_message, create_weekly_idea
from tests.plans.factories import TYPED_VENUE, create_plan
from tests.support.clients import ApiClient, SocketClient
from tests.support.openapi import (
    build_example,
    build_request,
    get_client_event_schemas,
    get_path_template,
    list_operations,
)

PUBLIC_OPERATIONS = {
    ("get", "/api/v1/downloads"),
    ("get", "/api/v1/account-archives"),
    ("get", "/api/v1/legal-links"),
    ("get", "/api/v1/avatars/{user_id}/{avatar_id}"),
    ("get", "/api/v1/health"),
    ("post", "/api/v1/store-notifications"),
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
# The error that an outsider gets, by the path prefix of the resource that they do not belong to.
OUTSIDER_ERROR_CODES = {
    "/api/v1/chats/{chat_id}": "chat_not_found",
    "/api/v1/plans/{plan_id}": "plan_not_found",
    "/api/v1/weekly-ideas/{idea_id}": "idea_not_found",
}
# Paths with a parameter that name the caller's own data, public data, or a secret code.
UNSCOPED_PREFIXES = tuple(
    f"/api/v1/{name}/"
    for name in (
        *("me", "friends", "blocks", "users"),
        *("places", "shows"),
        *("invites", "plan-invites", "friend-links"),
    )
)
SCOPED_OPERATIONS = [
    (method, path)
    for method, path in PRIVATE_OPERATIONS
    if "{" in path and not path.startswith(UNSCOPED_PREFIXES)
]


@pytest.fixture
def shared_values(sam, noor):
    """Parameter values that name resources of Sam and Noor."""
    chat = create_chat(sam, noor, room_type=RoomType.FRIENDS)
    game_body = {"clientId": str(uuid4()), "type": "trivia", "rounds": 1}
    identifiers = {
        "chat_id": chat.id,
        "user_id": noor.id,
        "message_id": create_message(chat, sam).id,
        "game_id": ApiClient(sam).post(f"/chats/{chat.id}/games", game_body).json["id"],
        "plan_id": create_plan(sam, noor)["id"],
        "idea_id": create_weekly_idea(sam, noor).id,
    }
    return {
        "emoji": "👍",
        "venue": TYPED_VENUE,
        **{name: str(value) for name, value in identifiers.items()},
        **{to_camel(name): str(value) for name, value in identifiers.items()},
    }


def call_operation(client, method, path, known_values):
    url_path, arguments = build_request(path, method, known_values)
    return client.request(method.upper(), url_path.removeprefix(API_PREFIX), **arguments)


def test_openapi_document_lists_every_route(app):
    served_operations = {
        (method.lower(), get_path_template(rule))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert served_operations == set(list_operations())


def test_openapi_document_lists_every_client_event(app):
    assert set(CLIENT_EVENTS) == set(get_client_event_schemas())


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_route_refuses_a_signed_out_caller(app, method, path):
    assert call_operation(ApiClient(), method, path, {}).status_code == 401


@pytest.mark.parametrize(("method", "path"), SCOPED_OPERATIONS)
def test_route_refuses_a_non_member(shared_values, theo, method, path):
    [expected_code] = [code for key, code in OUTSIDER_ERROR_CODES.items() if path.startswith(key)]

    response = call_operation(ApiClient(theo), method, path, shared_values)

    assert response.json["code"] == expected_code


@pytest.mark.parametrize("token", [None, "not-a-token", 7])
def test_handshake_refuses_a_signed_out_caller(app, token):
    assert not SocketClient(token=token).is_connected


@pytest.mark.parametrize("name", get_client_event_schemas())
def test_event_refuses_a_caller_whose_session_ended(shared_values, sam, name):
    client = SocketClient(sam)
    db.session.execute(delete(UserSession))

    acknowledgement = client.emit(
        name, build_example(get_client_event_schemas()[name], shared_values)
    )

    assert acknowledgement["error"]["code"] == "unauthorized"


@pytest.mark.parametrize("name", get_client_event_schemas())
def test_event_refuses_a_non_member(shared_values, theo, name):
    payload = build_example(get_client_event_schemas()[name], shared_values)

    assert SocketClient(theo).emit(name, payload)["error"]["code"] in {
        "chat_not_found",
        "game_not_found",
    }


@pytest.mark.parametrize("payload", [None, "text", [1], {"chatId": {"a": 1}}], ids=repr)
@pytest.mark.parametrize("name", get_client_event_schemas())
def test_event_refuses_a_malformed_payload(sam, name, payload):
    assert SocketClient(sam).emit(name, payload)["error"]["code"] == "invalid_input"
