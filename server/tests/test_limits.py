import gzip
import uuid

import httpx
import pytest

from dev.fake_plex.faults import Fault
from safelight.plex.http import MAX_REPLY_BYTES
from safelight.rate_limiter import get_client_key
from tests.support.backend import get_error


def build_batch(event_count):
    return {
        "deviceId": str(uuid.uuid4()),
        "events": [{"type": "screen", "name": "Pro"}] * event_count,
    }


@pytest.mark.parametrize("path", ["/events", "/auth/pins"])
async def test_large_body_is_rejected_without_being_read(anonymous_client, path):
    kilobytes = iter([b" " * 1024] * 1000)

    class Body(httpx.AsyncByteStream):
        def __aiter__(self):
            return self

        async def __anext__(self):
            return next(kilobytes)

    response = await anonymous_client.post(path, content=Body())

    assert get_error(response) == (413, "payload_too_large")
    assert len(list(kilobytes)) == 1000 - 65


@pytest.mark.parametrize(("event_count", "expected_status"), [(100, 204), (101, 422)])
async def test_batch_holds_at_most_100_events(anonymous_client, event_count, expected_status):
    response = await anonymous_client.post("/events", json=build_batch(event_count))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("path", "name", "value"),
    [
        ("/libraries/1/search", "q", "a" * 201),
        ("/libraries/1/items", "size", 101),
        ("/libraries/1/items", "size", 0),
        ("/libraries/1/items", "start", -1),
        ("/items", "ratingKeys", ",".join("1" * 101)),
        ("/image", "w", 4097),
    ],
    ids=lambda value: str(value)[:20],
)
async def test_parameter_past_its_limit_is_named_in_the_error(client, path, name, value):
    response = await client.get(path, params={name: value})

    assert get_error(response) == (422, "invalid_request")
    assert f"query.{name}:" in response.json()["message"]


@pytest.mark.parametrize(
    ("padding_bytes", "expected_status"), [(1024, 200), (MAX_REPLY_BYTES, 503)]
)
async def test_plex_reply_is_limited_after_decompression(
    client, plex, padding_bytes, expected_status
):
    body = gzip.compress(b'{"MediaContainer":{"size":0}}' + b" " * padding_bytes)
    headers = {"Content-Encoding": "gzip"}
    plex.faults.add(Fault(kind="status", path="/metadata", status=200, body=body, headers=headers))

    assert (await client.get("/items", params={"ratingKeys": "1"})).status_code == expected_status


@pytest.mark.parametrize(
    ("setting", "method", "path"),
    [
        ("sign_ins_per_minute", "POST", "/auth/pins"),
        ("sign_in_polls_per_minute", "GET", "/auth/pins/id-{index}"),
        ("event_batches_per_minute", "POST", "/events"),
    ],
)
async def test_unauthenticated_route_is_rate_limited(start_backend, setting, method, path):
    client = (await start_backend(**{setting: 2})).create_client()

    *accepted, rejected = [
        await client.request(method, path.format(index=index)) for index in range(3)
    ]

    assert 429 not in {response.status_code for response in accepted}
    assert get_error(rejected) == (429, "rate_limited")
    assert 0 < int(rejected.headers["Retry-After"]) <= 60


async def test_rates_behind_a_reverse_proxy_use_the_address_that_it_appended(start_backend):
    proxy = (await start_backend(use_tcp=True, sign_ins_per_minute=1)).create_client()
    forwarded_addresses = ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"]

    statuses = [
        (await proxy.post("/auth/pins", headers={"X-Forwarded-For": addresses})).status_code
        for addresses in forwarded_addresses
    ]

    assert statuses == [201, 201, 429]


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8::5", "2001:db8::/64"),
        ("", ""),
    ],
)
def test_addresses_of_one_subscriber_share_a_rate(host, expected):
    assert get_client_key(host) == expected
