"""Builds the demo libraries and the picture pool."""

import itertools
from dataclasses import dataclass
from datetime import date, datetime
from pathlib import Path

from dev.demo.cache import prepare_media_directory
from dev.demo.family_photos import build_family_photos
from dev.demo.media.manifest import POOL
from dev.demo.small_libraries import build_garden, build_scanned_slides, build_summers_at_the_lake
from dev.fake_plex.library import Library

# Too few scenes have higher variants to keep pictures of one scene apart.
POOL_VARIANT_COUNT = 8


@dataclass(frozen=True)
class DemoLibraries:
    family_photos: Library
    scanned_slides: Library
    summers_at_the_lake: Library
    garden: Library


@dataclass(frozen=True)
class Picture:
    path: Path
    width: int
    height: int
    size_bytes: int


def build_demo_libraries(cache_directory: Path, today: date | None = None) -> DemoLibraries:
    """Return the libraries, with every item dated before `today` (default: the local date)."""
    today = today or datetime.now().astimezone().date()
    media_directory = prepare_media_directory(cache_directory)
    return DemoLibraries(
        family_photos=build_family_photos(media_directory, today),
        scanned_slides=build_scanned_slides(media_directory),
        summers_at_the_lake=build_summers_at_the_lake(media_directory, today),
        garden=build_garden(media_directory, today),
    )


def build_picture_pool(cache_directory: Path) -> list[Picture]:
    """Return upright JPEGs, ordered so that adjacent ones show different scenes."""
    media_directory = prepare_media_directory(cache_directory)
    specs = itertools.chain.from_iterable(specs[:POOL_VARIANT_COUNT] for specs in POOL.values())
    pictures = []
    for spec in sorted(specs, key=lambda spec: spec.variant):
        path = media_directory / spec.file_name
        pictures.append(Picture(path, *spec.size, path.stat().st_size))
    return pictures
