"""Misty forests, autumn woods and fallen leaves."""

import numpy as np
from numpy.random import Generator
from PIL import Image

from dev.scenes.drawing import sprites, trees
from dev.scenes.drawing.canvas import Canvas
from dev.scenes.drawing.fields import Gradient, colorize_field, create_grid, tint_gradient
from dev.scenes.drawing.lens import add_sun_rays
from dev.scenes.drawing.lighting import MORNING, NOON
from dev.scenes.drawing.noise import generate_noise, generate_profile
from dev.scenes.drawing.sky import paint_sky
from dev.scenes.drawing.water import paint_water

BARK = ("#0a0806", "#2e2218", "#7d6444")


def paint_forest(canvas: Canvas) -> None:
    mist_color = canvas.select_by_variant(("#dcefa8", "#a9d2cf", "#f5e6a8"))
    _paint_woodland(canvas, canvas.select_by_variant(trees.SUMMER_FOLIAGE), mist_color)


def paint_autumn(canvas: Canvas) -> None:
    if canvas.variant % 2:
        _paint_woodland(canvas, canvas.select_by_variant(trees.AUTUMN_FOLIAGE[:3]), "#ffdfa3")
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
        positions = canvas.rng.random(int(canvas.width / 50 * (1 + distance * 2)))
        trees.paint_trees(canvas, scaled, positions, horizon - hill * distance)
    paint_water(canvas, horizon, "#0c1c26", 0.07)


def paint_leaves(canvas: Canvas) -> None:
    canvas.fill_gradient(("#2b1808", "#1c1006"))
    gradients = [trees.AUTUMN_FOLIAGE[(canvas.variant + step) % 4] for step in (0, 0, 0, 1, 2)]
    leaves = [_create_maple_leaf(canvas.rng, gradient) for gradient in gradients * 3]
    for leaf_count in (90, 45, 22):
        canvas.paint_layer("#140803", np.full_like(canvas.y, 0.3))
        for _ in range(leaf_count):
            canvas.paste_sprite(canvas.select_random(leaves), canvas.select_point())


def _paint_woodland(canvas: Canvas, foliage: Gradient, mist_color: str) -> None:
    rng = canvas.rng
    horizon = rng.uniform(0.62, 0.72)
    canvas.fill_gradient(tint_gradient(foliage[::-1], mist_color, 0.8))
    speckle = generate_noise(rng, canvas.size, (11, 7), persistence=0.7)
    patches = generate_noise(rng, canvas.size, (260, 36), persistence=0.7)
    floor = colorize_field(0.5 + patches * 0.17 + speckle * 0.13, foliage)
    canvas.paint_layer(floor, (canvas.y - horizon + 0.04) * 7 + patches * 0.05)
    for nearness, trunk_count in ((0.15, 34), (0.35, 16), (0.62, 8), (1, 3)):
        mist = (1 - nearness) ** 1.6 * 0.9
        base = horizon + nearness**1.5 * (0.98 - horizon)
        for index in range(trunk_count):
            size = (
                int((14 + nearness**2 * 130) * rng.uniform(0.7, 1.4)),
                int(base * canvas.height),
            )
            trunk = _create_trunk(rng, size, tint_gradient(BARK, mist_color, mist))
            canvas.paste_sprite(trunk, ((index + rng.random()) / trunk_count, base / 2))
        row_count = int(horizon * canvas.height)
        boughs = generate_noise(rng, (canvas.width, row_count), (190, 80), octave_count=4)
        density = boughs + speckle[:row_count] * 0.7 - canvas.y[:row_count] * (3 + nearness * 3)
        brightness = 0.85 - boughs * 0.16 + speckle[-row_count:] * 0.16 - nearness * 0.15
        canopy = colorize_field(brightness, tint_gradient(foliage, mist_color, mist * 0.7))
        canvas.paint_layer(canopy, (density + 0.7) * 4)
    sun = (rng.uniform(0.25, 0.75), rng.uniform(0.15, 0.35))
    add_sun_rays(canvas, sun, mist_color)
    canvas.add_glow(sun, 60, ("#8a7030", "#fff0c0", "#ffffff"))


def _create_trunk(rng: Generator, size: tuple[int, int], gradient: Gradient) -> Image.Image:
    x, y = create_grid(size)
    bend = generate_profile(rng, size[1], 500, 0.35).T * 0.05
    across = (x - 0.5 + bend) / (0.19 + y * 0.07 + y**24 * 0.14)
    bark = generate_noise(rng, size, (9, 44), persistence=0.8)
    opacity = np.minimum((1 - np.abs(across)) * size[0] / 6, (0.985 - y) * 50 + bark * 0.4)
    return sprites.create_sprite(0.35 + across**3 * 0.35 + bark * 0.12, gradient, opacity)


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
