"""Response bodies that are relayed as they arrive."""

import re
from collections.abc import Mapping
from pathlib import PurePosixPath
from typing import Self

import aiohttp

from safelight.plex.http import UNCOMPRESSED_HEADERS, translate_http_errors
from safelight.plex.server import PlexServer

SINGLE_BYTE_RANGE = re.compile(r"bytes=([0-9]{1,18}-[0-9]{0,18}|-[0-9]{1,18})")
PATTERN_BY_FORWARDED_HEADER = {
    "Content-Length": re.compile(r"[0-9]+"),
    "Content-Range": re.compile(r"bytes ([0-9]+-[0-9]+|\*)/([0-9]+|\*)"),
}
# Plex's own Content-Type is never forwarded: it is `application/octet-stream` for unusual files,
# and a server could make it `text/html`.
EXTENSIONS_BY_MEDIA_TYPE = {
    "image/avif": ["avif"],
    "image/bmp": ["bmp"],
    "image/gif": ["gif"],
    "image/heic": ["heic", "heif"],
    "image/jpeg": ["jpg", "jpeg", "jpe"],
    "image/png": ["png"],
    "image/tiff": ["tif", "tiff"],
    "image/webp": ["webp"],
    "video/3gpp": ["3gp", "3g2"],
    "video/mp2t": ["ts", "mts", "m2ts"],
    "video/mp4": ["mp4", "m4v"],
    "video/mpeg": ["mpg", "mpeg", "mod", "vob"],
    "video/quicktime": ["mov", "qt"],
    "video/webm": ["webm"],
    "video/x-flv": ["flv"],
    "video/x-matroska": ["mkv"],
    "video/x-ms-wmv": ["wmv", "asf"],
    "video/x-msvideo": ["avi"],
}
MEDIA_TYPE_BY_SUFFIX = {
    f".{extension}": media_type
    for media_type, extensions in EXTENSIONS_BY_MEDIA_TYPE.items()
    for extension in extensions
}
RAW_MEDIA_TYPE = "image/x-dcraw"


class MediaStream:
    """An open Plex response. Iterate over its chunks, then close it."""

    def __init__(self, response: aiohttp.ClientResponse, media_type: str) -> None:
        self.status = response.status
        self.media_type = media_type
        self.headers = select_forwarded_headers(response.headers)
        if "Content-Encoding" in response.headers:  # aiohttp decompresses the body.
            self.headers.pop("Content-Length", None)
        self._response = response
        self._peeked = b""

    def __aiter__(self) -> Self:
        return self

    async def __anext__(self) -> bytes:
        chunk = self._peeked or await self._read_chunk()
        self._peeked = b""
        if not chunk:
            raise StopAsyncIteration
        return chunk

    async def peek_bytes(self, min_bytes: int) -> bytes:
        """Return at least `min_bytes`, or the whole body, without consuming them."""
        while len(self._peeked) < min_bytes and (chunk := await self._read_chunk()):
            self._peeked += chunk
        return self._peeked

    def close(self) -> None:
        """Return the connection to the pool, or close it if the body is unfinished."""
        self._response.release()

    async def _read_chunk(self) -> bytes:
        with translate_http_errors():
            return await self._response.content.readany()


def select_forwarded_headers(plex_headers: Mapping[str, str]) -> dict[str, str]:
    return {
        name: plex_headers[name]
        for name, pattern in PATTERN_BY_FORWARDED_HEADER.items()
        if pattern.fullmatch(plex_headers.get(name, ""))
    }


async def open_part(
    server: PlexServer, part_path: str, byte_range: str | None, *, download: bool = False
) -> MediaStream:
    """Open an original file. Plex applies the owner's download setting only if `download`."""
    headers = dict(UNCOMPRESSED_HEADERS)
    if byte_range and SINGLE_BYTE_RANGE.fullmatch(byte_range):  # HTTP lets others be ignored.
        headers["Range"] = byte_range
    parameters = {"download": 1} if download else {}
    response = await server.run_with_deadline(server.open_response(part_path, parameters, headers))
    suffix = PurePosixPath(part_path).suffix.lower()
    return MediaStream(response, MEDIA_TYPE_BY_SUFFIX.get(suffix, RAW_MEDIA_TYPE))
