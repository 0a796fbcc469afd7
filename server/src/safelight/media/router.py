from typing import Annotated

from fastapi import APIRouter, Header, Query, Request, Response

from safelight.dependencies import PlexServerDep
from safelight.errors import PLEX_SERVER_ERROR_CODES, ErrorCode, describe_errors
from safelight.media import images, originals
from safelight.media.responses import ProxyResponse, build_image_response, describe_content
from safelight.plex.media_paths import IMAGE_PATH_PATTERN, PART_PATH_PATTERN, THUMB_PATH_PATTERN

ImagePathQuery = Annotated[
    str,
    Query(
        pattern=f"^{IMAGE_PATH_PATTERN}$",
        description="An item's `thumbPath`, or a photo's `partPath`.",
    ),
]
ImageWidthQuery = Annotated[
    int,
    Query(
        alias="w",
        ge=1,
        le=images.WIDTH_STEPS[-1],
        description="The width in pixels, rounded up to one of "
        f"{', '.join(map(str, images.WIDTH_STEPS))}. A `thumbPath` covers a square of that size. "
        f"A `partPath` is that wide, at most {images.MAX_HEIGHT} high and at most "
        f"{images.MAX_PIXEL_COUNT} pixels in all. No image is enlarged.",
    ),
]
FallbackPathQuery = Annotated[
    str | None,
    Query(
        alias="thumbPath",
        pattern=f"^{THUMB_PATH_PATTERN}$",
        description="The fallback for a `partPath` that Plex cannot convert.",
    ),
]

router = APIRouter(tags=["media"])


@router.get(
    "/image",
    response_class=Response,
    responses={
        200: describe_content("image/jpeg", "image/png"),
        **describe_errors(*PLEX_SERVER_ERROR_CODES, ErrorCode.CONVERSION_FAILED),
    },
)
async def get_image(
    request: Request,
    server: PlexServerDep,
    path: ImagePathQuery,
    width: ImageWidthQuery,
    thumb_path: FallbackPathQuery = None,
) -> Response:
    """Return a converted JPEG or, with `Cache-Control: no-store`, the best fallback."""
    result = await images.get_image(server, path, width, thumb_path, request.is_disconnected)
    return build_image_response(result)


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
