"""Counts per year, month and anniversary. Plex has no endpoint for any of them."""

import asyncio
import calendar
from collections.abc import Hashable
from datetime import MAXYEAR, UTC, date, datetime

from async_lru import alru_cache

from safelight.concurrency import run_concurrently
from safelight.items.mapping import build_page_items
from safelight.libraries.counts import count_periods, split_count
from safelight.libraries.schemas import MonthCount, OnThisDayEntry, YearCount
from safelight.plex.items import ItemSlice, list_items
from safelight.plex.models import Section
from safelight.plex.queries import build_date_range_query, build_timeline_query
from safelight.plex.sections import get_section, list_photo_years
from safelight.plex.server import PlexServer

# An earlier date is a file system's zero value. Such items sort last and count as undated.
YEARS = range(1800, MAXYEAR + 1)
RECENT_YEAR_COUNT = 3
MONTHS = range(1, 13)


def _build_cache_key(server: PlexServer, section: Section, *arguments: Hashable) -> Hashable:
    """Return a key that matches until the library changes, and never during a scan."""
    return object() if section.refreshing else (server, section.key, section.revision, *arguments)


# The TTL covers the changes that do not raise Plex's change counter.
_cache_by_revision = alru_cache(maxsize=512, ttl=600, key=_build_cache_key)


async def count_items_by_year(server: PlexServer, library_key: str) -> list[YearCount]:
    return await _count_years(server, await get_section(server, library_key, allow_cached=True))


async def count_items_by_month(server: PlexServer, library_key: str) -> list[MonthCount]:
    return await _count_months(server, await get_section(server, library_key, allow_cached=True))


async def list_on_this_day(
    server: PlexServer, library_key: str, today: date
) -> list[OnThisDayEntry]:
    section = await get_section(server, library_key, allow_cached=True)
    return await _list_anniversaries(server, section, today)


@_cache_by_revision
async def _count_years(server: PlexServer, section: Section) -> list[YearCount]:
    async def count_range(years: range) -> int:
        first_day, last_day = date(years[0], 1, 1), date(years[-1], 12, 31)
        return (await _list_date_range(server, section, first_day, last_day, size=0)).total

    # Most libraries reach the present, so the recent years are counted while Plex lists the rest.
    recent_years = range(datetime.now(UTC).year + 1 - RECENT_YEAR_COUNT, YEARS.stop)

    async def count_earlier_years() -> dict[int, int]:
        photo_years = await list_photo_years(server, section.key)
        return await count_periods(range(YEARS.start, recent_years.start), photo_years, count_range)

    earlier_counts, recent_counts, all_items = await asyncio.gather(
        count_earlier_years(),
        count_periods(recent_years, recent_years[:RECENT_YEAR_COUNT], count_range),
        list_items(server, build_timeline_query(section.key), start=0, size=0),
    )
    counts = earlier_counts | recent_counts
    year_counts = [
        YearCount(year=year, count=counts[year]) for year in sorted(counts, reverse=True)
    ]
    undated_count = all_items.total - sum(counts.values())
    if undated_count > 0:
        year_counts.append(YearCount(year=None, count=undated_count))
    return year_counts


@_cache_by_revision
async def _count_months(server: PlexServer, section: Section) -> list[MonthCount]:
    counts_by_year = await run_concurrently(
        _split_year(server, section, year_count.year, year_count.count)
        for year_count in await _count_years(server, section)
    )
    return [month_count for month_counts in counts_by_year for month_count in month_counts]


async def _split_year(
    server: PlexServer, section: Section, year: int | None, total: int
) -> list[MonthCount]:
    if year is None:
        return [MonthCount(year=None, month=None, count=total)]

    async def count_range(months: range) -> int:
        first_day = date(year, months[0], 1)
        last_day = date(year, months[-1], _count_days(year, months[-1]))
        return (await _list_date_range(server, section, first_day, last_day, size=0)).total

    counts = await split_count(MONTHS, total, count_range)
    return [
        MonthCount(year=year, month=month, count=counts[month])
        for month in sorted(counts, reverse=True)
    ]


@_cache_by_revision
async def _list_anniversaries(
    server: PlexServer, section: Section, today: date
) -> list[OnThisDayEntry]:
    years = [year_count.year for year_count in await _count_years(server, section)]
    days = [
        today.replace(year=year)
        for year in years
        if year and year < today.year and today.day <= _count_days(year, today.month)
    ]
    replies = await run_concurrently(
        _list_date_range(server, section, day, day, size=1) for day in days
    )
    return [
        OnThisDayEntry(date=day, count=reply.total, cover=cover)
        for day, reply in zip(days, replies, strict=True)
        for cover in build_page_items(reply.rows, section.key, start=0)
    ]


async def _list_date_range(
    server: PlexServer, section: Section, first_day: date, last_day: date, size: int
) -> ItemSlice:
    query = build_date_range_query(section.key, first_day, last_day)
    async with server.count_semaphore:
        return await list_items(server, query, start=0, size=size)


def _count_days(year: int, month: int) -> int:
    return calendar.monthrange(year, month)[1]
