from dataclasses import replace
from io import BytesIO

import av
import pytest
from PIL import Image

from dev.fake_plex.samples import create_photo

VIDEO = "/video/:/transcode/universal"


@pytest.fixture
def request_conversion(server_client):
    async def request_conversion(url, **parameters):
        parameters = {"url": url, "width": 32, "height": 32} | parameters
        return await server_client.get("/photo/:/transcode", params=parameters)

    return request_conversion


@pytest.fixture
def hls_parameters(section):
    path = section.find_item("Waves").metadata_path
    return {"path": path, "session": "abc", "protocol": "hls", "X-Plex-Platform": "Generic"}


async def decode_image(response):
    return Image.open(BytesIO(await response.read()))


@pytest.mark.parametrize(
    ("parameters", "expected_size"),
    [
        ({}, (32, 24)),
        ({"minSize": 1}, (43, 32)),
        ({"width": 128, "height": 128}, (64, 48)),
        ({"width": 128, "height": 128, "upscale": 1}, (128, 96)),
    ],
)
async def test_an_image_is_scaled_in_proportion(
    request_conversion, section, parameters, expected_size
):
    response = await request_conversion(section.find_item("Scan 2").part_path, **parameters)

    assert (await decode_image(response)).size == expected_size


async def test_exif_orientation_is_applied_and_removed(request_conversion, section, tmp_path):
    [item] = section.add_files([create_photo(tmp_path / "rotated.jpg", orientation=6)])

    image = await decode_image(await request_conversion(item.part_path))

    red, _, blue = image.getpixel((20, 3))
    assert (image.size, dict(image.getexif())) == ((24, 32), {})
    assert red > blue


async def test_a_png_stays_a_png_under_a_jpeg_label(request_conversion, section, tmp_path):
    [item] = section.add_files([create_photo(tmp_path / "drawing.png")])

    response = await request_conversion(item.part_path)

    assert (response.content_type, (await decode_image(response)).format) == ("image/jpeg", "PNG")


async def test_a_failed_conversion_leaves_the_small_thumbnail(
    request_conversion, section, sample_photo
):
    [item] = section.add_files([replace(sample_photo, conversion_fails=True, thumbnail_size=16)])

    assert (await request_conversion(item.part_path)).status == 500
    assert (await decode_image(await request_conversion(item.thumb_path))).size == (16, 12)


async def test_a_corrupt_photo_is_a_server_error(request_conversion, section, photo_pool):
    [item] = section.add_files([photo_pool.corrupt_photo])

    assert (await request_conversion(item.thumb_path)).status == 500


@pytest.mark.parametrize(
    ("byte_range", "offsets"),
    [("2-5", slice(2, 6)), ("10-", slice(10, None)), ("-4", slice(-4, None))],
)
async def test_a_part_serves_a_range(server_client, section, sample_clip, byte_range, offsets):
    path = section.find_item("Waves").part_path

    response = await server_client.get(path, headers={"Range": f"bytes={byte_range}"})

    assert response.status == 206
    assert await response.read() == sample_clip.source.read_bytes()[offsets]


async def test_a_range_past_the_end_is_refused(server_client, section):
    path = section.find_item("Waves").part_path

    assert (await server_client.get(path, headers={"Range": "bytes=9999999-"})).status == 416


async def test_forbidden_downloads_affect_only_a_guests_save(server_client, section, guest_headers):
    section.allows_downloads = False
    path = section.find_item("Waves").part_path

    guest_save = await server_client.head(f"{path}?download=1", headers=guest_headers)
    guest_playback = await server_client.head(path, headers=guest_headers)
    owner_save = await server_client.head(f"{path}?download=1")

    assert (guest_save.status, guest_playback.status, owner_save.status) == (403, 200, 200)


async def test_a_transcode_needs_a_decision_first(server_client, hls_parameters):
    assert (await server_client.get(f"{VIDEO}/start.m3u8", params=hls_parameters)).status == 400


async def test_an_unavailable_transcoder_refuses_with_200(get_container, server, hls_parameters):
    server.video_transcoder.is_available = False

    decision = await get_container(f"{VIDEO}/decision", params=hls_parameters)

    assert decision["generalDecisionCode"] == 2000


@pytest.fixture
async def output_path(server_client, hls_parameters):
    for name in ("decision", "start.m3u8"):
        await server_client.get(f"{VIDEO}/{name}", params=hls_parameters, raise_for_status=True)
    return f"{VIDEO}/session/abc/base"


async def test_each_hls_segment_decodes_by_itself(server_client, output_path):
    playlist = await (await server_client.get(f"{output_path}/index.m3u8")).text()

    frame_counts = []
    for name in [line for line in playlist.splitlines() if line.endswith(".ts")]:
        segment = await (await server_client.get(f"{output_path}/{name}")).read()
        with av.open(BytesIO(segment)) as container:
            frame_counts.append(len(list(container.decode(video=0))))
    assert frame_counts == [20, 10]


async def test_a_stopped_transcode_has_no_segments(server_client, output_path):
    await server_client.get(f"{VIDEO}/stop?session=abc")

    assert (await server_client.get(f"{output_path}/00000.ts")).status == 404
