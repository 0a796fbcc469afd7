import asyncio
from contextlib import asynccontextmanager

import pytest

from dev.fake_plex.faults import Fault
from dev.fake_plex.library import Library
from safelight.media.images import DISCONNECT_CHECK_THRESHOLD_SECONDS
from safelight.plex.server import MAX_CONCURRENT_THUMBNAILS, MAX_CONCURRENT_VIEWER_IMAGES
from tests.support.backend import list_requests
from tests.support.clock import advance_loop_time
from tests.support.images import get_photo, get_thumbnail


@pytest.fixture
async def backend(start_backend):
    return await start_backend(use_tcp=True)


@asynccontextmanager
async def hold_conversions(client, plex, photo, width, count):
    """Keep `count` conversions in progress in Plex."""
    fault = plex.faults.add(Fault(kind="hang", path=f"width={width}"))
    requests = asyncio.gather(*(get_thumbnail(client, photo, width) for _ in range(count)))
    await plex.request_log.wait_until(lambda: fault.hit_count == count)
    yield
    plex.faults.clear()
    await requests


@pytest.fixture
async def full_thumbnail_queue(client, plex, photo):
    async with hold_conversions(client, plex, photo, 240, MAX_CONCURRENT_THUMBNAILS):
        yield


async def send_thumbnail_request(client, photo, width):
    """Return the request's task once the request has been written to its socket."""
    is_sent = asyncio.Event()

    async def trace_request(event_name, _details):
        if event_name == "http11.send_request_body.complete":
            is_sent.set()

    parameters = {"path": photo.thumb_path, "w": width}
    task = asyncio.create_task(
        client.get("/image", params=parameters, extensions={"trace": trace_request})
    )
    await is_sent.wait()
    return task


@pytest.mark.parametrize(
    ("width", "slot_count"),
    [(240, MAX_CONCURRENT_THUMBNAILS), (1080, MAX_CONCURRENT_VIEWER_IMAGES)],
    ids=["grid", "viewer"],
)
async def test_abandoned_images_never_reach_plex(
    client, plex, photo, monkeypatch, width, slot_count
):
    async with hold_conversions(client, plex, photo, width, slot_count):
        *abandoned_requests, awaited_request = [
            await send_thumbnail_request(client, photo, width) for _ in range(10)
        ]
        for request in abandoned_requests:
            request.cancel()
        await asyncio.wait(abandoned_requests)
        await client.get("/health")  # After this round trip, the backend has seen the disconnects.
        await advance_loop_time(monkeypatch, 2 * DISCONNECT_CHECK_THRESHOLD_SECONDS)

    assert (await awaited_request).status_code == 200
    assert len(list_requests(plex, "/photo/:/transcode")) == slot_count + 1


@pytest.mark.usefixtures("full_thumbnail_queue")
@pytest.mark.parametrize("get_image", [get_photo, get_thumbnail])
async def test_screen_sized_image_does_not_wait_for_thumbnails(client, plex, photo, get_image):
    response = await get_image(client, photo, 1080)

    assert response.status_code == 200
    assert plex.request_log.active_count == MAX_CONCURRENT_THUMBNAILS


@pytest.mark.usefixtures("full_thumbnail_queue")
async def test_slow_server_does_not_delay_another_account(backend, plex, guest, build_photo):
    other_server = await plex.add_server("Cottage", owner=guest)
    [photo] = other_server.add_library(Library("Photos")).add_files([build_photo("Lake")])
    guest_client = await backend.sign_in(guest, other_server)

    response = await get_thumbnail(guest_client, photo, 360)

    assert response.status_code == 200
    assert plex.request_log.active_count == MAX_CONCURRENT_THUMBNAILS
