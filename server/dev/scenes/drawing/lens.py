"""Optical and film effects."""

import numpy as np
from PIL import Image, ImageChops, ImageDraw, ImageEnhance, ImageFilter

from dev.scenes.drawing.canvas import Canvas, Point
from dev.scenes.drawing.fields import (
    Gradient,
    colorize_field,
    create_grid,
    create_ramp,
    mix_colors,
    sample_gradient,
)
from dev.scenes.drawing.noise import generate_noise, generate_profile

# What black, gray and white turn into as the dyes of a slide film decay.
FADED_FILM_CURVES = (
    ("#3a2320", "#b08c68", "#fbeccb"),
    ("#35202e", "#b3807e", "#fbe6d8"),
    ("#1f2d2e", "#94986f", "#f8f0cf"),
)


def paint_defocused_background(canvas: Canvas, gradient: Gradient) -> None:
    noise = generate_noise(canvas.rng, canvas.size, (380, 380), octave_count=3)
    canvas.image = colorize_field(noise * 0.16 + (0.75 - canvas.y * 0.5), gradient)


def add_bokeh(canvas: Canvas, colors: Gradient, count: int, diameter_px: int) -> None:
    light = Image.new("RGB", (canvas.width // 2, canvas.height // 2))
    for _ in range(count):
        diameter = int(diameter_px * canvas.rng.uniform(0.25, 0.6))
        x, y = canvas.select_point(margin=-0.05)
        left, top = int(x * light.width), int(y * light.height * 0.85)
        box = (left, top, left + diameter, top + diameter)
        color = mix_colors(("#000", canvas.select_random(colors)), canvas.rng.uniform(0.15, 0.8))
        disc = Image.new("RGB", (diameter, diameter))
        ImageDraw.Draw(disc).ellipse((0, 0, diameter - 1, diameter - 1), color)
        light.paste(ImageChops.screen(light.crop(box), disc), box)
    canvas.add_light(light.filter(ImageFilter.GaussianBlur(1.4)))


def add_sun_rays(canvas: Canvas, sun: Point, color: str) -> None:
    x, y = create_grid((canvas.width // 3, canvas.height // 3))
    profile = generate_profile(canvas.rng, 720, 26, 0.6)[0]
    angle = np.arctan2(x - sun[0], y - sun[1])
    rays = np.interp(angle, create_ramp(-np.pi, np.pi, len(profile)), profile)
    falloff = np.exp(-np.hypot(x - sun[0], y - sun[1]) * 2.6)
    canvas.add_light(colorize_field((0.55 + rays * 0.3) * falloff, ("#000", color)))


def add_bloom(canvas: Canvas, threshold: int, gain: float) -> None:
    """Let channel values above `threshold` (0 to 255) bleed into their surroundings."""
    curve = [min(255, int(max(0, value - threshold) * gain)) for value in range(256)]
    canvas.add_light(canvas.image.reduce(6).point(curve * 3).filter(ImageFilter.GaussianBlur(3)))


def add_vignette_and_grain(canvas: Canvas) -> None:
    grain = canvas.rng.random((canvas.height, canvas.width), dtype=np.float32) * 0.03
    vignette = np.square((canvas.x - 0.5) ** 2 + (canvas.y - 0.5) ** 2) * 0.7
    canvas.paint_layer("#05060c", vignette + grain)


def fade_colors(image: Image.Image, variant: int) -> Image.Image:
    curve = FADED_FILM_CURVES[variant % len(FADED_FILM_CURVES)]
    lookup_table = sample_gradient(curve, create_ramp(0, 1, 256)).T.ravel().tolist()
    return ImageEnhance.Color(image).enhance(0.7).point(lookup_table)
