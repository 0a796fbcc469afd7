"""Every request that may be sent to a media server.

Plex changes state on some GET requests (scans, ratings, played state), so the method alone does
not make the backend read-only.
"""

import re
from collections.abc import Mapping
from functools import lru_cache
from urllib.parse import quote

from safelight.plex.media_paths import IMAGE_PATH_PATTERN, PART_PATH_PATTERN, THUMB_PATH_PATTERN

Parameters = Mapping[str, str | int]

SECTION_PATH = r"/library/sections/[0-9]+"
TRANSCODER_PATH = "/video/:/transcode/universal"

PAGING_NAMES = {"X-Plex-Container-Start", "X-Plex-Container-Size"}
FILTER_NAMES = {
    "clusterZoomLevel",
    "originallyAvailableAt<<",
    "originallyAvailableAt>",
    "parent",
    "sort",
    "tag",
    "title",
    "type",
}
TRANSCODE_NAMES = {
    "X-Plex-Client-Profile-Extra",
    "X-Plex-Client-Profile-Name",
    "X-Plex-Session-Identifier",
    "directPlay",
    "directStream",
    "fastSeek",
    "hasMDE",
    "mediaIndex",
    "partIndex",
    "path",
    "protocol",
    "session",
    "subtitles",
    "videoBitrate",
    "videoResolution",
}

PARAMETER_NAMES_BY_PATH_PATTERN: dict[str, set[str]] = {
    "/photo/:/transcode": {"url", "width", "height", "minSize", "upscale", "format", "quality"},
    PART_PATH_PATTERN: {"download"},
    THUMB_PATH_PATTERN: set(),
    "/identity": set(),
    "/library/sections": set(),
    f"{SECTION_PATH}/all": FILTER_NAMES | PAGING_NAMES,
    f"{SECTION_PATH}/search": {"type", "query"} | PAGING_NAMES,
    f"{SECTION_PATH}/(year|tag)": {"type"},
    "/library/metadata/[0-9]+(,[0-9]+)*": {"skipRefresh"},
    "/playlists": {"playlistType"},
    "/playlists/[0-9]+/items": PAGING_NAMES,
    rf"{TRANSCODER_PATH}/(decision|start\.m3u8)": TRANSCODE_NAMES,
    rf"{TRANSCODER_PATH}/session/[0-9a-f]+/base/(index\.m3u8|[0-9]+\.ts)": set(),
    f"{TRANSCODER_PATH}/(ping|stop)": {"session"},
}


class RequestNotAllowedError(Exception):
    """A programming error: routes validate their input before it gets here."""


def build_target(path: str, parameters: Parameters) -> str:
    """Return the encoded path and query of an allowlisted request."""
    if not any(
        re.fullmatch(pattern, path) and parameters.keys() <= names
        for pattern, names in PARAMETER_NAMES_BY_PATH_PATTERN.items()
    ):
        raise RequestNotAllowedError("path or a parameter name is not in the allowlist")
    if "url" in parameters and not re.fullmatch(IMAGE_PATH_PATTERN, str(parameters["url"])):
        raise RequestNotAllowedError("url must be a thumbnail or part path")
    query = "&".join(map(_encode_parameter, parameters, parameters.values()))
    return f"{path}?{query}" if query else path


@lru_cache(maxsize=128)  # All but one parameter of a thumbnail request repeat.
def _encode_parameter(name: str, value: str | int) -> str:
    """A filter's operator is part of its name: `year>>=2000` is sent as `year%3E%3E=2000`."""
    return f"{quote(name, safe='')}={quote(str(value), safe='')}"
