"""Sand dunes."""

import numpy as np

from dev.scenes.drawing.canvas import Canvas
from dev.scenes.drawing.fields import colorize_field, create_grid, smoothstep
from dev.scenes.drawing.lighting import DAYLIGHT_CYCLE
from dev.scenes.drawing.noise import generate_noise
from dev.scenes.drawing.sky import paint_sky
from dev.scenes.drawing.terrain import project_terrain

SAND_GRADIENTS = (
    ("#4a2218", "#c4672a", "#f0a04b", "#ffd08a"),
    ("#3a1a20", "#b04a22", "#ee8434", "#ffb866"),
    ("#6b5548", "#cfa06a", "#f2d09a", "#fff0cf"),
    ("#40284a", "#b5645c", "#eda07c", "#ffd2ab"),
)


def paint_dunes(canvas: Canvas) -> None:
    lighting = canvas.select_by_variant(DAYLIGHT_CYCLE)
    horizon = canvas.rng.uniform(0.38, 0.5)
    paint_sky(canvas, lighting, horizon, canvas.rng.uniform(0, 0.35))

    size = (canvas.width, 900)
    x, depth = create_grid(size)
    meander = generate_noise(canvas.rng, size, (600, 190), persistence=0.22, octave_count=3)
    phase = (x - 0.5) * (canvas.width / 330) * (1 + depth * 1.8) + depth**2 * 7 + meander * 0.75
    crests = 1 - np.abs(np.sin(phase))
    swell = generate_noise(canvas.rng, size, (420, 170), persistence=0.1, octave_count=3)
    heights = (crests * (95 + swell * 24) + swell * 14 + 30) * (1.15 - depth * 0.8)
    view = project_terrain(canvas, heights * smoothstep(0, 0.14, depth), (horizon, 1), 0.36)

    texture = generate_noise(canvas.rng, view.size, (46, 5), octave_count=3)
    brightness = view.sunlight * 0.9 + 0.06 + texture * 0.022 * (1 - view.depth)
    sand = colorize_field(brightness, canvas.select_by_variant(SAND_GRADIENTS))
    canvas.paint_layer(sand, view.coverage, view.top_row)
    canvas.paint_layer(lighting.sky[-1], view.depth**3 * view.coverage * 0.4, view.top_row)
