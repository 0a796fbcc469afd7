import asyncio
import io

import pytest
from PIL import Image

from dev.fake_plex.faults import Fault
from dev.fake_plex.samples import create_corrupt_photo, create_photo
from tests.support.backend import get_error, get_json
from tests.support.clock import advance_loop_time


async def get_photo(client, item, width):
    parameters = {"path": item.part_path, "thumbPath": item.thumb_path, "w": width}
    return await client.get("/image", params=parameters)


def decode_image(response):
    assert response.status_code == 200, response.text
    return Image.open(io.BytesIO(response.content))


async def test_thumbnail_covers_the_next_size_step(client, photo):
    response = await client.get("/image", params={"path": photo.thumb_path, "w": 200})

    assert decode_image(response).size == (320, 240)


@pytest.mark.parametrize(
    ("width", "expected"), [(480, (480, 360)), (481, (720, 540)), (4096, (800, 600))]
)
async def test_photo_is_scaled_to_a_size_step_and_never_enlarged(client, photo, width, expected):
    assert decode_image(await get_photo(client, photo, width)).size == expected


async def test_converted_image_is_cached_privately(client, photo):
    response = await get_photo(client, photo, 480)

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


@pytest.mark.parametrize(
    ("orientation", "expected_size", "red_pixel"),
    [
        (1, (64, 48), (0, 0)),
        (2, (64, 48), (63, 0)),
        (3, (64, 48), (63, 47)),
        (4, (64, 48), (0, 47)),
        (5, (48, 64), (0, 0)),
        (6, (48, 64), (47, 0)),
        (7, (48, 64), (47, 63)),
        (8, (48, 64), (0, 63)),
    ],
)
async def test_photo_is_upright_and_matches_its_listed_size(
    client, add_item, tmp_path, orientation, expected_size, red_pixel
):
    photo = add_item(create_photo(tmp_path / "a.jpg", 64, 48, orientation))

    image = decode_image(await get_photo(client, photo, 120))
    detail = await get_json(client, f"/items/{photo.rating_key}")

    assert image.size == (detail["width"], detail["height"]) == expected_size
    assert image.getpixel(red_pixel)[0] > 200


@pytest.mark.parametrize(
    ("size", "expected"), [((30_000, 4000), (4096, 546)), ((100, 12_288), (50, 6144))]
)
async def test_panorama_stays_within_the_pixel_limit(
    client, add_item, build_photo, tmp_path, size, expected
):
    Image.new("L", size).save(tmp_path / "a.jpg")
    photo = add_item(build_photo("Wide", source=tmp_path / "a.jpg", width=size[0], height=size[1]))

    assert decode_image(await get_photo(client, photo, 4096)).size == expected


@pytest.mark.parametrize(
    ("file_name", "container"),
    [("a.HEIC", "heic"), ("a.CR2", "raw"), ("a.tiff", "tiff"), ("a.png", "png")],
)
async def test_other_formats_are_converted_to_jpeg(
    client, add_item, build_photo, tmp_path, file_name, container
):
    source = create_photo(tmp_path / "a.png").source
    photo = add_item(build_photo("A", file_name=file_name, container=container, source=source))

    response = await get_photo(client, photo, 120)

    assert (decode_image(response).format, response.headers["Content-Type"]) == (
        "JPEG",
        "image/jpeg",
    )


async def test_first_fallback_is_a_thumbnail_of_the_requested_size(client, add_item, build_photo):
    photo = add_item(build_photo("A", conversion_fails=True))

    response = await get_photo(client, photo, 480)

    assert decode_image(response).size == (480, 360)
    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("thumbnail", [{"thumbnail_size": 32}, {"thumbnail_fails": True}], ids=str)
@pytest.mark.parametrize(
    ("file_name", "media_type"), [("a.jpg", "image/jpeg"), ("a.png", "image/png")]
)
async def test_small_or_failed_thumbnail_yields_to_the_original(
    client, add_item, build_photo, tmp_path, thumbnail, file_name, media_type
):
    source = create_photo(tmp_path / file_name).source
    photo = add_item(build_photo("A", source=source, conversion_fails=True, **thumbnail))

    response = await get_photo(client, photo, 480)

    assert (response.content, response.headers["Content-Type"]) == (source.read_bytes(), media_type)
    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    "build_original",
    [
        pytest.param(lambda _jpeg: b"II*\x00" + bytes(100), id="TIFF"),
        pytest.param(lambda jpeg: jpeg[:20], id="corrupt JPEG header"),
        pytest.param(lambda jpeg: jpeg + bytes(30 * 1024 * 1024), id="JPEG over 30 MB"),
    ],
)
async def test_small_thumbnail_is_kept_when_the_original_is_unusable(
    client, add_item, build_photo, tmp_path, build_original
):
    thumbnail_path, original_path = create_photo(tmp_path / "a.jpg", 64, 48).source, tmp_path / "b"
    original_path.write_bytes(build_original(thumbnail_path.read_bytes()))
    photo = add_item(
        build_photo(
            "A", source=original_path, thumbnail_source=thumbnail_path, conversion_fails=True
        )
    )

    assert decode_image(await get_photo(client, photo, 480)).size == (64, 48)


async def test_corrupt_file_is_conversion_failed(client, add_item, tmp_path):
    photo = add_item(create_corrupt_photo(tmp_path / "a.jpg"))

    assert get_error(await get_photo(client, photo, 480)) == (422, "conversion_failed")


async def test_deleted_photo_is_not_found(client, section, photo):
    section.remove_item(photo.rating_key)

    assert get_error(await get_photo(client, photo, 480)) == (404, "not_found")


async def test_html_body_is_never_served_as_an_image(client, plex, photo):
    plex.faults.add(Fault(kind="html", path="/photo|/parts"))

    assert get_error(await get_photo(client, photo, 480)) == (422, "conversion_failed")


async def test_interrupted_conversion_is_an_error_instead_of_a_fallback(client, plex, photo):
    plex.faults.add(Fault(kind="cut", path="/photo", times=1))

    assert get_error(await get_photo(client, photo, 480)) == (503, "upstream_failed")


async def test_fallbacks_share_one_deadline(client, plex, add_item, build_photo, monkeypatch):
    photo = add_item(build_photo("A", conversion_fails=True))
    conversion = plex.faults.add(Fault(kind="hang", path="url=/library/parts"))
    fallback = plex.faults.add(Fault(kind="hang", path="url=/library/metadata"))

    request = asyncio.create_task(get_photo(client, photo, 480))
    await plex.request_log.wait_until(lambda: conversion.hit_count)
    await advance_loop_time(monkeypatch, seconds=11)
    plex.faults.remove(conversion.id)
    await plex.request_log.wait_until(lambda: fallback.hit_count)
    await advance_loop_time(monkeypatch, seconds=11)
    plex.faults.remove(fallback.id)

    assert get_error(await request) == (504, "upstream_timeout")


async def test_large_original_is_relayed_whole(client, add_item, build_photo, tmp_path):
    source = create_photo(tmp_path / "a.jpg").source
    source.write_bytes(source.read_bytes() + bytes(5_000_000))
    photo = add_item(build_photo("A", source=source, conversion_fails=True))

    assert (await get_photo(client, photo, 480)).content == source.read_bytes()
