"""Fractal noise."""

import numpy as np
from numpy.random import Generator
from PIL import Image

from dev.scenes.drawing.fields import Field, Size, resize_field

# Not an integer, so that the lattices of successive octaves do not line up.
LACUNARITY = 2.13


def generate_noise(
    rng: Generator,
    size: Size,
    cell_size: tuple[float, float],
    persistence: float = 0.55,
    octave_count: int = 9,
) -> Field:
    """Return value noise with mean 0 and deviation 1; `cell_size` is the first octave's, in px."""
    column_count, row_count = int(size[0] / cell_size[0]) + 2, int(size[1] / cell_size[1]) + 2
    field: Field = rng.random((row_count, column_count), dtype=np.float32)
    for octave in range(1, octave_count):
        column_count = int(column_count * LACUNARITY)
        row_count = min(int(row_count * LACUNARITY), size[1])
        if column_count > size[0] * 0.7:
            break
        detail = rng.random((row_count, column_count), dtype=np.float32)
        field = resize_field(field, (column_count, row_count)) + detail * persistence**octave
    return resize_field((field - field.mean()) / field.std(), size)


def generate_profile(
    rng: Generator, width: int, cell_width: float, persistence: float = 0.5
) -> Field:
    """Return one row of noise, for a skyline or a shoreline."""
    return generate_noise(rng, (width, 1), (cell_width, 2), persistence)


def generate_ridged_noise(rng: Generator, size: Size, cell_size: float) -> Field:
    """Return noise from 0 to 1 that has sharp crests and smooth valleys."""
    total: Field = np.zeros((size[1], size[0]), dtype=np.float32)
    for octave in range(4):
        cell_width = cell_size / LACUNARITY**octave
        noise = generate_noise(rng, size, (cell_width, cell_width * 0.55), 0.4, octave_count=3)
        total += np.square(1 - np.abs(noise) * 0.36) * 0.45**octave
    return total / float(total.max())


def project_plane(texture: Field, size: Size, depth_ratio: float) -> Field:
    """View `texture` as a ground plane whose top row is `depth_ratio` times as far as its last."""
    texture_height, texture_width = texture.shape
    convergence = (depth_ratio - 1) / size[1]
    coefficients = (
        *(texture_width / size[0], texture_width * convergence / 2, 0),
        *(0, texture_height * depth_ratio / size[1], 0),
        *(0, convergence),
    )
    projection = Image.fromarray(texture).transform(
        size, Image.Transform.PERSPECTIVE, coefficients, Image.Resampling.BILINEAR
    )
    return np.asarray(projection)
