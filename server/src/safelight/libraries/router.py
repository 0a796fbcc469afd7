import datetime as dt
from typing import Annotated

from fastapi import APIRouter, Path, Query

from safelight.dependencies import PlexServerDep
from safelight.errors import PLEX_SERVER_ERROR_CODES, describe_errors
from safelight.libraries import pages, search, timeline
from safelight.libraries.schemas import (
    ItemPage,
    MonthCount,
    OnThisDayEntry,
    PageQuery,
    SearchResults,
    YearCount,
)
from safelight.schemas import PlexKey

MAX_QUERY_LENGTH = 200

LibraryKeyPath = Annotated[PlexKey, Path(alias="key")]

router = APIRouter(
    prefix="/libraries/{key}",
    tags=["libraries"],
    responses=describe_errors(*PLEX_SERVER_ERROR_CODES),
)


@router.get("/items")
async def get_item_page(
    library_key: LibraryKeyPath, query: Annotated[PageQuery, Query()], server: PlexServerDep
) -> ItemPage:
    """Return one page of a folder (subfolders first) or of the timeline."""
    return await pages.get_item_page(server, library_key, query)


@router.get("/years")
async def list_year_counts(library_key: LibraryKeyPath, server: PlexServerDep) -> list[YearCount]:
    """Return the item count of each year that has items, newest first and undated last."""
    return await timeline.count_items_by_year(server, library_key)


@router.get("/months")
async def list_month_counts(library_key: LibraryKeyPath, server: PlexServerDep) -> list[MonthCount]:
    """Return the item count of each month that has items, newest first and undated last."""
    return await timeline.count_items_by_month(server, library_key)


@router.get("/on-this-day")
async def list_on_this_day(
    library_key: LibraryKeyPath,
    date: Annotated[dt.date, Query(description="Today's date on the device.")],
    server: PlexServerDep,
) -> list[OnThisDayEntry]:
    """Return an entry for each earlier year with items on this month and day, newest first."""
    return await timeline.list_on_this_day(server, library_key, date)


@router.get("/search")
async def search_library(
    library_key: LibraryKeyPath,
    text: Annotated[str, Query(alias="q", max_length=MAX_QUERY_LENGTH)],
    server: PlexServerDep,
) -> SearchResults:
    """Return the photos and clips whose title or tag matches, and the matching collections."""
    return await search.search_library(server, library_key, text)
