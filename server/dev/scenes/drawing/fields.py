"""Scalar fields (one float per pixel) and their conversion to images."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageColor

Field = NDArray[np.floating]
Size = tuple[int, int]
Gradient = Sequence[str]
"""Evenly spaced CSS colors for the values 0 to 1."""


def create_ramp(start: float, stop: float, count: int) -> Field:
    return np.linspace(start, stop, count, dtype=np.float32)


def create_grid(size: Size, start: float = 0, stop: float = 1) -> tuple[Field, Field]:
    """Return a row of x and a column of y coordinates, which broadcast to `size`."""
    return create_ramp(start, stop, size[0])[None, :], create_ramp(start, stop, size[1])[:, None]


def smoothstep(start: float, stop: float, field: Field) -> Field:
    fraction: Field = np.clip((field - start) / (stop - start), 0, 1)
    return fraction * fraction * (3 - 2 * fraction)


def resize_field(field: Field, size: Size) -> Field:
    image = Image.fromarray(field.astype(np.float32, copy=False))
    return np.asarray(image.resize(size, Image.Resampling.BICUBIC))


def blur_field(field: Field, radius: int) -> Field:
    height, width = field.shape
    reduced = Image.fromarray(field.astype(np.float32, copy=False)).reduce(radius)
    return resize_field(np.asarray(reduced), (width, height))


def convert_to_mask(field: Field) -> Image.Image:
    """Map the values 0 to 1 to an 8-bit grayscale image, clipping the others."""
    return Image.fromarray(np.clip(field * 255, 0, 255).astype(np.uint8))


def sample_gradient(gradient: Gradient, values: Field) -> NDArray[np.uint8]:
    """Return one RGB row per element of the one-dimensional `values`."""
    colors = np.array([ImageColor.getrgb(color) for color in gradient])
    stops = create_ramp(0, 1, len(gradient))
    channels = [np.interp(values, stops, channel) for channel in colors.T]
    return np.stack(channels, axis=-1).astype(np.uint8)


def colorize_field(field: Field, gradient: Gradient) -> Image.Image:
    image = convert_to_mask(field)
    image.putpalette(sample_gradient(gradient, create_ramp(0, 1, 256)).tobytes())
    return image.convert("RGB")


def mix_colors(gradient: Gradient, value: float) -> str:
    return "#" + sample_gradient(gradient, np.array([value])).tobytes().hex()


def tint_gradient(gradient: Gradient, tint: str, amount: float) -> Gradient:
    return [mix_colors((color, tint), amount) for color in gradient]
