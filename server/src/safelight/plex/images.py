"""Converted images and stored thumbnails. Request them under `PlexServer.run_with_deadline`."""

from dataclasses import dataclass

from safelight.errors import ApiError, ErrorCode
from safelight.plex.allowlist import Parameters
from safelight.plex.http import UNCOMPRESSED_HEADERS, read_body
from safelight.plex.server import PlexServer, PlexStatusError

MAX_IMAGE_BYTES = 30 * 1024 * 1024
SIGNATURE_BYTES = 3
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


def detect_media_type(content: bytes) -> str | None:
    """Recognize a JPEG or a PNG. Plex's Content-Type is unreliable: it labels both `image/jpeg`."""
    return MEDIA_TYPE_BY_SIGNATURE.get(content[:SIGNATURE_BYTES])


async def convert_image(server: PlexServer, path: str, options: ImageOptions) -> Image:
    """Convert the thumbnail or part at `path`."""
    parameters: Parameters = {
        "url": path,
        "width": options.width,
        "height": options.height,
        "minSize": int(options.cover),
        "upscale": 0,
        "format": "jpeg",
        "quality": options.quality,
    }
    return await _fetch_image(server, "/photo/:/transcode", parameters)


async def fetch_stored_thumbnail(server: PlexServer, thumb_path: str) -> Image:
    """Return the thumbnail at the size that Plex stores, without the converter."""
    return await _fetch_image(server, thumb_path, {})


async def _fetch_image(server: PlexServer, path: str, parameters: Parameters) -> Image:
    try:
        response = await server.open_response(path, parameters, UNCOMPRESSED_HEADERS)
    except PlexStatusError as error:
        if error.is_unprocessable:
            raise ApiError(ErrorCode.CONVERSION_FAILED, error.message) from None
        raise
    async with response:
        content = await read_body(response, MAX_IMAGE_BYTES)
    media_type = detect_media_type(content)
    if media_type is None:
        raise ApiError(ErrorCode.CONVERSION_FAILED, "Plex's reply is not a JPEG or PNG.")
    return Image(content, media_type)
