"""Libraries and their items."""

import asyncio
import zlib
from dataclasses import replace

from aiohttp import web
from pydantic import NaiveDatetime

from dev.control.context import PHOTO_POOL, get_section, get_server, parse_body, render_no_content
from dev.fake_plex.catalog.section import Item, Section
from dev.fake_plex.library import Clip, Folder, Photo
from dev.fake_plex.models import ControlModel
from dev.fake_plex.responses import JsonObject
from dev.fake_plex.synthetic import PhotoPool, SyntheticLibrary, build_synthetic_table

LIBRARY_PATH = "/servers/{server}/libraries/{library}"

routes = web.RouteTableDef()


class LibraryUpdate(ControlModel):
    """An omitted field stays unchanged."""

    allows_downloads: bool | None = None
    refreshing: bool | None = None


class NewItem(ControlModel):
    """A photo from the pool, or with `copy_of` a copy of the photo or clip of that title."""

    title: str
    taken_at: NaiveDatetime | None = None
    file_name: str | None = None
    tags: tuple[str, ...] = ()
    corrupt: bool = False
    copy_of: str | None = None


class NewItems(ControlModel):
    folder: str = ""
    items: list[NewItem]


@routes.post("/servers/{server}/libraries")
async def add_synthetic_library(request: web.Request) -> web.Response:
    server = get_server(request)
    library = await parse_body(request, SyntheticLibrary)
    table = await asyncio.to_thread(build_synthetic_table, library, request.app[PHOTO_POOL])
    return web.json_response({"key": server.add_section(library.title, table).key}, status=201)


@routes.patch(LIBRARY_PATH)
async def update_library(request: web.Request) -> web.Response:
    section = get_section(request)
    update = await parse_body(request, LibraryUpdate)
    if update.allows_downloads is not None:
        section.allows_downloads = update.allows_downloads
    if update.refreshing is not None:
        section.is_refreshing = update.refreshing
    return render_no_content()


@routes.delete(LIBRARY_PATH)
async def remove_library(request: web.Request) -> web.Response:
    get_server(request).remove_library(get_section(request).key)
    return render_no_content()


@routes.get(f"{LIBRARY_PATH}/items")
async def find_items(request: web.Request) -> web.Response:
    items = get_section(request).find_items(request.query["title"])
    return web.json_response([_describe_item(item) for item in items])


@routes.post(f"{LIBRARY_PATH}/items")
async def add_items(request: web.Request) -> web.Response:
    section = get_section(request)
    body = await parse_body(request, NewItems)
    files = [_build_file(item, section, request.app[PHOTO_POOL]) for item in body.items]
    items = section.add_files(files, body.folder)
    return web.json_response([_describe_item(item) for item in items], status=201)


@routes.delete(LIBRARY_PATH + "/items/{rating_key:[0-9]+}")
async def remove_item(request: web.Request) -> web.Response:
    get_section(request).remove_item(request.match_info["rating_key"])
    return render_no_content()


def _build_file(item: NewItem, section: Section, pool: PhotoPool) -> Photo | Clip:
    if item.copy_of:
        template = section.find_item(item.copy_of).node
    elif item.corrupt:
        template = pool.corrupt_photo
    else:
        template = pool.photos[zlib.crc32(item.title.encode()) % len(pool.photos)]
    if isinstance(template, Folder):
        raise LookupError(f"copy_of must name a photo or a clip, got the folder {item.copy_of!r}")
    return replace(
        template,
        title=item.title,
        file_name=item.file_name or item.title + template.extension,
        taken_at=item.taken_at,
        tags=item.tags,
    )


def _describe_item(item: Item) -> JsonObject:
    return {
        "ratingKey": item.rating_key,
        "title": item.title,
        "thumbPath": item.thumb_path,
        "partPath": item.part_path,
    }
