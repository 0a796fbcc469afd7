"""A server's photo transcoder: queued, cached conversions that run off the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from io import BytesIO

from cachetools import LRUCache
from PIL import Image

from dev.fake_plex.image_conversion import (
    ConversionError,
    ConversionOptions,
    ImageSource,
    convert_image,
)
from dev.fake_plex.profiles import WorkQueue

READY_IMAGE_BYTES = 25_000
CACHE_BYTES = 128 * 1024 * 1024

# Both are shared by every server of the process, so that a reset keeps the converted images.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image-transcoder")
_images: LRUCache[tuple[ImageSource, int, ConversionOptions], bytes] = LRUCache(
    CACHE_BYTES, getsizeof=len
)


class ImageTranscoder:
    """With `serves_ready_bytes`, every conversion yields one JPEG of `READY_IMAGE_BYTES`."""

    def __init__(self) -> None:
        self.serves_ready_bytes = False
        self._tasks: set[asyncio.Task[bytes | None]] = set()

    async def convert_source(
        self, source: ImageSource | None, options: ConversionOptions, queue: WorkQueue
    ) -> bytes | None:
        """Return the image, or `None` if it cannot be converted.

        As in Plex, a conversion keeps its position in `queue` and finishes after its client left.
        """
        task = asyncio.create_task(self._run_conversion(source, options, queue))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)
        return await asyncio.shield(task)

    async def close(self) -> None:
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)

    async def _run_conversion(
        self, source: ImageSource | None, options: ConversionOptions, queue: WorkQueue
    ) -> bytes | None:
        async with queue.occupy_slot():
            if self.serves_ready_bytes:
                return _build_ready_image()
            return await _load_image(source, options) if source else None


async def _load_image(source: ImageSource, options: ConversionOptions) -> bytes | None:
    try:
        key = (source, source.path.stat().st_mtime_ns, options)
        if key not in _images:
            loop = asyncio.get_running_loop()
            _images[key] = await loop.run_in_executor(_executor, convert_image, source, options)
    except (ConversionError, FileNotFoundError):
        return None
    return _images[key]


@cache
def _build_ready_image() -> bytes:
    output = BytesIO()
    Image.radial_gradient("L").save(output, "jpeg")
    # Decoders ignore the bytes after a JPEG's end marker.
    return output.getvalue().ljust(READY_IMAGE_BYTES, b"\0")
