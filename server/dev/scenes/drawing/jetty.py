"""A wooden jetty that leads from the bottom edge toward the horizon."""

import numpy as np
from PIL import Image

from dev.scenes.drawing.canvas import Canvas
from dev.scenes.drawing.fields import Gradient, colorize_field, create_grid, tint_gradient
from dev.scenes.drawing.lighting import Lighting
from dev.scenes.drawing.noise import generate_noise
from dev.scenes.drawing.sprites import create_sprite, scale_sprite

WEATHERED_WOOD = ("#0c0805", "#6b5238", "#d2b48c")


def paint_jetty(canvas: Canvas, horizon: float, lighting: Lighting) -> None:
    gradient = tint_gradient(WEATHERED_WOOD, lighting.sky[1], 0.14)
    far_end, half_width_px = 0.3, 330
    top_row = int((horizon + far_end * (1 - horizon)) * canvas.height)
    nearness = (canvas.y[top_row:] - horizon) / (1 - horizon)
    plank_position = 9 / nearness
    plank_variation = canvas.rng.random(64)[plank_position.astype(np.intp)]
    gaps = np.exp(-np.abs(np.sin(plank_position * np.pi)) * 5)
    grain = generate_noise(canvas.rng, (canvas.width, len(nearness)), (170, 5), persistence=0.8)
    brightness = grain * 0.07 + (0.86 - nearness * 0.3 + plank_variation * 0.16 - gaps * 0.7)
    edge_px = nearness * half_width_px * (0.96 + plank_variation * 0.04)
    coverage = edge_px - np.abs(canvas.x - 0.5) * canvas.width
    canvas.paint_layer(colorize_field(brightness, gradient), coverage, top_row)

    for post_nearness in (far_end + 0.02, 0.46, 0.8):
        post = scale_sprite(_create_post(canvas, gradient), post_nearness * 190)
        y = horizon + post_nearness * (1 - horizon) - post.height * 0.25 / canvas.height
        for side in (-1, 1):
            canvas.paste_sprite(
                post, (0.5 + side * post_nearness * half_width_px / canvas.width, y)
            )


def _create_post(canvas: Canvas, gradient: Gradient) -> Image.Image:
    size = (38, 190)
    x, y = create_grid(size, -1, 1)
    grain = generate_noise(canvas.rng, size, (5, 60), persistence=0.8)
    top_face = np.clip((-0.88 - y - x**2 * 0.05) * 60, 0, 0.5)
    brightness = 0.42 - x * 0.24 - y * 0.14 - x**2 * 0.12 + grain * 0.06 + top_face
    return create_sprite(brightness, gradient, (1 - np.abs(y) - x**2 * 0.06) * 70)
