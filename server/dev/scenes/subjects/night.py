"""The Milky Way and the aurora."""

import numpy as np

from dev.scenes.drawing import trees
from dev.scenes.drawing.canvas import Canvas
from dev.scenes.drawing.fields import colorize_field, create_grid, smoothstep
from dev.scenes.drawing.lighting import BLUE_HOUR
from dev.scenes.drawing.mountain_range import paint_mountain_range
from dev.scenes.drawing.noise import generate_noise, generate_profile
from dev.scenes.drawing.water import paint_water

NIGHT_SKIES = (
    ("#040a22", "#0c2350", "#2f5f8a"),
    ("#0a0724", "#2a1a55", "#a85a6b"),
    ("#03101c", "#0a3045", "#b58a55"),
)
AURORA_FRINGES = ("#1f0f45", "#06302f", "#380f38")


def paint_stars(canvas: Canvas) -> None:
    _paint_star_field(canvas)
    clouds = generate_noise(canvas.rng, canvas.size, (200, 200), persistence=0.72)
    dust = generate_noise(canvas.rng, canvas.size, (130, 130), persistence=0.66)
    offset = canvas.x - 0.5 + (canvas.y - 0.45) * canvas.select_by_variant((0.7, -0.5, 0.3, -0.9))
    band = np.exp(-np.square(offset / 0.21)) * (0.5 + canvas.y * 0.4 + clouds * 0.1)
    dust_lane = np.exp(-np.square((offset + dust * 0.04) / 0.04)) * smoothstep(-1.5, 1, clouds)
    glow = colorize_field(band * (1 - dust_lane * 0.8), ("#000", "#25285a", "#94729c", "#ffe2c0"))
    canvas.add_light(glow)
    ground = 0.9 + generate_profile(canvas.rng, canvas.width, 500) * 0.025
    canvas.paint_layer("#03060c", (canvas.y - ground) * canvas.height)
    conifers = [trees.create_conifer(canvas.rng, size, ("#03060c",) * 2) for size in (150, 360)]
    trees.paint_trees(canvas, conifers, canvas.rng.beta(0.5, 0.5, 34), ground)


def paint_aurora(canvas: Canvas) -> None:
    _paint_star_field(canvas)
    width = canvas.width // 2
    x, y = create_grid((width, canvas.height // 2))
    gradient = ("#000", canvas.select_by_variant(AURORA_FRINGES), "#0f9a6b", "#3df08f", "#c9ffc9")
    for level in (0.3, 0.48):
        tilt = (x - 0.5) * canvas.rng.uniform(-0.7, 0.7)
        altitude = level + tilt + generate_profile(canvas.rng, width, 260, 0.22) * 0.06 - y
        rays = generate_profile(canvas.rng, width, 240, 0.62)
        decay = np.exp(-np.hypot(altitude, 0.02) * (7.5 - np.tanh(rays) * 2))
        curtain = smoothstep(-0.07, 0.02, altitude) * decay * (0.85 + rays * 0.2)
        canvas.add_light(colorize_field(curtain, gradient))
    paint_mountain_range(canvas, BLUE_HOUR, (0.72, 0.74), relief=0.17, snow_line=0)
    paint_water(canvas, 0.74, "#03141f", 0.12)


def _paint_star_field(canvas: Canvas) -> None:
    canvas.fill_gradient(canvas.select_by_variant(NIGHT_SKIES))
    samples = canvas.rng.random((canvas.height * 2 // 3, canvas.width * 2 // 3), dtype=np.float32)
    canvas.add_light(colorize_field(0.0012 / (samples + 0.0006), ("#000", "#8fa3d6", "#ffffff")))
