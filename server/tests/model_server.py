"""A loopback OpenAI-compatible server, so that tests exercise the real model client.

pytest calls `ModelServer` directly. Playwright controls it over HTTP:

    POST /rules                 a `Rule` as JSON, with the same snake_case keys
    GET  /requests?marker=TEXT  the recorded request bodies whose prompt contains TEXT

A rule applies only to prompts that contain its marker, so tests can share one server.
"""

import json
import re
import threading
from contextlib import suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qs, urlsplit


@dataclass
class Rule:
    marker: str = ""
    # Text, or an object to send as JSON. None derives the reply from the prompt.
    reply: str | dict | None = None
    # Items are {"name": str, "arguments": object or raw string}.
    tool_calls: list[dict] = field(default_factory=list)
    # One of "refusal", "http_error", "cut_stream", "stream_error" and "no_tool_support".
    failure: str | None = None
    delay_seconds: float = 0
    chunk_delay_seconds: float = 0
    # The number of requests that the rule applies to. None means all.
    max_uses: int | None = None


def get_prompt_text(request_body):
    return "\n".join(message["content"] for message in request_body["messages"])


def get_prompt_data(request_body):
    return json.loads(request_body["messages"][-1]["content"])


def derive_reply(request_body):
    """Answer from the prompt alone. Return None for a structured type that it cannot derive."""
    data = get_prompt_data(request_body)
    if "response_format" in request_body:
        if request_body["response_format"]["json_schema"]["name"] != "HeatCheck":
            return None
        if re.search(r"\b(always|never)\b", data["draft"], re.IGNORECASE):
            return {"score": 0.9, "rewrite": "I’m frustrated. Can we find a plan that works?"}
        return {"score": 0.1, "rewrite": ""}
    if "request" not in data:
        return "Hello, everyone."
    if "who spoke first" in data["request"]["text"].lower():
        return f"{data['messages'][0]['author']} spoke first."
    return f"{data['request']['author']} asked, and I read {len(data['messages'])} messages."


def build_chunk(delta, finish_reason=None):
    return {"choices": [{"index": 0, "delta": delta, "finish_reason": finish_reason}]}


def build_chunks(rule, text):
    # Real services send chunks without choices, for usage and content filter results.
    yield {"choices": []}
    if rule.failure == "refusal":
        yield build_chunk({"refusal": "I cannot help with that."}, "stop")
        return
    for word in re.findall(r"\s*\S+", text):
        yield build_chunk({"content": word})
    for index, call in enumerate(rule.tool_calls):
        arguments = serialize_value(call["arguments"])
        for function in (
            {"name": call["name"], "arguments": arguments[:5]},
            {"arguments": arguments[5:]},
        ):
            yield build_chunk({"tool_calls": [{"index": index, "function": function}]})
    if rule.failure == "stream_error":
        yield {"error": {"message": "The model is overloaded."}}
    elif rule.failure != "cut_stream":
        yield build_chunk({}, "tool_calls" if rule.tool_calls else "stop")


def serialize_value(value):
    return value if isinstance(value, str) else json.dumps(value)


class ModelServer(ThreadingHTTPServer):
    """Serves on 127.0.0.1 for the duration of a `with` block."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ModelRequestHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.stopped = threading.Event()
        self._lock = threading.Lock()
        self._rules = []
        self._requests = []

    def __enter__(self):
        threading.Thread(target=self.serve_forever, args=(0.01,), daemon=True).start()
        return self

    def __exit__(self, *exception_info):
        self.stopped.set()
        self.shutdown()
        self.server_close()

    def add_rule(self, marker="", **options):
        """Add a `Rule`. The newest matching rule applies."""
        with self._lock:
            self._rules.insert(0, Rule(marker, **options))

    def get_requests(self, marker=""):
        with self._lock:
            return [body for body in self._requests if marker in get_prompt_text(body)]

    def reset_state(self):
        with self._lock:
            self._rules.clear()
            self._requests.clear()

    def record_request(self, request_body):
        """Record `request_body` and return the rule that applies to it."""
        with self._lock:
            self._requests.append(request_body)
            for rule in self._rules:
                if rule.max_uses != 0 and rule.marker in get_prompt_text(request_body):
                    if rule.max_uses is not None:
                        rule.max_uses -= 1
                    return rule
        return Rule()


class ModelRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        url = urlsplit(self.path)
        if url.path == "/requests":
            marker = parse_qs(url.query).get("marker", [""])[0]
            self.send_json(200, self.server.get_requests(marker))
        else:
            self.send_json(404, {})

    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        if self.path == "/rules":
            self.server.add_rule(**body)
            self.send_json(201, {})
        elif self.path == "/v1/chat/completions":
            # The client closes the connection when its timeout elapses.
            with suppress(ConnectionError):
                self.send_completion(body)
        else:
            self.send_json(404, {})

    def send_completion(self, request_body):
        rule = self.server.record_request(request_body)
        self.server.stopped.wait(rule.delay_seconds)
        reply = derive_reply(request_body) if rule.reply is None else rule.reply
        if rule.failure == "no_tool_support" and "tools" in request_body:
            self.send_json(400, {"error": {"message": "The model does not support tools."}})
        elif rule.failure == "http_error" or reply is None:
            self.send_json(503, {"error": {"message": "The model is unavailable."}})
        else:
            self.send_response(200)
            self.send_header("Content-Type", "text/event-stream")
            self.end_headers()
            for chunk in build_chunks(rule, serialize_value(reply)):
                self.wfile.write(f"data: {json.dumps(chunk)}\n\n".encode())
                self.server.stopped.wait(rule.chunk_delay_seconds)
            if rule.failure != "cut_stream":
                self.wfile.write(b"data: [DONE]\n\n")

    def send_json(self, status, value):
        body = json.dumps(value).encode()
        self.send_response(status)
        self.send_header("Content-Type", "application/json")
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)

    def log_message(self, *arguments):
        """Suppress the access log."""
