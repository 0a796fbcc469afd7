"""Tiny real photos and clips for tests."""

from pathlib import Path

import av
import numpy as np
from PIL import ExifTags, Image

from dev.fake_plex.library import Clip, Photo

CLIP_WIDTH = 64
CLIP_HEIGHT = 48
CLIP_FRAME_RATE = 10


def create_photo(
    path: Path, width: int = 64, height: int = 48, orientation: int | None = None
) -> Photo:
    """Write an image in the format of the extension of `path`.

    As stored, its top-left quarter is red and the rest is blue, which shows any rotation.
    """
    image = Image.new("RGB", (width, height), "blue")
    image.paste("red", (0, 0, width // 2, height // 2))
    exif = Image.Exif()
    if orientation:
        exif[ExifTags.Base.Orientation] = orientation
    image.save(path, exif=exif)
    return Photo(
        source=path,
        file_name=path.name,
        width=width,
        height=height,
        container=Image.registered_extensions()[path.suffix.lower()].lower(),
        orientation=orientation,
    )


def create_clip(path: Path, duration_seconds: int = 3) -> Clip:
    """Write a silent H.264 clip in the container of the extension of `path`."""
    with av.open(path, "w") as container:
        stream = container.add_stream("h264", CLIP_FRAME_RATE, {"preset": "ultrafast"})
        stream.cctx.width, stream.cctx.height = CLIP_WIDTH, CLIP_HEIGHT
        for index in range(duration_seconds * CLIP_FRAME_RATE):
            pixels = np.full((CLIP_HEIGHT, CLIP_WIDTH, 3), index % 256, np.uint8)
            container.mux(stream.encode(av.VideoFrame.from_ndarray(pixels)))
        container.mux(stream.encode(None))
    return Clip(
        source=path,
        file_name=path.name,
        width=CLIP_WIDTH,
        height=CLIP_HEIGHT,
        container=path.suffix.lower().removeprefix("."),
        duration_ms=duration_seconds * 1000,
        audio_codec=None,
    )


def create_corrupt_photo(path: Path) -> Photo:
    """Describe a file that Plex lists as a JPEG and that no decoder accepts."""
    if not path.exists():
        path.write_bytes(bytes(range(256)) * 8)
    return Photo(source=path, file_name=path.name, width=1600, height=1200)
