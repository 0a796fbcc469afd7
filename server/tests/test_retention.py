import pytest

from safelight.health.service import check_database
from safelight.services import open_services


@pytest.fixture
def run_worker(build_settings):
    async def run_worker():
        async with open_services(build_settings()) as services:
            await check_database(services.database)  # Yields, so that the deletion starts.

    return run_worker


async def test_events_are_deleted_after_90_days(database, run_worker):
    database.execute(
        "INSERT INTO events (device_id, type, name, received_at) VALUES"
        " (gen_random_uuid(), 'screen', 'Search', now() - interval '91 days'),"
        " (gen_random_uuid(), 'screen', 'Viewer', now() - interval '89 days')"
    )

    await run_worker()

    assert database.execute("SELECT name FROM events").fetchall() == [("Viewer",)]


async def test_only_expired_sign_ins_and_revocations_are_deleted(database, run_worker):
    database.execute(
        "INSERT INTO revoked_sessions VALUES ('expired', 'yesterday'), ('current', 'infinity');"
        "INSERT INTO pending_sign_ins SELECT id, 1, 'phone', expires_at FROM revoked_sessions"
    )

    await run_worker()

    assert database.execute("SELECT id FROM revoked_sessions").fetchall() == [("current",)]
    assert database.execute("SELECT id FROM pending_sign_ins").fetchall() == [("current",)]
