"""Sessions for the route scenarios that check each response against the OpenAPI document."""

from http import HTTPStatus
from urllib.parse import parse_qsl, urlsplit

import schemathesis
from flask import current_app
from hypothesis import given
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from emcee_server.settings import get_settings
from tests.fuzzing.strategies import FUZZ_SETTINGS, vary_case
from tests.support.clients import run_isolated
from tests.support.engines import discard_writes
from tests.support.environment import delete_redis_keys
from tests.support.openapi import DOCUMENT, match_operation

SCHEMA = schemathesis.openapi.from_dict(
    DOCUMENT,
    config=schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}}),
)
CHECKS = [status_code_conformance, content_type_conformance, response_schema_conformance]


def build_case(method, url, params=None, json=None, data=None):
    (_, path), path_parameters = match_operation(method, url)
    operation = SCHEMA[path][method]
    case = operation.Case(
        path_parameters={name: str(value) for name, value in path_parameters.items()},
        query=dict(parse_qsl(urlsplit(url).query)) | (params or {}),
    )
    if operation.body:
        case.body = json if data is None else data
        case.media_type = operation.body[0].media_type
    return case


def send_case(case, headers):
    # Resets the rate limits, which would otherwise refuse the later examples.
    delete_redis_keys(get_settings())
    response = run_isolated(case.call, app=current_app._get_current_object(), headers=headers)
    assert response.status_code != HTTPStatus.INTERNAL_SERVER_ERROR
    # The database is up, so this error would stand for a statement that PostgreSQL refused.
    assert b'"server_busy"' not in response.content
    case.validate_response(response, checks=CHECKS)
    return response


class ValidatingSession:
    def __init__(self):
        self.called_operations = set()

    def send_request(self, method, path, headers=None, **options):
        case = build_case(method, path, **options)
        response = send_case(case, headers)
        assert response.status_code < 300, f"{method} {path}: {response.text}"
        self.called_operations.add((method.lower(), case.path))
        is_json = response.headers.get("content-type") == ["application/json"]
        return response.json() if is_json and response.content else None


class FuzzingSession(ValidatingSession):
    """Before each request, sends variants of it on the state in which the request succeeds."""

    def __init__(self):
        super().__init__()
        # Ids of existing resources, by the name of the field that refers to them.
        self.known_ids = {}

    def send_request(self, method, path, headers=None, **options):
        @FUZZ_SETTINGS
        @given(variant=vary_case(build_case(method, path, **options), self.known_ids))
        def send_variant(variant):
            with discard_writes():
                send_case(variant, headers)

        send_variant()
        return super().send_request(method, path, headers, **options)
