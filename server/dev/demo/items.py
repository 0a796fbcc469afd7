"""Creates library items from the generated files."""

import itertools
from collections import deque
from collections.abc import Iterator, Sequence
from datetime import datetime
from pathlib import Path
from random import Random

from dev.demo.cameras import Camera
from dev.demo.media.manifest import POOL, ClipSpec, PictureSpec
from dev.fake_plex.library import Clip, Photo
from dev.scenes.clips import CLIP_SIZE
from dev.scenes.pictures import Scene

# In a three-column grid, the tile above is three items back.
NEIGHBOR_DISTANCE = 3
FIRST_FILE_NUMBER = 2001


def generate_scene_sequence(scenes: Sequence[Scene], rng: Random) -> Iterator[Scene]:
    """Yield `scenes[0]`, then random `scenes` that never repeat within `NEIGHBOR_DISTANCE`."""
    recent = deque([scenes[0]], maxlen=NEIGHBOR_DISTANCE)
    while True:
        yield recent[-1]
        recent.append(rng.choice([scene for scene in scenes if scene not in recent]))


def get_scene(item: Photo | Clip) -> Scene:
    """Return the scene of an item whose source is named by a `PictureSpec` or a `ClipSpec`."""
    return Scene(item.source.name.partition("-")[0])


class ItemFactory:
    """Creates the items of one library, with consecutive file numbers."""

    def __init__(self, media_directory: Path) -> None:
        self.media_directory = media_directory
        self._rng = Random(0)
        self._file_numbers = itertools.count(FIRST_FILE_NUMBER)
        self._picture_queues = {scene: deque(pictures) for scene, pictures in POOL.items()}

    def get_least_recent_picture(self, scene: Scene) -> PictureSpec:
        return self._picture_queues[scene][0]

    def create_photo(self, spec: PictureSpec, camera: Camera, taken_at: datetime | None) -> Photo:
        queue = self._picture_queues[spec.scene]
        if spec in queue:
            queue.remove(spec)
            queue.append(spec)
        return Photo(
            source=self.media_directory / spec.file_name,
            file_name=f"{camera.file_prefix}{next(self._file_numbers)}.jpg",
            width=spec.size[0],
            height=spec.size[1],
            taken_at=taken_at,
            camera=camera.create_details(spec.scene, self._rng),
        )

    def create_clip(self, spec: ClipSpec, camera: Camera, taken_at: datetime) -> Clip:
        return Clip(
            source=self.media_directory / spec.file_name,
            thumbnail_source=self.media_directory / spec.poster.file_name,
            file_name=f"{camera.file_prefix}{next(self._file_numbers)}.{spec.format.extension}",
            width=CLIP_SIZE[0],
            height=CLIP_SIZE[1],
            taken_at=taken_at,
            duration_ms=spec.duration_s * 1000,
            container=spec.format.container,
            video_codec=spec.format.video_codec,
            audio_codec=spec.format.audio_codec,
        )
