from typing import Annotated

from fastapi import APIRouter, Path

from safelight.dependencies import PlexAccountDep
from safelight.errors import (
    PLEX_SERVER_ERROR_CODES,
    SESSION_ERROR_CODES,
    UPSTREAM_ERROR_CODES,
    describe_errors,
)
from safelight.schemas import Identifier
from safelight.servers import service
from safelight.servers.schemas import Library, Server

router = APIRouter(prefix="/servers", tags=["servers"])


@router.get("", responses=describe_errors(*SESSION_ERROR_CODES, *UPSTREAM_ERROR_CODES))
async def list_servers(account: PlexAccountDep) -> list[Server]:
    """Return the account's own servers, then those shared with it."""
    return await service.list_servers(account)


@router.get("/{id}/libraries", responses=describe_errors(*PLEX_SERVER_ERROR_CODES))
async def list_libraries(
    server_id: Annotated[Identifier, Path(alias="id")], account: PlexAccountDep
) -> list[Library]:
    """Connect to the server and return its photo libraries."""
    return await service.list_libraries(await account.get_server(server_id))
