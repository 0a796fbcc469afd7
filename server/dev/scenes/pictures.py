"""The catalog of scenes, and the rendering of one picture."""

import zlib
from collections.abc import Callable
from enum import StrEnum, auto

from PIL import Image

from dev.scenes.drawing.canvas import Canvas
from dev.scenes.drawing.fields import Size
from dev.scenes.drawing.lens import add_vignette_and_grain
from dev.scenes.subjects import (
    autumn,
    balloons,
    beaches,
    celebrations,
    city,
    countryside,
    desert,
    flowers,
    forests,
    mountains,
    night,
    sea,
    still_life,
)


class Scene(StrEnum):
    AURORA = auto()
    AUTUMN = auto()
    BALLOONS = auto()
    BAUBLES = auto()
    BEACH = auto()
    CANDLES = auto()
    CHERRY_BLOSSOM = auto()
    CITY = auto()
    COAST = auto()
    COFFEE = auto()
    DUNES = auto()
    FIREWORKS = auto()
    FLOWER = auto()
    FLOWER_FIELD = auto()
    FOREST = auto()
    FRUIT = auto()
    LAKE = auto()
    LEAVES = auto()
    MEADOW = auto()
    PARTY_BALLOONS = auto()
    PEAKS = auto()
    PEBBLES = auto()
    RIDGES = auto()
    SNOW = auto()
    STARS = auto()
    SUNSET = auto()


PAINTERS: dict[Scene, Callable[[Canvas], None]] = {
    Scene.AURORA: night.paint_aurora,
    Scene.AUTUMN: autumn.paint_autumn,
    Scene.BALLOONS: balloons.paint_balloons,
    Scene.BAUBLES: celebrations.paint_baubles,
    Scene.BEACH: beaches.paint_beach,
    Scene.CANDLES: celebrations.paint_candles,
    Scene.CHERRY_BLOSSOM: flowers.paint_cherry_blossom,
    Scene.CITY: city.paint_city,
    Scene.COAST: sea.paint_coast,
    Scene.COFFEE: still_life.paint_coffee,
    Scene.DUNES: desert.paint_dunes,
    Scene.FIREWORKS: city.paint_fireworks,
    Scene.FLOWER: flowers.paint_flower,
    Scene.FLOWER_FIELD: countryside.paint_flower_field,
    Scene.FOREST: forests.paint_forest,
    Scene.FRUIT: still_life.paint_fruit,
    Scene.LAKE: mountains.paint_lake,
    Scene.LEAVES: autumn.paint_leaves,
    Scene.MEADOW: countryside.paint_meadow,
    Scene.PARTY_BALLOONS: celebrations.paint_party_balloons,
    Scene.PEAKS: mountains.paint_peaks,
    Scene.PEBBLES: beaches.paint_pebbles,
    Scene.RIDGES: mountains.paint_ridges,
    Scene.SNOW: mountains.paint_snow,
    Scene.STARS: night.paint_stars,
    Scene.SUNSET: sea.paint_sunset,
}


def render_picture(scene: Scene, variant: int, size: Size) -> Image.Image:
    """Return the same picture for the same arguments. Scenes suit a short side of about 900 px."""
    canvas = Canvas(size, zlib.crc32(scene.encode()), variant)
    PAINTERS[scene](canvas)
    add_vignette_and_grain(canvas)
    return canvas.image
