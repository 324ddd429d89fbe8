"""Sends each client event payloads in which any value can be replaced by arbitrary data."""

from uuid import uuid4

import jsonschema_rs
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from emcee_server.chats.models import RoomType
from tests.factories import create_chat, create_message
from tests.fuzzing.strategies import FUZZ_SETTINGS, JSON_VALUES, SCHEMAS, corrupt_value
from tests.support.attachments import upload_file
from tests.support.clients import ApiClient, SocketClient
from tests.support.openapi import DOCUMENT, build_example, get_client_event_schemas


def validate_value(value, schema):
    jsonschema_rs.validate(schema | {"components": DOCUMENT["components"]}, value)


@pytest.fixture
def known_ids(sam, noor):
    chat = create_chat(sam, noor, room_type=RoomType.FRIENDS)
    game_body = {"clientId": str(uuid4()), "type": "trivia", "rounds": 1}
    return {
        "attachmentId": upload_file(chat, sam, b"notes").json["id"],
        "chatId": str(chat.id),
        "gameId": ApiClient(sam).post(f"/chats/{chat.id}/games", game_body).json["id"],
        "replyToId": str(create_message(chat, sam).id),
    }


@pytest.fixture
def socket(known_ids, sam):
    ApiClient(sam).post("/chats/{chatId}/games/{gameId}/start".format(**known_ids))
    return SocketClient(sam)


@pytest.mark.parametrize("name", get_client_event_schemas())
@settings(FUZZ_SETTINGS, max_examples=FUZZ_SETTINGS.max_examples * 10)
@given(data=st.data())
def test_acknowledgement_matches_the_schema(socket, known_ids, name, data):
    schema = get_client_event_schemas()[name]
    # Socket.IO sends bytes as binary attachments.
    replacements = JSON_VALUES | st.binary() | st.floats()
    payload = data.draw(corrupt_value(build_example(schema, known_ids), schema, replacements))

    acknowledgement = socket.emit(name, payload)

    if acknowledgement["ok"]:
        result_schema = SCHEMAS["ClientEventResults"]["properties"].get(name, {"type": "null"})
        validate_value(acknowledgement["data"], result_schema)
    else:
        assert acknowledgement["error"]["code"] != "internal_server_error"
        validate_value(acknowledgement["error"], SCHEMAS["Error"])
