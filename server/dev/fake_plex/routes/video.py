"""The HLS routes under `/video/:/transcode/universal/`."""

import re

import av
from aiohttp import web

from dev.fake_plex.catalog.section import Item
from dev.fake_plex.library import Clip
from dev.fake_plex.responses import get_plex_header, render_container
from dev.fake_plex.routes.access import SERVER, authenticate_request, require_item
from dev.fake_plex.video_transcoder import PLAYLIST_NAME

PREFIX = "/video/:/transcode/universal"
PLAYLIST_CONTENT_TYPE = "application/vnd.apple.mpegurl"
CLIENT_PROFILES = {"Generic", "Android", "iOS", "tvOS", "Chrome", "Safari", "Firefox"}

routes = web.RouteTableDef()


@routes.get(f"{PREFIX}/decision")
async def decide_transcode(request: web.Request) -> web.Response:
    session_id, item, clip = _parse_transcode_request(request)
    transcoder = request.app[SERVER].video_transcoder
    if transcoder.can_convert(clip):
        transcoder.decided_session_ids.add(session_id)
        code, text = 1001, "Direct play not available; Conversion OK."
    else:
        code, text = 2000, "Neither direct play nor conversion is available."
    decision = {
        "size": 0,
        "allowSync": str(int(item.section.allows_downloads)),
        "directPlayDecisionCode": 3000,
        "generalDecisionCode": code,
        "generalDecisionText": text,
        "librarySectionID": item.section.key,
    }
    return render_container(request, decision)


@routes.get(f"{PREFIX}/start.m3u8")
async def start_transcode(request: web.Request) -> web.Response:
    session_id, _, clip = _parse_transcode_request(request)
    transcoder = request.app[SERVER].video_transcoder
    if session_id not in transcoder.decided_session_ids or not transcoder.can_convert(clip):
        raise web.HTTPBadRequest
    transcoder.sessions[session_id] = clip
    playlist = (
        "#EXTM3U\n"
        f"#EXT-X-STREAM-INF:PROGRAM-ID=1,BANDWIDTH={clip.bitrate_kbps * 1000},"
        f"RESOLUTION={clip.width}x{clip.height}\n"
        f"session/{session_id}/base/{PLAYLIST_NAME}?X-Plex-Incomplete-Segments=1\n"
    )
    return web.Response(body=playlist.encode(), content_type=PLAYLIST_CONTENT_TYPE)


@routes.get(PREFIX + r"/session/{session}/base/{name:index\.m3u8|[0-9]+\.ts}")
async def get_transcode_output(request: web.Request) -> web.Response:
    """Return the media playlist or a segment. As in Plex, the session id is the only secret."""
    transcoder = request.app[SERVER].video_transcoder
    clip = transcoder.renew_session(request.match_info["session"])
    if not clip:
        raise web.HTTPNotFound
    try:
        path = await transcoder.get_output_directory(clip) / request.match_info["name"]
    except av.FFmpegError as error:
        raise web.HTTPInternalServerError from error
    if not path.exists():
        raise web.HTTPNotFound
    content_type = PLAYLIST_CONTENT_TYPE if path.name == PLAYLIST_NAME else "video/MP2T"
    return web.Response(body=path.read_bytes(), content_type=content_type)


@routes.get(PREFIX + "/{action:ping|stop}")
async def control_transcode(request: web.Request) -> web.Response:
    authenticate_request(request)
    transcoder = request.app[SERVER].video_transcoder
    session_id = request.query.get("session")
    if not session_id:
        raise web.HTTPBadRequest
    if not transcoder.renew_session(session_id):
        raise web.HTTPNotFound
    if request.match_info["action"] == "stop":
        del transcoder.sessions[session_id]
        transcoder.decided_session_ids.discard(session_id)
    return web.Response()


def _parse_transcode_request(request: web.Request) -> tuple[str, Item, Clip]:
    authenticate_request(request)
    profile = get_plex_header(request, "X-Plex-Client-Profile-Name") or get_plex_header(
        request, "X-Plex-Platform"
    )
    path = re.fullmatch(r"/library/metadata/([0-9]+)", request.query.get("path", ""))
    session_id = request.query.get("session")
    is_hls = request.query.get("protocol") == "hls"
    if not (path and session_id and is_hls and profile in CLIENT_PROFILES):
        raise web.HTTPBadRequest
    item = require_item(request, int(path[1]))
    if not isinstance(item.node, Clip):
        raise web.HTTPBadRequest
    return session_id, item, item.node
