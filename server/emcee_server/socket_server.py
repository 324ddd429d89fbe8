"""The Socket.IO boundary: the handshake, and one authenticated transaction per client event."""

from collections.abc import Iterable
from functools import partial
from threading import BoundedSemaphore
from typing import Any, Literal
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from socketio import Server
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError

from emcee_server.accounts.authentication import authenticate_session, authenticate_token
from emcee_server.database import db
from emcee_server.error_handling import convert_exception
from emcee_server.errors import UnauthorizedError, UnavailableError
from emcee_server.realtime import (
    CLIENT_EVENTS,
    ClientEvent,
    get_session_room,
    get_user_room,
    socketio,
)
from emcee_server.settings import Settings
from emcee_server.socket_sessions import (
    RedisSessionManager,
    SessionManager,
    check_sessions_periodically,
    session_ids_by_socket_id,
)

AsyncMode = Literal["gevent", "threading"]

MAX_CONCURRENT_EVENTS = 200
_event_slots = BoundedSemaphore(MAX_CONCURRENT_EVENTS)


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
    server: Server = socketio.server  # type: ignore[attr-defined]
    # `socketio.on_event` would build a request context for each event, which none needs.
    server.on("connect", partial(_accept_connection, app, server))
    server.on("disconnect", _remove_connection)
    for name, client_event in CLIENT_EVENTS.items():
        server.on(name, partial(_acknowledge_event, app, client_event))
    if async_mode == "gevent":
        socketio.start_background_task(check_sessions_periodically, app)


def _decline_compression(application: WSGIApplication) -> WSGIApplication:
    """simple-websocket accepts compression if it is offered, which doubles a socket's memory."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return application(environ, start_response)

    return handle_request


def _accept_connection(
    app: Flask, server: Server, socket_id: str, _environ: WSGIEnvironment, auth: object
) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        with app.app_context():
            caller = authenticate_token(token if isinstance(token, str) else None)
    except Exception as exception:
        error = convert_exception(exception)
        raise HandshakeRefusedError(error.code, error.to_dict()) from exception
    server.enter_room(socket_id, get_user_room(caller.user_id))
    server.enter_room(socket_id, get_session_room(caller.session_id))
    session_ids_by_socket_id[socket_id] = caller.session_id


def _remove_connection(socket_id: str, _reason: str) -> None:
    session_ids_by_socket_id.pop(socket_id, None)


def _acknowledge_event(
    app: Flask, event: ClientEvent, socket_id: str, payload: object = None, *_: object
) -> dict[str, Any]:
    if not _event_slots.acquire(blocking=False):
        error = UnavailableError("server_busy", "Too many events are in progress. Retry later.")
        return {"ok": False, "error": error.to_dict()}
    try:
        with app.app_context():
            return {"ok": True, "data": _run_event(event, socket_id, payload)}
    except Exception as exception:
        return {"ok": False, "error": convert_exception(exception).to_dict()}
    finally:
        _event_slots.release()


def _run_event(event: ClientEvent, socket_id: str, payload: Any) -> object:
    session_id = session_ids_by_socket_id.get(socket_id)
    if session_id is None:
        raise UnauthorizedError("unauthorized", f"Socket {socket_id} has disconnected.")
    arguments = event.request_schema.load(payload)
    if event.fast_handler and (result := event.fast_handler(session_id, arguments)):
        return result
    authenticate_session(session_id)
    data = event.serialize_result(event.handler(arguments))
    db.session.commit()
    return data
