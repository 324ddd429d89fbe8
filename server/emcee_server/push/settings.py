from pydantic import FilePath
from pydantic_settings import BaseSettings, SettingsConfigDict

from emcee_server.push.apns import ApnsGateway
from emcee_server.push.device_sender import DevicePushSender
from emcee_server.push.fcm import FcmGateway
from emcee_server.push.gateway import PushGateway
from emcee_server.push.sender import PushPlatform, PushSender


class PushSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    apns_base_url: str = "https://api.push.apple.com"
    apns_key_file: FilePath | None = None
    apns_key_id: str = ""
    apns_team_id: str = ""
    apns_bundle_id: str = ""
    fcm_base_url: str = "https://fcm.googleapis.com"
    fcm_key_file: FilePath | None = None
    push_timeout_seconds: float = 10


def create_push_sender(settings: PushSettings) -> PushSender | None:
    """Return a sender for the configured platforms, or None if there is none."""
    gateways: dict[PushPlatform, PushGateway] = {}
    if settings.apns_key_file is not None:
        if not (settings.apns_key_id and settings.apns_team_id and settings.apns_bundle_id):
            raise SystemExit("APNS_KEY_FILE requires APNS_KEY_ID, APNS_TEAM_ID and APNS_BUNDLE_ID.")
        gateways[PushPlatform.IOS] = ApnsGateway(
            base_url=settings.apns_base_url,
            private_key=settings.apns_key_file.read_text(),
            key_id=settings.apns_key_id,
            team_id=settings.apns_team_id,
            bundle_id=settings.apns_bundle_id,
            timeout_seconds=settings.push_timeout_seconds,
        )
    if settings.fcm_key_file is not None:
        gateways[PushPlatform.ANDROID] = FcmGateway(
            base_url=settings.fcm_base_url,
            key_file=settings.fcm_key_file,
            timeout_seconds=settings.push_timeout_seconds,
        )
    return DevicePushSender(gateways) if gateways else None
