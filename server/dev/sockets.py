"""TCP sockets that are bound before a server starts, so that port 0 resolves at once."""

import socket

from yarl import URL

LOOPBACK_HOST = "127.0.0.1"
ALL_INTERFACES_HOST = "0.0.0.0"
LOOPBACK_HOST_BY_WILDCARD = {ALL_INTERFACES_HOST: LOOPBACK_HOST, "::": "::1"}


class BindError(Exception):
    """The address is in use or does not belong to this machine."""


def bind_socket(host: str, port: int) -> socket.socket:
    """Return a bound socket. Until it listens, it reserves `port` and accepts no connection."""
    family = socket.AF_INET6 if ":" in host else socket.AF_INET
    # asyncio sets TCP_NODELAY only on sockets that name IPPROTO_TCP.
    bound_socket = socket.socket(family, socket.SOCK_STREAM, socket.IPPROTO_TCP)
    bound_socket.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
    try:
        bound_socket.bind((host, port))
    except OSError as error:
        bound_socket.close()
        raise BindError(f"Cannot listen on {host}:{port}: {error.strerror}") from error
    return bound_socket


def get_port(bound_socket: socket.socket) -> int:
    return int(bound_socket.getsockname()[1])


def build_local_url(host: str, port: int) -> str:
    """Return the URL at which this machine reaches a server that listens on `host`."""
    local_host = LOOPBACK_HOST_BY_WILDCARD.get(host, host)
    return str(URL.build(scheme="http", host=local_host, port=port))
