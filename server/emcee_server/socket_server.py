"""The Socket.IO boundary: the handshake, and one authenticated transaction per client event."""

from collections.abc import Iterable
from functools import partial
from threading import BoundedSemaphore
from typing import Any, Literal
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, session
from flask_socketio import join_room
from socketio import Manager, RedisManager
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError

from emcee_server.accounts.authentication import authenticate_session, authenticate_token
from emcee_server.accounts.sessions import SESSION_ENDED
from emcee_server.database import db
from emcee_server.error_handling import convert_exception
from emcee_server.errors import UnavailableError
from emcee_server.realtime import (
    CLIENT_EVENTS,
    ClientEvent,
    get_session_room,
    get_user_room,
    socketio,
)
from emcee_server.settings import Settings

AsyncMode = Literal["gevent", "threading"]

MAX_CONCURRENT_EVENTS = 200
_event_slots = BoundedSemaphore(MAX_CONCURRENT_EVENTS)


class SessionManager(Manager):  # type: ignore[misc]
    """Disconnects this process's sockets of a session after delivering `session:ended`."""

    def emit(self, event: str, data: object, namespace: str, **kwargs: Any) -> None:
        super().emit(event, data, namespace=namespace, **kwargs)
        if event == SESSION_ENDED.name:
            for socket_id, _ in list(self.get_participants(namespace, kwargs["room"])):
                self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)


class RedisSessionManager(RedisManager, SessionManager):  # type: ignore[misc]
    """Relays each emit to every process, where `SessionManager` delivers it."""


def init_socket_server(
    app: Flask, settings: Settings, async_mode: AsyncMode, has_message_queue: bool
) -> None:
    manager = (
        RedisSessionManager(settings.redis_url, channel=f"{settings.redis_prefix}.socketio")
        if has_message_queue
        else SessionManager()
    )
    socketio.init_app(  # type: ignore[call-arg]
        app,
        async_mode=async_mode,
        client_manager=manager,
        transports=["websocket"],
        cors_allowed_origins=settings.browser_origins,
    )
    app.wsgi_app = _decline_compression(app.wsgi_app)  # type: ignore[method-assign, assignment]
    socketio.on_event("connect", _accept_connection)
    for name, client_event in CLIENT_EVENTS.items():
        socketio.on_event(name, partial(_acknowledge_event, client_event))


def _decline_compression(application: WSGIApplication) -> WSGIApplication:
    """simple-websocket accepts compression if it is offered, which doubles a socket's memory."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return application(environ, start_response)

    return handle_request


def _accept_connection(auth: object) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        caller = authenticate_token(token if isinstance(token, str) else None)
    except Exception as exception:
        error = convert_exception(exception)
        raise HandshakeRefusedError(error.code, error.to_dict()) from exception
    session["session_id"] = caller.session_id
    join_room(get_user_room(caller.user_id))
    join_room(get_session_room(caller.session_id))


def _acknowledge_event(event: ClientEvent, payload: object = None, *_: object) -> dict[str, Any]:
    if not _event_slots.acquire(blocking=False):
        error = UnavailableError("server_busy", "Too many events are in progress. Retry later.")
        return {"ok": False, "error": error.to_dict()}
    try:
        return {"ok": True, "data": _run_event(event, payload)}
    except Exception as exception:
        return {"ok": False, "error": convert_exception(exception).to_dict()}
    finally:
        _event_slots.release()


def _run_event(event: ClientEvent, payload: Any) -> object:
    authenticate_session(session["session_id"])
    result = event.handler(event.request_schema.load(payload))
    data = event.response_schema.dump(result) if event.response_schema else None
    db.session.commit()
    return data
