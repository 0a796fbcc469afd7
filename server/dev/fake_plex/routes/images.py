"""`/photo/:/transcode` and stored thumbnails."""

import gzip
import re

from aiohttp import web

from dev.fake_plex.catalog.section import Item
from dev.fake_plex.image_conversion import MAX_OUTPUT_PIXELS, ConversionOptions, ImageSource
from dev.fake_plex.library import Clip, Photo
from dev.fake_plex.routes.access import SERVER, authenticate_request, require_item
from dev.fake_plex.routes.parts import require_part

routes = web.RouteTableDef()

_THUMBNAIL_PATH = re.compile(r"/library/metadata/([0-9]+)/(?:thumb|composite)/[0-9]+")
_PART_PATH = re.compile(r"/library/parts/([0-9]+)/[0-9]+/file[^/]*")


@routes.get("/photo/:/transcode")
async def transcode_photo(request: web.Request) -> web.Response:
    authenticate_request(request)
    query = request.query
    if not all(query.get(name) for name in ("url", "width", "height")):
        raise web.HTTPBadRequest
    if query.get("format") not in {None, "jpeg", "png"}:
        raise web.HTTPBadRequest
    options = ConversionOptions(
        width=int(query["width"]),
        height=int(query["height"]),
        covers_box=_parse_boolean(query.get("minSize", "0")),
        upscales=_parse_boolean(query.get("upscale", "0")),
        rotates=_parse_boolean(query.get("rotate", "1")),
        format=query.get("format"),
        quality=int(query.get("quality", ConversionOptions.quality)),
    )
    return await _render_image(request, _resolve_source(request, query["url"]), options)


@routes.get("/library/metadata/{rating_key:[0-9]+}/{kind:thumb|composite}/{version:[0-9]+}")
async def get_thumbnail(request: web.Request) -> web.Response:
    item = require_item(request, int(request.match_info["rating_key"]))
    options = ConversionOptions(width=MAX_OUTPUT_PIXELS, height=MAX_OUTPUT_PIXELS, format="jpeg")
    return await _render_image(request, _get_thumbnail_source(item), options)


async def _render_image(
    request: web.Request, source: ImageSource | None, options: ConversionOptions
) -> web.Response:
    server = request.app[SERVER]
    image = await server.image_transcoder.convert_source(
        source, options, server.profile.conversions
    )
    if not image:
        raise web.HTTPInternalServerError
    # Plex labels a PNG `image/jpeg` unless `format=png` asked for it.
    headers = {
        "Content-Type": f"image/{options.format or 'jpeg'}",
        "Cache-Control": "max-age=259200",
    }
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        image = gzip.compress(image, compresslevel=0)
        headers["Content-Encoding"] = "gzip"
    return web.Response(body=image, headers=headers)


def _resolve_source(request: web.Request, url: str) -> ImageSource | None:
    """Return what to decode for `url`, or `None` if the conversion fails."""
    if match := _THUMBNAIL_PATH.fullmatch(url):
        return _get_thumbnail_source(require_item(request, int(match[1])))
    if match := _PART_PATH.fullmatch(url):
        _, file = require_part(request, int(match[1]))
        if isinstance(file, Photo) and not file.conversion_fails:
            return ImageSource(file.conversion_source or file.source)
        return None
    # Plex would fetch any other URL. The fake only logs the request as a violation.
    raise web.HTTPNotFound


def _get_thumbnail_source(item: Item) -> ImageSource | None:
    file = item.thumbnail_file
    if not file or file.thumbnail_fails:
        return None
    if file.thumbnail_source:
        return ImageSource(file.thumbnail_source, max_edge=file.thumbnail_size)
    if isinstance(file, Clip):
        return ImageSource(file.source, is_video=True, max_edge=file.thumbnail_size)
    return ImageSource(file.conversion_source or file.source, max_edge=file.thumbnail_size)


def _parse_boolean(value: str) -> bool:
    if value not in {"0", "1"}:
        raise web.HTTPBadRequest
    return value == "1"
