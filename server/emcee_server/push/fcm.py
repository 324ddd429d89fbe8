import json
from http import HTTPStatus
from pathlib import Path

import httpx

from emcee_server.google_auth import GoogleServiceAccount
from emcee_server.push.gateway import DeliveryResult, classify_response
from emcee_server.push.sender import PushPayload

_OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
# The channel that the app creates in src/services/pushNotifications.ts.
_ANDROID_CHANNEL_ID = "default"


class FcmGateway:
    def __init__(self, *, base_url: str, key_file: Path, timeout_seconds: float) -> None:
        self._client = httpx.Client(base_url=base_url, timeout=timeout_seconds)
        self._account = GoogleServiceAccount(key_file, _OAUTH_SCOPE, self._client)

    def deliver(self, token: str, title: str, body: str, payload: PushPayload) -> DeliveryResult:
        message = {
            "token": token,
            "notification": {"title": title, "body": body},
            # expo-notifications reads custom data from this key, as a JSON string.
            "data": {"body": json.dumps({"route": payload.route})},
            "android": {
                "priority": "high",
                "notification": {"tag": payload.collapse_key, "channel_id": _ANDROID_CHANNEL_ID},
            },
        }
        response = self._client.post(
            f"/v1/projects/{self._account.project_id}/messages:send",
            headers={"Authorization": f"Bearer {self._account.get_access_token()}"},
            json={"message": message},
        )
        if response.status_code == HTTPStatus.NOT_FOUND and "UNREGISTERED" in response.text:
            return DeliveryResult.TOKEN_UNREGISTERED
        return classify_response(response)
