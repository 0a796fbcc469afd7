"""`python -m dev` as a process. Its first run on a machine also draws the demo pictures."""

import os
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx
import pytest

from dev.sockets import LOOPBACK_HOST, bind_socket, get_port

SERVER_DIRECTORY = Path(__file__).parents[2]
COMMAND = [sys.executable, "-m", "dev", "--host", LOOPBACK_HOST, "--port", "0"]
PREVIEW_ORIGIN = "http://localhost:8081"


@contextmanager
def run_entry():
    command = [*COMMAND, "--temporary-database"]
    with subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, stdout=subprocess.PIPE, text=True
    ) as entry:
        try:
            yield entry, dict(entry.stdout.readline().strip().split(": ") for _ in range(2))
        finally:
            entry.terminate()


@pytest.fixture(scope="module")
def urls():
    with run_entry() as (_, urls):
        yield urls


@pytest.fixture
def control(urls):
    with httpx.Client(base_url=f"{urls['Fake Plex']}/control", timeout=30) as client:
        yield client


@pytest.fixture
def backend(urls, control):
    control.post("/reset").raise_for_status()
    with httpx.Client(base_url=urls["Backend"], timeout=30) as client:
        yield client


@pytest.fixture
def token(backend, control):
    pin = backend.post("/auth/pins").json()
    control.post("/sign-in", json={"username": "demo"})
    return backend.get(f"/auth/pins/{pin['id']}").json()["token"]


def test_the_token_cookie_lists_the_demo_servers(backend, token):
    servers = backend.get("/servers", headers={"Cookie": f"safelight_token={token}"}).json()

    assert {server["name"]: server["online"] for server in servers} == {
        "Home NAS": True,
        "Cottage": True,
        "Old laptop": False,
        "Movie box": True,
    }


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [(PREVIEW_ORIGIN, True), ("http://192.168.1.20:8081", True), ("https://example.com", False)],
)
def test_cors_allows_only_private_origins(backend, origin, is_allowed):
    response = backend.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


def test_a_token_survives_a_restart_of_the_backend(backend, control, token):
    control.patch("/backend", json={"state": "stopped"})
    with pytest.raises(httpx.TransportError):
        backend.get("/health")

    control.patch("/backend", json={"state": "up"})

    assert backend.get("/servers", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_the_preview_can_read_the_reverse_proxy_page(backend, control):
    control.patch("/backend", json={"state": "bad_gateway"})

    response = backend.get("/servers", headers={"Origin": PREVIEW_ORIGIN})

    assert (response.status_code, response.text[:6]) == (502, "<html>")
    assert response.headers["Access-Control-Allow-Origin"] == PREVIEW_ORIGIN


def test_sigterm_is_a_clean_exit():
    with run_entry() as (entry, _):
        entry.terminate()

        assert entry.wait(timeout=30) == 0


def test_an_unreachable_database_gives_one_line_without_its_password():
    with bind_socket(LOOPBACK_HOST, 0) as closed_socket:
        url = f"postgresql://ada:hunter2@{LOOPBACK_HOST}:{get_port(closed_socket)}/photos"
        result = subprocess.run(
            COMMAND,
            cwd=SERVER_DIRECTORY,
            env=os.environ | {"DATABASE_URL": url},
            capture_output=True,
            text=True,
            check=False,
        )

    [message] = result.stderr.splitlines()
    assert result.returncode == 1
    assert message.startswith("Cannot use PostgreSQL at postgresql://ada:***@")
