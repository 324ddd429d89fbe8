"""`python -m emcee_server.openapi` writes openapi.json. It needs no settings or services."""

import json
from pathlib import Path

from flask import Flask

from emcee_server.api import register_api
from emcee_server.features import load_features

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def write_openapi_file() -> None:
    load_features()
    document = register_api(Flask(__name__)).spec.to_dict()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    write_openapi_file()
