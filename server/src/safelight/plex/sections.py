"""A server's photo libraries, and the years, tags and playlists that they offer."""

from async_lru import alru_cache

from safelight.concurrency import run_concurrently
from safelight.errors import ApiError, ErrorCode
from safelight.plex.allowlist import Parameters
from safelight.plex.models import FilterValue, Listing, Playlist, Section, T
from safelight.plex.queries import ItemType
from safelight.plex.server import PlexServer, PlexStatusError

SECTIONS_TTL_SECONDS = 2


@alru_cache(maxsize=1024, ttl=SECTIONS_TTL_SECONDS)
async def _fetch_sections(server: PlexServer) -> list[Section]:
    listing = await server.fetch_model("/library/sections", {}, Listing[Section])
    return [section for section in listing.valid_rows if section.type == "photo"]


async def list_sections(server: PlexServer, *, allow_cached: bool = False) -> list[Section]:
    """Return the photo libraries, up to `SECTIONS_TTL_SECONDS` old if `allow_cached`."""
    if not allow_cached:
        _fetch_sections.cache_invalidate(server)
    return await _fetch_sections(server)


async def get_section(
    server: PlexServer, library_key: str, *, allow_cached: bool = False
) -> Section:
    for section in await list_sections(server, allow_cached=allow_cached):
        if section.key == library_key:
            return section
    if allow_cached:
        return await get_section(server, library_key)
    raise ApiError(ErrorCode.NOT_FOUND, "The server has no photo library with this key.")


async def list_photo_years(server: PlexServer, library_key: str) -> set[int]:
    """Return the years that have photos. Plex gives no counts, and omits years with only clips."""
    years = await _list_optional_rows(
        server,
        f"/library/sections/{library_key}/year",
        {"type": ItemType.PHOTO},
        Listing[FilterValue],
    )
    return {int(year.key) for year in years}


async def list_tags(server: PlexServer, library_key: str) -> list[FilterValue]:
    path = f"/library/sections/{library_key}/tag"
    photo_tags, clip_tags = await run_concurrently(
        _list_optional_rows(server, path, {"type": item_type}, Listing[FilterValue])
        for item_type in (ItemType.PHOTO, ItemType.CLIP)
    )
    return list(dict.fromkeys(photo_tags + clip_tags))


async def list_playlists(server: PlexServer) -> list[Playlist]:
    """Return the account's photo playlists, which belong to no single library."""
    return await _list_optional_rows(
        server, "/playlists", {"playlistType": "photo"}, Listing[Playlist]
    )


async def _list_optional_rows(
    server: PlexServer, path: str, parameters: Parameters, model: type[Listing[T]]
) -> list[T]:
    """Return no rows if Plex does not support the query."""
    try:
        return (await server.fetch_model(path, parameters, model)).valid_rows
    except PlexStatusError as error:
        if error.is_unsupported:
            return []
        raise
