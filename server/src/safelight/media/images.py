"""Image sizes and the conversion queues."""

import asyncio
from bisect import bisect_left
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

DisconnectCheck = Callable[[], Awaitable[bool]]


class ImageResult(NamedTuple):
    image: Image | MediaStream
    is_fallback: bool = False


async def get_image(
    server: PlexServer, query: ImageQuery, is_disconnected: DisconnectCheck
) -> ImageResult:
    return await server.run_with_deadline(_queue_conversion(server, query, is_disconnected))


async def _queue_conversion(
    server: PlexServer, query: ImageQuery, is_disconnected: DisconnectCheck
) -> ImageResult:
    """Wait here instead of in Plex, where an abandoned conversion cannot be dropped."""
    # A wider thumbnail is a clip's full-screen poster.
    is_viewer_image = is_part_path(query.path) or query.width > MAX_GRID_WIDTH
    loop = asyncio.get_running_loop()
    queue_time = loop.time()
    async with server.viewer_image_semaphore if is_viewer_image else server.thumbnail_semaphore:
        wait_seconds = loop.time() - queue_time
        if wait_seconds > DISCONNECT_CHECK_THRESHOLD_SECONDS and await is_disconnected():
            raise ClientDisconnectedError
        return await _convert_with_fallback(server, query)


async def _convert_with_fallback(server: PlexServer, query: ImageQuery) -> ImageResult:
    options = _build_options(query)
    try:
        return ImageResult(await convert_image(server, query.path, options))
    except ApiError as error:
        if not is_image_refusal(error):
            raise
        fallback = await find_fallback(server, query, options)
        if fallback is None:
            raise
        return ImageResult(fallback, is_fallback=True)


def _build_options(query: ImageQuery) -> ImageOptions:
    width = WIDTH_STEPS[bisect_left(WIDTH_STEPS, query.width)]
    if is_part_path(query.path):
        height = min(MAX_HEIGHT, MAX_PIXEL_COUNT // width)
        return ImageOptions(width, height, cover=False, quality=PHOTO_QUALITY)
    return ImageOptions(width, width, cover=True, quality=THUMBNAIL_QUALITY)
