"""Original files."""

from aiohttp import web

from dev.fake_plex.catalog.section import PART_ID_OFFSET, Section
from dev.fake_plex.fault_injection import send_body
from dev.fake_plex.library import Clip, Folder, Photo
from dev.fake_plex.responses import render_html_error
from dev.fake_plex.routes.access import SERVER, authenticate_request, require_item

routes = web.RouteTableDef()

_CONTENT_TYPES = {
    "jpeg": "image/jpeg",
    "png": "image/png",
    "gif": "image/gif",
    "tiff": "image/tiff",
    "mp4": "video/mp4",
    "mov": "video/quicktime",
    "mkv": "video/x-matroska",
}


def require_part(request: web.Request, part_id: int) -> tuple[Section, Photo | Clip]:
    item = require_item(request, part_id - PART_ID_OFFSET)
    if isinstance(item.node, Folder):
        raise web.HTTPNotFound
    return item.section, item.node


@routes.get("/library/parts/{part_id:[0-9]+}/{version:[0-9]+}/{name:file[^/]*}")
async def get_part(request: web.Request) -> web.StreamResponse:
    section, file = require_part(request, int(request.match_info["part_id"]))
    if request.query.get("download") == "1":
        if (
            not section.allows_downloads
            and authenticate_request(request) is not request.app[SERVER].owner
        ):
            raise web.HTTPForbidden
    elif isinstance(file, Clip) and file.direct_play_status:
        return render_html_error(file.direct_play_status)

    offsets = _get_requested_offsets(request, file.size_bytes)
    response = web.StreamResponse(headers={"Accept-Ranges": "bytes"})
    response.content_type = _CONTENT_TYPES.get(file.container, "application/octet-stream")
    if "Range" in request.headers:
        if not offsets:
            error = render_html_error(416)
            error.headers["Content-Range"] = f"bytes */{file.size_bytes}"
            return error
        response.set_status(206)
        response.headers["Content-Range"] = f"bytes {offsets[0]}-{offsets[-1]}/{file.size_bytes}"

    with file.source.open("rb") as body:
        body.seek(offsets.start)
        await send_body(request, response, body, len(offsets))
    return response


def _get_requested_offsets(request: web.Request, size_bytes: int) -> range:
    try:
        return range(size_bytes)[request.http_range]
    except ValueError:  # The `Range` header is malformed.
        return range(0)
