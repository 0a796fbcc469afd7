"""A library on a server, which Plex calls a section, and the ids of its items."""

from collections.abc import Iterable
from dataclasses import dataclass

from dev.fake_plex.catalog.table import TOP_LEVEL, ItemTable, Node
from dev.fake_plex.library import Clip, Folder, Photo

# Each section owns one range of rating keys, with its playlists at the end of the range.
KEYS_PER_SECTION = 10_000_000
FIRST_PLAYLIST_OFFSET = 9_000_000
# Part ids are a counter of their own in Plex, so they must not equal rating keys.
PART_ID_OFFSET = 500
CREATED_AT = 1_700_000_000


def get_section_key(rating_key: int) -> str:
    return str(rating_key // KEYS_PER_SECTION + 1)


@dataclass(eq=False)
class Section:
    """`content_changed_at` is a counter, as in Plex. `shuffle_seed` orders `sort=random`."""

    key: str
    uuid: str
    title: str
    type: str
    table: ItemTable
    allows_downloads: bool = True
    is_refreshing: bool = False
    content_changed_at: int = 1
    scanned_at: int = CREATED_AT
    shuffle_seed: int = 0

    @property
    def first_rating_key(self) -> int:
        return (int(self.key) - 1) * KEYS_PER_SECTION + 1

    @property
    def directory(self) -> str:
        """The library's directory on the imagined server."""
        return f"/volume1/media/{self.title}"

    @property
    def playlist_titles(self) -> dict[int, str]:
        """The playlists' titles by rating key."""
        first_key = self.first_rating_key + FIRST_PLAYLIST_OFFSET
        return dict(enumerate(self.table.playlists, start=first_key))

    def get_item(self, rating_key: int | str) -> "Item | None":
        row = int(rating_key) - self.first_rating_key
        return Item(self, row) if self.table.has_row(row) else None

    def find_items(self, title: str) -> list["Item"]:
        """Return the folders, photos and clips whose title is exactly `title`."""
        return [
            Item(self, row)
            for row in range(len(self.table.nodes))
            if self.table.get_title(row) == title and self.table.has_row(row)
        ]

    def find_item(self, title: str) -> "Item":
        for item in self.find_items(title):
            return item
        raise LookupError(f"library {self.title!r} has no item titled {title!r}")

    def add_files(self, files: Iterable[Photo | Clip], folder_path: str = "") -> list["Item"]:
        """Add `files` to the folder at `folder_path`, creating it if it is missing."""
        parent_row = self.table.add_folder(folder_path)
        self._record_scan()
        return [Item(self, self.table.add_file(file, parent_row)) for file in files]

    def remove_item(self, rating_key: int | str) -> None:
        """Remove a photo, a clip, or a folder with its contents."""
        item = self.get_item(rating_key)
        if not item:
            raise LookupError(f"library {self.title!r} has no item with rating_key={rating_key}")
        self.table.remove_row(item.row)
        self._record_scan()

    def _record_scan(self) -> None:
        self.content_changed_at += 1
        self.scanned_at += 60


@dataclass(frozen=True)
class Item:
    """One row of a section, with the ids and paths that Plex gives it."""

    section: Section
    row: int

    @property
    def node(self) -> Node:
        return self.section.table.nodes[self.row]

    @property
    def title(self) -> str:
        return self.section.table.get_title(self.row)

    @property
    def rating_key(self) -> str:
        return str(self.section.first_rating_key + self.row)

    @property
    def part_id(self) -> int:
        return int(self.rating_key) + PART_ID_OFFSET

    @property
    def parent(self) -> "Item | None":
        parent_row = self.section.table.parent_rows[self.row]
        return None if parent_row == TOP_LEVEL else Item(self.section, parent_row)

    @property
    def thumbnail_file(self) -> Photo | Clip | None:
        """The item itself, or a folder's cover. An empty folder has none."""
        table = self.section.table
        node = table.nodes[table.cover_rows.get(self.row, self.row)]
        return None if isinstance(node, Folder) else node

    @property
    def metadata_path(self) -> str:
        return f"/library/metadata/{self.rating_key}"

    @property
    def thumb_path(self) -> str | None:
        return f"{self.metadata_path}/thumb/{CREATED_AT}" if self.thumbnail_file else None

    @property
    def part_path(self) -> str | None:
        if isinstance(self.node, Folder):
            return None
        return f"/library/parts/{self.part_id}/{CREATED_AT}/file{self.node.extension}"
