"""Runs the production entries on a new database, with loopback SMTP and model servers.

Prints the addresses as one line of JSON when the server is ready. When standard input closes, it
stops every process and drops the database.
"""

import argparse
import json
import os
import sys
from contextlib import ExitStack, redirect_stdout
from pathlib import Path
from tempfile import TemporaryDirectory

import flask_migrate

from dev.seed import seed_database
from emcee_server.database import db
from emcee_server.jobs.definitions import JobQueue
from emcee_server.production import create_production_app
from tests.model_server import ModelServer
from tests.support.environment import (
    build_environment,
    build_node_database_url,
    create_isolated_settings,
)
from tests.support.image_service import respond_to_image_request
from tests.support.loopback import serve_http
from tests.support.processes import find_free_port, run_celery, run_gunicorn
from tests.support.smtp import run_smtp_server


def prepare_database(is_seeded):
    with create_production_app().app_context():
        flask_migrate.upgrade()
        if is_seeded:
            seed_database()
            db.session.commit()


def start_services(stack, web_directory, is_seeded):
    """Start everything, register its cleanup on `stack`, and return the addresses."""
    mail_directory = Path(stack.enter_context(TemporaryDirectory(prefix="emcee-e2e-"))) / "mail"
    settings = stack.enter_context(create_isolated_settings())
    model_server = stack.enter_context(ModelServer())
    image_url = stack.enter_context(serve_http(respond_to_image_request))
    mail_environment = stack.enter_context(run_smtp_server(mail_directory))
    port = find_free_port()
    # Passkeys need a host name, not an IP address.
    app_url = f"http://localhost:{port}"
    os.environ.update(
        build_environment(settings) | mail_environment,
        PUBLIC_URL=app_url,
        WEB_DIRECTORY=web_directory,
        # Each test sends its own X-Forwarded-For, so that tests share no rate limit.
        TRUSTED_PROXY_COUNT="1",
        MODEL_BASE_URL=model_server.base_url,
        MODEL_NAME="test",
        MODEL_API_KEY="",
        IMAGE_BASE_URL=f"{image_url}/v1",
        IMAGE_MODEL_NAME="test",
        IMAGE_API_KEY="",
        TEST_MAIL_DIRECTORY=str(mail_directory),
    )
    prepare_database(is_seeded)
    stack.enter_context(run_celery(settings, *JobQueue, concurrency=10, has_beat=True))
    stack.enter_context(run_gunicorn(port, "tests.end_to_end.wsgi:app"))
    return {
        "appUrl": app_url,
        "databaseUrl": build_node_database_url(settings.database_url),
        "modelUrl": f"http://127.0.0.1:{model_server.server_port}",
    }


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--web-directory", required=True)
    parser.add_argument("--seed", action="store_true", help="add the demo data")
    options = parser.parse_args()
    with ExitStack() as stack:
        with redirect_stdout(sys.stderr):
            addresses = start_services(stack, options.web_directory, options.seed)
        print(json.dumps(addresses), flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    main()
