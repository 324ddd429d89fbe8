"""The deployment that `npm run test:faults` disrupts.

It prints its web ports and members as one JSON line. It then reads `stop SERVICE` and
`start SERVICE` lines, prints `"done"` after each, and removes everything at the end of its input.
"""

import json
import os
import signal
import sys
from contextlib import ExitStack
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import flask_migrate

from emcee_server.accounts.sessions import start_session
from emcee_server.database import db
from emcee_server.jobs.definitions import JobQueue
from emcee_server.production import create_production_app
from emcee_server.settings import Settings
from tests.factories import create_chat, create_user
from tests.faults.data_stores import DATABASE_ROLE, create_cluster, run_postgresql, run_redis
from tests.model_server import ModelServer
from tests.support.environment import build_environment
from tests.support.processes import find_free_port, run_celery, run_gunicorn, run_module

CHAT_COUNT = 4
MEMBER_NAMES = ["Sam", "Noor", "Theo"]
# faults/workload.ts puts it in the requests whose reply must fail.
MODEL_FAILURE_MARKER = "cut the stream"


class Service:
    """A process that runs inside the context manager that `run_process` returns."""

    def __init__(self, run_process):
        self._run_process = run_process
        self._exit_stack = ExitStack()

    def start(self):
        self._exit_stack.enter_context(self._run_process())

    def stop(self):
        self._exit_stack.close()


def create_chats():
    flask_migrate.upgrade()
    chats = []
    for _ in range(CHAT_COUNT):
        users = [create_user(name) for name in MEMBER_NAMES]
        members = [{"userId": str(user.id), "token": start_session(user.id)} for user in users]
        chats.append({"chatId": str(create_chat(*users).id), "members": members})
    db.session.commit()
    return chats


def start_model_server(exit_stack):
    model_server = exit_stack.enter_context(ModelServer())
    reply = "This reply streams for long enough to be interrupted."
    model_server.add_rule(reply=reply, chunk_delay_seconds=0.2)
    model_server.add_rule(MODEL_FAILURE_MARKER, reply=reply, failure="cut_stream")
    return model_server


def start_deployment(exit_stack):
    """Return the running services by name, and what a client needs to connect."""
    directory = Path(exit_stack.enter_context(TemporaryDirectory()))
    cluster_directory = exit_stack.enter_context(TemporaryDirectory())
    database_port, redis_port, *web_ports = (find_free_port() for _ in range(4))
    settings = Settings(
        database_url=f"postgresql://{DATABASE_ROLE}@127.0.0.1:{database_port}/postgres",
        redis_url=f"redis://127.0.0.1:{redis_port}",
        jwt_secret=uuid4().hex * 2,
        public_url="http://localhost",
    )
    os.environ.update(
        build_environment(settings),
        ATTACHMENT_DIRECTORY=str(directory / "attachments"),
        MODEL_BASE_URL=start_model_server(exit_stack).base_url,
        MODEL_NAME="test",
    )
    services = {}

    def start_service(name, *command):
        services[name] = Service(partial(*command))
        exit_stack.callback(services[name].stop)
        services[name].start()

    create_cluster(cluster_directory)
    start_service("postgresql", run_postgresql, cluster_directory, database_port)
    start_service("redis", run_redis, directory, redis_port)
    with create_production_app().app_context():
        chats = create_chats()
    scheduler_arguments = ["--app=worker:celery_app", "beat", f"--schedule={directory}/schedule"]
    start_service("scheduler", run_module, "celery", *scheduler_arguments)
    start_service("deadlineWorker", run_celery, settings, JobQueue.DEADLINES)
    start_service("slowWorker", run_celery, settings, JobQueue.SLOW)
    start_service("firstWeb", run_gunicorn, web_ports[0])
    start_service("secondWeb", run_gunicorn, web_ports[1])
    return services, {"webPorts": web_ports, "chats": chats}


def main():
    # The default action would skip the cleanup and leave every child process running.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with ExitStack() as exit_stack:
        services, description = start_deployment(exit_stack)
        print(json.dumps(description), flush=True)
        for line in sys.stdin:
            action, name = line.split()
            {"start": services[name].start, "stop": services[name].stop}[action]()
            print(json.dumps("done"), flush=True)


if __name__ == "__main__":
    main()
