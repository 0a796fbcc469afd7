"""Runs the backend, with or without the fake Plex, until SIGINT or SIGTERM."""

import asyncio
import signal

from fastapi import FastAPI, Request
from yarl import URL

from dev.backend_server import BackendServer
from dev.control import stack_routes
from dev.control.app import create_control_app
from dev.demo_accounts import ACCOUNT_DESCRIPTIONS, DemoContent, add_demo_accounts
from dev.fake_plex.service import FakePlex
from dev.sockets import LOOPBACK_HOST, LOOPBACK_HOST_BY_WILDCARD
from safelight.config import Settings
from safelight.dependencies import get_plex_auth_url
from safelight.main import create_app

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)
# End-to-end tests sign in many times from one address.
REQUESTS_PER_MINUTE = 100_000


async def serve_with_real_plex(host: str, port: int, settings: dict[str, str]) -> None:
    """`settings` overrides the environment, which supplies every other setting."""
    backend_settings = Settings.model_validate(settings)
    async with BackendServer(host, port, lambda: create_app(backend_settings)) as backend:
        await _wait_for_stop_signal(f"Backend: {backend.url}")


async def serve_with_fake_plex(
    host: str, port: int, settings: dict[str, str], plex: FakePlex, content: DemoContent
) -> None:
    """Start `plex` with the demo accounts and the control API, and the backend in front of it."""
    backend = BackendServer(host, port, lambda: create_app_for_fake_plex(plex, settings))
    control_app = create_control_app(plex, content.pool)
    stack_routes.add_routes(control_app, backend, lambda: add_demo_accounts(plex, content))
    plex.app.add_subapp("/control", control_app)
    async with plex:
        await add_demo_accounts(plex, content)
        async with backend:
            await _wait_for_stop_signal(f"Backend: {backend.url}\nFake Plex: {plex.url}")


def create_app_for_fake_plex(plex: FakePlex, settings: dict[str, str]) -> FastAPI:
    fake_plex_settings = {
        "plex_account_url": plex.url,
        "plex_auth_url": plex.auth_url,
        "allowed_accounts": list(ACCOUNT_DESCRIPTIONS),
        "trusted_networks": ["127.0.0.1/32"],
        "sign_ins_per_minute": REQUESTS_PER_MINUTE,
        "sign_in_polls_per_minute": REQUESTS_PER_MINUTE,
        "event_batches_per_minute": REQUESTS_PER_MINUTE,
    }

    async def get_reachable_auth_url(request: Request) -> str:
        """Use the host at which the client reached the backend, so that a phone can open it."""
        return str(URL(plex.auth_url).with_host(request.url.hostname or LOOPBACK_HOST))

    app = create_app(Settings.model_validate(settings | fake_plex_settings))
    # Any override slows every request, and with a specific host `plex.auth_url` is reachable.
    if plex.host in LOOPBACK_HOST_BY_WILDCARD:
        app.dependency_overrides[get_plex_auth_url] = get_reachable_auth_url
    return app


async def _wait_for_stop_signal(ready_message: str) -> None:
    """Print `ready_message` once signals are handled, and return at the first signal."""
    loop = asyncio.get_running_loop()
    received = asyncio.Event()
    for number in STOP_SIGNALS:
        signal.signal(number, lambda *_: loop.call_soon_threadsafe(received.set))
    print(ready_message, flush=True)
    await received.wait()
    # A terminal and a process manager both send a signal. The second must not stop the cleanup.
    for number in STOP_SIGNALS:
        signal.signal(number, signal.SIG_IGN)
