"""Snowy peaks, mountain lakes and ridges in haze."""

import numpy as np

from dev.scenes.drawing import trees
from dev.scenes.drawing.canvas import Canvas
from dev.scenes.drawing.fields import (
    colorize_field,
    mix_colors,
    smoothstep,
    tint_gradient,
)
from dev.scenes.drawing.jetty import paint_jetty
from dev.scenes.drawing.lighting import (
    AMBER,
    DAWN,
    DAYLIGHT_CYCLE,
    GOLDEN_HOUR,
    MORNING,
    NOON,
    SUNSET,
)
from dev.scenes.drawing.mountain_range import paint_mountain_range
from dev.scenes.drawing.noise import generate_noise, generate_profile
from dev.scenes.drawing.sky import paint_sky, paint_sun
from dev.scenes.drawing.water import paint_sailboat, paint_water

PASTURE = ("#12290e", "#4f7f24", "#b5c950")
# Each gradient runs from the farthest ridge to the nearest.
RIDGE_PALETTES = (
    (MORNING, ("#a9cfe0", "#5596b0", "#1f5f66", "#08241c")),
    (SUNSET, ("#c9756f", "#6b3563", "#2b2a55", "#07121a")),
    (GOLDEN_HOUR, ("#dcc48f", "#7d9455", "#35602b", "#0c2410")),
    (DAWN, ("#cdb2d4", "#7f77ab", "#464e8c", "#07121a")),
    (AMBER, ("#e8934a", "#a8481f", "#52201c", "#140a0c")),
    (NOON, ("#9cc2e8", "#4f83c4", "#1f4a85", "#06182b")),
)
LAKE_COLORS = ("#06485c", "#0b2a40", "#0a7078", "#14304f")


def paint_peaks(canvas: Canvas) -> None:
    lighting = canvas.select_by_variant(DAYLIGHT_CYCLE)
    paint_sky(canvas, lighting, 0.65, canvas.rng.uniform(0.2, 0.5))
    paint_mountain_range(canvas, lighting, (0.62, 0.95), canvas.rng.uniform(0.46, 0.56), 0.36)
    canvas.paint_layer(lighting.haze, smoothstep(0.5, 1, canvas.y) * 0.4)
    tilt = (canvas.x - 0.5) * canvas.select_random((-0.16, 0.16))
    tufts = generate_noise(canvas.rng, canvas.size, (200, 30), persistence=0.85)
    for ground, tree_height, tree_count, haze in (
        (0.8 + tilt, 90, 150, 0.2),
        (0.86 - tilt, 360, 6, 0.03),
    ):
        crest = ground + generate_profile(canvas.rng, canvas.width, 600, 0.3) * 0.008
        below_crest = canvas.y - crest
        pasture = tint_gradient(lighting.illuminate_gradient(PASTURE), lighting.haze, haze)
        slope = colorize_field(0.85 - below_crest * 3 + tufts * 0.09 - haze * 2, pasture)
        canvas.paint_layer(slope, below_crest * canvas.height)
        needles = tint_gradient(lighting.illuminate_gradient(trees.EVERGREEN), lighting.haze, haze)
        conifers = [trees.create_conifer(canvas.rng, tree_height, needles) for _ in range(2)]
        trees.paint_trees(canvas, conifers, canvas.rng.beta(0.5, 0.5, tree_count), crest + 0.015)


