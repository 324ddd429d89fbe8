"""The session of each socket of this process. A socket is disconnected when its session ends."""

import logging
from typing import Any
from uuid import UUID

from flask import Flask
from socketio import Manager, RedisManager

from emcee_server.accounts.sessions import SESSION_ENDED, emit_session_end, find_ended_session_ids
from emcee_server.realtime import socketio

logger = logging.getLogger(__name__)

SESSION_CHECK_INTERVAL_SECONDS = 10

session_ids_by_socket_id: dict[str, UUID] = {}


class SessionManager(Manager):  # type: ignore[misc]
    """Disconnects this process's sockets of a session after delivering `session:ended`."""

    def emit(self, event: str, data: object, namespace: str, **kwargs: Any) -> None:
        super().emit(event, data, namespace=namespace, **kwargs)
        if event == SESSION_ENDED.name:
            for socket_id, _ in list(self.get_participants(namespace, kwargs["room"])):
                self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)


class RedisSessionManager(RedisManager, SessionManager):  # type: ignore[misc]
    """Relays each emit to every process, where `SessionManager` delivers it."""


def disconnect_ended_sessions() -> None:
    """Cover a session that expired, or whose `session:ended` Redis did not relay."""
    for session_id in find_ended_session_ids(set(session_ids_by_socket_id.values())):
        emit_session_end(session_id)


def check_sessions_periodically(app: Flask) -> None:
    while True:
        socketio.sleep(SESSION_CHECK_INTERVAL_SECONDS)
        try:
            with app.app_context():
                disconnect_ended_sessions()
        except Exception:
            logger.exception("The check of the sockets' sessions failed")
