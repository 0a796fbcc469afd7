"""Search, merged from Plex's title, tag and playlist queries."""

import asyncio
from dataclasses import dataclass

from safelight.concurrency import run_concurrently
from safelight.items.mapping import build_media_item, sort_newest_first
from safelight.libraries.schemas import Collection, SearchResults
from safelight.libraries.search_text import fold_text, get_longest_word, list_spellings
from safelight.plex.items import list_items
from safelight.plex.models import Item
from safelight.plex.queries import (
    ItemQuery,
    build_playlist_query,
    build_tag_query,
    build_title_queries,
    build_word_prefix_queries,
)
from safelight.plex.sections import get_section, list_playlists, list_tags
from safelight.plex.server import PlexServer

MAX_GROUP_SIZE = 500
# A tag or a playlist has no thumbnail that can be served, so each cover costs a request.
MAX_COVERS_PER_KIND = 6


@dataclass(frozen=True)
class Matches:
    items: list[Item]
    is_truncated: bool


async def search_library(server: PlexServer, library_key: str, text: str) -> SearchResults:
    term = fold_text(text)
    if not term:
        return SearchResults(photos=[], clips=[], collections=[], truncated=False)

    _section, by_title, (tags, by_tag), playlists = await asyncio.gather(
        get_section(server, library_key, allow_cached=True),
        _search_titles(server, library_key, text),
        _search_tags(server, library_key, term),
        _search_playlists(server, term),
    )
    unique_items = {item.rating_key: item for item in by_title.items + by_tag.items}
    items = sort_newest_first(build_media_item(item, library_key) for item in unique_items.values())
    photos = [item for item in items if item.kind == "photo"]
    clips = [item for item in items if item.kind == "clip"]
    folders = [
        Collection(kind="folder", key=item.rating_key, title=item.title, thumb_path=item.thumb_path)
        for item in items
        if item.kind == "folder"
    ]
    collections = folders + tags + playlists
    return SearchResults(
        photos=photos[:MAX_GROUP_SIZE],
        clips=clips[:MAX_GROUP_SIZE],
        collections=collections[:MAX_GROUP_SIZE],
        truncated=by_title.is_truncated
        or by_tag.is_truncated
        or max(len(photos), len(clips), len(collections)) > MAX_GROUP_SIZE,
    )


async def _search_titles(server: PlexServer, library_key: str, text: str) -> Matches:
    phrase_queries = [
        query
        for spelling in list_spellings(text)
        for query in build_title_queries(library_key, spelling)
    ]
    # One word also finds the titles whose accents, commas or spacing differ from the phrase's.
    word_queries = [
        query
        for query in build_word_prefix_queries(library_key, get_longest_word(text))
        if query not in phrase_queries
    ]
    by_phrase, by_word = await run_concurrently(
        _list_matches(server, queries) for queries in (phrase_queries, word_queries)
    )
    term = fold_text(text)
    candidates = by_phrase.items + by_word.items
    items = [item for item in candidates if term in fold_text(item.title or "")]
    return Matches(items, by_phrase.is_truncated)


async def _search_tags(
    server: PlexServer, library_key: str, term: str
) -> tuple[list[Collection], Matches]:
    tags = [
        Collection(kind="tag", key=tag.key, title=tag.title, thumb_path=None)
        for tag in await list_tags(server, library_key)
        if term in fold_text(tag.title)
    ]
    query = build_tag_query(library_key, [tag.key for tag in tags[:MAX_GROUP_SIZE]])
    matches, _ = await asyncio.gather(
        _list_matches(server, [query.as_optional()] if tags else []),
        run_concurrently(
            _add_cover(server, tag, build_tag_query(library_key, [tag.key]))
            for tag in tags[:MAX_COVERS_PER_KIND]
        ),
    )
    return tags, matches


async def _search_playlists(server: PlexServer, term: str) -> list[Collection]:
    playlists = [
        Collection(kind="playlist", key=playlist.rating_key, title=playlist.title, thumb_path=None)
        for playlist in await list_playlists(server)
        if term in fold_text(playlist.title)
    ]
    await run_concurrently(
        _add_cover(server, playlist, build_playlist_query(playlist.key))
        for playlist in playlists[:MAX_COVERS_PER_KIND]
    )
    return playlists


async def _list_matches(server: PlexServer, queries: list[ItemQuery]) -> Matches:
    replies = await run_concurrently(
        list_items(server, query, start=0, size=MAX_GROUP_SIZE) for query in queries
    )
    return Matches(
        items=[row for reply in replies for row in reply.rows if row and row.kind],
        is_truncated=any(reply.total > MAX_GROUP_SIZE for reply in replies),
    )


async def _add_cover(server: PlexServer, collection: Collection, query: ItemQuery) -> None:
    reply = await list_items(server, query.as_optional(), start=0, size=1)
    collection.thumb_path = next((row.thumb for row in reply.rows if row), None)
