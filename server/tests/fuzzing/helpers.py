import os
import re

from hypothesis import HealthCheck, settings
from pydantic.alias_generators import to_camel

FUZZ_SETTINGS = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8")),
    # The examples of a test share its fixtures, so each runs on the rows that the last one left.
    suppress_health_check=list(HealthCheck),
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
