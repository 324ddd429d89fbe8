"""Asks the Google Play Developer API for a subscription's state, and acknowledges it."""

import hmac
import json
import re
from base64 import b64decode
from datetime import UTC, datetime
from http import HTTPStatus
from pathlib import Path
from typing import Any
from uuid import UUID

import httpx

from emcee_server.billing.verifier import (
    InvalidPurchaseError,
    StoreUnavailableError,
    VerifiedPurchase,
    get_product_tier,
)
from emcee_server.clock import get_current_time
from emcee_server.google_auth import GoogleServiceAccount

_OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# The token becomes a path segment, so it may not hold a separator or be a dot segment.
_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
_UNKNOWN_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
# A cancelled subscription does not renew, and lasts until its expiry.
_GRANTING_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}
# A pending purchase has no startTime.
_MISSING_START_TIME = datetime(1970, 1, 1, tzinfo=UTC)


class GooglePlayVerifier:
    def __init__(
        self,
        *,
        base_url: str,
        key_file: Path,
        package_name: str,
        notification_secret: str,
        timeout_seconds: float,
    ) -> None:
        self._client = httpx.Client(
            base_url=f"{base_url}/androidpublisher/v3/applications/{package_name}/purchases/",
            timeout=timeout_seconds,
        )
        self._account = GoogleServiceAccount(key_file, _OAUTH_SCOPE, self._client)
        self._notification_secret = notification_secret

    def verify_purchase(self, proof: str) -> VerifiedPurchase:
        if not _TOKEN_PATTERN.fullmatch(proof):
            raise InvalidPurchaseError("The proof is not a purchase token.")
        requested_at = get_current_time()
        subscription = self._send_request("GET", f"subscriptionsv2/tokens/{proof}").json()
        line_item = subscription["lineItems"][0]
        tier = get_product_tier(line_item["productId"])
        is_granting = subscription["subscriptionState"] in _GRANTING_STATES
        # Google Play refunds a purchase that is not acknowledged within three days.
        if is_granting and subscription["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_PENDING":
            path = f"subscriptions/{line_item['productId']}/tokens/{proof}:acknowledge"
            self._send_request("POST", path, body={})
        start_time = subscription.get("startTime")
        return VerifiedPurchase(
            subscription_id=proof,
            tier=tier,
            expires_at=datetime.fromisoformat(line_item["expiryTime"]) if is_granting else None,
            purchased_at=datetime.fromisoformat(start_time) if start_time else _MISSING_START_TIME,
            reported_at=requested_at,
            account_id=_parse_account_id(subscription),
            replaced_subscription_id=subscription.get("linkedPurchaseToken")
            if is_granting
            else None,
        )

    def verify_notification(self, body: dict[str, Any], secret: str) -> VerifiedPurchase | None:
        """Handle a Pub/Sub push. It only names a token, whose state is then fetched."""
        if not hmac.compare_digest(secret.encode(), self._notification_secret.encode()):
            raise InvalidPurchaseError("The notification's secret does not match.")
        try:
            notification = json.loads(b64decode(body["message"]["data"]))
        except (LookupError, TypeError, ValueError) as error:
            raise InvalidPurchaseError("The body is not a Pub/Sub message.") from error
        change = notification.get("subscriptionNotification") or notification.get(
            "voidedPurchaseNotification"
        )
        try:
            return self.verify_purchase(change["purchaseToken"]) if change else None
        except InvalidPurchaseError:
            # Pub/Sub would redeliver the message for days, and the token would stay invalid.
            return None

    def _send_request(
        self, method: str, path: str, body: dict[str, Any] | None = None
    ) -> httpx.Response:
        try:
            headers = {"Authorization": f"Bearer {self._account.get_access_token()}"}
            response = self._client.request(method, path, headers=headers, json=body)
            if method == "GET" and response.status_code in _UNKNOWN_TOKEN_STATUSES:
                raise InvalidPurchaseError("Google Play does not know the purchase token.")
            return response.raise_for_status()
        except httpx.HTTPError as error:
            raise StoreUnavailableError(f"Google Play raised {type(error).__name__}.") from error


def _parse_account_id(subscription: dict[str, Any]) -> UUID | None:
    identifiers = subscription.get("externalAccountIdentifiers", {})
    try:
        return UUID(identifiers.get("obfuscatedExternalAccountId", ""))
    except ValueError:
        return None
