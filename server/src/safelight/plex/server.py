"""One account's access to one media server."""

import asyncio
from collections.abc import Awaitable, Mapping
from http import HTTPStatus
from typing import TypeVar

import aiohttp

from safelight.config import Settings
from safelight.errors import ApiError, ErrorCode
from safelight.plex.account_models import Resource
from safelight.plex.allowlist import Parameters, build_target
from safelight.plex.connection_selector import ConnectionSelector
from safelight.plex.http import ModelT, parse_reply, read_text, translate_http_errors
from safelight.plex.probe import ConnectionProber, Endpoint
from safelight.plex.resources import ResourceCache

# A NAS works on few requests at a time, and finishes even those whose client has left.
MAX_CONCURRENT_THUMBNAILS = 6
MAX_CONCURRENT_VIEWER_IMAGES = 8
MAX_CONCURRENT_COUNTS = 6

SUCCESS_STATUSES = {HTTPStatus.OK, HTTPStatus.PARTIAL_CONTENT}
CODE_BY_PLEX_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.FORBIDDEN,  # Only plex.tv can end a session.
    HTTPStatus.FORBIDDEN: ErrorCode.FORBIDDEN,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
}

T = TypeVar("T")


class PlexStatusError(ApiError):
    """The server answered, with a status other than 200 and 206."""

    def __init__(self, response: aiohttp.ClientResponse) -> None:
        code = CODE_BY_PLEX_STATUS.get(response.status, ErrorCode.UPSTREAM_FAILED)
        super().__init__(code, f"The Plex server answered {response.status}.")
        self.plex_status = response.status
        self.plex_headers = response.headers

    @property
    def is_unprocessable(self) -> bool:
        """Plex answers 400 or 500 to a query that it cannot parse and to an undecodable file."""
        return self.plex_status in {HTTPStatus.BAD_REQUEST, HTTPStatus.INTERNAL_SERVER_ERROR}

    @property
    def is_unsupported(self) -> bool:
        """Whether this version of Plex lacks the query, or withholds it from this account."""
        return self.is_unprocessable or self.code in {ErrorCode.FORBIDDEN, ErrorCode.NOT_FOUND}


class PlexServer:
    """Instances are never shared between accounts, so one is a safe cache key."""

    def __init__(
        self,
        server_id: str,
        client_id: str,
        resources: ResourceCache,
        http_client: aiohttp.ClientSession,
        settings: Settings,
    ) -> None:
        self.id = server_id
        self.thumbnail_semaphore = asyncio.Semaphore(MAX_CONCURRENT_THUMBNAILS)
        self.viewer_image_semaphore = asyncio.Semaphore(MAX_CONCURRENT_VIEWER_IMAGES)
        self.count_semaphore = asyncio.Semaphore(MAX_CONCURRENT_COUNTS)
        self.selector = ConnectionSelector(ConnectionProber(http_client, settings, client_id))
        self._client_id = client_id
        self._resources = resources
        self._settings = settings

    @property
    def resource(self) -> Resource:
        return self._resources.get_resource(self.id)

    @property
    def uses_relay(self) -> bool:
        return self.selector.endpoint is not None and self.selector.endpoint.connection.relay

    async def fetch_model(self, path: str, parameters: Parameters, model: type[ModelT]) -> ModelT:
        return parse_reply(await self.fetch_text(path, parameters), model)

    async def fetch_text(self, path: str, parameters: Parameters) -> str:
        return await self.run_with_deadline(self._read_reply(path, parameters))

    async def run_with_deadline(self, operation: Awaitable[T]) -> T:
        """Limit `operation` to one timeout, and turn its HTTP errors into `ApiError`."""
        endpoint = self.selector.endpoint
        with translate_http_errors():
            try:
                async with asyncio.timeout(self._settings.plex_timeout_seconds):
                    return await operation
            except TimeoutError:
                # A connection that drops packets is indistinguishable from a slow server.
                self.selector.discard_endpoint(endpoint)
                raise

    async def open_response(
        self, path: str, parameters: Parameters, headers: Mapping[str, str] | None = None
    ) -> aiohttp.ClientResponse:
        """Send an allowlisted GET. Call it under `run_with_deadline`; release the response."""
        target = build_target(path, parameters)
        token = self.resource.access_token
        response = await self._send_with_failover(target, headers or {})
        if response.status == HTTPStatus.UNAUTHORIZED:
            # The server's token has rotated, or the share has been removed.
            response.release()
            await self._resources.reload_after_failure(cause=token)
            response = await self._send_with_failover(target, headers or {})
        if response.status not in SUCCESS_STATUSES:
            response.release()
            raise PlexStatusError(response)
        return response

    async def _read_reply(self, path: str, parameters: Parameters) -> str:
        async with await self.open_response(path, parameters) as response:
            return await read_text(response)

    async def _send_with_failover(
        self, target: str, headers: Mapping[str, str]
    ) -> aiohttp.ClientResponse:
        endpoint = await self._select_endpoint()
        headers = {
            **headers,
            "X-Plex-Client-Identifier": self._client_id,
            "X-Plex-Token": self.resource.access_token,
        }
        try:
            return await endpoint.send_request(target, headers)
        except aiohttp.ClientConnectionError:
            self.selector.discard_endpoint(endpoint)
        endpoint = await self._select_endpoint()
        return await endpoint.send_request(target, headers)

    async def _select_endpoint(self) -> Endpoint:
        resource = self.resource
        endpoint = await self.selector.select_endpoint(resource)
        if endpoint is None:
            await self._reload_connections()
            if self.resource != resource:
                endpoint = await self.selector.select_endpoint(self.resource)
        if endpoint is None:
            raise ApiError(ErrorCode.SERVER_UNREACHABLE, "No connection to the Plex server works.")
        return endpoint

    async def _reload_connections(self) -> None:
        """Ask plex.tv whether the server's addresses have changed. An outage there is ignored."""
        try:
            with translate_http_errors():
                async with asyncio.timeout(self._settings.plex_connect_timeout_seconds):
                    await self._resources.reload_after_failure(cause="server unreachable")
        except ApiError as error:
            if error.code is ErrorCode.UNAUTHORIZED:
                raise
