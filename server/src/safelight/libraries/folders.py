"""A folder as one list, subfolders first, joined from Plex's two typed listings."""

import asyncio

from cachetools import TTLCache

from safelight.libraries.schemas import PageQuery
from safelight.plex.items import ItemSlice, fetch_item, list_items
from safelight.plex.queries import ItemType, build_folder_query
from safelight.plex.server import PlexServer

# The offset into the photos and clips depends on the number of subfolders. Assuming the last
# known number lets both listings run concurrently; a wrong assumption costs a second request.
_folder_counts: TTLCache[tuple[PlexServer, str, str | None], int] = TTLCache(
    maxsize=16_384, ttl=3600
)


async def list_folder(
    server: PlexServer, library_key: str, query: PageQuery
) -> tuple[ItemSlice, ItemSlice]:
    """Return the page's subfolders, and its photos and clips."""
    folder_query, media_query = (
        build_folder_query(library_key, query.parent, item_type, descending=query.order == "desc")
        for item_type in (ItemType.FOLDER, ItemType.PHOTO_OR_CLIP)
    )
    cache_key = (server, library_key, query.parent)
    assumed = _get_media_offsets(query, _folder_counts.get(cache_key, 0))
    folders, media = await asyncio.gather(
        list_items(server, folder_query, query.start, query.size),
        list_items(server, media_query, assumed.start, len(assumed)),
    )
    _folder_counts[cache_key] = folders.total

    actual = _get_media_offsets(query, folders.total)
    if actual and (actual.start != assumed.start or actual.stop > assumed.stop):
        media = await list_items(server, media_query, actual.start, len(actual))
    if query.parent and folders.total + media.total == 0:
        await fetch_item(server, query.parent)  # Plex lists a deleted folder as an empty one.
    return folders, ItemSlice(media.total, media.rows[: len(actual)])


def _get_media_offsets(query: PageQuery, folder_count: int) -> range:
    return range(max(0, query.start - folder_count), query.start + query.size - folder_count)
