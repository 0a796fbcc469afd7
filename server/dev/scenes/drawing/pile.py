"""A heap of objects that fills the frame."""

import itertools
from collections.abc import Sequence

import numpy as np
from PIL import Image

from dev.scenes.drawing.canvas import Canvas


def paint_pile(
    canvas: Canvas, sprites: Sequence[Image.Image], spacing_px: int, shadow_color: str
) -> None:
    """Stack three jittered grids of `sprites`, each sparser and brighter than the one below."""
    canvas.fill_gradient((shadow_color, "#000"))
    cells = list(
        itertools.product(*(range(0, edge + spacing_px, spacing_px) for edge in canvas.size))
    )
    for shift, density in ((0, 1), (0.5, 0.9), (0.15, 0.4)):
        canvas.paint_layer(shadow_color, np.full_like(canvas.y, 0.26))
        centers = canvas.rng.permutation(cells)[: int(len(cells) * density)] - shift * spacing_px
        for center in canvas.rng.normal(centers, spacing_px * 0.13) / canvas.size:
            canvas.paste_sprite(canvas.select_random(sprites), tuple(center))
