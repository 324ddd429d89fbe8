"""Errors that reach the client as `{code, message, details}`. The app translates `code`."""

from http import HTTPStatus
from typing import Any


class ApiError(Exception):
    status = HTTPStatus.BAD_REQUEST

    def __init__(self, code: str, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}

    def to_dict(self) -> dict[str, Any]:
        return {"code": self.code, "message": self.message, "details": self.details}


class UnauthorizedError(ApiError):
    """The app signs the user out on this status, so it is only for a missing or ended session."""

    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class GoneError(ApiError):
    status = HTTPStatus.GONE


class TooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class InternalError(ApiError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR


class UnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
