"""The image service, which speaks the OpenAI images API at an address that the operator sets."""

import base64
from collections.abc import Generator
from typing import Protocol

import openai
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from emcee_server.model_client.interface import ModelError, ModelRefusalError, ModelTimeoutError
from emcee_server.model_client.settings import build_endpoint
from emcee_server.model_client.timeout import iterate_with_timeout
from emcee_server.service_slot import ServiceSlot

_REFUSAL_CODES = {"content_policy_violation", "moderation_blocked"}


class ImageGenerator(Protocol):
    def generate_image(self, prompt: str, *, timeout_seconds: float) -> bytes:
        """Return an encoded picture, or raise `ModelError`."""
        ...


# Holds None when the operator has configured no image service.
image_generator_slot = ServiceSlot[ImageGenerator | None]("image_generator")


class OpenAICompatibleImageGenerator:
    def __init__(self, *, base_url: str, model_name: str, api_key: str | None = None) -> None:
        self._model_name = model_name
        # The SDK requires a key, which self-hosted services ignore.
        self._client = openai.OpenAI(base_url=base_url, api_key=api_key or "none", max_retries=0)

    def generate_image(self, prompt: str, *, timeout_seconds: float) -> bytes:
        [image] = iterate_with_timeout(
            self._request_image(prompt, timeout_seconds), timeout_seconds
        )
        return image

    def _request_image(self, prompt: str, timeout_seconds: float) -> Generator[bytes, None, None]:
        try:
            response = self._client.images.generate(
                model=self._model_name, prompt=prompt, size="1024x1024", timeout=timeout_seconds
            )
            # A `url` in the response is never fetched.
            if not response.data or not response.data[0].b64_json:
                raise ModelError("The response has no b64_json")
            yield base64.b64decode(response.data[0].b64_json)
        except openai.APITimeoutError as error:
            raise ModelTimeoutError(f"No data within timeout_seconds={timeout_seconds}") from error
        except openai.APIError as error:
            if error.code in _REFUSAL_CODES:
                raise ModelRefusalError("The image service declined the prompt") from error
            raise ModelError(f"The image request failed with {type(error).__name__}") from error
        except ValueError as error:
            raise ModelError("The response is not valid JSON or base64") from error


class ImageSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    image_base_url: str | None = None
    image_model_name: str | None = None
    image_api_key: SecretStr = SecretStr("")


def create_image_generator(settings: ImageSettings) -> ImageGenerator | None:
    """Return the configured generator, or None if no image service is configured."""
    endpoint = build_endpoint(
        settings.image_base_url,
        settings.image_model_name,
        settings.image_api_key,
        setting_names="IMAGE_BASE_URL and IMAGE_MODEL_NAME",
    )
    return OpenAICompatibleImageGenerator(**endpoint) if endpoint else None
