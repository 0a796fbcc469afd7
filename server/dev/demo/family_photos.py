"""The main demo library."""

from dataclasses import replace
from datetime import date, datetime, time, timedelta
from pathlib import Path
from random import Random

from dev.demo.camera_roll import add_camera_roll
from dev.demo.cameras import COMPACT, PHONE
from dev.demo.captions import TAGS
from dev.demo.family_folders import FAMILY_FOLDERS
from dev.demo.folders import generate_capture_times, populate_folder
from dev.demo.items import ItemFactory, generate_scene_sequence, get_scene
from dev.demo.media.manifest import (
    LONG_CLIP,
    PANORAMAS,
    POOL,
    SHORT_CLIPS,
    SLIDE_SCENES,
    ClipSpec,
    PictureSpec,
)
from dev.demo.unsorted import add_unsorted_folder
from dev.fake_plex.library import Clip, Library, Photo
from dev.scenes.pictures import Scene

# Newest first, `TOP_LEVEL_INTERVAL_DAYS` apart.
TOP_LEVEL_ITEMS: dict[str, PictureSpec | ClipSpec] = {
    "Sunday at the lake": POOL[Scene.LAKE][7],
    "Afternoon at the café": POOL[Scene.COFFEE][1],
    "Sunset sail": LONG_CLIP,
    "Poppies by the lane": POOL[Scene.MEADOW][0],
    "Beach walk": POOL[Scene.BEACH][3],
    "Tall pines": POOL[Scene.FOREST][4],
    "Hills panorama": PANORAMAS[Scene.RIDGES],
    "Balloons over the valley": SHORT_CLIPS[Scene.BALLOONS],
    "Maya & Theo's sunflower": POOL[Scene.FLOWER][3],
    (
        "The night we drove out past the last street light, lay on the roof of the car with a "
        "flask of cocoa and counted eleven shooting stars before anyone fell asleep"
    ): POOL[Scene.STARS][0],
    "Tulip rows": POOL[Scene.FLOWER_FIELD][0],
    "Harbor lights": POOL[Scene.CITY][0],
}
TOP_LEVEL_INTERVAL_DAYS = 9
TRIP_PANORAMAS = (
    ("Trips/Lake District", "Derwentwater panorama", Scene.LAKE),
    ("Trips/Dolomites", "Summit panorama", Scene.PEAKS),
)
# 4 and 8 give 29 February its anniversaries too.
ANNIVERSARY_YEARS_AGO = (8, 6, 4, 3, 1)
ANNIVERSARY_SCENES = (*SLIDE_SCENES, Scene.BEACH, Scene.RIDGES, Scene.FLOWER, Scene.CITY)
ANNIVERSARY_PHOTOS_PER_DAY = 3


def build_family_photos(media_directory: Path, today: date) -> Library:
    library = Library("Family Photos")
    factory = ItemFactory(media_directory)
    for spec in FAMILY_FOLDERS:
        populate_folder(library, spec, factory, today)
    _add_trip_panoramas(library, factory)
    _add_anniversaries(library, factory, today)
    _add_top_level_items(library, factory, today)
    add_camera_roll(library, factory, today)
    add_unsorted_folder(library, factory, today)
    _add_playlists(library)
    return library


def _add_trip_panoramas(library: Library, factory: ItemFactory) -> None:
    for path, title, scene in TRIP_PANORAMAS:
        folder = library.add_folder(path)
        taken_at = max(item.taken_at for item in folder.files if item.taken_at) + timedelta(hours=1)
        panorama = factory.create_photo(PANORAMAS[scene], PHONE, taken_at)
        folder.add(replace(panorama, title=title, tags=(*TAGS[scene], "panorama")))


def _add_anniversaries(library: Library, factory: ItemFactory, today: date) -> None:
    """Date photos on `today` in earlier years, and a day either side for other time zones."""
    folder = library.add_folder("Days out/Family traditions")
    rng = Random(folder.title)
    scenes = generate_scene_sequence(ANNIVERSARY_SCENES, rng)
    for years_ago in ANNIVERSARY_YEARS_AGO:
        month_start = date(today.year - years_ago, today.month, 1)
        for day_offset in (-1, 0, 1):
            day = month_start + timedelta(days=today.day - 1 + day_offset)
            for taken_at in generate_capture_times(day, ANNIVERSARY_PHOTOS_PER_DAY, rng):
                picture = factory.get_least_recent_picture(next(scenes))
                photo = factory.create_photo(picture, COMPACT, taken_at)
                folder.add(replace(photo, tags=TAGS[picture.scene]))


def _add_top_level_items(library: Library, factory: ItemFactory, today: date) -> None:
    taken_at = datetime.combine(today - timedelta(days=2), time(16, 20))
    for title, spec in TOP_LEVEL_ITEMS.items():
        item: Photo | Clip
        if isinstance(spec, ClipSpec):
            item = factory.create_clip(spec, PHONE, taken_at)
        else:
            item = factory.create_photo(spec, PHONE, taken_at)
        library.add(replace(item, title=title, tags=TAGS[get_scene(item)]))
        taken_at -= timedelta(days=TOP_LEVEL_INTERVAL_DAYS, minutes=17)


def _add_playlists(library: Library) -> None:
    titled_items = [item for item in library.folders["Trips"].walk_files() if item.title]
    library.add_playlist("Best of our trips", titled_items[::5][:36])
    library.add_playlist("Beach favorites", library.folders["Beach days"].files[-24:])
