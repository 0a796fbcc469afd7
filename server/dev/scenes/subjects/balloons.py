"""Hot-air balloons."""

import numpy as np
from PIL import Image, ImageDraw

from dev.scenes.drawing.canvas import Canvas
from dev.scenes.drawing.fields import Gradient, create_grid
from dev.scenes.drawing.lighting import DAYLIGHT_CYCLE
from dev.scenes.drawing.mountain_range import paint_mountain_range
from dev.scenes.drawing.sky import paint_sky
from dev.scenes.drawing.sprites import create_sprite, scale_sprite, shade_sprite

FABRIC_COLORS = (
    ("#e5261f", "#ff8a14", "#ffd52b", "#2fa84f", "#1c6fd6", "#7a3bb8"),
    ("#e0281f", "#fff4e0"),
    ("#ffc61a", "#123f8f", "#f2f2ea"),
    ("#0fa3a8", "#fff0cf", "#f2622b"),
    ("#d6246e", "#ffb01f", "#5a2a94"),
)
GORE_COUNT = 12


def paint_balloons(canvas: Canvas) -> None:
    lighting = canvas.select_by_variant(DAYLIGHT_CYCLE)
    paint_sky(canvas, lighting, 0.82, canvas.rng.uniform(0.2, 0.45))
    paint_mountain_range(canvas, lighting, (0.84, 1), relief=0.2)
    balloons = [_create_balloon(colors, int(canvas.rng.integers(3))) for colors in FABRIC_COLORS]
    for x in (0.08, 0.9, 0.22, 0.76, 0.6)[: 2 + canvas.variant % 4]:
        hazy = shade_sprite(canvas.select_random(balloons), lighting.haze, np.full((1, 1), 0.22))
        sprite = scale_sprite(hazy, canvas.rng.uniform(60, 210))
        canvas.paste_sprite(sprite, (x, canvas.rng.uniform(0.15, 0.66)))
    nearest = scale_sprite(
        canvas.select_by_variant(balloons), canvas.select_by_variant((520, 300, 410))
    )
    canvas.paste_sprite(nearest, (canvas.rng.uniform(0.36, 0.64), 0.4))


def _create_balloon(colors: Gradient, pattern_index: int) -> Image.Image:
    x, y = create_grid((420, 480))
    dome = np.sqrt(np.maximum(1 - ((y - 0.4) / 0.4) ** 2, 1e-4))
    taper = 1 - 0.85 * (np.abs(y - 0.4) / 0.6) ** 1.7
    half_width = np.where(y < 0.4, dome, taper) * 0.49
    across = np.clip((x - 0.5) / half_width, -1, 1)
    gore = (np.arcsin(across) / np.pi + 0.5) * GORE_COUNT
    band = (y + np.sqrt(1 - across**2) * 0.04) * 11
    patterns = (gore, band + np.abs(gore % 2 - 1), np.floor(gore) + np.floor(band))
    color_index = np.floor(patterns[pattern_index]) % len(colors)
    outline = (half_width - np.abs(x - 0.5)) * 300
    envelope = create_sprite(color_index / (len(colors) - 1), colors, outline)
    seams = (1 - np.abs(np.sin(gore * np.pi))) ** 2 * 0.2
    envelope = shade_sprite(envelope, "#1a1230", (across + 0.5) ** 2 * 0.22 + y**2 * 0.3 + seams)
    sheen = np.exp(-((across + 0.45) ** 2) * 5 - (y - 0.25) ** 2 * 22) * 0.3

    balloon = Image.new("RGBA", (420, 550))
    draw = ImageDraw.Draw(balloon)
    for offset in (-28, -10, 10, 28):
        draw.line((210 + offset, 478, 210 + offset / 2, 520), "#2b2018", 2)
    draw.ellipse((205, 478, 215, 506), "#ffc65c")
    draw.rounded_rectangle((192, 518, 228, 546), 5, "#5c3a1e")
    balloon.alpha_composite(shade_sprite(envelope, "#fff4d6", sheen))
    return balloon
