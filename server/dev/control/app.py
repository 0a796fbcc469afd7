"""The control application, which answers loopback clients only."""

from ipaddress import ip_address

from aiohttp import web
from aiohttp.typedefs import Handler
from pydantic import ValidationError

from dev.control import account_routes, library_routes, request_routes, server_routes
from dev.control.context import PHOTO_POOL, PLEX
from dev.fake_plex.service import FakePlex
from dev.fake_plex.synthetic import PhotoPool


def create_control_app(plex: FakePlex, pool: PhotoPool) -> web.Application:
    """Return the application to mount on `plex.app`. Added photos come from `pool`."""
    app = web.Application(middlewares=[_require_loopback_client, _render_errors])
    app[PLEX] = plex
    app[PHOTO_POOL] = pool
    for module in (account_routes, request_routes, server_routes, library_routes):
        app.add_routes(module.routes)
    return app


@web.middleware
async def _require_loopback_client(request: web.Request, handler: Handler) -> web.StreamResponse:
    if not request.remote or not ip_address(request.remote).is_loopback:
        return _render_error(403, f"the client must be on loopback, got {request.remote}")
    return await handler(request)


@web.middleware
async def _render_errors(request: web.Request, handler: Handler) -> web.StreamResponse:
    try:
        return await handler(request)
    except ValidationError as error:
        return _render_error(422, str(error))
    except LookupError as error:
        return _render_error(404, f"not found: {error}")


def _render_error(status: int, message: str) -> web.Response:
    return web.json_response({"message": message}, status=status)
