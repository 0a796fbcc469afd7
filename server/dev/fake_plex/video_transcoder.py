"""A server's video transcoder: its sessions, and H.264/AAC HLS segments cached on disk."""

import asyncio
import tempfile
from fractions import Fraction
from pathlib import Path

import av
from av.container import InputContainer, OutputContainer
from av.video.frame import PictureType
from cachetools import TTLCache

from dev.fake_plex.accounts import derive_identifier
from dev.fake_plex.library import Clip

PLAYLIST_NAME = "index.m3u8"
MAX_SESSION_COUNT = 1000
IDLE_TIMEOUT_SECONDS = 150
SEGMENT_SECONDS = 2
DEFAULT_FRAME_RATE = Fraction(25)
AUDIO_SAMPLE_RATE = 48_000


class VideoTranscoder:
    """Sessions by id.

    Attributes:
        decided_session_ids: The ids with a positive decision, which `start.m3u8` requires.
        sessions: The running transcodes. One ends after `IDLE_TIMEOUT_SECONDS` without a request.
    """

    def __init__(self, cache_directory: Path) -> None:
        self.is_available = True
        self.decided_session_ids: set[str] = set()
        self.sessions: TTLCache[str, Clip] = TTLCache(MAX_SESSION_COUNT, IDLE_TIMEOUT_SECONDS)
        self._cache_directory = cache_directory
        self._encodings: dict[Path, asyncio.Task[Path]] = {}

    def can_convert(self, clip: Clip) -> bool:
        return self.is_available and not clip.conversion_fails

    def renew_session(self, session_id: str) -> Clip | None:
        """Restart the idle timeout of a running transcode, and return its clip."""
        if clip := self.sessions.get(session_id):
            self.sessions[session_id] = clip
        return clip

    async def get_output_directory(self, clip: Clip) -> Path:
        """Return the directory of the clip's playlist and segments, encoding them on first use."""
        if clip.source not in self._encodings:
            encoding = asyncio.to_thread(_encode_once, clip.source, self._cache_directory)
            self._encodings[clip.source] = asyncio.create_task(encoding)
        return await asyncio.shield(self._encodings[clip.source])

    async def close(self) -> None:
        await asyncio.gather(*self._encodings.values(), return_exceptions=True)


def _encode_once(source: Path, cache_directory: Path) -> Path:
    output_directory = cache_directory / derive_identifier(f"{source}:{source.stat().st_mtime}", 16)
    if output_directory.exists():
        return output_directory
    cache_directory.mkdir(parents=True, exist_ok=True)
    with tempfile.TemporaryDirectory(dir=cache_directory) as temporary_directory:
        staging_directory = Path(temporary_directory, "output")
        staging_directory.mkdir()
        _encode_hls(source, staging_directory)
        try:
            staging_directory.rename(output_directory)
        except OSError:
            if not output_directory.exists():  # Otherwise another process finished first.
                raise
    return output_directory


def _encode_hls(source: Path, output_directory: Path) -> None:
    options = {
        "hls_time": str(SEGMENT_SECONDS),
        "hls_playlist_type": "vod",
        "hls_segment_filename": str(output_directory / "%05d.ts"),
    }
    playlist_path = str(output_directory / PLAYLIST_NAME)
    with av.open(source) as reader, av.open(playlist_path, "w", "hls", options=options) as writer:
        _transcode_streams(reader, writer)


def _transcode_streams(reader: InputContainer, writer: OutputContainer) -> None:
    input_video = reader.streams.video[0]
    frame_rate = input_video.guessed_rate or DEFAULT_FRAME_RATE
    video = writer.add_stream("h264", frame_rate, {"preset": "ultrafast", "crf": "26"})
    video.cctx.width = input_video.cctx.width // 2 * 2  # yuv420p needs even dimensions.
    video.cctx.height = input_video.cctx.height // 2 * 2
    video.cctx.pix_fmt = "yuv420p"
    video.cctx.gop_size = round(float(frame_rate))
    audio = writer.add_stream("aac", AUDIO_SAMPLE_RATE) if reader.streams.audio else None

    frame_index = 0
    for frame in reader.decode(input_video, *reader.streams.audio[:1]):
        if isinstance(frame, av.VideoFrame):
            # Containers start at different times and have their own keyframes. Reset both.
            frame.pts, frame.time_base = frame_index, 1 / frame_rate
            frame.pict_type = PictureType.NONE
            frame_index += 1
            writer.mux(video.encode(frame))
        elif audio and isinstance(frame, av.AudioFrame):
            frame.pts = None
            writer.mux(audio.encode(frame))
    writer.mux(video.encode(None))
    if audio:
        writer.mux(audio.encode(None))
