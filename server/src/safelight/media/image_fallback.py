"""The best available copy of an image that Plex cannot convert."""

import io
from collections.abc import Awaitable
from contextlib import ExitStack
from typing import TypeVar

from PIL.JpegImagePlugin import JpegImageFile
from PIL.PngImagePlugin import PngImageFile

from safelight.errors import ApiError, ErrorCode
from safelight.media.schemas import ImageQuery
from safelight.plex.images import (
    MAX_IMAGE_BYTES,
    SIGNATURE_BYTES,
    Image,
    ImageOptions,
    convert_image,
    detect_media_type,
    fetch_stored_thumbnail,
)
from safelight.plex.media_paths import is_part_path
from safelight.plex.server import PlexServer, PlexStatusError
from safelight.plex.streams import MediaStream, open_part

MAX_HEADER_BYTES = 2 * 1024 * 1024  # EXIF, previews and color profiles precede the dimensions.

T = TypeVar("T")


def is_image_refusal(error: ApiError) -> bool:
    """False for a timeout or a lost connection, which is retried instead of degraded."""
    return isinstance(error, PlexStatusError) or error.code is ErrorCode.CONVERSION_FAILED


async def find_fallback(
    server: PlexServer, query: ImageQuery, options: ImageOptions
) -> Image | MediaStream | None:
    """Prefer a full-size thumbnail, then a JPEG or PNG original, then a smaller thumbnail."""
    if not is_part_path(query.path):
        return await _ignore_refusal(fetch_stored_thumbnail(server, query.path))
    thumbnail = None
    if query.thumb_path:
        thumbnail = await _find_thumbnail(server, query.thumb_path, options)
    if thumbnail:
        width, height = _read_dimensions(thumbnail)
        if width >= options.width or height >= options.height:
            return thumbnail
    return await _ignore_refusal(_open_displayable_original(server, query.path)) or thumbnail


async def _find_thumbnail(
    server: PlexServer, thumb_path: str, options: ImageOptions
) -> Image | None:
    converted = await _ignore_refusal(convert_image(server, thumb_path, options))
    return converted or await _ignore_refusal(fetch_stored_thumbnail(server, thumb_path))


async def _open_displayable_original(server: PlexServer, part_path: str) -> MediaStream | None:
    """Return None unless it is a JPEG or PNG with a valid header, within `MAX_IMAGE_BYTES`."""
    stream = await open_part(server, part_path, byte_range=None)
    with ExitStack() as cleanup:
        cleanup.callback(stream.close)
        media_type = detect_media_type(await stream.peek_bytes(SIGNATURE_BYTES))
        if media_type is None or int(stream.headers.get("Content-Length", 0)) > MAX_IMAGE_BYTES:
            return None
        if not all(_read_dimensions(Image(await stream.peek_bytes(MAX_HEADER_BYTES), media_type))):
            return None
        cleanup.pop_all()
    stream.media_type = media_type
    return stream


async def _ignore_refusal(request: Awaitable[T]) -> T | None:
    try:
        return await request
    except ApiError as error:
        if is_image_refusal(error):
            return None
        raise


def _read_dimensions(image: Image) -> tuple[int, int]:
    """Return the width and height from the header, or zeros if it is corrupt."""
    file_class = PngImageFile if image.media_type == "image/png" else JpegImageFile
    try:
        return file_class(io.BytesIO(image.content)).size
    except (SyntaxError, ValueError, OSError):
        return 0, 0
