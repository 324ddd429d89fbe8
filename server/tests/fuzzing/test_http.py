"""Sends each operation valid and invalid requests that Schemathesis generates from its schema."""

from http import HTTPStatus

import pytest
import schemathesis
from hypothesis import given
from hypothesis import strategies as st
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.fuzzing.helpers import FUZZ_SETTINGS, JSON_VALUES, corrupt_value, substitute_ids
from tests.plans.factories import TYPED_VENUE
from tests.support.clients import ApiClient, run_isolated
from tests.support.environment import delete_redis_keys
from tests.support.openapi import DOCUMENT, build_example, list_operations

SCHEMA = schemathesis.openapi.from_dict(
    DOCUMENT,
    config=schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}}),
)
CHECKS = [status_code_conformance, content_type_conformance, response_schema_conformance]
# Generated values almost never satisfy these fields' rules, which their schemas do not express.
VALID_VALUES = {
    "currencyCode": "EUR",
    "email": "sam@example.com",
    "emoji": "👍",
    "venue": TYPED_VENUE,
}


@st.composite
def generate_case(draw, method, path, known_ids):
    """Return a case from Schemathesis, or one whose body is valid except for one value."""
    operation = SCHEMA[path][method]
    case = draw(st.one_of(map(operation.as_strategy, schemathesis.GenerationMode)))
    content = DOCUMENT["paths"][path][method].get("requestBody", {}).get("content", {})
    if "application/json" in content and draw(st.booleans()):
        schema = content["application/json"]["schema"]
        case.body = draw(corrupt_value(build_example(schema, VALID_VALUES), schema, JSON_VALUES))
        case.media_type = "application/json"
    for part in ("path_parameters", "query", "body"):
        setattr(case, part, substitute_ids(getattr(case, part), known_ids))
    if "{code}" in path:
        case.path_parameters["code"] = known_ids[path.split("/")[3]]
    return case


@pytest.mark.parametrize(("method", "path"), list_operations())
@FUZZ_SETTINGS
@given(data=st.data())
def test_response_matches_the_schema(app, settings, known_ids, sam, method, path, data):
    case = data.draw(generate_case(method, path, known_ids))
    # Resets the rate limits, which would otherwise refuse the later examples.
    delete_redis_keys(settings)
    headers = {"Authorization": f"Bearer {ApiClient(sam).token}"}

    response = run_isolated(case.call, app=app, headers=headers)

    # 503 is the documented response for an outside service that is not configured.
    assert response.status_code != HTTPStatus.INTERNAL_SERVER_ERROR
    case.validate_response(response, checks=CHECKS)
