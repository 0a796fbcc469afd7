"""The requests that change nothing in Plex.

This list is deliberately independent of the backend's own: it is the check on that one. Plex
changes state on some GETs, so it names every path and every parameter.
"""

import re

from aiohttp import web

ACCOUNT_SERVICE = "plex.tv"

_PIN_CREATION = re.compile(r"/api/v2/pins(\?strong=true)?")
_IMAGE_SOURCE = re.compile(
    r"/library/metadata/[0-9]+/(thumb|composite)/[0-9]+"
    r"|/library/parts/[0-9]+/[0-9]+/file(\.[A-Za-z0-9]+)?"
)
_FILTER_OPERATOR_CHARACTERS = "<>!"
_LISTING_PARAMETERS = (
    "type parent sort clusterZoomLevel originallyAvailableAt year title file tag excludeFields"
)
_TRANSCODE_PARAMETERS = (
    "path mediaIndex partIndex protocol hasMDE fastSeek directPlay directStream subtitles session"
    " videoResolution videoBitrate location"
)


def _compile_rules(rules: dict[str, str]) -> list[tuple[re.Pattern[str], set[str]]]:
    return [(re.compile(path), set(parameters.split())) for path, parameters in rules.items()]


_ACCOUNT_SERVICE_RULES = _compile_rules(
    {
        r"/api/v2/pins/[0-9]+": "",
        r"/api/v2/user": "",
        r"/api/v2/resources": "includeHttps includeRelay includeIPv6",
    }
)
_MEDIA_SERVER_RULES = _compile_rules(
    {
        r"/photo/:/transcode": "url width height minSize upscale format quality rotate",
        r"/identity": "",
        r"/": "",
        r"/library/sections": "",
        r"/library/sections/[0-9]+/all": _LISTING_PARAMETERS,
        r"/library/sections/[0-9]+/(year|tag|place)": "type",
        r"/library/sections/[0-9]+/cluster": "clusterZoomLevel",
        r"/library/sections/[0-9]+/search": "type query excludeFields",
        r"/library/metadata/[0-9]+(,[0-9]+)*": "skipRefresh excludeFields",
        r"/library/metadata/[0-9]+/children": "sort excludeFields",
        r"/library/metadata/[0-9]+/(thumb|composite)/[0-9]+": "",
        r"/library/parts/[0-9]+/[0-9]+/file(\.[A-Za-z0-9]+)?": "download",
        r"/playlists": "playlistType",
        r"/playlists/[0-9]+/items": "excludeFields",
        r"/video/:/transcode/universal/(decision|start\.m3u8)": _TRANSCODE_PARAMETERS,
        r"/video/:/transcode/universal/(ping|stop)": "session",
        r"/video/:/transcode/universal/session/[\w-]+/base/(index\.m3u8|[0-9]+\.ts)": "",
    }
)


def is_read_only(target: str, request: web.Request) -> bool:
    """Return whether `request` to `target` is on the allowlist."""
    if target == ACCOUNT_SERVICE and request.method == "POST":
        return bool(_PIN_CREATION.fullmatch(request.path_qs))
    if request.method not in {"GET", "HEAD"}:
        return False
    parameters = {
        name.rstrip(_FILTER_OPERATOR_CHARACTERS)
        for name in request.query
        if not name.startswith("X-Plex-")
    }
    rules = _ACCOUNT_SERVICE_RULES if target == ACCOUNT_SERVICE else _MEDIA_SERVER_RULES
    return _has_safe_values(request) and any(
        path.fullmatch(request.path) and parameters <= allowed for path, allowed in rules
    )


def _has_safe_values(request: web.Request) -> bool:
    if request.path == "/photo/:/transcode":
        # Plex fetches whatever `url` names, including other hosts and state-changing paths.
        return all(_IMAGE_SOURCE.fullmatch(url) for url in request.query.getall("url", []))
    if re.fullmatch(r"/library/metadata/[0-9,]+", request.path):
        # A read without `skipRefresh=1` may refresh the item's metadata.
        return request.query.get("skipRefresh") == "1"
    return True
