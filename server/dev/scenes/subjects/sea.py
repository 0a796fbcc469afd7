"""Sea sunsets and sailboats off a coast."""

import numpy as np
from PIL import Image, ImageDraw

from dev.scenes.drawing.canvas import Canvas
from dev.scenes.drawing.fields import colorize_field, create_grid, mix_colors, smoothstep
from dev.scenes.drawing.lighting import DAWN, GOLDEN_HOUR, MORNING, NOON, TWILIGHT_CYCLE
from dev.scenes.drawing.mountain_range import paint_mountain_range
from dev.scenes.drawing.noise import generate_profile
from dev.scenes.drawing.sky import paint_sky, paint_sun
from dev.scenes.drawing.water import paint_sailboat, paint_water

SAIL_COLORS = ("#ffffff", "#e8452c", "#fff6e4", "#ffc933")


def paint_sunset(canvas: Canvas) -> None:
    lighting = canvas.select_by_variant(TWILIGHT_CYCLE)
    horizon = canvas.rng.uniform(0.5, 0.68)
    sun_x = canvas.rng.uniform(0.3, 0.7)
    paint_sky(canvas, lighting, horizon, canvas.rng.uniform(0.4, 0.7))
    paint_sun(canvas, (sun_x, horizon - canvas.rng.uniform(0.03, 0.1)))
    shore_distance = np.abs(canvas.x - canvas.select_random((0, 1)))
    for reach, darkness in ((0.45, 0.5), (0.28, 0.85)):
        profile = generate_profile(canvas.rng, canvas.width, 200) * 0.012 + darkness * 0.1
        crest = horizon - smoothstep(reach, 0.05, shore_distance) * profile
        color = mix_colors((lighting.haze, "#120f20"), darkness)
        canvas.paint_layer(color, (canvas.y - crest) * canvas.height)
    waves = paint_water(canvas, horizon, "#101c38", canvas.rng.uniform(0.3, 0.7))

    x, nearness = create_grid((canvas.width, len(waves)))
    sun_path = np.exp(-np.square((x - sun_x) / (0.035 + nearness * 0.11)))
    glitter = sun_path * smoothstep(-0.9, 1.5, waves - nearness * 0.7)
    highlights = colorize_field(glitter, ("#f0641e", "#ffb84a", "#fff6d6"))
    canvas.paint_layer(highlights, glitter * 1.5, canvas.height - len(waves))
    if canvas.variant % 3 == 1:
        paint_sailboat(canvas, (1.05 - sun_x, horizon + 0.07), 190, "#241a26")
    elif canvas.variant % 3 == 2:
        _paint_grass_silhouettes(canvas)


def paint_coast(canvas: Canvas) -> None:
    lighting = canvas.select_by_variant((NOON, MORNING, GOLDEN_HOUR, NOON, DAWN))
    horizon = canvas.rng.uniform(0.45, 0.62)
    paint_sky(canvas, lighting, horizon, canvas.rng.uniform(0.3, 0.55))
    relief = canvas.rng.uniform(0.07, 0.2)
    paint_mountain_range(canvas, lighting, (horizon - 0.005, horizon), relief)
    paint_water(canvas, horizon, canvas.select_by_variant(("#04629c", "#039aa8", "#0a4a85")), 1)
    for nearness in canvas.select_by_variant(((0.08, 0.2, 0.7), (0.6,), (0.1, 1), (0.1, 0.3))):
        waterline = (canvas.rng.uniform(0.22, 0.78), horizon + nearness * 0.2)
        sail_color = canvas.select_by_variant(SAIL_COLORS)
        paint_sailboat(canvas, waterline, 40 + nearness * canvas.rng.uniform(220, 380), sail_color)


def _paint_grass_silhouettes(canvas: Canvas) -> None:
    rng = canvas.rng
    # Drawn at twice the size, because ImageDraw does not antialias.
    mask = Image.new("L", (canvas.width * 2, canvas.height * 2))
    draw = ImageDraw.Draw(mask)
    along = np.linspace(0, 1, 30)
    for x in rng.beta(0.5, 0.5, 170):
        height = 0.1 + rng.random() ** 3 * 0.55
        lean = rng.normal(0.12, 0.2) * height
        stalk = np.column_stack([x + along**2.5 * lean, 1 - along * height]) * mask.size
        draw.line(stalk.ravel().tolist(), 255, 5)
        if height > 0.3:
            for node in np.repeat(stalk[-7:], 9, axis=0):
                draw.line([*node, *(node + rng.normal((lean * 150, -34), 12))], 255, 3)
    canvas.image.paste("#140b10", mask=mask.reduce(2))
