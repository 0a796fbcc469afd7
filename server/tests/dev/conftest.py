import aiohttp
import pytest

from dev.fake_plex.library import CameraDetails, Library
from dev.fake_plex.samples import create_clip, create_corrupt_photo, create_photo
from dev.fake_plex.service import FakePlex
from dev.fake_plex.synthetic import PhotoPool
from tests.support.files import create_file_builder

PLEX_HEADERS = {"Accept": "application/json", "X-Plex-Client-Identifier": "test-client"}


@pytest.fixture(scope="session")
def sample_photo(tmp_path_factory):
    return create_photo(tmp_path_factory.mktemp("photo") / "IMG.jpg")


@pytest.fixture(scope="session")
def sample_clip(tmp_path_factory):
    return create_clip(tmp_path_factory.mktemp("clip") / "Waves.mp4", duration_seconds=3)


@pytest.fixture
def photo_pool(sample_photo, tmp_path):
    return PhotoPool([sample_photo], create_corrupt_photo(tmp_path / "corrupt.jpg"))


@pytest.fixture
def library(sample_photo, sample_clip):
    build_photo = create_file_builder(sample_photo)
    library = Library("Photos")
    library.add(build_photo("scan 10"))
    library.add(build_photo("Scan 2", "2021-03-04T12:00"))
    library.add_folder("Empty")
    trip = library.add_folder("Travel/Lisbon")
    camera = CameraDetails(make="Fujifilm")
    beach = trip.add(build_photo("Sunny beach", "2023-07-02T09:00", tags=("sea",), camera=camera))
    trip.add(build_photo("IMG_0042", "2024-01-01T00:00"))
    trip.add(create_file_builder(sample_clip)("Waves", "2022-05-06T10:00"))
    library.add_playlist("Best", [beach])
    return library


@pytest.fixture
async def plex():
    async with FakePlex() as plex:
        yield plex


@pytest.fixture
def owner(plex):
    return plex.add_account("ada")


@pytest.fixture
async def server(plex, owner, library):
    server = await plex.add_server("Den", owner)
    server.add_library(library)
    return server


@pytest.fixture
def section(server):
    return server.sections["1"]


@pytest.fixture
def guest_headers(plex, server):
    """The token of an account with which only the first library is shared."""
    guest = plex.add_account("grace")
    server.share_with(guest, ["1"])
    return {"X-Plex-Token": server.get_access_token(guest)}


@pytest.fixture
async def server_client(server, owner):
    headers = PLEX_HEADERS | {"X-Plex-Token": server.get_access_token(owner)}
    async with aiohttp.ClientSession(server.connections["local"].uri, headers=headers) as client:
        yield client


@pytest.fixture
async def account_client(plex):
    async with aiohttp.ClientSession(plex.url, headers=PLEX_HEADERS) as client:
        yield client


@pytest.fixture
def get_container(server_client):
    async def get_container(path, **options):
        response = await server_client.get(path, raise_for_status=True, **options)
        return (await response.json())["MediaContainer"]

    return get_container


@pytest.fixture
def get_titles(get_container):
    async def get_titles(path):
        container = await get_container(path)
        return [row["title"] for row in container.get("Metadata", container.get("Directory", []))]

    return get_titles
