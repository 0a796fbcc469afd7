"""Paged replies, with the `short_page` and `malformed_row` faults."""

from collections.abc import Callable, Sequence
from functools import wraps

from aiohttp import web
from aiohttp.typedefs import Handler

from dev.fake_plex.faults import get_faults
from dev.fake_plex.responses import JsonObject, get_plex_header, render_container
from dev.fake_plex.routes.access import SERVER

MALFORMED_ROW = {"type": "photo", "title": 404, "Media": "unavailable"}


def serve_listing(build_container: Callable[[web.Request], JsonObject]) -> Handler:
    """Make a handler that runs `build_container` in one of the server's listing slots."""

    @wraps(build_container)
    async def handle_listing(request: web.Request) -> web.Response:
        async with request.app[SERVER].profile.listings.occupy_slot():
            return render_container(request, build_container(request))

    return handle_listing


def build_page(
    request: web.Request, element: str, total: int, describe_row: Callable[[int], JsonObject]
) -> JsonObject:
    """Return the requested page of `total` rows under the key `element`.

    With only one of the two paging values, or a negative one, Plex returns every row.
    """
    start = int(get_plex_header(request, "X-Plex-Container-Start") or -1)
    size = int(get_plex_header(request, "X-Plex-Container-Size") or -1)
    is_paged = start >= 0 and size >= 0
    offsets = range(total)[start : start + size] if is_paged else range(total)
    for fault in get_faults(request, "short_page"):
        offsets = offsets[: fault.row_count]
    malformed_offsets = {fault.row_index for fault in get_faults(request, "malformed_row")}
    rows = [
        MALFORMED_ROW if offset in malformed_offsets else describe_row(offset) for offset in offsets
    ]
    paging = {"totalSize": total, "offset": start} if is_paged else {}
    return {"size": len(rows), **paging, element: rows}


def paginate_rows(request: web.Request, element: str, rows: Sequence[JsonObject]) -> JsonObject:
    return build_page(request, element, len(rows), lambda offset: rows[offset])
