from typing import TypedDict

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from emcee_server.model_client.interface import ModelClient
from emcee_server.model_client.openai_compatible import OpenAICompatibleModelClient


class Endpoint(TypedDict):
    """The constructor arguments of a client for an OpenAI-compatible service."""

    base_url: str
    model_name: str
    api_key: str


def build_endpoint(
    base_url: str | None, model_name: str | None, api_key: SecretStr, *, setting_names: str
) -> Endpoint | None:
    """Return None if neither `base_url` nor `model_name` is set, and exit if only one is."""
    if base_url is None and model_name is None:
        return None
    if base_url is None or model_name is None:
        raise SystemExit(f"{setting_names} must be set together.")
    return Endpoint(base_url=base_url, model_name=model_name, api_key=api_key.get_secret_value())


class ModelSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    model_base_url: str | None = None
    model_name: str | None = None
    model_api_key: SecretStr = SecretStr("")


def create_model_client(settings: ModelSettings) -> ModelClient | None:
    """Return the configured client, or None if no model is configured."""
    endpoint = build_endpoint(
        settings.model_base_url,
        settings.model_name,
        settings.model_api_key,
        setting_names="MODEL_BASE_URL and MODEL_NAME",
    )
    return OpenAICompatibleModelClient(**endpoint) if endpoint else None
