from datetime import date
from typing import Literal

from pydantic import Field

from safelight.schemas import ApiModel


class MediaItem(ApiModel):
    """A photo, clip or folder.

    A row that Plex sent malformed keeps its offset as a `photo` whose `ratingKey` is
    `placeholder-<offset>` and whose `thumbPath` and `partPath` are null.
    """

    rating_key: str
    library_key: str
    kind: Literal["photo", "clip", "folder"]
    title: str
    thumb_path: str | None
    part_path: str | None = Field(description="Ends in the extension of the original file.")
    width: int | None = Field(description="In pixels, after EXIF orientation.")
    height: int | None = Field(description="In pixels, after EXIF orientation.")
    taken_at: date | None = Field(description="The camera's calendar date, with no time zone.")
    year: int | None
    duration_ms: int | None
    parent_key: str | None = Field(description="The folder's `ratingKey`. Null at the top level.")


class Tag(ApiModel):
    key: str = Field(description="The `tag` parameter that lists the tagged items.")
    title: str


class Ancestor(ApiModel):
    rating_key: str
    title: str


class ItemDetail(MediaItem):
    tags: list[Tag]
    camera_make: str | None
    camera_model: str | None
    lens: str | None
    aperture: str | None = Field(examples=["f/1.8"])
    exposure: str | None = Field(examples=["1/60"])
    iso: int | None
    file_name: str | None = Field(description="With its extension and without a directory.")
    file_size: int | None = Field(description="In bytes.")
    ancestors: list[Ancestor] = Field(description="The enclosing folders, outermost first.")
