import time
from datetime import timedelta

import jwt
import pytest
from pydantic import SecretStr

from safelight.auth.tokens import TOKEN_LIFETIME, TokenCodec
from tests.support.backend import SECRET_KEY, get_error, get_json
from tests.support.clock import advance_loop_time

UNAUTHORIZED = (401, "unauthorized")


@pytest.fixture
async def token(backend, owner):
    return await backend.fetch_token(owner)


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def expire_token(token):
    codec = TokenCodec(SecretStr(SECRET_KEY))
    return codec.encode_token(codec.decode_token(token).session, timedelta(seconds=-1))


def remove_signature(token, **claims):
    return jwt.encode(read_claims(token) | claims, None, "none")


def alter_username(token):
    header, _, signature = token.split(".")
    return f"{header}.{remove_signature(token, username='guest').split('.')[1]}.{signature}"


def sign_with_another_key(token):
    return jwt.encode(read_claims(token), jwt.Key.load(SECRET_KEY, "HS256"))


def omit_token(_token):
    return None


@pytest.mark.parametrize(
    "invalidate_token",
    [expire_token, remove_signature, alter_username, sign_with_another_key, omit_token],
)
async def test_invalid_token_is_unauthorized(backend, token, invalidate_token):
    response = await backend.create_client(invalidate_token(token)).get("/servers")

    assert get_error(response) == UNAUTHORIZED


async def test_cached_token_expires_on_time(client, monkeypatch):
    await get_json(client, "/servers")
    expiry_time = time.time() + TOKEN_LIFETIME.total_seconds()
    monkeypatch.setattr(time, "time", lambda: expiry_time)

    assert get_error(await client.get("/servers")) == UNAUTHORIZED


async def test_token_is_ignored_in_a_url_or_a_cookie(anonymous_client, token):
    response = await anonymous_client.get(
        "/servers", params={"access_token": token}, headers={"Cookie": f"safelight_token={token}"}
    )

    assert get_error(response) == UNAUTHORIZED


async def test_token_does_not_reveal_the_plex_token(token, owner):
    assert owner.token not in str(read_claims(token))


async def test_renewed_token_works(backend, client):
    renewed_token = (await client.post("/auth/refresh")).json()["token"]

    assert len(await get_json(backend.create_client(renewed_token), "/servers")) == 1


async def test_renewal_fails_once_plex_has_revoked_the_account_token(client, owner):
    owner.revoke_token()

    assert get_error(await client.post("/auth/refresh")) == UNAUTHORIZED


async def test_sign_out_revokes_the_token_and_its_renewals(backend, client):
    renewed_client = backend.create_client((await client.post("/auth/refresh")).json()["token"])
    await get_json(renewed_client, "/servers")

    assert (await client.delete("/auth/session")).status_code == 204

    assert get_error(await client.get("/servers")) == UNAUTHORIZED
    assert get_error(await renewed_client.get("/servers")) == UNAUTHORIZED


async def test_sign_out_leaves_other_devices_signed_in(backend, client, owner):
    other_device = await backend.sign_in(owner)

    await client.delete("/auth/session")

    assert (await other_device.get("/servers")).status_code == 200


async def test_revocation_reaches_another_worker_within_30_seconds(
    backend, start_backend, token, monkeypatch
):
    other_worker = (await start_backend()).create_client(token)
    await get_json(other_worker, "/servers")

    await backend.create_client(token).delete("/auth/session")
    await advance_loop_time(monkeypatch, seconds=30)

    assert get_error(await other_worker.get("/servers")) == UNAUTHORIZED


async def test_account_removed_from_allowed_accounts_is_signed_out(start_backend, token):
    restarted_backend = await start_backend(allowed_accounts=["guest"])

    assert get_error(await restarted_backend.create_client(token).get("/servers")) == UNAUTHORIZED
