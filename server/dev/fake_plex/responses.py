"""Reply formats of plex.tv and Plex Media Server."""

import json
from collections.abc import Mapping
from http.client import responses as status_phrases
from typing import Any
from xml.etree import ElementTree as ET

from aiohttp import web

JsonObject = dict[str, Any]


def render_html_error(status: int) -> web.Response:
    """Return the error page of a media server, which ignores `Accept`."""
    phrase = status_phrases.get(status, "Error")
    page = (
        f"<html><head><title>{phrase}</title></head><body><h1>{status} {phrase}</h1></body></html>"
    )
    return web.Response(status=status, text=page, content_type="text/html")


def render_account_error(status: int, code: int, message: str) -> web.Response:
    """Return an error of plex.tv."""
    error = {"code": code, "message": message, "status": status}
    return web.json_response({"errors": [error]}, status=status)


def render_container(request: web.Request, container: JsonObject) -> web.Response:
    """Return a `MediaContainer` as JSON if `request` asks for exactly that, otherwise as XML."""
    container = omit_empty(container)
    if not accepts_json(request):
        return render_xml("MediaContainer", container)
    text = json.dumps({"MediaContainer": container}, ensure_ascii=False, separators=(",", ":"))
    # A lone surrogate becomes an invalid UTF-8 byte, as a badly encoded file name does in Plex.
    return web.Response(body=text.encode(errors="surrogateescape"), content_type="application/json")


def render_xml(tag: str, fields: JsonObject, status: int = 200) -> web.Response:
    body = ET.tostring(_build_element(tag, fields), encoding="utf-8", xml_declaration=True)
    return web.Response(status=status, body=body, content_type="text/xml", charset="utf-8")


def accepts_json(request: web.Request) -> bool:
    return request.headers.get("Accept") == "application/json"


def get_plex_header(request: web.Request, name: str) -> str | None:
    """Return an `X-Plex-*` value from the headers, or else from the query string."""
    return request.headers.get(name, request.query.get(name))


def omit_empty(fields: Mapping[str, Any]) -> JsonObject:
    """Drop `None` and `[]`, which a media server never sends."""
    return {name: value for name, value in fields.items() if value is not None and value != []}


def _build_element(tag: str, fields: JsonObject) -> ET.Element:
    element = ET.Element(tag)
    for name, value in omit_empty(fields).items():
        if isinstance(value, list):
            element.extend(_build_element(name, child) for child in value)
        elif isinstance(value, dict):
            element.append(_build_element(name, value))
        else:
            element.set(name, str(int(value) if isinstance(value, bool) else value))
    return element
