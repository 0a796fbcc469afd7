"""Conversion of Plex's rows to the API's items."""

from collections.abc import Iterable
from datetime import date

from safelight.items.schemas import MediaItem
from safelight.plex.models import Item


def build_media_item(item: Item, library_key: str | None = None) -> MediaItem:
    """Convert `item`. Pass `library_key` for the rows of a listing, which do not name theirs."""
    width, height = item.upright_size
    taken_at = item.originally_available_at
    return MediaItem(
        rating_key=item.rating_key,
        library_key=library_key or item.library_key or "",
        kind=item.kind or "photo",
        title=item.title or "",
        thumb_path=item.thumb or item.composite,
        part_path=item.part.key,
        width=width,
        height=height,
        taken_at=taken_at,
        year=taken_at.year if taken_at else None,
        duration_ms=(item.duration or item.media.duration) if item.kind == "clip" else None,
        parent_key=item.parent_rating_key,
    )


def build_page_items(rows: Iterable[Item | None], library_key: str, start: int) -> list[MediaItem]:
    """Convert the rows from offset `start`, with a placeholder for each unusable one."""
    return [
        build_media_item(row, library_key)
        if row and row.kind
        else _build_placeholder(library_key, offset)
        for offset, row in enumerate(rows, start)
    ]


def sort_newest_first(items: Iterable[MediaItem]) -> list[MediaItem]:
    """Sort undated items last. Items of one day keep their order, since `taken_at` has no time."""
    return sorted(items, key=lambda item: item.taken_at or date.min, reverse=True)


def _build_placeholder(library_key: str, offset: int) -> MediaItem:
    return MediaItem(
        rating_key=f"placeholder-{offset}",
        library_key=library_key,
        kind="photo",
        title="",
        thumb_path=None,
        part_path=None,
        width=None,
        height=None,
        taken_at=None,
        year=None,
        duration_ms=None,
        parent_key=None,
    )
