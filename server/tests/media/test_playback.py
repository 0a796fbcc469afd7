import pytest

from tests.support.backend import get_error, get_json, list_requests


async def get_playback(client, clip, **parameters):
    return await get_json(
        client, f"/items/{clip.rating_key}/playback", **{"platform": "ios"} | parameters
    )


@pytest.mark.parametrize(
    ("clip_fields", "parameters", "expected"),
    [
        ({"container": "mov", "audio_codec": "aac"}, {}, "direct"),
        ({"file_name": "misnamed.avi"}, {}, "direct"),
        ({"container": "mov", "video_codec": "mjpeg"}, {}, "hls"),
        ({"audio_codec": "ac3"}, {}, "hls"),
        ({"container": "avi"}, {"platform": "android"}, "hls"),
        ({"container": "mpegts"}, {}, "hls"),
        ({"container": "asf", "video_codec": "wmv3"}, {}, "hls"),
        ({"container": "mkv"}, {}, "hls"),
        ({"container": "mkv"}, {"platform": "android"}, "direct"),
        ({"video_codec": "hevc"}, {}, "hls"),
        ({"video_codec": "hevc"}, {"supportsHevc": True}, "direct"),
        ({"bitrate_kbps": 20_000}, {}, "direct"),
        ({"bitrate_kbps": 20_000}, {"metered": True}, "hls"),
        ({"bitrate_kbps": 1500}, {"metered": True}, "direct"),
        ({"direct_play_status": 503}, {}, "hls"),
        ({"direct_play_status": 509}, {}, "hls"),
        ({}, {"forceHls": True}, "hls"),
    ],
    ids=str,
)
async def test_kind_follows_the_codecs_device_and_network(
    client, add_item, build_clip, clip_fields, parameters, expected
):
    clip = add_item(build_clip("Waves", **clip_fields))

    assert (await get_playback(client, clip, **parameters))["kind"] == expected


async def test_direct_url_streams_the_original(backend, client, owner, clip):
    playback = await get_playback(client, clip)

    response = await (await backend.sign_in(owner)).get(playback["url"])

    assert response.content == clip.node.source.read_bytes()


async def test_relay_gets_a_transcode_below_its_bandwidth_cap(
    client, plex, server, add_item, build_clip
):
    await server.connections["local"].set_state("dead")
    await server.connections["remote"].set_state("dead")

    playback = await get_playback(client, add_item(build_clip("Waves", bitrate_kbps=1500)))

    assert playback["kind"] == "hls"
    assert list_requests(plex, "/decision")[0].query["videoBitrate"] == "720"


async def test_clip_that_plex_cannot_convert_is_transcode_unavailable(client, server, clip):
    server.video_transcoder.is_available = False

    response = await client.get(
        f"/items/{clip.rating_key}/playback", params={"platform": "ios", "forceHls": True}
    )

    assert get_error(response) == (422, "transcode_unavailable")


async def test_photo_has_no_playback(client, photo):
    response = await client.get(f"/items/{photo.rating_key}/playback", params={"platform": "ios"})

    assert get_error(response) == (422, "invalid_request")
