"""One account's server list, with each server's token and connections."""

from async_lru import alru_cache

from safelight.errors import ApiError, ErrorCode
from safelight.plex.account_models import PlexCredentials, Resource
from safelight.plex.account_service import AccountService

RELOAD_INTERVAL_SECONDS = 10


class ResourceCache:
    """Reloaded only on request or after a failure, so browsing does not depend on plex.tv."""

    def __init__(self, account_service: AccountService, credentials: PlexCredentials) -> None:
        self._account_service = account_service
        self._credentials = credentials
        self._resources: dict[str, Resource] = {}
        self._reload_once = alru_cache(maxsize=16, ttl=RELOAD_INTERVAL_SECONDS)(
            self._reload_resources
        )

    def __contains__(self, server_id: str) -> bool:
        return server_id in self._resources

    def get_resource(self, server_id: str) -> Resource:
        if server_id not in self._resources:
            raise ApiError(ErrorCode.NOT_FOUND, "The account has no server with this serverId.")
        return self._resources[server_id]

    async def fetch_resources(self) -> list[Resource]:
        """Return the current list, or the last known one while plex.tv is unavailable."""
        try:
            await self._reload_resources()
        except ApiError as error:
            if error.code is ErrorCode.UNAUTHORIZED or not self._resources:
                raise
        return list(self._resources.values())

    async def reload_after_failure(self, cause: str) -> None:
        """Reload at most once in `RELOAD_INTERVAL_SECONDS` for the same `cause`.

        A whole screen of thumbnails fails at once, and plex.tv limits requests per address.
        """
        await self._reload_once(cause)

    async def _reload_resources(self, _cause: str = "") -> None:
        servers = await self._account_service.fetch_servers(self._credentials)
        self._resources = {server.client_identifier: server for server in servers}
