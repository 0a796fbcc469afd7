"""Autumn woods and fallen leaves."""

import numpy as np
from numpy.random import Generator
from PIL import Image

from dev.scenes.drawing import sprites, trees
from dev.scenes.drawing.canvas import Canvas
from dev.scenes.drawing.fields import Gradient, create_grid
from dev.scenes.drawing.lighting import MORNING, NOON
from dev.scenes.drawing.noise import generate_noise, generate_profile
from dev.scenes.drawing.pile import paint_pile
from dev.scenes.drawing.sky import paint_sky
from dev.scenes.drawing.water import paint_water
from dev.scenes.drawing.woodland import BIRCH_BARK, Woodland, paint_woodland

AUTUMN_WOODLANDS = (
    Woodland(trees.AUTUMN_FOLIAGE[0], trees.AUTUMN_FOLIAGE[2], "#f5c26b", has_sun=True),
    Woodland(trees.AUTUMN_FOLIAGE[1], trees.AUTUMN_FOLIAGE[0], "#d9a82e", bark=BIRCH_BARK),
    Woodland(trees.AUTUMN_FOLIAGE[2], trees.AUTUMN_FOLIAGE[2], "#b9c4cc", has_path=True),
)


def paint_autumn(canvas: Canvas) -> None:
    if canvas.variant % 2:
        paint_woodland(canvas, canvas.select_by_variant(AUTUMN_WOODLANDS))
        return
    lighting = canvas.select_random((NOON, MORNING))
    horizon = canvas.rng.uniform(0.58, 0.68)
    paint_sky(canvas, lighting, horizon)
    hill = 0.24 + generate_profile(canvas.rng, canvas.width, 900, 0.3) * 0.06
    crowns = [trees.create_broadleaf(canvas.rng, 200, colors) for colors in trees.AUTUMN_FOLIAGE]
    crowns.append(trees.create_conifer(canvas.rng, 240, trees.EVERGREEN))
    canvas.paint_layer("#2b1a0c", (canvas.y - horizon + hill) * canvas.height)
    for distance in np.linspace(1, 0, 7).tolist():
        scaled = [sprites.scale_sprite(tree, tree.height / (1 + distance * 2)) for tree in crowns]
        positions = canvas.rng.random(int(canvas.width / 36 * (1 + distance * 2)))
        trees.paint_trees(canvas, scaled, positions, horizon - hill * distance)
    paint_water(canvas, horizon, "#0c1c26", 0.07)


def paint_leaves(canvas: Canvas) -> None:
    gradients = [trees.AUTUMN_FOLIAGE[(canvas.variant + step) % 4] for step in (0, 0, 0, 1, 2)]
    leaves = [_create_maple_leaf(canvas.rng, gradient) for gradient in gradients * 3]
    paint_pile(canvas, leaves, spacing_px=150, shadow_color="#1c0c04")


def _create_maple_leaf(rng: Generator, gradient: Gradient) -> Image.Image:
    diameter = int(rng.uniform(220, 340))
    x, y = create_grid((diameter, diameter), -1, 1)
    direction = (x + y * 1j) * np.exp(rng.uniform(0, 2 * np.pi) * 1j) + 0.3
    angle, radius = np.angle(direction).astype(np.float32), np.abs(direction)
    vein_distance = np.abs(np.arcsin(np.sin(angle * 3.5)))
    serration = np.abs(np.sin(angle * 17.5)) * 0.09
    outline = (1.25 - vein_distance * 0.3 - serration) * np.abs(np.cos(angle / 2)) ** 0.8
    veins = np.exp(-vein_distance * radius * 36)
    side_veins = np.maximum(np.sin(radius * (1 - vein_distance * 0.3) * 42), 0) ** 12
    mottling = generate_noise(rng, (diameter, diameter), (130, 130), persistence=0.65)
    brightness = 0.85 - radius * 0.2 + mottling * 0.09 + veins * 0.3 + side_veins * 0.07
    folds = np.sin(angle * 7) * 0.05
    leaf = sprites.create_sprite(brightness + folds, gradient, (outline - radius) * 70)
    return sprites.add_drop_shadow(leaf, 10)
