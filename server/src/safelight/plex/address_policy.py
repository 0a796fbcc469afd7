"""Which addresses may be connected to. A server's owner can publish any URL as a connection."""

import re
from collections.abc import Iterable
from ipaddress import IPv4Address, IPv4Network, IPv6Address, IPv6Network, ip_address, ip_network

IpAddress = IPv4Address | IPv6Address

PLEX_DIRECT_HOST = re.compile(r"(?P<label>[0-9a-f-]+)\.[\w-]{1,63}\.plex\.direct")
DASHED_IPV4 = re.compile(r"[0-9]+(-[0-9]+){3}")
PRIVATE_NETWORKS = [
    ip_network(cidr)
    for cidr in ("10.0.0.0/8", "172.16.0.0/12", "192.168.0.0/16", "100.64.0.0/10", "fc00::/7")
]


def is_address_allowed(
    address: IpAddress,
    *,
    scheme: str,
    public_address_matches: bool,
    trusted_networks: Iterable[IPv4Network | IPv6Network],
) -> bool:
    """Apply the policy. `public_address_matches` means that the backend is on the server's LAN."""
    if isinstance(address, IPv6Address):
        address = address.ipv4_mapped or address
    if any(address in network for network in trusted_networks):
        return scheme in {"http", "https"}
    if scheme != "https":
        return False
    if any(address in network for network in PRIVATE_NETWORKS):
        return public_address_matches
    # `is_global` is true for these ranges, although none of them holds a public host.
    if isinstance(address, IPv6Address) and (address.sixtofour or address.is_site_local):
        return False
    return address.is_global and not (address.is_multicast or address.is_reserved)


def parse_host_address(host: str) -> IpAddress | None:
    """Return the address that `host` spells out, or None if it must be resolved.

    `192-168-1-5.<hash>.plex.direct` always resolves to 192.168.1.5, but routers with DNS rebinding
    protection drop that answer.
    """
    if match := PLEX_DIRECT_HOST.fullmatch(host):
        label = match["label"]
        host = label.replace("-", "." if DASHED_IPV4.fullmatch(label) else ":")
    try:
        return ip_address(host)
    except ValueError:
        return None
