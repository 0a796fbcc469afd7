"""Plex's filter grammar. A `ValueError` here is a 500 in Plex."""

import operator
import re
from collections.abc import Callable
from datetime import datetime

import numpy as np
from numpy.typing import NDArray

from dev.fake_plex.catalog.section import Section
from dev.fake_plex.catalog.table import FOLDER_TYPE, ItemIndex, remove_accents, to_timestamp

Mask = NDArray[np.bool_]

OPERATOR_CHARACTERS = "<>!"

# The operator ends the parameter's name: `year>>=2000` is the name `year>>` and the value `2000`.
_COMPARISONS: dict[str, Callable[[NDArray[np.integer], int], Mask]] = {
    "": operator.eq,
    ">>": operator.gt,
    "<<": operator.lt,
    ">": operator.ge,
    "<": operator.le,
}


def match_filter(section: Section, name: str, value: str) -> Mask | None:
    """Return the rows that pass `name=value`, or `None` for a field that Plex ignores."""
    field = name.rstrip(OPERATOR_CHARACTERS)
    suffix = name.removeprefix(field)
    matches = None
    for alternative in value.split(","):
        mask = _match_value(section, field, suffix, alternative)
        if mask is None:
            return None
        matches = mask if matches is None else matches | mask
    return ~matches if suffix == "!" and matches is not None else matches


def match_title_substring(index: ItemIndex, text: str) -> Mask:
    text = text.lower()
    return np.array([text in title for title in index.lowercase_titles], np.bool_)


def _match_value(section: Section, field: str, suffix: str, value: str) -> Mask | None:
    index = section.table.get_index()
    compare = _COMPARISONS.get(suffix, _COMPARISONS[""])
    matchers: dict[str, Callable[[], Mask]] = {
        "type": lambda: compare(index.types, int(value)),
        "parent": lambda: _match_parent(section, int(value)),
        "year": lambda: compare(index.years, int(value)),
        "originallyAvailableAt": lambda: compare(index.timestamps, _parse_time(value)),
        "title": lambda: _match_word_prefix(index, value.lower()),
        "file": lambda: _match_path(section, value.lower()),
        "tag": lambda: _match_tag(index, int(value)),
    }
    return matchers[field]() if field in matchers else None


def _parse_time(value: str) -> int:
    """Parse epoch seconds or a date, which means the start of that day."""
    if re.fullmatch(r"-?[0-9]+", value):
        return int(value)
    return to_timestamp(datetime.fromisoformat(value))


def _match_parent(section: Section, rating_key: int) -> Mask:
    index = section.table.get_index()
    parent = section.get_item(rating_key)
    return np.isin(index.parent_rows, [parent.row] if parent else [], kind="sort")


def _match_word_prefix(index: ItemIndex, text: str) -> Mask:
    if text.endswith(" ") or "  " in text:
        return np.zeros(index.row_count, np.bool_)
    titles = index.lowercase_titles
    if " " not in text:  # Plex ignores accents only in a query of one word.
        text, titles = remove_accents(text), index.unaccented_titles
    later_word = f" {text}"
    return np.array([title.startswith(text) or later_word in title for title in titles], np.bool_)


def _match_path(section: Section, text: str) -> Mask:
    index = section.table.get_index()
    directory = section.directory.lower()
    matches = np.array([text in directory + path for path in index.lowercase_paths], np.bool_)
    matches[index.types == FOLDER_TYPE] = False
    return matches


def _match_tag(index: ItemIndex, tag_id: int) -> Mask:
    matches = np.zeros(index.row_count, np.bool_)
    for tag, rows in index.rows_by_tag.items():
        if index.tag_ids[tag] == tag_id:
            matches[rows] = True
    return matches
