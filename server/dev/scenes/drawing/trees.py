"""Conifers and broadleaf trees."""

from collections.abc import Sequence

import numpy as np
from numpy.random import Generator
from PIL import Image

from dev.scenes.drawing.canvas import Canvas
from dev.scenes.drawing.fields import Field, Gradient, Size
from dev.scenes.drawing.sprites import create_sprite, scale_sprite

EVERGREEN = ("#04100c", "#143019", "#4f7030")
SNOW_COVERED = ("#0c1c22", "#2c4650", "#b4c9e4", "#ffffff")
SUMMER_FOLIAGE = (("#08190c", "#2f5c1a", "#9cc23e"), ("#0a1c12", "#27522a", "#74a544"))
AUTUMN_FOLIAGE = (
    ("#2b1004", "#c4560c", "#ffb02e"),
    ("#2b1c04", "#c9920f", "#ffe45c"),
    ("#240605", "#a51f10", "#f5632a"),
    ("#101806", "#5c6e18", "#c4c440"),
)


def create_conifer(rng: Generator, height_px: int, gradient: Gradient) -> Image.Image:
    branch_count = 150
    shape = (branch_count, height_px**2 // 450 + 8)
    level = rng.random((branch_count, 1)) ** 0.8
    azimuth = rng.uniform(-1.8, 1.8, (branch_count, 1))
    along = rng.random(shape) ** 0.7
    reach = along * (level + 0.02) * rng.uniform(0.6, 1, (branch_count, 1))
    droop = rng.random(shape)
    x = 0.5 + reach * np.sin(azimuth) * 0.48 + rng.normal(0, 0.022, shape) * (level + 0.2)
    y = 0.02 + level * 0.84 + reach * 0.08 + droop * (1.15 - along) * 0.06
    brightness = 0.2 + along * 0.55 - droop * 0.4 + (0.5 - x) * 0.6 + rng.random(shape) * 0.3
    size = (height_px * 9 // 20, height_px)
    return _rasterize_points(size, (x, y, reach * np.cos(azimuth)), brightness, gradient)


def create_broadleaf(rng: Generator, height_px: int, gradient: Gradient) -> Image.Image:
    clump_count = 70
    clumps = _sample_unit_sphere(rng, (clump_count, 1)) * rng.uniform(0.2, 0.38, (clump_count, 1))
    leaves = _sample_unit_sphere(rng, (clump_count, height_px**2 // 70 + 8))
    x, y, z = clumps + leaves * rng.uniform(0.03, 0.12, leaves.shape[1:])
    brightness = 0.5 - leaves[1] * 0.2 - x * 0.45 - y * 0.6 + rng.normal(0, 0.11, x.shape)
    position = (0.5 + x * (0.92 + y * 0.5), y + 0.55, z)
    return _rasterize_points((height_px, height_px), position, brightness, gradient)


def paint_trees(
    canvas: Canvas, sprites: Sequence[Image.Image], positions: Field, ground: Field | float
) -> None:
    """Stand one of `sprites` at each x fraction of `positions`, on the y fractions of `ground`."""
    baseline = np.broadcast_to(ground, (1, canvas.width))[0]
    for x, y in zip(positions, np.interp(positions, canvas.x[0], baseline), strict=True):
        sprite = canvas.select_random(sprites)
        height_px = sprite.height * canvas.rng.uniform(0.45, 1)
        tree = scale_sprite(sprite, height_px, canvas.rng.uniform(0.85, 1.15))
        canvas.paste_sprite(tree, (x, y - height_px * 0.4 / canvas.height))


def _sample_unit_sphere(rng: Generator, shape: tuple[int, int]) -> Field:
    vectors = rng.standard_normal((3, *shape), dtype=np.float32)
    lengths: Field = np.linalg.norm(vectors, axis=0)
    return vectors / lengths


def _rasterize_points(
    size: Size, position: tuple[Field, Field, Field], brightness: Field, gradient: Gradient
) -> Image.Image:
    """Plot one pixel per point, with x and y from 0 to 1 and the largest z in front."""
    x, y, z = position
    order = np.argsort(z, axis=None)
    columns = (np.clip(x.take(order), 0, 1) * (size[0] - 1)).astype(np.intp)
    rows = (np.clip(y.take(order), 0, 1) * (size[1] - 1)).astype(np.intp)
    raster = np.zeros((size[1], size[0]), dtype=np.float32)
    raster[rows, columns] = np.maximum(brightness.take(order), 0.01)
    return create_sprite(raster, gradient, np.sign(raster))
