"""The choice between direct play and HLS."""

import secrets
from dataclasses import dataclass
from urllib.parse import urlencode

from safelight.errors import ApiError, ErrorCode
from safelight.media.schemas import Playback, PlaybackQuery
from safelight.media.transcode_ids import TranscodeIdCodec
from safelight.plex.items import fetch_item
from safelight.plex.models import Media
from safelight.plex.server import PlexServer, PlexStatusError
from safelight.plex.streams import open_part
from safelight.plex.transcoder import Transcode, Transcoder, VideoQuality

RELAY_QUALITY = VideoQuality(720, "854x480")  # Plex caps the relay at 1 Mbit/s, audio included.
METERED_QUALITY = VideoQuality(3000, "1280x720")


@dataclass(frozen=True)
class PlayerFormats:
    containers: set[str]
    video_codecs: set[str]
    audio_codecs: set[str]


FORMATS_BY_PLATFORM = {
    "ios": PlayerFormats({"mp4", "m4v", "mov"}, {"h264"}, {"aac", "mp3"}),
    "android": PlayerFormats(
        {"mp4", "m4v", "mov", "mkv", "webm"},
        {"h264", "vp8", "vp9"},
        {"aac", "mp3", "opus", "vorbis"},
    ),
}


async def prepare_playback(
    server: PlexServer,
    rating_key: str,
    query: PlaybackQuery,
    transcode_ids: TranscodeIdCodec,
    account_uuid: str,
) -> Playback:
    clip = await fetch_item(server, rating_key)
    if clip.kind != "clip":
        raise ApiError(ErrorCode.INVALID_REQUEST, f"ratingKey must be a clip, got a {clip.kind}.")

    quality_limit = get_quality_limit(uses_relay=server.uses_relay, metered=query.metered)
    if (
        clip.part.key
        and can_play_directly(clip.media, query, quality_limit)
        and await _is_served_directly(server, clip.part.key)
    ):
        parameters = urlencode({"serverId": server.id, "path": clip.part.key})
        return Playback(kind="direct", url=f"/stream?{parameters}", transcode_id=None)

    transcode = Transcode(server.id, rating_key, secrets.token_hex(16), quality_limit)
    await Transcoder(server, transcode).request_decision()
    transcode_id = transcode_ids.encode_id(transcode, account_uuid)
    return Playback(
        kind="hls", url=f"/stream/{transcode_id}/master.m3u8", transcode_id=transcode_id
    )


def get_quality_limit(*, uses_relay: bool, metered: bool) -> VideoQuality | None:
    if uses_relay:
        return RELAY_QUALITY
    return METERED_QUALITY if metered else None


def can_play_directly(
    media: Media, query: PlaybackQuery, quality_limit: VideoQuality | None
) -> bool:
    formats = FORMATS_BY_PLATFORM[query.platform]
    video_codecs = formats.video_codecs | {"hevc"} if query.supports_hevc else formats.video_codecs
    is_within_limit = quality_limit is None or (
        media.bitrate is not None and media.bitrate <= quality_limit.bitrate_kbps
    )
    return (
        not query.force_hls
        and is_within_limit
        and media.container in formats.containers
        and media.video_codec in video_codecs
        and (media.audio_codec is None or media.audio_codec in formats.audio_codecs)
    )


async def _is_served_directly(server: PlexServer, part_path: str) -> bool:
    """Request one byte. Plex refuses a part that exceeds the owner's remote bandwidth limit."""
    try:
        stream = await open_part(server, part_path, "bytes=0-0")
    except PlexStatusError as error:
        if error.code is ErrorCode.NOT_FOUND:
            raise
        return False
    stream.close()
    return True
