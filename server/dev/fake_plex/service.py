"""The fake Plex as a whole: plex.tv, its sign-in page and any number of media servers."""

import tempfile
from collections.abc import Iterable
from contextlib import AsyncExitStack
from pathlib import Path
from typing import Self

from aiohttp import web

from dev.fake_plex.account_service import AccountService
from dev.fake_plex.accounts import Account
from dev.fake_plex.allowlist import ACCOUNT_SERVICE
from dev.fake_plex.connection import ConnectionKind, start_runner
from dev.fake_plex.fault_injection import create_fault_middleware
from dev.fake_plex.faults import FaultRegistry
from dev.fake_plex.request_log import RequestLog
from dev.fake_plex.routes.app import add_media_server_routes
from dev.fake_plex.server import MediaServer
from dev.fake_plex.sign_in_page import SIGN_IN_PATH, SignInPage
from dev.sockets import LOOPBACK_HOST, bind_socket, build_local_url, get_port


class FakePlex:
    """An async context manager. plex.tv listens on `host` and `port`; media servers on loopback.

    Attributes:
        app: The application on `port`. More routes can be added before entering the context.
    """

    def __init__(
        self, host: str = LOOPBACK_HOST, port: int = 0, cache_directory: Path | None = None
    ) -> None:
        self.host = host
        self.port = port
        self.accounts: dict[str, Account] = {}
        self.servers: dict[str, MediaServer] = {}
        self.faults = FaultRegistry()
        self.request_log = RequestLog()
        self.account_service = AccountService(self.accounts, self.servers)
        self.app = self._create_app()
        self._cache_directory = cache_directory
        self._exit_stack = AsyncExitStack()

    async def __aenter__(self) -> Self:
        bound_socket = bind_socket(self.host, self.port)
        self.port = get_port(bound_socket)
        runner = await start_runner(self.app, bound_socket)
        self._exit_stack.push_async_callback(runner.cleanup)
        return self

    async def __aexit__(self, *_exception: object) -> None:
        await self._remove_servers()
        await self._exit_stack.aclose()

    @property
    def url(self) -> str:
        return build_local_url(self.host, self.port)

    @property
    def auth_url(self) -> str:
        return self.url + SIGN_IN_PATH

    def add_account(self, username: str, description: str = "") -> Account:
        """Add an account that can sign in. The sign-in page shows `description`."""
        self.accounts[username] = Account(len(self.accounts) + 1, username, description)
        return self.accounts[username]

    async def add_server(
        self,
        name: str,
        owner: Account,
        connection_kinds: Iterable[ConnectionKind] = ("local", "remote", "relay"),
    ) -> MediaServer:
        """Start a media server with one loopback port for each of `connection_kinds`."""
        server = MediaServer(name, owner, connection_kinds, self._get_cache_directory())
        self.servers[name] = server
        for connection in server.connections.values():
            connection.app.middlewares.extend(
                [
                    self.request_log.create_middleware(name, connection.kind),
                    connection.hold_while_hanging,
                    create_fault_middleware(self.faults, name),
                ]
            )
            add_media_server_routes(connection.app, server)
        await server.set_online(True)
        return server

    def claim_pin(self, account: Account, code: str | None = None) -> None:
        """Do what the sign-in page does. Without `code`, claim the newest pending PIN."""
        self.account_service.pins.claim_pin(account, code)

    async def reset(self) -> None:
        """Remove every server, account, PIN, fault and logged request."""
        await self._remove_servers()
        self.accounts.clear()
        self.account_service.pins.expire_pins()
        self.account_service.state = "up"
        self.faults.clear()
        self.request_log.clear()
        self.request_log.violations.clear()

    def _create_app(self) -> web.Application:
        api = web.Application(
            middlewares=[
                self.request_log.create_middleware(ACCOUNT_SERVICE),
                create_fault_middleware(self.faults, ACCOUNT_SERVICE),
            ]
        )
        self.account_service.add_routes(api)
        app = web.Application()
        app.add_subapp("/api", api)
        SignInPage(self.accounts, self.account_service.pins).add_routes(app)
        return app

    def _get_cache_directory(self) -> Path:
        if not self._cache_directory:
            temporary_directory = tempfile.TemporaryDirectory(prefix="fake-plex-")
            self._cache_directory = Path(self._exit_stack.enter_context(temporary_directory))
        return self._cache_directory

    async def _remove_servers(self) -> None:
        while self.servers:
            _, server = self.servers.popitem()
            await server.close()
