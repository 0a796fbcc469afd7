"""The demo accounts and their servers."""

from dataclasses import dataclass
from pathlib import Path

from dev.demo import DemoLibraries, build_picture_pool
from dev.fake_plex.accounts import Account
from dev.fake_plex.library import Library, Photo
from dev.fake_plex.samples import create_corrupt_photo
from dev.fake_plex.service import FakePlex
from dev.fake_plex.synthetic import PhotoPool, SyntheticLibrary, build_synthetic_table

ACCOUNT_DESCRIPTIONS = {
    "demo": "Owns Home NAS and is a guest on Cottage",
    "guest": "Sees one shared library on Home NAS",
    "newcomer": "Has no server yet",
}


@dataclass(frozen=True)
class DemoContent:
    """`main_library` is the first library of Home NAS, and the one that `guest` sees."""

    libraries: DemoLibraries
    main_library: Library | SyntheticLibrary
    pool: PhotoPool


def build_photo_pool(cache_directory: Path) -> PhotoPool:
    photos = [
        Photo(source=picture.path, file_name="IMG.jpg", width=picture.width, height=picture.height)
        for picture in build_picture_pool(cache_directory)
    ]
    return PhotoPool(photos, create_corrupt_photo(cache_directory / "undecodable.jpg"))


async def add_demo_accounts(plex: FakePlex, content: DemoContent) -> None:
    for username, description in ACCOUNT_DESCRIPTIONS.items():
        plex.add_account(username, description)
    demo = plex.accounts["demo"]

    home = await plex.add_server("Home NAS", demo)
    if isinstance(content.main_library, Library):
        main_section = home.add_library(content.main_library)
    else:
        table = build_synthetic_table(content.main_library, content.pool)
        main_section = home.add_section(content.main_library.title, table)
    home.add_movie_library("Movies")
    home.add_library(content.libraries.scanned_slides)
    home.share_with(plex.accounts["guest"], [main_section.key])

    # This owner is not one of `plex.accounts`, so the sign-in page does not offer it.
    cottage = await plex.add_server("Cottage", Account(id=42, username="margaret"))
    cottage.add_library(content.libraries.summers_at_the_lake)
    cottage.add_library(content.libraries.garden)
    cottage.share_with(demo)

    laptop = await plex.add_server("Old laptop", demo)
    laptop.add_library(Library("Pictures"))
    await laptop.set_online(False)

    movie_box = await plex.add_server("Movie box", demo)
    movie_box.add_movie_library("Movies")
