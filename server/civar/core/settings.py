from pathlib import Path
from typing import Annotated, Literal

from pydantic import BeforeValidator, EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_commas(value: str | list[str]) -> list[str]:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=2)
    database_pool_timeout_seconds: float = Field(default=2, gt=0)
    database_statement_timeout_seconds: float = Field(default=5, gt=0)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    photo_directory: Path
    operator_name: str
    support_email: EmailStr
    redis_url: str | None = Field(default=None, pattern=r"^(rediss?|unix)://", repr=False)
    session_check_interval_seconds: float = Field(default=5, gt=0)
    cors_origins: Annotated[list[str], NoDecode, BeforeValidator(split_commas)] = []


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="SMTP_", env_ignore_empty=True, hide_input_in_errors=True
    )

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: EmailStr
