"""Sends each client event payloads in which any value can be replaced by arbitrary data."""

import jsonschema_rs
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.fuzzing.helpers import FUZZ_SETTINGS
from tests.support.clients import ApiClient, SocketClient
from tests.support.openapi import DOCUMENT, build_example, get_client_event_schemas

SCHEMAS = DOCUMENT["components"]["schemas"]

# The alphabet includes NUL and lone surrogates, which JSON can carry and PostgreSQL cannot store.
TEXTS = st.text(st.characters() | st.sampled_from("\x00\ud800"))
# Socket.IO sends bytes as binary attachments.
SCALARS = st.none() | st.booleans() | st.integers() | st.floats() | st.binary() | TEXTS
VALUES = SCALARS | st.recursive(
    SCALARS, lambda values: st.lists(values) | st.dictionaries(TEXTS, values), max_leaves=4
)


def resolve_schema(schema):
    return SCHEMAS[schema["$ref"].rpartition("/")[2]] if "$ref" in schema else schema


@st.composite
def corrupt_value(draw, value, schema):
    """Replace `value`, or one property that `schema` declares at any depth."""
    properties = resolve_schema(schema).get("properties", {})
    name = draw(st.sampled_from([*properties, None]))
    if name is None:
        return draw(VALUES)
    return value | {name: draw(corrupt_value(value.get(name, {}), properties[name]))}


def validate_value(value, schema):
    jsonschema_rs.validate(schema | {"components": DOCUMENT["components"]}, value)


@pytest.fixture
def socket(known_ids, sam):
    ApiClient(sam).post("/chats/{chatId}/games/{gameId}/start".format(**known_ids))
    return SocketClient(sam)


@pytest.mark.parametrize("name", get_client_event_schemas())
@settings(FUZZ_SETTINGS, max_examples=FUZZ_SETTINGS.max_examples * 10)
@given(data=st.data())
def test_acknowledgement_matches_the_schema(socket, known_ids, name, data):
    schema = get_client_event_schemas()[name]
    payload = data.draw(corrupt_value(build_example(schema, known_ids), schema))

    acknowledgement = socket.emit(name, payload)

    if acknowledgement["ok"]:
        result_schema = SCHEMAS["ClientEventResults"]["properties"].get(name, {"type": "null"})
        validate_value(acknowledgement["data"], result_schema)
    else:
        assert acknowledgement["error"]["code"] != "internal_server_error"
        validate_value(acknowledgement["error"], SCHEMAS["Error"])
