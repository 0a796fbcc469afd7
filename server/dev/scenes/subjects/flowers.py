"""Close-ups of flowers and of cherry blossom."""

import numpy as np
from PIL import Image, ImageDraw

from dev.scenes.drawing import blossoms
from dev.scenes.drawing.canvas import Canvas, Point
from dev.scenes.drawing.lens import add_bokeh, paint_defocused_background
from dev.scenes.drawing.sprites import rotate_sprite, scale_sprite

GARDEN_SPECIES = (
    blossoms.DAHLIA,
    blossoms.DAISY,
    blossoms.COSMOS,
    blossoms.SUNFLOWER,
    blossoms.ASTER,
    blossoms.POPPY,
    blossoms.PEONY,
    blossoms.FLAX,
)
GARDEN_BACKGROUNDS = (
    ("#03130d", "#123a22", "#4f8038"),
    ("#16380f", "#5f9424", "#e4e88a"),
    ("#1c4220", "#6ba35c", "#9fd0f0"),
)
# The center and the diameter in px of each flower that is in focus.
COMPOSITIONS = (
    ((0.48, 0.5, 820),),
    ((0.72, 0.3, 340), (0.24, 0.42, 380), (0.54, 0.64, 480)),
    ((0.54, 0.46, 600),),
)
SPRING_SKIES = (("#d5ebfa", "#79b8f0", "#2f7fdb"), ("#7fae62", "#e9d5dc", "#a9d3f2"))


def paint_flower(canvas: Canvas) -> None:
    rng = canvas.rng
    paint_defocused_background(canvas, canvas.select_by_variant(GARDEN_BACKGROUNDS))
    blossom = blossoms.create_blossom(rng, canvas.select_by_variant(GARDEN_SPECIES), 640)
    small_blossom = blossom.reduce(3)
    for count, diameter_px, blur_px in ((14, 130, 18), (4, 250, 8)):
        for _ in range(count):
            center = (rng.random(), rng.uniform(0.25, 1))
            paint_stemmed_flower(canvas, small_blossom, center, diameter_px * rng.uniform(0.7, 1.2))
        canvas.apply_blur(blur_px)
    add_bokeh(canvas, ("#8a8a4a", "#5f7a3a"), count=26, diameter_px=110)
    for x, y, diameter_px in COMPOSITIONS[canvas.variant // 2 % len(COMPOSITIONS)]:
        paint_stemmed_flower(
            canvas, blossom, (rng.normal(x, 0.04), rng.normal(y, 0.04)), diameter_px
        )


def paint_cherry_blossom(canvas: Canvas) -> None:
    rng = canvas.rng
    paint_defocused_background(canvas, canvas.select_by_variant(SPRING_SKIES))
    blossom = blossoms.create_blossom(rng, blossoms.CHERRY, 200)
    for branch_count, diameter_px, blur_px in ((4, 70, 14), (2, 105, 6), (1, 175, 0)):
        for _ in range(branch_count):
            x = np.linspace(-0.05, rng.uniform(0.75, 1), 12)
            y = np.linspace(rng.uniform(0.1, 1), rng.uniform(0.2, 0.7), 12) + rng.normal(
                0, 0.015, 12
            )
            nodes = np.column_stack([1 - x if canvas.variant % 2 else x, y])
            points = (nodes * canvas.size).ravel().tolist()
            ImageDraw.Draw(canvas.image).line(points, "#3d2622", diameter_px // 9, "curve")
            for center in rng.normal(rng.choice(nodes, 38), (0.03, 0.07)):
                scaled = scale_sprite(
                    blossom, diameter_px * rng.uniform(0.6, 1.1), rng.uniform(0.6, 1)
                )
                canvas.paste_sprite(rotate_sprite(scaled, rng.uniform(0, 360)), tuple(center))
        if blur_px:
            canvas.apply_blur(blur_px)


def paint_stemmed_flower(
    canvas: Canvas, blossom: Image.Image, center: Point, diameter_px: float
) -> None:
    along = np.linspace(0, 1, 12)
    stem = np.column_stack([along**2 * canvas.rng.uniform(-0.6, 0.6), along * 2.5]) * diameter_px
    stem += np.multiply(center, canvas.size)
    draw = ImageDraw.Draw(canvas.image)
    for color, thickness in (("#2c5217", 0.034), ("#5f8f2e", 0.016)):
        draw.line(stem.ravel().tolist(), color, int(diameter_px * thickness) + 1, "curve")
    tilt = canvas.rng.uniform(0.68, 0.98)
    head = scale_sprite(blossom, diameter_px * tilt, 1 / tilt)
    canvas.paste_sprite(rotate_sprite(head, canvas.rng.uniform(-35, 35)), center)
