"""Item details and playlists, which span the sections of a server."""

from aiohttp import web

from dev.fake_plex.catalog.metadata import (
    describe_item,
    describe_item_details,
    describe_section_reference,
)
from dev.fake_plex.catalog.section import CREATED_AT, Item, Section, get_section_key
from dev.fake_plex.responses import JsonObject
from dev.fake_plex.routes.access import find_item, get_shared_sections
from dev.fake_plex.routes.paging import build_page, paginate_rows, serve_listing

routes = web.RouteTableDef()


@routes.get("/library/metadata/{rating_keys}")
@serve_listing
def get_items(request: web.Request) -> JsonObject:
    """Return rows in request order. Missing ids are dropped; all of them missing is a 404."""
    rating_keys = request.match_info["rating_keys"].split(",")
    items = [item for key in rating_keys if (item := find_item(request, int(key)))]
    if not items:
        raise web.HTTPNotFound
    return {
        "allowSync": items[0].section.allows_downloads,
        **describe_section_reference(items[0].section),
        **paginate_rows(request, "Metadata", [describe_item_details(item) for item in items]),
    }


@routes.get("/playlists")
@serve_listing
def list_playlists(request: web.Request) -> JsonObject:
    playlists = [
        _describe_playlist(section, rating_key)
        for section in get_shared_sections(request).values()
        for rating_key in section.playlist_titles
        if request.query.get("playlistType", "photo") == "photo"
    ]
    return paginate_rows(request, "Metadata", playlists)


@routes.get("/playlists/{rating_key:[0-9]+}/items")
@serve_listing
def list_playlist_items(request: web.Request) -> JsonObject:
    rating_key = int(request.match_info["rating_key"])
    section = get_shared_sections(request).get(get_section_key(rating_key))
    if not section or rating_key not in section.playlist_titles:
        raise web.HTTPNotFound
    items = _get_playlist_items(section, rating_key)

    def describe_row(offset: int) -> JsonObject:
        return describe_item(items[offset]) | describe_section_reference(section)

    playlist = _describe_playlist(section, rating_key)
    return playlist | build_page(request, "Metadata", len(items), describe_row)


def _get_playlist_items(section: Section, rating_key: int) -> list[Item]:
    rows = section.table.playlists[section.playlist_titles[rating_key]]
    return [Item(section, row) for row in rows if section.table.has_row(row)]


def _describe_playlist(section: Section, rating_key: int) -> JsonObject:
    """A playlist belongs to a user, so its row does not name a section."""
    return {
        "ratingKey": str(rating_key),
        "key": f"/playlists/{rating_key}/items",
        "type": "playlist",
        "title": section.playlist_titles[rating_key],
        "smart": False,
        "playlistType": "photo",
        "composite": f"/playlists/{rating_key}/composite/{CREATED_AT}",
        "leafCount": len(_get_playlist_items(section, rating_key)),
        "addedAt": CREATED_AT,
        "updatedAt": CREATED_AT,
    }
