import pytest


@pytest.mark.parametrize(
    ("method", "path", "is_allowed"),
    [
        ("GET", "/library/sections/1/all?year>>=2000&X-Plex-Container-Size=1", True),
        ("GET", "/library/metadata/1?skipRefresh=1", True),
        ("GET", "/photo/:/transcode?url=/library/metadata/1/thumb/1", True),
        ("GET", "/library/metadata/1", False),
        ("GET", "/library/metadata/1?skipRefresh=1&checkFiles=1", False),
        ("GET", "/library/sections/1/refresh", False),
        ("GET", "/:/scrobble?key=1", False),
        ("GET", "/photo/:/transcode?url=/library/sections/1/refresh", False),
        ("DELETE", "/library/metadata/1?skipRefresh=1", False),
    ],
)
async def test_a_server_request_is_judged(plex, server_client, method, path, is_allowed):
    await server_client.request(method, path)

    assert [entry.is_allowed for entry in plex.request_log.entries] == [is_allowed]


async def test_creating_a_pin_is_the_only_allowed_write(plex, account_client):
    await account_client.post("/api/v2/pins?strong=true")
    await account_client.delete("/api/v2/users/signout")

    assert [entry.method for entry in plex.request_log.violations] == ["DELETE"]


async def test_clearing_the_log_keeps_violations(plex, server_client):
    await server_client.get("/security/token")

    plex.request_log.clear()

    assert (len(plex.request_log.entries), len(plex.request_log.violations)) == (0, 1)
