import asyncio

import aiohttp
import pytest

from dev.fake_plex.faults import Fault

ALL = "/library/sections/1/all"


async def test_a_fault_hits_only_its_path_and_its_number_of_requests(plex, server_client):
    plex.faults.add(Fault(kind="status", path="/all", status=503, times=1))

    statuses = [(await server_client.get(path)).status for path in ("/identity", ALL, ALL)]

    assert statuses == [200, 503, 200]


async def test_a_fault_without_a_target_spares_plex_tv(plex, account_client):
    plex.faults.add(Fault(kind="status"))

    assert (await account_client.post("/api/v2/pins")).status == 201


async def test_a_hanging_request_is_answered_once_the_fault_is_removed(plex, server_client):
    fault = plex.faults.add(Fault(kind="hang", path="/all"))
    request = asyncio.ensure_future(server_client.get(ALL))
    await plex.request_log.wait_until(lambda: plex.request_log.active_count)
    await server_client.get("/identity")
    assert not request.done()

    plex.faults.remove(fault.id)

    assert (await request).status == 200


async def test_a_cut_transfer_ends_before_its_content_length(plex, server_client, section):
    plex.faults.add(Fault(kind="cut"))

    response = await server_client.get(section.find_item("Waves").part_path)

    with pytest.raises(aiohttp.ClientPayloadError):
        await response.read()


async def test_a_disconnect_sends_no_reply(plex, server_client):
    plex.faults.add(Fault(kind="disconnect"))

    with pytest.raises(aiohttp.ServerDisconnectedError):
        await server_client.get(ALL)


async def test_a_short_page_keeps_its_total(plex, get_container):
    plex.faults.add(Fault(kind="short_page", row_count=1))

    page = await get_container(f"{ALL}?X-Plex-Container-Start=0&X-Plex-Container-Size=100")

    assert (len(page["Metadata"]), page["totalSize"]) == (1, 4)


async def test_a_malformed_row_keeps_its_offset(plex, get_container):
    plex.faults.add(Fault(kind="malformed_row", row_index=2))

    page = await get_container(f"{ALL}?X-Plex-Container-Start=1&X-Plex-Container-Size=3")

    assert ["ratingKey" in row for row in page["Metadata"]] == [True, False, True]


async def test_a_dead_connection_refuses_while_another_answers(server, server_client):
    await server_client.get("/identity")

    await server.connections["local"].set_state("dead")

    with pytest.raises(aiohttp.ClientConnectorError):
        await server_client.get("/identity")
    assert (await server_client.get(f"{server.connections['remote'].uri}/identity")).status == 200


async def test_a_server_returns_on_the_same_address(server, server_client):
    await server.set_online(False)
    await server.set_online(True)

    assert (await server_client.get("/identity")).status == 200


async def test_rotation_invalidates_the_old_server_token(server, server_client):
    server.rotate_tokens()

    assert (await server_client.get(ALL)).status == 401
