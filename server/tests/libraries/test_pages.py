import json

import pytest

from dev.fake_plex.faults import Fault
from dev.fake_plex.library import Library
from tests.support.backend import get_error, get_json, get_titles

ITEMS_PATH = "/libraries/1/items"


@pytest.fixture(autouse=True)
def section(server, build_photo, build_clip):
    library = Library("Photos")
    undated = library.add(build_photo("Undated"))
    eve = library.add_folder("A/B").add(build_photo("Eve", "2022-12-31T23:59:59"))
    library.add(build_photo("Midnight", "2023-01-01T00:00:00"))
    waves = library.add_folder("A").add(build_clip("Waves", "2023-07-02T10:00"))
    library.add_playlist("Best", [undated, eve, waves])
    return server.add_library(library)


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({"view": "timeline"}, ["Waves", "Midnight", "Eve", "Undated"]),
        ({"year": 2023}, ["Waves", "Midnight"]),
        ({"year": 2022, "view": "timeline"}, ["Eve"]),
        ({"year": 9999}, []),
        ({"date": "2022-12-31"}, ["Eve"]),
        ({"date": "2023-01-01"}, ["Midnight"]),
    ],
    ids=str,
)
async def test_timeline_lists_matching_items_newest_first(client, parameters, expected):
    page = await get_json(client, ITEMS_PATH, **parameters)

    assert (page["total"], get_titles(page["items"])) == (len(expected), expected)


async def test_playlist_is_paged_newest_first(client):
    [playlist] = (await get_json(client, "/libraries/1/search", q="best"))["collections"]

    page = await get_json(client, ITEMS_PATH, playlist=playlist["key"], start=1)

    assert (page["total"], get_titles(page["items"])) == (3, ["Eve", "Undated"])


async def test_playlist_omits_the_items_of_other_libraries(client, plex):
    rows = [
        {"ratingKey": "7", "key": "/7", "type": "photo", "title": "Here", "librarySectionID": 1},
        {"ratingKey": "8", "key": "/8", "type": "photo", "title": "Other", "librarySectionID": 2},
    ]
    body = json.dumps({"MediaContainer": {"size": 2, "Metadata": rows}})
    plex.faults.add(Fault(kind="status", path="/playlists/5/items", status=200, body=body))

    assert get_titles((await get_json(client, ITEMS_PATH, playlist="5"))["items"]) == ["Here"]


@pytest.mark.parametrize(
    "parameters", [{"year": 2023, "tag": "1"}, {"view": "timeline", "parent": "1"}], ids=str
)
async def test_conflicting_filters_are_rejected(client, parameters):
    assert get_error(await client.get(ITEMS_PATH, params=parameters)) == (422, "invalid_request")


async def test_20000_items_of_one_date_page_without_gap_or_duplicate(client, section, build_photo):
    titles = [f"Scan {index}" for index in range(20_000)]
    section.add_files([build_photo(title, "2001-01-01") for title in titles])

    pages = [
        await get_json(client, ITEMS_PATH, year=2001, start=start)
        for start in range(0, len(titles), 100)
    ]

    assert sorted(item["title"] for page in pages for item in page["items"]) == sorted(titles)
