"""Plex accounts."""

import hashlib
from dataclasses import dataclass


def derive_identifier(name: str, length: int) -> str:
    """Return `length` hex digits that depend only on `name`, so ids survive a restart."""
    return hashlib.sha256(name.encode()).hexdigest()[:length]


@dataclass(eq=False)
class Account:
    id: int
    username: str
    description: str = ""
    token_generation: int = 1

    @property
    def uuid(self) -> str:
        """16 hex digits. Plex's account UUID is not an RFC 4122 UUID."""
        return derive_identifier(self.username, 16)

    @property
    def token(self) -> str:
        return f"account-token-{self.id}-{self.token_generation}"

    def revoke_token(self) -> None:
        """Invalidate the account token and its server tokens. A new sign-in gets new ones."""
        self.token_generation += 1
