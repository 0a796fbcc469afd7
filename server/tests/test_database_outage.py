from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from tests.support.backend import get_error, get_json


@contextmanager
def stop_database(database_url):
    """Close and refuse the connections to the tests' own database, as a restart does."""
    name = make_url(database_url).database
    alter_database = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        connection.execute(alter_database.format(sql.Identifier(name), False))
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
                " WHERE datname = %s AND backend_type = 'client backend'",
                [name],
            )
            yield
        finally:
            connection.execute(alter_database.format(sql.Identifier(name), True))


async def test_health_reports_the_outage_and_the_recovery(anonymous_client, database_url):
    await get_json(anonymous_client, "/health")

    with stop_database(database_url):
        assert get_error(await anonymous_client.get("/health")) == (503, "database_unavailable")

    assert await get_json(anonymous_client, "/health") == {"status": "ok"}


async def test_outage_signs_nobody_out(client, database_url):
    with stop_database(database_url):
        assert get_error(await client.get("/servers")) == (503, "database_unavailable")

    assert len(await get_json(client, "/servers")) == 1


async def test_pending_sign_in_completes_after_a_restart(
    backend, anonymous_client, owner, database_url
):
    poll_path = await backend.claim_pin(owner)

    with stop_database(database_url):
        pass

    assert (await get_json(anonymous_client, poll_path))["token"]
