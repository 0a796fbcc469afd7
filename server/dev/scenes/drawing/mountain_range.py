"""Mountains with spurs, gullies, rock and snow."""

import numpy as np

from dev.scenes.drawing.canvas import Canvas
from dev.scenes.drawing.fields import (
    Field,
    colorize_field,
    convert_to_mask,
    create_grid,
    smoothstep,
)
from dev.scenes.drawing.lighting import Lighting
from dev.scenes.drawing.noise import generate_noise, generate_profile, generate_ridged_noise
from dev.scenes.drawing.terrain import DEPTH_STEP_PX, paint_terrain, project_terrain

DEPTH_SAMPLE_COUNT = 460
# From the valley floor to the summits.
SLOPE_GRADIENTS = (
    ("#86a840", "#27481f", "#6f8040", "#a39888", "#857d7a"),
    ("#a8b545", "#4f7528", "#a89a48", "#a8825a", "#8f8578"),
    ("#5f8a38", "#1c3f28", "#6b7a58", "#c4b4a0", "#a39488"),
)


def paint_mountain_range(
    canvas: Canvas,
    lighting: Lighting,
    ground_range: tuple[float, float],
    relief: float,
    snow_line: float | None = None,
) -> None:
    """`relief` is a fraction of the canvas's short side, and `snow_line` one of `relief`."""
    heights = _generate_heights(canvas, relief * min(canvas.size))
    view = project_terrain(canvas, heights, ground_range, lighting.sun_slope * 0.75)

    texture = generate_noise(canvas.rng, view.size, (90, 36), persistence=0.8)
    crevices = generate_noise(canvas.rng, view.size, (6, 5), persistence=1)
    tree_line = 1.1 if snow_line is None else max(snow_line, 0.05)
    rockiness = view.altitude * 0.5 / tree_line + view.steepness * 0.13 + texture * 0.06
    surface = colorize_field(rockiness, canvas.select_by_variant(SLOPE_GRADIENTS))
    surface.paste("#141c1c", mask=convert_to_mask(crevices * 0.12 + 0.06))
    if snow_line is not None:
        snow_depth = np.minimum(view.altitude - snow_line, 0.25) + (texture - crevices) * 0.02
        snow = (snow_depth - np.maximum(view.steepness - 0.75, 0) * 0.3) * 18
        surface.paste("#ffffff", mask=convert_to_mask(snow))
    paint_terrain(canvas, view, surface, lighting, haze=0.62)


def _generate_heights(canvas: Canvas, relief_px: float) -> Field:
    """Return the upper envelope of cones whose slopes vary with direction, plus ridged noise."""
    rng = canvas.rng
    size = (canvas.width, DEPTH_SAMPLE_COUNT)
    x, depth = create_grid(size)
    warped_x = x * canvas.width + generate_noise(rng, size, (190, 80), persistence=0.42) * 20
    far_count = canvas.width // 380 + 1
    far_heights = rng.permutation(np.linspace(0.62, 1, far_count)).tolist()
    summits = [
        ((index + rng.uniform(0.2, 0.8)) / far_count, rng.uniform(0.6, 0.9), height)
        for index, height in enumerate(far_heights)
    ]
    summits += [(rng.normal(side, 0.06), 0.25, rng.uniform(0.4, 0.65)) for side in (0, 1)]

    heights: Field = np.zeros_like(warped_x)
    for summit_x, summit_depth, height in summits:
        offset_x = warped_x - summit_x * canvas.width
        offset_z = (summit_depth - depth) * DEPTH_SAMPLE_COUNT * DEPTH_STEP_PX
        slopes = 0.85 + np.abs(generate_profile(rng, 4096, 420, persistence=0.36)[0]) * 0.26
        direction = ((np.arctan2(offset_x, offset_z) / np.pi + 1) * 2047).astype(np.intp)
        distance = np.sqrt(offset_x**2 + offset_z**2) / (relief_px * 0.9 + 260)
        heights = np.maximum(heights, height - distance * slopes.take(direction))
    heights += (generate_ridged_noise(rng, size, 170) - 0.3) * (0.06 + heights * 0.13)
    return heights * smoothstep(-0.03, 0.14, depth) * (relief_px / float(heights.max()))
