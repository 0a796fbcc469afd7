import asyncio

import pytest

from dev.fake_plex.faults import Fault
from dev.fake_plex.library import Library
from tests.support.backend import get_error, get_json, get_titles, list_requests
from tests.support.clock import release_fault_after

ITEMS_PATH = "/libraries/1/items"
FOLDER_TITLES = ["Alps", "Lisbon", "Zoo"]
MEDIA_TITLES = ["Beach", "IMG_2", "IMG_10", "Waves"]


@pytest.fixture(autouse=True)
def section(server, build_photo, build_clip):
    library = Library("Photos")
    for title in FOLDER_TITLES:
        library.add_folder(title)
    library.add_folder("Lisbon").add(build_photo("Tram", "2023-07-02T23:30"))
    for title in ["IMG_10", "Beach", "IMG_2"]:
        library.add(build_photo(title))
    library.add(build_clip("Waves"))
    return server.add_library(library)


async def test_top_level_lists_folders_before_loose_items(client):
    page = await get_json(client, ITEMS_PATH)

    assert (page["total"], page["folderCount"]) == (7, 3)
    assert get_titles(page["items"]) == FOLDER_TITLES + MEDIA_TITLES
    assert [item["kind"] for item in page["items"]] == ["folder"] * 3 + ["photo"] * 3 + ["clip"]


async def test_descending_order_keeps_folders_first(client):
    page = await get_json(client, ITEMS_PATH, order="desc")

    assert get_titles(page["items"]) == FOLDER_TITLES[::-1] + MEDIA_TITLES[::-1]


async def test_subfolder_lists_its_own_items(client, section):
    folder, photo = section.find_item("Lisbon"), section.find_item("Tram")

    page = await get_json(client, ITEMS_PATH, parent=folder.rating_key)

    assert page["items"] == [
        {
            "ratingKey": photo.rating_key,
            "libraryKey": "1",
            "kind": "photo",
            "title": "Tram",
            "thumbPath": photo.thumb_path,
            "partPath": photo.part_path,
            "width": 800,
            "height": 600,
            "takenAt": "2023-07-02",
            "year": 2023,
            "durationMs": None,
            "parentKey": folder.rating_key,
        }
    ]


@pytest.mark.parametrize(("start", "size"), [(0, 2), (0, 3), (2, 3), (3, 2), (5, 100), (7, 1)])
async def test_any_offset_can_be_read_first_and_again(client, start, size):
    expected = (FOLDER_TITLES + MEDIA_TITLES)[start : start + size]

    pages = [await get_json(client, ITEMS_PATH, start=start, size=size) for _ in range(2)]

    assert [(page["total"], get_titles(page["items"])) for page in pages] == [(7, expected)] * 2


async def test_offsets_follow_the_removal_of_a_subfolder(client, section):
    await get_json(client, ITEMS_PATH, size=4)
    section.remove_item(section.find_item("Zoo").rating_key)

    page = await get_json(client, ITEMS_PATH, size=4)

    assert get_titles(page["items"]) == ["Alps", "Lisbon", "Beach", "IMG_2"]


async def test_revision_changes_only_with_the_library(client, section, build_photo):
    folder_page = await get_json(client, ITEMS_PATH)
    timeline_page = await get_json(client, ITEMS_PATH, view="timeline")
    section.add_files([build_photo("New")])
    later_page = await get_json(client, ITEMS_PATH)

    assert folder_page["revision"] == timeline_page["revision"] != later_page["revision"]


async def test_empty_folder_has_no_items(client, section):
    page = await get_json(client, ITEMS_PATH, parent=section.find_item("Alps").rating_key)

    assert (page["total"], page["items"]) == (0, [])


async def test_deleted_folder_is_not_found(client):
    assert get_error(await client.get(ITEMS_PATH, params={"parent": "999"})) == (404, "not_found")


async def test_movie_library_is_not_found(client, server):
    key = server.add_movie_library("Movies").key

    assert get_error(await client.get(f"/libraries/{key}/items")) == (404, "not_found")


async def test_empty_parameters_are_ignored(client):
    page = await get_json(client, ITEMS_PATH, parent="", year="", start="", size=100)

    assert page["total"] == 7


async def test_short_replies_are_completed(client, plex):
    plex.faults.add(Fault(kind="short_page", path="/all", row_count=1))

    page = await get_json(client, ITEMS_PATH)

    assert get_titles(page["items"]) == FOLDER_TITLES + MEDIA_TITLES


async def test_reply_that_cannot_be_completed_is_an_error(client, plex):
    plex.faults.add(Fault(kind="short_page", path="/all", row_count=0))

    assert get_error(await client.get(ITEMS_PATH)) == (503, "upstream_failed")


async def test_short_replies_share_one_deadline(client, plex, monkeypatch):
    plex.faults.add(Fault(kind="short_page", path="type=14", row_count=1))
    slow_replies = [
        plex.faults.add(Fault(kind="hang", path=f"type=14.*Start={start}")) for start in range(2)
    ]

    request = asyncio.create_task(client.get(ITEMS_PATH))
    for fault in slow_replies:
        await release_fault_after(plex, fault, monkeypatch, seconds=11)

    assert get_error(await request) == (504, "upstream_timeout")


async def test_malformed_row_becomes_a_placeholder_at_its_offset(client, plex):
    plex.faults.add(Fault(kind="malformed_row", path="type=13,12", row_index=1))

    items = (await get_json(client, ITEMS_PATH, start=3))["items"]

    assert get_titles(items) == ["Beach", "", "IMG_10", "Waves"]
    assert [items[1][field] for field in ("ratingKey", "kind", "thumbPath", "partPath")] == [
        "placeholder-4",
        "photo",
        None,
        None,
    ]


async def test_plex_requests_of_a_later_page_run_concurrently(client, plex):
    await get_json(client, ITEMS_PATH, size=4)
    plex.request_log.clear()
    plex.faults.add(Fault(kind="hang"))

    request = asyncio.create_task(get_json(client, ITEMS_PATH, start=4))
    await plex.request_log.wait_until(lambda: plex.request_log.active_count == 3)
    plex.faults.clear()
    await request

    assert len(list_requests(plex, "/all")) == 2


async def test_full_page_is_compressed_at_least_fivefold(client, section, build_photo):
    section.add_files([build_photo(f"DSC_{index}", "2023-07-02") for index in range(150)])

    response = await client.get(ITEMS_PATH)

    assert len(response.json()["items"]) == 100
    assert len(response.content) >= 5 * int(response.headers["Content-Length"])
