"""Server settings, read from environment variables of the same name."""

from pathlib import Path

from flask import current_app
from pydantic import Field, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str
    redis_key_prefix: str = "meguri"
    jwt_secret_key: str = Field(min_length=32)
    mail_server: str
    mail_port: int
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: str | None = None
    mail_default_sender: str
    upload_directory: Path = Path("uploads")
    trusted_proxy_count: int = Field(default=0, ge=0)


class SettingsError(Exception):
    """Not a SystemExit, after which gunicorn would restart its worker forever."""


def load_settings() -> Settings:
    """Read the environment, or raise with the name of each unusable variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            f"{str(detail['loc'][0]).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SettingsError(f"Invalid environment. {'; '.join(problems)}") from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
