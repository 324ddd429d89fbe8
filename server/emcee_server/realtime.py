"""Declarations of socket events. Their schemas become components of the OpenAPI file."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from flask_socketio import SocketIO
from marshmallow import Schema

from emcee_server.database import run_after_commit

socketio = SocketIO()

ClientEventHandler = Callable[[dict[str, Any]], object]
SerializedPayload = dict[str, Any]
# Takes the socket's session id, which it must check itself. None leaves the event to the handler.
FastEventHandler = Callable[[UUID, dict[str, Any]], SerializedPayload | None]


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


@dataclass(frozen=True)
class ServerEvent:
    name: str
    schema: Schema

    def emit_after_commit(self, user_ids: Iterable[UUID], payload: object) -> None:
        """Serialize `payload` now, and send it to the users if the transaction commits."""
        rooms = [get_user_room(user_id) for user_id in user_ids]
        data = self.schema.dump(payload)
        run_after_commit(lambda: emit_to_rooms(self.name, data, rooms))

    def emit_now(self, user_ids: Iterable[UUID], payload: object) -> SerializedPayload:
        """Send a `payload` that is transient or already committed, and return what was sent."""
        rooms = [get_user_room(user_id) for user_id in user_ids]
        data: SerializedPayload = self.schema.dump(payload)
        emit_to_rooms(self.name, data, rooms)
        return data


@dataclass(frozen=True)
class ClientEvent:
    request_schema: Schema
    response_schema: Schema | None
    handler: ClientEventHandler
    fast_handler: FastEventHandler | None

    def serialize_result(self, result: object) -> object:
        return self.response_schema.dump(result) if self.response_schema else None


SERVER_EVENTS: dict[str, ServerEvent] = {}
CLIENT_EVENTS: dict[str, ClientEvent] = {}


def emit_to_rooms(name: str, data: object, rooms: list[str]) -> None:
    # Socket.IO treats an empty list of rooms as a broadcast to every client.
    if rooms:
        socketio.emit(name, data, to=rooms)  # type: ignore[arg-type]


def define_server_event(name: str, schema: type[Schema]) -> ServerEvent:
    SERVER_EVENTS[name] = ServerEvent(name, schema())
    return SERVER_EVENTS[name]


def handle_client_event(
    name: str,
    request_schema: type[Schema],
    response_schema: type[Schema] | None = None,
    fast_handler: FastEventHandler | None = None,
) -> Callable[[ClientEventHandler], ClientEventHandler]:
    """Register a handler that gets the validated payload of a signed-in caller."""

    def register_handler(handler: ClientEventHandler) -> ClientEventHandler:
        CLIENT_EVENTS[name] = ClientEvent(
            request_schema(), response_schema() if response_schema else None, handler, fast_handler
        )
        return handler

    return register_handler
