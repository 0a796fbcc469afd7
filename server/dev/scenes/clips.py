"""Clips and animations that slowly pan and zoom across a picture."""

import itertools
import math
from dataclasses import dataclass
from pathlib import Path

import av
import numpy as np
from PIL import Image, ImageOps

from dev.scenes.drawing.fields import Size

CLIP_SIZE = (640, 360)
FRAME_RATE = 15
VIDEO_BIT_RATE = 750_000
SAMPLE_RATE = 32_000
MAX_PAN_DURATION_S = 6
H264_OPTIONS = {"preset": "ultrafast", "deblock": "1:1"}


@dataclass(frozen=True)
class ClipFormat:
    """FFmpeg's names of a container and its codecs, which Plex also reports."""

    extension: str
    container: str
    video_codec: str
    audio_codec: str
    pixel_format: str = "yuv420p"


H264_MP4 = ClipFormat("mp4", "mp4", "h264", "aac")
MPEG4_AVI = ClipFormat("avi", "avi", "mpeg4", "mp2")
AVCHD_MTS = ClipFormat("mts", "mpegts", "h264", "ac3")
MJPEG_MOV = ClipFormat("mov", "mov", "mjpeg", "pcm_s16le", pixel_format="yuvj420p")


def render_pan_frames(picture: Image.Image, size: Size, frame_count: int) -> list[Image.Image]:
    source = ImageOps.fit(picture, (size[0] * 5 // 4, size[1] * 5 // 4))
    frames = []
    for index in range(frame_count):
        progress = (1 - math.cos(math.pi * index / frame_count)) / 2
        width, height = (edge * (1 - progress * 0.14) for edge in source.size)
        left, top = (source.width - width) * 0.8, (source.height - height) * 0.5
        box = (left, top, left + width, top + height)
        frames.append(source.resize(size, Image.Resampling.BILINEAR, box))
    return frames


def write_clip(picture: Image.Image, path: Path, duration_s: int, clip_format: ClipFormat) -> None:
    """Encode a clip with one keyframe per second; an MP4 has its index first (faststart)."""
    pan = render_pan_frames(picture, CLIP_SIZE, min(duration_s, MAX_PAN_DURATION_S) * FRAME_RATE)
    frames = [
        av.VideoFrame.from_ndarray(np.asarray(image)).reformat(format=clip_format.pixel_format)
        for image in pan
    ]
    looped_frames = itertools.cycle(frames + frames[::-1])
    options = {"movflags": "+faststart"} if clip_format == H264_MP4 else {}

    with av.open(path, "w", clip_format.container, container_options=options) as container:
        video = container.add_stream(
            clip_format.video_codec,
            FRAME_RATE,
            H264_OPTIONS if clip_format.video_codec == "h264" else None,
            width=CLIP_SIZE[0],
            height=CLIP_SIZE[1],
            pix_fmt=clip_format.pixel_format,
            gop_size=FRAME_RATE,
            bit_rate=VIDEO_BIT_RATE,
        )
        audio = container.add_stream(
            clip_format.audio_codec, SAMPLE_RATE, layout="mono", bit_rate=48_000
        )
        assert isinstance(video, av.VideoStream)
        assert isinstance(audio, av.AudioStream)

        for second in range(duration_s):
            for index in range(FRAME_RATE):
                frame = next(looped_frames)
                frame.pts = second * FRAME_RATE + index
                container.mux(video.encode(frame))
            container.mux(audio.encode(_synthesize_wind(second)))
        container.mux(video.encode())
        container.mux(audio.encode())


def _synthesize_wind(second: int) -> av.AudioFrame:
    """Return one second of quiet, low-pass filtered noise whose volume slowly oscillates."""
    noise = np.random.default_rng(second).standard_normal(SAMPLE_RATE)
    volume = 0.001 * (1.5 + np.sin(np.linspace(second, second + 1, SAMPLE_RATE)))
    samples = np.convolve(noise, np.hanning(48), "same") * volume
    frame = av.AudioFrame.from_ndarray(samples[None].astype(np.float32), "fltp", "mono")
    frame.sample_rate = SAMPLE_RATE
    frame.pts = second * SAMPLE_RATE
    return frame
