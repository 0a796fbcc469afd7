"""The "Unsorted" folder: unusual formats, broken files, undated items and an empty folder."""

from collections.abc import Iterator
from dataclasses import replace
from datetime import date, datetime
from random import Random

from dev.demo.cameras import COMPACT, MIRRORLESS
from dev.demo.folders import generate_capture_times
from dev.demo.items import ItemFactory
from dev.demo.media import manifest
from dev.demo.media.manifest import POOL
from dev.fake_plex.library import Folder, Library, Photo
from dev.scenes.pictures import Scene

YEARS_AGO = 6


def add_unsorted_folder(library: Library, factory: ItemFactory, today: date) -> None:
    folder = library.add_folder("Unsorted")
    times = generate_capture_times(date(today.year - YEARS_AGO, 4, 10), 100, Random(folder.title))
    cover = factory.create_photo(POOL[Scene.PEBBLES][0], COMPACT, next(times))
    folder.add(replace(cover, title="Wallpaper"))
    folder.add(
        Photo(
            source=factory.media_directory / manifest.GIF_FILE_NAME,
            file_name="Party invitation.gif",
            container="gif",
            width=manifest.GIF_SIZE[0],
            height=manifest.GIF_SIZE[1],
            taken_at=next(times),
        )
    )
    _add_legacy_clips(folder.add_folder("Camcorder"), factory, times)
    _add_oriented_photos(folder.add_folder("Old camera"), factory, times)
    _add_original_formats(folder.add_folder("Originals"), factory, times)
    _add_recovered_photos(folder.add_folder("Recovered"), factory, times)
    _add_undated_photos(folder.add_folder("Sent by Grandma"), factory)
    folder.add_folder("To print")


def _add_legacy_clips(folder: Folder, factory: ItemFactory, times: Iterator[datetime]) -> None:
    for title, spec, conversion_fails in (
        ("Boat trip", manifest.AVI_CLIP, False),
        ("Cable car", manifest.MTS_CLIP, False),
        ("Feeding the ducks", manifest.MOV_CLIP, False),
        ("Damaged tape", manifest.UNCONVERTIBLE_CLIP, True),
    ):
        clip = factory.create_clip(spec, COMPACT, next(times))
        folder.add(replace(clip, title=title, conversion_fails=conversion_fails))


def _add_oriented_photos(folder: Folder, factory: ItemFactory, times: Iterator[datetime]) -> None:
    for orientation, picture in manifest.PICTURES_BY_ORIENTATION.items():
        # Orientations 5 to 8 store the picture on its side.
        width, height = picture.size if orientation < 5 else picture.size[::-1]
        photo = replace(
            factory.create_photo(picture, COMPACT, next(times)),
            source=factory.media_directory / manifest.get_oriented_file_name(orientation),
            file_name=f"Road trip {orientation}.jpg",
            width=width,
            height=height,
            orientation=orientation,
        )
        folder.add(photo)


def _add_original_formats(folder: Folder, factory: ItemFactory, times: Iterator[datetime]) -> None:
    source_names = {
        "heic": manifest.HEIC_FILE_NAME,
        "raw": manifest.RAW_FILE_NAME,
        "tiff": manifest.TIFF_FILE_NAME,
    }

    def create_original(file_name: str, container: str, picture: manifest.PictureSpec) -> Photo:
        jpeg = factory.create_photo(picture, MIRRORLESS, next(times))
        return replace(
            jpeg,
            source=factory.media_directory / source_names[container],
            file_name=file_name,
            container=container,
            conversion_source=jpeg.source,
            thumbnail_source=jpeg.source,
        )

    folder.add(create_original("Cosmos.HEIC", "heic", manifest.HEIC_PICTURE))
    folder.add(create_original("Tarn at dawn.RAF", "raw", manifest.RAW_PICTURE))
    folder.add(create_original("Dune print.tif", "tiff", manifest.TIFF_PICTURE))
    for file_name, container, scene in (
        ("Pine wood.HEIC", "heic", Scene.FOREST),
        ("Harbor print.tif", "tiff", Scene.CITY),
    ):
        photo = create_original(file_name, container, POOL[scene][5])
        folder.add(replace(photo, conversion_fails=True, thumbnail_size=720))
    unreadable = create_original("Night sky.RAF", "raw", POOL[Scene.STARS][0])
    folder.add(replace(unreadable, conversion_fails=True, thumbnail_fails=True))


def _add_recovered_photos(folder: Folder, factory: ItemFactory, times: Iterator[datetime]) -> None:
    scenes = (Scene.LEAVES, Scene.BEACH, Scene.LAKE, Scene.SUNSET, Scene.FOREST)
    for number, scene in enumerate(scenes, start=1):
        photo = factory.create_photo(POOL[scene][1], COMPACT, next(times))
        if number == 3:
            photo = replace(photo, source=factory.media_directory / manifest.CORRUPT_FILE_NAME)
        folder.add(replace(photo, file_name=f"Recovered {number}.jpg"))


def _add_undated_photos(folder: Folder, factory: ItemFactory) -> None:
    scenes = (Scene.FLOWER, Scene.COAST, Scene.FRUIT, Scene.AUTUMN, Scene.SNOW, Scene.MEADOW)
    for number, scene in enumerate(scenes, start=1):
        photo = factory.create_photo(POOL[scene][3], COMPACT, taken_at=None)
        folder.add(replace(photo, file_name=f"From Grandma {number}.jpg", camera=None))
