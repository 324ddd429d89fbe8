"""Clients that call the application as a user's device does."""

from concurrent.futures import ThreadPoolExecutor
from contextvars import Context
from threading import Barrier
from uuid import uuid4

from flask import current_app

from emcee_server.accounts.sessions import start_session
from emcee_server.blueprints import API_PREFIX
from emcee_server.database import db
from emcee_server.realtime import socketio


def run_isolated(function, *args, **kwargs):
    """Commit the test's rows, call `function` outside the test's app context, then reload them."""
    db.session.commit()
    try:
        return Context().run(function, *args, **kwargs)
    finally:
        db.session.expire_all()


def run_concurrently(functions):
    """Call each function in its own thread and app context, all at once. Return their results."""
    app = current_app._get_current_object()
    barrier = Barrier(len(functions))

    def run_function(function):
        with app.app_context():
            barrier.wait()
            return function()

    db.session.commit()
    with ThreadPoolExecutor(len(functions)) as executor:
        results = list(executor.map(run_function, functions))
    db.session.expire_all()
    return results


class ApiClient:
    """An HTTP client with a session of `user`, or signed out. Paths omit /api/v1."""

    def __init__(self, user=None, *, token=None):
        self.token = start_session(user.id) if user else token
        self._client = current_app.test_client()

    def request(self, method, path, json=None, headers=None, **kwargs):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        if json is not None:
            kwargs["json"] = json
        return run_isolated(
            self._client.open,
            API_PREFIX + path,
            method=method,
            headers=authorization | (headers or {}),
            **kwargs,
        )

    def get(self, path, **query):
        return self.request("GET", path, query_string=query or None)

    def post(self, path, json=None, **kwargs):
        return self.request("POST", path, json, **kwargs)

    def put(self, path, json=None, **kwargs):
        return self.request("PUT", path, json, **kwargs)

    def patch(self, path, json=None):
        return self.request("PATCH", path, json)

    def delete(self, path, json=None):
        return self.request("DELETE", path, json)


class SocketClient:
    """A connected socket with a session of `user`, or with `token`."""

    def __init__(self, user=None, *, token=None):
        self.token = start_session(user.id) if user else token
        self._client = run_isolated(
            socketio.test_client, current_app._get_current_object(), auth={"token": self.token}
        )

    @property
    def is_connected(self):
        return bool(self._client.is_connected())

    def emit(self, name, payload):
        """Return the acknowledgement: {"ok", "data"} or {"ok", "error"}."""
        return run_isolated(self._client.emit, name, payload, callback=True)

    def send_message(self, chat, text="Hello", **fields):
        payload = {"chatId": str(chat.id), "clientId": str(uuid4()), "text": text}
        return self.emit("message:send", payload | fields)

    def get_events(self, name=None):
        """Return the payloads of the `name` events so far, or all (name, payload) pairs."""
        events = [(event["name"], event["args"][0]) for event in self._client.queue]
        return [payload for event_name, payload in events if event_name == name] if name else events
