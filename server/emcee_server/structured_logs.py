"""One JSON object per log line, with the request's id and none of the users' data."""

import json
import logging
import re
import time
import traceback
from datetime import UTC, datetime
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-Id"
_REQUEST_ID_PATTERN = re.compile(r"[\w-]{1,64}", re.ASCII)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": _get_message(record),
            "requestId": g.get("request_id") if has_app_context() else None,
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            # The exception's message is omitted, because it can quote a row or a model's output.
            entry["exception"] = type(record.exc_info[1]).__name__
            entry["traceback"] = "".join(traceback.format_tb(record.exc_info[2]))
        return json.dumps(entry)


def _get_message(record: logging.LogRecord) -> str:
    # With an exception, Celery logs its message, and Flask and gunicorn log the request's URL.
    if record.exc_info and not record.name.startswith("emcee_server."):
        return "exception"
    return record.getMessage()


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    # Libraries stay at WARNING: at INFO, the HTTP client logs URLs that hold device tokens.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("emcee_server").setLevel(logging.INFO)
    # This logger does not propagate, and its own handler writes plain text.
    logging.getLogger("gunicorn.error").handlers = [handler]


def register_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_request)


def _start_request() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    is_valid = _REQUEST_ID_PATTERN.fullmatch(proxy_request_id)
    g.request_id = proxy_request_id if is_valid else uuid4().hex
    g.request_start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    fields = {
        "method": request.method,
        # The pattern, not the URL, which can hold an invite code, a search or a signature.
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.request_start_time) * 1000, 1),
    }
    logger.info("request", extra={"fields": fields})
    response.headers[REQUEST_ID_HEADER] = g.request_id
    return response
