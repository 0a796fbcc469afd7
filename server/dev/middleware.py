"""What the backend needs only in development. Pure ASGI, which keeps disconnects visible."""

from starlette.datastructures import MutableHeaders
from starlette.middleware.cors import CORSMiddleware
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from yarl import URL

TOKEN_COOKIE = "safelight_token"
# Origins on this machine or its private network. A public site must not get to use the cookie.
PREVIEW_ORIGINS = (
    r"https?://(localhost|\[::1\]|[\w-]+\.local"
    r"|((10|127)\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168)\.\d+\.\d+)(:\d+)?"
)


def allow_browser_preview(app: ASGIApp) -> ASGIApp:
    return CORSMiddleware(
        CookieAuthorizationMiddleware(app),
        allow_origin_regex=PREVIEW_ORIGINS,
        allow_credentials=True,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Content-Length", "Content-Range", "Retry-After"],
    )


class CookieAuthorizationMiddleware:
    """Copies `TOKEN_COOKIE` to `Authorization`, which a browser's media elements cannot send."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and (token := HTTPConnection(scope).cookies.get(TOKEN_COOKIE)):
            MutableHeaders(scope=scope).setdefault("Authorization", f"Bearer {token}")
        await self._app(scope, receive, send)


class SignInHostMiddleware:
    """Gives `auth_url` the host of the sign-in request, so that a phone can open the page."""

    def __init__(self, app: ASGIApp, auth_url: str) -> None:
        self._app = app
        self._auth_url = auth_url

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_sign_in = scope["type"] == "http" and scope["path"] == "/auth/pins"
        if not is_sign_in or not (host := HTTPConnection(scope).url.hostname):
            await self._app(scope, receive, send)
            return

        reachable_url = str(URL(self._auth_url).with_host(host)).encode()
        MutableHeaders(scope=scope)["Accept-Encoding"] = "identity"

        async def send_with_host(message: Message) -> None:
            if message["type"] == "http.response.start":
                del MutableHeaders(scope=message)["Content-Length"]
            elif "body" in message:
                message["body"] = message["body"].replace(self._auth_url.encode(), reachable_url)
            await send(message)

        await self._app(scope, receive, send_with_host)
