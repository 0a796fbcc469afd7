from collections.abc import Mapping
from typing import Annotated, Any
from urllib.parse import parse_qsl

from fastapi import APIRouter, Query, Request, Response
from pydantic import ValidationError
from starlette.middleware.exceptions import ExceptionMiddleware
from starlette.types import ASGIApp, ExceptionHandler, Receive, Scope, Send

from safelight.dependencies import BearerDep, get_bearer, get_plex_server
from safelight.errors import PLEX_SERVER_ERROR_CODES, ErrorCode, describe_errors
from safelight.media import images
from safelight.media.responses import build_image_response, describe_content
from safelight.media.schemas import ImageQuery

router = APIRouter(tags=["media"])


@router.get(
    "/image",
    response_class=Response,
    responses={
        200: describe_content("image/jpeg", "image/png"),
        **describe_errors(*PLEX_SERVER_ERROR_CODES, ErrorCode.CONVERSION_FAILED),
    },
)
async def get_image(
    request: Request, bearer: BearerDep, query: Annotated[ImageQuery, Query()]
) -> Response:
    """Return a converted JPEG or, with `Cache-Control: no-store`, the best fallback."""
    server = await get_plex_server(request, bearer, query.server_id)
    return build_image_response(await images.get_image(server, query, request.is_disconnected))


class ImageFastPathMiddleware:
    """Calls `get_image` directly, and leaves an invalid request to FastAPI, which reports it.

    Most requests are for thumbnails, and routing, dependency resolution and the inner middleware
    would add a quarter to their CPU time.
    """

    def __init__(self, app: ASGIApp, error_handlers: Mapping[Any, ExceptionHandler]) -> None:
        self._app = app
        self._image_app = ExceptionMiddleware(self._send_image, error_handlers)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_image_request = scope.get("method") == "GET" and scope["path"] == "/image"
        app = self._image_app if is_image_request else self._app
        await app(scope, receive, send)

    async def _send_image(self, scope: Scope, receive: Receive, send: Send) -> None:
        parameters = parse_qsl(scope["query_string"].decode("latin-1"), keep_blank_values=True)
        try:
            query = ImageQuery.model_validate(dict(parameters))
        except ValidationError:
            await self._app(scope, receive, send)
            return
        scope["route"] = router.routes[0]  # The request log reads the route's template.
        request = Request(scope, receive)
        response = await get_image(request, await get_bearer(request), query)
        await response(scope, receive, send)
