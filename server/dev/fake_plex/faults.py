"""Failures that a test injects into matching requests."""

import asyncio
import itertools
import re
from dataclasses import dataclass, field
from typing import Literal
from urllib.parse import unquote

from aiohttp import web
from pydantic import NonNegativeInt, PositiveInt, field_validator

from dev.fake_plex.allowlist import ACCOUNT_SERVICE
from dev.fake_plex.models import ControlModel

FaultKind = Literal[
    "slow",  # Waits `delay_ms`, then answers.
    "hang",  # Waits until the fault is removed, then answers.
    "status",  # Answers `status` with `headers`, and `body` or else Plex's error page.
    "html",  # Answers 200 with an HTML page.
    "headers",  # Replaces `headers` in the normal reply.
    "disconnect",  # Closes the connection before any reply.
    "cut",  # Closes the connection after `byte_count` bytes of the body, or half of it.
    "throttle",  # Sends the body at `bytes_per_second`.
    "short_page",  # Returns at most `row_count` rows of a listing.
    "malformed_row",  # Replaces the row at offset `row_index` of a listing.
]


class Fault(ControlModel):
    """A failure and the requests that it applies to.

    Attributes:
        path: A regular expression, searched in the percent-decoded path and query string.
        target: A server's name or `plex.tv`. `None` means every media server.
        times: The number of requests to apply to. `None` means until the fault is removed.
    """

    kind: FaultKind
    path: str = ""
    target: str | None = None
    times: PositiveInt | None = None
    delay_ms: NonNegativeInt = 1000
    status: int = 500
    body: str | bytes | None = None
    headers: dict[str, str] = {}  # noqa: RUF012 (Pydantic copies defaults.)
    byte_count: NonNegativeInt | None = None
    bytes_per_second: PositiveInt = 100_000
    row_count: NonNegativeInt = 10
    row_index: NonNegativeInt = 0

    @field_validator("path")
    @classmethod
    def validate_path(cls, path: str) -> str:
        try:
            re.compile(path)
        except re.error as error:
            raise ValueError(f"path must be a regular expression: {error}") from error
        return path

    def matches_request(self, target: str, request: web.Request) -> bool:
        is_target = target == self.target if self.target else target != ACCOUNT_SERVICE
        return is_target and re.search(self.path, unquote(request.path_qs)) is not None


@dataclass
class ActiveFault:
    id: int
    fault: Fault
    hit_count: int = 0
    removed: asyncio.Event = field(default_factory=asyncio.Event)


class FaultRegistry:
    def __init__(self) -> None:
        self._faults: dict[int, ActiveFault] = {}
        self._ids = itertools.count(1)

    def add(self, fault: Fault) -> ActiveFault:
        active = ActiveFault(next(self._ids), fault)
        self._faults[active.id] = active
        return active

    def remove(self, fault_id: int) -> None:
        """Remove a fault and release the requests that it holds."""
        self._faults.pop(fault_id).removed.set()

    def clear(self) -> None:
        for fault_id in list(self._faults):
            self.remove(fault_id)

    def consume_matches(self, target: str, request: web.Request) -> list[ActiveFault]:
        """Return the faults that apply to `request`, and count it against their `times`."""
        matches = [
            active
            for active in self._faults.values()
            if active.hit_count != active.fault.times
            and active.fault.matches_request(target, request)
        ]
        for active in matches:
            active.hit_count += 1
        return matches


REQUEST_FAULTS = web.RequestKey("faults", list[Fault])


def get_faults(request: web.Request, kind: FaultKind) -> list[Fault]:
    """Return the faults of `kind` that apply to `request`."""
    return [fault for fault in request[REQUEST_FAULTS] if fault.kind == kind]
