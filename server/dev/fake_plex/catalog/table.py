"""A library's items as columns, so that a query over a million rows takes milliseconds."""

import calendar
import re
import unicodedata
from collections import defaultdict
from collections.abc import Hashable
from datetime import date
from functools import cached_property
from pathlib import PurePosixPath
from typing import Self

import numpy as np
from cachetools import LRUCache
from numpy.typing import NDArray

from dev.fake_plex.library import Clip, Folder, Library, Photo

Node = Folder | Photo | Clip
IntArray = NDArray[np.int64]

CLIP_TYPE = 12
PHOTO_TYPE = 13
FOLDER_TYPE = 14
TOP_LEVEL = -1
# Below every date, so that undated rows sort first and pass a `<=` filter, as in Plex.
UNDATED = -(2**62)

_TYPE_NUMBERS = {Clip: CLIP_TYPE, Photo: PHOTO_TYPE, Folder: FOLDER_TYPE}
_NUMBER = re.compile(r"[0-9]+")
_ACCENT = re.compile(r"[\u0300-\u036f]")


def to_timestamp(local_time: date | None) -> int:
    """Return the seconds from 1970-01-01 00:00 to `local_time`, with no time zone applied."""
    return calendar.timegm(local_time.timetuple()) if local_time else UNDATED


def remove_accents(text: str) -> str:
    return _ACCENT.sub("", unicodedata.normalize("NFD", text))


class ItemTable:
    """One row per folder, photo or clip. A row's number never changes and is never reused.

    A row's name and date are columns, so that many rows can share one `Photo` as their node.

    Attributes:
        stems: A file's name without its extension, or a folder's title.
        cover_rows: For each folder that holds a file at any depth, the row of its thumbnail.
        playlists: The rows of each playlist, by title.
    """

    def __init__(self) -> None:
        self.nodes: list[Node] = []
        self.parent_rows: list[int] = []
        self.stems: list[str] = []
        self.timestamps: list[int] = []
        self.cover_rows: dict[int, int] = {}
        self.playlists: dict[str, list[int]] = {}
        self.removed_rows: set[int] = set()
        self._folder_rows: dict[tuple[int, str], int] = {}
        self._index: ItemIndex | None = None

    @classmethod
    def from_library(cls, library: Library) -> Self:
        table = cls()
        table._add_contents(library, TOP_LEVEL)
        rows_by_node = {node: row for row, node in enumerate(table.nodes)}
        for playlist in library.playlists:
            table.playlists[playlist.title] = [rows_by_node[file] for file in playlist.files]
        return table

    def get_index(self) -> "ItemIndex":
        """Return the index of the current rows, building it after a change."""
        if not self._index:
            self._index = ItemIndex(self)
        return self._index

    def add_row(self, node: Node, parent_row: int, stem: str, timestamp: int) -> int:
        row = len(self.nodes)
        self.nodes.append(node)
        self.parent_rows.append(parent_row)
        self.stems.append(stem)
        self.timestamps.append(timestamp)
        self._index = None
        if not isinstance(node, Folder):
            while parent_row != TOP_LEVEL and parent_row not in self.cover_rows:
                self.cover_rows[parent_row] = row
                parent_row = self.parent_rows[parent_row]
        return row

    def add_file(self, file: Photo | Clip, parent_row: int) -> int:
        stem = file.file_name.removesuffix(file.extension)
        return self.add_row(file, parent_row, stem, to_timestamp(file.taken_at))

    def add_folder(self, path: str, parent_row: int = TOP_LEVEL) -> int:
        """Return the row of the folder at `path` below `parent_row`, creating missing levels."""
        for title in PurePosixPath(path).parts:
            key = (parent_row, title)
            if key not in self._folder_rows:
                self._folder_rows[key] = self.add_row(Folder(title), parent_row, title, UNDATED)
            parent_row = self._folder_rows[key]
        return parent_row

    def remove_row(self, row: int) -> None:
        """Remove `row` and its descendants."""
        self.removed_rows.add(row)
        if isinstance(self.nodes[row], Folder):
            del self._folder_rows[self.parent_rows[row], self.stems[row]]
            for later_row in range(row + 1, len(self.nodes)):  # A child follows its parent.
                if self.parent_rows[later_row] in self.removed_rows:
                    self.removed_rows.add(later_row)
        self._index = None

    def has_row(self, row: int) -> bool:
        return 0 <= row < len(self.nodes) and row not in self.removed_rows

    def get_title(self, row: int) -> str:
        return self.nodes[row].title or self.stems[row]

    def get_path(self, row: int) -> str:
        """Return the path of `row` below the library's directory, with a leading slash."""
        if row == TOP_LEVEL:
            return ""
        node = self.nodes[row]
        extension = "" if isinstance(node, Folder) else node.extension
        return f"{self.get_path(self.parent_rows[row])}/{self.stems[row]}{extension}"

    def _add_contents(self, folder: Folder, row: int) -> None:
        for file in folder.files:
            self.add_file(file, row)
        for subfolder in folder.folders.values():
            self._add_contents(subfolder, self.add_folder(subfolder.title, row))


class ItemIndex:
    """An immutable snapshot of a table as arrays, with the results computed from it."""

    def __init__(self, table: ItemTable) -> None:
        self._table = table
        self.row_count = len(table.nodes)
        self.types = np.array([_TYPE_NUMBERS[type(node)] for node in table.nodes], np.int8)
        self.parent_rows = np.array(table.parent_rows, np.int32)
        self.timestamps = np.array(table.timestamps, np.int64)
        self.is_present = np.ones(self.row_count, np.bool_)
        self.is_present[list(table.removed_rows)] = False
        self.lowercase_titles = [table.get_title(row).lower() for row in range(self.row_count)]
        self.title_ranks = _rank_naturally(self.lowercase_titles)
        self.results: LRUCache[Hashable, IntArray] = LRUCache(
            10 * self.row_count + 1000, getsizeof=lambda rows: len(rows) + 1
        )

    @cached_property
    def years(self) -> IntArray:
        years = self.timestamps.astype("datetime64[s]").astype("datetime64[Y]").astype(np.int64)
        return np.where(self.timestamps == UNDATED, UNDATED, years + 1970)

    @cached_property
    def unaccented_titles(self) -> list[str]:
        return [remove_accents(title) for title in self.lowercase_titles]

    @cached_property
    def lowercase_paths(self) -> list[str]:
        return [self._table.get_path(row).lower() for row in range(self.row_count)]

    @cached_property
    def rows_by_tag(self) -> dict[str, list[int]]:
        """Tags in order of first use, removed rows included, so that tag ids are stable."""
        rows_by_tag = defaultdict(list)
        for row, node in enumerate(self._table.nodes):
            for tag in () if isinstance(node, Folder) else node.tags:
                rows_by_tag[tag].append(row)
        return rows_by_tag

    @cached_property
    def tag_ids(self) -> dict[str, int]:
        return {tag: tag_id for tag_id, tag in enumerate(self.rows_by_tag, start=1)}


def _rank_naturally(titles: list[str]) -> IntArray:
    """Return each title's rank, with numbers compared by value. Equal titles share a rank."""
    sort_keys = [_NUMBER.sub(lambda match: match[0].zfill(20), title) for title in titles]
    ranks = {sort_key: rank for rank, sort_key in enumerate(sorted(sort_keys))}
    return np.array([ranks[sort_key] for sort_key in sort_keys], np.int64)