def paint_snow(canvas: Canvas) -> None:
    lighting = canvas.select_by_variant(DAYLIGHT_CYCLE)
    paint_sky(canvas, lighting, 0.6, canvas.rng.uniform(0.1, 0.4))
    paint_mountain_range(canvas, lighting, (0.6, 0.9), canvas.rng.uniform(0.36, 0.48), -0.1)
    drifts = generate_noise(canvas.rng, canvas.size, (420, 50), persistence=0.55)
    snow_gradient = ("#6683ba", "#b9c8e6", mix_colors((lighting.illumination[-1], "#fff"), 0.5))
    for level, tree_height, tree_count in ((0.76, 120, 90), (0.9, 520, 7)):
        tilt = (canvas.x - 0.5) * canvas.rng.uniform(-0.2, 0.2)
        ground = level + tilt + generate_profile(canvas.rng, canvas.width, 700, 0.25) * 0.012
        below_ground = canvas.y - ground
        slope = colorize_field(0.85 - below_ground * 2.2 + drifts * 0.13, snow_gradient)
        canvas.paint_layer(slope, below_ground * canvas.height)
        gradient = tint_gradient(trees.SNOW_COVERED, lighting.haze, 1 - level)
        conifers = [trees.create_conifer(canvas.rng, tree_height, gradient) for _ in range(2)]
        positions = canvas.rng.beta(0.45, 0.45, tree_count)
        trees.paint_trees(canvas, conifers, positions, ground + 0.015)


def paint_lake(canvas: Canvas) -> None:
    lighting = canvas.select_by_variant(DAYLIGHT_CYCLE)
    horizon = canvas.rng.uniform(0.5, 0.64)
    relief, snow_line = canvas.select_by_variant(((0.33, None), (0.2, None), (0.42, 0.42)))
    paint_sky(canvas, lighting, horizon, canvas.rng.uniform(0.3, 0.6))
    paint_mountain_range(canvas, lighting, (horizon - 0.04, horizon), relief, snow_line)
    gradient = tint_gradient(lighting.illuminate_gradient(trees.EVERGREEN), lighting.haze, 0.1)
    side = canvas.select_random((0, 1))
    for tree_height, spread, tree_count in ((30, 0.6, 520), (70, 0.18, 110), (170, 0.07, 22)):
        conifers = [trees.create_conifer(canvas.rng, tree_height, gradient) for _ in range(3)]
        trees.paint_trees(canvas, conifers, canvas.rng.normal(side, spread, tree_count), horizon)
    color = canvas.select_by_variant(LAKE_COLORS)
    paint_water(canvas, horizon, color, canvas.rng.uniform(0.02, 0.1))
    if canvas.variant % 4 == 3:
        paint_jetty(canvas, horizon, lighting)
    elif canvas.variant % 8 == 2:
        paint_sailboat(canvas, (canvas.rng.uniform(0.3, 0.7), horizon + 0.14), 170, "#fff8ec")


def paint_ridges(canvas: Canvas) -> None:
    lighting, gradient = canvas.select_by_variant(RIDGE_PALETTES)
    horizon = canvas.rng.uniform(0.34, 0.48)
    paint_sky(canvas, lighting, horizon + 0.05, canvas.rng.uniform(0.15, 0.5))
    mist = generate_noise(canvas.rng, canvas.size, (380, 110)) * 0.13 + 0.5
    for nearness in np.linspace(0.06, 1, 7).tolist():
        profile = generate_profile(canvas.rng, canvas.width, 260 + nearness * 420, 0.44)
        crest = horizon + nearness**1.5 * (0.93 - horizon) + profile * (0.02 + nearness * 0.03)
        color = mix_colors(gradient, nearness)
        mist_color = mix_colors((color, lighting.sky[-1]), 0.62 - nearness * 0.48)
        top_row = int(crest.min() * canvas.height)
        below_crest = canvas.y[top_row:] - crest
        if nearness > 0.6:
            conifer = trees.create_conifer(canvas.rng, int(120 * nearness**4), (color, color))
            trees.paint_trees(canvas, [conifer], canvas.rng.random(int(70 / nearness**4)), crest)
        layer = colorize_field(below_crest * 11 * mist[top_row:], (color, mist_color))
        canvas.paint_layer(layer, below_crest * canvas.height, top_row)
    if lighting.is_sun_low:
        paint_sun(canvas, (canvas.rng.uniform(0.2, 0.8), horizon - 0.08))
