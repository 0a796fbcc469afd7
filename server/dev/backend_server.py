"""The backend under Uvicorn in this process, stoppable and restartable on one port."""

import asyncio
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from socket import socket
from typing import Literal, Self

import uvicorn
from starlette.applications import Starlette
from starlette.responses import HTMLResponse
from starlette.routing import Mount
from starlette.types import ASGIApp, Receive, Scope, Send

from dev.middleware import allow_browser_preview
from dev.sockets import bind_socket, build_local_url, get_port

BackendState = Literal["up", "stopped", "bad_gateway"]

# Longer than a client keeps an idle connection, so that the server never closes one in use.
KEEP_ALIVE_SECONDS = 600
SHUTDOWN_TIMEOUT_SECONDS = 1
BAD_GATEWAY_PAGE = "<html><head><title>502</title></head><body><h1>Bad Gateway</h1></body></html>"


class BackendServer:
    """An async context manager that serves a new app from `create_app` at each start."""

    def __init__(self, host: str, port: int, create_app: Callable[[], ASGIApp]) -> None:
        self._host = host
        self._port = port
        self._create_app = create_app
        self._running: tuple[_EmbeddedServer, asyncio.Task[None]] | None = None
        self._lock = asyncio.Lock()

    async def __aenter__(self) -> Self:
        self._socket = bind_socket(self._host, self._port)
        self._port = get_port(self._socket)
        await self.set_state("up")
        return self

    async def __aexit__(self, *_exception: object) -> None:
        await self.set_state("stopped")
        self._socket.close()

    @property
    def url(self) -> str:
        return build_local_url(self._host, self._port)

    async def set_state(self, state: BackendState) -> None:
        """Drop every connection, then serve a new app, a reverse proxy's 502 page, or nothing."""
        async with self._lock:
            await self._stop_server()
            if state == "up":
                await self._start_server(self._create_app())
            elif state == "bad_gateway":
                await self._start_server(Starlette(routes=[Mount("/", _send_bad_gateway)]))

    async def _start_server(self, app: ASGIApp) -> None:
        config = uvicorn.Config(
            allow_browser_preview(app),
            lifespan="on",
            log_level="warning",
            timeout_keep_alive=KEEP_ALIVE_SECONDS,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
        server = _EmbeddedServer(config)
        self._running = server, asyncio.create_task(server.serve([self._socket]))
        await server.startup_finished.wait()
        if not server.started:
            raise RuntimeError("the backend failed to start; see the log above")

    async def _stop_server(self) -> None:
        if not self._running:
            return
        (server, task), self._running = self._running, None
        server.should_exit = True
        await task
        self._socket = bind_socket(self._host, self._port)


class _EmbeddedServer(uvicorn.Server):
    """Leaves signals to its owner, reports its startup, and stops as a killed process does."""

    def __init__(self, config: uvicorn.Config) -> None:
        super().__init__(config)
        self.startup_finished = asyncio.Event()

    @contextmanager
    def capture_signals(self) -> Iterator[None]:
        yield

    async def startup(self, sockets: list[socket] | None = None) -> None:
        try:
            await super().startup(sockets)
        finally:
            self.startup_finished.set()

    async def shutdown(self, sockets: list[socket] | None = None) -> None:
        for connection in self.server_state.connections:
            connection.transport.abort()
        await super().shutdown(sockets)


async def _send_bad_gateway(scope: Scope, receive: Receive, send: Send) -> None:
    await HTMLResponse(BAD_GATEWAY_PAGE, status_code=502)(scope, receive, send)
