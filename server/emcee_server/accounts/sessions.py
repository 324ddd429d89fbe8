"""Sessions and the JWTs that name them."""

from datetime import timedelta
from uuid import UUID

import jwt
from jwt.types import Options
from sqlalchemy import ARRAY, Uuid, any_, literal, select

from emcee_server.accounts.models import UserSession
from emcee_server.accounts.schemas import EndedSessionSchema
from emcee_server.accounts.signals import session_starting
from emcee_server.clock import get_current_time
from emcee_server.database import db, run_after_commit
from emcee_server.errors import NotFoundError
from emcee_server.realtime import define_server_event, emit_to_rooms, get_session_room
from emcee_server.settings import get_settings

SESSION_DURATION = timedelta(days=30)
_ALGORITHM = "HS256"
# `iat` only tells the app when to renew; checking it would fail on clock skew between hosts.
_DECODE_OPTIONS: Options = {"require": ["exp", "sid"], "verify_iat": False}

SESSION_ENDED = define_server_event("session:ended", EndedSessionSchema)


def start_session(user_id: UUID, device_name: str | None = None) -> str:
    """Create a session and return its token."""
    session_starting.send(user_id)
    session = UserSession(
        user_id=user_id, device_name=device_name, expires_at=get_current_time() + SESSION_DURATION
    )
    db.session.add(session)
    db.session.flush()
    return _encode_token(session)


def renew_session(session_id: UUID) -> str:
    session = db.session.get_one(UserSession, session_id)
    session.expires_at = get_current_time() + SESSION_DURATION
    return _encode_token(session)


def end_session(session_id: UUID) -> None:
    """Revoke the session's tokens and disconnect its sockets on every process."""
    db.session.delete(db.session.get_one(UserSession, session_id))
    run_after_commit(lambda: emit_session_end(session_id))


def emit_session_end(session_id: UUID) -> None:
    data = SESSION_ENDED.schema.dump({"session_id": session_id})
    emit_to_rooms(SESSION_ENDED.name, data, [get_session_room(session_id)])


def find_ended_session_ids(session_ids: set[UUID]) -> set[UUID]:
    """Return those of `session_ids` that were revoked or have expired."""
    select_valid_ids = select(UserSession.id).where(
        UserSession.id == any_(literal(list(session_ids), ARRAY(Uuid))),
        UserSession.expires_at > get_current_time(),
    )
    return session_ids - set(db.session.scalars(select_valid_ids))


def list_sessions(user_id: UUID) -> list[UserSession]:
    """Return the user's unexpired sessions, newest first."""
    return list(
        db.session.scalars(
            select(UserSession)
            .where(UserSession.user_id == user_id, UserSession.expires_at > get_current_time())
            .order_by(UserSession.created_at.desc())
        )
    )


def end_own_session(user_id: UUID, session_id: UUID) -> None:
    session = db.session.get(UserSession, session_id, with_for_update=True)
    if session is None or session.user_id != user_id:
        raise NotFoundError("not_found", f"The caller has no session {session_id}.")
    end_session(session_id)


def decode_session_id(token: str) -> UUID | None:
    """Return the session that `token` names, or None if it is malformed, forged or expired."""
    try:
        claims = jwt.decode(token, _load_key(), [_ALGORITHM], options=_DECODE_OPTIONS)
    except (jwt.InvalidTokenError, UnicodeEncodeError):
        return None
    return UUID(claims["sid"])


def _encode_token(session: UserSession) -> str:
    claims = {
        "sub": str(session.user_id),
        "sid": str(session.id),
        "iat": get_current_time(),
        "exp": session.expires_at,
    }
    return jwt.encode(claims, _load_key(), _ALGORITHM)


def _load_key() -> jwt.Key:
    return jwt.Key.load(get_settings().jwt_secret.get_secret_value(), _ALGORITHM)
