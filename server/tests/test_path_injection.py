"""No parameter value may add a path, a parameter or a host to a request to Plex."""

from urllib.parse import quote

import pytest

from tests.support.backend import get_json

SUFFIXES = [
    "/../../../:/scrobble",
    "/refresh",
    "%2Frefresh",
    "%252Frefresh",
    "\\refresh",
    "?checkFiles=1",
    "&force=1",
    "#",
    "\n",
    "\r\nX-Plex-Token: other",
    "\x00",
    "..",
]


@pytest.mark.parametrize(
    ("url_template", "valid_value"),
    [
        ("/image?serverId={server}&w=240&path={value}", "{thumb}"),
        ("/image?serverId={server}&w=240&path={value}", "{part}"),
        ("/image?serverId={server}&w=240&path={part}&thumbPath={value}", "{thumb}"),
        ("/stream?serverId={server}&path={value}", "{part}"),
        ("/stream/{transcode}/segments/{value}", "00000.ts"),
        ("/servers/{value}/libraries", "{server}"),
        ("/libraries/1/items?serverId={value}", "{server}"),
        ("/libraries/{value}/items?serverId={server}", "1"),
        ("/libraries/1/items?serverId={server}&parent={value}", "1"),
        ("/libraries/1/items?serverId={server}&tag={value}", "1"),
        ("/libraries/1/items?serverId={server}&playlist={value}", "1"),
        ("/items?serverId={server}&ratingKeys={value}", "1"),
        ("/items/{value}?serverId={server}", "1"),
        ("/items/{value}/playback?serverId={server}&platform=ios", "1"),
    ],
)
async def test_only_the_valid_value_reaches_plex(
    backend, plex, owner, server, clip, url_template, valid_value
):
    client = await backend.sign_in(owner)
    fields = {"server": server.machine_identifier, "thumb": clip.thumb_path, "part": clip.part_path}
    playback = await get_json(
        client, "/items/1/playback", serverId=fields["server"], platform="ios", forceHls=True
    )
    valid_value = valid_value.format(**fields)
    origin = server.connections["remote"].uri
    invalid_values = [valid_value + suffix for suffix in SUFFIXES]
    invalid_values += [origin + valid_value, f"../{valid_value}", "/library/sections/1/refresh"]

    async def reaches_plex(value):
        plex.request_log.clear()
        await client.get(
            url_template.format(
                **fields, transcode=playback["transcodeId"], value=quote(value, safe="")
            )
        )
        return bool(plex.request_log.entries)

    assert [value for value in [*invalid_values, valid_value] if await reaches_plex(value)] == [
        valid_value
    ]
