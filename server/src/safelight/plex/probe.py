"""Verification of one connection, before any token is sent over it."""

import asyncio
import socket
from collections.abc import Mapping
from dataclasses import dataclass
from ipaddress import ip_address

import aiohttp
from yarl import URL

from safelight.config import Settings
from safelight.errors import ApiError
from safelight.plex.account_models import Connection, Resource
from safelight.plex.address_policy import IpAddress, is_address_allowed, parse_host_address
from safelight.plex.allowlist import build_target
from safelight.plex.http import parse_reply, read_body
from safelight.plex.models import Identity

MAX_IDENTITY_BYTES = 16 * 1024


@dataclass(frozen=True)
class Endpoint:
    """A connection pinned to an address that passed the policy, so DNS cannot redirect it."""

    http_client: aiohttp.ClientSession
    connection: Connection
    origin: URL
    pinned_origin: str
    """`origin` with the IP address in place of the host name."""

    async def send_request(self, target: str, headers: Mapping[str, str]) -> aiohttp.ClientResponse:
        return await self.http_client.get(
            URL(self.pinned_origin + target, encoded=True),
            headers={**headers, "Host": self.origin.raw_authority},
            server_hostname=self.origin.raw_host,
            allow_redirects=False,
        )


async def resolve_host(host: str) -> list[IpAddress]:
    """Return the first address of `host` for each IP version."""
    if address := parse_host_address(host):
        return [address]
    records = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    addresses = [ip_address(socket_address[0]) for *_, socket_address in records]
    return list({address.version: address for address in reversed(addresses)}.values())


class ConnectionProber:
    def __init__(
        self, http_client: aiohttp.ClientSession, settings: Settings, client_id: str
    ) -> None:
        self._http_client = http_client
        self._settings = settings
        self._client_id = client_id

    async def resolve_endpoints(self, resource: Resource, connection: Connection) -> list[Endpoint]:
        """Return an endpoint for each address of `connection` that the policy allows."""
        try:
            origin = URL(connection.uri)
            async with asyncio.timeout(self._settings.plex_connect_timeout_seconds):
                addresses = await resolve_host(origin.raw_host or "")
        except (ValueError, OSError):
            return []
        return [
            Endpoint(self._http_client, connection, origin, str(origin.with_host(str(address))))
            for address in addresses
            if is_address_allowed(
                address,
                scheme=origin.scheme,
                public_address_matches=resource.public_address_matches,
                trusted_networks=self._settings.trusted_networks,
            )
        ]

    async def verify_identity(self, resource: Resource, endpoint: Endpoint) -> bool:
        """Return whether the server `resource` answers at `endpoint`."""
        headers = {"X-Plex-Client-Identifier": self._client_id}
        try:
            async with (
                asyncio.timeout(self._settings.plex_connect_timeout_seconds),
                await endpoint.send_request(build_target("/identity", {}), headers) as response,
            ):
                body = await read_body(response, MAX_IDENTITY_BYTES)
            identity = parse_reply(body.decode(errors="replace"), Identity)
        except (TimeoutError, aiohttp.ClientError, ApiError):
            return False
        return identity.machine_identifier == resource.client_identifier
