import os
import re

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from pydantic.alias_generators import to_camel

from tests.support.openapi import DOCUMENT

FUZZ_SETTINGS = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "6")),
    # The examples of a test share its fixtures, so each runs on the rows that the last one left.
    suppress_health_check=list(HealthCheck),
)

SCHEMAS = DOCUMENT["components"]["schemas"]

# JSON can carry NUL and lone surrogates, which PostgreSQL cannot store.
_TEXTS = st.text(st.characters() | st.sampled_from("\x00\ud800"))
_EXTREME_TIMES = st.sampled_from(["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"])
_NUMBERS = st.floats(allow_nan=False, allow_infinity=False)
_SCALARS = _TEXTS | st.integers() | _NUMBERS | st.booleans() | st.none() | _EXTREME_TIMES
JSON_VALUES = _SCALARS | st.recursive(
    _SCALARS, lambda values: st.lists(values) | st.dictionaries(_TEXTS, values), max_leaves=4
)

_UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)


def substitute_ids(value, known_ids, name=""):
    """Replace each well-formed UUID in `value` whose key is in `known_ids`."""
    if isinstance(value, dict):
        return {key: substitute_ids(item, known_ids, to_camel(key)) for key, item in value.items()}
    if isinstance(value, list):
        return [substitute_ids(item, known_ids, name.removesuffix("s")) for item in value]
    if isinstance(value, str) and _UUID_PATTERN.fullmatch(value):
        return known_ids.get(name, value)
    return value


@st.composite
def corrupt_value(draw, value, schema, replacements):
    """Replace `value`, or one property that `schema` declares at any depth."""
    if "$ref" in schema:
        schema = SCHEMAS[schema["$ref"].rpartition("/")[2]]
    properties = schema.get("properties", {})
    name = draw(st.sampled_from([*properties, None]))
    if name is None:
        return draw(replacements)
    return value | {name: draw(corrupt_value(value.get(name, {}), properties[name], replacements))}
