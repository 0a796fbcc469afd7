"""Waterfront skylines and fireworks."""

import numpy as np
from PIL import Image, ImageDraw

from dev.scenes.drawing.canvas import Canvas, Point
from dev.scenes.drawing.fields import mix_colors
from dev.scenes.drawing.lens import add_bloom
from dev.scenes.drawing.lighting import BLUE_HOUR, DAWN, SUNSET
from dev.scenes.drawing.sky import paint_sky
from dev.scenes.drawing.water import paint_water

WINDOW_COLORS = ("#ffd483", "#ffb454", "#fff1cf", "#a8dcff")
NEON_COLORS = ("#ffb23d", "#ff4668", "#4fc3ff", "#c06bff", "#5cf0a0")


def paint_city(canvas: Canvas) -> None:
    lighting = canvas.select_by_variant((BLUE_HOUR, SUNSET, DAWN))
    horizon = canvas.rng.uniform(0.6, 0.7)
    paint_sky(canvas, lighting, horizon)
    for height, darkness in ((0.26, 0.45), (0.4, 0.72), (0.16, 0.92)):
        _paint_buildings(canvas, horizon, height, mix_colors((lighting.haze, "#080d20"), darkness))
    add_bloom(canvas, threshold=110, gain=0.7)
    paint_water(canvas, horizon, "#06122b", 0.25)


def paint_fireworks(canvas: Canvas) -> None:
    canvas.fill_gradient(("#03040f", "#0d1233", "#43284f"))
    for index, (mean_x, radius_px) in enumerate(((0.2, 160), (0.8, 200), (0.68, 180), (0.46, 330))):
        color = NEON_COLORS[(canvas.variant + index % 3) % len(NEON_COLORS)]
        x = canvas.rng.normal(mean_x, 0.06)
        _paint_burst(canvas, (x, canvas.rng.uniform(0.22, 0.5)), radius_px, color)
    _paint_buildings(canvas, 0.82, 0.1, "#070914")
    add_bloom(canvas, threshold=35, gain=1.2)
    paint_water(canvas, 0.82, "#050818", 0.3)


def _paint_buildings(canvas: Canvas, horizon: float, max_height: float, color: str) -> None:
    rng, draw = canvas.rng, ImageDraw.Draw(canvas.image)
    bottom = int(horizon * canvas.height)
    center = rng.uniform(0.3, 0.7)
    left = 0
    while left < canvas.width:
        width = int(rng.integers(5, 12)) * 7
        prominence = 0.35 + 0.75 * np.exp(-(((left / canvas.width - center) / 0.25) ** 2))
        top = bottom - int(max_height * min(canvas.size) * prominence * rng.uniform(0.4, 1.1))
        draw.rectangle((left, top, left + width, bottom), color)
        draw.rectangle((left, top, left + width // 4, bottom), mix_colors((color, "#8fa8d9"), 0.14))
        draw.rectangle((left + 9, top - rng.uniform(3, 18), left + width - 9, top), color)
        if rng.random() < 0.2:
            middle = left + width / 2
            draw.polygon([(middle - 5, top), (middle, top - width), (middle + 5, top)], color)
        window_color = canvas.select_random(WINDOW_COLORS)
        shades = [mix_colors((color, window_color), level) for level in (0.2, 0.5, 0.8, 1)]
        for row in range(top + 6, bottom - 4, 8):
            occupancy = rng.random() ** 1.5
            for column in range(left + 3, left + width - 4, 7):
                if rng.random() < occupancy:
                    draw.rectangle((column, row, column + 3, row + 2), canvas.select_random(shades))
        draw.rectangle((left, bottom - 9, left + 14, bottom - 4), canvas.select_random(NEON_COLORS))
        left += width + int(rng.integers(-6, 14))


def _paint_burst(canvas: Canvas, center: Point, radius_px: float, color: str) -> None:
    light = Image.new("RGB", canvas.size)
    draw = ImageDraw.Draw(light)
    origin = np.multiply(center, canvas.size)
    times = np.linspace(0.15, 1, 10)
    shades = [mix_colors(("#1c0a08", color, color, "#fff8e8"), time) for time in times[1:]]
    for direction in canvas.rng.normal(size=(190, 3)):
        velocity = direction[:2] / np.linalg.norm(direction) * canvas.rng.uniform(0.8, 1)
        path = origin + (np.outer(times**0.7, velocity) + np.outer(times**3, (0, 0.14))) * radius_px
        for index, shade in enumerate(shades):
            draw.line(path[index : index + 2].ravel().tolist(), shade, 1 + index // 5)
    canvas.add_light(light.reduce(2))
