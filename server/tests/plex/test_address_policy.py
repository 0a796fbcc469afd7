"""The policy is tested as a function: nothing here opens a connection."""

from ipaddress import ip_address, ip_network

import pytest

from safelight.plex.address_policy import is_address_allowed, parse_host_address

PUBLIC_ADDRESSES = ["93.184.216.34", "2606:2800:220:1::1"]
PRIVATE_ADDRESSES = [
    "10.1.2.3",
    "172.16.0.1",
    "192.168.1.5",
    "100.64.0.1",
    "fd12::1",
    "::ffff:10.1.2.3",
]
FORBIDDEN_ADDRESSES = [
    *["127.0.0.1", "::1", "::ffff:127.0.0.1", "::127.0.0.1", "0.0.0.0", "::"],
    *["169.254.0.7", "fe80::1", "fec0::1", "224.0.0.1", "ff0e::1", "255.255.255.255", "192.0.2.1"],
    *["64:ff9b::7f00:1", "2002:7f00:1::1"],
]


def check_address(address, scheme="https", *, matches=False, trusted=()):
    return is_address_allowed(
        ip_address(address),
        scheme=scheme,
        public_address_matches=matches,
        trusted_networks=[ip_network(cidr) for cidr in trusted],
    )


@pytest.mark.parametrize("address", PUBLIC_ADDRESSES)
def test_public_address_requires_https(address):
    assert check_address(address)
    assert not check_address(address, "http")


@pytest.mark.parametrize("address", PRIVATE_ADDRESSES)
def test_private_address_requires_https_and_a_matching_public_address(address):
    assert check_address(address, matches=True)
    assert not check_address(address)
    assert not check_address(address, "http", matches=True)


@pytest.mark.parametrize("address", FORBIDDEN_ADDRESSES)
def test_loopback_link_local_and_special_addresses_are_refused(address):
    assert not check_address(address, matches=True)


@pytest.mark.parametrize(
    ("address", "scheme", "expected"),
    [("10.0.0.5", "http", True), ("10.0.1.5", "http", False), ("10.0.0.5", "ftp", False)],
)
def test_trusted_network_allows_plain_http_within_it(address, scheme, expected):
    assert check_address(address, scheme, trusted=["10.0.0.0/24"]) is expected


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192-168-1-5.abc.plex.direct", ip_address("192.168.1.5")),
        ("2001-0db8-0000-0000-0000-0000-0000-0001.abc.plex.direct", ip_address("2001:db8::1")),
        ("2001-db8--1.abc.plex.direct", ip_address("2001:db8::1")),
        ("192.0.2.1", ip_address("192.0.2.1")),
        ("192-168-1-5.plex.direct.example", None),
        ("192-168-1-5..plex.direct", None),
        ("relay.abc.plex.direct", None),
    ],
)
def test_address_is_read_from_a_literal_or_plex_direct_host(host, expected):
    assert parse_host_address(host) == expected
