from typing import Literal

from pydantic import Field

from safelight.schemas import ApiModel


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
