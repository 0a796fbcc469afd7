import asyncio

import pytest

from dev.fake_plex.faults import Fault
from tests.support.backend import get_error, get_json, list_requests
from tests.support.clock import advance_loop_time


@pytest.fixture
def add_photos(section, build_photo):
    return lambda *dates: section.add_files([build_photo(str(date), date) for date in dates])


async def get_counts(client, route):
    return [tuple(row.values()) for row in await get_json(client, f"/libraries/1/{route}")]


async def test_years_are_newest_first_and_undated_last(client, add_photos):
    add_photos("2021-05-01", None, "2023-02-01", "2023-09-01", "1904-01-01", "2076-06-01")

    counts = await get_counts(client, "years")

    assert counts == [(2076, 1), (2023, 2), (2021, 1), (1904, 1), (None, 1)]


async def test_months_are_newest_first_and_undated_last(client, add_photos):
    add_photos("2020-02-29T23:59", None, "2023-02-01", "2023-02-28", "2023-12-31T12:00")

    counts = await get_counts(client, "months")

    assert counts == [(2023, 12, 1), (2023, 2, 2), (2020, 2, 1), (None, None, 1)]


async def test_midnight_on_1_january_counts_once(client, add_photos):
    add_photos("2022-12-31T23:59:59", "2023-01-01T00:00:00")

    assert await get_counts(client, "months") == [(2023, 1, 1), (2022, 12, 1)]


async def test_years_with_only_clips_are_listed(client, section, add_photos, build_clip):
    add_photos("2010-05-01", "2020-05-01")
    section.add_files([build_clip("Clip", f"{year}-05-01") for year in (1995, 2015, 2024)])

    counts = await get_counts(client, "years")

    assert counts == [(2024, 1), (2020, 1), (2015, 1), (2010, 1), (1995, 1)]


@pytest.mark.usefixtures("section")
async def test_empty_library_has_no_counts(client):
    assert await get_counts(client, "months") == []


async def test_counts_are_cached_while_the_library_is_unchanged(
    client, plex, add_photos, monkeypatch
):
    add_photos("2023-02-01")
    await get_counts(client, "months")
    await advance_loop_time(monkeypatch, seconds=60)
    plex.request_log.clear()

    await get_counts(client, "months")

    assert [entry.path for entry in plex.request_log.entries] == ["/library/sections"]


async def test_counts_follow_a_page_with_a_new_revision(client, add_photos):
    add_photos("2023-02-01")
    await get_counts(client, "months")
    add_photos("2023-02-02")

    await get_json(client, "/libraries/1/items", view="timeline")

    assert await get_counts(client, "months") == [(2023, 2, 2)]


async def test_counts_are_not_cached_during_a_scan(client, section, add_photos):
    section.is_refreshing = True
    await get_counts(client, "years")
    add_photos("2023-02-01")

    assert await get_counts(client, "years") == [(2023, 1)]


async def test_failed_count_is_an_error_and_is_not_cached(client, plex, add_photos):
    add_photos("2022-02-01", "2023-02-01")
    plex.faults.add(Fault(kind="status", path=">=2022-01-01", times=1))

    assert get_error(await client.get("/libraries/1/years")) == (503, "upstream_failed")
    assert await get_counts(client, "years") == [(2023, 1), (2022, 1)]


async def test_concurrent_requests_share_their_count_queries(client, plex, add_photos):
    add_photos("2022-02-01", "2023-02-01")

    await asyncio.gather(*(get_counts(client, route) for route in ["years", "months", "months"]))

    queries = [str(entry.query) for entry in list_requests(plex, "/all")]
    assert len(queries) == len(set(queries))


async def test_page_does_not_wait_for_counts(client, plex, add_photos):
    add_photos(*(f"{year}-02-01" for year in range(2010, 2020)))
    count_fault = plex.faults.add(Fault(kind="hang", path="originallyAvailableAt>"))
    counts = asyncio.create_task(get_counts(client, "years"))
    await plex.request_log.wait_until(lambda: count_fault.hit_count == 6)

    page = await get_json(client, "/libraries/1/items", view="timeline")

    assert (page["total"], count_fault.hit_count) == (10, 6)
    plex.faults.clear()
    await counts


@pytest.mark.parametrize(
    ("today", "expected"),
    [
        ("2024-07-02", [("2023-07-02", 2), ("2019-07-02", 1)]),
        ("2024-02-29", [("2020-02-29", 1)]),
        ("2024-07-04", []),
    ],
)
async def test_on_this_day_lists_earlier_years(client, add_photos, today, expected):
    add_photos("2024-07-02", "2023-07-02", "2023-07-02T23:59", "2023-07-03", "2019-07-02")
    add_photos("2020-02-29", None)

    entries = await get_json(client, "/libraries/1/on-this-day", date=today)

    assert [(entry["date"], entry["count"]) for entry in entries] == expected
    assert [entry["cover"]["takenAt"] for entry in entries] == [date for date, _ in expected]
