"""Sends each client event payloads in which any value can be replaced by arbitrary data."""

import jsonschema_rs
import pytest
import time_machine
from hypothesis import given, settings
from hypothesis import strategies as st

from emcee_server.chats.models import RoomType
from emcee_server.clock import get_current_time
from tests.factories import create_chat
from tests.fuzzing.strategies import FUZZ_SETTINGS, JSON_VALUES, SCHEMAS, corrupt_value
from tests.games.game_chat import GameChat
from tests.support.clients import SocketClient
from tests.support.engines import discard_writes
from tests.support.openapi import DOCUMENT, build_example, get_client_event_schemas

GAME_EVENT_NAMES = [name for name in get_client_event_schemas() if name.startswith("game:")]
CHAT_EVENT_NAMES = [name for name in get_client_event_schemas() if name not in GAME_EVENT_NAMES]
SOCKET_FUZZ_SETTINGS = settings(FUZZ_SETTINGS, max_examples=FUZZ_SETTINGS.max_examples * 10)
# Socket.IO sends bytes as binary attachments.
REPLACEMENTS = JSON_VALUES | st.binary() | st.floats()


def validate_value(value, schema):
    jsonschema_rs.validate(schema | {"components": DOCUMENT["components"]}, value)


def emit_and_validate(socket, name, payload):
    acknowledgement = socket.emit(name, payload)
    if acknowledgement["ok"]:
        result_schema = SCHEMAS["ClientEventResults"]["properties"].get(name, {"type": "null"})
        validate_value(acknowledgement["data"], result_schema)
    else:
        assert acknowledgement["error"]["code"] not in {"internal_server_error", "server_busy"}
        validate_value(acknowledgement["error"], SCHEMAS["Error"])


def generate_payloads(name, known_values):
    schema = get_client_event_schemas()[name]
    return corrupt_value(build_example(schema, known_values), schema, REPLACEMENTS)


@pytest.fixture
def socket(sam):
    return SocketClient(sam)


@pytest.fixture
def chat(sam, noor):
    return create_chat(sam, noor, room_type=RoomType.FRIENDS)


@pytest.fixture
def game_chat(sam, noor):
    with time_machine.travel(get_current_time(), tick=False) as clock:
        yield GameChat(clock, sam, noor)


@pytest.fixture
def game(game_chat, name):
    """A game whose current step accepts the event `name`."""
    game_chat.start_answering("wyr" if name == "game:vote" else "trivia")
    return game_chat.read_game()


@pytest.mark.parametrize("name", CHAT_EVENT_NAMES)
@SOCKET_FUZZ_SETTINGS
@given(data=st.data())
def test_acknowledgement_of_a_chat_event_matches_the_schema(socket, chat, name, data):
    payload = data.draw(generate_payloads(name, {"chatId": str(chat.id)}))

    emit_and_validate(socket, name, payload)


@pytest.mark.parametrize("name", GAME_EVENT_NAMES)
@SOCKET_FUZZ_SETTINGS
@given(data=st.data())
def test_acknowledgement_of_a_game_event_matches_the_schema(game, socket, name, data):
    known_values = {"gameId": game["id"], "step": game["step"], "action": {"optionIndex": 0}}
    payload = data.draw(generate_payloads(name, known_values))

    # An accepted answer would otherwise close the step for the later examples.
    with discard_writes():
        emit_and_validate(socket, name, payload)
