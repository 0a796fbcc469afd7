import pytest

from dev.fake_plex.faults import Fault
from dev.fake_plex.library import CameraDetails
from safelight.items.service import get_file_name
from tests.support.backend import get_error, get_json, get_titles


async def test_detail_has_the_camera_and_the_file(client, add_item, build_photo):
    camera = CameraDetails(
        make="Fuji", model="X100", lens="23mm", aperture="f/2", exposure="1/60", iso=200
    )
    file = build_photo("Tram", camera=camera, file_name="DSCF0001.JPG")
    expected = {
        "libraryKey": "1",
        "cameraMake": "Fuji",
        "cameraModel": "X100",
        "lens": "23mm",
        "aperture": "f/2",
        "exposure": "1/60",
        "iso": 200,
        "fileName": "DSCF0001.JPG",
        "fileSize": file.size_bytes,
    }

    detail = await get_json(client, f"/items/{add_item(file, 'Lisbon').rating_key}")

    assert {name: detail[name] for name in expected} == expected


@pytest.mark.parametrize(
    ("title", "expected"),
    [("Tram", ["2023", "Lisbon", "Day 1"]), ("Lisbon", ["2023"]), ("2023", [])],
)
async def test_ancestors_are_listed_outermost_first(client, section, build_photo, title, expected):
    section.add_files([build_photo("Tram")], "2023/Lisbon/Day 1")

    detail = await get_json(client, f"/items/{section.find_item(title).rating_key}")

    assert detail["ancestors"] == [
        {"ratingKey": section.find_item(title).rating_key, "title": title} for title in expected
    ]


async def test_missing_parent_does_not_report_the_item_as_deleted(
    client, plex, add_item, build_photo
):
    photo = add_item(build_photo("Tram"), "Lisbon")
    plex.faults.add(Fault(kind="status", path=rf"{photo.parent.metadata_path}\?", status=404))

    assert (await get_json(client, f"/items/{photo.rating_key}"))["ancestors"] == []


async def test_tag_key_lists_the_tagged_items(client, section, photo, build_photo, build_clip):
    section.add_files(
        [build_clip("Waves", tags=("summer",)), build_photo("Snow", tags=("winter",))]
    )

    [tag] = (await get_json(client, f"/items/{photo.rating_key}"))["tags"]
    page = await get_json(client, "/libraries/1/items", tag=tag["key"])

    assert (tag["title"], get_titles(page["items"])) == ("summer", ["Beach", "Waves"])


async def test_clip_has_a_duration_and_its_own_tags(client, add_item, build_clip):
    clip = add_item(build_clip("Waves", tags=("surf",)))

    detail = await get_json(client, f"/items/{clip.rating_key}")

    assert (detail["durationMs"], get_titles(detail["tags"])) == (3000, ["surf"])


async def test_invalid_utf8_in_a_title_is_replaced(client, add_item, build_photo):
    photo = add_item(build_photo("Caf\udce9"))

    assert (await get_json(client, f"/items/{photo.rating_key}"))["title"] == "Caf\ufffd"


@pytest.mark.parametrize(
    "file_path", ["/photos/Trip/a b.jpg", r"C:\Photos\a b.jpg", r"\\nas\photos\a b.jpg"]
)
def test_file_name_has_no_directory(file_path):
    assert get_file_name(file_path) == "a b.jpg"


async def test_deleted_item_is_not_found(client, section, photo):
    section.remove_item(photo.rating_key)

    assert get_error(await client.get(f"/items/{photo.rating_key}")) == (404, "not_found")


async def test_batch_omits_deleted_items(client, section, add_item, build_photo):
    keys = [add_item(build_photo(f"Scan {index}")).rating_key for index in range(100)]
    section.remove_item(keys[70])

    items = await get_json(client, "/items", ratingKeys=",".join(keys))

    assert [item["ratingKey"] for item in items] == keys[:70] + keys[71:]


async def test_batch_of_only_deleted_items_is_empty(client):
    assert await get_json(client, "/items", ratingKeys="998,999") == []


@pytest.mark.parametrize(
    "fault",
    [
        Fault(kind="status", path="/metadata"),
        Fault(kind="status", path="/metadata", status=200, body="{}"),
        Fault(
            kind="status",
            path="/metadata",
            status=200,
            body='{"MediaContainer":{"size":1,"Metadata":[7]}}',
        ),
    ],
    ids=["500", "no container", "malformed row"],
)
async def test_failure_never_reports_an_item_as_deleted(client, plex, photo, fault):
    plex.faults.add(fault)

    response = await client.get("/items", params={"ratingKeys": photo.rating_key})

    assert get_error(response) == (503, "upstream_failed")
