import pytest


@pytest.fixture
async def pin(account_client):
    return await (await account_client.post("/api/v2/pins?strong=true")).json()


async def test_the_sign_in_page_claims_the_pin_and_forwards_the_browser(account_client, owner, pin):
    form = {"username": "ada", "code": pin["code"], "forwardUrl": "http://localhost/callback"}

    response = await account_client.post("/auth", data=form, allow_redirects=False)

    polled = await (await account_client.get(f"/api/v2/pins/{pin['id']}")).json()
    assert (pin["authToken"], polled["authToken"]) == (None, owner.token)
    assert response.headers["Location"] == "http://localhost/callback"


async def test_another_client_cannot_poll_a_pin(account_client, pin):
    headers = {"X-Plex-Client-Identifier": "another-client"}

    response = await account_client.get(f"/api/v2/pins/{pin['id']}", headers=headers)

    assert (await response.json())["errors"][0]["code"] == 1020


async def test_a_revoked_token_is_refused_everywhere(account_client, server_client, owner):
    headers = {"X-Plex-Token": owner.token}

    owner.revoke_token()

    assert (await account_client.get("/api/v2/user", headers=headers)).status == 401
    assert (await server_client.get("/library/sections")).status == 401


async def test_resources_give_a_token_to_servers_only(account_client, server, owner):
    response = await account_client.get("/api/v2/resources", headers={"X-Plex-Token": owner.token})

    tokens = [resource["accessToken"] for resource in await response.json()]
    assert tokens == [server.get_access_token(owner), None]


async def test_a_server_refuses_the_account_token_in_html(server_client, owner):
    response = await server_client.get("/library/sections", headers={"X-Plex-Token": owner.token})

    assert (response.status, response.content_type) == (401, "text/html")


@pytest.mark.parametrize(("state", "expected_status"), [("down", 503), ("rate_limited", 429)])
async def test_plex_tv_can_fail(plex, account_client, state, expected_status):
    plex.account_service.state = state

    assert (await account_client.post("/api/v2/pins")).status == expected_status
