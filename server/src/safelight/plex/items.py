"""Reading items by query or by rating key."""

from collections.abc import Sequence
from dataclasses import dataclass
from http import HTTPStatus

from safelight.concurrency import run_concurrently
from safelight.errors import ApiError, ErrorCode
from safelight.plex.models import DetailedItem, Item, Listing
from safelight.plex.queries import ItemQuery
from safelight.plex.server import PlexServer, PlexStatusError

METADATA_BATCH_SIZE = 50


@dataclass(frozen=True)
class ItemSlice:
    total: int
    rows: list[Item | None]
    """None stands at the offset of a malformed row."""


async def list_items(server: PlexServer, query: ItemQuery, start: int, size: int) -> ItemSlice:
    """Return `size` rows from offset `start`, or fewer only where the list ends."""
    return await server.run_with_deadline(_collect_rows(server, query, start, size))


async def fetch_items(server: PlexServer, rating_keys: Sequence[str]) -> list[DetailedItem]:
    """Return the photos, clips and folders among `rating_keys` that exist, with their details."""
    batches = await run_concurrently(
        _fetch_batch(server, rating_keys[index : index + METADATA_BATCH_SIZE])
        for index in range(0, len(rating_keys), METADATA_BATCH_SIZE)
    )
    return [item for batch in batches for item in batch if item.kind]


async def fetch_item(server: PlexServer, rating_key: str) -> DetailedItem:
    items = await fetch_items(server, [rating_key])
    if not items:
        raise ApiError(ErrorCode.NOT_FOUND, "The server has no item with this ratingKey.")
    return items[0]


async def _collect_rows(server: PlexServer, query: ItemQuery, start: int, size: int) -> ItemSlice:
    rows: list[Item | None] = []
    while True:  # Plex may send fewer rows than requested.
        reply = await _fetch_slice(server, query, start + len(rows), size - len(rows))
        rows += reply.rows
        if len(rows) >= min(size, reply.total - start):
            return ItemSlice(reply.total, rows)
        if not reply.rows:
            raise ApiError(ErrorCode.UPSTREAM_FAILED, "Plex sent fewer rows than its totalSize.")


async def _fetch_slice(server: PlexServer, query: ItemQuery, start: int, size: int) -> ItemSlice:
    parameters = {
        **query.parameters,
        "X-Plex-Container-Start": start,
        "X-Plex-Container-Size": size,
    }
    try:
        listing = await server.fetch_model(query.path, parameters, Listing[Item])
    except PlexStatusError as error:
        if query.is_optional and error.is_unsupported:
            return ItemSlice(0, [])
        raise
    if listing.total_size is None:  # Plex ignored the paging and sent the whole list.
        return ItemSlice(len(listing.rows), listing.rows[start : start + size])
    return ItemSlice(listing.total_size, listing.rows[:size])


async def _fetch_batch(server: PlexServer, rating_keys: Sequence[str]) -> list[DetailedItem]:
    path = f"/library/metadata/{','.join(rating_keys)}"
    try:
        # Without `skipRefresh`, reading an item can make Plex refresh its metadata.
        listing = await server.fetch_model(path, {"skipRefresh": 1}, Listing[DetailedItem])
    except PlexStatusError as error:
        if error.plex_status == HTTPStatus.NOT_FOUND:  # None of the items exists.
            return []
        raise
    if None in listing.rows:  # Omitting the row would report an existing item as deleted.
        raise ApiError(ErrorCode.UPSTREAM_FAILED, "Plex sent a malformed item.")
    return [
        item.model_copy(update={"library_key": item.library_key or listing.library_key})
        for item in listing.valid_rows
    ]
