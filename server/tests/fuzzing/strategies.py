"""Hypothesis strategies that turn a valid request or payload into other valid and invalid ones."""

import os
import re

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.support.openapi import DOCUMENT

FUZZ_SETTINGS = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10")),
    # The examples of a test share its fixtures.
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
# A value of the declared type passes more of the validation than an arbitrary one.
_VALUES_BY_TYPE = {"string": _TEXTS, "integer": st.integers(), "boolean": st.booleans()}

_UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)


def substitute_ids(value, known_ids, name=""):
    """Replace each well-formed UUID in `value` whose key is in `known_ids`."""
    if isinstance(value, dict):
        return {key: substitute_ids(item, known_ids, key) for key, item in value.items()}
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
        typed_values = _VALUES_BY_TYPE.get(str(schema.get("type")), replacements)
        return draw(typed_values if draw(st.booleans()) else replacements)
    item = value.get(name) or {}
    return value | {name: draw(corrupt_value(item, properties[name], replacements))}


def _get_body_schema(case):
    operation = DOCUMENT["paths"][case.path][case.method.lower()]
    return operation["requestBody"]["content"][case.media_type]["schema"]


def _draw_generated_parts(draw, case, known_ids):
    """Return the parts of a valid or invalid request that Schemathesis generates."""
    generated_case = draw(st.one_of(map(case.operation.as_strategy, GenerationMode)))
    return {
        "path_parameters": generated_case.path_parameters,
        "query": substitute_ids(generated_case.query, known_ids),
        "body": substitute_ids(generated_case.body, known_ids),
    }


@st.composite
def vary_case(draw, case, known_ids):
    """Return a copy of the successful Schemathesis `case` with some of its values replaced."""
    parts = {"path_parameters": case.path_parameters, "query": case.query, "body": case.body}
    generated_parts = _draw_generated_parts(draw, case, known_ids)
    variations = ["query and body"]
    if case.media_type == "application/json":
        variations += ["one generated property", "one arbitrary value"]
    if case.path_parameters:
        variations += ["path"]
    match draw(st.sampled_from(variations)):
        case "query and body":
            parts = generated_parts | {"path_parameters": case.path_parameters}
        case "one generated property":
            body = generated_parts["body"]
            if body and isinstance(body, dict):
                parts["body"] = case.body | dict([draw(st.sampled_from(list(body.items())))])
        case "one arbitrary value":
            schema = _get_body_schema(case)
            parts["body"] = draw(corrupt_value(case.body, schema, JSON_VALUES))
        case "path":
            parts["path_parameters"] = generated_parts["path_parameters"]
    return case.operation.Case(**parts, media_type=case.media_type)
