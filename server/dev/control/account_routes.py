"""Sign-in, account tokens and the state of plex.tv."""

from aiohttp import web

from dev.control.context import PLEX, get_account, parse_body, render_no_content
from dev.fake_plex.account_service import AccountServiceState
from dev.fake_plex.models import ControlModel

routes = web.RouteTableDef()


class SignIn(ControlModel):
    username: str
    code: str | None = None


class AccountServiceUpdate(ControlModel):
    state: AccountServiceState


@routes.post("/sign-in")
async def claim_pin(request: web.Request) -> web.Response:
    plex = request.app[PLEX]
    sign_in = await parse_body(request, SignIn)
    plex.claim_pin(plex.accounts[sign_in.username], sign_in.code)
    return render_no_content()


@routes.delete("/pins")
async def expire_pins(request: web.Request) -> web.Response:
    request.app[PLEX].account_service.pins.expire_pins()
    return render_no_content()


@routes.post("/accounts/{username}/revoke-token")
async def revoke_token(request: web.Request) -> web.Response:
    get_account(request).revoke_token()
    return render_no_content()


@routes.patch("/plex-tv")
async def update_account_service(request: web.Request) -> web.Response:
    update = await parse_body(request, AccountServiceUpdate)
    request.app[PLEX].account_service.state = update.state
    return render_no_content()
