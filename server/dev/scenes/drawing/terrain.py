"""A height map renderer with occlusion, cast shadows and haze."""

from dataclasses import dataclass

import numpy as np
from PIL import Image, ImageChops

from dev.scenes.drawing.canvas import Canvas
from dev.scenes.drawing.fields import Field, colorize_field, create_ramp
from dev.scenes.drawing.lighting import Lighting

# The distance between two rows of a height map, whose columns are 1 px apart.
DEPTH_STEP_PX = 2


@dataclass(frozen=True)
class TerrainView:
    """Properties of the visible surface, for the canvas rows from `top_row` down."""

    top_row: int
    coverage: Field
    depth: Field
    altitude: Field
    steepness: Field
    sunlight: Field

    @property
    def size(self) -> tuple[int, int]:
        return self.coverage.shape[1], self.coverage.shape[0]


def project_terrain(
    canvas: Canvas, heights: Field, ground_range: tuple[float, float], sun_slope: float
) -> TerrainView:
    """Project `heights` (px, nearest row first) onto the ground between two canvas fractions."""
    sample_count, width = heights.shape
    far_row, near_row = (int(fraction * canvas.height) for fraction in ground_range)
    ground = create_ramp(0, near_row - far_row, sample_count)[:, None]
    skyline = np.clip(np.maximum.accumulate(heights + ground), 0, near_row - 1)
    row_count = int(skyline.max()) + 1

    # A pixel shows the first sample whose skyline reaches it: count the samples below it.
    columns = np.arange(width)
    bins = (skyline.astype(np.intp) * width + columns).ravel()
    histogram = np.bincount(bins, minlength=row_count * width).reshape(row_count, width)
    sample_index = np.minimum(histogram.cumsum(axis=0), sample_count - 1)[::-1]
    flat_index = sample_index * width + columns

    slope_z, slope_x = (slope.take(flat_index) for slope in np.gradient(heights, DEPTH_STEP_PX, 1))
    steepness = np.sqrt(slope_x**2 + slope_z**2)
    direction = canvas.select_random((-1, 1))
    incidence = (slope_x * direction + slope_z * 0.25 + sun_slope) / np.sqrt(1 + steepness**2)
    exposure = _compute_sun_exposure(heights[:, ::direction], sun_slope)[:, ::direction]
    return TerrainView(
        top_row=near_row - row_count,
        coverage=np.clip(skyline[-1] - create_ramp(row_count, 1, row_count)[:, None], 0, 1),
        depth=sample_index.astype(np.float32) / sample_count,
        altitude=heights.take(flat_index) / float(heights.max()),
        steepness=steepness,
        sunlight=np.maximum(incidence, 0) * exposure.take(flat_index) + incidence * 0.16 + 0.14,
    )


def paint_terrain(
    canvas: Canvas, view: TerrainView, surface: Image.Image, lighting: Lighting, haze: float
) -> None:
    layer = ImageChops.multiply(surface, colorize_field(view.sunlight, lighting.illumination))
    canvas.paint_layer(layer, view.coverage, view.top_row)
    haze_opacity = view.depth * (1.25 - view.altitude) * haze
    canvas.paint_layer(lighting.haze, haze_opacity * view.coverage, view.top_row)


def _compute_sun_exposure(heights: Field, sun_slope: float) -> Field:
    """Return 0 in cast shadow and 1 in the light of a sun on the left."""
    sheared = heights + np.arange(heights.shape[1], dtype=np.float32) * sun_slope
    exposure: Field = np.maximum(1 - (np.maximum.accumulate(sheared, axis=1) - sheared) / 5, 0)
    return exposure
