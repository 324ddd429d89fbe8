"""OAuth access tokens of a Google service account, for FCM and Google Play."""

import json
from datetime import timedelta
from pathlib import Path

import httpx
import jwt

from emcee_server.clock import get_current_time

_ASSERTION_LIFETIME = timedelta(hours=1)
_RENEWAL_MARGIN = timedelta(minutes=5)


class GoogleServiceAccount:
    def __init__(self, key_file: Path, scope: str, http_client: httpx.Client) -> None:
        account = json.loads(key_file.read_bytes())
        self.project_id: str = account["project_id"]
        self._email: str = account["client_email"]
        self._token_url: str = account["token_uri"]
        self._key = jwt.Key.load(account["private_key"], "RS256")
        self._scope = scope
        self._http_client = http_client
        self._access_token = ""
        self._renew_at = get_current_time()

    def get_access_token(self) -> str:
        """Return a cached or new token. Raises `httpx.HTTPError`."""
        if get_current_time() >= self._renew_at:
            self._renew_access_token()
        return self._access_token

    def _renew_access_token(self) -> None:
        now = get_current_time()
        claims = {
            "iss": self._email,
            "scope": self._scope,
            "aud": self._token_url,
            "iat": now,
            "exp": now + _ASSERTION_LIFETIME,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self._key, "RS256"),
        }
        grant = self._http_client.post(self._token_url, data=form).raise_for_status().json()
        self._access_token = grant["access_token"]
        self._renew_at = now + timedelta(seconds=grant["expires_in"]) - _RENEWAL_MARGIN
