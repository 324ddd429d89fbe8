"""A socket client for tests and benchmarks that run against a real web server."""

import socketio


def connect_socket(url, token, on_game_state):
    client = socketio.Client(reconnection=False, websocket_extra_options={"suppress_origin": True})
    client.on("game:state", on_game_state)
    client.connect(url, auth={"token": token}, transports=["websocket"], wait_timeout=30)
    return client
