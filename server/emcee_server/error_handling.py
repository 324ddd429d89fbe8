"""Conversion of any exception into the API's error, for HTTP and for socket events."""

import logging
from http import HTTPStatus

from flask import Flask, Response, jsonify
from marshmallow import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from emcee_server.errors import ApiError, InternalError, InvalidInputError, UnavailableError

logger = logging.getLogger(__name__)


def convert_exception(exception: Exception) -> ApiError:
    # Flask wraps an exception from an `after_request` function, such as a failed commit.
    exception = getattr(exception, "original_exception", None) or exception
    if isinstance(exception, ApiError):
        return exception
    # webargs wraps a ValidationError in an HTTPException with the attribute `exc`.
    cause = getattr(exception, "exc", exception)
    if isinstance(cause, ValidationError):
        return InvalidInputError(
            "invalid_input", "The request failed validation.", {"fields": cause.messages}
        )
    if isinstance(exception, HTTPException):
        status = HTTPStatus(exception.code or HTTPStatus.INTERNAL_SERVER_ERROR)
        error = ApiError(status.name.lower(), exception.description or status.phrase)
        error.status = status
        return error
    if isinstance(exception, OperationalError | PoolTimeoutError):
        logger.warning("The database is unavailable: %s", type(exception).__name__)
        return UnavailableError("server_busy", "The database is unavailable. Retry later.")
    logger.error("Unhandled exception", exc_info=exception)
    return InternalError("internal_server_error", "The server failed to handle the request.")


def register_error_handlers(app: Flask) -> None:
    def build_error_response(exception: Exception) -> tuple[Response, int]:
        error = convert_exception(exception)
        return jsonify(error.to_dict()), error.status

    app.register_error_handler(HTTPException, build_error_response)
    app.register_error_handler(Exception, build_error_response)
