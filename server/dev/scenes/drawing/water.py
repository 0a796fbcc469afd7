"""Water surfaces and boats."""

import numpy as np
from PIL import Image, ImageDraw

from dev.scenes.drawing.canvas import Canvas, Point
from dev.scenes.drawing.fields import Field, create_grid, mix_colors
from dev.scenes.drawing.noise import generate_noise, project_plane
from dev.scenes.drawing.sprites import scale_sprite


def paint_water(canvas: Canvas, horizon: float, color: str, choppiness: float) -> Field:
    """Reflect the canvas below `horizon`, and return the wave slopes of those rows.

    `choppiness` runs from 0 (a mirror) to 1 (open sea).
    """
    horizon_row = int(horizon * canvas.height)
    size = (canvas.width, canvas.height - horizon_row)
    x, nearness = create_grid(size)
    texture = generate_noise(canvas.rng, (canvas.width, 800), (34, 12), 0.8, octave_count=3)
    waves = project_plane(texture, size, depth_ratio=6)

    displacement = waves * (choppiness * (25 + nearness * 90))
    rows = horizon_row - 1 - nearness * size[1] - choppiness * 90 + displacement
    columns = x * canvas.width + waves * (1 + nearness * 4)
    row_index = np.clip(rows, 0, horizon_row - 1).astype(np.intp)
    column_index = np.clip(columns, 0, canvas.width - 1).astype(np.intp)
    pixels = np.asarray(canvas.image).reshape(-1, 3)
    reflection = pixels.take(row_index * canvas.width + column_index, axis=0)
    canvas.image.paste(Image.fromarray(reflection), (0, horizon_row))

    # Water reflects less, and shows more of its own color, at steeper viewing angles.
    opacity = waves * (0.02 + choppiness * 0.13) + (0.16 + choppiness * 0.3 + nearness * 0.36)
    canvas.paint_layer(color, opacity, horizon_row)
    return waves


def paint_sailboat(canvas: Canvas, waterline: Point, height_px: float, sail_color: str) -> None:
    boat = Image.new("RGBA", (400, 1000))
    draw = ImageDraw.Draw(boat)
    fractions = np.linspace(0, 1, 16)
    for spread in np.linspace(1, 0.1, 10):
        color = mix_colors((sail_color, "#39465e"), (1 - spread) * 0.35)
        for top, reach in ((20, -165), (80, 160)):
            edge = [(205 + reach * spread * t**0.75, top + (435 - top) * t) for t in fractions]
            draw.polygon([*edge, (205, 425)], color)
    draw.line((205, 5, 205, 465), "#2b2a30", 6)
    draw.rounded_rectangle((120, 444, 250, 470), 10, mix_colors((sail_color, "#222"), 0.4))
    draw.polygon([(30, 462), (385, 454), (340, 500), (50, 500)], sail_color)
    draw.line((48, 496, 344, 496), "#141c30", 10)
    reflection = boat.transpose(Image.Transpose.FLIP_TOP_BOTTOM)
    ripples = generate_noise(canvas.rng, boat.size, (160, 12), octave_count=2)
    opacity = np.clip((0.9 - create_grid(boat.size)[1]) * (0.9 + ripples * 0.6), 0, 1)
    alpha = np.asarray(reflection.getchannel("A")) * opacity
    reflection.putalpha(Image.fromarray(alpha.astype(np.uint8)))
    sprite = Image.alpha_composite(reflection, boat)
    canvas.paste_sprite(scale_sprite(sprite, height_px * 2, canvas.rng.uniform(0.7, 1)), waterline)
