"""A running backend and clients for it."""

from contextlib import AsyncExitStack
from dataclasses import dataclass

import httpx
from fastapi import FastAPI

from dev.fake_plex.service import FakePlex

SECRET_KEY = "a-secret-key-that-only-the-tests-use"


@dataclass
class Backend:
    app: FastAPI
    url: str
    transport: httpx.AsyncBaseTransport | None
    plex: FakePlex
    exit_stack: AsyncExitStack

    def create_client(self, token=None, server=None):
        """Return a client that sends `token`, and `server` as the `serverId` parameter."""
        client = httpx.AsyncClient(
            base_url=self.url,
            transport=self.transport,
            headers={"Authorization": f"Bearer {token}"} if token else None,
            params={"serverId": server.machine_identifier} if server else None,
            timeout=30,
            trust_env=False,
        )
        self.exit_stack.push_async_callback(client.aclose)
        return client

    async def claim_pin(self, account):
        """Start a sign-in, complete Plex's page as `account`, and return the path to poll."""
        pin = (await self.create_client().post("/auth/pins")).json()
        self.plex.claim_pin(account, pin["code"])
        return f"/auth/pins/{pin['id']}"

    async def fetch_token(self, account):
        return (await get_json(self.create_client(), await self.claim_pin(account)))["token"]

    async def sign_in(self, account, server=None):
        return self.create_client(await self.fetch_token(account), server)


async def get_json(client, path, /, **parameters):
    response = await client.get(path, params=parameters)
    assert response.status_code == 200, response.text
    return response.json()


def get_error(response):
    """Return the status and the error code."""
    return response.status_code, response.json()["code"]


def get_titles(items):
    return [item["title"] for item in items]


def list_requests(plex, path_suffix):
    return [entry for entry in plex.request_log.entries if entry.path.endswith(path_suffix)]
