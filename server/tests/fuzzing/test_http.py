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

from tests.fuzzing.helpers import FUZZ_SETTINGS, substitute_ids
from tests.support.clients import ApiClient, run_isolated
from tests.support.environment import delete_redis_keys
from tests.support.openapi import DOCUMENT, list_operations

SCHEMA = schemathesis.openapi.from_dict(
    DOCUMENT,
    config=schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}}),
)
CHECKS = [status_code_conformance, content_type_conformance, response_schema_conformance]


@pytest.mark.parametrize(("method", "path"), list_operations())
@FUZZ_SETTINGS
@given(data=st.data())
def test_response_matches_the_schema(app, settings, known_ids, sam, method, path, data):
    operation = SCHEMA[path][method]
    case = data.draw(st.one_of(map(operation.as_strategy, schemathesis.GenerationMode)))
    for part in ("path_parameters", "query", "body"):
        setattr(case, part, substitute_ids(getattr(case, part), known_ids))
    # Resets the rate limits, which would otherwise refuse the later examples.
    delete_redis_keys(settings)
    headers = {"Authorization": f"Bearer {ApiClient(sam).token}"}

    response = run_isolated(case.call, app=app, headers=headers)

    # 503 is the documented response for an outside service that is not configured.
    assert response.status_code != HTTPStatus.INTERNAL_SERVER_ERROR
    case.validate_response(response, checks=CHECKS)
