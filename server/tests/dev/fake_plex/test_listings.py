import pytest

ALL = "/library/sections/1/all"
FLAT = f"{ALL}?clusterZoomLevel=1"
TIMELINE = ["IMG_0042", "Sunny beach", "Waves", "Scan 2", "scan 10"]

LISTINGS = {
    "a level interleaves folders by name": (ALL, ["Empty", "Scan 2", "scan 10", "Travel"]),
    "a type alone stays at the top level": (f"{ALL}?type=13,12", ["Scan 2", "scan 10"]),
    "names sort descending": (f"{ALL}?type=14&sort=titleSort:desc", ["Travel", "Empty"]),
    "the flat list is newest first": (FLAT, TIMELINE),
    "undated rows sort first ascending": (f"{FLAT}&sort=originallyAvailableAt", TIMELINE[::-1]),
    "an unknown filter is ignored": (f"{FLAT}&colour=red", TIMELINE),
    "an upper bound includes midnight": (
        f"{FLAT}&originallyAvailableAt>=2023-01-01&originallyAvailableAt<=2024-01-01",
        ["IMG_0042", "Sunny beach"],
    ),
    "an upper bound alone includes undated rows": (
        f"{FLAT}&originallyAvailableAt<<=2022-01-01",
        ["Scan 2", "scan 10"],
    ),
    "a comma means or": (f"{FLAT}&year=2021,2022", ["Waves", "Scan 2"]),
    "title matches a word prefix": (f"{FLAT}&title=BEA", ["Sunny beach"]),
    "title misses the inside of a word": (f"{FLAT}&title=0042", []),
    "a trailing comma matches everything": (f"{FLAT}&title=beach,", TIMELINE),
    "a trailing space matches nothing": (f"{FLAT}&title=sunny%20", []),
    "search matches a substring": ("/library/sections/1/search?type=13&query=0042", ["IMG_0042"]),
    "file matches the whole path": (f"{FLAT}&file=lisbon/w", ["Waves"]),
    "tag takes an id": (f"{FLAT}&tag=1", ["Sunny beach"]),
    "a year with only clips is missing": (
        "/library/sections/1/year?type=13",
        ["2024", "2023", "2021"],
    ),
    "clusters have local dates": (
        "/library/sections/1/cluster",
        ["Jan 1, 2024", "Jul 2, 2023", "May 6, 2022", "Mar 4, 2021"],
    ),
}


@pytest.mark.parametrize(("path", "expected_titles"), LISTINGS.values(), ids=LISTINGS.keys())
async def test_listing(get_titles, path, expected_titles):
    assert await get_titles(path) == expected_titles


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        (f"{ALL}?sort=colour", 500),
        (f"{ALL}?year=recent", 500),
        (f"{ALL}?year%3E%3E%3D2000", 400),
        ("/library/sections/1/year?type=13,12", 400),
        ("/library/sections/1/search?query=beach", 400),
        ("/library/metadata/998,999", 404),
    ],
)
async def test_an_invalid_query_is_an_error(server_client, path, expected_status):
    assert (await server_client.get(path)).status == expected_status


@pytest.mark.parametrize(
    ("paging", "expected_size", "expected_total"),
    [
        ({"Start": "1", "Size": "2"}, 2, 5),
        ({"Start": "0", "Size": "0"}, 0, 5),
        ({"Start": "9", "Size": "2"}, 0, 5),
        ({"Size": "2"}, 5, None),
    ],
)
async def test_paging_needs_both_values(get_container, paging, expected_size, expected_total):
    headers = {f"X-Plex-Container-{name}": value for name, value in paging.items()}

    container = await get_container(FLAT, headers=headers)

    assert (container["size"], container.get("totalSize")) == (expected_size, expected_total)


async def test_a_folder_has_the_type_photo(get_container):
    folder = (await get_container(f"{ALL}?type=14"))["Metadata"][0]

    assert folder["type"] == "photo"
    assert folder["key"].endswith("/children")


async def test_an_empty_listing_has_no_metadata_key(get_container, section):
    container = await get_container(f"{ALL}?parent={section.find_item('Empty').rating_key}")

    assert "Metadata" not in container


async def test_a_charset_in_accept_yields_xml(server_client):
    response = await server_client.get(ALL, headers={"Accept": "application/json; charset=utf-8"})

    assert response.content_type == "text/xml"


async def test_only_the_detail_reply_has_tags_and_camera_details(get_container):
    [listed] = (await get_container(f"{FLAT}&title=beach"))["Metadata"]
    [detailed] = (await get_container(listed["key"]))["Metadata"]

    assert (listed.get("Tag"), listed["Media"][0].get("make")) == (None, None)
    assert (detailed["Tag"][0]["tag"], detailed["Media"][0]["make"]) == ("sea", "Fujifilm")


async def test_a_batch_keeps_its_order_and_drops_missing_ids(get_titles, section):
    clip, scan = section.find_item("Waves"), section.find_item("Scan 2")

    titles = await get_titles(f"/library/metadata/{clip.rating_key},999,{scan.rating_key}")

    assert titles == ["Waves", "Scan 2"]


async def test_a_playlist_lists_its_items(get_container, get_titles):
    [playlist] = (await get_container("/playlists?playlistType=photo"))["Metadata"]

    assert await get_titles(playlist["key"]) == ["Sunny beach"]


async def test_a_guest_cannot_read_an_unshared_library(
    server_client, server, library, guest_headers
):
    item = server.add_library(library).find_item("Waves")

    listing = await server_client.get("/library/sections/2/all", headers=guest_headers)
    details = await server_client.get(item.metadata_path, headers=guest_headers)

    assert (listing.status, details.status) == (403, 404)


async def test_removing_a_folder_removes_its_contents(get_titles, section):
    await get_titles(FLAT)

    section.remove_item(section.find_item("Travel").rating_key)

    assert await get_titles(FLAT) == ["Scan 2", "scan 10"]


async def test_a_new_photo_raises_the_change_counter_only(get_container, section, sample_photo):
    [before] = (await get_container("/library/sections"))["Directory"]

    section.add_files([sample_photo])

    [after] = (await get_container("/library/sections"))["Directory"]
    assert after["contentChangedAt"] == before["contentChangedAt"] + 1
    assert after["updatedAt"] == before["updatedAt"]
