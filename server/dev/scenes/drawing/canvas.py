"""The picture being painted."""

from collections.abc import Sequence
from typing import TypeVar

import numpy as np
from PIL import Image, ImageChops, ImageFilter

from dev.scenes.drawing.fields import (
    Field,
    Gradient,
    Size,
    colorize_field,
    convert_to_mask,
    create_grid,
)

Option = TypeVar("Option")
Point = tuple[float, float]
"""Fractions of the canvas width and height, from the top left corner."""


class Canvas:
    """An RGB image with its coordinate grid and its seeded random generator."""

    def __init__(self, size: Size, seed: int, variant: int) -> None:
        self.size = size
        self.width, self.height = size
        self.variant = variant
        self.rng = np.random.default_rng([seed, variant])
        self.x, self.y = create_grid(size)
        self.image = Image.new("RGB", size)

    def select_by_variant(self, options: Sequence[Option]) -> Option:
        """Cycle through `options`, so that consecutive variants of a scene always differ."""
        return options[self.variant % len(options)]

    def select_random(self, options: Sequence[Option]) -> Option:
        return options[int(self.rng.integers(len(options)))]

    def select_point(self, margin: float = 0) -> Point:
        return self.rng.uniform(margin, 1 - margin), self.rng.uniform(margin, 1 - margin)

    def fill_gradient(self, gradient: Gradient, bottom: float = 1) -> None:
        column = colorize_field(self.y / bottom, gradient)
        self.image = column.resize(self.size, Image.Resampling.NEAREST)

    def paint_layer(self, source: Image.Image | str, opacity: Field, top_row: int = 0) -> None:
        mask = convert_to_mask(opacity).resize((self.width, len(opacity)), Image.Resampling.NEAREST)
        self.image.paste(source, (0, top_row), mask)

    def paste_sprite(self, sprite: Image.Image, center: Point) -> None:
        left = round(center[0] * self.width - sprite.width / 2)
        top = round(center[1] * self.height - sprite.height / 2)
        self.image.paste(sprite, (left, top), sprite)

    def add_light(self, light: Image.Image) -> None:
        """Screen-blend `light`, stretched to the canvas size."""
        stretched = light.resize(self.size, Image.Resampling.BILINEAR)
        self.image = ImageChops.screen(self.image, stretched)

    def add_glow(self, center: Point, radius_px: float, gradient: Gradient) -> None:
        """Add a radial light whose `gradient` runs from its edge to its center."""
        x, y = create_grid((self.width // 4, self.height // 4))
        distance = np.hypot((x - center[0]) * self.width, (y - center[1]) * self.height)
        intensity = 1.15 / (1 + distance / radius_px) ** 1.5
        self.add_light(colorize_field(intensity, ("#000", *gradient)))

    def apply_blur(self, radius_px: float) -> None:
        blurred = self.image.reduce(2).filter(ImageFilter.GaussianBlur(radius_px / 2))
        self.image = blurred.resize(self.size, Image.Resampling.BILINEAR)
