"""Skies with clouds, and the sun."""

import numpy as np

from dev.scenes.drawing.canvas import Canvas, Point
from dev.scenes.drawing.fields import blur_field, colorize_field, smoothstep
from dev.scenes.drawing.lighting import Lighting
from dev.scenes.drawing.noise import generate_noise, project_plane

SUN_GLOW = ("#7a3208", "#e08a26", "#ffd27a", "#fff3cf", "#ffffff")


def paint_sky(canvas: Canvas, lighting: Lighting, horizon: float, cloud_cover: float = 0.4) -> None:
    """Fill the canvas; `cloud_cover` runs from 0 (clear) to 1 (overcast)."""
    canvas.fill_gradient(lighting.sky, horizon)
    size = (canvas.width, int(canvas.height * horizon))
    cell_width = canvas.rng.uniform(90, 190)
    texture = generate_noise(canvas.rng, (canvas.width * 3 // 4, 600), (cell_width, 95), 0.56)
    density = project_plane(texture, size, depth_ratio=3.2)[::-1] + (cloud_cover * 2.4 - 1.3)
    thickness = blur_field(density, 12) * 0.7 + density * 0.3
    # A low sun lights the clouds from below, a high sun from above.
    light_offset = 14 if lighting.is_sun_low else -14
    rows_toward_sun = np.clip(np.arange(size[1]) + light_offset, 0, size[1] - 1)
    brightness = 0.88 + (thickness - thickness[rows_toward_sun]) * 0.36 - thickness * 0.3
    horizon_fade = smoothstep(1.02, 0.7, canvas.y[: size[1]] / horizon)
    opacity = smoothstep(-0.1, canvas.rng.uniform(0.5, 1.1), density) * horizon_fade
    canvas.paint_layer(colorize_field(brightness, lighting.clouds), opacity)


def paint_sun(canvas: Canvas, center: Point) -> None:
    canvas.add_glow(center, canvas.rng.uniform(90, 140), SUN_GLOW)
