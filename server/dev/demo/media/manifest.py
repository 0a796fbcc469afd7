"""The names and properties of the generated files."""

from dataclasses import dataclass

from dev.scenes.clips import AVCHD_MTS, H264_MP4, MJPEG_MOV, MPEG4_AVI, ClipFormat
from dev.scenes.drawing.fields import Size
from dev.scenes.pictures import Scene

LANDSCAPE_SIZE = (1200, 900)
PORTRAIT_SIZE = (900, 1200)
PANORAMA_SIZE = (3600, 900)


@dataclass(frozen=True)
class PictureSpec:
    scene: Scene
    variant: int
    size: Size = LANDSCAPE_SIZE

    @property
    def file_name(self) -> str:
        return f"{self.scene}-{self.variant}.jpg"

    @property
    def faded_file_name(self) -> str:
        return f"faded-{self.file_name}"


@dataclass(frozen=True)
class ClipSpec:
    poster: PictureSpec
    duration_s: int
    format: ClipFormat = H264_MP4

    @property
    def file_name(self) -> str:
        return f"{self.poster.scene}-{self.poster.variant}.{self.format.extension}"


VARIANT_COUNTS = dict.fromkeys(Scene, 6) | {
    Scene.LAKE: 16,
    Scene.FLOWER: 16,
    Scene.SUNSET: 10,
    Scene.BEACH: 9,
    Scene.PEAKS: 8,
    Scene.LEAVES: 4,
    Scene.PARTY_BALLOONS: 3,
    Scene.PEBBLES: 3,
}
POOL = {
    scene: [
        PictureSpec(scene, variant, PORTRAIT_SIZE if variant % 5 == 4 else LANDSCAPE_SIZE)
        for variant in range(variant_count)
    ]
    for scene, variant_count in VARIANT_COUNTS.items()
}
# The pool's pictures of these scenes also have a faded copy.
SLIDE_SCENES = (
    Scene.LAKE,
    Scene.COAST,
    Scene.PEAKS,
    Scene.MEADOW,
    Scene.FOREST,
    Scene.SUNSET,
    Scene.SNOW,
    Scene.AUTUMN,
)

# Variants from 20 up are outside the pool, so that no other item shows the same picture.
PANORAMAS = {
    scene: PictureSpec(scene, 21, PANORAMA_SIZE)
    for scene in (Scene.LAKE, Scene.PEAKS, Scene.RIDGES)
}
SHORT_CLIPS = {
    clip.poster.scene: clip
    for clip in (
        ClipSpec(PictureSpec(Scene.BALLOONS, 28), 18),
        ClipSpec(PictureSpec(Scene.LAKE, 28), 24),
        ClipSpec(PictureSpec(Scene.BEACH, 27), 12),
        ClipSpec(PictureSpec(Scene.FIREWORKS, 28), 8),
        ClipSpec(PictureSpec(Scene.SNOW, 28), 6),
        ClipSpec(PictureSpec(Scene.CANDLES, 28), 4),
    )
}
LONG_CLIP = ClipSpec(PictureSpec(Scene.SUNSET, 25), 72)
AVI_CLIP = ClipSpec(PictureSpec(Scene.COAST, 30), 20, MPEG4_AVI)
MTS_CLIP = ClipSpec(PictureSpec(Scene.PEAKS, 30), 6, AVCHD_MTS)
MOV_CLIP = ClipSpec(PictureSpec(Scene.AUTUMN, 30), 4, MJPEG_MOV)
UNCONVERTIBLE_CLIP = ClipSpec(PictureSpec(Scene.FOREST, 30), 3, MPEG4_AVI)
CLIPS = (LONG_CLIP, *SHORT_CLIPS.values(), AVI_CLIP, MTS_CLIP, MOV_CLIP, UNCONVERTIBLE_CLIP)

# Each has a sky, which makes a wrong rotation obvious.
PICTURES_BY_ORIENTATION = {
    orientation: POOL[scene][0]
    for orientation, scene in enumerate(
        (
            *(Scene.BALLOONS, Scene.MEADOW, Scene.DUNES, Scene.CITY),
            *(Scene.PEAKS, Scene.FLOWER_FIELD, Scene.COAST, Scene.SNOW),
        ),
        start=1,
    )
}
HEIC_PICTURE = PictureSpec(Scene.FLOWER, 34)
TIFF_PICTURE = PictureSpec(Scene.DUNES, 31)
RAW_PICTURE = PictureSpec(Scene.LAKE, 31)

HEIC_FILE_NAME = "photo.heic"
TIFF_FILE_NAME = "photo.tiff"
RAW_FILE_NAME = "photo.raw"
CORRUPT_FILE_NAME = "corrupt.jpg"
GIF_FILE_NAME = "animation.gif"
GIF_SIZE = (400, 300)


def get_oriented_file_name(orientation: int) -> str:
    return f"orientation-{orientation}.jpg"
