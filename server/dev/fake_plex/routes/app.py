"""The route table of a media server, and its two routes that describe the server itself."""

from aiohttp import web
from aiohttp.typedefs import Handler

from dev.fake_plex.responses import render_container, render_html_error
from dev.fake_plex.routes import images, items, parts, sections, video
from dev.fake_plex.routes.access import SERVER, get_shared_sections
from dev.fake_plex.server import SERVER_VERSION, MediaServer


def add_media_server_routes(app: web.Application, server: MediaServer) -> None:
    app[SERVER] = server
    app.middlewares.append(render_errors)
    app.router.add_get("/identity", get_identity)
    app.router.add_get("/", get_capabilities)
    for module in (sections, items, images, parts, video):
        app.add_routes(module.routes)


@web.middleware
async def render_errors(request: web.Request, handler: Handler) -> web.StreamResponse:
    try:
        return await handler(request)
    except web.HTTPError as error:
        return render_html_error(error.status)
    except ValueError:  # Plex answers 500 to an unparseable number and to an unknown sort key.
        return render_html_error(500)


async def get_identity(request: web.Request) -> web.Response:
    identity = {
        "size": 0,
        "claimed": True,
        "machineIdentifier": request.app[SERVER].reported_identifier,
        "version": SERVER_VERSION,
    }
    return render_container(request, identity)


async def get_capabilities(request: web.Request) -> web.Response:
    server = request.app[SERVER]
    sections = get_shared_sections(request).values()
    capabilities = {
        "size": 0,
        "allowSync": any(section.allows_downloads for section in sections),
        "friendlyName": server.name,
        "machineIdentifier": server.reported_identifier,
        "transcoderPhoto": True,
        "transcoderVideo": server.video_transcoder.is_available,
        "version": SERVER_VERSION,
    }
    return render_container(request, capabilities)
