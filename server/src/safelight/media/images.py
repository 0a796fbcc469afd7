"""Image sizes, the thumbnail queue, and the fallbacks for a photo that Plex cannot convert."""

import io
from collections.abc import Awaitable, Callable
from typing import NamedTuple

from PIL.JpegImagePlugin import JpegImageFile
from PIL.PngImagePlugin import PngImageFile

from safelight.errors import ApiError, ClientDisconnectedError, ErrorCode
from safelight.plex.images import Image, ImageOptions, convert_image, read_original_image
from safelight.plex.media_paths import is_part_path
from safelight.plex.server import PlexServer, PlexStatusError

# Few distinct sizes let Plex's conversion cache serve every device.
WIDTH_STEPS = (120, 240, 360, 480, 720, 1080, 1440, 2160, 2880, 4096)
MAX_GRID_WIDTH = 720
MAX_HEIGHT = 8192
MAX_PIXEL_COUNT = 4096 * 6144  # Android refuses to draw a bitmap of more than 100 MiB.
THUMBNAIL_QUALITY = 75
PHOTO_QUALITY = 85


class ImageResult(NamedTuple):
    image: Image
    is_fallback: bool = False


async def get_image(
    server: PlexServer,
    path: str,
    requested_width: int,
    thumb_path: str | None,
    is_disconnected: Callable[[], Awaitable[bool]],
) -> ImageResult:
    width = next(step for step in WIDTH_STEPS if step >= requested_width)
    async with server.enforce_deadline():
        if is_part_path(path):
            return await _get_photo(server, path, width, thumb_path)
        return ImageResult(await _get_thumbnail(server, path, width, is_disconnected))


async def _get_thumbnail(
    server: PlexServer, thumb_path: str, width: int, is_disconnected: Callable[[], Awaitable[bool]]
) -> Image:
    """Queue grid thumbnails here instead of in Plex, where an abandoned one cannot be dropped."""
    options = ImageOptions(width, width, cover=True, quality=THUMBNAIL_QUALITY)
    if width > MAX_GRID_WIDTH:  # A clip's full-screen poster.
        return await convert_image(server, thumb_path, options)
    must_wait = server.thumbnail_semaphore.locked()
    async with server.thumbnail_semaphore:
        if must_wait and await is_disconnected():
            raise ClientDisconnectedError
        return await convert_image(server, thumb_path, options)


async def _get_photo(
    server: PlexServer, part_path: str, width: int, thumb_path: str | None
) -> ImageResult:
    height = min(MAX_HEIGHT, MAX_PIXEL_COUNT // width)
    options = ImageOptions(width, height, cover=False, quality=PHOTO_QUALITY)
    try:
        return ImageResult(await convert_image(server, part_path, options))
    except ApiError as error:
        if not _is_image_refusal(error):
            raise
        fallback = await _find_fallback(server, part_path, thumb_path, options)
        if fallback is None:
            raise
        return ImageResult(fallback, is_fallback=True)


async def _find_fallback(
    server: PlexServer, part_path: str, thumb_path: str | None, options: ImageOptions
) -> Image | None:
    """Prefer a full-size thumbnail, then a JPEG or PNG original, then a smaller thumbnail."""
    thumbnail = None
    if thumb_path:
        thumbnail = await _read_optional_image(convert_image(server, thumb_path, options))
    if thumbnail:
        width, height = _read_dimensions(thumbnail)
        if width >= options.width or height >= options.height:
            return thumbnail
    original = await _read_optional_image(read_original_image(server, part_path))
    return original if original and all(_read_dimensions(original)) else thumbnail


async def _read_optional_image(image: Awaitable[Image]) -> Image | None:
    try:
        return await image
    except ApiError as error:
        if _is_image_refusal(error):
            return None
        raise


def _is_image_refusal(error: ApiError) -> bool:
    """False for a timeout or a lost connection, which is retried instead of degraded."""
    return isinstance(error, PlexStatusError) or error.code is ErrorCode.CONVERSION_FAILED


def _read_dimensions(image: Image) -> tuple[int, int]:
    """Return the width and height from the header, or zeros if it is corrupt."""
    file_class = PngImageFile if image.media_type == "image/png" else JpegImageFile
    try:
        return file_class(io.BytesIO(image.content)).size
    except (SyntaxError, ValueError, OSError):
        return 0, 0
