"""A request log that holds route templates and exception types, never URLs or messages."""

import logging
import time
import traceback
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from safelight.error_handlers import build_error_response
from safelight.errors import ErrorCode

logger = logging.getLogger(__name__)


def configure_logging() -> None:
    """Log at Uvicorn's level, and disable its access log, which prints whole URLs."""
    logging.getLogger("uvicorn.access").disabled = True
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("safelight").setLevel(logging.getLogger("uvicorn.error").level)


def get_route_template(scope: Scope) -> str:
    return str(scope["route"].path) if "route" in scope else "(no route)"


class RequestLogMiddleware:
    """Logs requests, and answers `internal_error` to an unhandled exception.

    The exception stops here because Uvicorn would log its message, which can quote a URL or a
    Plex reply.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            status = message.get("status", status)
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        except Exception as error:  # noqa: BLE001 - see the class docstring
            stack = "".join(traceback.format_tb(error.__traceback__))
            logger.error("Unhandled %s\n%s", type(error).__name__, stack)
            if status is None:
                response = build_error_response(ErrorCode.INTERNAL_ERROR, "Internal error.")
                await response(scope, receive, send_and_record_status)

        if status == HTTPStatus.OK and scope["path"] == "/image":
            return  # One scroll through a grid would write hundreds of lines.
        duration_ms = (time.perf_counter() - start_time) * 1000
        logger.info(
            "%s %s %s %.0f ms", scope["method"], get_route_template(scope), status, duration_ms
        )
