from typing import Literal

from pydantic import Field

from safelight.schemas import ApiModel


class Connection(ApiModel):
    uri: str
    local: bool
    relay: bool


class Server(ApiModel):
    id: str
    name: str
    owned: bool
    owner_name: str | None = Field(description="Who shares the server. Null when `owned`.")
    online: bool = Field(description="As plex.tv sees it; not proof that a connection works.")
    connections: list[Connection]


class Library(ApiModel):
    key: str
    server_id: str
    title: str
    type: Literal["photo"]
    can_download: bool = Field(description="False when the owner forbids a guest's downloads.")
