"""Reading converted and original images. Call these within `PlexServer.enforce_deadline`."""

import asyncio
from dataclasses import dataclass

from safelight.errors import ApiError, ErrorCode
from safelight.plex.allowlist import Parameters
from safelight.plex.http import UNCOMPRESSED_HEADERS, read_body
from safelight.plex.server import PlexServer, PlexStatusError

MAX_IMAGE_BYTES = 30 * 1024 * 1024
SIGNATURE_LENGTH = 3
MEDIA_TYPE_BY_SIGNATURE = {b"\xff\xd8\xff": "image/jpeg", b"\x89PN": "image/png"}


@dataclass(frozen=True)
class Image:
    content: bytes
    media_type: str


@dataclass(frozen=True)
class ImageOptions:
    width: int
    height: int
    cover: bool
    """Whether the result covers `width` by `height` instead of fitting inside."""
    quality: int


async def convert_image(server: PlexServer, path: str, options: ImageOptions) -> Image:
    parameters: Parameters = {
        "url": path,
        "width": options.width,
        "height": options.height,
        "minSize": int(options.cover),
        "upscale": 0,
        "format": "jpeg",
        "quality": options.quality,
    }
    return await _read_image(server, "/photo/:/transcode", parameters)


async def read_original_image(server: PlexServer, part_path: str) -> Image:
    return await _read_image(server, part_path, {})


async def _read_image(server: PlexServer, path: str, parameters: Parameters) -> Image:
    """Raise `conversion_failed` unless the body is a JPEG or PNG of at most `MAX_IMAGE_BYTES`."""
    try:
        response = await server.open_response(path, parameters, UNCOMPRESSED_HEADERS)
    except PlexStatusError as error:
        if error.is_unsupported_query:
            raise ApiError(ErrorCode.CONVERSION_FAILED, error.message) from None
        raise
    async with response:
        try:
            signature = await response.content.readexactly(SIGNATURE_LENGTH)
        except asyncio.IncompleteReadError as error:
            signature = error.partial
        # Plex's Content-Type is unreliable: it labels PNGs `image/jpeg`.
        media_type = MEDIA_TYPE_BY_SIGNATURE.get(signature)
        if media_type is None or (response.content_length or 0) > MAX_IMAGE_BYTES:
            raise ApiError(
                ErrorCode.CONVERSION_FAILED,
                f"Plex sent no JPEG or PNG of at most {MAX_IMAGE_BYTES} bytes.",
            )
        return Image(signature + await read_body(response, MAX_IMAGE_BYTES), media_type)
