"""Seeded libraries of any size, whose items share a few photos."""

import random
import time
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import date
from itertools import repeat
from typing import Literal, Self

from pydantic import Field, model_validator

from dev.fake_plex.catalog.table import ItemTable, to_timestamp
from dev.fake_plex.library import Photo
from dev.fake_plex.models import ControlModel

MAX_ITEM_COUNT = 1_000_000
NOON_SECONDS = 12 * 3600
EVENT_SIZES = range(10, 400)
EVENT_TITLES = ("Birthday", "Beach", "Hike", "Garden", "City trip", "Picnic", "Snow", "Wedding")
TAG_SETS = ((),) * 6 + (("family",), ("outdoors",), ("travel",), ("family", "travel"))


class SyntheticLibrary(ControlModel):
    """The parameters of a library. Its photos are `IMG_0000001` onward, oldest first.

    Attributes:
        shape: `tree` has event folders inside year folders. `flat` has the one folder
            "All photos". `wide` has `folder_count` subfolders inside "Albums".
        single_date: The date of every photo, in place of `first_year` to `last_year`.
    """

    title: str
    item_count: int = Field(ge=0, le=MAX_ITEM_COUNT)
    seed: int = 1
    shape: Literal["tree", "flat", "wide"] = "tree"
    folder_count: int = Field(default=10_000, ge=1, le=MAX_ITEM_COUNT)
    first_year: int = Field(default=2005, ge=1800, le=2200)
    last_year: int = Field(default=2024, ge=1800, le=2200)
    single_date: date | None = None
    corrupt_fraction: float = Field(default=0, ge=0, le=1)

    @model_validator(mode="after")
    def validate_years(self) -> Self:
        if self.first_year > self.last_year:
            raise ValueError(f"first_year {self.first_year} is after last_year {self.last_year}")
        return self


@dataclass(frozen=True)
class PhotoPool:
    """The files behind generated items."""

    photos: Sequence[Photo]
    corrupt_photo: Photo


def build_synthetic_table(library: SyntheticLibrary, pool: PhotoPool) -> ItemTable:
    """Build and index the table. A million items take a few seconds."""
    generator = random.Random(library.seed)
    table = ItemTable()
    variants = [[replace(photo, tags=tags) for tags in TAG_SETS] for photo in pool.photos]
    timestamps = _generate_timestamps(library, generator)
    parent_rows = _generate_parent_rows(library, table, timestamps, generator)
    for index, (timestamp, parent_row) in enumerate(zip(timestamps, parent_rows, strict=True)):
        is_corrupt = generator.random() < library.corrupt_fraction
        photo = generator.choice(variants[index % len(variants)])
        node = pool.corrupt_photo if is_corrupt else photo
        table.add_row(node, parent_row, f"IMG_{index + 1:07d}", timestamp)
    table.get_index()
    return table


def _generate_timestamps(library: SyntheticLibrary, generator: random.Random) -> list[int]:
    if library.single_date:
        return [to_timestamp(library.single_date) + NOON_SECONDS] * library.item_count
    start = to_timestamp(date(library.first_year, 1, 1))
    end = to_timestamp(date(library.last_year + 1, 1, 1))
    return sorted(generator.choices(range(start, end), k=library.item_count))


def _generate_parent_rows(
    library: SyntheticLibrary, table: ItemTable, timestamps: list[int], generator: random.Random
) -> Iterator[int]:
    """Yield the folder of each photo, adding the folders to `table`."""
    if library.shape == "flat":
        yield from repeat(table.add_folder("All photos"), library.item_count)
    elif library.shape == "wide":
        numbers = range(1, library.folder_count + 1)
        folder_rows = [table.add_folder(f"Albums/Album {number}") for number in numbers]
        for index in range(library.item_count):
            yield folder_rows[index * library.folder_count // library.item_count]
    else:
        index = 0
        while index < library.item_count:
            size = min(generator.choice(EVENT_SIZES), library.item_count - index)
            prefix = time.strftime("%Y/%Y-%m-%d", time.gmtime(timestamps[index]))
            yield from repeat(table.add_folder(f"{prefix} {generator.choice(EVENT_TITLES)}"), size)
            index += size
