"""plex.tv: PINs, the signed-in user and the list of resources."""

from datetime import datetime
from typing import Literal

from aiohttp import web
from aiohttp.typedefs import Handler

from dev.fake_plex.accounts import Account
from dev.fake_plex.pins import Pin, PinStore
from dev.fake_plex.resources import describe_resources
from dev.fake_plex.responses import (
    JsonObject,
    accepts_json,
    get_plex_header,
    render_account_error,
    render_html_error,
    render_xml,
)
from dev.fake_plex.server import MediaServer

AccountServiceState = Literal["up", "down", "rate_limited"]

RETRY_AFTER_SECONDS = 1


class AccountService:
    def __init__(self, accounts: dict[str, Account], servers: dict[str, MediaServer]) -> None:
        self.state: AccountServiceState = "up"
        self.pins = PinStore()
        self._accounts = accounts
        self._servers = servers

    def add_routes(self, app: web.Application) -> None:
        """Add the routes to `app`, which is mounted at `/api`."""
        app.middlewares.append(self._check_request)
        app.router.add_post("/v2/pins", self._create_pin)
        app.router.add_get("/v2/pins/{id:[0-9]+}", self._get_pin)
        app.router.add_get("/v2/user", self._get_user)
        app.router.add_get("/v2/resources", self._list_resources)

    @web.middleware
    async def _check_request(self, request: web.Request, handler: Handler) -> web.StreamResponse:
        if self.state == "down":
            return render_html_error(503)
        if self.state == "rate_limited":
            response = render_account_error(429, 1003, "API rate limit exceeded")
            response.headers["Retry-After"] = str(RETRY_AFTER_SECONDS)
            return response
        if not _get_client_identifier(request):
            return render_account_error(400, 1000, "X-Plex-Client-Identifier is missing")
        try:
            return await handler(request)
        except web.HTTPUnauthorized:
            return render_account_error(401, 1001, "User could not be authenticated")
        except web.HTTPClientError as error:
            return render_account_error(error.status, 1002, error.reason)

    async def _create_pin(self, request: web.Request) -> web.Response:
        is_strong = request.query.get("strong") == "true"
        pin = self.pins.create_pin(_get_client_identifier(request), is_strong=is_strong)
        return _render_object(request, "pin", _describe_pin(request, pin), status=201)

    async def _get_pin(self, request: web.Request) -> web.Response:
        pin = self.pins.find_pin(int(request.match_info["id"]), _get_client_identifier(request))
        if not pin:
            return render_account_error(404, 1020, "Code not found or expired")
        return _render_object(request, "pin", _describe_pin(request, pin))

    async def _get_user(self, request: web.Request) -> web.Response:
        account = self._authenticate_request(request)
        user = {
            "id": account.id,
            "uuid": account.uuid,
            "username": account.username,
            "title": account.username,
            "email": f"{account.username}@example.com",
            "thumb": str(request.url.with_path(f"/users/{account.uuid}/avatar")),
            "authToken": account.token,
            "restricted": False,
            "home": False,
            "subscription": {"active": False, "status": "Inactive", "plan": None},
        }
        return _render_object(request, "user", user)

    async def _list_resources(self, request: web.Request) -> web.Response:
        resources = describe_resources(
            self._servers.values(),
            self._authenticate_request(request),
            includes_relay=request.query.get("includeRelay") == "1",
        )
        if accepts_json(request):
            return web.json_response(resources)
        return render_xml("resources", {"resource": resources})

    def _authenticate_request(self, request: web.Request) -> Account:
        token = get_plex_header(request, "X-Plex-Token")
        for account in self._accounts.values():
            if account.token == token:
                return account
        raise web.HTTPUnauthorized


def _get_client_identifier(request: web.Request) -> str:
    return get_plex_header(request, "X-Plex-Client-Identifier") or ""


def _render_object(
    request: web.Request, tag: str, fields: JsonObject, status: int = 200
) -> web.Response:
    if accepts_json(request):
        return web.json_response(fields, status=status)
    return render_xml(tag, fields, status)


def _describe_pin(request: web.Request, pin: Pin) -> JsonObject:
    return {
        "id": pin.id,
        "code": pin.code,
        "product": get_plex_header(request, "X-Plex-Product") or "0",
        "trusted": False,
        "clientIdentifier": pin.client_identifier,
        "location": {"code": "US"},
        "expiresIn": int((pin.expires_at - pin.created_at).total_seconds()),
        "createdAt": _format_time(pin.created_at),
        "expiresAt": _format_time(pin.expires_at),
        "authToken": pin.auth_token,
        "newRegistration": False if pin.auth_token else None,
    }


def _format_time(time: datetime) -> str:
    return time.strftime("%Y-%m-%dT%H:%M:%SZ")
