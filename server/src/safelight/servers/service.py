from safelight.plex.account_models import Resource
from safelight.plex.accounts import PlexAccount
from safelight.plex.sections import list_sections
from safelight.plex.server import PlexServer
from safelight.servers.schemas import Connection, Library, Server


async def list_servers(account: PlexAccount) -> list[Server]:
    servers = map(_build_server, await account.resources.fetch_resources())
    return sorted(
        servers, key=lambda server: (not server.owned, not server.online, server.name.casefold())
    )


async def list_libraries(server: PlexServer) -> list[Library]:
    return [
        Library(
            key=section.key,
            server_id=server.id,
            title=section.title,
            type="photo",
            # Plex can report `allowSync: false` to the owner, who may always download.
            can_download=server.resource.owned or section.allow_sync,
        )
        for section in await list_sections(server)
    ]


def _build_server(resource: Resource) -> Server:
    return Server(
        id=resource.client_identifier,
        name=resource.name,
        owned=resource.owned,
        owner_name=None if resource.owned else resource.source_title,
        online=resource.presence,
        connections=[
            Connection(uri=connection.uri, local=connection.local, relay=connection.relay)
            for connection in resource.ranked_connections
        ],
    )
