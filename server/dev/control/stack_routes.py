"""The routes that need the dev entry's backend as well as the fake Plex."""

from collections.abc import Awaitable, Callable

from aiohttp import web

from dev.backend_server import BackendServer, BackendState
from dev.control.context import PLEX, parse_body, render_no_content
from dev.fake_plex.models import ControlModel


class BackendUpdate(ControlModel):
    state: BackendState


def add_routes(
    app: web.Application, backend: BackendServer, populate_plex: Callable[[], Awaitable[None]]
) -> None:
    async def reset_stack(_request: web.Request) -> web.Response:
        app[PLEX].faults.clear()  # Releases hanging requests, which would delay the stop.
        await backend.set_state("stopped")
        await app[PLEX].reset()
        await populate_plex()
        await backend.set_state("up")
        return render_no_content()

    async def update_backend(request: web.Request) -> web.Response:
        update = await parse_body(request, BackendUpdate)
        await backend.set_state(update.state)
        return render_no_content()

    app.router.add_post("/reset", reset_stack)
    app.router.add_patch("/backend", update_backend)
