"""Sea sunsets, coasts and beaches seen from above."""

import math

import numpy as np
from PIL import Image

from dev.scenes.drawing.canvas import Canvas
from dev.scenes.drawing.fields import colorize_field, create_grid, mix_colors, smoothstep
from dev.scenes.drawing.lighting import MORNING, NOON, TWILIGHT_CYCLE
from dev.scenes.drawing.mountain_range import paint_mountain_range
from dev.scenes.drawing.noise import generate_noise, generate_profile
from dev.scenes.drawing.sky import paint_sky, paint_sun
from dev.scenes.drawing.sprites import add_drop_shadow, create_sprite, rotate_sprite, shade_sprite
from dev.scenes.drawing.water import paint_sailboat, paint_water

# From dry sand, through the waterline at the third stop, to deep water.
SHORE_GRADIENTS = (
    ("#f3e2c0", "#ecd5ab", "#bfa87f", "#62d0bd", "#14a8b0", "#067c9c", "#04527d"),
    ("#e9c48f", "#dfb277", "#a8855a", "#4fae94", "#12857f", "#075c68", "#053a4f"),
    ("#fbf0e2", "#f6e0cf", "#d8c4ae", "#97e6e0", "#3cc6de", "#1493cc", "#0a62ad"),
)
PARASOL_COLORS = ("#e8352e", "#ffb81f", "#1769c9", "#ff6f91", "#0c9c8a")


def paint_sunset(canvas: Canvas) -> None:
    lighting = canvas.select_by_variant(TWILIGHT_CYCLE)
    horizon = canvas.rng.uniform(0.5, 0.68)
    sun_x = canvas.rng.uniform(0.3, 0.7)
    paint_sky(canvas, lighting, horizon, canvas.rng.uniform(0.4, 0.7))
    paint_sun(canvas, (sun_x, horizon - canvas.rng.uniform(0.03, 0.1)))
    shore_distance = np.abs(canvas.x - canvas.select_random((0, 1)))
    for reach, darkness in ((0.45, 0.5), (0.28, 0.85)):
        profile = generate_profile(canvas.rng, canvas.width, 200) * 0.012 + darkness * 0.1
        crest = horizon - smoothstep(reach, 0.05, shore_distance) * profile
        color = mix_colors((lighting.haze, "#120f20"), darkness)
        canvas.paint_layer(color, (canvas.y - crest) * canvas.height)
    waves = paint_water(canvas, horizon, "#101c38", canvas.rng.uniform(0.3, 0.7))

    x, nearness = create_grid((canvas.width, len(waves)))
    sun_path = np.exp(-np.square((x - sun_x) / (0.035 + nearness * 0.11)))
    glitter = sun_path * smoothstep(-0.9, 1.5, waves - nearness * 0.7)
    highlights = colorize_field(glitter, ("#f0641e", "#ffb84a", "#fff6d6"))
    canvas.paint_layer(highlights, glitter * 1.5, canvas.height - len(waves))
    if canvas.variant % 3 == 1:
        paint_sailboat(canvas, (1.05 - sun_x, horizon + 0.07), 190, "#241a26")


def paint_coast(canvas: Canvas) -> None:
    lighting = canvas.select_by_variant((NOON, MORNING))
    horizon = canvas.rng.uniform(0.45, 0.62)
    paint_sky(canvas, lighting, horizon, canvas.rng.uniform(0.3, 0.55))
    relief = canvas.rng.uniform(0.07, 0.2)
    paint_mountain_range(canvas, lighting, (horizon - 0.005, horizon), relief)
    paint_water(canvas, horizon, canvas.select_by_variant(("#04629c", "#039aa8", "#0a4a85")), 1)
    for nearness in canvas.select_by_variant(((0.08, 0.2, 0.7), (0.3,), (0.1, 1), (0.05, 0.14))):
        waterline = (canvas.rng.uniform(0.22, 0.78), horizon + nearness * 0.2)
        sail_color = canvas.select_random(("#ffffff", "#fff6e4", "#ffffff", "#e8452c"))
        paint_sailboat(canvas, waterline, 40 + nearness * canvas.rng.uniform(220, 380), sail_color)


def paint_beach(canvas: Canvas) -> None:
    angle = canvas.variant * 2.4 - 1
    offshore = (canvas.x - 0.5) * math.cos(angle) + (canvas.y - 0.5) * math.sin(angle) + 0.14
    offshore += generate_noise(canvas.rng, canvas.size, (520, 520), persistence=0.36) * 0.04
    turbulence = generate_noise(canvas.rng, canvas.size, (70, 70), persistence=0.68)
    ripples = generate_noise(canvas.rng, canvas.size, (22, 16), persistence=0.6)
    submersion = smoothstep(0, 0.2, offshore)
    depth = 0.34 + offshore * 0.85 + (0.8 - np.abs(ripples)) * (0.02 - submersion * 0.05)
    canvas.image = colorize_field(depth, canvas.select_by_variant(SHORE_GRADIENTS))
    reef = generate_noise(canvas.rng, canvas.size, (260, 260), persistence=0.7)
    canvas.paint_layer("#06404f", smoothstep(0.7, 1.7, reef) * submersion * 0.5)

    lace = np.maximum(1 - np.abs(turbulence + ripples * 0.3), 0)
    for behind_front in (offshore, offshore - 0.15 + reef * 0.018):
        distance = behind_front + turbulence * 0.004
        decay = np.exp(np.abs(distance) * -20)
        foam = np.clip(distance * 260, 0, 1) * decay * (decay * 0.9 + lace * 1.3)
        canvas.paint_layer("#fbffff", foam * (0.9 + ripples * 0.1))

    for row in range(50, canvas.height, 125):
        for column in range(50, canvas.width, 125):
            if offshore[row, column] < -0.11 and canvas.rng.random() < 0.42:
                x, y = canvas.rng.normal((column, row), 16) / canvas.size
                towel = Image.new("RGBA", (22, 48), canvas.select_random(PARASOL_COLORS))
                canvas.paste_sprite(
                    rotate_sprite(towel, canvas.rng.normal(0, 25)), (x - 0.03, y + 0.03)
                )
                canvas.paste_sprite(_create_parasol(canvas.select_random(PARASOL_COLORS)), (x, y))


def _create_parasol(color: str) -> Image.Image:
    x, y = create_grid((68, 68), -1, 1)
    panels = np.sin(np.arctan2(y, x) * 5)
    outline = (0.98 - np.hypot(x, y) - np.abs(panels) * 0.05) * 30
    parasol = create_sprite(panels * 4 + 0.5, (color, "#fffaf0"), outline)
    return add_drop_shadow(shade_sprite(parasol, "#1c2440", (x + y) * 0.2), 9, 0.5)
