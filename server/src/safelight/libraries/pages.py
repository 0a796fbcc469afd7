"""Pages of the lists that the app shows."""

import asyncio
from datetime import date
from typing import NamedTuple

from safelight.items.mapping import build_page_items
from safelight.items.schemas import MediaItem
from safelight.libraries.folders import list_folder
from safelight.libraries.playlists import list_playlist_items
from safelight.libraries.schemas import ItemPage, PageQuery
from safelight.plex import queries
from safelight.plex.items import list_items
from safelight.plex.sections import get_section
from safelight.plex.server import PlexServer


class ListSlice(NamedTuple):
    total: int
    items: list[MediaItem]
    folder_count: int = 0


async def get_item_page(server: PlexServer, library_key: str, query: PageQuery) -> ItemPage:
    section, (total, items, folder_count) = await asyncio.gather(
        get_section(server, library_key), _read_slice(server, library_key, query)
    )
    return ItemPage(total=total, folder_count=folder_count, revision=section.revision, items=items)


async def _read_slice(server: PlexServer, library_key: str, query: PageQuery) -> ListSlice:
    if query.playlist:
        items = await list_playlist_items(server, library_key, query.playlist)
        return ListSlice(len(items), items[query.start : query.start + query.size])
    if query.is_timeline:
        media = await list_items(server, _build_query(library_key, query), query.start, query.size)
        return ListSlice(media.total, build_page_items(media.rows, library_key, query.start))
    folders, media = await list_folder(server, library_key, query)
    items = build_page_items(folders.rows + media.rows, library_key, query.start)
    return ListSlice(folders.total + media.total, items, folder_count=folders.total)


def _build_query(library_key: str, query: PageQuery) -> queries.ItemQuery:
    if query.year:
        first_day, last_day = date(query.year, 1, 1), date(query.year, 12, 31)
        return queries.build_date_range_query(library_key, first_day, last_day)
    if query.date:
        return queries.build_date_range_query(library_key, query.date, query.date)
    if query.tag:
        return queries.build_tag_query(library_key, [query.tag])
    return queries.build_timeline_query(library_key)
