"""The HLS proxy. Playlists are rebuilt from known lines, so no Plex address or token passes."""

import re

from safelight.errors import ApiError, ErrorCode
from safelight.plex.server import PlexServer
from safelight.plex.streams import MediaStream
from safelight.plex.transcoder import Transcode, Transcoder

SEGMENT_NAME_PATTERN = r"[0-9]{1,9}\.ts"
SEGMENT_URI = re.compile(rf"(.*/)?(?P<name>{SEGMENT_NAME_PATTERN})")
VARIANT_URI = re.compile(r"(.*/)?index\.m3u8")
# Only the matched prefix of a line is kept, which drops the free-text title of `#EXTINF`.
KNOWN_TAG = re.compile(
    r"#EXTM3U"
    r"|#EXTINF:[0-9.]+,?"
    r"|#EXT-X-(VERSION|TARGETDURATION|MEDIA-SEQUENCE|DISCONTINUITY-SEQUENCE):[0-9]+"
    r"|#EXT-X-(PLAYLIST-TYPE:(VOD|EVENT)|ENDLIST|DISCONTINUITY|INDEPENDENT-SEGMENTS)"
)
VARIANT_TAG = "#EXT-X-STREAM-INF:"
VARIANT_ATTRIBUTE = re.compile(
    r'(?<=[:,])(?:(?:BANDWIDTH|RESOLUTION|FRAME-RATE)=[0-9.x]+|CODECS="[A-Za-z0-9., ]+")'
)


def rewrite_playlist(playlist: str) -> str:
    """Return `playlist` with its known tags, and its URIs relative to the transcode's routes."""
    if not playlist.startswith("#EXTM3U"):
        raise ApiError(ErrorCode.UPSTREAM_FAILED, "Plex's reply is not an HLS playlist.")
    lines = (_rewrite_line(line.strip()) for line in playlist.splitlines())
    return "".join(f"{line}\n" for line in lines if line)


def _rewrite_line(line: str) -> str | None:
    if line.startswith(VARIANT_TAG):
        return VARIANT_TAG + ",".join(VARIANT_ATTRIBUTE.findall(line))
    if not line or line.startswith("#"):
        tag = KNOWN_TAG.match(line)
        return tag[0] if tag else None
    uri = line.partition("?")[0]
    if segment := SEGMENT_URI.fullmatch(uri):
        return f"segments/{segment['name']}"
    if VARIANT_URI.fullmatch(uri):
        return "index.m3u8"
    raise ApiError(ErrorCode.UPSTREAM_FAILED, "Plex's playlist has a URI of an unknown form.")


class HlsProxy:
    def __init__(self, server: PlexServer, transcode: Transcode) -> None:
        self._transcoder = Transcoder(server, transcode)

    async def get_master_playlist(self) -> str:
        return rewrite_playlist(await self._transcoder.start_transcode())

    async def get_media_playlist(self) -> str:
        return rewrite_playlist(await self._transcoder.fetch_media_playlist())

    async def open_segment(self, name: str) -> MediaStream:
        return await self._transcoder.open_segment(name)

    async def ping_transcode(self) -> None:
        await self._transcoder.send_command("ping")

    async def stop_transcode(self) -> None:
        try:
            await self._transcoder.send_command("stop")
        except ApiError as error:
            if error.code is not ErrorCode.NOT_FOUND:
                raise
