import asyncio

import pytest

from dev.fake_plex.faults import Fault
from tests.support.backend import get_error, get_json, list_requests
from tests.support.clock import advance_loop_time

UNREACHABLE = (502, "server_unreachable")


@pytest.fixture
def libraries_path(server):
    return f"/servers/{server.machine_identifier}/libraries"


@pytest.fixture
def get_used_connection(client, plex, libraries_path):
    async def get_used_connection():
        await get_json(client, libraries_path)
        return list_requests(plex, "/library/sections")[-1].connection

    return get_used_connection


async def wait_for_connection(get_used_connection, expected):
    async with asyncio.timeout(5):
        while await get_used_connection() != expected:
            pass


@pytest.mark.parametrize(
    ("local", "remote", "expected"),
    [
        ("up", "up", "local"),
        ("dead", "up", "remote"),
        ("hanging", "up", "remote"),
        ("dead", "hanging", "relay"),
    ],
)
async def test_best_working_connection_is_used(
    server, get_used_connection, local, remote, expected
):
    await server.connections["local"].set_state(local)
    await server.connections["remote"].set_state(remote)

    assert await get_used_connection() == expected


async def test_slow_local_connection_replaces_the_relay_once_it_answers(
    server, get_used_connection
):
    await server.connections["local"].set_state("hanging")
    await server.connections["remote"].set_state("dead")
    assert await get_used_connection() == "relay"

    await server.connections["local"].set_state("up")

    await wait_for_connection(get_used_connection, "local")


async def test_relay_is_replaced_when_a_direct_connection_returns(
    server, get_used_connection, monkeypatch
):
    await server.connections["local"].set_state("dead")
    await server.connections["remote"].set_state("dead")
    assert await get_used_connection() == "relay"

    await server.connections["remote"].set_state("up")
    await advance_loop_time(monkeypatch, seconds=31)

    await wait_for_connection(get_used_connection, "remote")


async def test_request_fails_over_when_its_connection_dies(server, get_used_connection):
    await get_used_connection()

    await server.connections["local"].set_state("dead")

    assert await get_used_connection() == "remote"


async def test_connection_that_starts_hanging_is_replaced_after_one_timeout(
    client, plex, server, libraries_path, get_used_connection, monkeypatch
):
    await get_used_connection()
    await server.connections["local"].set_state("hanging")

    request = asyncio.create_task(client.get(libraries_path))
    await plex.request_log.wait_until(lambda: plex.request_log.active_count)
    await advance_loop_time(monkeypatch, seconds=20)

    assert get_error(await request) == (504, "upstream_timeout")
    assert await get_used_connection() == "remote"


async def test_offline_server_is_unreachable_until_it_returns(client, server, libraries_path):
    await get_json(client, libraries_path)

    await server.set_online(False)
    assert get_error(await client.get(libraries_path)) == UNREACHABLE

    await server.set_online(True)
    assert await get_json(client, libraries_path) == []


async def test_new_address_is_fetched_from_plex_tv(server, get_used_connection):
    remote_connection = server.connections.pop("remote")
    await get_used_connection()

    await server.set_online(False)
    server.connections["remote"] = remote_connection

    assert await get_used_connection() == "remote"


async def test_concurrent_requests_share_one_probe(client, plex, libraries_path):
    await asyncio.gather(*(get_json(client, libraries_path) for _ in range(10)))

    assert [entry.connection for entry in list_requests(plex, "/identity")].count("local") == 1
    assert len(list_requests(plex, "/resources")) == 1


async def test_machine_with_another_identity_receives_no_token(
    client, plex, server, libraries_path
):
    server.reported_identifier = "another-machine"

    assert get_error(await client.get(libraries_path)) == UNREACHABLE

    requests = [entry for entry in plex.request_log.entries if entry.target == server.name]
    assert {(entry.path, entry.headers.get("X-Plex-Token")) for entry in requests} == {
        ("/identity", None)
    }


async def test_redirect_is_not_followed(client, plex, server, libraries_path):
    headers = {"Location": f"{server.connections['remote'].uri}/playlists"}
    plex.faults.add(Fault(kind="status", path="/sections", status=302, headers=headers))

    assert get_error(await client.get(libraries_path)) == (503, "upstream_failed")
    assert list_requests(plex, "/playlists") == []
