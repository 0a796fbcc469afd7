"""Which rows a listing holds, and in what order. A `ValueError` here is a 500 in Plex."""

import numpy as np

from dev.fake_plex.catalog.filters import (
    OPERATOR_CHARACTERS,
    Mask,
    match_filter,
    match_title_substring,
)
from dev.fake_plex.catalog.section import Section
from dev.fake_plex.catalog.table import FOLDER_TYPE, TOP_LEVEL, UNDATED, IntArray

Parameters = tuple[tuple[str, str], ...]

LEVEL_SORT = "photo.titleSort,photo.originallyAvailableAt,photo.id"
FLAT_SORT = "originallyAvailableAt:desc"

# Without one of these, a listing holds the top level only, even with `type`, `tag` or `year`.
_FIELDS_BELOW_TOP_LEVEL = {"clusterZoomLevel", "parent", "title", "originallyAvailableAt"}


def select_rows(section: Section, parameters: Parameters) -> IntArray:
    """Return the ordered rows of `/library/sections/{key}/all` with the query `parameters`."""
    index = section.table.get_index()
    options = dict(parameters)
    is_flat = "clusterZoomLevel" in options
    cache_key = (parameters, section.shuffle_seed)
    if cache_key not in index.results:
        mask = _apply_filters(section, parameters)
        if is_flat:
            mask &= index.types != FOLDER_TYPE
        if _FIELDS_BELOW_TOP_LEVEL.isdisjoint(name.rstrip(OPERATOR_CHARACTERS) for name in options):
            mask &= index.parent_rows == TOP_LEVEL
        sort = options.get("sort", FLAT_SORT if is_flat else LEVEL_SORT)
        index.results[cache_key] = _sort_rows(section, np.flatnonzero(mask), sort)
    return index.results[cache_key]


def search_rows(section: Section, type_number: str, text: str) -> IntArray:
    """Return the rows of one type, at any depth, whose title contains `text`."""
    index = section.table.get_index()
    cache_key = (type_number, text)
    if cache_key not in index.results:
        mask = _apply_filters(section, (("type", type_number),))
        mask &= match_title_substring(index, text)
        index.results[cache_key] = _sort_rows(section, np.flatnonzero(mask), LEVEL_SORT)
    return index.results[cache_key]


def _apply_filters(section: Section, parameters: Parameters) -> Mask:
    mask = section.table.get_index().is_present.copy()
    for name, value in parameters:
        matches = match_filter(section, name, value)
        if matches is not None:
            mask &= matches
    return mask


def _sort_rows(section: Section, rows: IntArray, sort: str) -> IntArray:
    """Sort by each of the comma-separated terms of `sort`, then by title, then by id."""
    terms = [*sort.split(","), "titleSort"]
    return rows[np.lexsort([_get_sort_column(section, rows, term) for term in reversed(terms)])]


def _get_sort_column(section: Section, rows: IntArray, term: str) -> IntArray:
    index = section.table.get_index()
    field, *modifiers = term.removeprefix("photo.").split(":")
    direction = -1 if "desc" in modifiers else 1
    match field:
        case "titleSort":
            return direction * index.title_ranks[rows]
        case "id":
            return direction * rows
        case "random":
            return np.random.default_rng(section.shuffle_seed).permutation(len(rows))
        case "originallyAvailableAt" | "addedAt":
            timestamps = index.timestamps[rows]
            sorts_last = index.types[rows] == FOLDER_TYPE
            if "nullsLast" in modifiers:
                sorts_last |= timestamps == UNDATED
            return np.where(sorts_last, -UNDATED + 1, direction * timestamps)
    raise ValueError(f"unknown sort key {field!r}")
