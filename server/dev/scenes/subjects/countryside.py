"""Wildflower meadows and fields planted in rows."""

import numpy as np
from PIL import ImageDraw, ImageFilter

from dev.scenes.drawing import blossoms, trees
from dev.scenes.drawing.canvas import Canvas
from dev.scenes.drawing.fields import colorize_field, mix_colors, sample_gradient, tint_gradient
from dev.scenes.drawing.lighting import DAYLIGHT_CYCLE
from dev.scenes.drawing.noise import generate_noise, generate_profile
from dev.scenes.drawing.sky import paint_sky, paint_sun
from dev.scenes.subjects.flowers import paint_stemmed_flower

GRASS = ("#12300c", "#4a801c", "#c2d45a")
MEADOW_SPECIES = (
    (blossoms.POPPY,),
    (blossoms.SUNFLOWER,),
    (blossoms.DAISY, blossoms.FLAX),
    (blossoms.COSMOS, blossoms.DAISY),
    (blossoms.SUNFLOWER,),
    (blossoms.ASTER, blossoms.POPPY),
)
LAVENDER = ("#140c2e", "#5a38a8", "#c0a0f5")
RED_TULIPS = ("#0f2b0c", "#3f6b1c", "#c4140f", "#ff5238")
YELLOW_TULIPS = ("#0f2b0c", "#3f6b1c", "#f0b005", "#ffe85c")
PINK_TULIPS = ("#0f2b0c", "#3f6b1c", "#e03f8f", "#ffb3d4")
WHITE_TULIPS = ("#0f2b0c", "#3f6b1c", "#e0dcc8", "#ffffff")
CROP_GRADIENTS = (
    (RED_TULIPS, YELLOW_TULIPS, PINK_TULIPS),
    (LAVENDER,),
    (YELLOW_TULIPS,),
    (PINK_TULIPS, WHITE_TULIPS),
    (LAVENDER,),
)


def paint_meadow(canvas: Canvas) -> None:
    rng = canvas.rng
    horizon = _paint_farmland(canvas)
    species = canvas.select_by_variant(MEADOW_SPECIES)
    heads = [blossoms.create_blossom(rng, entry, 150) for entry in species]
    distant_heads = [head.reduce(4) for head in heads]
    draw = ImageDraw.Draw(canvas.image)
    for nearness in np.sort(rng.random(900) ** 3.2).tolist():
        y = horizon + 0.03 + nearness**0.8 * (1 - horizon)
        length = 5 + nearness * 170
        for color in sample_gradient(GRASS, rng.random(7) + 0.25 - nearness * 0.35).tolist():
            left, bottom = rng.random() * canvas.width, y * canvas.height + length * 1.2
            tip = (left + rng.normal(0, 0.22) * length, bottom - length)
            draw.polygon([(left, bottom), tip, (left + nearness * 9, bottom)], tuple(color))
        if rng.random() < nearness**0.5 * 0.85:
            continue
        head = canvas.select_random(heads if nearness > 0.2 else distant_heads)
        diameter_px = (8 + nearness * 150) * rng.uniform(0.6, 1.1)
        paint_stemmed_flower(canvas, head, (rng.random(), y), diameter_px)


def paint_flower_field(canvas: Canvas) -> None:
    rng = canvas.rng
    horizon = _paint_farmland(canvas)
    gradients = canvas.select_by_variant(CROP_GRADIENTS)
    canvas.paint_layer("#23260f", (canvas.y - horizon - 0.015) * 60)
    count = 36_000
    nearness = np.sort(rng.random(count) ** 2) * 1.2 + 0.03
    x = rng.uniform(-0.02, 1.02, count)
    lateral = (
        (x - canvas.select_by_variant((0.3, 0.5, 0.85))) * canvas.width / 420 / (nearness + 0.03)
    )
    mound = np.abs(np.sin(lateral * np.pi))
    y = horizon + nearness * (1 - horizon) * (1 - mound * 0.16)
    brightness = mound**2 * 0.62 + np.sin(lateral * 2 * np.pi) * 0.1 + rng.random(count) * 0.38
    palettes = np.stack([sample_gradient(gradient, brightness) for gradient in gradients])
    colors = palettes[np.floor(lateral / 2 + 0.5).astype(int) % len(gradients), np.arange(count)]
    centers = np.column_stack([x, y]) * canvas.size
    radii = np.outer(nearness, (2.6, 13) if LAVENDER in gradients else (8, 11)) + 0.6
    boxes = np.hstack([centers - radii, centers + radii])
    draw = ImageDraw.Draw(canvas.image)
    for box, color in zip(boxes.tolist(), colors.tolist(), strict=True):
        draw.ellipse(box, tuple(color))
    canvas.image = canvas.image.filter(ImageFilter.BoxBlur(0.5))


def _paint_farmland(canvas: Canvas) -> float:
    """Paint the sky, hills, trees and grass, and return the horizon's y fraction."""
    rng = canvas.rng
    lighting = canvas.select_by_variant(DAYLIGHT_CYCLE)
    horizon = rng.uniform(0.36, 0.52)
    paint_sky(canvas, lighting, horizon, rng.uniform(0.35, 0.55))
    for height, haze in ((0.07, 0.75), (0.03, 0.45)):
        crest = horizon - height + generate_profile(rng, canvas.width, 500, 0.38) * 0.018
        color = mix_colors(("#2c5238", lighting.haze), haze)
        canvas.paint_layer(color, (canvas.y - crest) * canvas.height)
    top_row = int(horizon * canvas.height)
    patches = generate_noise(rng, (canvas.width, canvas.height - top_row), (300, 20), 0.7)
    grass = colorize_field(0.85 + patches * 0.08 - (canvas.y[top_row:] - horizon) * 1.3, GRASS)
    canvas.image.paste(grass, (0, top_row))
    for height_px, count, haze in ((44, 50, 0.25), (170, 2, 0.08)):
        foliage = [tint_gradient(colors, lighting.haze, haze) for colors in trees.SUMMER_FOLIAGE]
        crowns = [trees.create_broadleaf(rng, height_px, gradient) for gradient in foliage]
        trees.paint_trees(canvas, crowns, rng.random(count), horizon + 0.005)
    if lighting.is_sun_low:
        paint_sun(canvas, (rng.uniform(0.2, 0.8), horizon - 0.11))
    return horizon
