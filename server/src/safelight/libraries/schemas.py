import datetime as dt
from typing import Literal, Self

from pydantic import BaseModel, Field, model_validator

from safelight.items.schemas import MediaItem
from safelight.schemas import ApiModel, PlexKey

MAX_PAGE_SIZE = 100
MAX_OFFSET = 100_000_000


class PageQuery(BaseModel):
    """Selects a list and a page of it."""

    view: Literal["folder", "timeline"] = Field(
        default="folder",
        description="`timeline` lists the photos and clips of the whole library, newest first and "
        "undated last. `year`, `date`, `tag` and `playlist` each imply it and filter it.",
    )
    parent: PlexKey | None = Field(
        default=None, description="A folder's `ratingKey`. Omit it for the top level."
    )
    order: Literal["asc", "desc"] = Field(
        default="asc", description="The order of names in a folder. Other lists ignore it."
    )
    year: int | None = Field(default=None, ge=dt.MINYEAR, le=dt.MAXYEAR)
    date: dt.date | None = None
    tag: PlexKey | None = None
    playlist: PlexKey | None = None
    start: int = Field(default=0, ge=0, le=MAX_OFFSET)
    size: int = Field(default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)

    @property
    def is_timeline(self) -> bool:
        return self.view == "timeline" or any((self.year, self.date, self.tag, self.playlist))

    @model_validator(mode="before")
    @classmethod
    def drop_empty_parameters(cls, parameters: dict[str, object]) -> dict[str, object]:
        return {name: value for name, value in parameters.items() if value != ""}

    @model_validator(mode="after")
    def check_single_filter(self) -> Self:
        filters = (self.parent, self.year, self.date, self.tag, self.playlist)
        if sum(value is not None for value in filters) > 1:
            raise ValueError("at most one of parent, year, date, tag and playlist may be given")
        if self.parent and self.is_timeline:
            raise ValueError("parent cannot be combined with view=timeline")
        return self


class ItemPage(ApiModel):
    total: int = Field(description="The length of the whole list, folders included.")
    folder_count: int = Field(description="The list's first `folderCount` items are folders.")
    revision: str = Field(
        description="The same for every list of a library. When it changes, offsets and counts "
        "that were read earlier are stale."
    )
    items: list[MediaItem]


class YearCount(ApiModel):
    year: int | None = Field(description="Null counts the undated items.")
    count: int


class MonthCount(ApiModel):
    year: int | None = Field(description="Null counts the undated items.")
    month: int | None = Field(description="1 to 12. Null counts the undated items.")
    count: int


class OnThisDayEntry(ApiModel):
    date: dt.date
    count: int
    cover: MediaItem


class Collection(ApiModel):
    kind: Literal["folder", "tag", "playlist"]
    key: str = Field(description="The `parent`, `tag` or `playlist` parameter that lists it.")
    title: str
    thumb_path: str | None


class SearchResults(ApiModel):
    photos: list[MediaItem]
    clips: list[MediaItem]
    collections: list[Collection]
    truncated: bool = Field(description="True when a group was cut off at 500 matches.")
