"""The production web server and workers as child processes, and a real socket client."""

import socket
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import requests
import socketio

from emcee_server.jobs.service import get_queue_name
from tests.end_to_end.__main__ import STARTUP_TIMEOUT_SECONDS, run_module


def build_environment(settings):
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_PREFIX": settings.redis_prefix,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "MAIL_HOST": "127.0.0.1",
        "MAIL_SENDER": "emcee@example.com",
    }


@contextmanager
def run_gunicorn():
    """Yield the address of a ready web server. Leaving the block sends it SIGKILL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        descriptor = listener.fileno()
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        with run_module("gunicorn", f"--bind=fd://{descriptor}", "wsgi:app", pass_fds=[descriptor]):
            requests.get(f"{url}/api/v1/health", timeout=STARTUP_TIMEOUT_SECONDS)
            yield url


@contextmanager
def run_celery(settings, queue, *, concurrency=8, has_beat=False):
    """Run a worker for `queue`. Leaving the block sends it SIGKILL."""
    with TemporaryDirectory() as directory:
        arguments = [
            *("--app=worker:celery_app", "--quiet", "worker", "--pool=threads"),
            *("--without-gossip", "--without-mingle", f"--concurrency={concurrency}"),
            f"--queues={get_queue_name(settings.redis_prefix, queue)}",
        ]
        if has_beat:
            arguments += ["--beat", f"--schedule={Path(directory) / 'schedule'}"]
        with run_module("celery", *arguments):
            yield


def connect_socket(url, token, on_game_state):
    client = socketio.Client(reconnection=False, websocket_extra_options={"suppress_origin": True})
    client.on("game:state", on_game_state)
    client.connect(url, auth={"token": token}, transports=["websocket"], wait_timeout=30)
    return client
