"""The libraries "Scanned slides", "Summers at the lake" and "Garden"."""

from dataclasses import replace
from datetime import date
from pathlib import Path
from random import Random

from dev.demo.cameras import COMPACT
from dev.demo.captions import TAGS
from dev.demo.folders import FolderSpec, generate_capture_times, populate_folder
from dev.demo.items import ItemFactory, generate_scene_sequence
from dev.demo.media.manifest import SLIDE_SCENES
from dev.fake_plex.library import Library
from dev.scenes.pictures import Scene

SLIDE_YEARS = (1964, 1967, 1969, 1972, 1975, 1978, 1981, 1984, 1987)
SLIDES_PER_YEAR = 8

LAKE_FOLDERS = (
    FolderSpec(
        path="The cabin",
        scenes=(Scene.LAKE, Scene.FOREST, Scene.STARS, Scene.COFFEE, Scene.SUNSET, Scene.MEADOW),
        cover_title="View from the porch",
        cover_variant=2,
        years_ago=(1, 2, 3),
        start=(7, 20),
        items_per_year=20,
        tags=("lake",),
    ),
    FolderSpec(
        path="Sailing",
        scenes=(Scene.COAST, Scene.LAKE, Scene.SUNSET, Scene.PEBBLES, Scene.RIDGES),
        cover_title="Race day",
        cover_variant=2,
        years_ago=(1, 2),
        start=(8, 3),
        items_per_year=18,
        tags=("lake",),
    ),
    FolderSpec(
        path="Hikes",
        scenes=(Scene.FOREST, Scene.PEAKS, Scene.RIDGES, Scene.LAKE, Scene.MEADOW, Scene.FLOWER),
        cover_title="The north trail",
        years_ago=(2, 4),
        start=(8, 14),
        items_per_year=12,
    ),
)
GARDEN_FOLDERS = (
    FolderSpec(
        path="Borders",
        scenes=(
            Scene.FLOWER,
            Scene.MEADOW,
            Scene.CHERRY_BLOSSOM,
            Scene.FLOWER_FIELD,
            Scene.PEBBLES,
        ),
        cover_title="Cosmos by the shed",
        cover_variant=2,
        years_ago=(1, 2),
        start=(5, 20),
        items_per_year=14,
        camera=COMPACT,
    ),
    FolderSpec(
        path="Harvest",
        scenes=(Scene.FRUIT, Scene.FLOWER, Scene.LEAVES, Scene.AUTUMN, Scene.MEADOW),
        cover_title="Tomato glut",
        cover_variant=1,
        years_ago=(1, 2),
        start=(9, 24),
        items_per_year=10,
        camera=COMPACT,
    ),
)


def build_scanned_slides(media_directory: Path) -> Library:
    library = Library("Scanned slides")
    factory = ItemFactory(media_directory)
    rng = Random(library.title)
    scenes = generate_scene_sequence(SLIDE_SCENES, rng)
    for year in SLIDE_YEARS:
        folder = library.add_folder(f"{year // 10}0s")
        capture_times = generate_capture_times(date(year, 8, 9), SLIDES_PER_YEAR, rng)
        for number, taken_at in enumerate(capture_times, start=1):
            picture = factory.get_least_recent_picture(next(scenes))
            slide = replace(
                factory.create_photo(picture, COMPACT, taken_at),
                source=media_directory / picture.faded_file_name,
                file_name=f"{year} slide {number:02}.jpg",
                tags=TAGS[picture.scene],
                camera=None,
            )
            folder.add(slide)
    return library


def build_summers_at_the_lake(media_directory: Path, today: date) -> Library:
    library = Library("Summers at the lake")
    factory = ItemFactory(media_directory)
    for spec in LAKE_FOLDERS:
        populate_folder(library, spec, factory, today)
    return library


def build_garden(media_directory: Path, today: date) -> Library:
    library = Library("Garden", allows_downloads=False)
    factory = ItemFactory(media_directory)
    for spec in GARDEN_FOLDERS:
        populate_folder(library, spec, factory, today)
    return library
