import os
import secrets
from pathlib import Path

from emcee_server.settings import Settings

LOCAL_DIRECTORY = Path(__file__).parents[2] / ".local"

_DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://127.0.0.1:5432/emcee_development",
    "REDIS_URL": "redis://127.0.0.1:6379",
    "REDIS_PREFIX": "emcee-development",
    "PUBLIC_URL": "http://localhost:8081",
}


def load_development_settings() -> Settings:
    for name, value in {**_DEFAULT_ENVIRONMENT, "JWT_SECRET": _get_checkout_secret()}.items():
        os.environ[name] = os.environ.get(name) or value
    return Settings()


def _get_checkout_secret() -> str:
    secret_path = LOCAL_DIRECTORY / "jwt-secret"
    if not secret_path.exists():
        LOCAL_DIRECTORY.mkdir(exist_ok=True)
        secret_path.touch(mode=0o600)
        secret_path.write_text(secrets.token_urlsafe(48))
    return secret_path.read_text()
