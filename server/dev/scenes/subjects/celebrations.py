"""Birthday candles, party balloons and Christmas baubles."""

import numpy as np
from PIL import Image, ImageDraw

from dev.scenes.drawing import sprites
from dev.scenes.drawing.canvas import Canvas, Point
from dev.scenes.drawing.fields import Gradient, colorize_field, create_grid, mix_colors
from dev.scenes.drawing.lens import add_bloom, add_bokeh, paint_defocused_background
from dev.scenes.drawing.lighting import DAWN, MORNING, NOON
from dev.scenes.drawing.noise import generate_noise
from dev.scenes.drawing.sky import paint_sky

PARTY_COLORS = ("#e01f2d", "#f5b316", "#1f86e0", "#f0569c", "#22b08a", "#ff7a1f", "#8a56d6")
FAIRY_LIGHTS = ("#ffb547", "#ffd98a", "#ff8a3d")
ROOM_BACKGROUNDS = (
    ("#0f0603", "#38180a", "#6b3512"),
    ("#030a12", "#0c2840", "#1c4f66"),
    ("#12030c", "#400f2b", "#70203a"),
)
FROSTINGS = (("#8a5a3a", "#f0d2a8", "#fff6e0"), ("#7a2440", "#f08fa8", "#ffdbe0"))
NEEDLE_COLORS = ("#0a2412", "#16401e", "#2b6130", "#5a8a45")


def paint_candles(canvas: Canvas) -> None:
    rng = canvas.rng
    paint_defocused_background(canvas, canvas.select_by_variant(ROOM_BACKGROUNDS))
    add_bokeh(canvas, canvas.select_by_variant((FAIRY_LIGHTS, PARTY_COLORS)), 46, 140)
    swirls = generate_noise(rng, canvas.size, (170, 36), persistence=0.35)
    radius = np.hypot((canvas.x - 0.5) / 0.6, (canvas.y - 0.92) / 0.23)
    frosting = colorize_field(
        0.9 - radius**2 * 0.45 + swirls * 0.07, canvas.select_by_variant(FROSTINGS)
    )
    canvas.paint_layer(frosting, (1 - radius + swirls * 0.012) * 30)
    for _ in range(170):
        sprinkle = Image.new("RGBA", (20, 7), canvas.select_random(PARTY_COLORS))
        sprinkle = sprites.add_drop_shadow(sprites.rotate_sprite(sprinkle, rng.normal(0, 40)), 3)
        canvas.paste_sprite(sprinkle, (rng.uniform(0.06, 0.94), rng.uniform(0.78, 1)))
    for x in np.linspace(0.26, 0.74, canvas.select_by_variant((5, 3, 7, 4))):
        _paint_candle(canvas, (x, rng.uniform(0.78, 0.88)))
    add_bloom(canvas, threshold=170, gain=1.2)


def paint_party_balloons(canvas: Canvas) -> None:
    rng = canvas.rng
    paint_sky(canvas, canvas.select_by_variant((NOON, DAWN, MORNING)), 1, cloud_cover=0.3)
    centers = rng.uniform((0.22, 0.17), (0.78, 0.6), (20, 2))
    for x, y in centers * canvas.size:
        ImageDraw.Draw(canvas.image).line((x, y, canvas.width / 2, canvas.height * 1.1), "#eee", 2)
    colors = canvas.select_by_variant((PARTY_COLORS, ("#f0569c", "#f5e6dc", "#e8b04a")))
    for index, center in enumerate(centers):
        sphere = sprites.create_sphere(rng, 250, _create_shades(colors[index % len(colors)]), 0.7)
        balloon = sprites.scale_sprite(sphere, rng.uniform(210, 270), stretch=0.82)
        canvas.paste_sprite(sprites.rotate_sprite(balloon, (0.5 - center[0]) * 80), tuple(center))


def paint_baubles(canvas: Canvas) -> None:
    rng = canvas.rng
    paint_defocused_background(canvas, canvas.select_by_variant(ROOM_BACKGROUNDS))
    for _ in range(9):
        _paint_fir_twig(canvas, canvas.select_point(0.1))
    canvas.apply_blur(14)
    add_bokeh(canvas, FAIRY_LIGHTS, 70, 130)
    main_x = canvas.select_by_variant((0.42, 0.58))
    for index, (x, y, diameter) in enumerate(
        ((main_x, 0.58, 420), (2.25 - main_x * 3.5, 0.4, 230))
    ):
        column, top = x * canvas.width, y * canvas.height - diameter / 2
        draw = ImageDraw.Draw(canvas.image)
        draw.line((column, 0, column, top), "#c9a24f", 3)
        draw.rounded_rectangle((column - 24, top - 30, column + 24, top + 9), 7, "#b8913f")
        shades = _create_shades(PARTY_COLORS[(canvas.variant + index) % 3])
        bauble = sprites.create_sphere(rng, diameter, ("#0c0404", *shades), 1, roughness=0.035)
        across, down = create_grid(bauble.size, -1, 1)
        latitude = down - np.sqrt(np.maximum(1 - across**2 - down**2, 0)) * 0.25
        glitter = np.clip(np.cos(latitude * 13) * 6 - 4.5, 0, 1) * rng.random(bauble.size)
        canvas.paste_sprite(sprites.shade_sprite(bauble, "#ffefc2", glitter * (1 - across)), (x, y))
    for _ in range(6):
        _paint_fir_twig(canvas, (rng.uniform(0.15, 0.85), rng.uniform(0.03, 0.24)))


def _create_shades(color: str) -> Gradient:
    return mix_colors((color, "#14040c"), 0.55), color, mix_colors((color, "#fff"), 0.35)


def _paint_candle(canvas: Canvas, base: Point) -> None:
    x, y = create_grid((36, 290), -1, 1)
    stripes = np.sin(y * 22 + x * 1.8) * 3 + 0.3
    colors = (canvas.select_random(PARTY_COLORS), "#fff3dc")
    wax = sprites.create_sprite(stripes, colors, np.minimum(1 - x**2, (1 - y**2) * 6) * 6)
    wax = sprites.shade_sprite(wax, "#2b0f08", x**2 * 0.35 + (y + 1) * 0.14)
    canvas.paste_sprite(wax, (base[0], base[1] - 145 / canvas.height))
    x, y = create_grid((80, 150), -1, 1)
    bend = (1 - y) ** 2 * canvas.rng.uniform(-0.08, 0.08)
    heat = 1 - np.hypot((x + bend) / (0.5 + y * 0.28), y)
    flame = sprites.create_sprite(heat * 2, ("#f0500a", "#ffc23d", "#fffdf0"), heat * 4)
    canvas.paste_sprite(flame, (base[0], base[1] - 358 / canvas.height))


def _paint_fir_twig(canvas: Canvas, tip: Point) -> None:
    end = np.multiply(tip, canvas.size)
    start = end + np.array([-520 if tip[0] < 0.5 else 520, canvas.rng.uniform(-260, 20)])
    heading = np.arctan2(*(end - start)[::-1])
    draw = ImageDraw.Draw(canvas.image)
    draw.line([*start, *end], "#33200f", 9)
    for fraction in np.linspace(0, 1, 320):
        root = start + (end - start) * fraction
        angle = heading + canvas.rng.uniform(-1.1, 1.1)
        point = root + np.array([np.cos(angle), np.sin(angle)]) * canvas.rng.uniform(45, 80)
        draw.line([*root, *point], canvas.select_random(NEEDLE_COLORS), 4)
