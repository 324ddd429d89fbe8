"""What the APNs and FCM clients have in common."""

import logging
from datetime import timedelta
from enum import Enum, auto
from http import HTTPStatus
from typing import Protocol

import httpx

from emcee_server.jobs.runner import RetryLaterError
from emcee_server.push.sender import PushPayload

logger = logging.getLogger(__name__)

RATE_LIMIT_DELAY = timedelta(seconds=60)


class DeliveryResult(Enum):
    ACCEPTED = auto()
    TOKEN_UNREGISTERED = auto()
    REJECTED = auto()


class PushGateway(Protocol):
    def deliver(self, token: str, title: str, body: str, payload: PushPayload) -> DeliveryResult:
        """Raises `RetryLaterError` or `httpx.HTTPError` if a later attempt can succeed."""


def classify_response(response: httpx.Response) -> DeliveryResult:
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        raise RetryLaterError(RATE_LIMIT_DELAY)
    if response.is_server_error:
        # Not `raise_for_status`, whose message holds the URL and with it the APNs device token.
        raise httpx.HTTPError(f"{response.url.host} answered {response.status_code}")
    if response.is_success:
        return DeliveryResult.ACCEPTED
    logger.error("%s rejected a push: %s", response.url.host, response.text)
    return DeliveryResult.REJECTED
