"""The 1,000-item folder, whose dates run up to yesterday."""

import bisect
from collections import deque
from dataclasses import replace
from datetime import date, datetime, timedelta
from random import Random

from dev.demo.cameras import PHONE
from dev.demo.folders import generate_capture_times
from dev.demo.items import NEIGHBOR_DISTANCE, ItemFactory, get_scene
from dev.demo.media.manifest import POOL, SHORT_CLIPS
from dev.fake_plex.library import Clip, Library, Photo
from dev.scenes.pictures import Scene

ITEM_COUNT = 1000
CLIP_NUMBERS = range(35, ITEM_COUNT, 40)
COVER = POOL[Scene.SUNSET][0]
EXCLUDED_SCENES = (Scene.BAUBLES, Scene.CANDLES)
# A scene does not repeat within this many items, which is most of a phone's screen.
SCENE_REPEAT_DISTANCE = 9


def add_camera_roll(library: Library, factory: ItemFactory, today: date) -> None:
    """Add "Camera Roll", avoiding the scenes of the items in `library` with the nearest dates."""
    timeline = sorted(
        (item.taken_at, get_scene(item)) for item in library.walk_files() if item.taken_at
    )
    folder = library.add_folder("Camera Roll")
    rng = Random(folder.title)
    # One entry per picture, so that every picture is about equally frequent.
    photo_scenes = [scene for scene in POOL if scene not in EXCLUDED_SCENES for _ in POOL[scene]]
    recent: deque[Scene] = deque(maxlen=SCENE_REPEAT_DISTANCE)

    for number, taken_at in enumerate(_list_capture_times(today, rng), start=1):
        index = bisect.bisect(timeline, (taken_at,))
        neighbors = timeline[max(0, index - NEIGHBOR_DISTANCE) : index + NEIGHBOR_DISTANCE]
        avoided = [*recent, *(scene for _, scene in neighbors)]
        item: Photo | Clip
        if number == 1:
            item = factory.create_photo(COVER, PHONE, taken_at)
        elif number in CLIP_NUMBERS:
            scene = min(rng.sample(list(SHORT_CLIPS), len(SHORT_CLIPS)), key=avoided.count)
            item = factory.create_clip(SHORT_CLIPS[scene], PHONE, taken_at)
        else:
            scene = rng.choice([scene for scene in photo_scenes if scene not in avoided])
            item = factory.create_photo(factory.get_least_recent_picture(scene), PHONE, taken_at)
        folder.add(replace(item, file_name=f"IMG_{number:04}{item.source.suffix}"))
        recent.append(get_scene(item))


def _list_capture_times(today: date, rng: Random) -> list[datetime]:
    capture_times: list[datetime] = []
    day = today - timedelta(days=1)
    while len(capture_times) < ITEM_COUNT:
        capture_times.extend(generate_capture_times(day, rng.randint(2, 7), rng))
        day -= timedelta(days=rng.randint(1, 11))
    return sorted(capture_times[:ITEM_COUNT])
