"""Runs the production entries on a new database, with loopback SMTP and model servers.

Prints the addresses as one line of JSON when the server is ready. When standard input closes, it
stops every process and drops the database.
"""

import argparse
import getpass
import json
import os
import signal
import socket
import subprocess
import sys
from contextlib import ExitStack, contextmanager, redirect_stdout, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import flask_migrate
import requests
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from sqlalchemy import make_url

from dev.seed import seed_database
from emcee_server.database import db
from emcee_server.jobs.definitions import JobQueue
from emcee_server.jobs.service import get_queue_name
from emcee_server.production import create_production_app
from tests.model_server import ModelServer
from tests.support.environment import create_isolated_settings

STARTUP_TIMEOUT_SECONDS = 120


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_smtp_server(mail_directory):
    """Yield the port of an SMTP server that stores mail in the Maildir `mail_directory`."""
    controller = Controller(
        Mailbox(mail_directory),
        hostname="127.0.0.1",
        port=find_free_port(),
        server_hostname="localhost",
        ready_timeout=STARTUP_TIMEOUT_SECONDS,
    )
    controller.start()
    try:
        yield controller.port
    finally:
        controller.stop()


@contextmanager
def run_module(*arguments, pass_fds=()):
    """Run `python -m` in a process group of its own, and kill the group on exit."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        stdin=subprocess.DEVNULL,
        stdout=sys.stderr,
        pass_fds=pass_fds,
        start_new_session=True,
    )
    try:
        yield
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


def run_web_server(listener):
    descriptor = listener.fileno()
    return run_module(
        "gunicorn", f"--bind=fd://{descriptor}", "tests.end_to_end.wsgi:app", pass_fds=[descriptor]
    )


def run_worker(redis_prefix, temporary_directory):
    queue_names = ",".join(get_queue_name(redis_prefix, queue) for queue in JobQueue)
    return run_module(
        "celery",
        "--app=worker:celery_app",
        "--quiet",
        "worker",
        f"--queues={queue_names}",
        "--pool=threads",
        "--concurrency=10",
        "--without-gossip",
        "--without-mingle",
        "--beat",
        f"--schedule={temporary_directory / 'beat-schedule'}",
    )


def prepare_database(is_seeded):
    with create_production_app().app_context():
        flask_migrate.upgrade()
        if is_seeded:
            seed_database()
            db.session.commit()


def build_node_database_url(database_url):
    """Return `database_url` for node-postgres, which does not default to the login name."""
    url = make_url(database_url)
    username = url.username or os.environ.get("PGUSER") or getpass.getuser()
    return url.set(drivername="postgresql", username=username).render_as_string(hide_password=False)


def start_services(stack, web_directory, is_seeded):
    """Start everything, register its cleanup on `stack`, and return the addresses."""
    temporary_directory = Path(stack.enter_context(TemporaryDirectory(prefix="emcee-e2e-")))
    mail_directory = temporary_directory / "mail"
    settings = stack.enter_context(create_isolated_settings())
    model_server = stack.enter_context(ModelServer())
    smtp_port = stack.enter_context(run_smtp_server(mail_directory))

    # gunicorn inherits this socket, so no other process can take the port in between.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        # Passkeys need a host name, not an IP address.
        app_url = f"http://localhost:{listener.getsockname()[1]}"
        os.environ.update(
            DATABASE_URL=settings.database_url,
            REDIS_URL=settings.redis_url,
            REDIS_PREFIX=settings.redis_prefix,
            JWT_SECRET=settings.jwt_secret.get_secret_value(),
            PUBLIC_URL=app_url,
            WEB_DIRECTORY=web_directory,
            # Each test sends its own X-Forwarded-For, so that tests share no rate limit.
            TRUSTED_PROXY_COUNT="1",
            MAIL_HOST="127.0.0.1",
            MAIL_PORT=str(smtp_port),
            MAIL_SECURITY="none",
            MAIL_USERNAME="",
            MAIL_SENDER="emcee@example.com",
            MODEL_BASE_URL=model_server.base_url,
            MODEL_NAME="test",
            MODEL_API_KEY="",
            TEST_MAIL_DIRECTORY=str(mail_directory),
        )
        prepare_database(is_seeded)
        stack.enter_context(run_web_server(listener))
    stack.enter_context(run_worker(settings.redis_prefix, temporary_directory))
    requests.get(f"{app_url}/api/v1/readiness", timeout=STARTUP_TIMEOUT_SECONDS).raise_for_status()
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
