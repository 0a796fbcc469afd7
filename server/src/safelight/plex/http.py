"""The HTTP client and the reply handling that plex.tv and media servers share."""

from collections.abc import Iterator
from contextlib import contextmanager
from importlib.metadata import version
from typing import TypeVar

import aiohttp
from pydantic import BaseModel, ValidationError

from safelight.config import Settings
from safelight.errors import ApiError, ErrorCode

PRODUCT_NAME = "Safelight"
MAX_CONNECTIONS_PER_HOST = 256
MAX_REPLY_BYTES = 8 * 1024 * 1024
MAX_REPLY_VALUES = 200_000
READ_BUFFER_BYTES = 512 * 1024
# Plex may compress even images, which would invalidate their Content-Length.
UNCOMPRESSED_HEADERS = {"Accept-Encoding": "identity"}

ModelT = TypeVar("ModelT", bound=BaseModel)


def create_http_client(settings: Settings) -> aiohttp.ClientSession:
    """Create the client of all accounts, which share no cookie and no total connection limit."""
    return aiohttp.ClientSession(
        connector=aiohttp.TCPConnector(limit=0, limit_per_host=MAX_CONNECTIONS_PER_HOST),
        cookie_jar=aiohttp.DummyCookieJar(),
        timeout=aiohttp.ClientTimeout(
            sock_connect=settings.plex_connect_timeout_seconds,
            sock_read=settings.plex_timeout_seconds,
        ),
        read_bufsize=READ_BUFFER_BYTES,
        headers={
            "Accept": "application/json",  # Any other value, even with a charset, yields XML.
            "X-Plex-Product": PRODUCT_NAME,
            "X-Plex-Version": version("safelight"),
            "X-Plex-Device-Name": PRODUCT_NAME,
            "X-Plex-Platform": "Generic",  # The transcoder rejects a platform with no profile.
        },
    )


@contextmanager
def translate_http_errors() -> Iterator[None]:
    """Replace aiohttp's errors, whose messages quote URLs, with `ApiError`."""
    try:
        yield
    except TimeoutError:
        raise ApiError(ErrorCode.UPSTREAM_TIMEOUT, "Plex did not answer in time.") from None
    except aiohttp.ClientError:
        raise ApiError(ErrorCode.UPSTREAM_FAILED, "The connection to Plex failed.") from None


async def read_body(response: aiohttp.ClientResponse, max_bytes: int) -> bytes:
    """Read the remaining body, which may hold at most `max_bytes` after decompression."""
    chunks = []
    byte_count = 0
    async for chunk in response.content.iter_any():
        byte_count += len(chunk)
        if byte_count > max_bytes:
            raise ApiError(ErrorCode.UPSTREAM_FAILED, f"Plex's reply exceeds {max_bytes} bytes.")
        chunks.append(chunk)
    return b"".join(chunks)


async def read_text(response: aiohttp.ClientResponse) -> str:
    """Read the body as UTF-8. Plex copies invalid bytes from file names into its replies."""
    return (await read_body(response, MAX_REPLY_BYTES)).decode(errors="replace")


def parse_reply(text: str, model: type[ModelT]) -> ModelT:
    # Parsing costs memory per value, not per byte: a few MiB of `{},` take hundreds.
    if sum(map(text.count, "{[,")) > MAX_REPLY_VALUES:
        message = f"Plex's reply exceeds {MAX_REPLY_VALUES} values."
        raise ApiError(ErrorCode.UPSTREAM_FAILED, message)
    try:
        return model.model_validate_json(text)
    except ValidationError:
        raise ApiError(ErrorCode.UPSTREAM_FAILED, "Plex's reply is malformed.") from None
