"""The Plex queries that list items."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import date, timedelta
from enum import StrEnum
from typing import Self

from safelight.plex.allowlist import Parameters


class ItemType(StrEnum):
    CLIP = "12"
    PHOTO = "13"
    FOLDER = "14"
    PHOTO_OR_CLIP = "13,12"


# Without `clusterZoomLevel`, Plex lists only the items outside folders.
TIMELINE_PARAMETERS: Parameters = {
    "clusterZoomLevel": 1,
    "type": ItemType.PHOTO_OR_CLIP,
    "sort": "originallyAvailableAt:desc",
}


@dataclass(frozen=True)
class ItemQuery:
    path: str
    parameters: Parameters
    is_optional: bool = False
    """Whether the query counts as having no results where Plex does not support it."""

    def as_optional(self) -> Self:
        return replace(self, is_optional=True)


def build_folder_query(
    library_key: str, parent_key: str | None, item_type: ItemType, *, descending: bool
) -> ItemQuery:
    """List one type of a folder's children. An untyped listing interleaves folders and photos."""
    parameters: dict[str, str] = {"type": item_type}
    if parent_key:
        parameters["parent"] = parent_key
    if descending:
        parameters["sort"] = "titleSort:desc"
    elif item_type is ItemType.FOLDER:  # Photos and clips are in name order by default.
        parameters["sort"] = "titleSort"
    return _build_filter_query(library_key, parameters)


def build_timeline_query(library_key: str) -> ItemQuery:
    return _build_filter_query(library_key, TIMELINE_PARAMETERS)


def build_date_range_query(library_key: str, first_day: date, last_day: date) -> ItemQuery:
    """List the items from the start of `first_day` to the end of `last_day`."""
    # Plex compares times. `>=` includes midnight, and `<<=` (less than) excludes it.
    parameters = {**TIMELINE_PARAMETERS, "originallyAvailableAt>": first_day.isoformat()}
    if last_day < date.max:
        parameters["originallyAvailableAt<<"] = (last_day + timedelta(days=1)).isoformat()
    return _build_filter_query(library_key, parameters)


def build_tag_query(library_key: str, tag_keys: Iterable[str]) -> ItemQuery:
    """List the items that have any of the tags."""
    return _build_filter_query(library_key, {**TIMELINE_PARAMETERS, "tag": ",".join(tag_keys)})


def build_playlist_query(playlist_key: str) -> ItemQuery:
    return ItemQuery(f"/playlists/{playlist_key}/items", {})


def build_title_queries(library_key: str, text: str) -> list[ItemQuery]:
    """Return queries whose results include every title that contains `text`, and maybe others."""
    # Plex reads a comma as OR, and a blank value as "everything".
    term = max((fragment.strip() for fragment in text.split(",")), key=len)
    if not term:
        return []
    # Unlike the `title` filter, `search` matches inside words.
    search_path = f"/library/sections/{library_key}/search"
    return build_word_prefix_queries(library_key, term) + [
        ItemQuery(search_path, {"type": item_type, "query": term}).as_optional()
        for item_type in (ItemType.PHOTO, ItemType.CLIP, ItemType.FOLDER)
    ]


def build_word_prefix_queries(library_key: str, term: str) -> list[ItemQuery]:
    """Match `term` at the start of a title's word. Plex ignores accents if `term` has no space."""
    return [
        _build_filter_query(library_key, {**TIMELINE_PARAMETERS, "title": term}),
        _build_filter_query(library_key, {"type": ItemType.FOLDER, "title": term}),
    ]


def _build_filter_query(library_key: str, parameters: Parameters) -> ItemQuery:
    return ItemQuery(f"/library/sections/{library_key}/all", parameters)
