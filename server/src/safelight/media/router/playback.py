from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query, Response

from safelight.dependencies import (
    PlexAccountDep,
    PlexServerDep,
    RatingKeyPath,
    ServicesDep,
    SessionDep,
)
from safelight.errors import PLEX_SERVER_ERROR_CODES, ErrorCode, describe_errors
from safelight.media import playback
from safelight.media.hls import SEGMENT_NAME_PATTERN, HlsProxy
from safelight.media.responses import PlaylistResponse, ProxyResponse, describe_content
from safelight.media.schemas import Playback, PlaybackQuery

router = APIRouter(
    tags=["playback"],
    responses=describe_errors(*PLEX_SERVER_ERROR_CODES, ErrorCode.TRANSCODE_UNAVAILABLE),
)


async def get_hls_proxy(
    transcode_id: Annotated[str, Path(alias="transcodeId", max_length=1024)],
    session: SessionDep,
    account: PlexAccountDep,
    services: ServicesDep,
) -> HlsProxy:
    transcode = services.transcode_ids.decode_id(transcode_id, session.account_uuid)
    return HlsProxy(await account.get_server(transcode.server_id), transcode)


HlsProxyDep = Annotated[HlsProxy, Depends(get_hls_proxy)]


@router.get("/items/{ratingKey}/playback")
async def get_playback(
    rating_key: RatingKeyPath,
    query: Annotated[PlaybackQuery, Query()],
    session: SessionDep,
    server: PlexServerDep,
    services: ServicesDep,
) -> Playback:
    """Choose direct play or HLS for a clip. Each HLS answer is a new transcode."""
    return await playback.prepare_playback(
        server, rating_key, query, services.transcode_ids, session.account_uuid
    )


@router.get(
    "/stream/{transcodeId}/master.m3u8",
    response_class=Response,
    responses={200: describe_content(PlaylistResponse.media_type)},
)
async def get_master_playlist(proxy: HlsProxyDep) -> Response:
    """Start the transcode and return its master playlist."""
    return PlaylistResponse(await proxy.get_master_playlist())


@router.get(
    "/stream/{transcodeId}/index.m3u8",
    response_class=Response,
    responses={200: describe_content(PlaylistResponse.media_type)},
)
async def get_media_playlist(proxy: HlsProxyDep) -> Response:
    """Return the playlist of all segments."""
    return PlaylistResponse(await proxy.get_media_playlist())


@router.get(
    "/stream/{transcodeId}/segments/{name}",
    response_class=Response,
    responses={200: describe_content("video/mp2t")},
)
async def stream_segment(
    name: Annotated[str, Path(pattern=f"^{SEGMENT_NAME_PATTERN}$")], proxy: HlsProxyDep
) -> Response:
    """Stream one segment."""
    return ProxyResponse(await proxy.open_segment(name))


@router.get("/stream/{transcodeId}/ping", status_code=204)
async def ping_transcode(proxy: HlsProxyDep) -> None:
    """Keep the transcode alive. Call it every 30 s while paused; 404 means that it has ended."""
    await proxy.ping_transcode()


@router.get("/stream/{transcodeId}/stop", status_code=204)
async def stop_transcode(proxy: HlsProxyDep) -> None:
    """End the transcode. Stopping one that has ended succeeds too."""
    await proxy.stop_transcode()
