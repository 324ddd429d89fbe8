"""The HTTP API: every package's routes, and their description in OpenAPI."""

from typing import Any

from flask import Flask
from flask_smorest import Api
from marshmallow import Schema, fields

from emcee_server.features import import_feature_modules
from emcee_server.realtime import CLIENT_EVENTS, SERVER_EVENTS
from emcee_server.schemas import ErrorSchema


class EmceeApi(Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


def register_api(app: Flask) -> Api:
    app.config.update(API_TITLE="Emcee", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    api = EmceeApi(app, spec_kwargs={"security": [{"bearer": []}]})
    api.spec.components.security_scheme("bearer", {"type": "http", "scheme": "bearer"})
    for module in import_feature_modules("routes"):
        api.register_blueprint(module.blueprint)
    _document_socket_events(api)
    return api


def _document_socket_events(api: Api) -> None:
    components = {
        "ServerEvents": {name: event.schema for name, event in SERVER_EVENTS.items()},
        "ClientEvents": {name: event.request_schema for name, event in CLIENT_EVENTS.items()},
        "ClientEventResults": {
            name: event.response_schema
            for name, event in CLIENT_EVENTS.items()
            if event.response_schema
        },
    }
    for component_name, schemas in components.items():
        properties: dict[str, Any] = {
            name: fields.Nested(schemas[name], required=True) for name in sorted(schemas)
        }
        api.spec.components.schema(component_name, schema=Schema.from_dict(properties))
