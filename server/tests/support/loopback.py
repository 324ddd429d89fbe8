"""Loopback HTTP/1.1 and HTTP/2 servers that answer through a function of the request."""

import json
import socket
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded
from werkzeug import Request, Response
from werkzeug.serving import make_server


@dataclass
class RecordedRequest:
    path: str
    headers: dict
    body: bytes = b""

    @property
    def json(self):
        return json.loads(self.body)


@contextmanager
def run_server(server):
    Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
    try:
        yield f"http://127.0.0.1:{server.server_address[1]}"
    finally:
        server.shutdown()
        server.server_close()


def serve_http(respond):
    """Context manager of the base URL. `respond(RecordedRequest)` returns (status, JSON body)."""

    @Request.application
    def application(request):
        headers = {name.lower(): value for name, value in request.headers}
        status, body = respond(RecordedRequest(request.path, headers, request.get_data()))
        return Response(json.dumps(body), status, content_type="application/json")

    return run_server(make_server("127.0.0.1", 0, application, threaded=True))


def serve_http2(respond):
    """Like `serve_http`, for a client that starts with HTTP/2. A body of None is empty."""

    class Handler(BaseRequestHandler):
        def handle(self):
            connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
            connection.initiate_connection()
            requests = {}
            with suppress(ConnectionError):
                while data := self.request.recv(65536):
                    for event in connection.receive_data(data):
                        handle_http2_event(connection, event, requests, respond)
                    self.request.sendall(connection.data_to_send())

    server = ThreadingTCPServer(("127.0.0.1", 0), Handler)
    server.daemon_threads = True
    return run_server(server)


def handle_http2_event(connection, event, requests, respond):
    if isinstance(event, RequestReceived):
        headers = dict(event.headers)
        requests[event.stream_id] = RecordedRequest(headers[":path"], headers)
    elif isinstance(event, DataReceived):
        requests[event.stream_id].body += event.data
    elif isinstance(event, StreamEnded):
        status, body = respond(requests[event.stream_id])
        connection.send_headers(event.stream_id, [(":status", str(status))])
        content = b"" if body is None else json.dumps(body).encode()
        connection.send_data(event.stream_id, content, end_stream=True)


@contextmanager
def serve_nothing():
    """Context manager of the base URL of a port that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
