"""What the account behind a request may read."""

from aiohttp import web

from dev.fake_plex.accounts import Account
from dev.fake_plex.catalog.section import Item, Section, get_section_key
from dev.fake_plex.responses import get_plex_header
from dev.fake_plex.server import MediaServer

SERVER = web.AppKey("server", MediaServer)


def authenticate_request(request: web.Request) -> Account:
    """Return the owner of the request's token. An account token is not a server token."""
    account = request.app[SERVER].find_account(get_plex_header(request, "X-Plex-Token"))
    if not account:
        raise web.HTTPUnauthorized
    return account


def get_shared_sections(request: web.Request) -> dict[str, Section]:
    return request.app[SERVER].get_shared_sections(authenticate_request(request))


def require_section(request: web.Request) -> Section:
    """Return the section in the path: 404 if it does not exist, 403 if it is not shared."""
    key = request.match_info["section"]
    if section := get_shared_sections(request).get(key):
        return section
    raise web.HTTPForbidden if key in request.app[SERVER].sections else web.HTTPNotFound


def find_item(request: web.Request, rating_key: int) -> Item | None:
    section = get_shared_sections(request).get(get_section_key(rating_key))
    return section.get_item(rating_key) if section else None


def require_item(request: web.Request, rating_key: int) -> Item:
    """Return an item: 404 if it does not exist, and also if it is not shared."""
    if item := find_item(request, rating_key):
        return item
    raise web.HTTPNotFound
