"""Serves the exported web app from WEB_DIRECTORY."""

from pathlib import Path

from flask import Flask, Response, abort, send_from_directory
from werkzeug.exceptions import NotFound

from emcee_server.blueprints import allow_signed_out

_HASHED_FILE_PREFIXES = ("_expo/static/", "assets/")
_HASHED_FILE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60
_NON_PAGE_PREFIXES = ("api/", ".well-known/", *_HASHED_FILE_PREFIXES)

# The token is in local storage, so only the app's own scripts may run. react-native-web needs
# inline styles, and picked or recorded media is read through blob: and data: URLs.
_CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'self'",
        "style-src 'self' 'unsafe-inline'",
        "img-src 'self' blob: data:",
        "media-src 'self' blob: data:",
        "font-src 'self' data:",
        "connect-src 'self' blob: data:",
        "object-src 'none'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
    ]
)


def register_web_app(app: Flask, web_directory: Path) -> None:
    directory = web_directory.resolve()

    @app.get("/")
    @app.get("/<path:path>")
    @allow_signed_out
    def serve_web_app(path: str = "index.html") -> Response:
        max_age = _HASHED_FILE_MAX_AGE_SECONDS if path.startswith(_HASHED_FILE_PREFIXES) else None
        try:
            response = send_from_directory(directory, path, max_age=max_age)
        except NotFound:
            if path.startswith(_NON_PAGE_PREFIXES):
                abort(404)
            response = send_from_directory(directory, "index.html")
        response.headers["Content-Security-Policy"] = _CONTENT_SECURITY_POLICY
        return response
