"""`/library/sections` and the listings of one section."""

from aiohttp import web

from dev.fake_plex.catalog import facets
from dev.fake_plex.catalog.metadata import (
    describe_item,
    describe_section,
    describe_section_reference,
)
from dev.fake_plex.catalog.query import Parameters, search_rows, select_rows
from dev.fake_plex.catalog.section import Item, Section
from dev.fake_plex.catalog.table import PHOTO_TYPE, IntArray
from dev.fake_plex.responses import JsonObject, get_plex_header
from dev.fake_plex.routes.access import get_shared_sections, require_item, require_section
from dev.fake_plex.routes.paging import build_page, paginate_rows, serve_listing

routes = web.RouteTableDef()


@routes.get("/library/sections")
@serve_listing
def list_sections(request: web.Request) -> JsonObject:
    sections = [describe_section(section) for section in get_shared_sections(request).values()]
    return {"title1": "Plex Library", **paginate_rows(request, "Directory", sections)}


@routes.get("/library/sections/{section}/all")
@serve_listing
def list_items(request: web.Request) -> JsonObject:
    section = require_section(request)
    is_first_page = get_plex_header(request, "X-Plex-Container-Start") in {None, "0"}
    if request.query.get("sort") == "random" and is_first_page:
        section.shuffle_seed += 1
    return _paginate_items(request, section, select_rows(section, _get_parameters(request)))


@routes.get("/library/metadata/{rating_key:[0-9]+}/children")
@serve_listing
def list_children(request: web.Request) -> JsonObject:
    folder = require_item(request, int(request.match_info["rating_key"]))
    rows = select_rows(folder.section, (("parent", folder.rating_key), *_get_parameters(request)))
    container = _paginate_items(request, folder.section, rows)
    return {"key": folder.rating_key, "parentTitle": folder.title, **container}


@routes.get("/library/sections/{section}/search")
@serve_listing
def search_section(request: web.Request) -> JsonObject:
    section = require_section(request)
    if "type" not in request.query:
        raise web.HTTPBadRequest
    rows = search_rows(section, request.query["type"], request.query.get("query", ""))
    return _paginate_items(request, section, rows)


@routes.get("/library/sections/{section}/{facet:year|tag|place}")
@serve_listing
def list_facet_values(request: web.Request) -> JsonObject:
    section = require_section(request)
    type_number = request.query.get("type", str(PHOTO_TYPE))
    if "," in type_number:
        raise web.HTTPBadRequest
    match request.match_info["facet"]:
        case "year":
            values = facets.describe_years(section, int(type_number))
        case "tag":
            values = facets.describe_tags(section, int(type_number))
        case _:
            values = []  # Plex lists no place, even for photos with GPS data.
    return {"viewGroup": "secondary", **paginate_rows(request, "Directory", values)}


@routes.get("/library/sections/{section}/cluster")
@serve_listing
def list_clusters(request: web.Request) -> JsonObject:
    section = require_section(request)
    clusters = facets.describe_clusters(section.key, section.table.get_index())
    return {
        "clusterZoomLevel": 1,
        "clusteringActive": section.is_refreshing,
        "viewGroup": "secondary",
        **paginate_rows(request, "Directory", clusters),
    }


def _get_parameters(request: web.Request) -> Parameters:
    if any("=" in name for name in request.query):  # An operator's final `=` was encoded.
        raise web.HTTPBadRequest
    return tuple(pair for pair in request.query.items() if not pair[0].startswith("X-Plex-"))


def _paginate_items(request: web.Request, section: Section, rows: IntArray) -> JsonObject:
    def describe_row(offset: int) -> JsonObject:
        return describe_item(Item(section, int(rows[offset])))

    return {
        "allowSync": section.allows_downloads,
        **describe_section_reference(section),
        "viewGroup": section.type,
        **build_page(request, "Metadata", len(rows), describe_row),
    }
