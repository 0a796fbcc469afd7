"""Image sizes and the thumbnail queue."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import NamedTuple

from safelight.errors import ApiError, ClientDisconnectedError
from safelight.media.image_fallback import find_fallback, is_image_refusal
from safelight.media.schemas import MAX_HEIGHT, MAX_PIXEL_COUNT, WIDTH_STEPS, ImageQuery
from safelight.plex.images import Image, ImageOptions, convert_image
from safelight.plex.media_paths import is_part_path
from safelight.plex.server import PlexServer
from safelight.plex.streams import MediaStream

MAX_GRID_WIDTH = 720
# The check is costly, and a client rarely leaves during a shorter wait.
DISCONNECT_CHECK_THRESHOLD_SECONDS = 0.1
THUMBNAIL_QUALITY = 75
PHOTO_QUALITY = 85


class ImageResult(NamedTuple):
    image: Image | MediaStream
    is_fallback: bool = False


async def get_image(
    server: PlexServer,
    query: ImageQuery,
    is_disconnected: Callable[[], Awaitable[bool]],
) -> ImageResult:
    width = next(step for step in WIDTH_STEPS if step >= query.width)
    async with server.enforce_deadline():
        if is_part_path(query.path):
            return await _get_photo(server, query.path, width, query.thumb_path)
        return ImageResult(await _get_thumbnail(server, query.path, width, is_disconnected))


async def _get_thumbnail(
    server: PlexServer, thumb_path: str, width: int, is_disconnected: Callable[[], Awaitable[bool]]
) -> Image:
    """Queue grid thumbnails here instead of in Plex, where an abandoned one cannot be dropped."""
    options = ImageOptions(width, width, cover=True, quality=THUMBNAIL_QUALITY)
    if width > MAX_GRID_WIDTH:  # A clip's full-screen poster.
        return await convert_image(server, thumb_path, options)
    loop = asyncio.get_running_loop()
    queue_time = loop.time()
    async with server.thumbnail_semaphore:
        wait_seconds = loop.time() - queue_time
        if wait_seconds > DISCONNECT_CHECK_THRESHOLD_SECONDS and await is_disconnected():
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
        if not is_image_refusal(error):
            raise
        fallback = await find_fallback(server, part_path, thumb_path, options)
        if fallback is None:
            raise
        return ImageResult(fallback, is_fallback=True)
