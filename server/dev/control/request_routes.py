"""The request log, and the faults injected into requests."""

from aiohttp import web

from dev.control.context import PLEX, parse_body, render_no_content
from dev.fake_plex.faults import Fault
from dev.fake_plex.request_log import LoggedRequest
from dev.fake_plex.responses import JsonObject

routes = web.RouteTableDef()


@routes.get("/requests")
async def list_requests(request: web.Request) -> web.Response:
    log = request.app[PLEX].request_log
    return web.json_response(
        {
            "requests": [_describe_request(entry) for entry in log.entries],
            "violations": [_describe_request(entry) for entry in log.violations],
            "activeCount": log.active_count,
        }
    )


@routes.delete("/requests")
async def clear_requests(request: web.Request) -> web.Response:
    request.app[PLEX].request_log.clear()
    return render_no_content()


@routes.post("/faults")
async def add_fault(request: web.Request) -> web.Response:
    active = request.app[PLEX].faults.add(await parse_body(request, Fault))
    return web.json_response({"id": active.id}, status=201)


@routes.delete("/faults")
async def clear_faults(request: web.Request) -> web.Response:
    request.app[PLEX].faults.clear()
    return render_no_content()


@routes.delete("/faults/{id:[0-9]+}")
async def remove_fault(request: web.Request) -> web.Response:
    request.app[PLEX].faults.remove(int(request.match_info["id"]))
    return render_no_content()


def _describe_request(entry: LoggedRequest) -> JsonObject:
    return {
        "target": entry.target,
        "connection": entry.connection,
        "method": entry.method,
        "path": entry.path,
        "query": dict(entry.query),
        "headers": dict(entry.headers),
        "status": entry.status,
        "isAllowed": entry.is_allowed,
    }
