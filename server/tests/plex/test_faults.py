import asyncio

import pytest

from dev.fake_plex.faults import Fault
from tests.support.backend import get_error, get_json, list_requests
from tests.support.clock import advance_loop_time

ITEMS_PATH = "/libraries/1/items"

pytestmark = pytest.mark.usefixtures("photo")


@pytest.fixture
async def connected_client(backend, server, guest):
    server.share_with(guest)
    client = await backend.sign_in(guest, server)
    await get_json(client, ITEMS_PATH)
    return client


async def count_items(client):
    return (await get_json(client, ITEMS_PATH))["total"]


@pytest.mark.parametrize("kind", ["status", "html", "cut", "disconnect"])
async def test_failed_reply_is_retryable(connected_client, plex, kind):
    plex.faults.add(Fault(kind=kind, path="/all"))
    assert get_error(await connected_client.get(ITEMS_PATH)) == (503, "upstream_failed")

    plex.faults.clear()
    assert await count_items(connected_client) == 1


async def test_slow_reply_is_awaited(connected_client, plex, monkeypatch):
    fault = plex.faults.add(Fault(kind="hang", path="/all"))

    count = asyncio.create_task(count_items(connected_client))
    await plex.request_log.wait_until(lambda: fault.hit_count == 2)
    await advance_loop_time(monkeypatch, seconds=12)
    plex.faults.clear()

    assert await count == 1


async def test_rotated_server_token_is_fetched_once(connected_client, plex, server):
    server.rotate_tokens()
    plex.request_log.clear()

    counts = await asyncio.gather(*(count_items(connected_client) for _ in range(5)))

    assert counts == [1] * 5
    assert len(list_requests(plex, "/resources")) == 1


async def test_removed_share_is_not_found_and_keeps_the_session(connected_client, server, guest):
    server.remove_share(guest)

    assert get_error(await connected_client.get(ITEMS_PATH)) == (404, "not_found")
    assert await get_json(connected_client, "/servers") == []


async def test_library_that_is_no_longer_shared_is_refused(connected_client, server, guest):
    server.share_with(guest, section_keys=[])

    assert (await connected_client.get(ITEMS_PATH)).status_code in {403, 404}


async def test_deleted_library_is_not_found(connected_client, server):
    server.remove_library("1")

    assert get_error(await connected_client.get(ITEMS_PATH)) == (404, "not_found")


async def test_server_alone_cannot_end_the_session(connected_client, plex):
    plex.faults.add(Fault(kind="status", path="/library", status=401))

    assert get_error(await connected_client.get(ITEMS_PATH)) == (403, "forbidden")


@pytest.mark.parametrize("path", [ITEMS_PATH, "/servers"])
async def test_revoked_account_token_ends_the_session(connected_client, guest, path):
    guest.revoke_token()

    assert get_error(await connected_client.get(path)) == (401, "unauthorized")


@pytest.mark.parametrize("state", ["down", "rate_limited"])
async def test_browsing_continues_without_plex_tv(connected_client, plex, state):
    plex.account_service.state = state

    assert len(await get_json(connected_client, "/servers")) == 1
    assert await count_items(connected_client) == 1


async def test_plex_tv_outage_before_connecting_is_retryable(client, plex):
    plex.account_service.state = "down"
    assert get_error(await client.get(ITEMS_PATH)) == (503, "upstream_failed")

    plex.account_service.state = "up"
    assert await count_items(client) == 1


async def test_offline_server_is_unreachable_also_without_plex_tv(connected_client, plex, server):
    plex.account_service.state = "down"
    await server.set_online(False)

    assert get_error(await connected_client.get(ITEMS_PATH)) == (502, "server_unreachable")


async def test_restarted_backend_serves_the_next_slide(
    backend, start_backend, owner, server, photo
):
    token = await backend.fetch_token(owner)
    client = (await start_backend()).create_client(token, server)

    response = await client.get("/image", params={"path": photo.part_path, "w": 1080})

    assert response.status_code == 200
