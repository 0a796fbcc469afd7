"""The fields that are read from plex.tv's replies."""

from dataclasses import dataclass, field

from pydantic import Field, OnErrorOmit, RootModel, field_validator
from yarl import URL

from safelight.plex.models import Lenient, PlexModel
from safelight.schemas import Identifier


@dataclass(frozen=True)
class PlexCredentials:
    """What one sign-in presents to plex.tv."""

    client_id: str
    token: str = field(repr=False)


class Pin(PlexModel):
    id: int
    code: str = Field(repr=False)
    expires_in: int
    auth_token: str | None = Field(default=None, repr=False)


class User(PlexModel):
    uuid: str
    username: str | None = None
    """Empty for a managed user of a Plex Home, who has only a `title`."""
    title: str | None = None


class Connection(PlexModel):
    uri: str
    local: bool = False
    relay: bool = False

    @field_validator("uri")
    @classmethod
    def keep_origin(cls, uri: str) -> str:
        """Drop the credentials, path and query of a URL that the server's owner has entered."""
        return str(URL(uri).origin())

    @property
    def rank(self) -> int:
        """The order of preference: 0 for local, 1 for remote, 2 for relay."""
        if self.relay:
            return 2
        return 0 if self.local else 1


class Resource(PlexModel):
    """A device of the account. Players have no `accessToken` and fail validation."""

    client_identifier: Identifier
    name: str
    provides: str
    access_token: str = Field(repr=False)
    owned: bool = False
    source_title: Lenient[str] = None
    presence: bool = False
    public_address_matches: bool = False
    connections: list[OnErrorOmit[Connection]] | None = None

    @property
    def ranked_connections(self) -> list[Connection]:
        return sorted(self.connections or [], key=lambda connection: connection.rank)


class ResourceList(RootModel[list[OnErrorOmit[Resource]]]):
    @property
    def servers(self) -> list[Resource]:
        return [resource for resource in self.root if "server" in resource.provides.split(",")]
