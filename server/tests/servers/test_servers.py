import pytest

from dev.fake_plex.library import Library
from tests.support.backend import get_error, get_json


async def test_servers_are_listed_with_ownership_and_presence(client, plex, owner, guest):
    (await plex.add_server("Cottage", owner=guest)).share_with(owner)
    await (await plex.add_server("Attic", owner=owner)).set_online(False)

    servers = await get_json(client, "/servers")

    assert [(row["name"], row["owned"], row["ownerName"], row["online"]) for row in servers] == [
        ("Den", True, None, True),
        ("Attic", True, None, False),
        ("Cottage", False, "guest", True),
    ]


async def test_connections_are_listed_as_local_remote_relay(client, server):
    [listed_server] = await get_json(client, "/servers")

    assert listed_server["connections"] == [
        {"uri": server.connections["local"].uri, "local": True, "relay": False},
        {"uri": server.connections["remote"].uri, "local": False, "relay": False},
        {"uri": server.connections["relay"].uri, "local": False, "relay": True},
    ]


async def test_new_share_appears_at_once(client, plex, owner, guest):
    await get_json(client, "/servers")

    (await plex.add_server("Cottage", owner=guest)).share_with(owner)

    assert len(await get_json(client, "/servers")) == 2


async def test_only_photo_libraries_are_listed(client, server):
    server.add_movie_library("Movies")
    server.add_library(Library("Photos"))

    assert await get_json(client, f"/servers/{server.machine_identifier}/libraries") == [
        {
            "key": "2",
            "serverId": server.machine_identifier,
            "title": "Photos",
            "type": "photo",
            "canDownload": True,
        }
    ]


@pytest.mark.parametrize(("username", "expected"), [("owner", True), ("guest", False)])
async def test_forbidden_downloads_apply_to_guests_only(
    backend, plex, server, section, guest, username, expected
):
    server.share_with(guest)
    section.allows_downloads = False
    client = await backend.sign_in(plex.accounts[username])

    [library] = await get_json(client, f"/servers/{server.machine_identifier}/libraries")

    assert library["canDownload"] is expected


async def test_unknown_server_is_not_found(client):
    assert get_error(await client.get("/servers/unknown/libraries")) == (404, "not_found")
