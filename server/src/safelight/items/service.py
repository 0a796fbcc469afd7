import asyncio
from pathlib import PurePosixPath, PureWindowsPath

from safelight.items.mapping import build_media_item
from safelight.items.schemas import Ancestor, ItemDetail, MediaItem, Tag
from safelight.plex.items import fetch_item, fetch_items
from safelight.plex.models import DetailedItem, Item
from safelight.plex.sections import list_tags
from safelight.plex.server import PlexServer

MAX_FOLDER_DEPTH = 64


async def list_existing_items(server: PlexServer, rating_keys: list[str]) -> list[MediaItem]:
    unique_keys = list(dict.fromkeys(rating_keys))
    return [build_media_item(item) for item in await fetch_items(server, unique_keys)]


async def get_item_detail(server: PlexServer, rating_key: str) -> ItemDetail:
    item = await fetch_item(server, rating_key)
    tags, ancestors = await asyncio.gather(
        _resolve_tags(server, item), _list_ancestors(server, item)
    )
    return ItemDetail(
        **build_media_item(item).model_dump(),
        tags=tags,
        camera_make=item.media.make,
        camera_model=item.media.model,
        lens=item.media.lens,
        aperture=item.media.aperture,
        exposure=item.media.exposure,
        iso=item.media.iso,
        file_name=get_file_name(item.part.file) if item.part.file else None,
        file_size=item.part.size,
        ancestors=ancestors,
    )


def get_file_name(file_path: str) -> str:
    """Return the last component of a path on the Plex server, which may run Windows."""
    path_class = PurePosixPath if file_path.startswith("/") else PureWindowsPath
    return path_class(file_path).name


async def _resolve_tags(server: PlexServer, item: DetailedItem) -> list[Tag]:
    """Look up the keys in the library's tag list where Plex names the tags without them."""
    keys_by_title = {tag.tag: tag.id for tag in item.tags if tag}
    if item.library_key and not all(keys_by_title.values()):
        library_tags = await list_tags(server, item.library_key)
        keys_by_title |= {tag.title: tag.key for tag in library_tags if tag.title in keys_by_title}
    return [Tag(key=key, title=title) for title, key in keys_by_title.items() if key]


async def _list_ancestors(server: PlexServer, item: Item) -> list[Ancestor]:
    ancestors: list[Ancestor] = []
    while item.parent_rating_key and len(ancestors) < MAX_FOLDER_DEPTH:
        parents = await fetch_items(server, [item.parent_rating_key])
        if not parents:  # `not_found` would report the item itself as deleted.
            break
        item = parents[0]
        ancestors.insert(0, Ancestor(rating_key=item.rating_key, title=item.title or ""))
    return ancestors
