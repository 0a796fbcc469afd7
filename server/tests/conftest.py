from contextlib import AsyncExitStack

import httpx
import hypothesis
import psycopg
import pytest

from dev.backend_server import BackendServer
from dev.database import create_temporary_database, get_database_url
from dev.fake_plex.library import Library
from dev.fake_plex.samples import create_clip, create_photo
from dev.fake_plex.service import FakePlex
from safelight.config import Settings
from safelight.main import create_app
from tests.support.backend import SECRET_KEY, Backend
from tests.support.files import create_file_builder

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(get_database_url()) as url:
        yield url


@pytest.fixture
def database(database_url):
    """A connection to the backend's database, whose tables are empty."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(
            "DELETE FROM events; DELETE FROM pending_sign_ins; DELETE FROM revoked_sessions"
        )
        yield connection


@pytest.fixture
async def plex():
    async with FakePlex() as plex:
        yield plex
    assert plex.request_log.violations == []


@pytest.fixture
def owner(plex):
    return plex.add_account("owner")


@pytest.fixture
def guest(plex):
    return plex.add_account("guest")


@pytest.fixture
async def server(plex, owner):
    return await plex.add_server("Den", owner=owner)


@pytest.fixture
def section(server):
    """An empty photo library with the key 1."""
    return server.add_library(Library("Photos"))


@pytest.fixture
def build_settings(plex, database_url):
    def build_settings(**overrides):
        defaults = {
            "database_url": database_url,
            "secret_key": SECRET_KEY,
            "plex_account_url": plex.url,
            "plex_auth_url": plex.auth_url,
            "allowed_accounts": ["owner", "guest"],
            "trusted_networks": ["127.0.0.0/8"],
        }
        return Settings(**defaults | overrides)

    return build_settings


@pytest.fixture
async def start_backend(plex, database, build_settings):  # noqa: ARG001 - `database` empties the tables
    """Starts a worker. Only `use_tcp` gives it sockets, and so streaming and disconnects."""
    async with AsyncExitStack() as stack:

        async def start_backend(*, use_tcp=False, **settings):
            app = create_app(build_settings(**settings))
            if use_tcp:
                server = await stack.enter_async_context(BackendServer("127.0.0.1", 0, lambda: app))
                return Backend(app, server.url, None, plex, stack)
            await stack.enter_async_context(app.router.lifespan_context(app))
            return Backend(app, "http://backend.test", httpx.ASGITransport(app), plex, stack)

        yield start_backend


@pytest.fixture
async def backend(start_backend):
    return await start_backend()


@pytest.fixture
def anonymous_client(backend):
    return backend.create_client()


@pytest.fixture
async def client(backend, owner, server):
    """Signed in as `owner`, and addressing `server`."""
    return await backend.sign_in(owner, server)


@pytest.fixture(scope="session")
def build_photo(tmp_path_factory):
    return create_file_builder(create_photo(tmp_path_factory.mktemp("media") / "a.jpg", 800, 600))


@pytest.fixture(scope="session")
def build_clip(tmp_path_factory):
    return create_file_builder(create_clip(tmp_path_factory.mktemp("media") / "a.mp4"))


@pytest.fixture
def add_item(section):
    """Adds a photo or clip to `section`, and returns its rating key and paths."""

    def add_item(file, folder_path=""):
        return section.add_files([file], folder_path)[0]

    return add_item


@pytest.fixture
def photo(add_item, build_photo):
    return add_item(build_photo("Beach", "2023-07-02", tags=("summer",)))


@pytest.fixture
def clip(add_item, build_clip):
    return add_item(build_clip("Waves", "2022-07-02"))
