"""The family's cameras."""

from dataclasses import dataclass
from random import Random

from dev.fake_plex.library import CameraDetails
from dev.scenes.pictures import Scene

NIGHT_SCENES = (Scene.AURORA, Scene.CITY, Scene.FIREWORKS, Scene.STARS)


@dataclass(frozen=True)
class Camera:
    file_prefix: str
    make: str
    model: str
    lens: str
    apertures: tuple[str, ...]

    def create_details(self, scene: Scene, rng: Random) -> CameraDetails:
        is_night = scene in NIGHT_SCENES
        return CameraDetails(
            make=self.make,
            model=self.model,
            lens=self.lens,
            aperture=rng.choice(self.apertures),
            exposure=rng.choice(("1/2", "1/4", "1/8") if is_night else ("1/125", "1/320", "1/800")),
            iso=rng.choice((1600, 3200, 6400) if is_night else (100, 200, 400)),
        )


PHONE = Camera("IMG_", "Apple", "iPhone 13", "iPhone 13 back camera 5.1mm f/1.6", ("f/1.6",))
MIRRORLESS = Camera("DSCF", "FUJIFILM", "X-T1", "XF18-55mmF2.8-4 R LM OIS", ("f/4", "f/5.6", "f/8"))
COMPACT = Camera("DSC0", "Sony", "DSC-RX100M3", "24-70mm F1.8-2.8", ("f/2.8", "f/4", "f/5.6"))
