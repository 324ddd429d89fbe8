"""The identity of the phone apps, which lets them use this host's passkeys and open its links."""

from typing import Annotated

from pydantic import StringConstraints, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from webauthn.helpers import bytes_to_base64url

# A SHA-256 digest as keytool and the Play Console print it.
Fingerprint = Annotated[str, StringConstraints(pattern=r"^[0-9A-F]{2}(:[0-9A-F]{2}){31}$")]


class AppAssociationSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    application_id: str = "app.emcee"
    apple_team_id: str | None = None
    android_certificate_fingerprints: Annotated[list[Fingerprint], NoDecode] = []

    @field_validator("android_certificate_fingerprints", mode="before")
    @classmethod
    def split_fingerprints(cls, value: str | list[str]) -> list[str]:
        return value.upper().replace(",", " ").split() if isinstance(value, str) else value

    @property
    def android_origins(self) -> list[str]:
        """The WebAuthn origin that Android reports for each signing certificate."""
        digests = [
            bytes.fromhex(item.replace(":", "")) for item in self.android_certificate_fingerprints
        ]
        return [f"android:apk-key-hash:{bytes_to_base64url(digest)}" for digest in digests]
