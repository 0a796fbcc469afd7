"""What the backend needs only for the browser preview. Pure ASGI keeps disconnects visible."""

from starlette.datastructures import MutableHeaders
from starlette.middleware.cors import CORSMiddleware
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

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
        async def send_without_vary(message: Message) -> None:
            """Let an `img` element and a `fetch` with the header share one cached image."""
            if message["type"] == "http.response.start":
                del MutableHeaders(scope=message)["Vary"]
            await send(message)

        if scope["type"] == "http" and (token := HTTPConnection(scope).cookies.get(TOKEN_COOKIE)):
            MutableHeaders(scope=scope).setdefault("Authorization", f"Bearer {token}")
        await self._app(scope, receive, send_without_vary)
