import asyncio

import pytest

from dev.fake_plex.faults import Fault
from dev.fake_plex.library import Library
from safelight.plex.server import MAX_CONCURRENT_THUMBNAILS
from tests.support.backend import list_requests
from tests.support.clock import advance_loop_time


@pytest.fixture
async def backend(start_backend):
    return await start_backend(use_tcp=True)


@pytest.fixture
async def full_queue(client, plex, photo):
    """Occupies every thumbnail slot until the faults are cleared."""
    fault = plex.faults.add(Fault(kind="hang", path="width=240"))
    requests = asyncio.gather(
        *(
            client.get("/image", params={"path": photo.thumb_path, "w": 240})
            for _ in range(MAX_CONCURRENT_THUMBNAILS)
        )
    )
    await plex.request_log.wait_until(lambda: fault.hit_count == MAX_CONCURRENT_THUMBNAILS)
    yield
    plex.faults.clear()
    await requests


async def send_thumbnail_request(client, photo):
    """Return the request's task once the request has been written to its socket."""
    is_sent = asyncio.Event()

    async def trace_request(event_name, _details):
        if event_name == "http11.send_request_body.complete":
            is_sent.set()

    parameters = {"path": photo.thumb_path, "w": 240}
    task = asyncio.create_task(
        client.get("/image", params=parameters, extensions={"trace": trace_request})
    )
    await is_sent.wait()
    return task


@pytest.mark.usefixtures("full_queue")
async def test_abandoned_thumbnails_never_reach_plex(client, plex, photo, monkeypatch):
    abandoned_requests = [await send_thumbnail_request(client, photo) for _ in range(20)]
    awaited_request = await send_thumbnail_request(client, photo)
    for request in abandoned_requests:
        request.cancel()
    await asyncio.wait(abandoned_requests)
    await client.get("/health")  # A round trip, after which the backend has seen the disconnects.
    await advance_loop_time(monkeypatch, seconds=1)

    plex.faults.clear()

    assert (await awaited_request).status_code == 200
    assert len(list_requests(plex, "/photo/:/transcode")) == MAX_CONCURRENT_THUMBNAILS + 1


@pytest.mark.usefixtures("full_queue")
@pytest.mark.parametrize("path_attribute", ["part_path", "thumb_path"])
async def test_screen_sized_image_bypasses_the_queue(client, plex, photo, path_attribute):
    response = await client.get(
        "/image", params={"path": getattr(photo, path_attribute), "w": 1080}
    )

    assert response.status_code == 200
    assert plex.request_log.active_count == MAX_CONCURRENT_THUMBNAILS


@pytest.mark.usefixtures("full_queue")
async def test_slow_server_does_not_delay_another_account(backend, plex, guest, build_photo):
    other_server = await plex.add_server("Cottage", owner=guest)
    [photo] = other_server.add_library(Library("Photos")).add_files([build_photo("Lake")])
    guest_client = await backend.sign_in(guest, other_server)

    response = await guest_client.get("/image", params={"path": photo.thumb_path, "w": 360})

    assert response.status_code == 200
    assert plex.request_log.active_count == MAX_CONCURRENT_THUMBNAILS
