import pytest
from PIL import Image

from dev.fake_plex.samples import create_photo
from tests.support.backend import get_error, get_json
from tests.support.images import decode_image, get_photo, get_thumbnail


async def test_thumbnail_covers_the_next_size_step(client, photo):
    response = await get_thumbnail(client, photo, 200)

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


async def test_image_requires_a_token(backend, server, photo):
    response = await get_thumbnail(backend.create_client(server=server), photo, 240)

    assert get_error(response) == (401, "unauthorized")
