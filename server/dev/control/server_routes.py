"""A media server's connections, tokens, shares and transcoders."""

from aiohttp import web
from pydantic import Field

from dev.control.context import PLEX, get_account, get_server, parse_body, render_no_content
from dev.fake_plex.connection import ConnectionKind, ConnectionState
from dev.fake_plex.models import ControlModel
from dev.fake_plex.profiles import ProfileName

routes = web.RouteTableDef()


class ServerUpdate(ControlModel):
    """An omitted field stays unchanged."""

    online: bool | None = None
    connections: dict[ConnectionKind, ConnectionState] = Field(default_factory=dict)
    transcoder_available: bool | None = None
    profile: ProfileName | None = None
    ready_bytes: bool | None = None


@routes.get("/servers/{server}")
async def describe_server(request: web.Request) -> web.Response:
    server = get_server(request)
    accounts = filter(server.is_accessible_to, request.app[PLEX].accounts.values())
    return web.json_response(
        {
            "id": server.machine_identifier,
            "connections": {
                kind: connection.uri for kind, connection in server.connections.items()
            },
            "accessTokens": {
                account.username: server.get_access_token(account) for account in accounts
            },
            "libraries": {section.title: key for key, section in server.sections.items()},
            "transcodes": list(server.video_transcoder.sessions),
        }
    )


@routes.patch("/servers/{server}")
async def update_server(request: web.Request) -> web.Response:
    server = get_server(request)
    update = await parse_body(request, ServerUpdate)
    if update.online is not None:
        await server.set_online(update.online)
    for kind, state in update.connections.items():
        await server.connections[kind].set_state(state)
    if update.transcoder_available is not None:
        server.video_transcoder.is_available = update.transcoder_available
    if update.profile is not None:
        server.set_profile(update.profile)
    if update.ready_bytes is not None:
        server.image_transcoder.serves_ready_bytes = update.ready_bytes
    return render_no_content()


@routes.post("/servers/{server}/rotate-tokens")
async def rotate_tokens(request: web.Request) -> web.Response:
    get_server(request).rotate_tokens()
    return render_no_content()


@routes.put("/servers/{server}/shares/{username}")
async def share_every_library(request: web.Request) -> web.Response:
    get_server(request).share_with(get_account(request))
    return render_no_content()


@routes.delete("/servers/{server}/shares/{username}")
async def remove_share(request: web.Request) -> web.Response:
    get_server(request).remove_share(get_account(request))
    return render_no_content()
