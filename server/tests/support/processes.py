"""The production web server and workers as child processes. They read `os.environ`."""

import os
import secrets
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import requests

from emcee_server.jobs.service import get_queue_name

STARTUP_TIMEOUT_SECONDS = 120
PORT_RELEASE_TIMEOUT_SECONDS = 10
# Below the ephemeral range, so that no outgoing connection takes the port of a stopped server.
SERVER_PORTS = range(10_000, 30_000)


def find_free_port():
    while True:
        port = secrets.choice(SERVER_PORTS)
        with suppress(OSError), socket.create_server(("127.0.0.1", port)):
            return port


def create_listener(port):
    """Retry while the port is in use: a killed gunicorn's worker can outlive it for a moment."""
    deadline = time.monotonic() + PORT_RELEASE_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with suppress(OSError):
            return socket.create_server(("127.0.0.1", port))
        time.sleep(0.05)
    raise TimeoutError(f"Port {port} is still in use")


@contextmanager
def run_module(*arguments, pass_fds=()):
    """Run `python -m` in a process group of its own, and send the group SIGKILL on exit."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        stdin=subprocess.DEVNULL,
        stdout=sys.stderr,
        pass_fds=pass_fds,
        start_new_session=True,
    )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_gunicorn(port=0, application="wsgi:app"):
    """Yield the address of a ready web server."""
    with create_listener(port) as listener:
        descriptor = listener.fileno()
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        with run_module(
            "gunicorn", f"--bind=fd://{descriptor}", application, pass_fds=[descriptor]
        ):
            # From here only gunicorn holds the socket, so its exit refuses connections.
            listener.close()
            response = requests.get(f"{url}/api/v1/readiness", timeout=STARTUP_TIMEOUT_SECONDS)
            response.raise_for_status()
            yield url


@contextmanager
def run_celery(settings, *queues, concurrency=8, has_beat=False):
    queue_names = ",".join(get_queue_name(settings.redis_prefix, queue) for queue in queues)
    with TemporaryDirectory() as directory:
        arguments = [
            *("--app=worker:celery_app", "--quiet", "worker", "--pool=threads"),
            *("--without-gossip", "--without-mingle", f"--concurrency={concurrency}"),
            f"--queues={queue_names}",
        ]
        if has_beat:
            arguments += ["--beat", f"--schedule={Path(directory) / 'schedule'}"]
        with run_module("celery", *arguments):
            yield
