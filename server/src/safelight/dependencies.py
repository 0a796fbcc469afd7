"""The FastAPI dependencies that routers share. All are async, so none waits for a thread."""

from collections.abc import Callable
from typing import Annotated

from fastapi import Depends, Path, Query, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from safelight.auth.tokens import Session
from safelight.config import Settings
from safelight.errors import ApiError, ErrorCode
from safelight.plex.accounts import PlexAccount
from safelight.plex.server import PlexServer
from safelight.schemas import Identifier, PlexKey
from safelight.services import Services

RatingKeyPath = Annotated[PlexKey, Path(alias="ratingKey")]

get_bearer = HTTPBearer(auto_error=False)
BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(get_bearer)]


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


async def get_plex_auth_url(request: Request) -> str:
    services = await get_services(request)
    return str(services.settings.plex_auth_url)


async def get_session(request: Request, bearer: BearerDep) -> Session:
    if bearer is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The Authorization header has no bearer token.")
    services = await get_services(request)
    return await services.sessions.authenticate_token(bearer.credentials)


# These call each other directly, not through `Depends`, so that the image fast path can use them.
async def get_plex_account(request: Request, bearer: BearerDep) -> PlexAccount:
    services = await get_services(request)
    session = await get_session(request, bearer)
    return services.plex_accounts.get_account(session.plex_credentials)


async def get_plex_server(
    request: Request, bearer: BearerDep, server_id: Annotated[Identifier, Query(alias="serverId")]
) -> PlexServer:
    account = await get_plex_account(request, bearer)
    return await account.get_server(server_id)


ServicesDep = Annotated[Services, Depends(get_services)]
SessionDep = Annotated[Session, Depends(get_session)]
PlexAccountDep = Annotated[PlexAccount, Depends(get_plex_account)]
PlexServerDep = Annotated[PlexServer, Depends(get_plex_server)]


class RateLimit:
    """Limits the requests per minute that one client address sends to a route.

    Behind a reverse proxy, Uvicorn takes the address from `X-Forwarded-For` if the proxy is
    listed in `FORWARDED_ALLOW_IPS`.
    """

    def __init__(self, get_limit: Callable[[Settings], int]) -> None:
        self._get_limit = get_limit

    async def __call__(self, request: Request, services: ServicesDep) -> None:
        services.rate_limiter.count_request(
            route=request.scope["route"].name,
            host=request.client.host if request.client else "",
            requests_per_minute=self._get_limit(services.settings),
        )
