"""Settings, read from environment variables of the same name in upper case."""

from typing import Self

from pydantic import (
    HttpUrl,
    IPvAnyNetwork,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32


class DatabaseSettings(BaseSettings):
    """The settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: SecretStr

    @field_validator("database_url")
    @classmethod
    def check_database_scheme(cls, database_url: SecretStr) -> SecretStr:
        if not database_url.get_secret_value().startswith(("postgresql://", "postgres://")):
            raise ValueError("DATABASE_URL must start with postgresql://")
        return database_url


class Settings(DatabaseSettings):
    secret_key: SecretStr
    plex_account_url: HttpUrl = HttpUrl("https://clients.plex.tv")
    plex_auth_url: HttpUrl = HttpUrl("https://app.plex.tv/auth")
    plex_timeout_seconds: PositiveFloat = 20
    allowed_accounts: list[str] = []
    trusted_networks: list[IPvAnyNetwork] = []
    sign_ins_per_minute: PositiveInt = 20
    sign_in_polls_per_minute: PositiveInt = 240
    event_batches_per_minute: PositiveInt = 120

    @property
    def plex_connect_timeout_seconds(self) -> float:
        """Short enough that a failover to another connection fits in `plex_timeout_seconds`."""
        return self.plex_timeout_seconds / 4

    def is_account_allowed(self, username: str) -> bool:
        """Return whether `username` may use this backend. Plex usernames ignore case."""
        allowed_usernames = {name.strip().casefold() for name in self.allowed_accounts}
        return not allowed_usernames or username.casefold() in allowed_usernames - {""}

    @field_validator("secret_key")
    @classmethod
    def check_secret_key_length(cls, secret_key: SecretStr) -> SecretStr:
        if len(secret_key) < MIN_SECRET_KEY_LENGTH:
            raise ValueError(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters")
        return secret_key

    @model_validator(mode="after")
    def check_trusted_networks(self) -> Self:
        if self.trusted_networks and not self.allowed_accounts:
            raise ValueError(
                "TRUSTED_NETWORKS requires ALLOWED_ACCOUNTS: "
                "otherwise any Plex account could direct requests to those networks"
            )
        return self
