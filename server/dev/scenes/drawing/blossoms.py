"""Flower heads, assembled petal by petal."""

import math
from dataclasses import dataclass

import numpy as np
from numpy.random import Generator
from PIL import Image, ImageFilter

from dev.scenes.drawing.fields import Gradient, create_grid
from dev.scenes.drawing.noise import generate_noise
from dev.scenes.drawing.sprites import (
    add_drop_shadow,
    create_sphere,
    create_sprite,
    rotate_sprite,
    shade_sprite,
)

YELLOW_DISC = ("#6b3a02", "#e8a006", "#ffe23d")
DARK_DISC = ("#0d0603", "#351c0a", "#7d4d16")


@dataclass(frozen=True)
class Species:
    petal_gradient: Gradient
    """From the base of a petal to its tip."""
    disc_gradient: Gradient
    disc_ratio: float
    petal_count: int
    petal_aspect_ratio: float
    ring_count: int


DAISY = Species(("#7f8a6a", "#d5dbe4", "#ffffff"), YELLOW_DISC, 0.28, 17, 0.22, 2)
SUNFLOWER = Species(("#8f3c00", "#f5a302", "#ffe136"), DARK_DISC, 0.42, 19, 0.26, 2)
COSMOS = Species(("#6e0636", "#e5489b", "#ffbfe0"), YELLOW_DISC, 0.2, 8, 0.58, 1)
POPPY = Species(("#260204", "#cf1408", "#ff5a2b"), DARK_DISC, 0.18, 5, 1.1, 2)
DAHLIA = Species(("#6b0a12", "#f0501e", "#ffc67d"), YELLOW_DISC, 0.07, 15, 0.38, 7)
ASTER = Species(("#2c126b", "#7d52d9", "#d2bcff"), YELLOW_DISC, 0.24, 22, 0.15, 2)
FLAX = Species(("#101d75", "#3f74e8", "#b0d2ff"), YELLOW_DISC, 0.13, 5, 0.85, 1)
PEONY = Species(("#8a1238", "#f0779a", "#ffe6ea"), YELLOW_DISC, 0.08, 7, 0.85, 6)
CHERRY = Species(("#c22a62", "#fac4d6", "#fff7fa"), YELLOW_DISC, 0.12, 5, 0.8, 1)


def create_blossom(rng: Generator, species: Species, diameter_px: int) -> Image.Image:
    blossom = Image.new("RGBA", (diameter_px, diameter_px))
    for ring in range(species.ring_count):
        petals = Image.new("RGBA", blossom.size)
        for index in rng.permutation(species.petal_count):
            angle = (index + ring / 2 + rng.normal(0, 0.14)) * math.tau / species.petal_count
            length = diameter_px * 0.48 * (1 - ring * 0.125) * rng.uniform(0.86, 1)
            petal = rotate_sprite(_create_petal(rng, species, int(length)), math.degrees(angle))
            offset = (math.sin(angle) * length / 2, math.cos(angle) * length / 2)
            _composite_from_center(petals, petal, offset)
        shadow = petals.getchannel("A").filter(ImageFilter.BoxBlur(diameter_px / 36))
        blossom = shade_sprite(blossom, species.petal_gradient[0], np.asarray(shadow) / 300)
        blossom.alpha_composite(petals)
    disc_diameter = int(diameter_px * species.disc_ratio)
    disc = create_sphere(rng, disc_diameter, species.disc_gradient, gloss=0, roughness=0.12)
    _composite_from_center(blossom, add_drop_shadow(disc, diameter_px // 70 + 1, 0.4), (0, 0))
    dapple = generate_noise(rng, (64, 64), (26, 26), octave_count=2)
    shade = dapple * 0.09 + create_grid((64, 64))[1] * 0.3 - 0.05
    return shade_sprite(blossom, species.petal_gradient[0], shade)


def _create_petal(rng: Generator, species: Species, length_px: int) -> Image.Image:
    """Return a petal that points down from its base at the top edge."""
    size = (int(length_px * species.petal_aspect_ratio) + 2, length_px)
    x, along = create_grid(size)
    across = x * 2 - 1 + np.sin(along * math.pi) * rng.uniform(-0.1, 0.1)
    half_width = np.sqrt(np.abs(np.sin(along**1.5 * math.pi))) * 0.9 + 0.001
    veins = generate_noise(rng, size, (size[0] / 7, length_px), 0.7, octave_count=3)
    edge_distance = half_width - np.abs(across)
    curvature = np.cos(across / half_width * 7) * 0.035 + across * rng.uniform(-0.15, 0.15)
    brightness = along * 0.85 + curvature + veins * 0.03 + rng.uniform(0, 0.14)
    return create_sprite(brightness, species.petal_gradient, edge_distance * size[0] / 3)


def _composite_from_center(
    target: Image.Image, sprite: Image.Image, offset: tuple[float, float]
) -> None:
    left = round((target.width - sprite.width) / 2 + offset[0])
    top = round((target.height - sprite.height) / 2 + offset[1])
    target.alpha_composite(sprite, (left, top))
