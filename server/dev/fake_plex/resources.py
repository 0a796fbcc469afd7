"""The JSON of plex.tv's `/api/v2/resources`."""

from collections.abc import Iterable

from dev.fake_plex.accounts import Account
from dev.fake_plex.connection import Connection
from dev.fake_plex.responses import JsonObject
from dev.fake_plex.server import SERVER_VERSION, MediaServer
from dev.sockets import LOOPBACK_HOST

# Players are listed beside servers, with no token and no `connections` key.
_PLAYER = {
    "name": "Living room TV",
    "product": "Plex for Smart TVs",
    "clientIdentifier": "living-room-tv",
    "provides": "client,player,pubsub-player",
    "owned": True,
    "ownerId": None,
    "sourceTitle": None,
    "accessToken": None,
    "presence": False,
    "relay": False,
    "publicAddressMatches": True,
}


def describe_resources(
    servers: Iterable[MediaServer], account: Account, *, includes_relay: bool
) -> list[JsonObject]:
    accessible = [server for server in servers if server.is_accessible_to(account)]
    return [*(_describe_server(server, account, includes_relay) for server in accessible), _PLAYER]


def _describe_server(server: MediaServer, account: Account, includes_relay: bool) -> JsonObject:
    is_owned = account is server.owner
    # plex.tv does not sort connections. The worst order exposes a client that relies on one.
    connections = [
        _describe_connection(connection)
        for connection in reversed(server.connections.values())
        if includes_relay or connection.kind != "relay"
    ]
    return {
        "name": server.name,
        "product": "Plex Media Server",
        "productVersion": SERVER_VERSION,
        "platform": "Linux",
        "clientIdentifier": server.machine_identifier,
        "provides": "server",
        "owned": is_owned,
        "ownerId": None if is_owned else server.owner.id,
        "sourceTitle": None if is_owned else server.owner.username,
        "accessToken": server.get_access_token(account),
        "presence": server.is_present,
        "httpsRequired": False,
        "publicAddressMatches": server.public_address_matches,
        "relay": "relay" in server.connections,
        **({"connections": connections} if connections else {}),
    }


def _describe_connection(connection: Connection) -> JsonObject:
    return {
        "protocol": "http",
        "address": LOOPBACK_HOST,
        "port": connection.port,
        "uri": connection.uri,
        "local": connection.kind == "local",
        "relay": connection.kind == "relay",
        "IPv6": False,
    }
