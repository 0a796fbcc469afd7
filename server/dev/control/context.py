"""What the control routes share: the fake, lookups by name, and body parsing."""

from typing import TypeVar

from aiohttp import web

from dev.fake_plex.accounts import Account
from dev.fake_plex.catalog.section import Section
from dev.fake_plex.models import ControlModel
from dev.fake_plex.server import MediaServer
from dev.fake_plex.service import FakePlex
from dev.fake_plex.synthetic import PhotoPool

PLEX = web.AppKey("plex", FakePlex)
PHOTO_POOL = web.AppKey("photo_pool", PhotoPool)

ModelT = TypeVar("ModelT", bound=ControlModel)


async def parse_body(request: web.Request, model: type[ModelT]) -> ModelT:
    return model.model_validate_json(await request.read())


def get_account(request: web.Request) -> Account:
    return request.app[PLEX].accounts[request.match_info["username"]]


def get_server(request: web.Request) -> MediaServer:
    return request.app[PLEX].servers[request.match_info["server"]]


def get_section(request: web.Request) -> Section:
    return get_server(request).find_section(request.match_info["library"])


def render_no_content() -> web.Response:
    return web.Response(status=204)
