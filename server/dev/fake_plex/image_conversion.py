"""Decoding, rotation and resizing, with the semantics of `/photo/:/transcode`."""

from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

import av
from PIL import ExifTags, Image, ImageOps

DEFAULT_BOX_PIXELS = 256
MAX_OUTPUT_PIXELS = 10_000

# Pillow's default limit warns about a 30000 x 4000 panorama.
Image.MAX_IMAGE_PIXELS = 200_000_000


class ConversionError(Exception):
    """Plex answers 500 for this conversion."""


@dataclass(frozen=True)
class ImageSource:
    """A file to decode. `max_edge` imitates a stored thumbnail that is smaller than the file."""

    path: Path
    is_video: bool = False
    max_edge: int | None = None


@dataclass(frozen=True, kw_only=True)
class ConversionOptions:
    width: int
    height: int
    covers_box: bool = False
    upscales: bool = False
    rotates: bool = True
    format: str | None = None
    quality: int = 75


def convert_image(source: ImageSource, options: ConversionOptions) -> bytes:
    """Return `source` scaled in proportion. A PNG stays a PNG unless `options.format` is set."""
    try:
        with _open_image(source) as image:
            output_format = options.format or ("png" if image.format == "PNG" else "jpeg")
            converted = _resize_image(image, source.max_edge, options)
    except (OSError, av.FFmpegError, Image.DecompressionBombError) as error:
        raise ConversionError(f"cannot decode {source.path}") from error
    output = BytesIO()
    converted.save(output, output_format, quality=options.quality, exif=b"")
    return output.getvalue()


def _open_image(source: ImageSource) -> Image.Image:
    if not source.is_video:
        return Image.open(source.path)
    with av.open(source.path) as container:
        for frame in container.decode(video=0):
            return Image.fromarray(frame.to_ndarray(format="rgb24"))
    raise ConversionError(f"{source.path} has no video frame")


def _resize_image(
    image: Image.Image, max_edge: int | None, options: ConversionOptions
) -> Image.Image:
    orientation = image.getexif().get(ExifTags.Base.Orientation, 1) if options.rotates else 1
    is_sideways = orientation in {5, 6, 7, 8}
    width, height = (image.height, image.width) if is_sideways else image.size

    ratios = (
        (options.width or DEFAULT_BOX_PIXELS) / width,
        (options.height or DEFAULT_BOX_PIXELS) / height,
    )
    scale = max(ratios) if options.covers_box else min(ratios)
    if not options.upscales:
        scale = min(scale, 1, max_edge / max(image.size) if max_edge else 1)
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    if max(size) > MAX_OUTPUT_PIXELS:
        raise ConversionError(f"output size {size} exceeds {MAX_OUTPUT_PIXELS} pixels")

    image.draft("RGB", size)  # A JPEG decodes at 1/2, 1/4 or 1/8 scale at a fraction of the cost.
    resized = image.convert("RGB").resize(size, Image.Resampling.HAMMING)
    return ImageOps.exif_transpose(resized) if options.rotates else resized
