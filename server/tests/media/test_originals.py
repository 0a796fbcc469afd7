import gzip

import httpx
import pytest

from dev.fake_plex.faults import Fault
from tests.support.backend import get_error


async def stream_part(client, item, headers=None, **parameters):
    return await client.get(
        "/stream", params={"path": item.part_path, **parameters}, headers=headers
    )


@pytest.fixture
def content(clip):
    return clip.node.source.read_bytes()


@pytest.fixture
async def tcp_client(start_backend, owner, server):
    return await (await start_backend(use_tcp=True)).sign_in(owner, server)


async def test_original_is_relayed_unchanged(client, clip, content):
    response = await stream_part(client, clip)

    assert response.content == content
    assert response.headers["Content-Length"] == str(len(content))
    assert response.headers["Accept-Ranges"] == "bytes"


async def test_range_is_forwarded(client, clip, content):
    response = await stream_part(client, clip, {"Range": "bytes=10-19"})

    assert (response.status_code, response.content) == (206, content[10:20])
    assert response.headers["Content-Range"] == f"bytes 10-19/{len(content)}"


async def test_range_past_the_end_is_not_satisfiable(client, clip, content):
    response = await stream_part(client, clip, {"Range": f"bytes={len(content)}-"})

    assert get_error(response) == (416, "range_not_satisfiable")
    assert response.headers["Content-Range"] == f"bytes */{len(content)}"


@pytest.mark.parametrize("byte_range", ["bytes=0-1,5-6", "items=1-2", "bytes=x"])
async def test_unsupported_range_is_ignored(client, clip, content, byte_range):
    assert (await stream_part(client, clip, {"Range": byte_range})).content == content


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("a.GIF", "image/gif"),
        ("a.MTS", "video/mp2t"),
        ("a.Crw", "image/x-dcraw"),
        ("a.svg", "image/x-dcraw"),
    ],
)
async def test_content_type_is_an_image_or_video_whatever_plex_sends(
    client, plex, add_item, build_photo, file_name, expected
):
    plex.faults.add(Fault(kind="headers", path="/parts", headers={"Content-Type": "text/html"}))

    response = await stream_part(client, add_item(build_photo("A", file_name=file_name)))

    assert response.headers["Content-Type"] == expected
    assert "Content-Encoding" not in response.headers


async def test_body_that_plex_compresses_is_relayed_whole(tcp_client, plex, clip, content):
    headers = {"Content-Encoding": "gzip"}
    plex.faults.add(
        Fault(
            kind="status", path="/parts", status=200, body=gzip.compress(content), headers=headers
        )
    )

    assert (await stream_part(tcp_client, clip)).content == content


async def test_forbidden_download_is_refused_although_playback_works(
    backend, server, section, guest, clip
):
    server.share_with(guest)
    section.allows_downloads = False
    client = await backend.sign_in(guest, server)

    assert get_error(await stream_part(client, clip, download=True)) == (403, "download_forbidden")
    assert (await stream_part(client, clip)).status_code == 200


async def test_interrupted_transfer_fails_for_the_client_too(tcp_client, plex, clip):
    plex.faults.add(Fault(kind="cut", path="/parts"))

    with pytest.raises(httpx.RemoteProtocolError):
        await stream_part(tcp_client, clip)


async def test_plex_request_is_closed_when_the_client_leaves(tcp_client, plex, photo):
    plex.faults.add(Fault(kind="throttle", path="/parts", bytes_per_second=20))

    async with tcp_client.stream("GET", "/stream", params={"path": photo.part_path}):
        assert plex.request_log.active_count == 1

    await plex.request_log.wait_until(lambda: plex.request_log.active_count == 0)
