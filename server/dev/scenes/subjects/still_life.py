"""Fruit and coffee, seen from above."""

import numpy as np
from PIL import Image

from dev.scenes.drawing import sprites
from dev.scenes.drawing.canvas import Canvas
from dev.scenes.drawing.fields import Gradient, colorize_field, create_grid, mix_colors, smoothstep
from dev.scenes.drawing.noise import generate_noise
from dev.scenes.drawing.pile import paint_pile

WOOD_GRADIENTS = (
    ("#1f1008", "#6b4021", "#a87442"),
    ("#77726b", "#d5d0c6", "#f5f2ea"),
    ("#0f2f38", "#34788a", "#7ab8bd"),
    ("#5c3a1c", "#c4935a", "#ebc994"),
)
GLAZE_COLORS = ("#e9e6df", "#1f8f9c", "#e8b02a", "#c4362b", "#28487f")
# Gradient, diameter in px and gloss of oranges, tomatoes, apricots, blueberries and apples.
FRUITS = (
    (("#7a2400", "#f07a05", "#ffb52e"), 205, 0.35),
    (("#470303", "#d1150c", "#ff5a33"), 125, 0.9),
    (("#8f1f14", "#f5853a", "#ffd470"), 160, 0.1),
    (("#080a20", "#2b3a78", "#8098cc"), 74, 0.2),
    (("#1f3d05", "#7ab31c", "#d5ec62"), 195, 0.7),
)
GOLDEN_ANGLE = 2.39996


def paint_fruit(canvas: Canvas) -> None:
    rng = canvas.rng
    gradient, diameter, gloss = canvas.select_by_variant(FRUITS)
    if canvas.variant % 4 in (0, 3):
        fruits = [_create_fruit(canvas, gradient, diameter + 60, gloss) for _ in range(10)]
        paint_pile(canvas, fruits, spacing_px=diameter + 55, shadow_color=gradient[0])
        return
    _paint_table(canvas)
    center = canvas.select_point(0.44)
    canvas.paste_sprite(_create_dish(800, canvas.select_by_variant(GLAZE_COLORS[:2])), center)
    fruits = [_create_fruit(canvas, gradient, diameter, gloss) for _ in range(8)]
    for pile_radius in (350 - diameter / 2, 260 - diameter * 0.7):
        count = int((pile_radius / diameter * 2 + 0.5) ** 2)
        for index in reversed(range(count)):
            direction = np.array([np.cos(index * GOLDEN_ANGLE), np.sin(index * GOLDEN_ANGLE)])
            offset = rng.normal(direction * pile_radius * np.sqrt((index + 0.5) / count), 8)
            canvas.paste_sprite(canvas.select_random(fruits), tuple(center + offset / canvas.size))
    for _ in range(4):
        position = (canvas.select_random((0.07, 0.93)) + rng.normal(0, 0.02), rng.random())
        canvas.paste_sprite(canvas.select_random(fruits), position)


def paint_coffee(canvas: Canvas) -> None:
    _paint_table(canvas)
    center = canvas.select_point(0.43)
    glaze = canvas.select_by_variant(GLAZE_COLORS)
    canvas.paste_sprite(_create_dish(680, glaze), center)
    handle = sprites.create_sphere(canvas.rng, 70, (mix_colors((glaze, "#000"), 0.5), glaze), 0.6)
    handle = sprites.add_drop_shadow(sprites.scale_sprite(handle, 66, stretch=2.8), 12)
    canvas.paste_sprite(handle, (center[0] + 250 / canvas.width, center[1]))
    canvas.paste_sprite(_create_dish(470, glaze), center)

    size = (390, 390)
    x, y = create_grid(size, -1, 1)
    radius = np.hypot(x, y)
    swirl = generate_noise(canvas.rng, size, (90, 90), persistence=0.55)
    heart = np.hypot(x * 1.05, y * 1.15 + np.sqrt(np.abs(x) + 0.002) * 0.55 - 0.25) + swirl * 0.012
    heart_rings = smoothstep(0.68, 0.58, heart) * (0.85 + np.sin(heart * 42) * heart * 0.5)
    fronds = np.sin((y + np.abs(x) ** 0.6 * 0.35 + x**2 * 0.6) * 30 + swirl * 0.3) * 1.5 + 0.8
    rosetta = np.clip(fronds, 0, 1) * smoothstep(0.8, 0.7, np.hypot(x * (1.4 - y * 0.9), y))
    spiral = smoothstep(0, 0.9, np.sin(radius * 24 + np.arctan2(y, x) + swirl * 0.4) - radius**4)
    milk = canvas.select_by_variant((rosetta, heart_rings, spiral))
    crema = 0.5 - radius**5 * 0.36 + swirl * 0.035 + milk * 0.55
    gradient = ("#2b1204", "#8a4a1a", "#c98a45", "#efd5ab", "#fffaf0")
    canvas.paste_sprite(sprites.create_sprite(crema, gradient, (1 - radius) * 90), center)


def _create_fruit(
    canvas: Canvas, gradient: Gradient, diameter_px: int, gloss: float
) -> Image.Image:
    rng = canvas.rng
    sphere = sprites.create_sphere(rng, diameter_px, gradient, gloss, roughness=0.03)
    x, y = create_grid(sphere.size, -1, 1)
    calyx_distance = np.hypot(x - rng.uniform(-0.8, 0.8), y - rng.uniform(-0.8, 0.8))
    fruit = sprites.shade_sprite(
        sphere, "#1f2408", 1.6 * np.exp(-calyx_distance * diameter_px / 14)
    )
    fruit = sprites.scale_sprite(fruit, diameter_px * rng.uniform(0.86, 1), rng.uniform(0.95, 1.1))
    return sprites.add_drop_shadow(fruit, diameter_px // 10)


def _paint_table(canvas: Canvas) -> None:
    grain = generate_noise(canvas.rng, canvas.size, (700, 16), persistence=0.8)
    plank = canvas.y * canvas.rng.uniform(3.5, 5.5) + 0.4
    gaps = np.exp(-np.abs(plank % 1 - 0.5) * 70)
    brightness = grain * 0.08 + (0.75 + np.sin(np.round(plank) * 5) * 0.07 - gaps) - canvas.x * 0.25
    canvas.image = colorize_field(brightness, canvas.select_by_variant(WOOD_GRADIENTS))


def _create_dish(diameter_px: int, color: str) -> Image.Image:
    x, y = create_grid((diameter_px, diameter_px), -1, 1)
    radius = np.hypot(x, y)
    wall_slope = smoothstep(0.5, 0.92, radius) - smoothstep(0.91, 0.99, radius) * 2
    rim = np.exp(-np.square((radius - 0.95) / 0.014))
    brightness = 0.5 + wall_slope * (x * 0.6 + y * 0.8) * 0.28 + rim * 0.35
    gradient = (mix_colors((color, "#0a0a14"), 0.6), color, mix_colors((color, "#fff"), 0.75))
    dish = sprites.create_sprite(brightness, gradient, (1 - radius) * diameter_px / 3)
    return sprites.add_drop_shadow(dish, 26)
