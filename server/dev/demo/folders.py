"""Fills a folder from a short description of its contents."""

from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta
from random import Random

from dev.demo.cameras import MIRRORLESS, Camera
from dev.demo.captions import TAGS, TITLES
from dev.demo.items import ItemFactory, generate_scene_sequence
from dev.demo.media.manifest import POOL, SHORT_CLIPS
from dev.fake_plex.library import Clip, Library, Photo
from dev.scenes.pictures import Scene

ITEMS_PER_DAY = 12
# Of this many items of a scene that has a clip, one is the clip.
CLIP_INTERVAL = 10


@dataclass(frozen=True, kw_only=True)
class FolderSpec:
    """A folder with `items_per_year` items from `start` (month, day) of each of `years_ago`.

    The cover shows `scenes[0]`. A scene that is listed twice is twice as likely.
    """

    path: str
    scenes: Sequence[Scene]
    cover_title: str
    cover_variant: int = 0
    years_ago: Sequence[int]
    start: tuple[int, int]
    items_per_year: int
    tags: tuple[str, ...] = ()
    camera: Camera = MIRRORLESS


def generate_capture_times(first_day: date, count: int, rng: Random) -> Iterator[datetime]:
    """Yield `count` ascending daytime timestamps, `ITEMS_PER_DAY` a day."""
    for index in range(count):
        day, hour = divmod(index, ITEMS_PER_DAY)
        offset = timedelta(days=day, hours=hour, seconds=rng.randrange(3600))
        yield datetime.combine(first_day, time(8)) + offset


def populate_folder(library: Library, spec: FolderSpec, factory: ItemFactory, today: date) -> None:
    folder = library.add_folder(spec.path)
    rng = Random(spec.cover_title)
    capture_times = [
        taken_at
        for years_ago in sorted(spec.years_ago, reverse=True)
        for taken_at in generate_capture_times(
            date(today.year - years_ago, *spec.start), spec.items_per_year, rng
        )
    ]
    scene_counts: Counter[Scene] = Counter()
    scenes = generate_scene_sequence(spec.scenes, rng)
    for taken_at, scene in zip(capture_times, scenes, strict=False):
        item: Photo | Clip
        title = _get_title(scene, scene_counts[scene])
        if not folder.files:
            title = spec.cover_title
            item = factory.create_photo(POOL[scene][spec.cover_variant], spec.camera, taken_at)
        elif scene in SHORT_CLIPS and scene_counts[scene] % CLIP_INTERVAL == 1:
            item = factory.create_clip(SHORT_CLIPS[scene], spec.camera, taken_at)
        else:
            picture = factory.get_least_recent_picture(scene)
            item = factory.create_photo(picture, spec.camera, taken_at)
        folder.add(replace(item, title=title, tags=tuple(sorted({*spec.tags, *TAGS[scene]}))))
        scene_counts[scene] += 1


def _get_title(scene: Scene, occurrence: int) -> str | None:
    """Return a title for every second `occurrence` of `scene`, until each has been used once."""
    index, is_odd = divmod(occurrence, 2)
    return TITLES[scene][index] if is_odd and index < len(TITLES[scene]) else None
