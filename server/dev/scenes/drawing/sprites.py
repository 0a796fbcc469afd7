"""RGBA cut-outs: construction, transforms and shadows."""

import numpy as np
from numpy.random import Generator
from PIL import Image, ImageFilter, ImageOps

from dev.scenes.drawing.fields import Field, Gradient, colorize_field, convert_to_mask, create_grid
from dev.scenes.drawing.noise import generate_noise


def create_sprite(brightness: Field, gradient: Gradient, opacity: Field) -> Image.Image:
    sprite = colorize_field(brightness, gradient)
    sprite.putalpha(convert_to_mask(opacity))
    return sprite


def scale_sprite(sprite: Image.Image, height_px: float, stretch: float = 1) -> Image.Image:
    width_px = sprite.width * height_px / sprite.height * stretch
    size = (max(1, round(width_px)), max(1, round(height_px)))
    return sprite.resize(size, Image.Resampling.BILINEAR)


def rotate_sprite(sprite: Image.Image, degrees: float) -> Image.Image:
    return sprite.rotate(degrees, Image.Resampling.BILINEAR, expand=True)


def shade_sprite(sprite: Image.Image, color: str, opacity: Field) -> Image.Image:
    """Paint `color` over `sprite` and keep its outline."""
    shaded = sprite.convert("RGB")
    shaded.paste(color, mask=convert_to_mask(opacity).resize(sprite.size))
    shaded.putalpha(sprite.getchannel("A"))
    return shaded


def add_drop_shadow(sprite: Image.Image, radius_px: int, opacity: float = 0.6) -> Image.Image:
    """Pad `sprite` evenly and put a soft shadow below it and to its right."""
    padded = ImageOps.expand(sprite, radius_px * 3)
    outline = padded.getchannel("A").rotate(0, translate=(radius_px * 2 // 3, radius_px))
    blurred = outline.reduce(3).filter(ImageFilter.GaussianBlur(radius_px / 3))
    alpha = blurred.point([int(value * opacity) for value in range(256)])
    shadow = Image.new("RGBA", padded.size, "#0c0604")
    shadow.putalpha(alpha.resize(padded.size, Image.Resampling.BILINEAR))
    return Image.alpha_composite(shadow, padded)


def create_sphere(
    rng: Generator, diameter_px: int, gradient: Gradient, gloss: float, roughness: float = 0
) -> Image.Image:
    """Return a sphere lit from the top left; `gradient` runs from its shadow to its lit side."""
    size = (diameter_px, diameter_px)
    x, y = create_grid(size, -1, 1)
    radius = np.hypot(x, y)
    z = np.sqrt(np.maximum(1 - radius**2, 0))
    texture = generate_noise(rng, size, (50, 50), persistence=1.05) * roughness
    diffuse = np.maximum(z * 0.7 - x * 0.42 - y * 0.56, 0)
    bounce = np.maximum(x * 0.5 + y * 0.8, 0) ** 3 * 0.25
    brightness = 0.1 + diffuse * 0.8 + bounce + texture
    sphere = create_sprite(brightness, gradient, (1 - radius) * diameter_px / 3)
    highlight = np.exp(-((x + 0.3) ** 2 + (y + 0.4) ** 2) * (8 + 50 * gloss))
    return shade_sprite(sphere, "#fffdf6", highlight * (gloss * 1.2 + texture * 3))
