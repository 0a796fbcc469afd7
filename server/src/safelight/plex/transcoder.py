"""Plex's HLS video transcoder."""

from dataclasses import dataclass
from typing import Literal

from safelight.errors import ApiError, ErrorCode
from safelight.plex.allowlist import TRANSCODER_PATH, Parameters
from safelight.plex.http import UNCOMPRESSED_HEADERS, parse_reply
from safelight.plex.models import TranscodeDecision
from safelight.plex.server import PlexServer, PlexStatusError
from safelight.plex.streams import MediaStream

PLAYABLE_DECISION_CODES = range(1000, 2000)
H264_PROFILE = (
    "add-transcode-target(type=videoProfile&context=streaming&protocol=hls"
    "&container=mpegts&videoCodec=h264&audioCodec=aac)"
)


@dataclass(frozen=True)
class VideoQuality:
    bitrate_kbps: int
    resolution: str


@dataclass(frozen=True)
class Transcode:
    server_id: str
    rating_key: str
    session_id: str
    """Hexadecimal and unguessable, because Plex serves the segments without a token."""
    quality: VideoQuality | None
    """None keeps the original's quality."""


class Transcoder:
    """The requests of one transcode, in the order in which they are sent."""

    def __init__(self, server: PlexServer, transcode: Transcode) -> None:
        self._server = server
        self._transcode = transcode
        self._session_path = f"{TRANSCODER_PATH}/session/{transcode.session_id}/base"

    async def request_decision(self) -> None:
        """Raise `transcode_unavailable` unless Plex agrees to convert the clip."""
        decision = parse_reply(await self._send_setup_request("decision"), TranscodeDecision)
        if decision.code not in PLAYABLE_DECISION_CODES:
            message = f"Plex declined the conversion with decision code {decision.code}."
            raise ApiError(ErrorCode.TRANSCODE_UNAVAILABLE, message)

    async def start_transcode(self) -> str:
        """Return the master playlist."""
        return await self._send_setup_request("start.m3u8")

    async def fetch_media_playlist(self) -> str:
        return await self._server.fetch_text(f"{self._session_path}/index.m3u8", {})

    async def open_segment(self, name: str) -> MediaStream:
        path = f"{self._session_path}/{name}"
        request = self._server.open_response(path, {}, UNCOMPRESSED_HEADERS)
        return MediaStream(await self._server.run_with_deadline(request), "video/mp2t")

    async def send_command(self, command: Literal["ping", "stop"]) -> None:
        parameters = {"session": self._transcode.session_id}
        await self._server.fetch_text(f"{TRANSCODER_PATH}/{command}", parameters)

    async def _send_setup_request(self, name: str) -> str:
        try:
            return await self._server.fetch_text(
                f"{TRANSCODER_PATH}/{name}", self._build_parameters()
            )
        except PlexStatusError as error:
            if error.code is ErrorCode.NOT_FOUND:
                raise
            raise ApiError(ErrorCode.TRANSCODE_UNAVAILABLE, error.message) from None

    def _build_parameters(self) -> Parameters:
        parameters: dict[str, str | int] = {
            "path": f"/library/metadata/{self._transcode.rating_key}",
            "mediaIndex": 0,
            "partIndex": 0,
            "protocol": "hls",
            "hasMDE": 1,
            "fastSeek": 1,
            "directPlay": 0,
            "directStream": 1,
            "subtitles": "none",
            "session": self._transcode.session_id,
            "X-Plex-Session-Identifier": self._transcode.session_id,
            "X-Plex-Client-Profile-Name": "Generic",
            "X-Plex-Client-Profile-Extra": H264_PROFILE,
        }
        if quality := self._transcode.quality:
            parameters |= {
                "videoBitrate": quality.bitrate_kbps,
                "videoResolution": quality.resolution,
            }
        return parameters
