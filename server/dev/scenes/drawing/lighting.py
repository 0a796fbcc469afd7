"""Palettes for the times of day."""

from dataclasses import dataclass

import numpy as np
from PIL import ImageColor

from dev.scenes.drawing.fields import Gradient


@dataclass(frozen=True)
class Lighting:
    sky: Gradient
    """From the zenith to the horizon."""
    clouds: Gradient
    """From the shaded side to the lit side."""
    illumination: Gradient
    """Multiplies surface colors, from full shadow to full sunlight."""
    haze: str
    sun_slope: float
    """Tangent of the sun's elevation."""

    @property
    def is_sun_low(self) -> bool:
        return self.sun_slope < 0.5

    def illuminate_gradient(self, gradient: Gradient) -> Gradient:
        """Return the colors of `gradient` as they appear in full sunlight."""
        sunlight = np.array(ImageColor.getrgb(self.illumination[-1])) / 255
        colors = np.array([ImageColor.getrgb(color) for color in gradient]) * sunlight
        return ["#" + color.tobytes().hex() for color in colors.astype(np.uint8)]


NOON = Lighting(
    sky=("#1257b8", "#3585dc", "#79b6ec", "#cfe6f5"),
    clouds=("#93a9c8", "#e4ebf5", "#ffffff"),
    illumination=("#42598c", "#c3c8d4", "#fffdf4"),
    haze="#9cc2e8",
    sun_slope=0.8,
)
MORNING = Lighting(
    sky=("#2a86c4", "#68b5de", "#b7dde8", "#fbf0d5"),
    clouds=("#9db1c6", "#f1ece6", "#fffdf4"),
    illumination=("#436287", "#cfc8b8", "#fff6da"),
    haze="#bcd9e4",
    sun_slope=0.55,
)
GOLDEN_HOUR = Lighting(
    sky=("#3a72ab", "#8fb0c4", "#f3d5a0", "#ffb656"),
    clouds=("#77708a", "#eeb487", "#fff0c4"),
    illumination=("#3a4670", "#dba173", "#ffe0a0"),
    haze="#eec595",
    sun_slope=0.35,
)
SUNSET = Lighting(
    sky=("#232c63", "#7a4a84", "#ec6a4c", "#ffbb47"),
    clouds=("#3c2a52", "#c9504f", "#ffb262"),
    illumination=("#2b2a55", "#b0605f", "#ffab6b"),
    haze="#c9756f",
    sun_slope=0.25,
)
DAWN = Lighting(
    sky=("#4d6fb8", "#9c97d2", "#f0b1c0", "#ffdfb8"),
    clouds=("#7f77ab", "#f0a5b4", "#ffe3d2"),
    illumination=("#464e8c", "#cb9cb4", "#ffd4c4"),
    haze="#cdb2d4",
    sun_slope=0.3,
)
AMBER = Lighting(
    sky=("#5a3a3c", "#b85a2c", "#f5921f", "#ffd35c"),
    clouds=("#40262c", "#b4501f", "#ffc25a"),
    illumination=("#35222e", "#ad5f35", "#ffb85c"),
    haze="#e8934a",
    sun_slope=0.25,
)
BLUE_HOUR = Lighting(
    sky=("#071740", "#14407f", "#3f7fb5", "#f2b98e"),
    clouds=("#15244d", "#46588f", "#d99a9c"),
    illumination=("#16244d", "#4c6099", "#a9b4de"),
    haze="#4a6ba3",
    sun_slope=0.3,
)

DAYLIGHT_CYCLE = (NOON, GOLDEN_HOUR, MORNING, DAWN, NOON, SUNSET, MORNING)
TWILIGHT_CYCLE = (SUNSET, GOLDEN_HOUR, DAWN, AMBER, BLUE_HOUR)
