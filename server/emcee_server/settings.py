"""Settings that every process needs. An outside service declares its own beside its client."""

from pathlib import Path
from typing import Annotated

from flask import current_app
from pydantic import Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str
    redis_prefix: str = "emcee"
    jwt_secret: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://[^/\s]+/?$")
    allowed_origins: Annotated[list[str], NoDecode] = []
    trusted_proxy_count: int = Field(default=0, ge=0)
    web_directory: Path | None = None
    terms_url: HttpUrl | None = None
    privacy_policy_url: HttpUrl | None = None

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, value: str) -> str:
        url = make_url(value).set(drivername="postgresql+psycopg")
        return url.render_as_string(hide_password=False)

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, value: str) -> str:
        return value.rstrip("/")

    @field_validator("allowed_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @property
    def browser_origins(self) -> list[str]:
        return [self.public_url, *self.allowed_origins]


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
