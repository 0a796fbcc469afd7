"""The four requests that are sent to plex.tv."""

import asyncio
import time
from http import HTTPStatus
from urllib.parse import quote, urlencode

import aiohttp

from safelight.config import Settings
from safelight.errors import ApiError, ErrorCode
from safelight.plex.account_models import Pin, PlexCredentials, Resource, ResourceList, User
from safelight.plex.http import PRODUCT_NAME, ModelT, parse_reply, read_text, translate_http_errors

MAX_RETRY_AFTER_SECONDS = 300


class AccountServiceRateLimitError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.UPSTREAM_FAILED, "plex.tv is limiting this backend's requests.")


def build_auth_url(page_url: str, pin: Pin, client_id: str, forward_url: str) -> str:
    parameters = {
        "clientID": client_id,
        "code": pin.code,
        "context[device][product]": PRODUCT_NAME,
        "forwardUrl": forward_url,
    }
    return f"{page_url}#?{urlencode(parameters, quote_via=quote)}"


class AccountService:
    def __init__(self, http_client: aiohttp.ClientSession, settings: Settings) -> None:
        self._http_client = http_client
        self._settings = settings
        self._api_url = f"{str(settings.plex_account_url).rstrip('/')}/api/v2"
        # Keyed by reply type, so that a limit on sign-ins does not block the server lists.
        self._retry_times: dict[type, float] = {}

    async def create_pin(self, client_id: str) -> Pin:
        """Send the backend's only request that is not a GET: no GET creates a PIN."""
        return await self._send_request("/pins?strong=true", Pin, client_id, method="POST")

    async def fetch_pin_token(self, pin_id: int, client_id: str) -> str | None:
        """Return the account token, or None while the PIN is pending."""
        try:
            return (await self._send_request(f"/pins/{pin_id}", Pin, client_id)).auth_token
        except AccountServiceRateLimitError:
            return None

    async def fetch_user(self, credentials: PlexCredentials) -> User:
        return await self._send_request("/user", User, credentials.client_id, credentials.token)

    async def fetch_servers(self, credentials: PlexCredentials) -> list[Resource]:
        resources = await self._send_request(
            "/resources?includeHttps=1&includeRelay=1&includeIPv6=1",
            ResourceList,
            credentials.client_id,
            credentials.token,
        )
        return resources.servers

    async def _send_request(
        self,
        target: str,
        model: type[ModelT],
        client_id: str,
        token: str | None = None,
        method: str = "GET",
    ) -> ModelT:
        if time.monotonic() < self._retry_times.get(model, 0):
            raise AccountServiceRateLimitError
        headers = {"X-Plex-Client-Identifier": client_id}
        if token:
            headers["X-Plex-Token"] = token
        with translate_http_errors():
            async with (
                asyncio.timeout(self._settings.plex_timeout_seconds),
                self._http_client.request(
                    method, self._api_url + target, headers=headers, allow_redirects=False
                ) as response,
            ):
                self._check_status(response, model)
                return parse_reply(await read_text(response), model)

    def _check_status(self, response: aiohttp.ClientResponse, model: type) -> None:
        match response.status:
            case HTTPStatus.OK | HTTPStatus.CREATED:
                return
            case HTTPStatus.UNAUTHORIZED if model is not Pin:
                raise ApiError(ErrorCode.UNAUTHORIZED, "plex.tv rejected the account token.")
            case HTTPStatus.NOT_FOUND if model is Pin and response.method == "GET":
                raise ApiError(ErrorCode.NOT_FOUND, "The sign-in has expired.")
            case HTTPStatus.TOO_MANY_REQUESTS:
                retry_after = response.headers.get("Retry-After", "")
                if retry_after.isdecimal():
                    delay_seconds = min(float(retry_after), MAX_RETRY_AFTER_SECONDS)
                    self._retry_times[model] = time.monotonic() + delay_seconds
                raise AccountServiceRateLimitError
        raise ApiError(ErrorCode.UPSTREAM_FAILED, f"plex.tv answered {response.status}.")
