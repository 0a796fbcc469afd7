"""The effects of faults on replies and transfers. Listings apply the row faults themselves."""

import asyncio
from io import BytesIO
from typing import BinaryIO

from aiohttp import web
from aiohttp.typedefs import Handler, Middleware

from dev.fake_plex.faults import REQUEST_FAULTS, FaultRegistry, get_faults
from dev.fake_plex.responses import render_html_error

CHUNK_BYTES = 256 * 1024
THROTTLE_INTERVAL_SECONDS = 0.05


def create_fault_middleware(registry: FaultRegistry, target: str) -> Middleware:
    @web.middleware
    async def inject_faults(request: web.Request, handler: Handler) -> web.StreamResponse:
        matches = registry.consume_matches(target, request)
        request[REQUEST_FAULTS] = [active.fault for active in matches]
        if not matches:
            return await handler(request)

        for active in matches:
            if active.fault.kind == "hang":
                await active.removed.wait()
            elif active.fault.kind == "slow":
                await asyncio.sleep(active.fault.delay_ms / 1000)
        if get_faults(request, "disconnect"):
            close_connection(request)
            raise asyncio.CancelledError

        response = _build_replacement(request) or await handler(request)
        if not isinstance(response, web.Response):
            return response  # The handler has sent it through `send_body`.
        body = response.body if isinstance(response.body, bytes) else b""
        streamed = web.StreamResponse(status=response.status, headers=response.headers)
        await send_body(request, streamed, BytesIO(body), len(body))
        return streamed

    return inject_faults


async def send_body(
    request: web.Request, response: web.StreamResponse, body: BinaryIO, byte_count: int
) -> None:
    """Send `byte_count` bytes of `body`, applying the `headers`, `throttle` and `cut` faults."""
    response.content_length = byte_count
    chunk_bytes, delay_seconds = CHUNK_BYTES, 0.0
    remaining_bytes = 0 if request.method == "HEAD" else byte_count
    for fault in get_faults(request, "headers"):
        response.headers.update(fault.headers)
    for fault in get_faults(request, "throttle"):
        delay_seconds = THROTTLE_INTERVAL_SECONDS
        chunk_bytes = max(1, int(fault.bytes_per_second * delay_seconds))
    for fault in get_faults(request, "cut"):
        cut_offset = byte_count // 2 if fault.byte_count is None else fault.byte_count
        remaining_bytes = min(remaining_bytes, cut_offset)

    try:
        await response.prepare(request)
        while chunk := body.read(min(chunk_bytes, remaining_bytes)):
            await asyncio.sleep(delay_seconds)
            await response.write(chunk)
            remaining_bytes -= len(chunk)
    except ConnectionError:
        return  # The client left.
    if get_faults(request, "cut"):
        close_connection(request)


def close_connection(request: web.Request) -> None:
    if request.transport:
        request.transport.close()


def _build_replacement(request: web.Request) -> web.Response | None:
    for fault in get_faults(request, "status"):
        if fault.body is None:
            response = render_html_error(fault.status)
        else:
            body = fault.body.encode() if isinstance(fault.body, str) else fault.body
            response = web.Response(status=fault.status, body=body, content_type="application/json")
        response.headers.update(fault.headers)
        return response
    return render_html_error(200) if get_faults(request, "html") else None
