import asyncio

import pytest

from dev.fake_plex.faults import Fault
from dev.fake_plex.samples import create_corrupt_photo, create_photo
from tests.support.backend import get_error
from tests.support.clock import release_fault_after
from tests.support.images import decode_image, get_photo, get_thumbnail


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


@pytest.mark.parametrize("get_image", [get_thumbnail, get_photo])
async def test_stored_thumbnail_is_served_while_the_converter_fails(
    client, plex, add_item, tmp_path, get_image
):
    photo = add_item(create_photo(tmp_path / "a.tiff", 64, 48))
    plex.faults.add(Fault(kind="status", path="^/photo"))

    response = await get_image(client, photo, 120)

    assert decode_image(response).size == (64, 48)
    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("get_image", [get_thumbnail, get_photo])
async def test_corrupt_file_is_conversion_failed(client, add_item, tmp_path, get_image):
    photo = add_item(create_corrupt_photo(tmp_path / "a.jpg"))

    assert get_error(await get_image(client, photo, 480)) == (422, "conversion_failed")


async def test_deleted_photo_is_not_found(client, section, photo):
    section.remove_item(photo.rating_key)

    assert get_error(await get_photo(client, photo, 480)) == (404, "not_found")


async def test_html_body_is_never_served_as_an_image(client, plex, photo):
    plex.faults.add(Fault(kind="html", path="/photo|/parts|/thumb"))

    assert get_error(await get_photo(client, photo, 480)) == (422, "conversion_failed")


async def test_interrupted_conversion_is_an_error_instead_of_a_fallback(client, plex, photo):
    plex.faults.add(Fault(kind="cut", path="/photo", times=1))

    assert get_error(await get_photo(client, photo, 480)) == (503, "upstream_failed")


async def test_fallbacks_share_one_deadline(client, plex, add_item, build_photo, monkeypatch):
    photo = add_item(build_photo("A", conversion_fails=True))
    conversion = plex.faults.add(Fault(kind="hang", path="url=/library/parts"))
    fallback = plex.faults.add(Fault(kind="hang", path="url=/library/metadata"))

    request = asyncio.create_task(get_photo(client, photo, 480))
    await release_fault_after(plex, conversion, monkeypatch, seconds=11)
    await release_fault_after(plex, fallback, monkeypatch, seconds=11)

    assert get_error(await request) == (504, "upstream_timeout")


async def test_large_original_is_relayed_whole(client, add_item, build_photo, tmp_path):
    source = create_photo(tmp_path / "a.jpg").source
    source.write_bytes(source.read_bytes() + bytes(5_000_000))
    photo = add_item(build_photo("A", source=source, conversion_fails=True))

    assert (await get_photo(client, photo, 480)).content == source.read_bytes()
