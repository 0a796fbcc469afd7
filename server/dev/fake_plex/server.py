"""The state of one Plex Media Server."""

import itertools
from collections.abc import Collection, Iterable
from pathlib import Path

from dev.fake_plex.accounts import Account, derive_identifier
from dev.fake_plex.catalog.section import Section
from dev.fake_plex.catalog.table import ItemTable
from dev.fake_plex.connection import Connection, ConnectionKind
from dev.fake_plex.image_transcoder import ImageTranscoder
from dev.fake_plex.library import Library
from dev.fake_plex.profiles import ProfileName, create_profile
from dev.fake_plex.video_transcoder import VideoTranscoder

SERVER_VERSION = "1.43.4.1-fake"


class MediaServer:
    """A server, its libraries and the accounts that may read them.

    Attributes:
        is_present: plex.tv's `presence`, which says nothing about the connections.
        reported_identifier: What `/identity` answers. Another value imitates another machine.
    """

    def __init__(
        self,
        name: str,
        owner: Account,
        connection_kinds: Iterable[ConnectionKind],
        cache_directory: Path,
    ) -> None:
        self.name = name
        self.owner = owner
        self.machine_identifier = derive_identifier(name, 40)
        self.reported_identifier = self.machine_identifier
        self.is_present = True
        self.public_address_matches = True
        self.connections = {kind: Connection(kind) for kind in connection_kinds}
        self.sections: dict[str, Section] = {}
        self.profile = create_profile("instant")
        self.image_transcoder = ImageTranscoder()
        self.video_transcoder = VideoTranscoder(cache_directory / "hls")
        self._section_keys = map(str, itertools.count(1))
        self._shares: dict[Account, Collection[str] | None] = {owner: None}
        self._token_generation = 1

    def add_library(self, library: Library) -> Section:
        """Serve a copy of `library`: later changes go through the returned section."""
        section = self.add_section(library.title, ItemTable.from_library(library))
        section.allows_downloads = library.allows_downloads
        return section

    def add_movie_library(self, title: str) -> Section:
        return self.add_section(title, ItemTable(), section_type="movie")

    def add_section(self, title: str, table: ItemTable, section_type: str = "photo") -> Section:
        key = next(self._section_keys)
        uuid = derive_identifier(f"{self.name}/{key}/{title}", 32)
        self.sections[key] = Section(key, uuid, title, section_type, table)
        return self.sections[key]

    def remove_library(self, key: str) -> None:
        del self.sections[key]

    def find_section(self, title: str) -> Section:
        for section in self.sections.values():
            if section.title == title:
                return section
        raise LookupError(f"server {self.name!r} has no library titled {title!r}")

    def share_with(self, account: Account, section_keys: Collection[str] | None = None) -> None:
        """Let `account` read the sections `section_keys`, or every section."""
        self._shares[account] = section_keys

    def remove_share(self, account: Account) -> None:
        del self._shares[account]

    def is_accessible_to(self, account: Account) -> bool:
        return account in self._shares

    def get_shared_sections(self, account: Account) -> dict[str, Section]:
        keys = self._shares.get(account, ())
        return {key: item for key, item in self.sections.items() if keys is None or key in keys}

    def get_access_token(self, account: Account) -> str:
        generation = f"{account.token_generation}-{self._token_generation}"
        return f"server-token-{self.machine_identifier[:8]}-{account.id}-{generation}"

    def find_account(self, access_token: str | None) -> Account | None:
        for account in self._shares:
            if self.get_access_token(account) == access_token:
                return account
        return None

    def rotate_tokens(self) -> None:
        """Replace every account's access token. plex.tv publishes the new ones."""
        self._token_generation += 1

    def set_profile(self, name: ProfileName) -> None:
        self.profile = create_profile(name)

    async def set_online(self, is_online: bool) -> None:
        self.is_present = is_online
        for connection in self.connections.values():
            await connection.set_state("up" if is_online else "dead")

    async def close(self) -> None:
        for connection in self.connections.values():
            await connection.close()
        await self.image_transcoder.close()
        await self.video_transcoder.close()
