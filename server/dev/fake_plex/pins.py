"""Sign-in PINs of plex.tv."""

import itertools
import secrets
import string
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from dev.fake_plex.accounts import Account

FIRST_PIN_ID = 700_100_200


@dataclass
class Pin:
    id: int
    code: str
    client_identifier: str
    created_at: datetime
    expires_at: datetime
    auth_token: str | None = None

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= datetime.now(UTC)


class PinStore:
    def __init__(self) -> None:
        self._pins: dict[int, Pin] = {}
        self._ids = itertools.count(FIRST_PIN_ID)

    def create_pin(self, client_identifier: str, *, is_strong: bool) -> Pin:
        code_length, lifetime_seconds = (25, 1800) if is_strong else (4, 900)
        alphabet = string.ascii_lowercase + string.digits
        now = datetime.now(UTC)
        pin = Pin(
            id=next(self._ids),
            code="".join(secrets.choice(alphabet) for _ in range(code_length)),
            client_identifier=client_identifier,
            created_at=now,
            expires_at=now + timedelta(seconds=lifetime_seconds),
        )
        self._pins[pin.id] = pin
        return pin

    def find_pin(self, pin_id: int, client_identifier: str | None) -> Pin | None:
        """Return the unexpired PIN `pin_id` if `client_identifier` created it."""
        pin = self._pins.get(pin_id)
        if pin and pin.client_identifier == client_identifier and not pin.is_expired:
            return pin
        return None

    def claim_pin(self, account: Account, code: str | None = None) -> None:
        """Sign `account` in with the pending PIN `code`, or with the newest pending PIN."""
        for pin in reversed(self._pins.values()):
            if not pin.auth_token and not pin.is_expired and code in {None, pin.code}:
                pin.auth_token = account.token
                return
        raise LookupError(f"no pending PIN matches code={code!r}")

    def expire_pins(self) -> None:
        self._pins.clear()
