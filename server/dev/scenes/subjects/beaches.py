"""Beaches, from above and from the shore, and pebbles."""

import math

import numpy as np
from PIL import Image

from dev.scenes.drawing.canvas import Canvas
from dev.scenes.drawing.fields import Field, colorize_field, create_grid, mix_colors, smoothstep
from dev.scenes.drawing.lighting import MORNING, NOON
from dev.scenes.drawing.noise import generate_noise, project_plane
from dev.scenes.drawing.pile import paint_pile
from dev.scenes.drawing.sky import paint_sky
from dev.scenes.drawing.sprites import (
    add_drop_shadow,
    create_sphere,
    create_sprite,
    rotate_sprite,
    scale_sprite,
    shade_sprite,
)

# From dry sand, through the waterline at the third stop, to deep water.
SHORE_GRADIENTS = (
    ("#f3e2c0", "#ecd5ab", "#bfa87f", "#62d0bd", "#14a8b0", "#067c9c", "#04527d"),
    ("#e9c48f", "#dfb277", "#a8855a", "#4fae94", "#12857f", "#075c68", "#053a4f"),
    ("#fbf0e2", "#f6e0cf", "#d8c4ae", "#97e6e0", "#3cc6de", "#1493cc", "#0a62ad"),
)
FOAM_COLOR = "#fbffff"
PARASOL_COLORS = ("#e8352e", "#ffb81f", "#1769c9", "#ff6f91", "#0c9c8a")
STONE_COLORS = ("#8a8f96", "#c9c0b0", "#5a6470", "#b08a6b", "#e4e0d8", "#7a8a85", "#a8685a")


def paint_beach(canvas: Canvas) -> None:
    if canvas.variant % 3 == 1:
        _paint_shore_view(canvas)
    else:
        _paint_aerial_view(canvas)


def paint_pebbles(canvas: Canvas) -> None:
    rng = canvas.rng
    gloss, diameter = canvas.select_by_variant(((0.05, 190), (0.6, 120), (0.3, 290)))
    stones = []
    for color in STONE_COLORS * 4:
        gradient = ("#16161c", color, mix_colors((color, "#fff"), 0.45))
        sphere = create_sphere(rng, diameter, gradient, gloss, roughness=0.05)
        stone = scale_sprite(sphere, diameter * rng.uniform(0.4, 1), rng.uniform(1.1, 1.6))
        stones.append(add_drop_shadow(rotate_sprite(stone, rng.normal(0, 35)), 11))
    paint_pile(canvas, stones, spacing_px=diameter * 3 // 4, shadow_color="#1c1812")


def _paint_shore_view(canvas: Canvas) -> None:
    horizon = canvas.rng.uniform(0.36, 0.48)
    paint_sky(canvas, canvas.select_by_variant((MORNING, NOON)), horizon, cloud_cover=0.45)
    top_row = int(horizon * canvas.height)
    size = (canvas.width, canvas.height - top_row)
    x, nearness = create_grid(size)
    swell, turbulence = (
        project_plane(generate_noise(canvas.rng, (1200, 900), cell_size, 0.55), size, depth_ratio=5)
        for cell_size in ((170, 110), (14, 7))
    )
    tilt = (x - 0.5) * nearness * canvas.select_by_variant((0.5, -0.4))
    offshore = 0.66 - nearness + tilt + swell * nearness * 0.035
    depth = 0.34 + offshore * 0.85 + turbulence * (0.012 + smoothstep(0, 0.3, offshore) * 0.03)
    canvas.image.paste(
        colorize_field(depth, canvas.select_random(SHORE_GRADIENTS[::2])), (0, top_row)
    )
    for front_distance in (offshore, (offshore - 0.24 + swell * 0.015) * 2.2):
        canvas.paint_layer(FOAM_COLOR, _compute_foam(front_distance, turbulence), top_row)


def _paint_aerial_view(canvas: Canvas) -> None:
    angle = canvas.variant * 2.4 - 1
    offshore = (canvas.x - 0.5) * math.cos(angle) + (canvas.y - 0.5) * math.sin(angle) + 0.14
    offshore += generate_noise(canvas.rng, canvas.size, (520, 520), persistence=0.36) * 0.04
    turbulence = generate_noise(canvas.rng, canvas.size, (70, 70), persistence=0.68)
    ripples = generate_noise(canvas.rng, canvas.size, (22, 16), persistence=0.6)
    submersion = smoothstep(0, 0.2, offshore)
    depth = 0.34 + offshore * 0.85 + (0.8 - np.abs(ripples)) * (0.02 - submersion * 0.05)
    canvas.image = colorize_field(
        depth, SHORE_GRADIENTS[canvas.variant // 2 % len(SHORE_GRADIENTS)]
    )
    reef = generate_noise(canvas.rng, canvas.size, (260, 260), persistence=0.7)
    canvas.paint_layer("#06404f", smoothstep(0.7, 1.7, reef) * submersion * 0.5)

    for front_distance in (offshore, offshore - 0.15 + reef * 0.018):
        canvas.paint_layer(FOAM_COLOR, _compute_foam(front_distance, turbulence + ripples * 0.25))

    for row in range(50, canvas.height, 125):
        for column in range(50, canvas.width, 125):
            if offshore[row, column] < -0.11 and canvas.rng.random() < 0.42:
                x, y = canvas.rng.normal((column, row), 16) / canvas.size
                towel = Image.new("RGBA", (22, 48), canvas.select_random(PARASOL_COLORS))
                canvas.paste_sprite(
                    rotate_sprite(towel, canvas.rng.normal(0, 25)), (x - 0.03, y + 0.03)
                )
                canvas.paste_sprite(_create_parasol(canvas.select_random(PARASOL_COLORS)), (x, y))


def _compute_foam(front_distance: Field, turbulence: Field) -> Field:
    """Return the opacity of the foam behind a wave front, where `front_distance` is positive."""
    distance = front_distance + turbulence * 0.004
    decay = np.exp(np.abs(distance) * -20)
    streaks = np.maximum(1 - np.abs(turbulence), 0)
    opacity: Field = np.clip(distance * 260, 0, 1) * decay * (decay * 0.85 + streaks * 1.2)
    return opacity


def _create_parasol(color: str) -> Image.Image:
    x, y = create_grid((68, 68), -1, 1)
    panels = np.sin(np.arctan2(y, x) * 5)
    outline = (0.98 - np.hypot(x, y) - np.abs(panels) * 0.05) * 30
    parasol = create_sprite(panels * 4 + 0.5, (color, "#fffaf0"), outline)
    return add_drop_shadow(shade_sprite(parasol, "#1c2440", (x + y) * 0.2), 9, 0.5)
