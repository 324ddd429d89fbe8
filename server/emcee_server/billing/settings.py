from cryptography import x509
from pydantic import FilePath, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from emcee_server.accounts.app_association import AppAssociationSettings
from emcee_server.billing.app_store import AppStoreVerifier
from emcee_server.billing.google_play import GooglePlayVerifier
from emcee_server.billing.models import Store
from emcee_server.billing.verifier import PurchaseVerifier


class BillingSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    app_store_root_certificate_file: FilePath | None = None
    app_store_accepts_sandbox: bool = False
    google_play_base_url: str = "https://androidpublisher.googleapis.com"
    google_play_key_file: FilePath | None = None
    google_play_notification_secret: SecretStr | None = None
    # A verification makes up to three requests within the app's timeout of 15 s.
    google_play_timeout_seconds: float = 4


def create_purchase_verifiers(settings: BillingSettings) -> dict[Store, PurchaseVerifier]:
    """Return a verifier for each store that is configured."""
    application_id = AppAssociationSettings().application_id
    verifiers: dict[Store, PurchaseVerifier] = {}
    if settings.app_store_root_certificate_file is not None:
        root_bytes = settings.app_store_root_certificate_file.read_bytes()
        verifiers[Store.APP_STORE] = AppStoreVerifier(
            root_certificate=x509.load_der_x509_certificate(root_bytes),
            bundle_id=application_id,
            environments=(
                ["Production", "Sandbox"] if settings.app_store_accepts_sandbox else ["Production"]
            ),
        )
    if settings.google_play_key_file is not None:
        if settings.google_play_notification_secret is None:
            raise SystemExit("GOOGLE_PLAY_KEY_FILE requires GOOGLE_PLAY_NOTIFICATION_SECRET.")
        verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(
            base_url=settings.google_play_base_url,
            key_file=settings.google_play_key_file,
            package_name=application_id,
            notification_secret=settings.google_play_notification_secret.get_secret_value(),
            timeout_seconds=settings.google_play_timeout_seconds,
        )
    return verifiers
