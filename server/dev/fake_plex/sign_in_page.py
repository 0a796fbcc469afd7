"""The page that stands in for app.plex.tv/auth: one button per account, and no password."""

from html import escape
from pathlib import Path
from string import Template

from aiohttp import web

from dev.fake_plex.accounts import Account
from dev.fake_plex.pins import PinStore

SIGN_IN_PATH = "/auth"

_TEMPLATE = Template(Path(__file__).with_suffix(".html").read_text(encoding="utf-8"))


class SignInPage:
    def __init__(self, accounts: dict[str, Account], pins: PinStore) -> None:
        self._accounts = accounts
        self._pins = pins

    def add_routes(self, app: web.Application) -> None:
        app.router.add_get(SIGN_IN_PATH, self._show_accounts)
        app.router.add_post(SIGN_IN_PATH, self._sign_in)

    async def _show_accounts(self, _request: web.Request) -> web.Response:
        return _render_page(
            "Choose an account",
            "This page stands in for Plex while you develop. No password is needed.",
            buttons="".join(_render_button(account) for account in self._accounts.values()),
        )

    async def _sign_in(self, request: web.Request) -> web.Response:
        form = await request.post()
        try:
            self._pins.claim_pin(self._accounts[str(form["username"])], str(form["code"]))
        except LookupError:
            message = "Go back to the app and sign in again."
            return _render_page("This link has expired", message, status=404)
        if forward_url := form.get("forwardUrl"):
            raise web.HTTPSeeOther(str(forward_url))
        return _render_page("You are signed in", "You can close this page and go back to the app.")


def _render_button(account: Account) -> str:
    username = escape(account.username)
    return (
        f'<button name="username" value="{username}" aria-label="Continue as {username}">'
        f"<strong>Continue as {username}</strong><small>{escape(account.description)}</small>"
        "</button>"
    )


def _render_page(heading: str, message: str, buttons: str = "", status: int = 200) -> web.Response:
    page = _TEMPLATE.substitute(heading=heading, message=message, buttons=buttons)
    return web.Response(status=status, text=page, content_type="text/html")
