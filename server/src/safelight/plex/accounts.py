"""What a worker remembers of each signed-in account."""

import aiohttp
from cachetools import TTLCache

from safelight.config import Settings
from safelight.plex.account_models import PlexCredentials
from safelight.plex.account_service import AccountService
from safelight.plex.resources import ResourceCache
from safelight.plex.server import PlexServer

MAX_CACHED_ACCOUNTS = 2048
IDLE_TIMEOUT_SECONDS = 3600


class PlexAccount:
    def __init__(
        self,
        credentials: PlexCredentials,
        account_service: AccountService,
        http_client: aiohttp.ClientSession,
        settings: Settings,
    ) -> None:
        self.resources = ResourceCache(account_service, credentials)
        self.servers: dict[str, PlexServer] = {}
        self._client_id = credentials.client_id
        self._http_client = http_client
        self._settings = settings

    async def get_server(self, server_id: str) -> PlexServer:
        """Return the server, or raise `not_found` unless plex.tv lists it for this account."""
        if server_id not in self.resources:
            await self.resources.reload_after_failure(cause="unknown server")
        resource = self.resources.get_resource(server_id)
        if server_id not in self.servers:
            self.servers[server_id] = PlexServer(
                resource.client_identifier,
                self._client_id,
                self.resources,
                self._http_client,
                self._settings,
            )
        return self.servers[server_id]


class PlexAccountCache:
    def __init__(
        self,
        account_service: AccountService,
        http_client: aiohttp.ClientSession,
        settings: Settings,
    ) -> None:
        self._account_service = account_service
        self._http_client = http_client
        self._settings = settings
        self._accounts: TTLCache[PlexCredentials, PlexAccount] = TTLCache(
            MAX_CACHED_ACCOUNTS, IDLE_TIMEOUT_SECONDS
        )

    def get_account(self, credentials: PlexCredentials) -> PlexAccount:
        account = self._accounts.get(credentials) or PlexAccount(
            credentials, self._account_service, self._http_client, self._settings
        )
        self._accounts[credentials] = account  # Assignment restarts the idle timeout.
        return account

    def cancel_probes(self) -> None:
        for account in self._accounts.values():
            for server in account.servers.values():
                server.selector.cancel_probes()
