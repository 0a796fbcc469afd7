import aiohttp
import pytest
from aiohttp import web

from dev.control.app import create_control_app
from dev.fake_plex.service import FakePlex


@web.middleware
async def override_client_address(request, handler):
    return await handler(request.clone(remote=request.headers.get("Test-Client", request.remote)))


@pytest.fixture
async def plex(photo_pool):
    plex = FakePlex()
    plex.app.middlewares.append(override_client_address)
    plex.app.add_subapp("/control", create_control_app(plex, photo_pool))
    async with plex:
        yield plex


@pytest.fixture
async def control(plex):
    async with aiohttp.ClientSession(f"{plex.url}/control/") as client:
        yield client


async def test_a_client_outside_loopback_is_refused(control):
    assert (await control.get("requests", headers={"Test-Client": "192.0.2.7"})).status == 403


@pytest.mark.parametrize(
    "fault", [{"kind": "unknown"}, {"kind": "slow", "delay": 5}, {"kind": "hang", "path": "("}]
)
async def test_an_invalid_fault_is_refused(control, fault):
    assert (await control.post("faults", json=fault)).status == 422


async def test_an_unknown_name_is_reported(control):
    response = await control.get("servers/Attic")

    assert (response.status, await response.json()) == (404, {"message": "not found: 'Attic'"})


async def test_the_log_shows_the_status_that_a_fault_caused(control, server_client):
    await control.post("faults", json={"kind": "status", "status": 509})
    await server_client.get("/identity")

    [entry] = (await (await control.get("requests")).json())["requests"]

    assert (entry["target"], entry["connection"], entry["status"]) == ("Den", "local", 509)


async def test_an_added_item_is_listed(control, get_titles):
    body = {"folder": "New/Album", "items": [{"title": "Comet", "takenAt": "2076-01-01T00:00:00"}]}

    await control.post("servers/Den/libraries/Photos/items", json=body)

    assert await get_titles("/library/sections/1/all?clusterZoomLevel=1&year=2076") == ["Comet"]


async def test_a_synthetic_library_is_listed(control, get_titles):
    await control.post("servers/Den/libraries", json={"title": "Large", "itemCount": 10})

    assert await get_titles("/library/sections") == ["Photos", "Large"]
