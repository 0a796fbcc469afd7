"""One address of a media server: a loopback port that can refuse or hang by itself."""

import asyncio
import socket
from typing import Literal

from aiohttp import web
from aiohttp.typedefs import Handler

from dev.sockets import LOOPBACK_HOST, bind_socket, get_port

ConnectionKind = Literal["local", "remote", "relay"]
ConnectionState = Literal["up", "dead", "hanging"]

SHUTDOWN_TIMEOUT_SECONDS = 0.001
LISTEN_BACKLOG = 1024


async def start_runner(app: web.Application, bound_socket: socket.socket) -> web.AppRunner:
    """Serve `app`. A handler is cancelled when its client leaves or the runner is cleaned up."""
    runner = web.AppRunner(
        app, handler_cancellation=True, access_log=None, shutdown_timeout=SHUTDOWN_TIMEOUT_SECONDS
    )
    await runner.setup()
    await web.SockSite(runner, bound_socket, backlog=LISTEN_BACKLOG).start()
    return runner


class Connection:
    """A new connection is `dead` until `app` has its routes and the state is set to `up`."""

    def __init__(self, kind: ConnectionKind) -> None:
        self.kind = kind
        self.app = web.Application()
        self._socket = bind_socket(LOOPBACK_HOST, 0)
        self.port = get_port(self._socket)
        self.uri = f"http://{LOOPBACK_HOST}:{self.port}"
        self._runner: web.AppRunner | None = None
        self._answering = asyncio.Event()

    async def set_state(self, state: ConnectionState) -> None:
        """`dead` drops and refuses connections. `hanging` holds requests until it is `up`."""
        if state == "dead" and self._runner:
            await self.close()
            self._socket = bind_socket(LOOPBACK_HOST, self.port)
        elif state != "dead" and not self._runner:
            self._runner = await start_runner(self.app, self._socket)

        if state == "up":
            self._answering.set()
        else:
            self._answering.clear()

    async def close(self) -> None:
        runner, self._runner = self._runner, None
        if runner:
            await runner.cleanup()
        self._socket.close()

    @web.middleware
    async def hold_while_hanging(
        self, request: web.Request, handler: Handler
    ) -> web.StreamResponse:
        await self._answering.wait()
        return await handler(request)
