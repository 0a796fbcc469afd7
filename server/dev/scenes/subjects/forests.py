"""Summer woods and conifer slopes in fog."""

import numpy as np

from dev.scenes.drawing import trees
from dev.scenes.drawing.canvas import Canvas
from dev.scenes.drawing.fields import smoothstep
from dev.scenes.drawing.noise import generate_noise
from dev.scenes.drawing.woodland import BIRCH_BARK, Woodland, paint_woodland

LIGHT_GREEN, DARK_GREEN = trees.SUMMER_FOLIAGE
BLUEBELLS = ("#0c200f", "#2b4a2b", "#4a3fa8", "#8577e8", "#c2b4ff")
SUMMER_WOODLANDS = (
    Woodland(LIGHT_GREEN, LIGHT_GREEN, "#dcefa8", has_path=True),
    Woodland(LIGHT_GREEN, BLUEBELLS, "#d5e89a", has_sun=True),
    Woodland(LIGHT_GREEN, LIGHT_GREEN, "#6fa03c", bark=BIRCH_BARK),
    Woodland(DARK_GREEN, DARK_GREEN, "#f0d88a", has_path=True, has_sun=True),
    Woodland(trees.EVERGREEN, DARK_GREEN, "#6fa8b0"),
)
FOG_COLOR = "#dde8ea"


def paint_forest(canvas: Canvas) -> None:
    if canvas.variant % 6 == 5:
        _paint_foggy_slope(canvas)
    else:
        paint_woodland(canvas, canvas.select_by_variant(SUMMER_WOODLANDS))


def _paint_foggy_slope(canvas: Canvas) -> None:
    canvas.fill_gradient(("#b4cbd6", FOG_COLOR), bottom=0.3)
    for nearness in np.linspace(0.3, 1, 6).tolist():
        fog = generate_noise(canvas.rng, canvas.size, (480, 200), persistence=0.5)
        canvas.paint_layer(FOG_COLOR, 0.06 + smoothstep(-0.6, 2, fog) * 0.6)
        ground = nearness * 1.05 + (canvas.x - 0.5) * (1 - nearness) * 0.4
        canvas.paint_layer("#16302b", (canvas.y - ground + 0.02) * 40)
        conifer = trees.create_conifer(canvas.rng, int(380 * nearness**1.3), trees.EVERGREEN)
        trees.paint_trees(canvas, [conifer], canvas.rng.random(int(26 / nearness**1.5)), ground)
