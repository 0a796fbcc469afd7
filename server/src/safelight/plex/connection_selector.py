"""The choice among a server's local, remote and relay connections."""

import asyncio
from itertools import groupby, islice
from typing import Any

from safelight.plex.account_models import Connection, Resource
from safelight.plex.probe import ConnectionProber, Endpoint

PROBE_STAGGER_SECONDS = 0.3
RELAY_REPROBE_INTERVAL_SECONDS = 30
MAX_CONNECTIONS_PER_RANK = 32


class ConnectionSelector:
    """Keeps the best working endpoint until it fails. Concurrent callers share one probe task."""

    def __init__(self, prober: ConnectionProber) -> None:
        self.endpoint: Endpoint | None = None
        self._prober = prober
        self._probe_task: asyncio.Task[None] | None = None
        self._probe_time = 0.0
        self._first_endpoint: asyncio.Future[Endpoint] = asyncio.Future()

    async def select_endpoint(self, resource: Resource) -> Endpoint | None:
        """Return as soon as one connection works, while better ones are still being probed."""
        if self._probe_task is None or (self._probe_task.done() and self._needs_probes()):
            self._first_endpoint = asyncio.Future()
            self._probe_time = asyncio.get_running_loop().time()
            self._probe_task = asyncio.create_task(self._probe_connections(resource))
        if self.endpoint:
            return self.endpoint
        first_endpoint = self._first_endpoint
        outcomes: list[asyncio.Future[Any]] = [first_endpoint, self._probe_task]
        await asyncio.wait(outcomes, return_when=asyncio.FIRST_COMPLETED)
        return first_endpoint.result() if first_endpoint.done() else None

    def discard_endpoint(self, endpoint: Endpoint | None) -> None:
        """Make the next request probe again, unless `endpoint` has been replaced already."""
        if endpoint is not None and endpoint is self.endpoint:
            self.endpoint = None
            self.cancel_probes()

    def cancel_probes(self) -> None:
        if self._probe_task:
            self._probe_task.cancel()
            self._probe_task = None

    def _needs_probes(self) -> bool:
        if self.endpoint is None:
            return True
        elapsed_seconds = asyncio.get_running_loop().time() - self._probe_time
        return self.endpoint.connection.relay and elapsed_seconds > RELAY_REPROBE_INTERVAL_SECONDS

    async def _probe_connections(self, resource: Resource) -> None:
        """Start each rank once the previous one has failed or used `PROBE_STAGGER_SECONDS`."""
        ranks = groupby(resource.ranked_connections, lambda connection: connection.rank)
        async with asyncio.TaskGroup() as group:
            for rank, connections in ranks:
                if not self._is_improvement(rank):
                    break
                probes = [
                    group.create_task(self._probe_connection(resource, connection))
                    for connection in islice(connections, MAX_CONNECTIONS_PER_RANK)
                ]
                await asyncio.wait(probes, timeout=PROBE_STAGGER_SECONDS)

    async def _probe_connection(self, resource: Resource, connection: Connection) -> None:
        endpoints = await self._prober.resolve_endpoints(resource, connection)
        await asyncio.gather(*(self._probe_endpoint(resource, endpoint) for endpoint in endpoints))

    async def _probe_endpoint(self, resource: Resource, endpoint: Endpoint) -> None:
        is_verified = await self._prober.verify_identity(resource, endpoint)
        if is_verified and self._is_improvement(endpoint.connection.rank):
            self.endpoint = endpoint
            if not self._first_endpoint.done():
                self._first_endpoint.set_result(endpoint)

    def _is_improvement(self, rank: int) -> bool:
        return self.endpoint is None or rank < self.endpoint.connection.rank
