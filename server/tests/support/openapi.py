"""The operations and events of the OpenAPI document, and the smallest valid request for each."""

import json
import re
from urllib.parse import urlsplit
from uuid import uuid4

from flask import current_app

from emcee_server.openapi import OPENAPI_PATH

DOCUMENT = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))

_VALUES_BY_FORMAT = {"date-time": "2099-01-01T12:00:00Z", "date": "2099-01-01"}


def build_example(schema, known_values):
    """Return a value with the required properties, taken from `known_values` where present."""
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return build_example(DOCUMENT["components"]["schemas"][name], known_values)
    if "enum" in schema:
        return schema["enum"][0]
    value_type = schema["type"] if isinstance(schema["type"], str) else schema["type"][0]
    match value_type:
        case "object":
            return {
                name: known_values.get(name) or build_example(property_schema, known_values)
                for name, property_schema in schema.get("properties", {}).items()
                if name in schema.get("required", [])
            }
        case "array":
            item_count = schema.get("minItems", 0)
            return [build_example(schema["items"], known_values) for _ in range(item_count)]
        case "integer" | "number":
            return schema.get("minimum", 1)
        case "boolean":
            return True
    if schema.get("format") == "uuid":
        return str(uuid4())
    random_text = uuid4().hex[: schema.get("maxLength", 8)]
    return _VALUES_BY_FORMAT.get(schema.get("format"), random_text)


def build_request(path, method, known_values):
    """Return the URL path and the keyword arguments for Flask's test client."""
    path_item = DOCUMENT["paths"][path]
    operation = path_item[method]
    values = {"path": {}, "query": {}}
    for parameter in path_item.get("parameters", []) + operation.get("parameters", []):
        if parameter.get("required"):
            name = parameter["name"]
            value = known_values.get(name) or build_example(parameter["schema"], known_values)
            values[parameter["in"]][name] = value
    arguments = {"query_string": values["query"]}
    if body := operation.get("requestBody", {}).get("content", {}).get("application/json"):
        arguments["json"] = build_example(body["schema"], known_values)
    return path.format(**values["path"]), arguments


def list_operations():
    return [
        (method, path)
        for path, path_item in DOCUMENT["paths"].items()
        for method in path_item
        if method != "parameters"
    ]


def get_path_template(rule):
    """Return the OpenAPI path of a Flask URL rule."""
    return re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)


def match_operation(method, url):
    """Return the item of `list_operations` that serves `url`, and its path parameters."""
    router = current_app.url_map.bind("localhost")
    rule, path_parameters = router.match(urlsplit(url).path, method, return_rule=True)
    return (method.lower(), get_path_template(rule)), path_parameters


def get_client_event_schemas():
    return DOCUMENT["components"]["schemas"]["ClientEvents"]["properties"]
