"""Photo playlists. Plex cannot filter or sort them, so they are read whole."""

from async_lru import alru_cache

from safelight.items.mapping import build_media_item, sort_newest_first
from safelight.items.schemas import MediaItem
from safelight.plex.items import list_items
from safelight.plex.queries import build_playlist_query
from safelight.plex.server import PlexServer

MAX_PLAYLIST_ITEMS = 10_000
ROWS_PER_REQUEST = 1000


@alru_cache(maxsize=16, ttl=60)
async def list_playlist_items(
    server: PlexServer, library_key: str, playlist_key: str
) -> list[MediaItem]:
    """Return the playlist's photos and clips that are in the library, newest first."""
    query = build_playlist_query(playlist_key)
    items_by_key: dict[str, MediaItem] = {}
    for start in range(0, MAX_PLAYLIST_ITEMS, ROWS_PER_REQUEST):
        reply = await list_items(server, query, start, ROWS_PER_REQUEST)
        for row in reply.rows:
            if row and row.kind in {"photo", "clip"} and row.library_key in {library_key, None}:
                items_by_key[row.rating_key] = build_media_item(row, library_key)
        if start + ROWS_PER_REQUEST >= reply.total:
            break
    return sort_newest_first(items_by_key.values())
