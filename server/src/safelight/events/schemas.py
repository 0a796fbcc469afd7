"""Events hold enumerated values only, so that no title, path or address can be sent."""

from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from safelight.errors import ErrorCode
from safelight.schemas import ApiModel

MAX_EVENTS_PER_BATCH = 100


class ScreenName(StrEnum):
    WELCOME = "Welcome"
    SERVER_PICKER = "ServerPicker"
    LIBRARY_PICKER = "LibraryPicker"
    FOLDERS = "Folders"
    FOLDER = "Folder"
    TIMELINE = "Timeline"
    SEARCH = "Search"
    COLLECTION = "Collection"
    FAVORITES = "Favorites"
    SETTINGS = "Settings"
    VIEWER = "Viewer"
    SLIDESHOW = "Slideshow"
    PRO = "Pro"


class AppErrorCode(StrEnum):
    """A failure that the app detects itself."""

    NETWORK_ERROR = auto()
    TIMEOUT = auto()
    IMAGE_FAILED = auto()
    PLAYBACK_FAILED = auto()
    SLIDE_SKIPPED = auto()
    SAVE_FAILED = auto()
    PURCHASE_FAILED = auto()
    RESTORE_FAILED = auto()
    STORAGE_FAILED = auto()
    RENDER_FAILED = auto()


class ScreenEvent(ApiModel, extra="forbid"):
    type: Literal["screen"]
    name: ScreenName


class ErrorEvent(ApiModel, extra="forbid"):
    type: Literal["error"]
    code: ErrorCode | AppErrorCode


class EventBatch(ApiModel, extra="forbid"):
    device_id: UUID = Field(description="Random, and unrelated to the account and the `clientId`.")
    events: list[Annotated[ScreenEvent | ErrorEvent, Field(discriminator="type")]] = Field(
        min_length=1, max_length=MAX_EVENTS_PER_BATCH
    )
