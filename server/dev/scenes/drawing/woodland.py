"""The inside of a wood: layers of trunks and foliage in mist."""

from dataclasses import dataclass

import numpy as np
from numpy.random import Generator
from PIL import Image

from dev.scenes.drawing import sprites
from dev.scenes.drawing.canvas import Canvas
from dev.scenes.drawing.fields import (
    Gradient,
    colorize_field,
    convert_to_mask,
    create_grid,
    tint_gradient,
)
from dev.scenes.drawing.lens import add_sun_rays
from dev.scenes.drawing.noise import generate_noise, generate_profile

DARK_BARK = ("#070504", "#241a12", "#7d6444")
BIRCH_BARK = ("#14120f", "#b8b4a8", "#e9e6dc", "#f7f5ee", "#ffffff")
DIRT = ("#2b1c10", "#8a6a45", "#e0c494")


@dataclass(frozen=True)
class Woodland:
    foliage: Gradient
    floor: Gradient
    mist_color: str
    bark: Gradient = DARK_BARK
    has_path: bool = False
    has_sun: bool = False


def paint_woodland(canvas: Canvas, woodland: Woodland) -> None:
    foliage, mist_color = woodland.foliage, woodland.mist_color
    rng = canvas.rng
    horizon = rng.uniform(0.62, 0.72)
    canvas.fill_gradient(tint_gradient(foliage[::-1], mist_color, 0.8))
    speckle = generate_noise(rng, canvas.size, (11, 7), persistence=0.7)
    patches = generate_noise(rng, canvas.size, (260, 36), persistence=0.7)
    floor = colorize_field(0.5 + patches * 0.17 + speckle * 0.13, woodland.floor)
    if woodland.has_path:
        below_horizon = canvas.y - horizon + 0.04
        center = 0.5 + np.sin(below_horizon * 15) * 0.05
        inside_path = below_horizon * 0.6 - np.abs(canvas.x - center) + speckle * 0.012
        dirt = colorize_field(0.55 + patches * 0.2 + speckle * 0.05, DIRT)
        floor.paste(dirt, mask=convert_to_mask(inside_path * 50))
    canvas.paint_layer(floor, (canvas.y - horizon + 0.04) * 7 + patches * 0.05)
    for nearness, trunk_count in ((0.15, 34), (0.35, 16), (0.62, 8), (1, 3)):
        mist = (1 - nearness) ** 1.6 * 0.9
        base = horizon + nearness**1.5 * (0.98 - horizon)
        for index in range(trunk_count):
            x = (index + rng.random()) / trunk_count
            if woodland.has_path and abs(x - 0.5) < 0.03 + nearness * 0.24:
                continue
            size = (
                int((14 + nearness**2 * 130) * rng.uniform(0.7, 1.4)),
                int(base * canvas.height),
            )
            trunk = _create_trunk(rng, size, tint_gradient(woodland.bark, mist_color, mist))
            canvas.paste_sprite(trunk, (x, base / 2))
        row_count = int(horizon * canvas.height)
        boughs = generate_noise(rng, (canvas.width, row_count), (190, 80), octave_count=4)
        density = boughs + speckle[:row_count] * 0.7 - canvas.y[:row_count] * (3 + nearness * 3)
        brightness = 0.85 - boughs * 0.16 + speckle[-row_count:] * 0.16 - nearness * 0.15
        canopy = colorize_field(brightness, tint_gradient(foliage, mist_color, mist * 0.7))
        canvas.paint_layer(canopy, (density + 0.7) * 4)
    if woodland.has_sun:
        sun = (rng.uniform(0.25, 0.75), rng.uniform(0.15, 0.35))
        add_sun_rays(canvas, sun, mist_color)
        canvas.add_glow(sun, 45, ("#8a7030", "#fff0c0", "#ffffff"))


def _create_trunk(rng: Generator, size: tuple[int, int], gradient: Gradient) -> Image.Image:
    x, y = create_grid(size)
    bend = generate_profile(rng, size[1], 500, 0.35).T * 0.05
    across = (x - 0.5 + bend) / (0.19 + y * 0.07 + y**24 * 0.14)
    bark = generate_noise(rng, size, (9, 44), persistence=0.8)
    opacity = np.minimum((1 - np.abs(across)) * size[0] / 6, (0.985 - y) * 50 + bark * 0.4)
    return sprites.create_sprite(0.35 + across**3 * 0.35 + bark * 0.12, gradient, opacity)
