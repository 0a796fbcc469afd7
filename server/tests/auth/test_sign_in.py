import asyncio
from urllib.parse import parse_qs

import pytest

from dev.fake_plex.faults import Fault
from tests.support.backend import get_error, get_json, list_requests

PENDING = {"token": None, "accountUuid": None, "username": None}


async def test_auth_url_carries_the_code_client_id_and_callback(anonymous_client, plex):
    response = await anonymous_client.post("/auth/pins", json={"clientId": "phone-1"})

    page_url, _, fragment = response.json()["authUrl"].partition("#?")
    assert page_url == plex.auth_url
    assert parse_qs(fragment) == {
        "clientID": ["phone-1"],
        "code": [response.json()["code"]],
        "context[device][product]": ["Safelight"],
        "forwardUrl": ["http://backend.test/auth/callback"],
    }


async def test_callback_redirects_to_the_app(anonymous_client):
    response = await anonymous_client.get("/auth/callback")

    assert (response.status_code, response.headers["Location"]) == (307, "safelight://")


async def test_unclaimed_pin_is_pending(anonymous_client):
    pin = (await anonymous_client.post("/auth/pins")).json()

    assert await get_json(anonymous_client, f"/auth/pins/{pin['id']}") == PENDING


async def test_claimed_pin_yields_the_account_and_a_working_token(backend, anonymous_client, owner):
    status = await get_json(anonymous_client, await backend.claim_pin(owner))

    assert (status["accountUuid"], status["username"]) == (owner.uuid, "owner")
    assert await get_json(backend.create_client(status["token"]), "/servers") == []


async def test_completed_sign_in_is_not_found(backend, anonymous_client, owner):
    poll_path = await backend.claim_pin(owner)
    await anonymous_client.get(poll_path)

    assert get_error(await anonymous_client.get(poll_path)) == (404, "not_found")


async def test_concurrent_polls_yield_one_token(backend, anonymous_client, owner, plex):
    poll_path = await backend.claim_pin(owner)
    plex.faults.add(Fault(kind="hang", target="plex.tv", path="/user"))

    polls = asyncio.gather(*(anonymous_client.get(poll_path) for _ in range(5)))
    await plex.request_log.wait_until(lambda: len(list_requests(plex, "/user")) == 5)
    plex.faults.clear()

    assert sorted(response.status_code for response in await polls) == [200, 404, 404, 404, 404]


async def test_pin_that_plex_has_expired_is_not_found(anonymous_client, plex):
    pin = (await anonymous_client.post("/auth/pins")).json()
    plex.account_service.pins.expire_pins()

    assert get_error(await anonymous_client.get(f"/auth/pins/{pin['id']}")) == (404, "not_found")


async def test_expiry_is_enforced_without_plex(backend, anonymous_client, owner, database):
    poll_path = await backend.claim_pin(owner)
    database.execute("UPDATE pending_sign_ins SET expires_at = now()")

    assert get_error(await anonymous_client.get(poll_path)) == (404, "not_found")


async def test_account_outside_allowed_accounts_is_refused(backend, anonymous_client, plex):
    poll_path = await backend.claim_pin(plex.add_account("stranger"))

    assert get_error(await anonymous_client.get(poll_path)) == (403, "account_not_allowed")


async def test_rate_limited_poll_stays_pending_and_obeys_retry_after(anonymous_client, plex):
    pin = (await anonymous_client.post("/auth/pins")).json()
    plex.faults.add(
        Fault(kind="status", target="plex.tv", status=429, headers={"Retry-After": "60"})
    )
    plex.request_log.clear()

    statuses = [await get_json(anonymous_client, f"/auth/pins/{pin['id']}") for _ in range(2)]

    assert statuses == [PENDING, PENDING]
    assert len(plex.request_log.entries) == 1


@pytest.mark.parametrize("failing_path", ["/pins", "/user"])
async def test_sign_in_survives_a_failed_poll(backend, anonymous_client, owner, plex, failing_path):
    poll_path = await backend.claim_pin(owner)
    plex.faults.add(Fault(kind="status", target="plex.tv", path=failing_path, times=1))

    assert get_error(await anonymous_client.get(poll_path)) == (503, "upstream_failed")
    assert (await get_json(anonymous_client, poll_path))["token"]
