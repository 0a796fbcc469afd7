import pytest

from dev.fake_plex.faults import Fault
from dev.fake_plex.library import Library
from tests.support.backend import get_error, get_json, get_titles

COMPOSED_CAFE = "caf\u00e9"
DECOMPOSED_CAFE = "cafe\u0301"


@pytest.fixture
def add_photos(section, build_photo):
    return lambda *titles: section.add_files([build_photo(title) for title in titles])


async def search_library(client, text):
    return await get_json(client, "/libraries/1/search", q=text)


async def find_photo_titles(client, text):
    return sorted(get_titles((await search_library(client, text))["photos"]))


async def test_titles_tags_and_collections_are_merged(client, server, build_photo, build_clip):
    library = Library("Photos")
    tagged = library.add_folder("2023/Beach week").add(
        build_photo("IMG_1", "2023-07-02", tags=("beach",))
    )
    library.add(build_photo("Beach", "2020-01-01", tags=("beach",)))
    library.add(build_photo("Forest"))
    library.add(build_clip("At the beach"))
    library.add_playlist("Best beaches", [tagged])
    server.add_library(library)

    results = await search_library(client, "beach")

    assert get_titles(results["photos"]) == ["IMG_1", "Beach"]
    assert get_titles(results["clips"]) == ["At the beach"]
    assert [
        (row["kind"], row["title"], bool(row["thumbPath"])) for row in results["collections"]
    ] == [
        ("folder", "Beach week", True),
        ("tag", "beach", True),
        ("playlist", "Best beaches", True),
    ]
    assert results["truncated"] is False


@pytest.mark.parametrize("text", ["beach day", "BEACH DAY", "  beach   day "])
async def test_case_and_spacing_are_ignored(client, add_photos, text):
    add_photos("Beach day", "Beach night")

    assert await find_photo_titles(client, text) == ["Beach day"]


async def test_text_inside_a_word_matches(client, add_photos):
    add_photos("IMG_0042", "IMG_0043")

    assert await find_photo_titles(client, "0042") == ["IMG_0042"]


@pytest.mark.parametrize("text", ["cafe", COMPOSED_CAFE, DECOMPOSED_CAFE, COMPOSED_CAFE.upper()])
async def test_accented_text_matches_every_spelling(client, add_photos, text):
    add_photos(COMPOSED_CAFE, DECOMPOSED_CAFE, "cafe", "cake")

    assert await find_photo_titles(client, text) == ["cafe", DECOMPOSED_CAFE, COMPOSED_CAFE]


@pytest.mark.parametrize("title", ["Café de Flore", "Cafe, de Flore", "Cafe  de Flore"])
async def test_phrase_ignores_the_accents_commas_and_spacing_of_a_title(client, add_photos, title):
    add_photos(title, "Flore")

    assert await find_photo_titles(client, "cafe de flore") == [title]


@pytest.mark.parametrize("text", ["a&type=14", "100%", "%41", "#1", '"x"', "it's", "a+b", "🎉"])
async def test_special_characters_stay_text(client, add_photos, text):
    add_photos(f"Party {text}", "Party a b", "Party 100", "Party 1 x")

    assert await find_photo_titles(client, text) == [f"Party {text}"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("paris, france", ["Paris, France"]),
        ("paris,", ["Paris", "Paris, France"]),
        (",", []),
        (" ", []),
    ],
)
async def test_comma_never_widens_the_query(client, add_photos, text, expected):
    add_photos("Paris, France", "Paris", "France", "Rome")

    assert await find_photo_titles(client, text) == expected


async def test_other_libraries_are_not_searched(client, server, add_photos, build_photo):
    add_photos("Beach 1")
    server.add_library(Library("Other")).add_files([build_photo("Beach 2", tags=("beach",))])

    assert await find_photo_titles(client, "beach") == ["Beach 1"]


@pytest.mark.parametrize(("match_count", "expected"), [(500, False), (501, True)])
async def test_results_are_truncated_past_500(client, add_photos, match_count, expected):
    add_photos(*(f"Scan {index}" for index in range(match_count)))

    results = await search_library(client, "scan")

    assert (len(results["photos"]), results["truncated"]) == (500, expected)


async def test_phrase_with_a_common_word_is_not_truncated(client, add_photos):
    add_photos(*(f"Scan {index}" for index in range(600)))

    results = await search_library(client, "scan 599")

    assert (get_titles(results["photos"]), results["truncated"]) == (["Scan 599"], False)


@pytest.mark.parametrize(
    ("path", "status"),
    [("/search", 400), ("/tag.*type=12", 404), ("/playlists", 403), ("/all.*tag=", 500)],
)
async def test_unsupported_query_is_skipped(client, plex, add_item, build_photo, path, status):
    add_item(build_photo("Beach", tags=("beach",)))
    plex.faults.add(Fault(kind="status", path=path, status=status))

    assert await find_photo_titles(client, "beach") == ["Beach"]


@pytest.mark.usefixtures("section")
async def test_failed_title_query_is_an_error_instead_of_no_matches(client, plex):
    plex.faults.add(Fault(kind="status", path="/all"))

    response = await client.get("/libraries/1/search", params={"q": "beach"})

    assert get_error(response) == (503, "upstream_failed")
