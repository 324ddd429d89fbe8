from datetime import timedelta

import jwt
import time_machine

from emcee_server.accounts.models import UserSession
from emcee_server.accounts.sessions import SESSION_DURATION, decode_session_id
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.socket_sessions import disconnect_ended_sessions
from tests.support.clients import ApiClient, SocketClient


def test_sign_out_revokes_the_token(sam):
    client = ApiClient(sam)

    client.delete("/auth/session")

    assert client.get("/me").status_code == 401


def test_sign_out_disconnects_only_that_sessions_sockets(sam):
    client = ApiClient(sam)
    same_device, other_device = SocketClient(token=client.token), SocketClient(sam)

    client.delete("/auth/session")

    assert (same_device.is_connected, other_device.is_connected) == (False, True)


def test_session_check_disconnects_a_socket_that_missed_its_revocation(sam):
    revoked_device, other_device = SocketClient(sam), SocketClient(sam)
    db.session.delete(db.session.get(UserSession, decode_session_id(revoked_device.token)))

    disconnect_ended_sessions()

    assert (revoked_device.is_connected, other_device.is_connected) == (False, True)


def test_session_check_disconnects_a_socket_of_an_expired_session(sam):
    device = SocketClient(sam)

    with time_machine.travel(get_current_time() + SESSION_DURATION + timedelta(seconds=1)):
        disconnect_ended_sessions()

    assert not device.is_connected


def test_token_expires(sam):
    client = ApiClient(sam)

    with time_machine.travel(get_current_time() + SESSION_DURATION + timedelta(seconds=1)):
        assert client.get("/me").status_code == 401


def test_renewed_token_outlives_the_original(sam):
    client = ApiClient(sam)
    start_time = get_current_time()
    with time_machine.travel(start_time + SESSION_DURATION / 2):
        renewed_token = client.post("/auth/session/renewal").json["token"]

    with time_machine.travel(start_time + SESSION_DURATION + timedelta(days=1)):
        assert ApiClient(token=renewed_token).get("/me").status_code == 200


def test_token_signed_with_another_key_is_refused(sam):
    claims = jwt.decode(ApiClient(sam).token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("x" * 64, "HS256"), "HS256")

    assert ApiClient(token=token).get("/me").status_code == 401
