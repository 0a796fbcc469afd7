import ssl

import aiohttp
import pytest
import trustme
from aiohttp import test_utils, web

from safelight.plex.account_models import Resource
from safelight.plex.http import create_http_client
from safelight.plex.probe import ConnectionProber

IDENTITY = {"MediaContainer": {"machineIdentifier": "den"}}


@pytest.fixture(scope="module")
def certificate_authority():
    return trustme.CA()


@pytest.fixture
async def tls_port(certificate_authority):
    """The loopback port of a server whose certificate is for `*.abc.plex.direct`."""

    async def send_identity(_request):
        return web.json_response(IDENTITY)

    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("*.abc.plex.direct").configure_cert(context)
    server = test_utils.RawTestServer(send_identity)
    await server.start_server(ssl=context)
    yield server.port
    await server.close()


@pytest.fixture
async def http_client(build_settings):
    async with create_http_client(build_settings()) as http_client:
        yield http_client


@pytest.fixture
async def probe_domain(build_settings, certificate_authority, tls_port):
    """Probes `127-0-0-1.<domain>` with one client, which trusts `certificate_authority`."""
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT)
    certificate_authority.configure_trust(context)
    async with aiohttp.ClientSession(connector=aiohttp.TCPConnector(ssl=context)) as http_client:
        yield lambda domain: probe_uri(
            http_client, build_settings(), f"https://127-0-0-1.{domain}:{tls_port}"
        )


async def probe_uri(http_client, settings, uri):
    """Return the result of the identity check for each address that the policy allows."""
    resource = Resource.model_validate(
        {
            "clientIdentifier": "den",
            "name": "Den",
            "provides": "server",
            "accessToken": "token",
            "publicAddressMatches": True,
            "connections": [{"uri": uri}],
        }
    )
    prober = ConnectionProber(http_client, settings, "client")
    endpoints = await prober.resolve_endpoints(resource, resource.connections[0])
    return [await prober.verify_identity(resource, endpoint) for endpoint in endpoints]


@pytest.mark.parametrize(
    ("domain", "expected"), [("abc.plex.direct", True), ("xyz.plex.direct", False)]
)
async def test_certificate_is_checked_against_the_host_name(probe_domain, domain, expected):
    assert await probe_domain(domain) == [expected]


async def test_connection_is_not_reused_for_another_host_name(probe_domain):
    """Plex's relay serves many servers at one address and port."""
    await probe_domain("abc.plex.direct")

    assert await probe_domain("xyz.plex.direct") == [False]


async def test_certificate_of_an_unknown_authority_is_refused(
    http_client, build_settings, tls_port
):
    uri = f"https://127-0-0-1.abc.plex.direct:{tls_port}"

    assert await probe_uri(http_client, build_settings(), uri) == [False]


@pytest.mark.parametrize(
    "host", ["127.0.0.1", "localhost", "127-0-0-1.abc.plex.direct", "2130706433"]
)
async def test_policy_applies_to_the_resolved_address(http_client, build_settings, tls_port, host):
    settings = build_settings(trusted_networks=[])

    assert await probe_uri(http_client, settings, f"https://{host}:{tls_port}") == []
