from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Query, Request, Response
from fastapi.routing import APIRoute
from pydantic import ValidationError

from safelight.dependencies import BearerDep, get_bearer, get_plex_server
from safelight.errors import PLEX_SERVER_ERROR_CODES, ErrorCode, describe_errors
from safelight.media import images
from safelight.media.responses import build_image_response, describe_content
from safelight.media.schemas import ImageQuery


class ImageRoute(APIRoute):
    """Calls `get_image` without FastAPI's dependency resolver, a quarter of a thumbnail's cost."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        report_invalid_request = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            try:
                query = ImageQuery.model_validate(dict(request.query_params.multi_items()))
            except ValidationError:
                return await report_invalid_request(request)
            return await get_image(request, await get_bearer(request), query)

        return handle_request


router = APIRouter(tags=["media"], route_class=ImageRoute)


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
