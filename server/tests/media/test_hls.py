import io

import av
import pytest

from safelight.errors import ApiError
from safelight.media.hls import rewrite_playlist
from tests.support.backend import get_error, get_json


@pytest.fixture
async def playback(client, clip):
    return await get_json(
        client, f"/items/{clip.rating_key}/playback", platform="ios", forceHls=True
    )


@pytest.fixture
async def transcode_path(client, playback):
    """The route prefix of a started transcode."""
    await client.get(playback["url"])
    return f"/stream/{playback['transcodeId']}"


async def follow_last_uri(client, playlist_response):
    uris = [line for line in playlist_response.text.splitlines() if not line.startswith("#")]
    return await client.get(playlist_response.url.join(uris[-1]))


async def test_player_can_seek_to_the_last_segment(client, playback):
    media_playlist = await follow_last_uri(client, await client.get(playback["url"]))

    segment = await follow_last_uri(client, media_playlist)

    assert segment.headers["Content-Type"] == "video/mp2t"
    with av.open(io.BytesIO(segment.content)) as container:
        assert next(container.decode(video=0)).width == 64


async def test_another_worker_serves_the_transcode(start_backend, owner, transcode_path):
    other_worker = await (await start_backend()).sign_in(owner)

    assert (await other_worker.get(f"{transcode_path}/ping")).status_code == 204


async def test_stop_ends_the_transcode_and_can_be_repeated(client, server, transcode_path):
    statuses = [(await client.get(f"{transcode_path}/stop")).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert server.video_transcoder.sessions == {}


async def test_ping_reports_an_ended_transcode(client, transcode_path):
    await client.get(f"{transcode_path}/stop")

    assert get_error(await client.get(f"{transcode_path}/ping")) == (404, "not_found")


async def test_another_account_cannot_use_the_transcode(backend, server, guest, transcode_path):
    server.share_with(guest)
    guest_client = await backend.sign_in(guest)
    routes = ["master.m3u8", "index.m3u8", "segments/00000.ts", "ping", "stop"]

    errors = {get_error(await guest_client.get(f"{transcode_path}/{route}")) for route in routes}

    assert errors == {(404, "not_found")}


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("session/ab/base/index.m3u8?X-Plex-Token=secret", ["index.m3u8"]),
        ("https://plex.example:32400/base/00007.ts?X-Plex-Token=secret", ["segments/00007.ts"]),
        ("#EXTINF:1.5, nodesc", ["#EXTINF:1.5,"]),
        ("#EXT-X-TARGETDURATION:8\r", ["#EXT-X-TARGETDURATION:8"]),
        ("#EXT-X-ENDLIST", ["#EXT-X-ENDLIST"]),
        ('#EXT-X-MEDIA:TYPE=SUBTITLES,URI="https://plex.example/a"', []),
        ("# X-Plex-Token=secret", []),
        (
            '#EXT-X-STREAM-INF:PROGRAM-ID=1,BANDWIDTH=900,CODECS="avc1.4d,mp4a.40",SUBTITLES="s"',
            ['#EXT-X-STREAM-INF:BANDWIDTH=900,CODECS="avc1.4d,mp4a.40"'],
        ),
    ],
)
def test_playlist_keeps_no_plex_address_or_token(line, expected):
    assert rewrite_playlist(f"#EXTM3U\n{line}\n").splitlines() == ["#EXTM3U", *expected]


@pytest.mark.parametrize("playlist", ["<html></html>", "#EXTM3U\nhttps://plex.example/page"])
def test_unrecognized_playlist_is_an_error(playlist):
    with pytest.raises(ApiError, match="playlist"):
        rewrite_playlist(playlist)
