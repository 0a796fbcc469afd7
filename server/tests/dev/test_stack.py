import aiohttp

from dev.backend_server import BackendServer
from dev.sockets import ALL_INTERFACES_HOST, LOOPBACK_HOST
from dev.stack import create_app_for_fake_plex


async def test_the_sign_in_page_is_on_the_host_that_the_client_used(plex, database_url):
    plex.host = ALL_INTERFACES_HOST  # Its socket stays on loopback.
    app = create_app_for_fake_plex(plex, {"database_url": database_url, "secret_key": "k" * 32})

    async with (
        BackendServer(LOOPBACK_HOST, 0, lambda: app) as backend,
        aiohttp.ClientSession(backend.url, headers={"Host": "laptop.local:8000"}) as client,
    ):
        pin = await (await client.post("/auth/pins")).json()

    assert pin["authUrl"].startswith(f"http://laptop.local:{plex.port}/auth#?")
