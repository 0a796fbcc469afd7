"""Response classes for media, and their OpenAPI descriptions."""

import logging
from typing import Any

from fastapi.responses import Response, StreamingResponse
from starlette.types import Receive, Scope, Send

from safelight.errors import ApiError
from safelight.media.images import ImageResult
from safelight.plex.streams import MediaStream

FINAL_IMAGE_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Vary": "Authorization",
}

logger = logging.getLogger(__name__)


def describe_content(*media_types: str) -> dict[str, Any]:
    """Return the OpenAPI response of a body that is not JSON."""
    schema = {"type": "string", "format": "binary"}
    return {"content": {media_type: {"schema": schema} for media_type in media_types}}


class PlaylistResponse(Response):
    media_type = "application/vnd.apple.mpegurl"


class ProxyResponse(StreamingResponse):
    """Relays a `MediaStream`, and closes it when the body ends or the client disconnects."""

    def __init__(self, stream: MediaStream) -> None:
        super().__init__(stream, stream.status, stream.headers, stream.media_type)
        self._stream = stream

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            await super().__call__(scope, receive, send)
        except ApiError as error:
            # Returning without the final chunk closes the connection, so that the client cannot
            # mistake the partial body for a whole file.
            logger.warning("A stream was interrupted: %s", error.code)
        finally:
            self._stream.close()


def build_image_response(result: ImageResult) -> Response:
    if isinstance(result.image, MediaStream):
        return ProxyResponse(result.image)
    headers = None if result.is_fallback else FINAL_IMAGE_HEADERS
    return Response(result.image.content, media_type=result.image.media_type, headers=headers)
