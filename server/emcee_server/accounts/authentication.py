"""Identifies the caller of an HTTP request or a socket event."""

from dataclasses import dataclass
from uuid import UUID

from flask import current_app, g, request
from sqlalchemy import bindparam, select

from emcee_server.accounts.models import User, UserSession
from emcee_server.accounts.sessions import decode_session_id
from emcee_server.blueprints import is_signed_out_allowed
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.errors import UnauthorizedError

SELECT_SESSION_USER_ID = select(UserSession.user_id).where(
    UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now")
)


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    session_id: UUID


def authenticate_request() -> None:
    """Require a bearer token for every route that is not marked with `allow_signed_out`."""
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if not is_signed_out_allowed(current_app.view_functions[request.endpoint]):
        authenticate_token(request.authorization.token if request.authorization else None)


def authenticate_token(token: str | None) -> Caller:
    session_id = decode_session_id(token) if token else None
    if session_id is None:
        raise UnauthorizedError("unauthorized", "The token is missing, invalid or expired.")
    return authenticate_session(session_id)


def authenticate_session(session_id: UUID) -> Caller:
    parameters = {"session_id": session_id, "now": get_current_time()}
    user_id = db.session.connection().scalar(SELECT_SESSION_USER_ID, parameters)
    if user_id is None:
        raise UnauthorizedError("unauthorized", "The session has ended.")
    g.caller = Caller(user_id, session_id)
    return get_caller()


def get_caller() -> Caller:
    caller: Caller = g.caller
    return caller


def get_current_user_id() -> UUID:
    return get_caller().user_id


def get_current_user() -> User:
    return db.session.get_one(User, get_current_user_id())
