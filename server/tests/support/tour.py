"""Requests that between them use every route."""

import uuid

SEARCH_TEXT = "summer"


def list_library_requests(photo, clip):
    """Return the path and parameters of each kind of request that reads library 1."""
    return [
        ("/libraries/1/items", {}),
        ("/libraries/1/items", {"view": "timeline"}),
        ("/libraries/1/items", {"year": 2023}),
        ("/libraries/1/years", {}),
        ("/libraries/1/months", {}),
        ("/libraries/1/on-this-day", {"date": "2025-07-02"}),
        ("/libraries/1/search", {"q": SEARCH_TEXT}),
        (f"/items/{photo.rating_key}", {}),
        (f"/items/{clip.rating_key}/playback", {"platform": "ios"}),
        ("/image", {"path": photo.thumb_path, "w": 240}),
        ("/image", {"path": photo.part_path, "w": 1080}),
        ("/stream", {"path": photo.part_path, "download": True}),
    ]


async def run_tour(backend, account, server, photo, clip):
    """Sign in, use every feature and sign out. Return all responses, the sign-in's first."""
    client = backend.create_client(server=server)
    responses = []

    async def send_request(path, method="GET", **options):
        response = await client.request(method, path, **options)
        assert not response.is_error, response.text
        responses.append(response)
        return response

    sign_in = await send_request(await backend.claim_pin(account))
    client.headers["Authorization"] = f"Bearer {sign_in.json()['token']}"
    for path in [
        "/auth/callback",
        "/health",
        "/servers",
        f"/servers/{server.machine_identifier}/libraries",
    ]:
        await send_request(path)
    for path, parameters in list_library_requests(photo, clip):
        await send_request(path, params=parameters)
    await send_request("/items", params={"ratingKeys": photo.rating_key})

    playback = await send_request(
        f"/items/{clip.rating_key}/playback", params={"platform": "ios", "forceHls": True}
    )
    for route in ["master.m3u8", "index.m3u8", "segments/00000.ts", "ping", "stop"]:
        await send_request(f"/stream/{playback.json()['transcodeId']}/{route}")

    batch = {"deviceId": str(uuid.uuid4()), "events": [{"type": "screen", "name": "Viewer"}]}
    await send_request("/events", "POST", json=batch)
    await send_request("/auth/refresh", "POST")
    await send_request("/auth/session", "DELETE")
    return responses
