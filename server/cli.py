"""The application that the `flask` command loads, as `.flaskenv` specifies."""

import sys

from flask import Flask

from emcee_server.places.commands import COMMANDS as IMPORT_COMMANDS
from emcee_server.production import create_production_app


def create_app() -> Flask:
    if "--dry-run" not in sys.argv:
        return create_production_app()
    # An importer's dry run needs neither settings nor a database.
    app = Flask(__name__)
    for command in IMPORT_COMMANDS:
        app.cli.add_command(command)
    return app
