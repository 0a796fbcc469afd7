from typing import Literal

from pydantic import Field

from safelight.plex.media_paths import IMAGE_PATH_PATTERN, THUMB_PATH_PATTERN
from safelight.schemas import ApiModel, Identifier

# Few distinct sizes let Plex's conversion cache serve every device.
WIDTH_STEPS = (120, 240, 360, 480, 720, 1080, 1440, 2160, 2880, 4096)
MAX_HEIGHT = 8192
MAX_PIXEL_COUNT = 4096 * 6144  # Android refuses to draw a bitmap of more than 100 MiB.


class ImageQuery(ApiModel):
    path: str = Field(
        pattern=f"^{IMAGE_PATH_PATTERN}$",
        description="An item's `thumbPath`, or a photo's `partPath`.",
    )
    width: int = Field(
        alias="w",
        ge=1,
        le=WIDTH_STEPS[-1],
        description="The width in pixels, rounded up to one of "
        f"{', '.join(map(str, WIDTH_STEPS))}. A `thumbPath` covers a square of that size. "
        f"A `partPath` is that wide, at most {MAX_HEIGHT} high and at most {MAX_PIXEL_COUNT} "
        "pixels in all. No image is enlarged.",
    )
    thumb_path: str | None = Field(
        default=None,
        pattern=f"^{THUMB_PATH_PATTERN}$",
        description="The fallback for a `partPath` that Plex cannot convert.",
    )
    server_id: Identifier


class PlaybackQuery(ApiModel):
    """What the app reports of its device and network."""

    platform: Literal["ios", "android"]
    supports_hevc: bool = False
    metered: bool = Field(default=False, description="True on a cellular or low-data network.")
    force_hls: bool = Field(default=False, description="True after direct play has failed.")


class Playback(ApiModel):
    """Each URL is a path to append to the API's base URL, and needs the `Authorization` header."""

    kind: Literal["direct", "hls"]
    url: str
    transcode_id: str | None = Field(
        description="For HLS: the `transcodeId` of the ping and stop routes. Otherwise null."
    )
