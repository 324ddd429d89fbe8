from datetime import timedelta
from hashlib import sha256
from http import HTTPStatus
from urllib.parse import quote

import httpx
import jwt

from emcee_server.clock import get_current_time
from emcee_server.push.gateway import DeliveryResult, classify_response
from emcee_server.push.sender import PushPayload

# APNs refuses a provider token that is replaced within 20 minutes or is older than 60.
_PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)


class ApnsGateway:
    def __init__(
        self,
        *,
        base_url: str,
        private_key: str,
        key_id: str,
        team_id: str,
        bundle_id: str,
        timeout_seconds: float,
    ) -> None:
        self._client = httpx.Client(
            base_url=base_url, http1=False, http2=True, timeout=timeout_seconds
        )
        self._key = jwt.Key.load(private_key, "ES256")
        self._key_id = key_id
        self._team_id = team_id
        self._bundle_id = bundle_id
        self._provider_token = ""
        self._renew_at = get_current_time()

    def deliver(self, token: str, title: str, body: str, payload: PushPayload) -> DeliveryResult:
        headers = {
            "authorization": f"bearer {self._get_provider_token()}",
            "apns-topic": self._bundle_id,
            "apns-push-type": "alert",
            # Hashed, because the header is limited to 64 bytes.
            "apns-collapse-id": sha256(payload.collapse_key.encode()).hexdigest(),
        }
        content = {
            "aps": {"alert": {"title": title, "body": body}, "sound": "default"},
            # expo-notifications reads custom data from this key.
            "body": {"route": payload.route},
        }
        path = f"/3/device/{quote(token, safe='')}"
        response = self._client.post(path, headers=headers, json=content)
        if response.status_code == HTTPStatus.GONE:
            return DeliveryResult.TOKEN_UNREGISTERED
        return classify_response(response)

    def _get_provider_token(self) -> str:
        now = get_current_time()
        if now >= self._renew_at:
            claims = {"iss": self._team_id, "iat": now}
            self._provider_token = jwt.encode(claims, self._key, "ES256", {"kid": self._key_id})
            self._renew_at = now + _PROVIDER_TOKEN_LIFETIME
        return self._provider_token
