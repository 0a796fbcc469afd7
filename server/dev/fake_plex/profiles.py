"""Simulated hardware: how long a server's work takes and how much of it runs at once."""

import asyncio
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Literal

ProfileName = Literal["instant", "nas"]

UNLIMITED_CONCURRENCY = 1_000_000


class WorkQueue:
    """Runs jobs first in, first out, `concurrency` at a time, each for `duration_seconds`."""

    def __init__(
        self, duration_seconds: float = 0, concurrency: int = UNLIMITED_CONCURRENCY
    ) -> None:
        self._duration_seconds = duration_seconds
        self._slots = asyncio.Semaphore(concurrency)

    @asynccontextmanager
    async def occupy_slot(self) -> AsyncIterator[None]:
        """The time that the body takes counts toward `duration_seconds`."""
        async with self._slots:
            deadline = time.monotonic() + self._duration_seconds
            yield
            await asyncio.sleep(deadline - time.monotonic())


@dataclass(frozen=True)
class Profile:
    listings: WorkQueue
    conversions: WorkQueue


def create_profile(name: ProfileName) -> Profile:
    if name == "nas":
        return Profile(listings=WorkQueue(0.030, 6), conversions=WorkQueue(0.060, 4))
    return Profile(listings=WorkQueue(), conversions=WorkQueue())
