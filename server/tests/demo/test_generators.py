import av
import pytest
from PIL import Image, ImageChops, ImageOps, ImageStat

from dev.demo.media.manifest import LANDSCAPE_SIZE
from dev.demo.media.writers import write_oriented_jpeg
from dev.scenes.clips import AVCHD_MTS, H264_MP4, MJPEG_MOV, MPEG4_AVI, write_clip
from dev.scenes.pictures import Scene, render_picture


@pytest.fixture(scope="module")
def picture():
    return render_picture(Scene.LAKE, 0, LANDSCAPE_SIZE)


def test_rendering_is_deterministic(picture):
    assert render_picture(Scene.LAKE, 0, LANDSCAPE_SIZE) == picture


@pytest.mark.parametrize("orientation", range(1, 9))
def test_oriented_jpeg_is_upright_after_exif_transpose(picture, tmp_path, orientation):
    path = tmp_path / "photo.jpg"

    write_oriented_jpeg(picture, path, orientation)

    with Image.open(path) as stored:
        difference = ImageChops.difference(ImageOps.exif_transpose(stored), picture)
    assert max(ImageStat.Stat(difference).mean) < 5


@pytest.mark.parametrize("clip_format", [H264_MP4, MPEG4_AVI, AVCHD_MTS, MJPEG_MOV])
def test_clip_has_the_codecs_of_its_format(picture, tmp_path, clip_format):
    path = tmp_path / f"clip.{clip_format.extension}"

    write_clip(picture, path, 1, clip_format)

    with av.open(path) as container:
        codecs = [stream.cctx.codec.canonical_name for stream in container.streams]
    assert codecs == [clip_format.video_codec, clip_format.audio_codec]


def test_mp4_index_precedes_the_media_data(picture, tmp_path):
    path = tmp_path / "clip.mp4"

    write_clip(picture, path, 1, H264_MP4)

    content = path.read_bytes()
    assert content.index(b"moov") < content.index(b"mdat")
