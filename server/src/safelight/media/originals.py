"""Original files, for direct play, GIFs and saves."""

from http import HTTPStatus

from safelight.errors import ApiError, ErrorCode
from safelight.plex.server import PlexServer, PlexStatusError
from safelight.plex.streams import MediaStream, open_part, select_forwarded_headers


async def open_original(
    server: PlexServer, part_path: str, byte_range: str | None, *, download: bool
) -> MediaStream:
    try:
        stream = await open_part(server, part_path, byte_range, download=download)
    except PlexStatusError as error:
        if download and error.plex_status == HTTPStatus.FORBIDDEN:
            message = "The server's owner does not allow downloads."
            raise ApiError(ErrorCode.DOWNLOAD_FORBIDDEN, message) from None
        if error.plex_status == HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE:
            headers = select_forwarded_headers(error.plex_headers)
            headers.pop("Content-Length", None)
            message = "Range starts past the end of the file."
            raise ApiError(ErrorCode.RANGE_NOT_SATISFIABLE, message, headers) from None
        raise
    stream.headers["Accept-Ranges"] = "bytes"
    return stream
