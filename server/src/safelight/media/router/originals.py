from typing import Annotated

from fastapi import APIRouter, Header, Query, Response

from safelight.dependencies import PlexServerDep
from safelight.errors import PLEX_SERVER_ERROR_CODES, ErrorCode, describe_errors
from safelight.media import originals
from safelight.media.responses import ProxyResponse, describe_content
from safelight.plex.media_paths import PART_PATH_PATTERN

router = APIRouter(tags=["media"])


@router.get(
    "/stream",
    response_class=Response,
    responses={
        200: describe_content("image/*", "video/*"),
        206: describe_content("image/*", "video/*"),
        **describe_errors(
            *PLEX_SERVER_ERROR_CODES, ErrorCode.DOWNLOAD_FORBIDDEN, ErrorCode.RANGE_NOT_SATISFIABLE
        ),
    },
)
async def stream_original(
    server: PlexServerDep,
    path: Annotated[
        str, Query(pattern=f"^{PART_PATH_PATTERN}$", description="An item's `partPath`.")
    ],
    download: Annotated[bool, Query(description="True when the file is to be saved.")] = False,
    byte_range: Annotated[str | None, Header(alias="Range")] = None,
) -> Response:
    """Stream the original file."""
    return ProxyResponse(await originals.open_original(server, path, byte_range, download=download))
