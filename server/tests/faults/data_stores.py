"""A PostgreSQL cluster and a Redis server that only the fault test uses."""

import os
import shutil
import signal
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

from tests.support.processes import STARTUP_TIMEOUT_SECONDS

DATABASE_ROLE = "emcee"
# PostgreSQL refuses to run as root.
SYSTEM_USER = "postgres" if os.geteuid() == 0 else None


def find_postgresql_program(name):
    """Debian keeps the server's programs out of PATH."""
    binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    return Path(binary_directory) / name


def create_cluster(directory):
    """Create a cluster in the empty `directory`."""
    if SYSTEM_USER:
        shutil.chown(directory, SYSTEM_USER)
    subprocess.run(
        [
            *(find_postgresql_program("initdb"), f"--pgdata={directory}", "--no-sync"),
            *(f"--username={DATABASE_ROLE}", "--auth=trust", "--encoding=UTF8", "--locale=C.UTF-8"),
        ],
        cwd=directory,
        user=SYSTEM_USER,
        stdout=sys.stderr,
        check=True,
    )


def run_postgresql(directory, port):
    """On exit the server stops without a checkpoint, so its next start is a crash recovery."""
    command = [
        *(find_postgresql_program("postgres"), "-D", directory, f"--port={port}"),
        # The operating system does not crash, so its page cache is as good as the disk.
        *("--listen_addresses=127.0.0.1", "--unix_socket_directories=", "--fsync=off"),
    ]
    probe = [find_postgresql_program("pg_isready"), "--host=127.0.0.1", f"--port={port}"]
    return _run_server(command, probe, signal.SIGQUIT, cwd=directory, user=SYSTEM_USER)


def run_redis(directory, port):
    """Nothing is persisted, so each start has no keys."""
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    probe = ["redis-cli", "-h", "127.0.0.1", "-p", str(port), "ping"]
    return _run_server(command, probe, signal.SIGKILL, cwd=directory)


@contextmanager
def _run_server(command, probe, stop_signal, **options):
    with subprocess.Popen(
        command, stdin=subprocess.DEVNULL, stdout=sys.stderr, **options
    ) as server:
        try:
            deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
            while subprocess.run(probe, capture_output=True).returncode != 0:
                if server.poll() is not None or time.monotonic() > deadline:
                    raise RuntimeError(f"{command[0]} did not start")
                time.sleep(0.1)
            yield
        finally:
            server.send_signal(stop_signal)
