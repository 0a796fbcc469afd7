"""The fields that are read from a media server's replies."""

import hashlib
from datetime import date
from typing import Annotated, Generic, Literal, TypeVar

from pydantic import (
    AliasPath,
    BaseModel,
    ConfigDict,
    Field,
    PositiveInt,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)
from pydantic.alias_generators import to_camel

from safelight.plex.media_paths import PART_PATH_PATTERN, THUMB_PATH_PATTERN
from safelight.schemas import PlexKey

MAX_STRING_LENGTH = 2048
TRANSPOSING_EXIF_ORIENTATIONS = {5, 6, 7, 8}

T = TypeVar("T")


def replace_invalid_with_none(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return None


Lenient = Annotated[T | None, WrapValidator(replace_invalid_with_none)]
"""None when malformed, so that one bad value does not fail the whole reply."""

ThumbPath = Annotated[str, StringConstraints(pattern=f"^{THUMB_PATH_PATTERN}$")]
PartPath = Annotated[str, StringConstraints(pattern=f"^{PART_PATH_PATTERN}$")]


class PlexModel(BaseModel):
    """Plex varies its scalar types (`3` or `"3"`; `true`, `1` or `"1"`), so they are coerced."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        coerce_numbers_to_str=True,
        frozen=True,
        str_max_length=MAX_STRING_LENGTH,
    )


class Part(PlexModel):
    key: Lenient[PartPath] = None
    file: Lenient[str] = None
    size: Lenient[PositiveInt] = None
    orientation: Lenient[int] = None


class Media(PlexModel):
    width: Lenient[PositiveInt] = None
    height: Lenient[PositiveInt] = None
    duration: Lenient[PositiveInt] = None
    bitrate: Lenient[PositiveInt] = None
    container: Lenient[str] = None
    video_codec: Lenient[str] = None
    audio_codec: Lenient[str] = None
    make: Lenient[str] = None
    model: Lenient[str] = None
    lens: Lenient[str] = None
    aperture: Lenient[str] = None
    exposure: Lenient[str] = None
    iso: Lenient[PositiveInt] = None


class Tag(PlexModel):
    id: Lenient[PlexKey] = None
    tag: str


class Item(PlexModel):
    """A row of a listing. It holds no array, so its size is bounded."""

    rating_key: PlexKey
    key: str
    type: str
    title: Lenient[str] = None
    parent_rating_key: Lenient[PlexKey] = None
    library_key: Lenient[PlexKey] = Field(default=None, alias="librarySectionID")
    originally_available_at: Lenient[date] = None
    duration: Lenient[PositiveInt] = None
    thumb: Lenient[ThumbPath] = None
    composite: Lenient[ThumbPath] = None
    # The first `Media` is the original. Later ones are optimized copies.
    media: Media = Field(default=Media(), validation_alias=AliasPath("Media", 0))
    part: Part = Field(default=Part(), validation_alias=AliasPath("Media", 0, "Part", 0))

    @property
    def kind(self) -> Literal["photo", "clip", "folder"] | None:
        """None for the items of other library types. Plex gives folders the type `photo`."""
        if self.type == "photoalbum" or (self.type == "photo" and self.key.endswith("/children")):
            return "folder"
        if self.type == "photo":
            return "photo"
        return "clip" if self.type == "clip" else None

    @property
    def upright_size(self) -> tuple[int | None, int | None]:
        """Width and height as displayed. Plex reports them before EXIF orientation."""
        if self.part.orientation in TRANSPOSING_EXIF_ORIENTATIONS:
            return self.media.height, self.media.width
        return self.media.width, self.media.height


class DetailedItem(Item):
    """An item that was requested by its rating key."""

    tags: tuple[Lenient[Tag], ...] = Field(default=(), alias="Tag")


class Section(PlexModel):
    """A library."""

    key: PlexKey
    type: str
    title: str = ""
    uuid: Lenient[str] = None
    allow_sync: bool = True
    refreshing: bool = False
    content_changed_at: Lenient[int] = None
    scanned_at: Lenient[int] = None

    @property
    def revision(self) -> str:
        counters = f"{self.uuid}:{self.content_changed_at}:{self.scanned_at}"
        return hashlib.sha256(counters.encode()).hexdigest()[:16]


class FilterValue(PlexModel):
    """A year or a tag that a library can be filtered by."""

    key: PlexKey
    title: str = ""


class Playlist(PlexModel):
    rating_key: PlexKey
    playlist_type: Literal["photo"]
    title: str = ""


def build_container_alias(name: str) -> AliasPath:
    return AliasPath("MediaContainer", name)


class Listing(PlexModel, Generic[T]):
    """A reply with rows. Plex omits empty arrays, and `totalSize` unless the reply is paged."""

    size: int = Field(validation_alias=build_container_alias("size"))
    total_size: int | None = Field(
        default=None, ge=0, validation_alias=build_container_alias("totalSize")
    )
    library_key: Lenient[PlexKey] = Field(
        default=None, validation_alias=build_container_alias("librarySectionID")
    )
    directory_rows: list[Lenient[T]] = Field(
        default=[], validation_alias=build_container_alias("Directory")
    )
    metadata_rows: list[Lenient[T]] = Field(
        default=[], validation_alias=build_container_alias("Metadata")
    )

    @property
    def rows(self) -> list[T | None]:
        """Every row, with None at the offset of a malformed one."""
        return self.directory_rows + self.metadata_rows

    @property
    def valid_rows(self) -> list[T]:
        return [row for row in self.rows if row is not None]


class Identity(PlexModel):
    machine_identifier: str = Field(validation_alias=build_container_alias("machineIdentifier"))


class TranscodeDecision(PlexModel):
    code: int = Field(validation_alias=build_container_alias("generalDecisionCode"))
