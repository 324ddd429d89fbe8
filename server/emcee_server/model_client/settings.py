from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from emcee_server.model_client.interface import ModelClient
from emcee_server.model_client.openai_compatible import OpenAICompatibleModelClient


class ModelSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    model_base_url: str | None = None
    model_name: str | None = None
    model_api_key: SecretStr = SecretStr("")


def create_model_client(settings: ModelSettings) -> ModelClient | None:
    """Return the configured client, or None if no model is configured."""
    if settings.model_base_url is None and settings.model_name is None:
        return None
    if settings.model_base_url is None or settings.model_name is None:
        raise SystemExit("MODEL_BASE_URL and MODEL_NAME must be set together.")
    return OpenAICompatibleModelClient(
        base_url=settings.model_base_url,
        model_name=settings.model_name,
        api_key=settings.model_api_key.get_secret_value(),
    )
