"""The record of the requests that the fake Plex received."""

import asyncio
from collections import deque
from collections.abc import Callable, Mapping
from dataclasses import dataclass

from aiohttp import web
from aiohttp.typedefs import Handler, Middleware

from dev.fake_plex.allowlist import is_read_only

MAX_ENTRY_COUNT = 20_000


@dataclass
class LoggedRequest:
    """One request. `status` is `None` while it is in progress, and if its client left first."""

    target: str
    connection: str | None
    method: str
    path: str
    query: Mapping[str, str]
    headers: Mapping[str, str]
    is_allowed: bool
    status: int | None = None


class RequestLog:
    """The latest `MAX_ENTRY_COUNT` requests, and every request outside the allowlist."""

    def __init__(self) -> None:
        self.violations: list[LoggedRequest] = []
        self.active_count = 0
        self._entries: deque[LoggedRequest] = deque(maxlen=MAX_ENTRY_COUNT)
        self._changed = asyncio.Event()

    @property
    def entries(self) -> list[LoggedRequest]:
        return list(self._entries)

    def clear(self) -> None:
        """Forget `entries`. `violations` stays, so that clearing cannot hide one."""
        self._entries.clear()

    async def wait_until(
        self, condition: Callable[[], object], timeout_seconds: float = 10
    ) -> None:
        """Wait until `condition` is true, checking it whenever a request starts or ends."""
        async with asyncio.timeout(timeout_seconds):
            while not condition():
                self._changed.clear()
                await self._changed.wait()

    def create_middleware(self, target: str, connection: str | None = None) -> Middleware:
        @web.middleware
        async def log_request(request: web.Request, handler: Handler) -> web.StreamResponse:
            entry = LoggedRequest(
                target=target,
                connection=connection,
                method=request.method,
                path=request.path,
                query=request.query,
                headers=request.headers,
                is_allowed=is_read_only(target, request),
            )
            self._entries.append(entry)
            if not entry.is_allowed:
                self.violations.append(entry)
            self._change_active_count(1)
            try:
                response = await handler(request)
                entry.status = response.status
                return response
            finally:
                self._change_active_count(-1)

        return log_request

    def _change_active_count(self, difference: int) -> None:
        self.active_count += difference
        self._changed.set()
